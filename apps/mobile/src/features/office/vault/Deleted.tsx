import { useState, type ReactElement } from 'react';
import { DeleteAllButton, DeletedList } from '@/widgets/DeletedList';
import { ToolScreen } from '@/widgets/ToolScreen';
import type { OpenVault } from './OpenVault';

const NOUNS = { image: 'Photo', video: 'Video', audio: 'Music' };

/** The vault's own Recently deleted, behind its password. */
export function Deleted({ vault }: { vault: OpenVault }): ReactElement {
  const [items, setItems] = useState(() => vault.deletedItems());
  const refresh = (): void => setItems(vault.deletedItems());
  const list = {
    signal: vault.signal,
    records: items.map(({ id, originalName, type, size, deletedAt }) => ({
      id,
      deletedAt,
      name: originalName,
      noun: NOUNS[type],
      bytes: size,
    })),
    async erase(chosen: readonly { id: string }[]) {
      await Promise.all(chosen.map(({ id }) => vault.erase(id))).finally(refresh);
    },
  };
  return (
    <ToolScreen
      title="Recently deleted"
      scroll={false}
      footer={items.length > 0 && <DeleteAllButton {...list} />}
    >
      <DeletedList {...list} restore={({ id }) => vault.restore(id).then(refresh)} />
    </ToolScreen>
  );
}
