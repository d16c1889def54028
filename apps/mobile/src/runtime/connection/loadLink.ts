import type { Link } from '@toolkit/link';
import { store } from '@/core/store';
import { toolsAtom } from '../tools';

let hooked: Promise<unknown> | undefined;

/** The one link, which outlives every screen. */
export async function loadLink(): Promise<Link> {
  const { link } = await import('./startLink');
  hooked ??= Promise.all(store.get(toolsAtom).map(async ({ onLink }) => onLink?.(link)));
  await hooked;
  return link;
}
