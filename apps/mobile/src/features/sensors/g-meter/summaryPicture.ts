import { escapeMarkup } from '@/core/markup';
import { formatClock } from '@/core/numbers/format';
import type { Envelope } from '@/runtime/recordings/envelope';
import { palettes } from '@/ui/palette';
import { bandPath, extentOf, linearScale } from '../kit/recordings/chartScale';
import type { ShownUnit } from '../kit/shownUnit';
import type { Analysis } from './events';
import { EVENT_NAMES, eventFigure, formatDuration, highlightsOf } from './eventText';
import { formatLoad } from './units';

export interface Summary {
  name: string;
  analysis: Analysis;
  /** Of the magnitude. */
  outline: Envelope;
  unit: ShownUnit;
}

const WIDTH = 400;
const EDGE = 24;
const PLOT = { left: 64, top: 216, width: 300, height: 130 };
const ROW_HEIGHT = 34;
const LONGEST_NAME = 30;
const colors = palettes.dark;

function text(
  x: number,
  y: number,
  size: number,
  fill: string,
  words: string,
  anchor = 'start',
): string {
  // Markup, and the control characters that XML forbids, must not get through from a name.
  const safe = escapeMarkup(words.replace(/\p{Cc}/gu, ' '));
  const weight = size >= 14 ? 600 : 400;
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight}" fill="${fill}" text-anchor="${anchor}">${safe}</text>`;
}

function chart({ outline, unit }: Summary, length: string): string {
  const [, high = 1] = extentOf(outline) ?? [];
  const scale = linearScale(0, unit.fromBase(high));
  const y = (value: number): number => PLOT.height * (1 - scale.height(value));
  const grid = scale.ticks.map(
    ({ value, label }) =>
      `<path d="M0 ${y(value)}h${PLOT.width}" stroke="#FFF" stroke-opacity="0.12"/>` +
      text(-8, y(value) + 4, 11, colors.faint, label, 'end'),
  );
  const band = bandPath(outline.resliced(outline.span, PLOT.width), PLOT.width, (g) =>
    y(unit.fromBase(g)),
  );
  return [
    `<rect x="${EDGE}" y="${PLOT.top - 18}" width="${WIDTH - 2 * EDGE}" height="${PLOT.height + 46}" rx="12" fill="${colors.card}"/>`,
    `<g transform="translate(${PLOT.left} ${PLOT.top})">`,
    ...grid,
    `<path d="${band}" fill="${colors.accent}" stroke="${colors.accent}" stroke-width="1.4" stroke-linejoin="round"/>`,
    text(0, PLOT.height + 18, 11, colors.faint, '0'),
    text(PLOT.width, PLOT.height + 18, 11, colors.faint, length, 'end'),
    '</g>',
  ].join('');
}

/** A card to share: the peak, the whole recording, and the best event of each kind. */
export function summarySvg(summary: Summary): { svg: string; width: number; height: number } {
  const { name, analysis, unit } = summary;
  const { peakG, rmsG, clipped, durationS, rateHz } = analysis;
  const letters = [...name];
  const title =
    letters.length > LONGEST_NAME ? `${letters.slice(0, LONGEST_NAME - 1).join('')}…` : name;
  const length = durationS < 60 ? formatDuration(durationS) : formatClock(durationS);
  const rowsTop = PLOT.top + PLOT.height + 62;
  const rows = highlightsOf(analysis).map(({ best, count }, index) => {
    const y = rowsTop + index * ROW_HEIGHT;
    return (
      text(
        EDGE,
        y,
        15,
        colors.soft,
        EVENT_NAMES[best.kind] + (count > 1 ? ` (biggest of ${count})` : ''),
      ) + text(WIDTH - EDGE, y, 15, colors.main, eventFigure(best, unit), 'end')
    );
  });
  const height = rowsTop + rows.length * ROW_HEIGHT + 24;
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${height}" font-family="system-ui, -apple-system, Roboto, sans-serif">`,
    `<rect width="${WIDTH}" height="${height}" fill="${colors.page}"/>`,
    text(EDGE, 38, 12, colors.accent, 'G-METER'),
    text(EDGE, 64, 20, colors.main, title),
    text(EDGE, 140, 56, colors.main, `${formatLoad(unit, peakG, clipped)} ${unit.symbol}`),
    text(
      EDGE,
      170,
      13,
      colors.faint,
      `Peak, unfiltered · RMS ${formatLoad(unit, rmsG)} ${unit.symbol} · ${Math.round(rateHz)} Hz`,
    ),
    chart(summary, length),
    ...rows,
    text(
      WIDTH / 2,
      height - 20,
      11,
      colors.faint,
      'Estimate, not a medical or certified measurement',
      'middle',
    ),
    '</svg>',
  ].join('');
  return { svg, width: WIDTH, height };
}
