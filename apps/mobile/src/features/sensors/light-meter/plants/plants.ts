/** Lux for each µmol/m²/s. The eye barely sees red and blue, so no figure suits those lamps. */
export const LAMPS = {
  sun: { label: 'Sunlight', luxPerMicromole: 54 },
  whiteLed: { label: 'White LED', luxPerMicromole: 68 },
  fluorescent: { label: 'Fluorescent', luxPerMicromole: 74 },
  sodium: { label: 'High-pressure sodium', luxPerMicromole: 82 },
  metalHalide: { label: 'Metal halide', luxPerMicromole: 71 },
  redBlue: { label: 'Red-blue grow lamp', luxPerMicromole: null },
} as const;

export type Lamp = keyof typeof LAMPS;
export const LAMP_IDS = Object.keys(LAMPS) as Lamp[];

export const CANNOT_TELL =
  'Lux cannot tell how much a red-blue lamp gives a plant. Use a PAR meter.';

export interface PlantGroup {
  label: string;
  examples: string;
  /** The daily light integral that suits it, in mol/m². */
  from: number;
  to: number;
}

export const PLANT_GROUPS: PlantGroup[] = [
  { label: 'Low light', examples: 'ferns, pothos', from: 2, to: 6 },
  { label: 'Medium light', examples: 'monstera, begonias', from: 6, to: 12 },
  { label: 'High light', examples: 'herbs, cacti', from: 12, to: 30 },
];

const MOLES_A_MICROMOLE_HOUR = 0.0036;

/** In µmol/m²/s. Null where lux cannot tell. */
export function photonFlux(lux: number, lamp: Lamp): number | null {
  const { luxPerMicromole } = LAMPS[lamp];
  return luxPerMicromole && lux / luxPerMicromole;
}

/** In mol/m², from a day's lux-hours. Null where lux cannot tell. */
export function dailyLightIntegral(luxHours: number, lamp: Lamp): number | null {
  const micromoleHours = photonFlux(luxHours, lamp);
  return micromoleHours === null ? null : micromoleHours * MOLES_A_MICROMOLE_HOUR;
}

/** Judged to the one decimal that is shown. */
export function suitability(
  { from, to }: PlantGroup,
  integral: number,
): 'Too little' | 'Suits' | 'Too much' {
  const shown = Number(integral.toFixed(1));
  if (shown < from) return 'Too little';
  return shown > to ? 'Too much' : 'Suits';
}

/** Which plants this much light a day is for. */
export function plantsVerdict(integral: number): { suits: boolean; words: string } {
  const fits = PLANT_GROUPS.map((group) => suitability(group, integral));
  const group = PLANT_GROUPS[fits.lastIndexOf('Suits')];
  return group
    ? { suits: true, words: `Suits plants that like ${group.label.toLowerCase()}` }
    : { suits: false, words: `${fits[0] ?? ''} light for most plants` };
}

/** The fewest whole hours that suit a group, at this integral an hour. Undefined if none do. */
export function hoursToSuit(group: PlantGroup, anHour: number): number | undefined {
  return Array.from({ length: 24 }, (_, hour) => hour + 1).find(
    (hours) => suitability(group, anHour * hours) === 'Suits',
  );
}
