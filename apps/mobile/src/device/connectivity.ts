import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo probes a server of Google's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True when there is no network at all. Whether one reaches the internet, only a request tells. */
export async function isOffline(): Promise<boolean> {
  return (await NetInfo.refresh()).isConnected === false;
}

/** Tells of each change in what `isOffline` would say, until the returned function is called. */
export function watchOffline(onChange: (offline: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected === false));
}
