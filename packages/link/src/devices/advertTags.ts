/** How an advert says whose it is to the devices that know it, and to nobody else. */
import { randomId, recognitionTag, type Pairing } from '../pairing/keys';
import type { Cipher, FoundHost } from '../ports';

const TAGS_PER_ADVERT = 32;
const TAG_BYTES = 3;

const tagOf = (secret: string, deviceId: string, advertId: string): string =>
  recognitionTag(secret, deviceId, `advert ${advertId}`).slice(0, 2 * TAG_BYTES);

/** Filled up with random tags, since their number would tell one device from another. */
export function advertTags(
  secrets: readonly string[],
  deviceId: string,
  cipher: Cipher,
): Pick<FoundHost, 'id' | 'tags'> {
  const id = randomId(cipher);
  const tags = secrets.map((secret) => tagOf(secret, deviceId, id));
  while (tags.length < TAGS_PER_ADVERT) tags.push(randomId(cipher, TAG_BYTES));
  return { id, tags: tags.sort().join() };
}

export const isAdvertOf = ({ peerId, secret }: Pairing, { id, tags }: FoundHost): boolean =>
  tags.includes(tagOf(secret, peerId, id));
