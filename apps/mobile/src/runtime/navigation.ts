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

export function openConnect(role?: 'host' | 'join'): void {
  router.push(role ? `/${role}` : '/connect');
}

export function openSettings(page?: 'privacy' | 'licences'): void {
  router.push(page ? `/settings/${page}` : '/settings');
}

/** Goes back; a view opened by a link has nothing behind it, and goes to `target` instead. */
export function backToTool(id: string, target: ToolTarget = {}): void {
  if (router.canGoBack()) router.back();
  else openTool(id, { ...target, replace: true });
}
