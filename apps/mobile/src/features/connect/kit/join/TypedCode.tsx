import type { Invitation } from '@toolkit/link';
import { LinkError, sentenceFor } from '@toolkit/link/errors';
import { parseCode, parseEndpoint } from '@toolkit/link/invitation';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { messageOf } from '@/core/errors';
import { loadLink } from '@/runtime/connection/loadLink';
import { Button } from '@/ui/controls/Button';
import { askToChoose } from '@/ui/dialogs';
import { Card } from '@/ui/layout';
import { attempt } from '@/ui/notices';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { TextField } from '@/ui/fields/TextField';
import { space } from '@/ui/theme';
import { CodeField } from './CodeField';
import { watchHosts } from './findHosts';

const NO_HOST =
  'No host was found. Put both phones on the same Wi-Fi, turn off any VPN, or use one phone’s hotspot. Or type the address shown under the host’s code.';

interface Props {
  onInvitation: (invitation: Invitation) => Promise<void>;
}

export function TypedCode({ onInvitation }: Props): ReactElement {
  const [codeText, setCodeText] = useState('');
  const [addressText, setAddressText] = useState<string | null>(null);
  const [errors, setErrors] = useState<{ code?: string; address?: string; joining?: string }>({});
  const search = useRef<Promise<ReturnType<typeof watchHosts>>>(undefined);

  useEffect(() => {
    const started = (search.current = loadLink().then(watchHosts));
    return () => attempt(async () => (await started).stop());
  }, []);

  async function findHost(): Promise<Omit<Invitation, 'code'> | undefined> {
    if (addressText?.trim()) {
      const { address, port } = parseEndpoint(addressText);
      return { addresses: [address], port };
    }
    const hosts = (await (await search.current)?.hosts()) ?? [];
    if (hosts.length === 0) throw new Error(NO_HOST);
    if (hosts.length === 1) return hosts[0];
    return askToChoose({
      title: 'Which host?',
      options: hosts.map((host) => ({
        value: host,
        label: host.name,
        icon: 'phone-portrait-outline',
      })),
    });
  }

  async function submit(): Promise<void> {
    const code = parseCode(codeText);
    setErrors(code ? {} : { code: 'Enter the six digits that the host shows' });
    if (!code) return;
    const host = await findHost().catch((error: unknown) => {
      setAddressText(addressText ?? '');
      setErrors({ address: messageOf(error) });
    });
    if (!host) return;
    await onInvitation({ code, port: host.port, addresses: host.addresses }).catch(
      (error: unknown) => {
        const isWrongCode = error instanceof LinkError && error.code === 'wrong-code';
        setErrors({ [isWrongCode ? 'code' : 'joining']: messageOf(error) });
      },
    );
  }

  return (
    <>
      <Card style={{ gap: space.md, paddingVertical: space.lg }}>
        <Text variant="helper" tone="faint" center>
          On the other phone choose Host, then type its code here. Both need the same Wi-Fi or
          hotspot.
        </Text>
        <CodeField
          digits={codeText}
          refused={errors.code !== undefined}
          onChange={(digits) => {
            setCodeText(digits);
            setErrors({ address: errors.address });
          }}
          onSubmit={() => attempt(submit)}
        />
        {errors.code ? <Hint tone="danger">{errors.code}</Hint> : null}
        {errors.code === sentenceFor('wrong-code') && (
          <Hint>Look at the host again: its code changes after five wrong tries.</Hint>
        )}
      </Card>
      {errors.joining ? <Hint tone="danger">{errors.joining}</Hint> : null}
      {addressText !== null && (
        <TextField
          label="Host’s address"
          placeholder="192.168.1.20:40123"
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          value={addressText}
          error={errors.address}
          onChangeText={setAddressText}
        />
      )}
      <Button kind="primary" label="Connect" onPress={submit} />
      {addressText === null && (
        <Button label="Type the host’s address too" onPress={() => setAddressText('')} />
      )}
    </>
  );
}
