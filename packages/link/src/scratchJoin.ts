let scratch = new Uint8Array(0);

/**
 * The pieces end to end, good until the next call. For whatever reads its input at once: one
 * buffer then serves every message, and stays in the CPU's cache.
 */
export function joinInScratch(pieces: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const length = pieces.reduce((sum, piece) => sum + piece.length, 0);
  if (scratch.length < length) scratch = new Uint8Array(2 * length);
  let offset = 0;
  for (const piece of pieces) {
    scratch.set(piece, offset);
    offset += piece.length;
  }
  return scratch.subarray(0, length);
}
