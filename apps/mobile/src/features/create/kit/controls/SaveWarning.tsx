import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '@/core/errors';
import { Button } from '@/ui/controls/Button';
import { Card } from '@/ui/layout';
import { notify } from '@/ui/notices';
import { Hint } from '@/ui/display/states';
import { useObserved } from '@/ui/hooks/useObserved';
import { space } from '@/ui/theme';
import type { OpenDrawing } from '../sketch/OpenDrawing';

async function saveOrSay(drawing: OpenDrawing): Promise<void> {
  await drawing.save();
  if (drawing.isSaved()) return;
  notify(`“${drawing.record().name}” is not saved.`, {
    label: 'Retry',
    run: () => saveOrSay(drawing),
  });
}

/** Shows a failed save until it succeeds, and once more as a notice if the user leaves. */
export function SaveWarning({ drawing }: { drawing: OpenDrawing }): ReactElement | null {
  const failure = useObserved(drawing.failure);
  useEffect(() => () => void saveOrSay(drawing), [drawing]);
  if (!failure) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.message}>
        <Hint tone="danger">Not saved. {messageOf(failure)}</Hint>
      </View>
      <Button small label="Retry" onPress={() => drawing.save()} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
  message: { flex: 1 },
});
