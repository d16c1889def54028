import { inflateSync } from 'node:zlib';
import { PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';
import { frameOf, inkScene, pointsOf } from '../../kit/export/scene';
import { svgOf } from '../../kit/export/svg';
import { toPaper } from '../../kit/editor/camera';
import { boxAround, distanceToSegment, encloses } from '../../kit/ink/geometry';
import { areaOf } from '../../kit/ink/mark';
import { testEditor, line, MARKER } from '../../kit/testing/testEditor';
import { pdfOf } from './pdf';
import { Replay, replayGif } from '../replay/replay';

jest.mock('@/device/raster', () => ({}));
jest.mock('@/device/pdfReader', () => ({}));

/** A marker line with a gap erased in it, then a highlight over that. */
function drawing() {
  const hands = testEditor();
  const { editor, draw } = hands;
  editor.pickUp(MARKER);
  draw(line(50, 100, 350, 100, 100));
  editor.pickUp({ ...MARKER, color: '#f5c542', highlight: true });
  draw(line(100, 60, 100, 300, 50));
  editor.pickUp({ kind: 'eraser', size: 30, wholeStrokes: false });
  draw(line(200, 60, 200, 140));
  const content = editor.sketch.content.get();
  return { ...hands, content, scene: inkScene(frameOf(content), editor.marks(), 'dark') };
}

test('an SVG is framed round the ink, with highlights beneath and black turned white on dark', () => {
  const svg = svgOf(drawing().scene);
  expect(svg).toContain('width="352" height="292"');
  expect(
    [...svg.matchAll(/<path fill="(.{7})"( fill-opacity)?/g)].map(([, color, faded]) => [
      color,
      !!faded,
    ]),
  ).toEqual([
    ['#f5c542', true],
    ['#f3f4f8', false],
  ]);
});

test('a PDF is one page of the same frame, with the same points as vectors', async () => {
  const { scene, content, marks, editor } = drawing();
  const pdf = await PDFDocument.load(
    await pdfOf({ ...editor.drawing.record(), name: 'Plan (1)' }, content),
  );
  expect([pdf.getTitle(), pdf.getPages().map((page) => page.getSize())]).toEqual([
    'Plan (1)',
    [{ width: pointsOf(scene.frame).width, height: pointsOf(scene.frame).height }],
  ]);
  const [form] = pdf.getPage(0).node.normalizedEntries().XObject.values();
  const stream = pdf.context.lookup(form, PDFRawStream);
  const operators = inflateSync(stream.contents).toString();
  for (const { x, y } of marks()
    .flatMap(({ rings = [] }) => rings)
    .flat())
    expect(operators).toContain(`\n${x} ${y} `);

  const edges = marks().flatMap(areaOf);
  const curves = [...operators.matchAll(/(?<=\s(\S+ \S+) [mlc]\n)(.*) c$/gm)];
  expect(curves.length).toBeGreaterThan(20);
  for (const [, start, rest] of curves) {
    const numbers = `${start} ${rest}`.split(' ').map(Number);
    const [x, y] = [0, 1].map((axis) =>
      [1, 3, 3, 1].reduce((sum, weight, at) => sum + (weight * numbers[2 * at + axis]) / 8, 0),
    );
    const gaps = edges.flatMap((edge) =>
      edge.map((to, at) => distanceToSegment({ x, y }, edge.at(at - 1), to)),
    );
    expect(Math.min(...gaps)).toBeLessThan(3);
  }
});

test('replay grows each stroke in turn, and never shows erased ink', () => {
  const { editor, content, marks } = drawing();
  const replay = new Replay(marks());
  const gap = toPaper(editor.camera.get(), { x: 200, y: 100 });
  const shownAt = (ms) => Object.values(replay.at(ms)).flat();
  const coversGap = (mark) =>
    encloses(areaOf(mark), gap) && (!mark.within || coversGap(mark.within));
  expect(shownAt(0)).toEqual([]);
  expect(boxAround(shownAt(350)).right).toBeCloseTo(
    toPaper(editor.camera.get(), { x: 135, y: 0 }).x,
    -3.3,
  );
  expect(shownAt(900).some(({ highlight }) => highlight)).toBe(false);
  expect(shownAt(replay.durationMs)).toEqual(marks());
  for (let ms = 0; ms < replay.durationMs; ms += 20) {
    expect(shownAt(ms).some(coversGap)).toBe(false);
  }
  expect(svgOf(inkScene(frameOf(content), shownAt(350), 'plain'))).toMatch(
    /<clipPath id="(\w+)">.*clip-path="url\(#\1\)"/,
  );
});

test('a long replay is sped up, and its GIF draws each finished mark once', async () => {
  const { draw, editor, marks } = testEditor();
  for (let stroke = 0; stroke < 300; stroke++) draw(line(stroke, 10, stroke, 90));
  const replay = new Replay(marks());
  const { frames } = await replayGif('id', editor.sketch.content.get(), 0);
  const kept = frames.map(({ layers }) => layers[2].keep ?? '').join('');
  expect([replay.durationMs, kept.match(/M-?\d+ /g).length]).toEqual([15_000, 300]);
});
