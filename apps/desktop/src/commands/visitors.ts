import { createInterface } from 'node:readline';
import { guestPage } from '@toolkit/browser-guest';
import type { FileSource, Link, Visitor } from '@toolkit/link';
import { pageUrl } from '@toolkit/link/invitation';
import type { HostEvent } from './hostEvents';

type Report = (event: HostEvent) => void;

export interface Offering {
  sources: FileSource[];
  text?: string;
}

function reportInvitations({ browsers }: Link, report: Report): void {
  let shown: string | null = null;
  browsers.invitation.subscribe(() => {
    const invitation = browsers.invitation.get();
    const url = invitation && !invitation.isPaused ? pageUrl(invitation) : null;
    if (url === shown) return;
    shown = url;
    if (invitation && url) report({ event: 'browser-invited', url, code: invitation.code });
    else report({ event: invitation ? 'browser-paused' : 'browser-ended' });
  });
}

/** Asks about one visitor at a time, so that an answer cannot go to another. Returns who that is. */
function askAboutVisitors({ browsers }: Link, report: Report): () => Visitor | undefined {
  let asked: Visitor | undefined;
  browsers.visitors.subscribe(() => {
    const [first] = browsers.visitors.get();
    if (first && first.id !== asked?.id) report({ event: 'visitor', peerName: first.name });
    asked = first;
  });
  return () => asked;
}

function offerToEach(link: Link, { sources, text }: Offering): void {
  link.onPeer((peer) => {
    if (!peer.isLimited) return;
    const stop = peer.status.subscribe(() => {
      stop();
      if (sources.length > 0) link.transfers.send(peer.id, sources);
      if (text)
        link.texts.send(peer.id, text).catch(({ message }: Error) => console.error(message));
    });
  });
}

/** Serves the page, and takes the owner's answers from standard input. */
export function inviteBrowsers(link: Link, offering: Offering, report: Report): void {
  const page = guestPage();
  const asked = askAboutVisitors(link, report);
  reportInvitations(link, report);
  offerToEach(link, offering);
  createInterface(process.stdin).on('line', (line) => {
    const visitor = asked();
    if (visitor) link.browsers.answer(visitor.id, /^y(es)?$/i.test(line.trim()));
    else if (line.trim() === '' && link.session.get().invitation) link.browsers.invite(page);
  });
  link.browsers.invite(page);
}
