export interface Palette {
  page: string;
  card: string;
  field: string;
  hairline: string;
  main: string;
  soft: string;
  faint: string;
  accent: string;
  onAccent: string;
  /** The accent thinned, behind what is selected. */
  accentWash: string;
  good: string;
  caution: string;
  danger: string;
}

/** The colours that text and icons may take. */
export type Tone =
  'main' | 'soft' | 'faint' | 'accent' | 'onAccent' | 'good' | 'caution' | 'danger';

export const palettes: Record<'light' | 'dark', Palette> = {
  light: {
    page: '#DDE7F0',
    card: '#F4F8FB',
    field: '#E9EFF6',
    hairline: '#2C3E5829',
    main: '#102030',
    soft: '#203A55',
    faint: '#4A5C73',
    accent: '#4C3FCB',
    onAccent: '#FFFFFF',
    accentWash: '#D9DAF3',
    good: '#08694A',
    caution: '#874A06',
    danger: '#B3211A',
  },
  dark: {
    page: '#000000',
    card: '#1A1C20',
    field: '#25282E',
    hairline: '#FFFFFF1F',
    main: '#F3F4F8',
    soft: '#CFD4DE',
    faint: '#A6ADBA',
    accent: '#C7BFFF',
    onAccent: '#000000',
    accentWash: '#363644',
    good: '#4CD471',
    caution: '#F7D27E',
    danger: '#FF8078',
  },
};
