import type { Link } from '@toolkit/link';
import { invitationLink } from '@toolkit/link/invitation';
import { renderUnicodeCompact } from 'uqr';
import type { HostEvent } from './hostEvents';
import { formatBytes, printable, quoted } from './terminal';

type PeerEvent = Extract<HostEvent, { peerName: string }>;

const qrOf = (text: string): string => renderUnicodeCompact(text, { border: 2 });

function peerWords(event: PeerEvent): string {
  switch (event.event) {
    case 'visitor':
      return `Let in ${event.peerName}? Check that their page shows this name, then type y or n, and Enter.`;
    case 'sent':
      return `Sent ${printable(event.fileName)} (${formatBytes(event.bytes)}) to ${event.peerName}.`;
    case 'joined':
      return `${event.peerName} joined.`;
    case 'lost':
      return `${event.peerName} stopped answering.`;
    case 'left':
      return `${event.peerName} left.`;
    case 'remembered':
      return `${event.peerName} is remembered, and needs no code from now on.`;
    case 'text':
      return quoted(event);
    case 'received':
      return `Received ${printable(event.path)} (${formatBytes(event.bytes)}).`;
    case 'failed':
      return `Failed: ${event.fileName}. ${event.message}`;
  }
}

export function inWords(event: HostEvent, link: Link): string {
  switch (event.event) {
    case 'advertising': {
      const { invitation } = link.session.get();
      const qr = invitation ? qrOf(invitationLink(invitation)) : '';
      return `${qr}\nCode ${event.code}, at ${event.address}:${event.port}. Press Ctrl+C to stop.`;
    }
    case 'pairing-paused':
      return 'Pairing has stopped after too many wrong codes. Press Enter to allow it again, or wait an hour.';
    case 'browser-invited':
      return `${qrOf(event.url)}\nIn a browser, open ${event.url.split('#')[0]} and type ${event.code}.`;
    case 'browser-paused':
      return 'Browsers have tried too many wrong codes. Press Enter to allow them again.';
    case 'browser-ended':
      return `Browsers are no longer invited.${link.session.get().invitation ? ' Press Enter to invite again.' : ''}`;
    default:
      return peerWords(event);
  }
}
