import type { holdPage as onPhones } from './holdPage';

export const holdPage: typeof onPhones = (onBack) => {
  const holding = new AbortController();
  const { signal } = holding;
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
  // Older browsers have no way to stop Back.
  (window.navigation as Navigation | undefined)?.addEventListener(
    'navigate',
    (event) => {
      if (
        !onBack ||
        event.navigationType !== 'traverse' ||
        !event.userInitiated ||
        !event.cancelable
      )
        return;
      event.preventDefault();
      onBack();
    },
    { signal },
  );
  return () => holding.abort();
};
