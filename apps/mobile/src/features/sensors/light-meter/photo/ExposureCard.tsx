import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptic } from '@/device/haptics';
import { Across, Card } from '@/ui/layout';
import { Hint } from '@/ui/display/states';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { typeScale, useColors } from '@/ui/theme';
import { NO_VALUE } from '../../kit/shownUnit';
import { nearestPairs, type ExposurePair, type Metering, type PhotoSettings } from './photo';

interface Props {
  metering: Metering | null;
  priority: PhotoSettings['priority'];
  onChoose: (pair: ExposurePair) => void;
}

const RING_PAIRS = 5;

/** The exposure, with its metered half in colour, over its neighbours as on a meter's dial. */
export function ExposureCard({ metering, priority, onChoose }: Props): ReactElement {
  const { accentWash } = useColors();
  const pair = metering?.pair;
  const half = (dial: PhotoSettings['priority']): ReactElement => (
    <Text variant="display" tone={dial === priority ? 'main' : 'accent'}>
      {pair?.[dial]}
    </Text>
  );
  return (
    <Card>
      {metering?.trouble ? (
        <View style={styles.trouble}>
          <Hint tone="caution">{metering.trouble}</Hint>
        </View>
      ) : (
        <Text testID="exposure" variant="display" tone="faint" center tabular>
          {pair ? (
            <>
              {half('aperture')}{' '}
              <Text variant="display" tone="faint" style={styles.at}>
                at
              </Text>{' '}
              {half('shutter')}
            </>
          ) : (
            NO_VALUE
          )}
        </Text>
      )}
      <Across style={styles.ring}>
        {nearestPairs(metering?.equivalents ?? [], RING_PAIRS).map((near) => (
          <Tap
            key={near.away}
            aria-label={`Use ${near.aperture} at ${near.shutter}`}
            style={[styles.pair, near === pair && { backgroundColor: accentWash }]}
            onPress={() => {
              haptic('choose');
              onChoose(near);
            }}
          >
            <Text
              variant="strong"
              tone={near === pair ? 'accent' : 'main'}
              maxFontSizeMultiplier={1.2}
            >
              {near.aperture}
            </Text>
            <Text variant="fine" tone="soft" center tabular maxFontSizeMultiplier={1.2}>
              {near.shutter.replace('Bulb ', '')}
            </Text>
          </Tap>
        ))}
      </Across>
    </Card>
  );
}

const styles = StyleSheet.create({
  trouble: { minHeight: typeScale.display.lineHeight, justifyContent: 'center' },
  at: { fontSize: 17, fontWeight: '400' },
  ring: { gap: 0, alignItems: 'stretch' },
  pair: {
    flex: 1,
    minHeight: 48,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
