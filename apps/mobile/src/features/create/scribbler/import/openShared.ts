import type { LocalFile } from '@/device/files/types';
import { openTool } from '@/runtime/navigation';
import { openFile } from './openFile';

/** For a file from the share sheet, or from another device. */
export async function openShared(file: LocalFile): Promise<void> {
  if (await openFile(file)) openTool('scribbler');
}
