import type { UnzipFileInfo, Unzipped } from 'fflate';
import { UserError } from '../errors';
import { formatBytes } from '../numbers/format';
import type { TableSource } from './lines';

/** A zip is unpacked in memory. This holds nearly three hours from phyphox at 200 Hz. */
const LARGEST_ZIP_BYTES = 150e6;
/** phyphox keeps facts about the phone in `meta`. */
const TABLE_PATH = /^(?!(.*\/)?(meta|__MACOSX)\/).*\.(csv|tsv|txt)$/i;

const nameOf = ({ name }: UnzipFileInfo): string => name.replace(/^.*\/|\.\w+$/g, '');

function checkSize(bytes: number): void {
  if (bytes <= LARGEST_ZIP_BYTES) return;
  throw new UserError(
    `This zip holds over ${formatBytes(LARGEST_ZIP_BYTES)}. Unpack it, and import the table from it.`,
  );
}

function chooseTable(tables: UnzipFileInfo[], wanted: readonly RegExp[]): UnzipFileInfo {
  const [best = []] = [...wanted, /./]
    .map((pattern) => tables.filter((table) => pattern.test(nameOf(table))))
    .filter((fitting) => fitting.length > 0);
  const [table, another] = best;
  if (!table) {
    throw new UserError('This is a workbook, or a zip with no table in it. Save it as CSV.');
  }
  if (!another) return table;
  throw new UserError(
    `This zip holds ${best.length} tables, such as "${table.name}" and "${another.name}". Unpack it, and import one of them.`,
  );
}

/** The table in a zip whose name fits the earliest of `wanted`, or else its only table. */
export async function tableInZip(
  source: TableSource,
  wanted: readonly RegExp[],
): Promise<TableSource> {
  checkSize(source.size);
  const [{ unzipSync }, zip] = await Promise.all([import('fflate'), source.read(0, source.size)]);

  function unpack(filter: (entry: UnzipFileInfo) => boolean): Unzipped {
    try {
      return unzipSync(zip, { filter });
    } catch {
      throw new UserError('This zip is damaged, or has a password. Export it again.');
    }
  }

  const tables: UnzipFileInfo[] = [];
  unpack((entry) => {
    if (TABLE_PATH.test(entry.name) && entry.originalSize > 0) tables.push(entry);
    return false;
  });
  const { name, originalSize } = chooseTable(tables, wanted);
  checkSize(originalSize);
  const bytes = unpack((entry) => entry.name === name)[name] ?? new Uint8Array();
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}
