import type { LocalFile } from '../files/types';
import { blobSource } from '../files/web/blobSource';
import type { Pickers } from './types';

function choose(settings: {
  accept?: string;
  multiple?: boolean;
  webkitdirectory?: boolean;
}): Promise<LocalFile[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    settings,
  );
  document.body.append(input);
  return new Promise((resolve) => {
    input.oncancel = input.onchange = () => {
      input.remove();
      resolve(
        Array.from(input.files ?? [], (file) =>
          blobSource(file, file.name, file.webkitRelativePath.split('/').slice(0, -1)),
        ),
      );
    };
    input.click();
  });
}

export const pick: Pickers = {
  files: ({ types = [], multiple = false } = {}) => choose({ accept: types.join(','), multiple }),
  photos: ({ videos = false, multiple = false } = {}) =>
    choose({ accept: videos ? 'image/*,video/*' : 'image/*', multiple }),
  folder: () => choose({ webkitdirectory: true }),
  discardCopies: () => undefined,
};
