import { loadLink } from '@/runtime/connection/loadLink';

/** A failure shows in the session itself. */
export async function startHosting(): Promise<void> {
  await (await loadLink()).host().catch(() => undefined);
}
