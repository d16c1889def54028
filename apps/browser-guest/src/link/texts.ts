import { ObservableValue } from '@toolkit/link/observable';
import { link } from './visit';

export interface ShownText {
  id: string;
  text: string;
  /** Who wrote it, or how far one of our own has come. */
  status: string;
}

/** Newest first. */
export const texts = new ObservableValue<readonly ShownText[]>([]);

function show(shown: ShownText): void {
  const all = texts.get();
  const isKnown = all.some(({ id }) => id === shown.id);
  texts.set(
    isKnown ? all.map((other) => (other.id === shown.id ? shown : other)) : [shown, ...all],
  );
}

link.texts.onReceived(({ id, text, peerName }) => show({ id, text, status: `From ${peerName}` }));

export function sendText(peerId: string, text: string): void {
  const id = String(texts.get().length);
  show({ id, text, status: 'Sending' });
  link.texts.send(peerId, text).then(
    () => show({ id, text, status: 'Sent' }),
    ({ message }: Error) => show({ id, text, status: `Not sent. ${message}` }),
  );
}
