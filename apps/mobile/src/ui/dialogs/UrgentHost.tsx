import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Button } from '../controls/Button';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Across } from '../layout';
import { GUTTER, READABLE_WIDTH, space, useColors } from '../theme';
import { urgentAtom, type OpenUrgentQuestion } from './urgent';

/** iOS shows one modal at a time, and a dimmed or locked screen may already be one. */
function OverEverything({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => undefined}>
      {children}
    </Modal>
  );
}

/** A finger that was already on its way to something else makes no choice. */
const UNPRESSABLE_MS = 500;

function Answers({ confirm, cancel, answer }: OpenUrgentQuestion): ReactElement {
  const [disabled, setDisabled] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setDisabled(false), UNPRESSABLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Across style={styles.buttons}>
      {cancel ? (
        <Button
          grow
          kind="danger"
          label={cancel}
          disabled={disabled}
          onPress={() => answer(false)}
        />
      ) : null}
      <Button
        grow
        kind="primary"
        label={confirm}
        disabled={disabled}
        onPress={() => answer(true)}
      />
    </Across>
  );
}

export function UrgentHost(): ReactElement | null {
  const [question] = useAtomValue(urgentAtom);
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  if (!question) return null;
  const { icon, title, message, danger } = question;
  const ground = { backgroundColor: colors.page, paddingTop: top, paddingBottom: bottom + GUTTER };
  return (
    <OverEverything>
      <View role="alertdialog" aria-label={title} style={[styles.page, ground]}>
        <ScrollView contentContainerStyle={styles.middle}>
          <View style={[styles.disc, { backgroundColor: danger ? colors.danger : colors.accent }]}>
            <Icon name={icon} size={52} tone="onAccent" />
          </View>
          <Text role="heading" variant="display" center aria-live="assertive">
            {title}
          </Text>
          <Text tone="soft" center>
            {message}
          </Text>
        </ScrollView>
        <Answers key={title} {...question} />
      </View>
    </OverEverything>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: GUTTER },
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  disc: {
    width: 112,
    height: 112,
    borderRadius: 56,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
  },
  buttons: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
});
