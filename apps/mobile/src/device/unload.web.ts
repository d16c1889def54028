import type { warnBeforeUnload as onPhones } from './unload';

export const warnBeforeUnload: typeof onPhones = () => {
  const ask = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
