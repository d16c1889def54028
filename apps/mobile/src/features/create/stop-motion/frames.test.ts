import { animationDesk, line } from '../kit/testing/desk';
import { addFrame, deleteFrame, duplicateFrame, framesOf, MOST_FRAMES, moveFrame } from './frames';

test('frames are added, copied, moved and deleted, and undo turns to what it changes', () => {
  const { easel, draw, marks } = animationDesk();
  const counts = () => framesOf(easel.sketch.content.get()).map((frame) => frame.marks.length);
  draw(line(50, 50, 150, 50));
  duplicateFrame(easel);
  draw(line(50, 90, 150, 90));
  addFrame(easel);
  expect(counts()).toEqual([1, 2, 0]);
  moveFrame(easel, 1);
  moveFrame(easel, -1);
  expect(counts()).toEqual([1, 0, 2]);
  easel.frame.set(0);
  deleteFrame(easel);
  expect([counts(), marks()]).toEqual([[0, 2], []]);
  easel.undo();
  expect([counts(), marks().length]).toEqual([[1, 0, 2], 1]);
  while (easel.sketch.canUndo.get()) easel.undo();
  expect([counts(), easel.frame.get()]).toEqual([[0], 0]);
});

test('the only frame is emptied, and one frame too many is refused', () => {
  const { easel, draw } = animationDesk();
  draw(line(50, 50, 150, 50));
  deleteFrame(easel);
  expect(framesOf(easel.sketch.content.get())).toEqual([{ id: 0, marks: [] }]);
  for (let count = 1; count < MOST_FRAMES; count++) addFrame(easel);
  expect(() => addFrame(easel)).toThrow('up to 600 frames');
});
