import { button, field, reading, shoot } from './support/actions';
import { tilesOf } from './support/everyTool';
import { TABLET } from './support/screenshots';
import { expect, test } from './support/test';

test.use({ viewport: TABLET });

test('on a tablet, Home has more columns, and a form and a sheet keep a readable width', async ({
  page,
}) => {
  await page.goto('/');
  await expect(tilesOf(page, 'Office')).toHaveCount(8);
  const [first, fifth] = await Promise.all(
    [0, 4].map((n) => tilesOf(page, 'Office').nth(n).boundingBox()),
  );
  expect(fifth.y).toBe(first.y);
  await shoot(page, 'tablet-home');

  await button(page, 'BMI').click();
  await field(page, 'Height').fill('180');
  await field(page, 'Weight').fill('81');
  await page.setViewportSize({ width: TABLET.height, height: TABLET.width });
  await expect(reading(page)).toHaveText('25.0');
  await expect(button(page, 'Save result')).toBeInViewport();
  await button(page, 'About BMI').click();
  for (const part of [button(page, 'Save result'), page.getByRole('dialog')]) {
    const { x, width } = await part.boundingBox();
    expect(width).toBeLessThanOrEqual(680);
    expect(x + width / 2).toBeCloseTo(TABLET.height / 2, 0);
  }
});
