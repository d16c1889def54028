import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { privacy } from '@/device/privacy';
import { report } from '@/device/report';
import { AutoLock } from './autoLock';
import { OpenVault } from './OpenVault';

/** One screen's hold on the vault. */
export class VaultSession {
  private vault: OpenVault | null = null;
  private locks = 0;
  private readonly listeners = new Set<() => void>();
  readonly autoLock = new AutoLock(() => this.lock(), Platform.OS !== 'ios');

  readonly current = (): OpenVault | null => this.vault;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Stays locked if the user left while the key was being worked out. */
  async unlock(findKey: () => Promise<Uint8Array | null>): Promise<void> {
    const locksBefore = this.locks;
    const key = await findKey();
    if (!key) return;
    const vault = await OpenVault.open(key);
    if (this.locks === locksBefore) this.show(vault);
    else await vault.lock();
  }

  lock(): void {
    this.locks++;
    this.vault?.lock().catch(report);
    this.show(null);
  }

  private show(vault: OpenVault | null): void {
    this.vault = vault;
    for (const listener of this.listeners) listener();
  }
}

/** Hides the screen from capture while it is in front, and locks the vault when it is not. */
export function useVault(): { session: VaultSession; vault: OpenVault | null } {
  const [session] = useState(() => new VaultSession());
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return;
    const showScreen = privacy.hideScreen();
    const watching = AppState.addEventListener('change', (state) =>
      session.autoLock.appStateChanged(state),
    );
    return () => {
      watching.remove();
      session.lock();
      showScreen();
    };
  }, [session, focused]);

  return { session, vault: useSyncExternalStore(session.subscribe, session.current) };
}
