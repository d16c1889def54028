import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer } from 'expo-video';
import { isCallingOrRecording } from '../audio/session';
import type { Bytes, LocalFile } from '../files/types';
import type { JpegOrder } from '../images/types';

/** A video's first frame as a JPEG. Rejects for a video that the system cannot read. */
export async function videoPoster(video: LocalFile, { side, quality }: JpegOrder): Promise<Bytes> {
  // On iOS even a silent player can reset the audio session.
  if (isCallingOrRecording()) throw new Error('The microphone is in use.');
  const player = createVideoPlayer(null);
  const held: { release: () => void }[] = [player];
  try {
    await player.replaceAsync(video.uri());
    const [frame] = await player.generateThumbnailsAsync([0], { maxWidth: side, maxHeight: side });
    if (!frame) throw new Error('The video has no frame.');
    const context = ImageManipulator.manipulate(frame);
    held.push(frame, context);
    const image = await context.renderAsync();
    held.push(image);
    const saved = new File(
      (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri,
    );
    return await saved.bytes().finally(() => saved.delete());
  } finally {
    for (const each of held) each.release();
  }
}
