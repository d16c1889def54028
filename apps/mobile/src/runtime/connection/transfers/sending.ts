import type { Link, Peer, PeerStatus } from '@toolkit/link';
import { store } from '@/core/store';
import type { LocalFile } from '@/device/files/types';
import type { Handed } from '@/device/sources/types';
import { askToChoose } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { sendToPhoneAtom } from '../../share';
import { linkAtom } from '../state';
import { notifyElsewhere } from './arrivals';
import { addToOutbox, EMPTY_OUTBOX, outboxAtom } from './state';
import { sendText } from './texts';

function sendTo(link: Link, peer: PeerStatus, { files, texts }: Handed): void {
  for (const text of texts) sendText(link, peer, text);
  if (files.length === 0) return;
  link.transfers.send(peer.id, files);
  notifyElsewhere(
    peer.state === 'connected' ? 'Offered to the other phone' : `It goes once ${peer.name} is back`,
  );
}

async function chooseAmong(peers: PeerStatus[]): Promise<PeerStatus[]> {
  if (peers.length < 2) return peers;
  const each = peers.map((peer) => ({
    value: [peer],
    label: peer.name,
    icon: 'phone-portrait-outline' as const,
  }));
  const everyone = { value: peers, label: 'Everyone', icon: 'people-outline' } as const;
  return (await askToChoose({ title: 'Send to', options: [...each, everyone] })) ?? [];
}

/** The peers that have been connected since launch. */
const met = new WeakSet<Peer>();

export function noteConnectedPeers(link: Link): void {
  link.onPeer((peer) =>
    peer.status.subscribe(() => peer.status.get().state === 'connected' && met.add(peer)),
  );
}

/** During an outage, the user means whoever was just there. A peer of an earlier launch may be long gone. */
function receiversIn(link: Link): PeerStatus[] {
  const { peers, redialling } = link.session.get();
  const present = peers.filter(({ state }) => state !== 'closed');
  if (present.length > 0 || !redialling) return present;
  const away = peers.flatMap(({ id }) => link.peer(id) ?? []);
  return away.filter((peer) => met.has(peer)).map(({ status }) => status.get());
}

/** With several peers, asks who gets it. False if nobody did. */
async function sendToChosen(handed: Handed): Promise<boolean> {
  const link = store.get(linkAtom);
  if (!link) return false;
  const chosen = await chooseAmong(receiversIn(link));
  const receivers = chosen.filter(({ id }) => link.peer(id));
  for (const peer of receivers) sendTo(link, peer, handed);
  return receivers.length > 0;
}

/** What goes to nobody yet waits in the outbox. */
export async function send(handed: Handed): Promise<void> {
  if (handed.files.length + handed.texts.length === 0) return;
  if (!(await sendToChosen(handed))) addToOutbox(handed);
}

function takeOutbox(): Handed {
  const outbox = store.get(outboxAtom);
  store.set(outboxAtom, EMPTY_OUTBOX);
  return outbox;
}

export const sendOutbox = (): Promise<void> => send(takeOutbox());

/** Not to a remembered device that came of its own accord, for which the user may not have meant it. */
export function sendOutboxOnPairing(link: Link): void {
  const restored = new Set(link.session.get().peers.map(({ id }) => id));
  link.onPeer(({ id, status }) => {
    if (restored.delete(id)) return;
    const stop = status.subscribe(() => {
      stop();
      const isRemembered = link.devices.list.get().some((device) => device.id === id);
      if (link.session.get().role === 'guest' || !isRemembered)
        sendTo(link, status.get(), takeOutbox());
    });
  });
}

export function offerInShareMenu({ session }: Link): void {
  const phone = {
    async send(files: LocalFile[]): Promise<void> {
      const isOffered = await sendToChosen({ files, texts: [] });
      if (!isOffered) notify('Nothing was sent');
    },
  };
  session.subscribe(() =>
    store.set(sendToPhoneAtom, session.get().state === 'connected' ? phone : null),
  );
}
