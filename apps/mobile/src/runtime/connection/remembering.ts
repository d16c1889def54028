import type { Link, PeerStatus, Unsubscribe } from '@toolkit/link';
import { AppState } from 'react-native';
import { askToConfirm } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { askAboutEach } from './askAboutEach';

export async function remember({ devices }: Link, { id, name }: PeerStatus): Promise<void> {
  const isAgreed = await devices.remember(id);
  notify(`${name} is ${isAgreed ? 'remembered' : 'not remembered'}`);
}

export function askAboutRemembering(link: Link): void {
  const { devices } = link;
  askAboutEach(devices.requests, String, async (id, signal) => {
    const peer = link.peer(id)?.status.get();
    if (!peer) return;
    const isAgreed = await askToConfirm({
      signal,
      title: `Remember ${peer.name}?`,
      message:
        'While both have Toolkit open on one Wi-Fi, either can connect with a tap and no code. You are still asked before files arrive.',
      confirm: 'Remember',
      cancel: 'Not now',
    });
    if (isAgreed) await remember(link, peer);
    else if (!signal.aborted) devices.forget(id);
  });
}

export function standByWhileOpen(link: Link): void {
  let release: Unsubscribe | undefined;
  function adjust(): void {
    if (AppState.currentState !== 'background') release ??= link.standBy();
    else {
      release?.();
      release = undefined;
    }
  }
  adjust();
  AppState.addEventListener('change', adjust);
}
