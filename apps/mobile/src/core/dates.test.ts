import { formatMoment } from './dates';

test('a moment is shown in the time zone that the phone is in now', () => {
  const noon = Date.UTC(2027, 0, 6, 12);
  const offset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  offset.mockReturnValue(300);
  expect(formatMoment(noon)).toContain('7:00');
  offset.mockReturnValue(210);
  expect(formatMoment(noon)).toContain('8:30');
});
