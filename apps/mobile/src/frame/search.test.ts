import { tools } from './catalogue';
import { CONNECT_ENTRY, searchableViews, searchTools } from './search';

const first = (query) =>
  searchTools([CONNECT_ENTRY, ...tools, ...tools.flatMap(searchableViews)], query)[0]?.id;

test.each([
  ['lux', 'light-meter'],
  ['flicker', 'flicker'],
  ['flashlight', 'torch'],
  ['FLASHLIHGT', 'torch'],
  ['compas', 'compass'],
  ['scribler', 'scribbler'],
  ['g meter', 'g-meter'],
  ['wifi call', 'wifi-call'],
  ['walky talky', 'walkie-talkie'],
  ['remindres', 'reminders'],
  ['pair', 'connect'],
  ['pairing', 'connect'],
  ['host', 'connect'],
  ['stopwatch', undefined],
  ['cómpass', 'compass'],
  ['invoice', 'billing'],
  ['painting', 'paint'],
  ['lightmeter', 'light-meter'],
  ['send files', 'file-transfer'],
  ['heart rate monitor', 'heart-rate'],
  ['night mode camera', 'night-cam'],
  ['my spirit levle', 'leveler'],
])('searching for %j finds %s first', (query, id) => expect(first(query)).toBe(id));

test('each tool is the first result for its own title, and nonsense finds nothing', () => {
  expect(tools.filter(({ id, title }) => first(title) !== id).map(({ id }) => id)).toEqual([]);
  expect(first('zzqxv')).toBeUndefined();
});
