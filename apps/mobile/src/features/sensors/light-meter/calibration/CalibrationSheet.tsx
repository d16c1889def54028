import { useState, type ReactElement } from 'react';
import { haptic } from '@/device/haptics';
import { newId } from '@/device/ids';
import { deleteWithUndo } from '@/runtime/deleteWithUndo';
import { Button } from '@/ui/controls/Button';
import { IconButton } from '@/ui/controls/IconButton';
import { Section } from '@/ui/layout';
import { notify } from '@/ui/notices';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { Row } from '@/ui/layout/Row';
import { Sheet } from '@/ui/dialogs/Sheet';
import { Text } from '@/ui/display/Text';
import { TextField } from '@/ui/fields/TextField';
import type { ShownUnit } from '../../kit/shownUnit';
import { lightRules } from '../reading/askForLight';
import { doubtAbout, gainOf, rawForDark, rawForGain } from './calibration';
import { formatLight, SOURCE_NAMES, type LightSample, type LiveSourceId } from '../reading/lux';
import { chosenProfiles } from '../preferences';
import { profiles, type Profile } from './profile.records';
import { unusedNumber } from '../parts/names';
import { useProfiles } from './useProfiles';

interface Props {
  source: LiveSourceId;
  unit: ShownUnit;
  /** The reading on screen, which may be held. */
  sample: () => LightSample | null;
  onClose: () => void;
}

const choose = (source: LiveSourceId, id: string): Promise<void> =>
  chosenProfiles.set({ ...chosenProfiles.get(), [source]: id });

async function save(profile: Profile, message: string): Promise<void> {
  await profiles.put(profile);
  await choose(profile.source, profile.id);
  haptic('succeed');
  notify(message);
}

const saveNew = (fields: Omit<Profile, 'id' | 'at'>): Promise<void> =>
  save({ ...fields, id: newId(), at: Date.now() }, 'Calibrated');

function NewProfile({ source, unit, rawLux, onClose }: Props & { rawLux: number }): ReactElement {
  const { own } = useProfiles(source);
  const suggested = `Profile ${unusedNumber('Profile', own)}`;
  const [name, setName] = useState('');
  const [doubt, setDoubt] = useState<string>();
  const reference = useNumberInput({ ...lightRules(unit), above: 0 });

  async function submit(): Promise<void> {
    const typed = reference.check();
    if (typed === null) return;
    const comparison = { referenceLux: unit.toBase(typed), rawLux, darkLux: 0 };
    const problem = doubtAbout(comparison);
    setDoubt(problem);
    if (problem) return;
    await saveNew({ ...comparison, source, name: name.trim() || suggested });
    onClose();
  }

  return (
    <>
      <Text tone="soft">
        Uncalibrated, this phone read {formatLight(unit, rawLux)}. What did the reference meter read
        in the same place?
      </Text>
      <NumberField
        label="Reference reading"
        input={{ ...reference, error: reference.error ?? doubt }}
        autoFocus
      />
      <TextField label="Profile name" placeholder={suggested} value={name} onChangeText={setName} />
      <Button kind="primary" label="Save profile" onPress={submit} />
    </>
  );
}

export function CalibrationSheet(props: Props): ReactElement {
  const { source, unit, sample, onClose } = props;
  const { own, active } = useProfiles(source);
  const [rawLux, setRawLux] = useState<number>();
  const ticked = (on: boolean): 'radio-button-on' | 'radio-button-off' =>
    on ? 'radio-button-on' : 'radio-button-off';
  return (
    <Sheet open title="Calibrate" onClose={onClose}>
      {rawLux === undefined ? (
        <>
          <Section
            title={SOURCE_NAMES[source]}
            note="Sensors answer differently to daylight and to lamps, so keep a profile for each."
          >
            <Row
              icon={ticked(!active)}
              title="Uncalibrated"
              value={active ? undefined : 'In use'}
              mark={null}
              onPress={() => choose(source, '')}
            />
            {own.map((profile) => (
              <Row
                key={profile.id}
                icon={ticked(profile === active)}
                title={profile.name}
                subtitle={`Gain ×${gainOf(profile).toFixed(2)}${profile.darkLux ? ` · dark zero ${formatLight(unit, profile.darkLux)}` : ''}`}
                value={profile === active ? 'In use' : undefined}
                onPress={() => choose(source, profile.id)}
                trailing={
                  <IconButton
                    look="bare"
                    icon="trash-outline"
                    label={`Delete ${profile.name}`}
                    onPress={() => deleteWithUndo(profiles, profile, 'Profile')}
                  />
                }
              />
            ))}
          </Section>
          <Section>
            <Row
              icon="add"
              title="New profile"
              subtitle="Lay the phone beside a reference meter first"
              onPress={() => setRawLux(rawForGain(sample()))}
            />
            {active && (
              <Row
                icon="moon-outline"
                title="Set dark zero"
                subtitle={`Optional. Cover the ${source === 'sensor' ? 'sensor' : 'lens'} fully first`}
                mark={null}
                onPress={() => save({ ...active, darkLux: rawForDark(sample()) }, 'Dark zero set')}
              />
            )}
          </Section>
        </>
      ) : (
        <NewProfile {...props} rawLux={rawLux} />
      )}
    </Sheet>
  );
}
