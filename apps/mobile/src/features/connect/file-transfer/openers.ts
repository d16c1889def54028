import { store } from '@/core/store';
import { mimeTypeOf } from '@/device/files/names';
import type { FileOpener, ToolDescriptor } from '@/runtime/descriptor';
import { toolsAtom } from '@/runtime/tools';

/** What the app's own tools offer to do with a file of this name. */
export function openersFor(name: string): (FileOpener & Pick<ToolDescriptor, 'icon'>)[] {
  const mimeType = mimeTypeOf(name);
  const takes = (type: string): boolean =>
    type.startsWith('.')
      ? name.toLowerCase().endsWith(type)
      : type === mimeType || type === mimeType.replace(/\/.*/, '/*');
  return store
    .get(toolsAtom)
    .flatMap(({ opens = [], icon }) => opens.map((opener) => ({ ...opener, icon })))
    .filter(({ types }) => types.some(takes));
}
