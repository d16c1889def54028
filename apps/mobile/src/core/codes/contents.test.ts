import fc from 'fast-check';
import { contactIn } from './contact';
import { wifiIn, wifiProblems, wifiText } from './wifi';

test.each([
  [String.raw`WIFI:T:WPA;S:Shed;P:red\;blue\\42;;`, { name: 'Shed', password: 'red;blue\\42' }],
  ['wifi:P:"12345678";S:Café: 2;H:TRUE;', { name: 'Café: 2', password: '12345678', hidden: true }],
  ['WIFI:S:Guest;T:nopass;P:;;', { name: 'Guest', password: '', security: 'nopass' }],
  [String.raw`WIFI:S:Home;T:SAE;P:a\b c ;;`, { password: 'a\\b c ', security: 'SAE' }],
])('%s is read', (text, network) => {
  expect(wifiIn(text)).toMatchObject(network);
});

test('any name and password come back from their code', () => {
  const words = fc.string({ unit: fc.constantFrom(...'aP:;,\\" é'), minLength: 1 });
  const holds = fc.property(words, words, fc.boolean(), (name, password, hidden) => {
    const network = { name, password, hidden, security: 'WPA' };
    expect(wifiIn(wifiText(network))).toEqual(network);
  });
  fc.assert(holds, { seed: 1, numRuns: 500 });
});

test('a network that no phone could join is refused, field by field', () => {
  const problems = (name, password, security) =>
    Object.keys(wifiProblems({ name, password, security, hidden: false }));
  expect(problems('', 'short', 'WPA')).toEqual(['name', 'password']);
  expect(problems('é'.repeat(17), 'short', 'WEP')).toEqual(['name']);
  expect(problems('Guest', '', 'nopass')).toEqual([]);
});

const lines = (text) => contactIn(text).map(({ label, value }) => `${label}: ${value}`);

test('a vCard gives its fields, unfolded and unescaped', () => {
  const card = [
    'BEGIN:VCARD',
    'item1.TEL;TYPE=cell:+44 20 7946 0000',
    'TEL;VALUE=uri:tel:+1-555-0100',
    'N:Example;Ada;;Dr;',
    'ORG:Pipes\\, Taps;Sales',
    'ADR;TYPE=work:;;1 High St;Leeds;;LS1;',
    'NOTE:Ring twice\\nthen wa',
    ' it; or knock',
    'TITLE;ENCODING=QUOTED-PRINTABLE:G=C3=',
    '=A9rante',
    'EMAIL:',
    'END:VCARD',
  ];
  expect(lines(card.join('\r\n'))).toEqual([
    'Name: Dr Ada Example',
    'Title: Gérante',
    'Company: Pipes, Taps, Sales',
    'Phone: +44 20 7946 0000',
    'Phone: +1-555-0100',
    'Address: 1 High St, Leeds, LS1',
    'Note: Ring twice\nthen wait; or knock',
  ]);
});

test('a MECARD gives its fields, and other text none', () => {
  expect(lines('MECARD:N:Example,Ada;URL:https\\://example.org;EMAIL:a@example.org;;')).toEqual([
    'Name: Ada Example',
    'Email: a@example.org',
    'Website: https://example.org',
  ]);
  expect([lines('N:one;TEL:2;'), wifiIn('WIFI: ask at the desk')]).toEqual([[], null]);
});
