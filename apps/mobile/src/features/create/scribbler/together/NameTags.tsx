import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/ui/display/Text';
import { useObserved } from '@/ui/hooks/useObserved';
import { radius, space, useColors } from '@/ui/theme';
import { seenFrom, toScreen } from '../../kit/editor/camera';
import type { DrawingEditor } from '../../kit/editor/DrawingEditor';
import { placeOf } from '../../kit/sketch/layout';
import { OWN_LAYER } from '../../kit/view/Layer';
import type { Person } from './Person';
import type { Presence } from './Presence';

const WIDEST = 140;

function NameTag({
  editor,
  person,
}: {
  editor: DrawingEditor;
  person: Person;
}): ReactElement | null {
  const pen = useObserved(person.pen);
  const camera = useObserved(editor.restingCamera);
  const { pages } = useObserved(editor.sketch.content);
  const backgroundColor = useColors().accent;
  if (!pen) return null;
  const { x, y } = toScreen(seenFrom(placeOf(pages, pen.frame)?.box, camera), pen);
  // On the side of the pen that has room for it.
  const toLeft = x > camera.width - WIDEST;
  const transform = [{ translateX: toLeft ? x - WIDEST : x }, { translateY: y }];
  return (
    <View style={[styles.room, { transform, alignItems: toLeft ? 'flex-end' : 'flex-start' }]}>
      <Text
        variant="label"
        tone="onAccent"
        numberOfLines={1}
        style={[styles.tag, { backgroundColor }]}
      >
        {person.name}
      </Text>
    </View>
  );
}

/** Each person's name, beside their pen. */
export function NameTags({ presence }: { presence: Presence }): ReactElement[] {
  return useObserved(presence.people).map((person) => (
    <NameTag key={person.id} editor={presence.editor} person={person} />
  ));
}

const styles = StyleSheet.create({
  room: { ...OWN_LAYER, width: WIDEST, padding: space.sm },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.hair,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
