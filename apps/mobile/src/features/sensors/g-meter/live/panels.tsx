import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '@/ui/controls/Button';
import { StatStrip } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { Across } from '@/ui/layout';
import { LiveChart } from '../../kit/LiveChart';
import { LiveReading } from '../../kit/LiveReading';
import { CHART_HZ, READING_HZ } from '../../kit/paces';
import type { ShownUnit } from '../../kit/shownUnit';
import { usePolled } from '../../kit/useSamples';
import type { ChannelView } from './channel';
import { asStats, type Figure } from './figures';
import { filterName } from '../settings';
import { formatFinely, formatLoad } from '../units';
import { useFeed, type Feed, type Gauges } from './useGauges';

/** A browser draws on the script's thread, so there the slow parts take frames between the readings. */
const LATE_MS = Platform.select({
  web: { chart: 500 / READING_HZ, peaks: 1500 / READING_HZ },
  default: { chart: 0, peaks: 0 },
});

interface HeadlineProps {
  feed: Feed<ChannelView>;
  gauges: Gauges;
  unit: ShownUnit;
  onPressUnit?: () => void;
  /** What the number is. */
  caption: string;
  /** Shown while the alarm sounds. */
  warning: string;
  onLevel?: () => void;
}

export function Headline({
  feed,
  gauges,
  unit,
  onPressUnit,
  caption,
  warning,
  onLevel,
}: HeadlineProps): ReactElement {
  // The alarm shows during Hold too.
  const { view, alarming } = usePolled(READING_HZ, () => ({
    view: feed.read(),
    alarming: gauges.isAlarming(),
  }));
  const { sample, clipping, moved, steady } = feed.held ?? view;
  return (
    <>
      <LiveReading
        value={sample && formatLoad(unit, sample.value, clipping)}
        unit={unit.symbol}
        onPressUnit={onPressUnit}
        tone={alarming && !gauges.held ? 'danger' : undefined}
        error={gauges.error}
      />
      {sample && (
        <View style={styles.status}>
          {alarming ? (
            <Hint tone="danger">{warning}</Hint>
          ) : moved ? (
            <Across style={styles.offer}>
              <Hint tone="caution">The phone has moved</Hint>
              {onLevel && <Button small label="Level again" onPress={onLevel} />}
            </Across>
          ) : (
            <Text variant="helper" tone="faint" center>
              {steady === undefined
                ? caption
                : `Steady at ${formatFinely(unit, steady)} ${unit.symbol} · ${caption}`}
            </Text>
          )}
        </View>
      )}
    </>
  );
}

interface PeaksProps<View> {
  feed: Feed<View>;
  unit: ShownUnit;
  figures: (view: View) => Figure[];
}

export function Peaks<View>({ feed, unit, figures }: PeaksProps<View>): ReactElement {
  return <StatStrip stats={asStats(figures(useFeed(feed, CHART_HZ, LATE_MS.peaks)), unit)} />;
}

/** Its caption names the filter, right beneath the peaks that it shaped. */
export function History({
  feed,
  corner,
  unit,
}: {
  feed: Feed<ChannelView>;
  corner: number;
  unit: ShownUnit;
}): ReactElement {
  const { points, windowS, rateHz } = useFeed(feed, CHART_HZ, LATE_MS.chart);
  const rate = rateHz > 0 ? ` · ${Math.round(rateHz)} Hz` : '';
  return (
    <LiveChart
      caption={`Last ${windowS} s${rate} · ${filterName(corner)}`}
      points={points}
      leastSpan={0.2}
      format={(g) => formatLoad(unit, g)}
    />
  );
}

const styles = StyleSheet.create({
  offer: { justifyContent: 'center', flexWrap: 'wrap', rowGap: 0 },
  status: { minHeight: 20, marginTop: -6, justifyContent: 'center' },
});
