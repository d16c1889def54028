import type { FileSource, Link } from '@toolkit/link';
import { UserError } from '@/core/errors';
import { askToChoose } from '@/ui/dialogs';

/** With several guests, asks who gets the files. False if the user closes that question. */
export async function sendFiles(link: Link, sources: FileSource[]): Promise<boolean> {
  if (sources.length === 0) return false;
  const peers = link.session.get().peers.filter(({ state }) => state !== 'closed');
  if (peers.length === 0) throw new UserError('The other phone is no longer connected.');
  const receivers =
    peers.length === 1
      ? peers
      : await askToChoose({
          title: 'Send to',
          options: [
            ...peers.map((peer) => ({
              value: [peer],
              label: peer.name,
              icon: 'phone-portrait-outline' as const,
            })),
            { value: peers, label: 'Everyone', icon: 'people-outline' },
          ],
        });
  for (const { id } of receivers ?? []) link.transfers.send(id, sources);
  return receivers !== undefined;
}
