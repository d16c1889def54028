import { drawCode } from '@/core/codes/drawCode';
import { readCodes } from '@/device/codes';
import { svgToPng } from '@/device/raster';
import { runJob } from '@/features/camera/kit/text/page';
import { expectSame } from '../runChecks';

const TEXT = 'The phone reads this line';

export async function checkCodeReader(): Promise<string> {
  const { svg } = await drawCode(TEXT, 'QR');
  const [code] = await readCodes(await svgToPng({ svg, width: 400, height: 400 }));
  expectSame('Reading', code?.text ?? 'nothing', TEXT);
  return 'Drew a QR code and read it';
}

export async function checkTextReader(): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 800 200">
    <rect width="800" height="200" fill="white"/>
    <text x="60" y="115" font-family="sans-serif" font-size="48">${TEXT}</text>
  </svg>`;
  const image = await svgToPng({ svg, width: 800, height: 200 });
  expectSame('Reading', (await runJob('read', { image })).text || 'nothing', TEXT);
  return 'Drew a line of text and read it';
}
