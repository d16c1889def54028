import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import {
  KEY_BYTES,
  unwrapKey,
  wrapKey,
  WrappingSchema,
  type Wrapping,
} from '@toolkit/backup/sealing';
import * as v from 'valibot';
import { oneAtATime, sleep } from '@/core/async';
import { UserError } from '@/core/errors';
import { report } from '@/device/report';
import { secrets } from '@/device/secrets';
import { encodeRecord, decodeRecord } from '@/records/versionedRecord';
import { isInUse, markInUse } from './folder';

export const MIN_PASSWORD_LENGTH = 6;
export const LOCKOUT_MS = 30_000;
const MAX_FAILURES = 5;
const STORED_NAME = 'vault';

const ConfigSchema = v.object({
  ...WrappingSchema.entries,
  biometricOn: v.boolean(),
  failedCount: v.number(),
  lockedUntil: v.nullable(v.number()),
});
const FORMAT = { version: 1, schema: ConfigSchema };

export type VaultConfig = v.InferOutput<typeof ConfigSchema>;

/** A wrong password, or a try during the lockout. */
export class Refused extends UserError {}

/** The count of tries, while a full disk keeps it from being stored. */
let unstoredTries: Pick<VaultConfig, 'failedCount' | 'lockedUntil'> | undefined;

async function writeConfig(config: VaultConfig): Promise<void> {
  await secrets.write(STORED_NAME, encodeRecord(FORMAT, config));
  unstoredTries = undefined;
}

/** Android's store does not say why it failed, so any failure is taken for a full disk. */
async function writeTries(config: VaultConfig): Promise<void> {
  await writeConfig(config).catch(() => {
    unstoredTries = { failedCount: config.failedCount, lockedUntil: config.lockedUntil };
  });
}

/** A key whose vault went with an earlier install is as good as none. */
async function storedText(): Promise<string | null> {
  return secrets.outliveApp && !(await isInUse()) ? null : secrets.read(STORED_NAME);
}

/** Null until a password is set. */
export async function readConfig(): Promise<VaultConfig | null> {
  const text = await storedText();
  if (text === null) return null;
  // Format 1 left no mark, and the vault may yet be emptied.
  if (secrets.outliveApp) await markInUse().catch(report);
  const config = { ...decodeRecord(FORMAT, text), ...unstoredTries };
  // A clock that was set back must not stretch the lockout.
  const latest = Date.now() + LOCKOUT_MS;
  if (config.lockedUntil !== null && config.lockedUntil > latest) {
    config.lockedUntil = latest;
    await writeTries(config);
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

async function wrap(key: Uint8Array, password: string): Promise<Wrapping> {
  const problem = passwordProblem(password);
  if (problem) throw new UserError(problem);
  return wrapKey(secrets, key, password);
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
  await writeTries(afterFailure(config));
  // A count in memory would not outlast a kill, so each try first waits out its share of a lockout.
  if (unstoredTries) await sleep(LOCKOUT_MS / MAX_FAILURES);
  const key = await unwrapKey(secrets, config, password);
  await writeTries(key ? afterSuccess(config) : afterFailure(config));
  if (key) return key;
  const left = MAX_FAILURES - config.failedCount - 1;
  throw new Refused(
    left > 0 ? `Wrong password. ${left} ${left === 1 ? 'try' : 'tries'} left` : 'Wrong password',
  );
}

/** Sets up the vault with a key that is already wrapped, as a backup's is. */
export function adoptKey(wrapping: Wrapping): Promise<void> {
  return inTurn(async () => {
    if ((await storedText()) !== null) throw new UserError('The vault already has a password.');
    if (secrets.outliveApp) await destroyKey().then(markInUse);
    await writeConfig({ ...wrapping, biometricOn: false, failedCount: 0, lockedUntil: null });
  });
}

/** Makes the vault's random key, and returns it. */
export async function createKey(password: string): Promise<Uint8Array> {
  const key = secrets.cipher.randomBytes(KEY_BYTES);
  await adoptKey(await wrap(key, password));
  return key;
}

/** Outside this device, passwords can be guessed with no lockout. So only their owner gets it. */
export function keyForBackup(password: string): Promise<Wrapping> {
  return withConfig(async (config) => {
    (await unwrap(config, password)).fill(0);
    return v.parse(WrappingSchema, config);
  });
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
      await writeTries({ ...config, biometricOn: false });
      throw new Refused('This phone’s biometrics have changed. Enter the password');
    }
    await writeTries(afterSuccess(config));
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
