import { CARD_MM, densityFrom } from './scale';

test('a card gives the scale, unless the marks are unmoved or on its other side', () => {
  expect(densityFrom(510, CARD_MM.long, 160)).toBeCloseTo(151.3, 1);
  expect(() => densityFrom(null, CARD_MM.short, null)).toThrow('Drag the two marks');
  expect(() => densityFrom(510, CARD_MM.short, 160)).toThrow('Drag the two marks');
});
