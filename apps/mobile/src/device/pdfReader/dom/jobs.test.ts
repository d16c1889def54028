import { pdfJobs } from './jobs';

const mockWorkers = new Set();

jest.mock('../../images/dom/canvas', () => ({
  blankCanvas: () => ({ canvas: {} }),
  encodeJpeg: async () => ({}),
}));
jest.mock('../../raster/dom/paintBlack');
jest.mock('./openDocument', () => ({
  async startReader() {
    const worker = { pagesHeld: 0, destroy: () => mockWorkers.delete(worker) };
    mockWorkers.add(worker);
    return { worker };
  },
  openDocument({ worker }) {
    const page = {
      getViewport() {},
      cleanup() {},
      render: () => ({ promise: worker.pagesHeld++ }),
    };
    return { promise: Promise.resolve({ getPage: async () => page }), destroy() {} };
  },
}));

test('a long scroll ends each worker in turn, and zooming about one page ends none', async () => {
  jest.useFakeTimers();
  const jobs = pdfJobs(null);
  const size = { x: 0, y: 0, width: 1, height: 1 };
  async function heldAfter(page) {
    await jobs.draw(
      { file: { path: 'a.pdf', size: 1 }, page, area: size, pixels: size },
      {} as any,
    );
    return [...mockWorkers].reduce((sum: number, { pagesHeld }) => sum + pagesHeld, 0);
  }
  for (let page = 0; page < 300; page++) expect(await heldAfter(page)).toBeLessThanOrEqual(40);
  const before = [...mockWorkers];
  for (let turn = 0; turn < 100; turn++) await heldAfter(299);
  expect(before.map((worker) => mockWorkers.has(worker))).toEqual([true]);
});
