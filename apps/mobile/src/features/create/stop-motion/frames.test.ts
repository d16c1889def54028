import { animationEditor, line } from '../kit/testing/testEditor';
import { addFrame, deleteFrame, duplicateFrame, framesOf, MOST_FRAMES, moveFrame } from './frames';

test('frames are added, copied, moved and deleted, and undo turns to what it changes', () => {
  const { editor, draw, marks } = animationEditor();
  const counts = () => framesOf(editor.sketch.content.get()).map((frame) => frame.marks.length);
  draw(line(50, 50, 150, 50));
  duplicateFrame(editor);
  draw(line(50, 90, 150, 90));
  addFrame(editor);
  expect(counts()).toEqual([1, 2, 0]);
  moveFrame(editor, 1);
  moveFrame(editor, -1);
  expect(counts()).toEqual([1, 0, 2]);
  editor.frame.set(0);
  deleteFrame(editor);
  expect([counts(), marks()]).toEqual([[0, 2], []]);
  editor.undo();
  expect([counts(), marks().length]).toEqual([[1, 0, 2], 1]);
  while (editor.sketch.canUndo.get()) editor.undo();
  expect([counts(), editor.frame.get()]).toEqual([[0], 0]);
});

test('the only frame is emptied, and one frame too many is refused', () => {
  const { editor, draw } = animationEditor();
  draw(line(50, 50, 150, 50));
  deleteFrame(editor);
  expect(framesOf(editor.sketch.content.get())).toEqual([{ id: 0, marks: [] }]);
  for (let count = 1; count < MOST_FRAMES; count++) addFrame(editor);
  expect(() => addFrame(editor)).toThrow('up to 600 frames');
});
