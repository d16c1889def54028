import { usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { activitiesAtom } from '@/runtime/activities';
import { openTool, toolUrl } from '@/runtime/navigation';
import { Button } from '@/ui/controls/Button';
import { Icon } from '@/ui/display/Icon';
import { Across } from '@/ui/layout';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { GUTTER, space, TARGET, useColors } from '@/ui/theme';

/** Puts a bar under every screen for each thing that is still running. */
export function ActivityBars({ children }: { children: ReactElement }): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const path = usePathname();
  const elsewhere = useAtomValue(activitiesAtom).filter(({ tool }) => path !== toolUrl(tool));
  const shown = elsewhere.length > 0;
  return (
    <>
      <SafeAreaInsetsContext value={shown ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {shown && (
        <View
          role="status"
          style={{ backgroundColor: colors.accentWash, paddingBottom: insets.bottom }}
        >
          {elsewhere.map(({ label, icon, tool, stop }, index) => (
            <Across key={index} style={styles.bar}>
              <Tap onPress={() => openTool(tool)} style={styles.open}>
                <Icon name={icon} size={18} tone="accent" />
                <Text variant="strong" tone="accent" numberOfLines={1} style={styles.label}>
                  {label}
                </Text>
              </Tap>
              {stop && <Button small label="Stop" onPress={stop} />}
            </Across>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: GUTTER },
  open: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: TARGET },
  label: { flexShrink: 1 },
});
