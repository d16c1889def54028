import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

export interface Battery {
  percent: number;
  pluggedIn: boolean;
}

/** Null where the platform does not say, as in Firefox and Safari. */
export async function readBattery(): Promise<Battery | null> {
  const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
  const pluggedIn = state !== BatteryState.UNPLUGGED && state !== BatteryState.UNKNOWN;
  return level >= 0 ? { percent: Math.round(level * 100), pluggedIn } : null;
}
