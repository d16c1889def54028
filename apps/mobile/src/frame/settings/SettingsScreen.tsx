import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { serverInUse } from '@/core/serverAddress';
import { systemDeviceName } from '@/device/deviceName';
import { receivedFiles } from '@/device/received';
import { usePreferenceValue } from '@/records/preferences';
import { appearance, chosenDeviceName, speedTestServer, unitSystem } from '@/runtime/settings';
import { receivingFolder } from '@/runtime/connection/transfers.records';
import { chooseTestServer } from '@/runtime/chooseTestServer';
import { chooseReceivingFolder } from '@/runtime/connection/transfers/receiving';
import { openSettings } from '@/runtime/navigation';
import { usePreference } from '@/runtime/usePreference';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { askForText } from '@/ui/dialogs';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { Screen } from '@/ui/layout/Screen';
import { YourData } from './YourData';

const LONGEST_NAME = 40;

const UNITS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

const APPEARANCES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

async function rename(initial: string): Promise<void> {
  const name = await askForText({
    title: 'Device name',
    message: 'Phones on the same Wi-Fi see this name while you host.',
    label: 'Name',
    initial,
    check: (text) =>
      text.length > LONGEST_NAME ? `Use at most ${LONGEST_NAME} characters` : undefined,
  });
  if (name !== undefined) await chosenDeviceName.set(name);
}

export default function SettingsScreen(): ReactElement {
  const [units, setUnits] = usePreference(unitSystem);
  const [look, setLook] = usePreference(appearance);
  const name = usePreferenceValue(chosenDeviceName) || systemDeviceName();
  const folder = usePreferenceValue(receivingFolder);
  const server = serverInUse(usePreferenceValue(speedTestServer));
  return (
    <Screen title="Settings">
      <Section title="General">
        <ChoiceRow
          icon="resize-outline"
          title="Units"
          options={UNITS}
          value={units}
          onChange={setUnits}
        />
        <ChoiceRow
          icon="contrast-outline"
          title="Appearance"
          options={APPEARANCES}
          value={look}
          onChange={setLook}
        />
      </Section>
      <Section title="Connect">
        <Row
          icon="phone-portrait-outline"
          title="Device name"
          subtitle={name}
          onPress={() => rename(name)}
        />
        {receivedFiles.chooseFolder && (
          <Row
            icon="folder-outline"
            title="Received files"
            value={folder?.name ?? 'Not chosen'}
            onPress={chooseReceivingFolder}
          />
        )}
        <Row
          icon="cloud-download-outline"
          title="Speed test server"
          subtitle={server ?? 'Not set'}
          onPress={chooseTestServer}
        />
      </Section>
      <YourData />
      <Section title="About" note={`Toolkit ${Constants.expoConfig?.version ?? ''}`}>
        <Row icon="pulse-outline" title="Check this phone" onPress={() => openSettings('check')} />
        <Row
          icon="shield-checkmark-outline"
          title="Privacy"
          onPress={() => openSettings('privacy')}
        />
        <Row
          icon="document-text-outline"
          title="Licences"
          onPress={() => openSettings('licences')}
        />
      </Section>
    </Screen>
  );
}
