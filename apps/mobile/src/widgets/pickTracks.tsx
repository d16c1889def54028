import { atom, useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { counted } from '@/core/numbers/format';
import { store } from '@/core/store';
import { pick } from '@/device/pickers';
import { Button } from '@/ui/controls/Button';
import { askToConfirm } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { importTracks, type ImportResult } from '@/runtime/music/library';

const importAtom = atom<{ fraction: number; cancel: () => void } | null>(null);
const NAMED_AT_MOST = 8;

function tell({ added, known, refused }: ImportResult): void {
  const summary = `${counted(added.length, 'track')} added${known ? `, ${known} already here` : ''}`;
  if (refused.length === 0) return notify(summary);
  const lines = refused.slice(0, NAMED_AT_MOST).map(({ name, reason }) => `${name}: ${reason}`);
  if (refused.length > lines.length) lines.push(`and ${refused.length - lines.length} more`);
  void askToConfirm({
    title: `${counted(refused.length, 'file')} could not be imported`,
    message: `${lines.join('\n')}\n\n${summary}.`,
    confirm: 'OK',
    cancel: null,
  });
}

/** Lets the user pick MP3s for the library, and says how it went. */
export async function pickTracks(): Promise<void> {
  if (store.get(importAtom)) return;
  const picked = await pick.files({ types: ['audio/mpeg'], multiple: true });
  if (picked.length === 0) return;
  const stopper = new AbortController();
  const onProgress = (fraction: number): void =>
    store.set(importAtom, { fraction, cancel: () => stopper.abort() });
  try {
    tell(await importTracks(picked, { onProgress, signal: stopper.signal }));
  } finally {
    store.set(importAtom, null);
  }
}

/** Shows only while an import runs. */
export function ImportProgress(): ReactElement | null {
  const running = useAtomValue(importAtom);
  return (
    running && (
      <>
        <ProgressBar label="Importing" fraction={running.fraction} />
        <Button small label="Cancel import" onPress={running.cancel} />
      </>
    )
  );
}
