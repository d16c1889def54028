import { numberedFileName, safeFileName } from '@toolkit/link/fileNames';
import { File, FileMode, type Directory } from 'expo-file-system';
import { UserError } from '@/core/errors';
import { sourceAt, uriUnder } from '../files/native';
import type { LocalFile } from '../files/types';
import { hardware } from '../hardware';
import { folderName, pickDirectory } from '../pickers/directories';
import { report } from '../report';
import type { ChooseSavePlace, Draft } from './types';

/** As on Android, whose folders are reached through their provider. */
const isDocument = ({ uri }: Directory): boolean => uri.startsWith('content:');

function openNew(folder: Directory, name: string): [File, ReturnType<File['open']>] {
  let file: File | undefined;
  try {
    file = isDocument(folder)
      ? folder.createFile(name, 'application/octet-stream')
      : new File(uriUnder(folder, name));
    if (!isDocument(folder)) file.create({ overwrite: true });
    // One handle from start to end, since a provider need not be able to append.
    return [file, file.open(FileMode.WriteOnly)];
  } catch {
    if (file?.exists) file.delete();
    // On neither system does the library pass on why.
    throw new UserError(`“${folderName(folder)}” is full or read-only. Choose another place.`);
  }
}

/** A name that is taken gets a number. Android's providers see to that themselves. */
async function giveName(file: File, folder: Directory, name: string): Promise<LocalFile> {
  if (isDocument(folder))
    return sourceAt(await hardware().renameDocument(file.uri, name), { name });
  for (let number = 0; ; number++) {
    const free = numberedFileName(name, number);
    const target = new File(uriUnder(folder, free));
    if (target.exists) continue;
    file.moveSync(target);
    // Not every drive can be told to flush.
    await hardware().flushToDisk([target.uri]).catch(report);
    return sourceAt(target.uri, { name: free });
  }
}

function draftIn(folder: Directory, name: string): Draft {
  const [part, handle] = openNew(folder, safeFileName(`${name}.part`));
  let file = part;
  return {
    append: async (bytes) => handle.writeBytes(bytes),
    async rewriteStart(bytes) {
      handle.offset = 0;
      handle.writeBytes(bytes);
    },
    async finish() {
      handle.close();
      const saved = await giveName(part, folder, name);
      file = new File(saved.uri());
      return saved;
    },
    async discard() {
      try {
        handle.close();
      } finally {
        if (file.exists) file.delete();
      }
    },
  };
}

export const chooseSavePlace: ChooseSavePlace = async () => {
  const folder = await pickDirectory();
  return (
    folder && { folderName: folderName(folder), create: async (name) => draftIn(folder, name) }
  );
};
