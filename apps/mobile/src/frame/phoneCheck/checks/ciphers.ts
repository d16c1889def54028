import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { secrets } from '@/device/secrets';
import { expectSame, type Defer } from '../runChecks';

const KNOWN_ANSWER = 'Gave the known answer';

/** Test case 16 of the GCM specification. */
const GCM = {
  key: 'feffe9928665731c6d6a8f9467308308'.repeat(2),
  nonce: 'cafebabefacedbaddecaf888',
  associated: 'feedfacedeadbeeffeedfacedeadbeefabaddad2',
  plain:
    'd9313225f88406e5a55909c5aff5269a86a7a9531534f7da2e4c303d8a318a72' +
    '1c3c0c95956809532fcf0e2449a6b525b16aedf5aa0de657ba637b39',
  tag: '76fc6ece0f4e1768cddf8853bb2d551b',
};

/** From FIPS 180. */
export async function checkSha256(): Promise<string> {
  const wanted = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
  expectSame('Hashing', await secrets.cipher.sha256(utf8ToBytes('abc')), wanted);
  return KNOWN_ANSWER;
}

export async function checkAesGcm(): Promise<string> {
  const key = await secrets.cipher.importKey(hexToBytes(GCM.key));
  const [nonce, associated] = [hexToBytes(GCM.nonce), hexToBytes(GCM.associated)];
  const sealed = await key.seal(nonce, associated, [hexToBytes(GCM.plain)]);
  expectSame('Sealing', bytesToHex(sealed.tag), GCM.tag);
  expectSame('Opening', bytesToHex(await key.open(nonce, associated, sealed)), GCM.plain);
  const altered = await key.open(nonce, associated.slice(1), sealed).catch(() => null);
  if (altered) throw new Error('It opened a message that had been altered.');
  return KNOWN_ANSWER;
}

/** From RFC 7914. */
export async function checkScrypt(): Promise<string> {
  const cost = { N: 1024, r: 8, p: 16 };
  const key = await secrets.deriveKey(utf8ToBytes('password'), utf8ToBytes('NaCl'), cost);
  const wanted = 'fdbabe1c9d3472007856e7190d01e9fe7c6ad7cbc8237830e77376634b373162';
  expectSame('Deriving', bytesToHex(key), wanted);
  return KNOWN_ANSWER;
}

export async function checkKeychain(defer: Defer): Promise<string> {
  const [name, text] = ['phone.check', 'a test'];
  defer(() => secrets.remove(name));
  await secrets.write(name, text);
  expectSame('Reading', await secrets.read(name), text);
  return 'Saved and read back';
}
