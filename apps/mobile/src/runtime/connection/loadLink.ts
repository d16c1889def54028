import type { Link } from '@toolkit/link';
import { loadLate } from '@/device/loadLate';

let started: Promise<Link> | undefined;

/** The one import of the link and its native modules. It opens nothing. */
export const loadLinkCode = async (): Promise<typeof import('./startLink')> =>
  loadLate(() => import('./startLink'));

/** The one link, which outlives every screen. */
export async function loadLink(): Promise<Link> {
  const { startLink } = await loadLinkCode();
  return (started ??= startLink());
}
