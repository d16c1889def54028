export const APPLIED_VIEWS = [
  { value: 'room', label: 'Room' },
  { value: 'photo', label: 'Photo' },
  { value: 'plants', label: 'Plants' },
] as const;

export const ALL_VIEWS = [{ value: 'meter', label: 'Meter' }, ...APPLIED_VIEWS] as const;

export type ViewId = (typeof ALL_VIEWS)[number]['value'];
