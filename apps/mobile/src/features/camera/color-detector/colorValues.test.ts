import { colorValues } from './colorValues';

test.each([
  [[0, 0, 0.4], '#000000', '0, 0, 0', '0%, 0%, 0%, 100%'],
  [[255, 255, 255], '#FFFFFF', '255, 255, 255', '0%, 0%, 0%, 0%'],
  [[199.6, 100, 10], '#C8640A', '200, 100, 10', '0%, 50%, 95%, 22%'],
])('%j', ([red, green, blue], Hex, RGB, CMYK) => {
  expect(colorValues({ red, green, blue })).toEqual({ Hex, RGB, CMYK });
});
