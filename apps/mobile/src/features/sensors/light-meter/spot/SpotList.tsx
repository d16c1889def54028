import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFixed } from '@/core/numbers/format';
import { IconButton } from '@/ui/controls/IconButton';
import { askToChoose } from '@/ui/dialogs';
import { Text } from '@/ui/display/Text';
import { Card, Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { space, useColors } from '@/ui/theme';
import { percent } from '../gauges/LevelBar';
import { snap } from '../photo/dials';
import { countStops, formatStops } from '../photo/photo';
import { MARKER_SIZE, SpotMarker } from './SpotMarker';
import { zoneName, zoneOf, ZONES, type Spot, type SpotSummary } from './spots';
import type { SpotMeter } from './useSpots';

interface Props {
  meter: SpotMeter;
  summary: SpotSummary;
}

const MARKER_STOPS = 0.8;

/** From the top row down, so that no marker hides another. */
function inRows(spots: Spot[]): Spot[][] {
  const rows: Spot[][] = [];
  for (const spot of spots) {
    const isApart = ({ ev100 }: Spot): boolean => Math.abs(ev100 - spot.ev100) >= MARKER_STOPS;
    const row = rows.find((others) => others.every(isApart));
    if (row) row.push(spot);
    else rows.push([spot]);
  }
  return rows.reverse();
}

/** Eleven zones a stop apart, with each spot over the tone that this exposure gives it. */
export function ZoneScale({ meter: { spots }, summary }: Props): ReactElement {
  const { hairline } = useColors();
  return (
    <Card style={styles.scale}>
      <Text testID="spot-range" variant="helper" tone="faint" tabular>
        Range {countStops(summary.rangeStops)} · mean EV {formatFixed(summary.meanEv, 1)}
      </Text>
      {inRows(spots).map((row) => (
        <View key={row[0]?.number} style={styles.markers}>
          {row.map((spot) => (
            <SpotMarker
              key={spot.number}
              number={spot.number}
              style={[
                styles.marker,
                { left: percent((zoneOf(spot, summary.exposeEv) + 0.5) / ZONES.length) },
              ]}
            />
          ))}
        </View>
      ))}
      <View aria-hidden style={styles.zones}>
        {ZONES.map(([numeral], zone) => (
          <View key={numeral} style={styles.zone}>
            <View
              style={[
                styles.tone,
                { backgroundColor: `hsl(0, 0%, ${10 * zone}%)`, borderColor: hairline },
              ]}
            />
            <Text variant="fine" tone="faint" center allowFontScaling={false}>
              {numeral}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export function SpotList({ meter, summary: { exposeEv } }: Props): ReactElement {
  const { spots, placing } = meter;

  async function chooseZone({ number }: Spot): Promise<void> {
    const zone = await askToChoose<number | null>({
      title: `Place spot ${number} on`,
      selected: placing?.number === number ? placing.zone : undefined,
      options: [
        ...(placing ? [{ value: null, label: 'No zone', detail: 'Expose for the mean' }] : []),
        ...ZONES.map(([, detail], value) => ({ value, label: zoneName(value), detail })),
      ],
    });
    if (zone !== undefined) meter.place(zone === null ? undefined : { number, zone });
  }

  return (
    <Section note="Tap a spot’s row to place it on a zone.">
      {spots.map((spot) => (
        <Row
          key={spot.number}
          title={`Spot ${spot.number} · EV ${formatFixed(spot.ev100, 1)}`}
          subtitle={`${placing?.number === spot.number ? 'Placed' : 'Falls'} on ${zoneName(zoneOf(spot, exposeEv))}`}
          value={formatStops(snap(spot.ev100 - exposeEv, 3))}
          onPress={() => chooseZone(spot)}
          trailing={
            <IconButton
              look="bare"
              icon="close"
              tone="faint"
              label={`Remove spot ${spot.number}`}
              onPress={() => meter.remove(spot)}
            />
          }
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  scale: { gap: space.xs, paddingVertical: space.sm },
  markers: { height: MARKER_SIZE },
  marker: { position: 'absolute', marginLeft: -MARKER_SIZE / 2 },
  zones: { flexDirection: 'row' },
  zone: { flex: 1, gap: space.hair },
  tone: { height: 18, marginHorizontal: 0.5, borderRadius: 3, borderWidth: 1 },
});
