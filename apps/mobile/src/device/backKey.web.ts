const takers: unknown[] = [];

export function takeBackKey(onPress: () => void): () => void {
  const listener = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape' && takers.at(-1) === listener) onPress();
  };
  takers.push(listener);
  // A text field stops its keys from bubbling.
  window.addEventListener('keydown', listener, true);
  return () => {
    takers.splice(takers.indexOf(listener), 1);
    window.removeEventListener('keydown', listener, true);
  };
}
