import { useEffect, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { Icon } from '@/ui/display/Icon';
import { pagePath, type ScanPage } from './scans.records';

/** The small picture of a page is enough up to this many points across. */
const SMALL_UP_TO = 80;

interface Props {
  scanId: string;
  page: ScanPage;
  /** The edge of the square that it fits in. */
  size: number;
}

export function PagePicture({ scanId, page, size }: Props): ReactElement {
  const path = pagePath(scanId, page.id, size > SMALL_UP_TO ? 'full' : 'small');
  const [opened, setOpened] = useState<{ path: string; file: LocalFile | null }>();

  useEffect(() => {
    let current = true;
    void files
      .open(path)
      .catch(() => null)
      .then((file) => current && setOpened({ path, file }));
    return () => void (current = false);
  }, [path]);

  const file = opened?.path === path ? opened.file : undefined;
  const square = { width: size, height: size };
  return (
    <View aria-hidden style={[square, { alignSelf: 'center', justifyContent: 'center' }]}>
      {file === null && <Icon name="alert-circle-outline" tone="caution" />}
      {file && (
        <Image
          source={{ uri: file.uri() }}
          resizeMode="contain"
          style={[square, { transform: [{ rotate: `${page.turns * 90}deg` }] }]}
        />
      )}
    </View>
  );
}
