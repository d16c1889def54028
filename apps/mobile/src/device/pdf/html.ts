import { fromByteArray } from 'base64-js';
import type { Figure } from '@/core/images/figure';
import { escapeMarkup } from '@/core/markup';
import {
  CELL_GAP,
  layOut,
  LINE_HEIGHT,
  scaleOf,
  type Band,
  type Layout,
  type Measure,
} from './pages';
import type { TextDocument } from './types';

/** The web view wraps the text in its own font, so this only has to err on the wide side. */
const roughWidth: Measure = (text, { size, bold }) =>
  size * ((bold ? 0.7 : 0.6) * text.length + 0.45 * (text.match(/[^\u0020-\u1fff]/g)?.length ?? 0));
/** WebKit prints a point a little larger than it is. */
const PAGE_SHARE = 0.9;

function figureHtml(figure: Figure): string {
  const { width, height, jpeg, paths, labels } = figure;
  const parts = [
    jpeg &&
      `<image href="data:image/jpeg;base64,${fromByteArray(jpeg)}" width="${width}" height="${height}" preserveAspectRatio="xMidYMin"/>`,
    ...paths.map(
      ({ d, fill = 'none', stroke = 'none', strokeWidth = 1, opacity = 1 }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
    ),
    ...labels.map(
      ({ text, x, y, size }) =>
        `<text x="${x}" y="${y}" font-size="${size}" text-anchor="middle">${escapeMarkup(text)}</text>`,
    ),
  ];
  const style = `display:block;width:100%;height:${height * scaleOf(figure)}pt`;
  return `<svg viewBox="0 0 ${width} ${height}" style="${style}">${parts.join('')}</svg>`;
}

function bandHtml({ cells, size, bold, padding, ruled, figure }: Band): string {
  if (figure) return figureHtml(figure);
  const whole = cells.reduce((sum, { width }) => sum + width, 0);
  const boxes = cells.map(({ text, width, align }) => {
    const gap = `padding-${align === 'left' ? 'right' : 'left'}:${CELL_GAP}pt`;
    const share = ((100 * width) / whole).toFixed(2);
    return `<div dir="auto" style="width:${share}%;text-align:${align};${gap}">${escapeMarkup(text) || '<br>'}</div>`;
  });
  const style = `font-size:${size}pt;font-weight:${bold ? 700 : 400};padding:${padding}pt 0`;
  return `<div class="band${ruled ? ' ruled' : ''}" style="${style}">${boxes.join('')}</div>`;
}

/** We break the pages ourselves, since WebKit does not repeat a table's header. */
export const layOutForHtml = (document: TextDocument): Layout =>
  layOut(document, roughWidth, PAGE_SHARE);

export function documentHtml(
  document: TextDocument,
  { pages, width, height, margin }: Layout = layOutForHtml(document),
): string {
  // A sheet's size is left to the print dialog.
  const size = (document.paper ?? 'A4') === 'A4' ? '' : `size:${width}pt ${height}pt;`;
  return `<!DOCTYPE html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${escapeMarkup(document.title)}</title><style>
@page{${size}margin:${margin}pt}
body{margin:0;color:#111;font-family:-apple-system,system-ui,sans-serif;line-height:${LINE_HEIGHT};-webkit-text-size-adjust:none}
section+section{page-break-before:always}
.band{display:flex;page-break-inside:avoid}
.band div{box-sizing:border-box;white-space:pre-line;overflow-wrap:anywhere}
.ruled{border-bottom:.5pt solid #bbb}
</style></head><body>${pages.map((bands) => `<section>${bands.map(bandHtml).join('')}</section>`).join('')}</body></html>`;
}
