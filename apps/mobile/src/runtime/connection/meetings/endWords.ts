import type { EndReason } from './events';
import { hardwareName, rulesOf, type Mode } from './modes';

/** Why the phone called `name`, which had `role`, is out. It must stay true after that phone is back. */
export function endWords(reason: EndReason, mode: Mode, role: string, name: string): string {
  const hardware = hardwareName(rulesOf(mode, role));
  const words: Record<EndReason, string> = {
    left: mode.rings ? `${name} hung up.` : `${name} left.`,
    declined: `${name} declined.`,
    busy: `${name} was busy with another mode.`,
    'no-answer': `${name} did not answer.`,
    'no-permission': `${name} has not allowed the app to use its ${hardware ?? 'hardware'}.`,
    'no-hardware': `${name} has no ${hardware ?? 'hardware for this'}.`,
    'unknown-mode': `${name} needs a newer Toolkit for this.`,
    interrupted: `A call or another app took over the sound on ${name}.`,
    failed: `${hardware ? `The ${hardware}` : mode.title} on ${name} stopped working.`,
    lost: `The connection to ${name} was lost.`,
    disconnected: `The connection to ${name} was closed.`,
  };
  return words[reason];
}
