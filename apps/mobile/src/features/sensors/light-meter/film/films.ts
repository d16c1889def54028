/** A metered time, and the time that the film needs for it, in seconds. */
type Row = readonly [metered: number, needed: number];

export interface Film {
  id: string;
  name: string;
  iso: number;
  /** The first is the longest time that needs no correction. */
  rows: readonly [Row, ...Row[]];
  /** The longest metered time that its maker gives a figure for. */
  knownToS: number;
}

const plusStops = (metered: number, stops: number): Row => [metered, metered * 2 ** stops];

/** For makers who publish a table. */
function tabled(id: string, name: string, iso: number, plainToS: number, ...rows: Row[]): Film {
  return {
    id,
    name,
    iso,
    rows: [[plainToS, plainToS], ...rows],
    knownToS: rows.at(-1)?.[0] ?? plainToS,
  };
}

/** Harman publishes a power for each film: above 1 s, needed = metered ^ power. */
function byPower(id: string, name: string, iso: number, power: number): Film {
  return { ...tabled(id, name, iso, 1, [10, 10 ** power]), knownToS: Infinity };
}

/** docs/dev/light-meter.md names the source of each figure. */
export const FILMS: Film[] = [
  byPower('pan-f', 'Ilford Pan F Plus', 50, 1.33),
  byPower('fp4', 'Ilford FP4 Plus', 125, 1.26),
  byPower('hp5', 'Ilford HP5 Plus', 400, 1.31),
  byPower('delta-100', 'Ilford Delta 100', 100, 1.26),
  byPower('delta-400', 'Ilford Delta 400', 400, 1.41),
  byPower('delta-3200', 'Ilford Delta 3200', 3200, 1.33),
  byPower('xp2', 'Ilford XP2 Super', 400, 1.31),
  byPower('sfx', 'Ilford SFX 200', 200, 1.43),
  byPower('kentmere-100', 'Kentmere Pan 100', 100, 1.26),
  byPower('kentmere-400', 'Kentmere Pan 400', 400, 1.3),
  tabled('tri-x', 'Kodak Tri-X 400', 400, 0.1, [1, 2], [10, 50], [100, 1200]),
  tabled('t-max-100', 'Kodak T-Max 100', 100, 0.1, plusStops(1, 1 / 3), [10, 15], [100, 200]),
  tabled('t-max-400', 'Kodak T-Max 400', 400, 1, plusStops(10, 1 / 3), [100, 300]),
  tabled('portra-160', 'Kodak Portra 160', 160, 1),
  tabled('portra-400', 'Kodak Portra 400', 400, 1),
  tabled('ektar', 'Kodak Ektar 100', 100, 1),
  tabled('gold', 'Kodak Gold 200', 200, 1),
  tabled('e100', 'Kodak Ektachrome E100', 100, 10),
  tabled(
    'acros-2',
    'Fujifilm Acros 100 II',
    100,
    119,
    plusStops(120, 1 / 2),
    plusStops(1000, 1 / 2),
  ),
  tabled('provia', 'Fujifilm Provia 100F', 100, 128, plusStops(240, 1 / 3)),
  tabled(
    'velvia-50',
    'Fujifilm Velvia 50',
    50,
    1,
    plusStops(4, 1 / 3),
    plusStops(8, 1 / 2),
    plusStops(16, 2 / 3),
    plusStops(32, 1),
  ),
  tabled(
    'velvia-100',
    'Fujifilm Velvia 100',
    100,
    60,
    plusStops(120, 1 / 3),
    plusStops(240, 1 / 2),
  ),
  tabled('fomapan-100', 'Fomapan 100', 100, 0.5, [1, 2], [10, 80], [100, 1600]),
  tabled('fomapan-200', 'Fomapan 200', 200, 0.5, [1, 3], [10, 90], [100, 1800]),
  tabled('fomapan-400', 'Fomapan 400', 400, 0.5, [1, 1.5], [10, 60], [100, 800]),
];

export const filmById = (id: string): Film | undefined => FILMS.find((film) => film.id === id);

/** Along straight lines between the rows on logarithmic axes. The last line runs on. */
function lookUp(rows: Film['rows'], from: 0 | 1, to: 0 | 1, seconds: number): number {
  const next = rows.findIndex((row) => row[from] >= seconds);
  const end = next < 0 ? rows.length - 1 : next;
  const [low, high] = [rows[end - 1], rows[end]];
  if (!low || !high) return seconds;
  const power = Math.log(high[to] / low[to]) / Math.log(high[from] / low[from]);
  return low[to] * (seconds / low[from]) ** power;
}

/** The time that makes up for the film's reciprocity failure. */
export const correctedTime = (film: Film | undefined, meteredS: number): number =>
  film ? lookUp(film.rows, 0, 1, meteredS) : meteredS;

/** The metered time that an exposure this long is worth. */
export const meteredTime = (film: Film | undefined, exposureS: number): number =>
  film ? lookUp(film.rows, 1, 0, exposureS) : exposureS;
