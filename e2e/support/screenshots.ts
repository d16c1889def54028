import path from 'node:path';
import type { Page } from '@playwright/test';

export const TABLET = { width: 820, height: 1180 };

interface Look {
  isDark?: boolean;
  size?: typeof TABLET;
  textScale?: number;
}

const LOOKS: Record<string, Look> = {
  light: {},
  dark: { isDark: true },
  320: { size: { width: 320, height: 640 } },
  tablet: { size: TABLET },
  large: { textScale: 1.4 },
};

/** A browser has no setting for the size of an app's text, so each piece is scaled by hand. */
const scaleText = (page: Page, scale: number) =>
  page.evaluate(`for (const each of document.querySelectorAll('[dir=auto]:not([data-testid=reading])')) {
    if (!/icon|material/i.test(each.style.fontFamily)) each.style.zoom = ${scale};
  }`);

/** With SHOTS set to a folder, saves the screen there in each of LOOKS, by default light,dark,320. */
export async function shoot(page: Page, name: string) {
  const { SHOTS: folder, LOOKS: wanted = 'light,dark,320' } = process.env;
  const viewport = page.viewportSize();
  if (!folder || !viewport) return;
  for (const look of wanted.split(',')) {
    const { isDark, size = viewport, textScale } = LOOKS[look] ?? {};
    await page.emulateMedia({ colorScheme: isDark ? 'dark' : 'light' });
    await page.setViewportSize(size);
    if (textScale) await scaleText(page, textScale);
    await page.waitForTimeout(200);
    await page.screenshot({ path: path.join(folder, `${name}-${look}.png`) });
    if (textScale) await scaleText(page, 1);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(viewport);
}
