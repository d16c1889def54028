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
