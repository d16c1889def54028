/** A 12-megapixel photo is kept whole, since the page may fill only part of it. */
export const PHOTO = { side: 4096, quality: 0.85 };
/** About 200 dots an inch on A4. */
export const PAGE = { side: 2400, quality: 0.85 };
export const THUMBNAIL = { side: 240, quality: 0.8 };
