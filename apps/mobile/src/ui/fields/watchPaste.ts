/** A phone's field tells of a paste only as a change of its text. */
export function watchPaste(_accepts: (length: number) => boolean): (() => void) | undefined {
  return undefined;
}
