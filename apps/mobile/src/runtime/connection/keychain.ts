import type { Keychain } from '@toolkit/link';
import { AppState } from 'react-native';
import { oneAtATime } from '@/core/async';
import { report } from '@/device/report';
import { secrets } from '@/device/secrets';
import { linkSecretNames } from './state';

const keyOf = (name: string): string => `link.${name}`;

/** A name is listed for as long as its secret may exist. */
async function store(name: string, text: string | null): Promise<void> {
  const others = linkSecretNames.get().filter((other) => other !== name);
  if (text === null) {
    await secrets.remove(keyOf(name));
    return linkSecretNames.set(others);
  }
  await linkSecretNames.set([...others, name]);
  await secrets.write(keyOf(name), text);
}

export async function openKeychain(): Promise<Keychain> {
  const read = async (name: string): Promise<[string, string]> => [
    name,
    (await secrets.read(keyOf(name))) ?? '',
  ];
  const entries = await Promise.all(linkSecretNames.get().map(read));
  const unsaved = new Map<string, string | null>();
  const inTurn = oneAtATime();

  async function saveAll(): Promise<void> {
    for (const [name, text] of [...unsaved]) {
      // A write that a full disk refuses must not hold up Forget.
      await store(name, text).then(
        () => unsaved.get(name) === text && unsaved.delete(name),
        report,
      );
    }
  }
  const save = (): void => void inTurn(saveAll);

  function change(name: string, text: string | null = null): void {
    unsaved.set(name, text);
    save();
  }

  // A locked iPhone refuses changes.
  AppState.addEventListener('change', save);
  return { entries, write: change, remove: change };
}
