import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UserError } from '@/core/errors';
import { formatSignificant } from '@/core/numbers/format';
import type { Facing } from '@/device/camera/types';
import { usePreferenceValue } from '@/records/preferences';
import { Button } from '@/ui/controls/Button';
import { askToChoose } from '@/ui/dialogs';
import { Reading, StatStrip } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { space } from '@/ui/theme';
import { NO_VALUE } from '../../kit/shownUnit';
import { cameraTimings } from '../preferences';
import type { Bands } from './bands';
import { gradeBands, timingFrom, type Doubt, type Flicker } from './flicker';
import { Waveform } from './Waveform';

const VERDICTS = { strong: 'Strong', slight: 'Slight', none: 'None seen', unknown: 'Cannot tell' };
const DOUBTS: Record<Doubt, string> = {
  dark: 'Too dark. Move closer to the lamp, or use thinner paper.',
  bright: 'Too bright. Move back, or fold the paper.',
  longExposure: 'The exposure is too long. Move closer to the lamp.',
  unknownExposure: 'No bands, but this camera does not tell its exposure, which may be too long.',
  uneven: 'The field is uneven. Lay plain paper flat on the lens, and hold still.',
  inStep:
    'This camera’s frames keep step with the mains. Calibrate it on a lamp that flickers, or try the other camera.',
};
const MAINS = [
  { value: 50, label: '50 Hz mains', detail: 'Europe, Africa, Australia, most of Asia' },
  { value: 60, label: '60 Hz mains', detail: 'North America, Brazil, Korea, Taiwan' },
];

function Measured({ bands, facing }: { bands: Bands; facing: Facing }): ReactElement {
  const known = usePreferenceValue(cameraTimings)[facing];

  async function calibrate(): Promise<void> {
    const mainsHz = await askToChoose({
      title: 'Calibrate on this lamp',
      message:
        'Do this only on a lamp that follows the mains, such as an incandescent or halogen bulb with no transformer.',
      options: MAINS,
    });
    if (!mainsHz) return;
    const timing = timingFrom(bands, mainsHz);
    if (!timing) throw new UserError('This lamp flickers too fast to be following the mains.');
    await cameraTimings.set({ ...cameraTimings.get(), [facing]: timing });
  }

  return (
    <>
      <StatStrip
        stats={[
          { label: 'Depth', value: `At least ${Math.floor(100 * bands.depth)}%` },
          {
            label: 'Frequency',
            value: known ? `${formatSignificant(bands.count / known.readoutS, 2)} Hz` : NO_VALUE,
          },
        ]}
      />
      <Waveform cycle={bands.waveform} caption="Three cycles of the light, from darkness up" />
      <Section note="Depth is (max − min) ÷ (max + min).">
        <Row
          title={known ? 'Calibrate again' : 'Calibrate'}
          subtitle={
            known
              ? `This camera was calibrated on ${known.mainsHz} Hz mains`
              : 'A mains lamp gives this camera its frequencies'
          }
          onPress={calibrate}
        />
      </Section>
    </>
  );
}

interface Props {
  result: Flicker;
  facing: Facing;
  onChange: (result: Flicker) => void;
}

export function FlickerResult({ result, facing, onChange }: Props): ReactElement {
  const unproven = result.verdict === 'unknown' && result.unproven;
  return (
    <>
      <View aria-live="polite" style={styles.verdict}>
        <Reading
          value={VERDICTS[result.verdict]}
          unit={'bands' in result ? 'flicker' : undefined}
        />
        {result.verdict === 'unknown' && (
          <Hint tone="caution">
            {unproven
              ? 'The field is uneven: these bands could be stripes in view, unless paper covers the lens.'
              : DOUBTS[result.doubt]}
          </Hint>
        )}
      </View>
      {unproven && (
        <Button
          label="Plain paper covers the lens"
          onPress={() => onChange(gradeBands(unproven))}
        />
      )}
      {'bands' in result && <Measured bands={result.bands} facing={facing} />}
      {result.verdict === 'none' && (
        <Hint>Flicker under about 2%, or faster than about 1,000 Hz, may not show.</Hint>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { flexGrow: 1, justifyContent: 'center', gap: space.xs },
});
