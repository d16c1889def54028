import { atom, useAtom } from 'jotai';
import { useEffect, useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { UserError } from '@/core/errors';
import { synthesizer } from '@/device/speech';
import type { Utterance, Voice } from '@/device/speech/types';
import { definePreference } from '@/records/preferences';
import { exportInPieces } from '@/runtime/share';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { Across, Card, Section } from '@/ui/layout';
import { attempt } from '@/ui/notices';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Slider } from '@/ui/controls/Slider';
import { Hint } from '@/ui/display/states';
import { TextField } from '@/ui/fields/TextField';
import { useActive } from '@/ui/hooks/useActive';
import { useJob } from '@/ui/hooks/useJob';
import { RunButton } from '../kit/RunButton';
import { useRun } from '../kit/useRun';
import { offlineVoices, speakAloud, speechFile } from './speech';
import { MAX_CHARACTERS } from './splitText';

const NO_VOICE = 'No offline voice is installed. Add one in the system’s speech settings.';
const chosenVoice = definePreference('speech.voice', v.string(), '');
const chosenRate = definePreference('speech.rate', v.number(), 1);
const textAtom = atom('');

interface VoiceChoiceProps {
  voices: Voice[];
  voice?: Voice;
  onChange: (id: string) => void;
}

function VoiceChoice({ voices, voice, onChange }: VoiceChoiceProps): ReactElement {
  if (!voice) return <Hint tone="caution">{NO_VOICE}</Hint>;
  const options = voices.map(({ id, name, language }) => ({
    value: id,
    label: name,
    detail: language,
  }));
  return (
    <Section>
      <ChoiceRow title="Voice" options={options} value={voice.id} onChange={onChange} />
    </Section>
  );
}

export default function TextToSpeechScreen(): ReactElement {
  const [text, setText] = useAtom(textAtom);
  const [voices, setVoices] = useState<Voice[]>();
  const [voiceId, setVoiceId] = usePreference(chosenVoice);
  const [rate, setRate] = usePreference(chosenRate);
  const { running: saving, run: runJob, cancel } = useJob();
  const voice = voices?.find(({ id }) => id === voiceId) ?? voices?.[0];
  const tooLong = text.length > MAX_CHARACTERS;
  const ready = voice !== undefined && text.trim() !== '' && !tooLong;
  const active = useActive();

  // Looks again on each return, since the user may have been to install a voice.
  useEffect(() => {
    if (active) attempt(async () => setVoices(await offlineVoices()));
  }, [active]);

  function utterance(): Utterance {
    if (!voice) throw new UserError(NO_VOICE);
    return { text, voice, rate };
  }
  const run = useRun(async (end) => speakAloud(utterance(), end));

  async function save(): Promise<void> {
    await exportInPieces(speechFile(utterance()), { run: (write) => runJob('Saving', write) });
  }

  return (
    <ToolScreen
      footer={
        <>
          {saving && <ProgressBar {...saving} />}
          <Across>
            {saving ? (
              <Button key="cancel" grow label="Cancel" onPress={cancel} />
            ) : (
              <Button
                grow
                icon="download-outline"
                label="Save"
                disabled={!ready || run.on || !synthesizer.writeWav}
                onPress={save}
              />
            )}
            <RunButton
              run={run}
              label="Speak"
              icon="volume-high"
              disabled={!ready || Boolean(saving)}
            />
          </Across>
        </>
      }
    >
      <TextField
        multiline
        grow
        label="Text"
        placeholder="Type or paste what to say"
        value={text}
        error={tooLong ? 'That is over 100,000 characters. Take it in parts.' : undefined}
        onChangeText={setText}
      />
      {voices && <VoiceChoice voices={voices} voice={voice} onChange={setVoiceId} />}
      <Card>
        <Slider
          label="Rate"
          valueText={`${rate.toFixed(1)}×`}
          value={rate}
          min={0.5}
          max={2}
          step={0.1}
          onChange={setRate}
        />
      </Card>
      {!synthesizer.writeWav && (
        <Hint>A browser cannot save speech to a file. The phone app can.</Hint>
      )}
    </ToolScreen>
  );
}
