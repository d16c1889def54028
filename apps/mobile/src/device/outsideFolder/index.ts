import { File, type Directory } from 'expo-file-system';
import { sourceAt, uriUnder } from '../files/native';
import type { LocalFile } from '../files/types';
import { hardware } from '../hardware';
import { folderName, pickDirectory } from '../pickers/directories';
import type { ChooseFolder } from './types';

function discard(file: File): void {
  if (file.exists) file.delete();
}

async function copyTo(folder: Directory, { name, uri }: LocalFile): Promise<string> {
  if (folder.uri.startsWith('content:')) return hardware().saveDocument(folder.uri, name, uri());
  const copy = new File(uriUnder(folder, `${name}.part`));
  try {
    await new File(uri()).copy(copy);
    copy.moveSync(new File(uriUnder(folder, name)));
    return copy.uri;
  } catch (error) {
    discard(copy);
    throw error;
  }
}

export const chooseOutsideFolder: ChooseFolder = async () => {
  const folder = await pickDirectory();
  return (
    folder && {
      name: folderName(folder),
      async save(file) {
        const uri = await copyTo(folder, file);
        return { file: sourceAt(uri, { name: file.name }), remove: () => discard(new File(uri)) };
      },
    }
  );
};
