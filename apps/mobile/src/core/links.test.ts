import { linkIn } from './links';

test.each([
  ['https://example.org/a?b=1\n', 'https://example.org/a?b=1'],
  ['HTTP://EXAMPLE.ORG/A', 'http://EXAMPLE.ORG/A'],
  ['mailto:a@example.org', 'mailto:a@example.org'],
  ['www.example.org', 'https://www.example.org'],
  ['example.org/menu', 'https://example.org/menu'],
  ['URL:https://example.org', 'https://example.org'],
  ['URLTO:Menu:example.org', 'https://example.org'],
  ['URL:javascript:alert(1)', null],
  ['www.example.org@other.example', null],
  ['notes.txt', null],
  ['See https://example.org', null],
  ['javascript:alert(1)', null],
  ['file:///sdcard/a.txt', null],
  ['https://example.org/\u202efdp.exe', null],
])('%j opens %j', (text, link) => {
  expect(linkIn(text)).toBe(link);
});
