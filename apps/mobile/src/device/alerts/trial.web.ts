import type { tryAlert as onPhones } from './trial';

export const tryAlert: typeof onPhones = (defer) =>
  new Promise((resolve, reject) => {
    const shown = new Notification('Alerts work');
    defer(() => shown.close());
    shown.onshow = () => resolve('Shown');
    shown.onerror = () => reject(new Error('The browser did not show it.'));
  });
