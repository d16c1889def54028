import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { files } from '@/device/files';
import { memorySource } from '@/testing/memory/files';
import { samplePath } from '@/testing/storedSamples';
import { runJob as runTextJob } from '../kit/text/page';
import { addPage, changeCrop, deletePage, movePage, rotatePage } from './editScan';
import { runJob } from './page';
import { WHOLE_PHOTO } from './pixels/corners';
import { pagePath, scans } from './scans.records';
import { writePdf } from './writePdf';

jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('@/device/images', () => ({
  images: { uprightJpeg: async () => ({ bytes: Uint8Array.of(1), width: 30, height: 40 }) },
}));
jest.mock('./page', () => ({ runJob: jest.fn() }));
jest.mock('../kit/text/page', () => ({ runJob: jest.fn() }));

const stored = samplePath('');
const [{ data: FIXTURE }] = JSON.parse(
  readFileSync(path.join(stored, 'records/scan.json'), 'utf8'),
);
const JPEG = readFileSync(path.join(stored, 'files', pagePath('s1', FIXTURE.pages[0], 'page')));

async function scanOf(count) {
  const pages = Array.from({ length: count }, (_, n) => ({ ...FIXTURE.pages[0], id: `p${n + 1}` }));
  for (const page of pages) await files.write(pagePath('s1', page, 'photo'), JPEG);
  await scans.put({ ...FIXTURE, pages });
  return scans.get('s1');
}

test('50 stored pages export with their own bytes, one in memory at a time', async () => {
  const scan = await scanOf(50);
  const [reads, appends] = [jest.spyOn(files, 'read'), jest.spyOn(files, 'append')];
  await writePdf(scan, (piece) => files.append('tmp/a.pdf', piece), { searchable: false });
  const writtenAt = appends.mock.invocationCallOrder.filter(
    (_order, call) => appends.mock.calls[call][1].length === JPEG.length,
  );
  const readEarly = reads.mock.invocationCallOrder.filter((order, n) => order < writtenAt[n - 1]);
  expect([writtenAt.length, readEarly]).toEqual([50, []]);

  const bytes = await files.read('tmp/a.pdf');
  const pdf = await PDFDocument.load(bytes, { throwOnInvalidObject: true });
  expect(pdf.getPageCount()).toBe(50);
  const last = pdf.getPage(49);
  expect([last.getWidth(), last.getHeight(), last.getRotation().angle]).toEqual([631.5, 842, 90]);
  const photo = last.node.normalizedEntries().XObject.lookup(PDFName.of('Photo'));
  expect(Buffer.from(photo.contents)).toEqual(JPEG);

  // pdf-lib finds objects by scanning, but viewers go by the table.
  const text = Buffer.from(bytes).toString('latin1');
  const table = text.slice(Number(/startxref\n(\d+)/.exec(text)[1]));
  const starts = [...table.matchAll(/(\d{10}) 00000 n/g)].map(([, at]) =>
    text.slice(+at, +at + 12),
  );
  expect(starts.map((start) => /^(\d+) 0 obj/.exec(start)?.[1])).toEqual(
    Array.from({ length: 152 }, (_, n) => String(n + 1)),
  );
});

test('quick edits all take effect', async () => {
  await scanOf(3);
  await Promise.all([
    rotatePage('s1', 'p3'),
    movePage('s1', 'p3', -1),
    movePage('s1', 'p3', -1),
    deletePage('s1', 'p1'),
    rotatePage('s1', 'p3'),
  ]);
  expect((await scans.get('s1')).pages).toMatchObject([
    { id: 'p3', turns: 3 },
    { id: 'p2', turns: 1 },
  ]);
});

const names = async (id) => (await files.list(`scans/${id}`)).map(({ name }) => name).sort();

test('a page is read once for each crop, and a new crop leaves only the photo and its own files', async () => {
  await files.remove('scans/s1');
  const exported = async () => writePdf(await scans.get('s1'), jest.fn(), { searchable: true });
  jest.mocked(runTextJob).mockResolvedValue({ text: '', words: [] });
  const page = { bytes: JPEG, width: 24, height: 32 };
  jest.mocked(runJob).mockResolvedValue({ corners: WHOLE_PHOTO, page, thumbnail: JPEG });
  await scanOf(1);
  await exported();
  await exported();
  expect(runTextJob).toHaveBeenCalledTimes(1);

  await changeCrop('s1', 'p1', { look: 'blackAndWhite' });
  await exported();
  expect(runTextJob).toHaveBeenCalledTimes(2);
  await changeCrop('s1', 'p1', { corners: WHOLE_PHOTO });
  const [{ crop }] = (await scans.get('s1')).pages;
  expect(crop.look).toBe('blackAndWhite');
  expect(await names('s1')).toEqual(
    [`p1.${crop.id}.jpg`, `p1.${crop.id}.small.jpg`, 'p1.jpg'].sort(),
  );
});

test('a photo that cannot be cropped is kept whole', async () => {
  jest.mocked(runJob).mockRejectedValueOnce(new Error('There was not enough memory.'));
  await addPage('s2', memorySource('a.jpg', ''));
  const [page] = (await scans.get('s2')).pages;
  expect(page).toEqual({ id: page.id, width: 30, height: 40, turns: 0 });
  expect(await names('s2')).toEqual([`${page.id}.jpg`, `${page.id}.small.jpg`]);
});
