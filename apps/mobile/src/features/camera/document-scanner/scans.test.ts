import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { files } from '@/device/files';
import { samplePath } from '@/testing/storedSamples';
import { deletePage, movePage, rotatePage } from './editScan';
import { pagePath, scans } from './scans.records';
import { writePdf } from './writePdf';

jest.mock('@/ui/notices', () => require('@/testing/memory/notices'));
jest.mock('@/device/images', () => ({}));

const stored = samplePath('');
const [{ data: FIXTURE }] = JSON.parse(
  readFileSync(path.join(stored, 'records/scan.json'), 'utf8'),
);
const JPEG = readFileSync(path.join(stored, 'files', pagePath('s1', 'p1')));

async function scanOf(count) {
  const pages = Array.from({ length: count }, (_, n) => ({ ...FIXTURE.pages[0], id: `p${n + 1}` }));
  for (const { id } of pages) await files.write(pagePath('s1', id), JPEG);
  await scans.put({ ...FIXTURE, pages });
  return scans.get('s1');
}

test('50 stored pages export with their own bytes, one in memory at a time', async () => {
  const scan = await scanOf(50);
  const [reads, appends] = [jest.spyOn(files, 'read'), jest.spyOn(files, 'append')];
  const ahead = [];
  await writePdf(scan, 'tmp/a.pdf', () => {
    const written = appends.mock.calls.filter(([, part]) => part.length === JPEG.length);
    return ahead.push(reads.mock.calls.length - written.length) > 0;
  });
  expect(ahead).toEqual(Array(50).fill(0));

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
    deletePage(scans.peek('s1'), 'p1'),
    rotatePage('s1', 'p3'),
  ]);
  expect((await scans.get('s1')).pages).toMatchObject([
    { id: 'p3', turns: 3 },
    { id: 'p2', turns: 1 },
  ]);
});
