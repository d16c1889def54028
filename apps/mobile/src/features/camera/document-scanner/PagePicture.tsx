import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '@/ui/display/Icon';
import { pagePath, type ScanPage } from './scans.records';
import { useStoredFile } from './useStoredFile';

/** The small picture of a page is enough up to this many points across. */
const SMALL_UP_TO = 80;

interface Props {
  scanId: string;
  page: ScanPage;
  /** The edge of the square that it fits in. */
  size: number;
}

export function PagePicture({ scanId, page, size }: Props): ReactElement {
  const path = pagePath(scanId, page, size > SMALL_UP_TO ? 'page' : 'thumbnail');
  const file = useStoredFile(path);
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
