import type { Keychain } from '../ports';

export class MemoryKeychain implements Keychain {
  constructor(readonly entries = new Map<string, string>()) {}

  write = (name: string, text: string) => void this.entries.set(name, text);
  remove = (name: string) => void this.entries.delete(name);
  copy = () => new MemoryKeychain(new Map(this.entries));
}
