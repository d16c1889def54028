import { mimeTypeOf } from '@/device/files/names';
import type { IconName } from '@/ui/display/Icon';

const ICONS: [RegExp, IconName][] = [
  [/^image\//, 'image-outline'],
  [/^video\//, 'videocam-outline'],
  [/^audio\//, 'musical-notes-outline'],
  [/zip|tar|compressed/, 'archive-outline'],
];

export function fileIcon(name: string): IconName {
  const type = mimeTypeOf(name);
  return ICONS.find(([pattern]) => pattern.test(type))?.[1] ?? 'document-outline';
}
