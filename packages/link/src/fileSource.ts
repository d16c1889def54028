import type { FileSource, FileStamp } from './ports';

/** Its name, after its folders if it was picked as part of one: `Trip/Day 1/beach.jpg`. */
export const sourcePath = ({ folders = [], name }: FileSource): string =>
  [...folders, name].join('/');

export const stampAsPicked = ({ size, modifiedAt }: FileSource): FileStamp => ({
  size,
  modifiedAt: modifiedAt ?? null,
});

export const currentStamp = async (source: FileSource): Promise<FileStamp | null> =>
  source.stamp ? source.stamp() : stampAsPicked(source);

export const emptyFolder = (names: readonly string[]): FileSource => ({
  name: names.at(-1) ?? '',
  folders: names.slice(0, -1),
  size: 0,
  isFolder: true,
  read: async () => new Uint8Array(0),
});
