import { atom, useAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { definePreference } from '@/records/preferences';
import { NOT_AVAILABLE, useCapabilities } from '@/runtime/capabilities';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { copyText } from '@/ui/notices/copyText';
import { Across, Section } from '@/ui/layout';
import { SwitchRow } from '@/ui/layout/Row';
import { Hint } from '@/ui/display/states';
import { TextField } from '@/ui/fields/TextField';
import { RunButton } from '../kit/RunButton';
import { useRun } from '../kit/useRun';
import { encode, isPlayable, MAX_CHARACTERS, parse, timeline, toMorse, toText } from './morse';
import { sendMarks } from './signal';

// In a proportional font, the gap between letters is lost among the dots.
const CODE_TYPE = {
  fontFamily: Platform.OS === 'ios' ? 'Menlo' : 'monospace',
  fontSize: 20,
  fontWeight: '700',
} as const;
const SPEEDS = [5, 8, 12, 15, 20, 25];
const speed = definePreference('morse.wordsPerMinute', v.picklist(SPEEDS), 12);

/** The field last typed in. The other is its translation. */
const typedAtom = atom<{ side: 'text' | 'morse'; value: string }>({ side: 'text', value: '' });

export default function MorseScreen(): ReactElement {
  const [{ side, value }, setTyped] = useAtom(typedAtom);
  const [wordsPerMinute, setWordsPerMinute] = usePreference(speed);
  const [sound, setSound] = useState(true);
  const [torch, setTorch] = useState(false);
  const hasTorch = useCapabilities().torch;

  const tooLong = value.length > MAX_CHARACTERS;
  const source = tooLong ? '' : value;
  const { message, longDash } = side === 'morse' ? parse(source) : { message: encode(source) };
  const text = side === 'text' ? value : toText(message);
  const morse = side === 'morse' ? value : toMorse(message);
  const run = useRun((end) => sendMarks(timeline(message, wordsPerMinute), { sound, torch }, end));

  return (
    <ToolScreen
      footer={
        <Across>
          <Button
            grow
            icon="copy-outline"
            label={side === 'text' ? 'Copy Morse' : 'Copy text'}
            disabled={message.length === 0}
            onPress={() => copyText(side === 'text' ? morse : text)}
          />
          <RunButton run={run} label="Play" disabled={!isPlayable(message) || !(sound || torch)} />
        </Across>
      }
    >
      <TextField
        multiline
        label="Text"
        placeholder="SOS"
        value={text}
        onChangeText={(next) => setTyped({ side: 'text', value: next })}
      />
      <TextField
        multiline
        label="Morse"
        placeholder="... --- ..."
        autoCorrect={false}
        spellCheck={false}
        autoCapitalize="none"
        value={morse}
        style={CODE_TYPE}
        onChangeText={(next) => setTyped({ side: 'morse', value: next })}
      />
      {tooLong && <Hint tone="danger">That is over 50,000 characters. Translate it in parts.</Hint>}
      {longDash && <Hint>Each “—” is read as {longDash === 1 ? 'one dash' : 'two dashes'}.</Hint>}
      <Section>
        <SwitchRow title="Sound" value={sound} disabled={run.on} onChange={setSound} />
        <SwitchRow
          title="Torch"
          subtitle={hasTorch ? 'Flashes quickly' : NOT_AVAILABLE}
          value={torch}
          disabled={run.on || !hasTorch}
          onChange={setTorch}
        />
        <ChoiceRow
          title="Speed"
          options={SPEEDS.map((each) => ({ value: each, label: `${each} words a minute` }))}
          value={wordsPerMinute}
          onChange={setWordsPerMinute}
        />
      </Section>
    </ToolScreen>
  );
}
