import { existsSync, readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import * as v from 'valibot';
import type { Point } from '@/core/images/pixels';
import { areaOf, type Corners } from '@/features/camera/document-scanner/pixels/corners';
import { pageSize } from '@/features/camera/document-scanner/pixels/straighten';
import { importPages, withApp } from '../lib/cameraTools';
import { dataPath } from '../lib/fileSource';
import { atMost, judge } from '../lib/targets';

const Truth = v.record(
  v.string(),
  v.object({
    width: v.number(),
    height: v.number(),
    corners: v.array(v.tuple([v.number(), v.number()])),
  }),
);
const GRID = 500;

/** The corners that the screen shows, as shares of the photo. Null if it kept the photo whole. */
async function foundIn(page: Page, file: string): Promise<Corners | null> {
  await importPages(page, [file]);
  const row = page.getByRole('button', { name: /^Page 1/ });
  if ((await row.innerText()).includes('Whole photo')) return null;
  await row.click();
  await page.getByRole('button', { name: 'Adjust corners' }).click();
  const outline = page.getByTestId('page-outline');
  await page.getByRole('button', { name: 'Save' }).hover();
  const { width, height } = (await outline.locator('..').boundingBox())!;
  return (await outline.getAttribute('d'))!
    .slice(1, -1)
    .split('L')
    .map((pair) => {
      const [x = NaN, y = NaN] = pair.split(' ').map(Number);
      return { x: x / width, y: y / height };
    }) as Corners;
}

function holds(outline: Point[], point: Point): boolean {
  const turns = outline.map((to, at) => Math.sign(areaOf([outline.at(at - 1)!, to, point])));
  return turns.every((turn) => turn === turns[0]);
}

/** Intersection over union, counted on a grid. */
function overlapOf(a: Point[], b: Point[]): number {
  let [both, either] = [0, 0];
  for (let cell = 0; cell < GRID ** 2; cell++) {
    const point = { x: (cell % GRID) / GRID, y: Math.floor(cell / GRID) / GRID };
    const [inA, inB] = [holds(a, point), holds(b, point)];
    both += Number(inA && inB);
    either += Number(inA || inB);
  }
  return both / either;
}

async function corners(page: Page): Promise<void> {
  const truth = v.parse(Truth, JSON.parse(readFileSync(dataPath('documents/truth.json'), 'utf8')));
  const [overlaps, shapeErrors]: [number[], number[]] = [[], []];
  for (const [name, photo] of Object.entries(truth)) {
    const found = await foundIn(page, dataPath('documents', name));
    if (!found) continue;
    overlaps.push(
      overlapOf(
        found,
        photo.corners.map(([x, y]) => ({ x: x / photo.width, y: y / photo.height })),
      ),
    );
    const { width, height } = pageSize(found, photo);
    shapeErrors.push(100 * Math.abs(Math.max(width / height, height / width) / Math.SQRT2 - 1));
  }
  const good = overlaps.filter((overlap) => overlap > 0.9).length;
  const least = Math.min(...overlaps).toFixed(3);
  judge(
    'Pages with an overlap above 0.9',
    `${good} of ${Object.keys(truth).length}, the least ${least}`,
    '16',
    good >= 16,
  );
  judge('Pages cropped wrongly', `${overlaps.length - good}`, 'none', good === overlaps.length);
  atMost('Worst error in A4’s shape', Math.max(...shapeErrors), 5, '%', 1);
}

if (existsSync(dataPath())) void withApp(corners);
else console.log('Skipped, since ../shared/data is absent.');
