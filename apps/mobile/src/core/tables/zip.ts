import type { UnzipFileInfo } from 'fflate';
import { checkpoint, type Job } from '../async';
import { UserError } from '../errors';
import { formatBytes } from '../numbers/format';
import type { TableSource } from './lines';
import { ask, excerpt, plainText, type Answers } from './questions';

/** A zip is unpacked in memory. This holds nearly three hours from phyphox at 200 Hz. */
const LARGEST_ZIP_BYTES = 150e6;
/** phyphox keeps facts about the phone in `meta`. */
const TABLE_PATH = /^(?!(.*\/)?(meta|__MACOSX)\/).*\.(csv|tsv|txt)$/i;
const MOST_OFFERED = 40;
/** A few milliseconds of inflating on a phone. */
const SLICE_BYTES = 2 ** 12;
const DIRECTORY_ENTRY = { signature: 0x02014b50, crcAt: 16, leastBytes: 46 };

const nameOf = ({ name }: UnzipFileInfo): string => name.replace(/^.*\/|\.\w+$/g, '');

function checkSize(bytes: number): void {
  if (bytes <= LARGEST_ZIP_BYTES) return;
  throw new UserError(
    `This zip holds over ${formatBytes(LARGEST_ZIP_BYTES)}. Unpack it, and import the table from it.`,
  );
}

function chooseTable(
  entries: UnzipFileInfo[],
  wanted: readonly RegExp[],
  answers: Answers,
): UnzipFileInfo {
  const tables = entries.filter((entry) => TABLE_PATH.test(entry.name) && entry.originalSize > 0);
  const [best = []] = [...wanted, /./]
    .map((pattern) => tables.filter((table) => pattern.test(nameOf(table))))
    .filter((fitting) => fitting.length > 0);
  const [table, another] = best;
  if (!table) {
    throw new UserError('This is a workbook, or a zip with no table in it. Save it as CSV.');
  }
  if (!another) return table;
  const choices = best.slice(0, MOST_OFFERED).map((entry, index) => ({
    value: String(index + 1),
    label: plainText(entry.name),
    detail: formatBytes(entry.originalSize),
    entry,
  }));
  return ask(
    { answers, columns: [] },
    { key: 'table', title: 'Which table?', choices },
    `This zip holds ${best.length} tables, such as "${excerpt(table.name)}" and "${excerpt(another.name)}".`,
  ).entry;
}

/** fflate neither checks nor reports an entry's checksum, so it is read from the zip's directory. */
function statedCrc(zip: Uint8Array, entriesAfter: number): number | undefined {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const { signature, crcAt, leastBytes } = DIRECTORY_ENTRY;
  for (let at = zip.length - leastBytes, passed = 0; at >= 0; at--) {
    if (view.getUint32(at, true) === signature && passed++ === entriesAfter) {
      return view.getInt32(at + crcAt, true);
    }
  }
  return undefined;
}

async function unpack(
  { Unzip, UnzipInflate, unzipSync, ZipPassThrough }: typeof import('fflate'),
  zip: Uint8Array,
  choose: (entries: UnzipFileInfo[]) => UnzipFileInfo,
  job: Job | undefined,
): Promise<Uint8Array> {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zip, { filter: (entry) => entries.push(entry) < 0 });
  const chosen = choose(entries);
  checkSize(chosen.originalSize);

  const bytes = new Uint8Array(chosen.originalSize);
  const summed = new ZipPassThrough(chosen.name);
  summed.ondata = (_, part) => bytes.set(part, summed.size - part.length);
  const reader = new Unzip((file) => {
    if (file.name !== chosen.name) return;
    file.ondata = (error, part, isLast) => {
      if (error) throw error;
      summed.push(part, isLast);
    };
    file.start();
  });
  reader.register(UnzipInflate);
  for (let at = 0; at < zip.length && !summed.crc; at += SLICE_BYTES) {
    reader.push(zip.subarray(at, at + SLICE_BYTES), at + SLICE_BYTES >= zip.length);
    await checkpoint(job, 0);
  }
  if (summed.crc !== statedCrc(zip, entries.length - 1 - entries.indexOf(chosen))) {
    throw new Error('Wrong checksum');
  }
  return bytes;
}

/** The table in a zip whose name fits the earliest of `wanted`, or else the one the user chooses. */
export async function tableInZip(
  source: TableSource,
  wanted: readonly RegExp[],
  answers: Answers,
  job?: Job,
): Promise<TableSource> {
  checkSize(source.size);
  const [fflate, zip] = await Promise.all([import('fflate'), source.read(0, source.size)]);
  const choose = (entries: UnzipFileInfo[]): UnzipFileInfo => chooseTable(entries, wanted, answers);
  const bytes = await unpack(fflate, zip, choose, job).catch((cause: unknown) => {
    if (cause instanceof UserError) throw cause;
    throw new UserError('This zip is damaged, or has a password. Export it again.', { cause });
  });
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
