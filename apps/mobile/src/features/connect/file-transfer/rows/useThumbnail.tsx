import type { FileSource } from '@toolkit/link';
import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { mimeTypeOf } from '@/device/files/names';
import type { LocalFile } from '@/device/files/types';
import { receivedFiles } from '@/device/received';
import { isLocalFile } from '@/device/sources/types';
import type { RowProps } from '@/ui/layout/Row';
import { fileIcon } from './fileIcon';

const PHOTO = /^image\/(jpeg|png|gif|webp|hei[cf])$/;

interface Pictured {
  fileName: string;
  location?: string | null;
  source?: FileSource | null;
  isFolder?: boolean;
}

function useReceivedFile(location: string | null | undefined, name: string): LocalFile | null {
  // Rows are recycled, so the file is kept with the place that it came from.
  const [opened, setOpened] = useState<{ location: string; file: LocalFile | null }>();
  useEffect(() => {
    if (!location) return;
    let isCurrent = true;
    void receivedFiles
      .sourceIfAllowed(location, name)
      .then((file) => isCurrent && setOpened({ location, file }));
    return () => void (isCurrent = false);
  }, [location, name]);
  return opened && opened.location === location ? opened.file : null;
}

/** What leads a file's row: the photo itself where it can be shown, or else its type's icon. */
export function useThumbnail({
  fileName,
  location,
  source,
  isFolder,
}: Pictured): Pick<RowProps, 'icon' | 'leading'> {
  const isPhoto = !isFolder && PHOTO.test(mimeTypeOf(fileName));
  const file = useReceivedFile(isPhoto ? location : null, fileName) ?? source;
  const [unreadable, setUnreadable] = useState<string>();
  const uri = isPhoto && file && isLocalFile(file) && file.uri();
  if (!uri || uri === unreadable) return { icon: isFolder ? 'folder-outline' : fileIcon(fileName) };
  return {
    leading: (
      <Image
        aria-hidden
        testID="thumbnail"
        source={{ uri }}
        resizeMethod="resize"
        onError={() => setUnreadable(uri)}
        style={styles.thumbnail}
      />
    ),
  };
}

const styles = StyleSheet.create({ thumbnail: { width: 36, height: 36, borderRadius: 10 } });
