import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { haptic } from '@/device/haptics';
import { hardware } from '@/device/hardware';
import { definePreference } from '@/records/preferences';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { Icon, type IconName } from '@/ui/display/Icon';
import { Section } from '@/ui/layout';
import { Hint } from '@/ui/display/states';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { radius, TARGET, useColors } from '@/ui/theme';
import { BRANDS, signalFor, type RemoteKey } from './brands';

const remoteBrand = definePreference('remoteBrand', v.picklist(BRANDS), 'Samsung');
const BRAND_OPTIONS = BRANDS.map((brand) => ({ value: brand, label: brand }));

const KEYPAD: RemoteKey[][] = [
  ['Volume up', 'Power', 'Channel up'],
  ['Volume down', 'Mute', 'Channel down'],
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['0'],
];

const ICONS: Partial<Record<RemoteKey, IconName>> = {
  Power: 'power',
  Mute: 'volume-mute-outline',
  'Volume up': 'add',
  'Volume down': 'remove',
  'Channel up': 'chevron-up',
  'Channel down': 'chevron-down',
};

function Key({ name, onPress }: { name: RemoteKey; onPress: () => unknown }): ReactElement {
  const colors = useColors();
  const icon = ICONS[name];
  const main = name === 'Power';
  return (
    <Tap
      repeats
      aria-label={name}
      onPress={onPress}
      style={[styles.key, { backgroundColor: main ? colors.accent : colors.card }]}
    >
      {icon && <Icon name={icon} size={26} tone={main ? 'onAccent' : 'accent'} />}
      <Text
        variant={icon ? 'label' : 'title'}
        tone={main ? 'onAccent' : 'main'}
        center
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Text>
    </Tap>
  );
}

export default function IrRemoteScreen(): ReactElement {
  const [brand, setBrand] = usePreference(remoteBrand);
  const toggle = useRef(false);

  function send(key: RemoteKey): Promise<void> {
    toggle.current = !toggle.current;
    const { carrierHz, pattern } = signalFor(brand, key, toggle.current);
    haptic('choose');
    return hardware().transmitInfrared(carrierHz, pattern);
  }

  return (
    <ToolScreen>
      <Section>
        <ChoiceRow
          title="Brand"
          icon="tv-outline"
          options={BRAND_OPTIONS}
          value={brand}
          onChange={setBrand}
        />
      </Section>
      {KEYPAD.map((keys) => (
        <View key={keys[0]} style={styles.keys}>
          {keys.map((key) => (
            <Key key={key} name={key} onPress={() => send(key)} />
          ))}
        </View>
      ))}
      <Hint>Point the top of the phone at the TV</Hint>
    </ToolScreen>
  );
}

const styles = StyleSheet.create({
  keys: { flexGrow: 1, flexDirection: 'row', justifyContent: 'center', gap: '3.5%' },
  key: {
    width: '31%',
    minHeight: TARGET,
    paddingVertical: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
});
