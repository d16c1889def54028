import { ObservableValue } from '@toolkit/link/observable';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { privacy } from '@/device/privacy';
import { report } from '@/device/report';
import { useObserved } from '@/ui/hooks/useObserved';
import { AutoLock } from './autoLock';
import { OpenVault } from './OpenVault';

/** One screen's hold on the vault. */
export class VaultSession {
  readonly vault = new ObservableValue<OpenVault | null>(null);
  private locks = 0;
  readonly autoLock = new AutoLock(() => this.lock(), Platform.OS !== 'ios');

  /** Stays locked if the user left while the key was being worked out. */
  async unlock(findKey: () => Promise<Uint8Array | null>): Promise<void> {
    const locksBefore = this.locks;
    const key = await findKey();
    if (!key) return;
    const vault = await OpenVault.open(key);
    if (this.locks === locksBefore) this.vault.set(vault);
    else await vault.lock();
  }

  lock(): void {
    this.locks++;
    this.vault.get()?.lock().catch(report);
    this.vault.set(null);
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

  return { session, vault: useObserved(session.vault) };
}
