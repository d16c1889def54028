import { palettes } from './palette';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dim, bright] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (bright + 0.05) / (dim + 0.05);
}

test.each(Object.entries(palettes))(
  '%s text keeps a contrast of 4.5 on every ground',
  (_, colors) => {
    for (const tone of ['main', 'soft', 'faint', 'accent', 'good', 'caution', 'danger']) {
      for (const ground of ['page', 'card', 'field', 'accentWash']) {
        expect(contrast(colors[tone], colors[ground])).toBeGreaterThan(4.5);
      }
    }
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThan(4.5);
  },
);
