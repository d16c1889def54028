import { UserError } from '@/core/errors';
import type { GifOrder } from '@/device/raster/types';
import type { EditorState } from '../kit/editor/EditorState';
import { inkScene } from '../kit/export/scene';
import { svgOf } from '../kit/export/svg';
import { makeMark, type Mark } from '../kit/ink/mark';
import { PAGES } from '../kit/sketch/kinds';
import { marksOn, type Content } from '../kit/sketch/content';

export const MOST_FRAMES = 600;
export const FPS = { least: 1, most: 24 };
const GIF_SIZE = { width: 720, height: 720 };

export interface Frame {
  id: number;
  marks: readonly Mark[];
}

export function framesOf(content: Content): Frame[] {
  return content.setup.frames.map((id) => ({ id, marks: marksOn(content, id) }));
}

function position(editorState: EditorState): { frames: number[]; at: number } {
  const frames = [...editorState.sketch.content.get().setup.frames];
  return { frames, at: frames.indexOf(editorState.frame.get()) };
}

/** Puts a frame after the one in hand, and turns to it. */
export function addFrame(editorState: EditorState, marks: readonly Mark[] = []): void {
  const { frames, at } = position(editorState);
  if (frames.length >= MOST_FRAMES)
    throw new UserError(`An animation holds up to ${MOST_FRAMES} frames.`);
  const frame = Math.max(...frames) + 1;
  frames.splice(at + 1, 0, frame);
  editorState.sketch.arrange(
    { frames },
    { add: marks.map((mark) => makeMark({ ...mark, frame })) },
  );
  editorState.frame.set(frame);
}

export function duplicateFrame(editorState: EditorState): void {
  addFrame(editorState, editorState.marks());
}

export function moveFrame(editorState: EditorState, by: -1 | 1): void {
  const { frames, at } = position(editorState);
  if (frames[at + by] === undefined) return;
  frames.splice(at + by, 0, ...frames.splice(at, 1));
  editorState.sketch.arrange({ frames });
}

/** The only frame is emptied instead. */
export function deleteFrame(editorState: EditorState): void {
  const { frames, at } = position(editorState);
  if (frames.length > 1) frames.splice(at, 1);
  editorState.sketch.arrange({ frames }, { remove: editorState.marks() });
  editorState.frame.set(frames[Math.max(0, at - 1)]!);
}

export function animationGif(content: Content): GifOrder {
  const { fps, paper } = content.setup;
  const frames = framesOf(content).map(({ marks }) => ({
    durationMs: 1000 / fps,
    layers: [{ show: svgOf(inkScene(PAGES.animation, marks, paper), GIF_SIZE) }],
  }));
  return { ...GIF_SIZE, frames };
}
