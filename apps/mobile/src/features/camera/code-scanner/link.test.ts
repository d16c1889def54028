import { linkIn } from './link';

test.each([
  ['https://example.org/a?b=1\n', 'https://example.org/a?b=1'],
  ['HTTP://EXAMPLE.ORG/A', 'http://EXAMPLE.ORG/A'],
  ['mailto:a@example.org', 'mailto:a@example.org'],
  ['See https://example.org', null],
  ['javascript:alert(1)', null],
  ['file:///sdcard/a.txt', null],
  ['https://example.org/\u202efdp.exe', null],
])('%j opens %j', (text, link) => {
  expect(linkIn(text)).toBe(link);
});
