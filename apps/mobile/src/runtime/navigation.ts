import { router } from 'expo-router';

export interface ToolTarget {
  view?: string;
  item?: string;
  /** Takes the place of the current screen. */
  replace?: boolean;
}

export function toolUrl(id: string, { view, item }: ToolTarget = {}): string {
  return `/tool/${id}${view ? `/${view}` : ''}${item ? `?item=${encodeURIComponent(item)}` : ''}`;
}

export function openTool(id: string, target: ToolTarget = {}): void {
  if (target.replace) router.replace(toolUrl(id, target));
  else router.push(toolUrl(id, target));
}

export function openConnect({ replace }: Pick<ToolTarget, 'replace'> = {}): void {
  if (replace) router.replace('/connect');
  else router.push('/connect');
}

/** Once joined, it shows the Connect hub, or with `thenBack` the screen that it was opened from. */
export function openJoin({ thenBack = false } = {}): void {
  router.push(thenBack ? '/join?then=back' : '/join');
}

export function openSettings(
  page?: 'check' | 'privacy' | 'licences' | 'deleted' | 'backup' | 'restore' | 'move',
): void {
  router.push(page ? `/settings/${page}` : '/settings');
}

/** Goes back; a view opened by a link has nothing behind it, and goes to `target` instead. */
export function backToTool(id: string, target: ToolTarget = {}): void {
  if (router.canGoBack()) router.back();
  else openTool(id, { ...target, replace: true });
}
