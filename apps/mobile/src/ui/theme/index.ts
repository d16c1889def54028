import { createContext, use } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { palettes, type Palette } from './palette';

export const SchemeContext = createContext<'light' | 'dark'>('light');

export function useColors(): Palette {
  return palettes[use(SchemeContext)];
}

export const space = { hair: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = space.lg;
export const TARGET = Platform.OS === 'android' ? 48 : 44;
/** Content stops growing here on tablets. */
export const READABLE_WIDTH = 680;
export const radius = { card: 12, button: 16, sheet: 24 } as const;
export const timing = { press: 120, fade: 200, layout: 280 } as const;

export const typeScale = {
  reading: { fontSize: 68, lineHeight: 78, fontWeight: '600', letterSpacing: -1.5 },
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  helper: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  fine: { fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;
