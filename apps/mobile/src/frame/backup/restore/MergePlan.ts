import type { Step } from '@toolkit/backup/chunks';
import * as v from 'valibot';
import type { DeletedItem } from '@/records/deleted/deleted.records';
import { withNameEnding } from '@/records/recordNames';
import type { AnyRecordSet } from '@/records/recordSet';
import { decodeRecord } from '@/records/versionedRecord';
import {
  pathsOf,
  sortFiles,
  type DataFile,
  type KindData,
  type StoredRecord,
  type ToolData,
} from '../contents';
import type { FilePlaces, NewFile } from './FilePlaces';
import { versionOf, type History } from './history';
import type { Outcome, Tally } from './Tally';

/** What a record counts for in the progress, once when it is compared and once when it is stored. */
export const RECORD_WEIGHT = 4096;

/** An item's files and its record, which appear together or not at all. */
export interface Addition {
  title: string;
  files: NewFile[];
  stored?: { kind: KindData; record: StoredRecord; version?: string };
}

interface Arriving {
  title: string;
  kind: KindData;
  record: StoredRecord;
  /** Its files, under each of the paths that it names. */
  own: DataFile[][];
}

interface DeletedRecord {
  item: DeletedItem;
  text: string;
}

function mapTexts<T>(value: T, change: (text: string) => string): T {
  return JSON.parse(JSON.stringify(value), (_, each: unknown) =>
    typeof each === 'string' ? change(each) : each,
  ) as T;
}

function areSame({ set, rules }: KindData, here: StoredRecord, arriving: StoredRecord): boolean {
  const textOf = (record: StoredRecord): string =>
    JSON.stringify(rules.compared?.(record) ?? record);
  const text = textOf(arriving);
  // Parsing puts a record's fields in the schema's order, as those of one that was read are.
  return textOf(here) === text || textOf(v.parse(set.format.schema, here)) === text;
}

/** Decides what a restore adds, and changes nothing. No decision replaces what is here. */
export class MergePlan {
  /** Records of kinds that combine. They are stored before any other. */
  readonly combined: Addition[] = [];
  /** Records that have no files. They come next, as they are quick and often matter most. */
  readonly bare: Addition[] = [];
  readonly additions: Addition[] = [];
  /** Items in Recently deleted that come back, since the backup holds them too. */
  readonly undeleted = new Set<DeletedItem>();
  private readonly deleted = new Map<string, DeletedRecord>();

  constructor(
    private readonly places: FilePlaces,
    private readonly restoredBefore: History,
    deletedItems: readonly DeletedItem[],
    private readonly tally: Tally,
  ) {
    for (const item of deletedItems.filter(({ part }) => !part)) {
      for (const { kind, id, text } of item.records)
        this.deleted.set(`${kind}/${id}`, { item, text });
    }
  }

  async add(tools: readonly ToolData[], step: Step): Promise<void> {
    for (const tool of tools) {
      for (const item of await this.itemsOf(tool)) {
        const outcome = await this.merge(item);
        const comesBack = outcome === 'same' && this.deletedAs(item.kind.set, item.record.id);
        this.tally.count(item.title, comesBack ? 'added' : outcome);
        await step(RECORD_WEIGHT);
      }
    }
  }

  /** Gives a tool's records with their files, and adds the files that have no record. */
  private async itemsOf(tool: ToolData): Promise<Arriving[]> {
    const { title } = tool.store;
    const { byPath, loose } = sortFiles(tool);
    for (const file of loose) {
      const { path, made } = await this.places.place(file);
      this.additions.push({ title, files: made });
      this.tally.count(title, made.length === 0 ? 'same' : path === file.name ? 'added' : 'both');
    }
    await Promise.all(tool.kinds.map(({ set }) => set.load()));
    const items = tool.kinds.flatMap((kind) =>
      kind.records.map((record) => {
        const own = pathsOf(kind.set, record).map((path) => byPath.get(path) ?? []);
        return { title, kind, record, own };
      }),
    );
    // In the order of their files, so that a backup is read from start to end.
    const ranks = new Map<DataFile | undefined, number>(
      tool.files.map((file, rank) => [file, rank]),
    );
    const rankOf = ({ own }: Arriving): number => ranks.get(own[0]?.[0]) ?? -1;
    return ranks.size > 0 ? items.sort((a, b) => rankOf(a) - rankOf(b)) : items;
  }

  private deletedAs(set: AnyRecordSet, id: string): DeletedRecord | undefined {
    return set.peek(id) ? undefined : this.deleted.get(`${set.format.kind}/${id}`);
  }

  /** A record in Recently deleted counts as here, and will be brought back. */
  private hereOf(set: AnyRecordSet, id: string): StoredRecord | undefined {
    const deleted = this.deletedAs(set, id);
    if (!deleted) return set.peek(id) ?? undefined;
    this.undeleted.add(deleted.item);
    return decodeRecord(set.format, deleted.text);
  }

  private async merge(item: Arriving): Promise<Outcome> {
    const { kind, record } = item;
    const { set, rules } = kind;
    const here = this.hereOf(set, record.id);
    if (rules.combine && (here || !set.format.files)) return this.combine(item, here);

    const own = item.own.flat();
    const version = await versionOf(set.format.kind, record, own);
    if (set.peek(version) || (here && this.restoredBefore.has(version))) return 'same';
    const differs = (here && !areSame(kind, here, record)) || (await this.anyClashes(own));
    if (!differs) return this.addMissing(item, here ? undefined : version);
    await this.addCopy(
      here ? { ...item, record: withNameEnding(record, '(restored)') } : item,
      version,
    );
    return here ? 'both' : 'added';
  }

  private async anyClashes(own: DataFile[]): Promise<boolean> {
    for (const file of own) if (await this.places.clashes(file)) return true;
    return false;
  }

  private combine({ title, kind, record }: Arriving, here: StoredRecord | undefined): Outcome {
    if (here && kind.rules.combine?.(here, record) === here) return 'same';
    this.combined.push({ title, files: [], stored: { kind, record } });
    return 'added';
  }

  /** Without a version the record is here already, and only files that were lost are added. */
  private async addMissing(
    { title, kind, record, own }: Arriving,
    version?: string,
  ): Promise<Outcome> {
    const made: NewFile[] = [];
    for (const file of own.flat()) made.push(...(await this.places.place(file)).made);
    if (!version && made.length === 0) return 'same';
    (own.length > 0 ? this.additions : this.bare).push({
      title,
      files: made,
      stored: version ? { kind, record, version } : undefined,
    });
    return 'added';
  }

  private async addCopy({ title, kind, record, own }: Arriving, version: string): Promise<void> {
    const { set, rules } = kind;
    const oldPaths = pathsOf(set, record);
    const moved = (path: string): string =>
      path.replace(/\/.*/, (below) => below.replace(record.id, version));
    let copy = {
      ...mapTexts(record, (text) => (oldPaths.includes(text) ? moved(text) : text)),
      id: version,
    };
    const made: NewFile[] = [];
    for (const [index, newPath] of pathsOf(set, copy).entries()) {
      for (const file of own[index] ?? []) {
        const wanted = newPath + file.name.slice(oldPaths[index]?.length);
        const placed = await this.places.place(file, wanted);
        made.push(...placed.made);
        if (placed.path === wanted) continue;
        copy = mapTexts(copy, (text) =>
          text.endsWith(wanted) ? text.slice(0, -wanted.length) + placed.path : text,
        );
      }
    }
    (own.length > 0 ? this.additions : this.bare).push({
      title,
      files: made,
      stored: { kind, record: rules.copy?.(copy) ?? copy, version },
    });
  }
}
