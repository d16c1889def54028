import { store } from '@/core/store';
import { files } from '@/device/files';
import { fillReserve } from '@/device/files/reserve';
import { loadLate } from '@/device/loadLate';
import { pick } from '@/device/pickers';
import { report, startReporting } from '@/device/report';
import { becomeSoleInstance } from '@/device/soleInstance';
import { storedPreferences } from '@/records/preferences';
import { probeCapabilities } from '@/runtime/capabilities';
import { liveModesAtom } from '@/runtime/connection/meetings/modes';
import type { ToolDescriptor } from '@/runtime/descriptor';
import { toolsAtom } from '@/runtime/tools';
import { tools } from './catalogue';
import { deleteExpired } from './settings/deleted';
import { liveModes } from './liveModes';

/** What the first screen waits for. It never rejects: the app opens on its defaults instead. */
export async function prepareLaunch(onOpenElsewhere: () => void): Promise<void> {
  startReporting();
  store.set(toolsAtom, tools);
  store.set(liveModesAtom, liveModes);
  await becomeSoleInstance(onOpenElsewhere);
  // First in the store's queue, so that nothing made from here on is swept.
  files.remove('tmp').then(pick.discardCopies).catch(report);
  void probeCapabilities();
  await storedPreferences.load().catch(report);
}

export function finishLaunch(): void {
  const start = async ({ atLaunch }: ToolDescriptor): Promise<void> =>
    atLaunch && loadLate(atLaunch);
  for (const tool of tools) start(tool).catch(report);
  deleteExpired().catch(report);
  fillReserve().catch(report);
}
