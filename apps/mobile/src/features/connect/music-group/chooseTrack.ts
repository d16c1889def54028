import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';
import { pick } from '@/device/pickers';
import { tracks } from '@/runtime/music/tracks.records';
import { askToChoose } from '@/ui/dialogs';

/** From Music player's library, or any sound file. */
export async function chooseTrack(): Promise<{ file: LocalFile; title: string } | undefined> {
  const library = (await tracks.all()).map((track) => ({
    value: track,
    label: track.title,
    detail: track.artist,
  }));
  const chosen =
    library.length === 0
      ? null
      : await askToChoose({
          title: 'Choose a track',
          options: [{ value: null, label: 'Choose a file…', icon: 'folder-outline' }, ...library],
        });
  if (chosen) return { file: await files.open(chosen.uri, chosen.fileName), title: chosen.title };
  const [file] = chosen === null ? await pick.files({ types: ['audio/*'] }) : [];
  return file && { file, title: file.name.replace(/\.\w+$/, '') };
}
