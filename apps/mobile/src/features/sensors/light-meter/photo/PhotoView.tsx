import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatFixed } from '@/core/numbers/format';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { Across, Section } from '@/ui/layout';
import { space } from '@/ui/theme';
import type { ShownUnit } from '../../kit/shownUnit';
import { LogFrameButton } from '../film/LogFrameButton';
import { atLeast, formatLight, type LightReading } from '../reading/lux';
import { ExposureHeadline, NearPairs } from './Exposure';
import { KeyToFill } from './KeyToFill';
import type { Metering } from './photo';
import { PhotoSettingsRows } from './PhotoSettingsRows';
import { useMetering } from './useMetering';

interface Props {
  unit: ShownUnit;
  reading: LightReading | null;
}

export function PhotoHeadline({ unit, reading }: Props): ReactElement {
  const metering = useMetering(reading?.lux);
  const ev100 = metering?.ev100;
  const caption =
    reading && typeof ev100 === 'number'
      ? `EV100 ${atLeast(formatFixed(ev100, 1), reading.saturated)} · ${formatLight(unit, reading.lux, reading.saturated)}`
      : undefined;
  return (
    <>
      <ExposureHeadline metering={metering} caption={caption} />
      {reading?.saturated && (
        <Hint tone="caution">The light may be stronger, so this may overexpose</Hint>
      )}
    </>
  );
}

function Equivalents({ equivalents, pair, evAtIso }: Metering): ReactElement | null {
  if (equivalents.length === 0) return null;
  return (
    <Section title="Equivalent pairs" note={`EV ${formatFixed(evAtIso ?? 0, 1)} at this ISO.`}>
      {equivalents.map((each) => (
        <View key={each.fixed} accessible testID="equivalent">
          <Across style={styles.pair}>
            {[each.aperture, each.shutter].map((mark) => (
              <Text
                key={mark}
                variant={each === pair ? 'heading' : 'body'}
                tone={each === pair ? 'accent' : 'soft'}
                tabular
              >
                {mark}
              </Text>
            ))}
          </Across>
        </View>
      ))}
    </Section>
  );
}

export function PhotoView({ unit, reading }: Props): ReactElement {
  const metering = useMetering(reading?.lux);
  return (
    <>
      <NearPairs metering={metering} />
      <PhotoSettingsRows />
      <KeyToFill unit={unit} reading={reading} />
      {metering && <Equivalents {...metering} />}
    </>
  );
}

export function PhotoButtons({ reading }: Pick<Props, 'reading'>): ReactElement {
  return (
    <>
      <Button
        grow
        icon="scan-outline"
        label="Spot"
        onPress={() => openTool('light-meter', { view: 'spot' })}
      />
      <LogFrameButton metering={useMetering(reading?.lux)} />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { justifyContent: 'space-between', paddingHorizontal: space.md, paddingVertical: space.sm },
});
