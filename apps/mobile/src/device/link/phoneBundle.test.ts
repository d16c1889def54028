import { describeLinkContract } from '@toolkit/link/testing/contract';
import { buildPhoneBundle, linkFactoryFor } from './testing/bareContext';

let makeLink: ReturnType<typeof linkFactoryFor>;
let bundle: string;

beforeAll(() => {
  bundle = buildPhoneBundle();
  makeLink = linkFactoryFor(bundle);
}, 240_000);

describeLinkContract('the Metro bundle for Android, in a bare context', (options) =>
  makeLink(options),
);

test('the bundle has no JavaScript Buffer, whose base64 would touch every byte', () => {
  expect(bundle).not.toContain('function SlowBuffer');
  expect(bundle).toContain('base64FromArrayBuffer');
});
