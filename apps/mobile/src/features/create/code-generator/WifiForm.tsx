import type { ReactElement } from 'react';
import { OPEN_NETWORK, wifiProblems, type WifiNetwork } from '@/core/codes/wifi';
import { TextField } from '@/ui/fields/TextField';
import { Section } from '@/ui/layout';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { SwitchRow } from '@/ui/layout/Row';

export const SECURITIES = [
  { value: 'WPA', label: 'WPA or WPA2' },
  { value: 'SAE', label: 'WPA3 only' },
  { value: 'WEP', label: 'WEP' },
  { value: OPEN_NETWORK, label: 'None' },
];
const EXACT = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

interface Props {
  network: WifiNetwork;
  showProblems: boolean;
  onChange: (network: WifiNetwork) => void;
}

export function WifiForm({ network, showProblems, onChange }: Props): ReactElement {
  const problems = showProblems ? wifiProblems(network) : {};
  return (
    <>
      <TextField
        {...EXACT}
        label="Network name"
        value={network.name}
        error={problems.name}
        onChangeText={(name) => onChange({ ...network, name })}
      />
      {network.security !== OPEN_NETWORK && (
        <TextField
          {...EXACT}
          label="Password"
          value={network.password}
          error={problems.password}
          onChangeText={(password) => onChange({ ...network, password })}
        />
      )}
      <Section>
        <ChoiceRow
          title="Security"
          options={SECURITIES}
          value={network.security}
          onChange={(security) => onChange({ ...network, security })}
        />
        <SwitchRow
          title="Hidden network"
          value={network.hidden}
          onChange={(hidden) => onChange({ ...network, hidden })}
        />
      </Section>
    </>
  );
}
