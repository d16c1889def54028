/** Asks about the length that a paste would give the focused field, before the browser lays it out. */
export function watchPaste(accepts: (length: number) => boolean): (() => void) | undefined {
  function check(event: ClipboardEvent): void {
    const { value, selectionStart, selectionEnd } = event.target as HTMLTextAreaElement;
    const pasted = event.clipboardData?.getData('text').length ?? 0;
    if (!accepts(value.length - (selectionEnd - selectionStart) + pasted)) event.preventDefault();
  }
  document.addEventListener('paste', check);
  return () => document.removeEventListener('paste', check);
}
