/** What the link keeps in the keychain. */
import * as v from 'valibot';
import type { Keychain } from '../ports';
import { count, hex } from '../wire/messages';

const endpoints = v.array(v.object({ address: v.string(), port: count }));
const pairing = { peerId: hex(16), name: v.string(), secret: hex(32) };

const schemas = {
  identity: v.object({ secretKey: hex(32), publicKey: hex(32) }),
  hosting: v.object({ advertKey: hex(16), port: count }),
  joined: v.object({ advertKey: v.optional(hex(16)), endpoints }),
  peer: v.object({ ...pairing, seenAt: v.number() }),
  device: v.object({ ...pairing, acceptsFiles: v.boolean(), endpoints }),
};

type Kind = keyof typeof schemas;
export type Stored<K extends Kind> = v.InferOutput<(typeof schemas)[K]>;

const nameOf = (kind: Kind, peerId?: string): string => (peerId ? `${kind}.${peerId}` : kind);

/** Typed entries over the keychain. With none, they last as long as the process. */
export class SecretStore {
  private readonly entries: Map<string, string>;

  constructor(private readonly keychain?: Keychain) {
    this.entries = new Map(keychain?.entries);
  }

  /** An entry that cannot be read is left out: pairing again replaces it. */
  read<K extends Kind>(kind: K): Stored<K>[] {
    const schema = v.pipe(v.string(), v.parseJson(), schemas[kind] as v.GenericSchema);
    return [...this.entries].flatMap(([name, text]) => {
      const parsed = name.split('.')[0] === kind && v.safeParse(schema, text);
      return parsed && parsed.success ? [parsed.output as Stored<K>] : [];
    });
  }

  write<K extends Kind>(kind: K, value: Stored<K>): void {
    const name = nameOf(kind, 'peerId' in value ? value.peerId : undefined);
    const text = JSON.stringify(value);
    if (this.entries.get(name) === text) return;
    this.entries.set(name, text);
    this.keychain?.write(name, text);
  }

  remove(kind: Kind, peerId?: string): void {
    const name = nameOf(kind, peerId);
    if (this.entries.delete(name)) this.keychain?.remove(name);
  }
}
