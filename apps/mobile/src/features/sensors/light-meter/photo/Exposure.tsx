import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { haptic } from '@/device/haptics';
import { usePreferenceValue } from '@/records/preferences';
import { openTool } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Tap } from '@/ui/controls/Tap';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { Card } from '@/ui/layout';
import { space, useColors } from '@/ui/theme';
import { useLandscape } from '../../kit/SensorLayout';
import { NO_VALUE } from '../../kit/shownUnit';
import { correctedTime, filmById } from '../film/films';
import { photoSettings } from '../preferences';
import { bulbTime, countStops, nearestPairs, type ExposurePair, type Metering } from './photo';
import { changePhotoSettings } from './useMetering';

interface Props {
  metering: Metering | null;
}

const NEAR_PAIRS = 5;
const LARGEST_TYPE = 56;
const LINE_HEIGHT = 68;
const LETTER_WIDTH = 0.56;
/** The gutters, and the word between the two figures. */
const BESIDE_FIGURES = 76;
/** Less than this rounds to no third of a stop. */
const WORTH_SAYING_STOPS = 1 / 6;

function FilmNote({ pair: { meteredS } }: { pair: ExposurePair }): ReactElement | null {
  const film = filmById(usePreferenceValue(photoSettings).film);
  if (!film) return null;
  if (Math.log2(meteredS / film.knownToS) > WORTH_SAYING_STOPS) {
    return (
      <Hint tone="caution">
        Its maker’s figures for this film end at {bulbTime(film.knownToS)}: bracket
      </Hint>
    );
  }
  const stops = Math.log2(correctedTime(film, meteredS) / meteredS);
  return stops < WORTH_SAYING_STOPS ? null : (
    <Hint icon="film-outline">Includes {countStops(stops)} for reciprocity</Hint>
  );
}

function PairFigures({ pair }: { pair: ExposurePair }): ReactElement {
  const { priority } = usePreferenceValue(photoSettings);
  const width = useWindowDimensions().width * (useLandscape() ? 0.44 : 1);
  const letters = pair.aperture.length + pair.shutter.length;
  const fontSize = Math.min(LARGEST_TYPE, (width - BESIDE_FIGURES) / (letters * LETTER_WIDTH));
  const half = (dial: typeof priority): ReactElement => (
    <Text
      variant="reading"
      tone={dial === priority ? 'main' : 'accent'}
      allowFontScaling={false}
      style={[styles.figures, { fontSize }]}
    >
      {pair[dial]}
    </Text>
  );
  return (
    <Text
      testID="exposure"
      tone="faint"
      center
      tabular
      allowFontScaling={false}
      style={styles.figures}
    >
      {half('aperture')}
      {'  at  '}
      {half('shutter')}
    </Text>
  );
}

/** The exposure in large type, with its metered half in colour. */
export function ExposureHeadline({
  metering,
  caption,
}: Props & { caption?: string }): ReactElement {
  const pair = metering?.pair;
  const over = pair?.overStops ?? 0;
  const rounding =
    Math.abs(over) >= WORTH_SAYING_STOPS && `${countStops(over)} ${over > 0 ? 'over' : 'under'}`;
  return (
    <View style={styles.headline}>
      <View style={styles.line}>
        {pair && <PairFigures pair={pair} />}
        {metering?.trouble ? <Hint tone="caution">{metering.trouble}</Hint> : null}
        {!metering && (
          <Text variant="display" tone="faint" center>
            {NO_VALUE}
          </Text>
        )}
      </View>
      {caption ? (
        <Text testID="metered" variant="strong" tone="faint" center tabular>
          {rounding ? `${caption} · ${rounding}` : caption}
        </Text>
      ) : null}
      {pair && <LongExposure pair={pair} />}
    </View>
  );
}

function LongExposure({ pair }: { pair: ExposurePair }): ReactElement {
  return (
    <>
      <FilmNote pair={pair} />
      {pair.bulbS ? (
        <Button
          small
          icon="timer-outline"
          label="Bulb timer"
          style={styles.timer}
          onPress={() => openTool('light-meter', { view: 'bulb', item: String(pair.bulbS) })}
        />
      ) : null}
    </>
  );
}

/** The same exposure at the neighbouring stops, as on a meter's dial. A tap takes one. */
export function NearPairs({ metering }: Props): ReactElement | null {
  const { accentWash } = useColors();
  const settings = usePreferenceValue(photoSettings);
  const pairs = nearestPairs(metering?.equivalents ?? [], settings[settings.priority], NEAR_PAIRS);
  if (pairs.length === 0) return null;
  return (
    <Card style={styles.pairs}>
      {pairs.map((near) => (
        <Tap
          key={near.fixed}
          aria-label={`Use ${near.aperture} at ${near.shutter}`}
          style={[styles.pair, near === metering?.pair && { backgroundColor: accentWash }]}
          onPress={() => {
            haptic('choose');
            return changePhotoSettings({ [settings.priority]: near.fixed });
          }}
        >
          <Text
            variant="strong"
            tone={near === metering?.pair ? 'accent' : 'main'}
            maxFontSizeMultiplier={1.2}
          >
            {near.aperture}
          </Text>
          <Text variant="fine" tone="soft" center tabular maxFontSizeMultiplier={1.2}>
            {near.shutter.replace('Bulb ', '')}
          </Text>
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.hair },
  line: { minHeight: LINE_HEIGHT, justifyContent: 'center' },
  figures: { lineHeight: LINE_HEIGHT },
  timer: { alignSelf: 'center' },
  pairs: { flexDirection: 'row', gap: 0, padding: space.xs },
  pair: {
    flex: 1,
    minHeight: 48,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
