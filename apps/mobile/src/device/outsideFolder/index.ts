import { File, type Directory } from 'expo-file-system';
import { sourceAt, uriUnder, writeRange } from '../files/native';
import { hardware } from '../hardware';
import { folderName, pickDirectory } from '../pickers/directories';
import { report } from '../report';
import type { ChooseFolder, Draft } from './types';

/** Android's own provider, for the phone's storage, cards and USB drives. Others need not append. */
const LOCAL_DOCUMENTS = 'content://com.android.externalstorage.documents/';

function discard(file: File): void {
  if (file.exists) file.delete();
}

function fileDraft(folder: Directory, name: string): Draft {
  const file = new File(uriUnder(folder, `${name}.part`));
  file.create({ overwrite: true });
  return {
    append: async (bytes) => writeRange(file, 'end', bytes),
    async finish() {
      file.moveSync(new File(uriUnder(folder, name)));
      // Not every drive can be told to flush.
      await hardware().flushToDisk([file.uri]).catch(report);
      return sourceAt(file.uri, { name });
    },
    discard: async () => discard(file),
  };
}

function documentDraft(folder: Directory, name: string): Draft {
  let file = folder.createFile(`${name}.part`, 'application/octet-stream');
  return {
    // Not through a handle: the library drops its descriptor, which a collection can then close.
    append: async (bytes) => file.write(bytes, { append: true }),
    async finish() {
      file = new File(await hardware().renameDocument(file.uri, name));
      return sourceAt(file.uri, { name });
    },
    discard: async () => discard(file),
  };
}

export const chooseOutsideFolder: ChooseFolder = async () => {
  const folder = await pickDirectory();
  return (
    folder && {
      name: folderName(folder),
      create(name) {
        if (folder.uri.startsWith('file:')) return fileDraft(folder, name);
        return folder.uri.startsWith(LOCAL_DOCUMENTS) ? documentDraft(folder, name) : null;
      },
      async save({ name, uri }) {
        const saved = await hardware().saveDocument(folder.uri, name, uri());
        return { file: sourceAt(saved, { name }), remove: () => discard(new File(saved)) };
      },
    }
  );
};
