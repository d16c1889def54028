import { escapeMarkup } from '@/core/markup';
import { formatClock } from '@/core/numbers/format';
import type { Envelope } from '../../kit/recordings/store/envelope';
import { palettes } from '@/ui/theme/palette';
import type { Stat } from '@/ui/display/Reading';
import { bandPath, extentOf, linearScale } from '../../kit/recordings/chart/chartScale';
import type { ShownUnit } from '../../kit/shownUnit';
import { outlineOf, reachOf, ringLabel, RINGS } from '../drive/circleGeometry';
import type { Analysis } from '../events/events';
import { EVENT_NAMES, eventFigure, formatDuration, highlightsOf } from '../events/eventText';
import { asStats, gripFigures, peakFigures } from '../live/figures';
import { formatLoad } from '../units';
import { DRIVE_CORNER_HZ, FLIGHT_CORNER_HZ } from '../drive/vehicleLoads';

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
const GRIP = { top: PLOT.top + PLOT.height + 40, height: 180 };
const NAME_LETTERS = 28;
const RULE = 'stroke="#FFF" stroke-opacity="0.12"';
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

function row({ label, value }: Stat, left: number, right: number, y: number): string {
  return text(left, y, 15, colors.soft, label) + text(right, y, 15, colors.main, value, 'end');
}

function card(top: number, height: number): string {
  return `<rect x="${EDGE}" y="${top}" width="${WIDTH - 2 * EDGE}" height="${height}" rx="12" fill="${colors.card}"/>`;
}

/** Cut to the card's width. Capitals and East Asian letters take more of it. */
function fitted(name: string): string {
  let room = NAME_LETTERS;
  const widthOf = (letter: string): number =>
    letter >= '\u2E80' ? 1.7 : /\p{Lu}/u.test(letter) ? 1.25 : 1;
  const kept = [...name].filter((letter) => (room -= widthOf(letter)) >= 0).join('');
  return kept === name ? name : `${kept}…`;
}

function grip(drive: NonNullable<Analysis['drive']>, unit: ShownUnit): string {
  const scale = { middle: 0, radius: GRIP.height / 2 - 16, reach: reachOf(drive.envelope) };
  const { radius, reach } = scale;
  const [left, right] = [EDGE + GRIP.height + 4, WIDTH - EDGE - 14];
  return [
    card(GRIP.top, GRIP.height),
    `<g transform="translate(${EDGE + GRIP.height / 2} ${GRIP.top + GRIP.height / 2})">`,
    ...RINGS.map((ring) => `<circle r="${(radius * ring) / 3}" fill="none" ${RULE}/>`),
    `<path d="M${-radius} 0H${radius}M0 ${-radius}V${radius}" ${RULE}/>`,
    `<path d="${outlineOf(drive.envelope, scale)}" fill="${colors.accent}" fill-opacity="0.25" stroke="${colors.accent}" stroke-width="1.4" stroke-linejoin="round"/>`,
    text(4, radius - 8, 11, colors.faint, ringLabel(3, reach)),
    '</g>',
    ...asStats(gripFigures(drive), unit).map((stat, index) =>
      row(stat, left, right, GRIP.top + 38 + index * 30),
    ),
    text(
      left,
      GRIP.top + GRIP.height - 22,
      11,
      colors.faint,
      `In ${unit.symbol}, at ${DRIVE_CORNER_HZ} Hz`,
    ),
  ].join('');
}

function chart({ outline, unit }: Summary, length: string): string {
  const [, high = 1] = extentOf(outline) ?? [];
  const scale = linearScale(0, unit.fromBase(high));
  const y = (value: number): number => PLOT.height * (1 - scale.height(value));
  const grid = scale.ticks.map(
    ({ value, label }) =>
      `<path d="M0 ${y(value)}h${PLOT.width}" ${RULE}/>` +
      text(-8, y(value) + 4, 11, colors.faint, label, 'end'),
  );
  const band = bandPath(outline.resliced(outline.span, PLOT.width), PLOT.width, (g) =>
    y(unit.fromBase(g)),
  );
  return [
    card(PLOT.top - 18, PLOT.height + 46),
    `<g transform="translate(${PLOT.left} ${PLOT.top})">`,
    ...grid,
    `<path d="${band}" fill="${colors.accent}" stroke="${colors.accent}" stroke-width="1.4" stroke-linejoin="round"/>`,
    text(0, PLOT.height + 18, 11, colors.faint, '0'),
    text(PLOT.width, PLOT.height + 18, 11, colors.faint, length, 'end'),
    '</g>',
  ].join('');
}

/** A card to share: the peak, the whole recording, a vehicle's loads and the best event of each kind. */
export function summarySvg(summary: Summary): { svg: string; width: number; height: number } {
  const { name, analysis, unit } = summary;
  const { peakG, rmsG, clipped, durationS, rateHz } = analysis;
  const length = durationS < 60 ? formatDuration(durationS) : formatClock(durationS);
  const { drive, flight } = analysis;
  const rowsTop = PLOT.top + PLOT.height + 62 + (drive ? GRIP.height + 12 : 0);
  const loads = flight ? asStats(peakFigures(flight), unit) : [];
  const rows = [
    ...loads.map(({ label, value }) => ({
      label: `${label} vertical load, at ${FLIGHT_CORNER_HZ} Hz`,
      value: `${value} ${unit.symbol}`,
    })),
    ...highlightsOf(analysis).map(({ best, count }) => ({
      label: EVENT_NAMES[best.kind] + (count > 1 ? ` (biggest of ${count})` : ''),
      value: eventFigure(best, unit),
    })),
  ].map((stat, index) => row(stat, EDGE, WIDTH - EDGE, rowsTop + index * ROW_HEIGHT));
  const height = rowsTop + rows.length * ROW_HEIGHT + 24;
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${height}" font-family="system-ui, -apple-system, Roboto, sans-serif">`,
    `<rect width="${WIDTH}" height="${height}" fill="${colors.page}"/>`,
    text(EDGE, 38, 12, colors.accent, 'G-METER'),
    text(EDGE, 64, 20, colors.main, fitted(name)),
    text(EDGE, 140, 56, colors.main, `${formatLoad(unit, peakG, clipped)} ${unit.symbol}`),
    text(
      EDGE,
      170,
      13,
      colors.faint,
      `Peak, unfiltered · RMS ${formatLoad(unit, rmsG)} ${unit.symbol} · ${Math.round(rateHz)} Hz`,
    ),
    chart(summary, length),
    drive ? grip(drive, unit) : '',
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
