import type { Link } from '@toolkit/link';

/** The one link, which outlives every screen. */
export async function loadLink(): Promise<Link> {
  return (await import('./startLink')).link;
}
