import { loadLink } from '@/runtime/connection/loadLink';
import { ensurePermission } from '@/runtime/permissions';

/** A failure shows in the session itself. */
export async function startHosting(): Promise<void> {
  await (await loadLink()).host().catch(() => undefined);
  // Without it, a guest can still come by the QR, though not by the code.
  await ensurePermission('localNetwork');
}
