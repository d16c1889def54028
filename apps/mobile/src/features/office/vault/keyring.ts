import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { CipherKey } from '@toolkit/link';
import * as v from 'valibot';
import { oneAtATime } from '@/core/async';
import { UserError } from '@/core/errors';
import { toBytes } from '@/device/files/names';
import { secrets } from '@/device/secrets';
import { KEY_BYTES, type ScryptCost } from '@/device/secrets/types';
import { encodeRecord, decodeRecord } from '@/records/versionedRecord';
import { openBlock, sealBlock } from './sealing';

export const MIN_PASSWORD_LENGTH = 6;
export const LOCKOUT_MS = 30_000;
const MAX_FAILURES = 5;
const COST: ScryptCost = { N: 2 ** 15, r: 8, p: 3 };
const SALT_BYTES = 16;
const STORED_NAME = 'vault';
const KEY_PLACE = 'key';

const Hex = v.pipe(v.string(), v.hexadecimal());
const ConfigSchema = v.object({
  salt: Hex,
  cost: v.object({ N: v.number(), r: v.number(), p: v.number() }),
  /** The vault's key under the password's. That it opens is the proof of the password. */
  wrappedKey: Hex,
  biometricOn: v.boolean(),
  failedCount: v.number(),
  lockedUntil: v.nullable(v.number()),
});
const FORMAT = { version: 1, schema: ConfigSchema };

export type VaultConfig = v.InferOutput<typeof ConfigSchema>;
type Wrapping = Pick<VaultConfig, 'salt' | 'cost' | 'wrappedKey'>;

/** A wrong password, or a try during the lockout. */
export class Refused extends UserError {}

const writeConfig = (config: VaultConfig): Promise<void> =>
  secrets.write(STORED_NAME, encodeRecord(FORMAT, config));

/** Null until a password is set. */
export async function readConfig(): Promise<VaultConfig | null> {
  const text = await secrets.read(STORED_NAME);
  if (text === null) return null;
  const config = decodeRecord(FORMAT, text);
  // A clock that was set back must not stretch the lockout.
  const latest = Date.now() + LOCKOUT_MS;
  if (config.lockedUntil !== null && config.lockedUntil > latest) {
    config.lockedUntil = latest;
    await writeConfig(config);
  }
  return config;
}

const inTurn = oneAtATime();

/** One at a time, so that guesses made together are each counted and no change undoes another. */
function withConfig<T>(work: (config: VaultConfig) => Promise<T>): Promise<T> {
  return inTurn(async () => {
    const config = await readConfig();
    if (!config) throw new UserError('The vault has been erased.');
    return work(config);
  });
}

export function passwordProblem(password: string): string | undefined {
  const short = [...password.normalize('NFC')].length < MIN_PASSWORD_LENGTH;
  return short ? `Use at least ${MIN_PASSWORD_LENGTH} characters` : undefined;
}

async function passwordKey(password: string, salt: string, cost: ScryptCost): Promise<CipherKey> {
  // Keyboards differ in how they compose an accented letter.
  const bytes = toBytes(password.normalize('NFKC'));
  return secrets.cipher.importKey(await secrets.deriveKey(bytes, hexToBytes(salt), cost));
}

async function wrap(key: Uint8Array, password: string): Promise<Wrapping> {
  const problem = passwordProblem(password);
  if (problem) throw new UserError(problem);
  const salt = bytesToHex(secrets.cipher.randomBytes(SALT_BYTES));
  const block = await sealBlock(await passwordKey(password, salt, COST), KEY_PLACE, key);
  return { salt, cost: COST, wrappedKey: bytesToHex(block) };
}

function refuseDuringLockout({ lockedUntil }: VaultConfig): void {
  if (lockedUntil !== null && lockedUntil > Date.now())
    throw new Refused('Too many tries. Wait 30 seconds');
}

function afterFailure(config: VaultConfig): VaultConfig {
  const failedCount = config.failedCount + 1;
  return failedCount < MAX_FAILURES
    ? { ...config, failedCount, lockedUntil: null }
    : { ...config, failedCount: 0, lockedUntil: Date.now() + LOCKOUT_MS };
}

const afterSuccess = (config: VaultConfig): VaultConfig => ({
  ...config,
  failedCount: 0,
  lockedUntil: null,
});

async function unwrap(config: VaultConfig, password: string): Promise<Uint8Array> {
  refuseDuringLockout(config);
  // Counted before it is tried, so that killing the app buys no guess.
  await writeConfig(afterFailure(config));
  const wrapper = await passwordKey(password, config.salt, config.cost);
  const key = await openBlock(wrapper, KEY_PLACE, hexToBytes(config.wrappedKey));
  await writeConfig(key ? afterSuccess(config) : afterFailure(config));
  if (key) return key;
  const left = MAX_FAILURES - config.failedCount - 1;
  throw new Refused(
    left > 0 ? `Wrong password. ${left} ${left === 1 ? 'try' : 'tries'} left` : 'Wrong password',
  );
}

/** Makes the vault's random key, and returns it. */
export async function createKey(password: string): Promise<Uint8Array> {
  const key = secrets.cipher.randomBytes(KEY_BYTES);
  const wrapping = await wrap(key, password);
  if ((await secrets.read(STORED_NAME)) !== null)
    throw new UserError('The vault already has a password.');
  await writeConfig({ ...wrapping, biometricOn: false, failedCount: 0, lockedUntil: null });
  return key;
}

export function keyFromPassword(password: string): Promise<Uint8Array> {
  return withConfig((config) => unwrap(config, password));
}

/** Null when the user closes the system's prompt. */
export function keyFromBiometrics(): Promise<Uint8Array | null> {
  return withConfig(async (config) => {
    refuseDuringLockout(config);
    const recalled = (await secrets.biometrics?.recall()) ?? 'gone';
    if (recalled === 'cancelled') return null;
    if (recalled === 'gone') {
      await writeConfig({ ...config, biometricOn: false });
      throw new Refused('This phone’s biometrics have changed. Enter the password');
    }
    await writeConfig(afterSuccess(config));
    return hexToBytes(recalled.secret);
  });
}

/** Only the key is wrapped anew, in one write, so no file is touched. */
export function changePassword(current: string, next: string): Promise<void> {
  return withConfig(async (config) => {
    const wrapping = await wrap(await unwrap(config, current), next);
    await writeConfig({ ...afterSuccess(config), ...wrapping });
  });
}

/** Turning it on takes the password, since it opens a second way in. */
export function turnBiometricsOn(password: string): Promise<void> {
  return withConfig(async (config) => {
    const key = await unwrap(config, password);
    const biometricOn = (await secrets.biometrics?.keep(bytesToHex(key))) ?? false;
    await writeConfig({ ...afterSuccess(config), biometricOn });
  });
}

export function turnBiometricsOff(): Promise<void> {
  return withConfig(async (config) => {
    await secrets.biometrics?.forget();
    await writeConfig({ ...config, biometricOn: false });
  });
}

export async function destroyKey(): Promise<void> {
  await secrets.biometrics?.forget();
  await secrets.remove(STORED_NAME);
}
