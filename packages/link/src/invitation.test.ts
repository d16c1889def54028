import { advertRecord, hostsIn } from './advertRecord';
import {
  invitationLink,
  isLocalAddress,
  parseCode,
  parseEndpoint,
  parseInvitationLink,
} from './invitation';

const codeOf = (run: () => unknown) => {
  try {
    return run();
  } catch (error: any) {
    return error.code;
  }
};

test('a link keeps its code’s leading zeros, and loses its public addresses', () => {
  const invitation = { code: '004217', port: 40123, addresses: ['192.168.1.20', '172.20.10.1'] };
  const link = invitationLink({
    ...invitation,
    addresses: ['203.0.113.7', ...invitation.addresses],
  });
  expect(parseInvitationLink(link)).toEqual(invitation);
  expect(parseInvitationLink(` ${link.replaceAll(',', '%2C')}\n`)).toEqual(invitation);
});

test.each([
  ['https://example.com/join?code=123456&port=1&at=10.0.0.1', 'bad-link'],
  ['phonetoolkit://join?code=12345&port=1&at=10.0.0.1', 'bad-link'],
  ['phonetoolkit://join?code=123456&port=70000&at=10.0.0.1', 'bad-link'],
  ['phonetoolkit://join?code=123456&port=1&at=example.com', 'not-local'],
  ['phonetoolkit://join?code=123456&port=1&at=', 'unreachable'],
])('%s is refused as %s', (link, code) =>
  expect(codeOf(() => parseInvitationLink(link))).toBe(code),
);

test('only private, link-local and loopback addresses are local', () => {
  const local = ['10.0.0.1', '172.16.0.1', '172.31.9.9', '192.168.0.1', '169.254.3.4', '127.0.0.1'];
  const other = [
    '172.32.0.1',
    '100.64.0.1',
    '010.0.0.1',
    '10.0.0.256',
    '10.1',
    '10.0.0.1.example.com',
    '::1',
  ];
  expect([...local, ...other].filter(isLocalAddress)).toEqual(local);
});

test('codes and addresses are read as people type them', () => {
  expect(['123 456', '123-456', '１２３４５６', '12345'].map(parseCode)).toEqual([
    '123456',
    '123456',
    '123456',
    null,
  ]);
  expect(parseEndpoint(' localhost : 80 ')).toEqual({ address: '127.0.0.1', port: 80 });
  const faults = ['10.0.0.1', '10.0.0.1:0', '203.0.113.7:80'].map((text) =>
    codeOf(() => parseEndpoint(text)),
  );
  expect(faults).toEqual(['bad-address', 'bad-address', 'not-local']);
});

test('an advert is short ASCII, and a stranger’s record is skipped', () => {
  const host = { id: 'ab'.repeat(16), name: '漢'.repeat(40), port: 4000, addresses: ['10.0.0.2'] };
  const record = advertRecord(host);
  expect(record.txt.name).toMatch(/^[!-~]{1,240}$/);
  const strangers = [{ name: 'unresolved' }, { ...record, txt: { id: 'x', name: '%' } }];
  expect(hostsIn([...strangers, record])).toEqual([{ ...host, name: '漢'.repeat(26), tags: '' }]);
});
