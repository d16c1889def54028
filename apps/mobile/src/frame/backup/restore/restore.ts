import type { ByteSource } from '@toolkit/backup/chunks';
import { FILES } from '@toolkit/backup/layout';
import { readBackup, type BackupFile } from '@toolkit/backup/readBackup';
import { checkpoint, oneAtATime, type Job } from '@/core/async';
import { files } from '@/device/files';
import { report } from '@/device/report';
import { secrets } from '@/device/secrets';
import { planVaultMerge, type VaultPasswords } from '@/features/office/vault/merging';
import { deletedItems } from '@/records/deleted/deleted.records';
import { restoreDeleted } from '@/records/deleted/recentlyDeleted';
import { needRoom, SPARE_BYTES, totalSize } from '@/records/storedFiles';
import { declaredRecordSets } from '../../storedData';
import { isVault, sizeOfRecords, stepsOf, type Contents, type ToolData } from '../contents';
import { FilePlaces } from './FilePlaces';
import { fromEntries } from './fromEntries';
import { historyOf } from './history';
import { MergePlan, RECORD_WEIGHT, type Addition } from './MergePlan';
import { storeWithFiles, storeWithoutFiles } from './storeAdditions';
import { Tally, type ToolCounts } from './Tally';

const CHECKING_SHARE = 0.35;

/** A backup, or what an old phone offers. */
export interface Restorable extends Contents {
  /** A file can be damaged. The link checks each message itself. */
  check?: BackupFile['check'];
}

export interface RestoreChoices {
  /** Titles of tools. */
  leftOut?: ReadonlySet<string>;
  vaultPasswords?: VaultPasswords;
}

export async function openBackup(
  file: ByteSource,
  password?: string,
  job?: Job,
): Promise<Restorable> {
  const { entries, check } = await readBackup(secrets, file, password);
  return { ...(await fromEntries(entries, job)), check };
}

function weightOf({ kinds, files: own }: ToolData): number {
  return kinds.reduce(
    (sum, { records }) => sum + 2 * RECORD_WEIGHT * records.length,
    totalSize(own),
  );
}

async function needRoomFor(additions: Addition[]): Promise<void> {
  const records = additions.flatMap(({ stored }) => stored?.record ?? []);
  const made = additions.flatMap((addition) => addition.files);
  if (records.length + made.length === 0) return;
  needRoom(totalSize(made) + 2 * sizeOfRecords(records) + SPARE_BYTES, await files.freeBytes());
}

async function merge(
  { tools: offered, vaultKey, check, createdAt }: Restorable,
  { leftOut, vaultPasswords }: RestoreChoices,
  job: Job,
): Promise<ToolCounts[]> {
  const chosen = offered.filter(({ store }) => !leftOut?.has(store.title));
  const tally = new Tally(chosen.map(({ store }) => store.title));
  const vault = chosen.find(isVault);
  // First, so that a wrong password is refused at once.
  const vaultPlan =
    vault && vaultKey && (await planVaultMerge(vaultKey, vault.files, vaultPasswords));

  const unwanted = offered.flatMap((tool) => (chosen.includes(tool) ? [] : tool.files));
  await check?.(
    (done) => checkpoint(job, done * CHECKING_SHARE),
    new Set(unwanted.map(({ name }) => FILES + name)),
  );

  const weight = chosen.reduce((sum, tool) => sum + weightOf(tool), 0);
  const step = stepsOf(job, weight, check ? CHECKING_SHARE : 0, 1);
  const others = chosen.filter((tool) => tool !== vault);
  const places = await FilePlaces.in(
    others.flatMap(({ store }) => store.folders ?? []),
    step,
  );
  // A move that is started again goes on from the last one.
  const history = await historyOf(check ? `backup-${createdAt}` : 'move');
  const reports = { history, tally, step };
  const plan = new MergePlan(places, history, await deletedItems.all(), tally);
  await plan.add(others, step);
  if (vaultPlan) {
    const { title } = vault.store;
    for (const file of vaultPlan.files) plan.additions.push({ title, files: [file] });
    tally.count(title, 'same', vaultPlan.alreadyHere);
    tally.count(title, 'added', vault.files.length - vaultPlan.alreadyHere);
  }
  await needRoomFor([...plan.bare, ...plan.additions]);

  // Nothing has changed up to here.
  try {
    await vaultPlan?.prepare();
    for (const item of plan.undeleted) await restoreDeleted(item, await declaredRecordSets());
    await storeWithoutFiles(plan.combined, reports);
    // Taken out of the plan, so that they are not held while the files are copied.
    await storeWithoutFiles(plan.bare.splice(0), reports);
    await storeWithFiles(plan.additions, reports);
    await storeWithoutFiles(plan.additions, reports);
  } finally {
    for (const { store } of chosen)
      await (await store.rules?.())?.default.afterRestore?.().catch(report);
  }
  return tally.tools;
}

const inTurn = oneAtATime();

/** Adds what is not here. If it fails or is cancelled, each item is whole or absent. */
export function restore(
  from: Restorable,
  choices: RestoreChoices = {},
  job: Job = {},
): Promise<ToolCounts[]> {
  return inTurn(() => merge(from, choices, job));
}
