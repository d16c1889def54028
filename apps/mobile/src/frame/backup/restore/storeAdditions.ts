import { inOrder, type Step } from '@toolkit/backup/chunks';
import { FormatError } from '@toolkit/backup/errors';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import type { History } from './history';
import { RECORD_WEIGHT, type Addition } from './MergePlan';
import type { Tally } from './Tally';

type Stored = NonNullable<Addition['stored']>;

/** What is told of the work as it goes. */
interface Reports {
  history: History;
  tally: Tally;
  step: Step;
}

const RECORDS_AT_ONCE = 250;

/** Of one kind. What is here is looked at again, since the tools may have run since the plan. */
async function storeRecords(batch: Stored[], history: History): Promise<void> {
  const kind = batch[0]?.kind;
  if (!kind) return;
  const { set, rules } = kind;
  await set.putAll(
    batch.flatMap(({ record }) => {
      const [here, arriving] = [set.peek(record.id), rules.arriving?.(record) ?? record];
      return here ? (rules.combine?.(here, arriving) ?? []) : arriving;
    }),
  );
  await history.add(batch.flatMap(({ version }) => version ?? []));
}

export async function storeWithoutFiles(
  additions: readonly Addition[],
  { history, step }: Reports,
): Promise<void> {
  const all = additions.flatMap(({ files: own, stored }) => (own.length === 0 && stored) || []);
  for (const kind of new Set(all.map((stored) => stored.kind))) {
    const ofKind = all.filter((stored) => stored.kind === kind);
    for (let first = 0; first < ofKind.length; first += RECORDS_AT_ONCE) {
      const batch = ofKind.slice(first, first + RECORDS_AT_ONCE);
      await step(batch.length * RECORD_WEIGHT);
      await storeRecords(batch, history);
    }
  }
}

/** False for a vault item that was damaged before it was backed up. */
async function writeDrafts({ files: own }: Addition, prefix: string, step: Step): Promise<boolean> {
  try {
    for (const [index, { size, write }] of own.entries()) {
      const draft = `${prefix}-${index}`;
      await (size === 0
        ? files.write(draft, '')
        : write((bytes) => files.append(draft, bytes), step));
    }
    return true;
  } catch (error) {
    if (error instanceof FormatError && error.code === 'damaged-item') return false;
    throw error;
  }
}

/** The record comes last, so an item shows only when all of its files are in place. */
async function putInPlace(
  { files: own, stored }: Addition,
  prefix: string,
  history: History,
): Promise<void> {
  const placed: string[] = [];
  try {
    for (const [index, { path }] of own.entries()) {
      if ((await files.size(path)) !== null) throw new FormatError('changed');
      await files.move(`${prefix}-${index}`, path);
      placed.push(path);
    }
    if (stored) await storeRecords([stored], history);
  } catch (error) {
    if (stored && !stored.kind.set.peek(stored.record.id)) {
      for (const path of placed) await files.remove(path);
    }
    throw error;
  }
}

export async function storeWithFiles(
  additions: readonly Addition[],
  { history, tally, step }: Reports,
): Promise<void> {
  const items = additions.filter(({ files: own }) => own.length > 0);
  const scratch = `tmp/draft-${newId()}`;
  await inOrder(
    items.length,
    (index) => writeDrafts(items[index]!, `${scratch}/${index}`, step),
    async (isWhole, index) => {
      const item = items[index]!;
      if (isWhole) return putInPlace(item, `${scratch}/${index}`, history);
      tally.count(item.title, 'added', -1);
      tally.count(item.title, 'damaged');
    },
  ).finally(() => files.remove(scratch));
}
