import { SERVICE_TYPE } from '@toolkit/link/invitation';
import { AppState, Platform } from 'react-native';
import { sleep } from '../../core/async';
import { hardware } from '../hardware';

const LOOK_EVERY_MS = 500;

let asked = false;

const probe = (): Promise<boolean> => hardware().mayUseLocalNetwork(`_${SERVICE_TYPE}._tcp`);

/** On iOS, looking raises the question. So until it has been asked in this launch, the answer is no. */
export async function mayUseLocalNetwork(ask: boolean): Promise<boolean> {
  if (Platform.OS !== 'ios') return true;
  if (!ask) return asked && probe();
  asked = true;
  if (await probe()) return true;
  // The app is inactive for as long as the question shows.
  do await sleep(LOOK_EVERY_MS);
  while (AppState.currentState === 'inactive');
  return probe();
}
