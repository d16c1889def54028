import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Tap } from '@/ui/controls/Tap';
import { Icon, type IconName } from '@/ui/display/Icon';
import { Text } from '@/ui/display/Text';
import { Across } from '@/ui/layout';
import { radius, space, useColors } from '@/ui/theme';
import { pickAndSend } from './picking';
import { TextSheet } from './TextSheet';

const ICON_SIZE = 20;

interface TileProps {
  label: string;
  icon: IconName;
  isMain?: boolean;
  onPress: () => Promise<void>;
}

function Tile({ label, icon, isMain, onPress }: TileProps): ReactElement {
  const colors = useColors();
  const [isBusy, setBusy] = useState(false);
  const tone = isMain ? 'onAccent' : 'main';
  async function press(): Promise<void> {
    if (isBusy) return;
    setBusy(true);
    await onPress().finally(() => setBusy(false));
  }
  return (
    <Tap
      aria-label={label}
      aria-busy={isBusy}
      onPress={press}
      style={[styles.tile, { backgroundColor: isMain ? colors.accent : colors.card }]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden size={ICON_SIZE} color={colors[tone]} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} tone={tone} />
      )}
      <Text variant="label" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Tap>
  );
}

/** Until there is a peer, pairing is the main action. */
export function SendButtons({ isPaired }: { isPaired: boolean }): ReactElement {
  const [isWriting, setWriting] = useState(false);
  return (
    <Across>
      <Tile icon="chatbox-outline" label="Text" onPress={async () => setWriting(true)} />
      <Tile icon="folder-outline" label="Folder" onPress={() => pickAndSend('folder')} />
      <Tile icon="images-outline" label="Photos" onPress={() => pickAndSend('photos')} />
      <Tile
        icon="document-outline"
        label="Files"
        isMain={isPaired}
        onPress={() => pickAndSend('files')}
      />
      <TextSheet open={isWriting} onClose={() => setWriting(false)} />
    </Across>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
});
