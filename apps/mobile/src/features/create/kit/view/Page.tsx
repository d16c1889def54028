import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/ui/theme';
import { sizeOf, type Box } from '../ink/geometry';
import { Canvas } from './Canvas';

/** A canvas of fixed proportions, as large as its room allows. */
export function Page({
  page,
  ...canvas
}: ComponentProps<typeof Canvas> & { page: Box }): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const { width, height } = sizeOf(page);
  const scale = Math.min(room.width / width, room.height / height);
  return (
    <View
      testID="page"
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <Canvas {...canvas} style={[styles.page, { width: width * scale, height: height * scale }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  page: { position: 'absolute', borderRadius: radius.card },
});
