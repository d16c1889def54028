import { VAULT_FOLDER } from '@toolkit/backup/layout';
import { files } from '@/device/files';
import { daysLeft } from '@/records/deleted/deleted.records';

/** An empty file, by which a vault with no items is known to have been made by this install. */
const MARKER = 'in-use';
/** A deleted item is only renamed, which needs no room, and leaves it encrypted. */
const DELETED = /\.deleted-(\d+)$/;

export const LEFT_OUT_OF_BACKUPS = new RegExp(`/${MARKER}$|${DELETED.source}`);

export interface ItemFile {
  id: string;
  deletedAt?: number;
}

export const pathOf = ({ id, deletedAt }: ItemFile): string =>
  `${VAULT_FOLDER}/${id}${deletedAt === undefined ? '' : `.deleted-${deletedAt}`}`;

export async function itemFiles(): Promise<ItemFile[]> {
  return (await files.list(VAULT_FOLDER))
    .filter(({ name }) => name !== MARKER)
    .map(({ name }) => {
      const deletedAt = DELETED.exec(name)?.[1];
      return {
        id: name.replace(DELETED, ''),
        deletedAt: deletedAt ? Number(deletedAt) : undefined,
      };
    });
}

export const markInUse = (): Promise<void> => files.append(`${VAULT_FOLDER}/${MARKER}`, '');

export const isInUse = async (): Promise<boolean> => (await files.list(VAULT_FOLDER)).length > 0;

export async function eraseExpired(): Promise<void> {
  for (const file of await itemFiles()) {
    if (file.deletedAt !== undefined && daysLeft(file.deletedAt) === 0)
      await files.remove(pathOf(file));
  }
}
