import type { Link } from '@toolkit/link';

let started: Promise<Link> | undefined;

/** The one link, which outlives every screen. */
export async function loadLink(): Promise<Link> {
  const { startLink } = await import('./startLink');
  return (started ??= startLink());
}
