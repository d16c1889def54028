import { useEffect, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { images } from '@/device/images';
import { report } from '@/device/report';
import { Icon, type IconName } from '@/ui/display/Icon';
import { Tap } from '@/ui/controls/Tap';
import { Text } from '@/ui/display/Text';
import { radius, space, useColors } from '@/ui/theme';
import type { VaultItem } from '@toolkit/backup/vaultItem';
import type { OpenVault } from './OpenVault';

const ICONS: Record<VaultItem['type'], IconName> = {
  image: 'image-outline',
  video: 'videocam-outline',
  audio: 'musical-notes-outline',
};

interface Props {
  vault: OpenVault;
  item: VaultItem;
  onPress: () => unknown;
}

export function Tile({ vault, item: { id, type, originalName }, onPress }: Props): ReactElement {
  const colors = useColors();
  // With its id, since the grid hands a tile on to another item as it scrolls.
  const [picture, setPicture] = useState<{ id: string; uri: string }>();

  useEffect(() => {
    let wanted = true;
    vault.thumbnail(id).then((jpeg) => {
      if (jpeg && wanted) setPicture({ id, uri: images.jpegUri(jpeg) });
    }, report);
    return () => {
      wanted = false;
    };
  }, [vault, id]);

  return (
    <Tap aria-label={originalName} onPress={onPress} style={styles.cell}>
      <View style={[styles.face, { backgroundColor: colors.card }]}>
        {picture?.id === id ? (
          <>
            <Image aria-hidden source={{ uri: picture.uri }} style={StyleSheet.absoluteFill} />
            {type === 'video' && (
              <View style={styles.badge}>
                <Icon name="play" size={18} color="#FFFFFF" />
              </View>
            )}
          </>
        ) : (
          <>
            <Icon name={ICONS[type]} size={28} tone="accent" />
            <Text variant="label" tone="soft" center numberOfLines={2} style={styles.name}>
              {originalName}
            </Text>
          </>
        )}
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 3 },
  face: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  name: { paddingHorizontal: 6, maxWidth: '100%' },
  badge: { padding: 9, borderRadius: 18, backgroundColor: '#00000099' },
});
