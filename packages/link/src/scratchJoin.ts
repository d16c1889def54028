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

/** The same, but pieces that already lie end to end in one buffer are not copied. */
export function joinUnlessAdjacent(pieces: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const { buffer, byteOffset } = pieces[0] ?? scratch;
  let length = 0;
  for (const piece of pieces) {
    if (piece.buffer !== buffer || piece.byteOffset !== byteOffset + length)
      return joinInScratch(pieces);
    length += piece.length;
  }
  // The link never uses shared memory.
  return new Uint8Array(buffer as ArrayBuffer, byteOffset, length);
}
