/** A browser needs none: see `web/overflow`. */
export async function fillReserve(): Promise<void> {}
