import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { haptic } from '@/device/haptics';
import { NOT_AVAILABLE, useCapabilities } from '@/runtime/capabilities';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { askToConfirm } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { Card, Section } from '@/ui/layout';
import { notifyError } from '@/ui/notices';
import { SwitchRow } from '@/ui/layout/Row';
import { Slider } from '@/ui/controls/Slider';
import { EmptyState } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { space, useColors } from '@/ui/theme';
import { useActive, useAwake } from '@/ui/hooks/useActive';
import { ScreenLight } from './ScreenLight';
import { FASTEST_STROBE_HZ, shine } from './shine';

const acceptsFlashing = (): Promise<boolean> =>
  askToConfirm({
    title: 'Flashing light',
    message:
      'A strobe can cause seizures in people with photosensitive epilepsy. Do not point it at anyone, or at traffic.',
    confirm: 'Start the strobe',
  });

function RearTorch(): ReactElement {
  const colors = useColors();
  const [on, setOn] = useState(false);
  const [strobing, setStrobing] = useState(false);
  const [rateHz, setRateHz] = useState(2);
  const lit = useActive() && on;
  const strobeHz = strobing ? rateHz : 0;
  useAwake(on);

  useEffect(() => {
    if (!lit) return;
    return shine(strobeHz, (error) => {
      setOn(false);
      notifyError(error);
    });
  }, [lit, strobeHz]);

  async function switchStrobe(wanted: boolean): Promise<void> {
    if (wanted && !(await acceptsFlashing())) return;
    setStrobing(wanted);
    if (wanted) setOn(true);
  }

  return (
    <>
      <View style={styles.lamp}>
        <View style={[styles.glow, on && { backgroundColor: colors.accentWash }]}>
          <IconButton
            icon={on ? 'flashlight' : 'flashlight-outline'}
            label={on ? 'Turn off the torch' : 'Turn on the torch'}
            look={on ? 'filled' : 'round'}
            tone="accent"
            size={168}
            onPress={() => {
              haptic('choose');
              setOn(!on);
            }}
          />
        </View>
        <Text variant="title">{on ? 'On' : 'Off'}</Text>
      </View>
      <Section>
        <SwitchRow title="Strobe" icon="flash-outline" value={strobing} onChange={switchStrobe} />
        <Card>
          <Slider
            label="Strobe rate"
            valueText={`${rateHz} Hz`}
            value={rateHz}
            min={1}
            max={FASTEST_STROBE_HZ}
            step={1}
            onChange={setRateHz}
          />
        </Card>
      </Section>
    </>
  );
}

export default function TorchScreen(): ReactElement {
  const { torch } = useCapabilities();
  const [white, setWhite] = useState(false);
  return (
    <ToolScreen
      footer={
        <Button
          kind={torch ? 'plain' : 'primary'}
          icon="phone-portrait-outline"
          label="Screen light"
          onPress={() => setWhite(true)}
        />
      }
    >
      {torch && <RearTorch />}
      {torch === false && (
        <EmptyState
          icon="flashlight-outline"
          title={`Rear torch: ${NOT_AVAILABLE.toLowerCase()}`}
          message="The screen can be your light instead."
        />
      )}
      {white && <ScreenLight onClose={() => setWhite(false)} />}
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  lamp: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  glow: { padding: space.xl, borderRadius: 108 },
});
