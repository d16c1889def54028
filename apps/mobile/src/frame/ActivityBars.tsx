import { router, usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { activitiesAtom } from '@/runtime/activities';
import { toolUrl } from '@/runtime/navigation';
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
  const elsewhere = useAtomValue(activitiesAtom)
    .map((activity) => ({
      ...activity,
      url: 'url' in activity ? activity.url : toolUrl(activity.tool),
    }))
    .filter(({ url, everywhere }) => everywhere || path !== url);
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
          {elsewhere.map(({ label, icon, url, stop, stopLabel = 'Stop' }, index) => (
            <Across key={index} style={styles.bar}>
              <Tap onPress={() => router.push(url)} style={styles.open}>
                <Icon name={icon} size={18} tone="accent" />
                <Text variant="strong" tone="accent" numberOfLines={1} style={styles.label}>
                  {label}
                </Text>
              </Tap>
              {stop && <Button small label={stopLabel} onPress={stop} />}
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
