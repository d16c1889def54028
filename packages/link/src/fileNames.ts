/** File names that every system accepts. This file imports nothing, so any export can use it. */

const MAX_NAME_BYTES = 255;
const MAX_EXTENSION_BYTES = 32;
const MAX_DEPTH = 64;
export const MAX_PATH_LENGTH = 4096;

// Besides what file systems forbid: direction overrides, which disguise an extension, and halves
// of surrogate pairs, which UTF-8 cannot hold.
// eslint-disable-next-line no-control-regex
const FORBIDDEN = /[<>:"/\\|?*\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const DRIVE = /^[a-z]:[\\/]/i;

const encoder = new TextEncoder();
const byteLength = (text: string): number => encoder.encode(text).length;

/** Joins stem, suffix and extension, cutting the stem at a character so that the whole fits. */
function fit(name: string, suffix: string): string {
  const dot = name.search(/(\.tar)?\.[^.]*$/i);
  const hasExtension = dot > 0 && byteLength(name.slice(dot)) <= MAX_EXTENSION_BYTES;
  const stem = hasExtension ? name.slice(0, dot) : name;
  const ending = suffix + (hasExtension ? name.slice(dot) : '');
  let room = MAX_NAME_BYTES - byteLength(ending);
  let kept = '';
  for (const character of stem) {
    room -= byteLength(character);
    if (room < 0) break;
    kept += character;
  }
  return kept + ending;
}

/** Makes one file or folder name safe to create: NFC, no forbidden character, 255 bytes at most. */
export function safeFileName(name: string, fallback = 'Untitled'): string {
  const replaced = name.normalize('NFC').replace(FORBIDDEN, '_');
  const plain = WINDOWS_DEVICE.test(replaced) ? `_${replaced}` : replaced;
  // No character takes more than three bytes for each of its UTF-16 units.
  const short = plain.length * 3 <= MAX_NAME_BYTES ? plain : fit(plain, '');
  // FAT and Windows drop trailing dots and spaces, which would merge distinct names.
  return short.replace(/[. ]+$/, '') || fallback;
}

/** `report.pdf` and 1 give `report (1).pdf`; 0 leaves the name as it is. */
export const numberedFileName = (name: string, number: number): string =>
  number === 0 ? name : fit(name, ` (${number})`);

/** Equal for names that a case-insensitive file system takes as one. */
export const foldFileName = (name: string): string => name.normalize('NFC').toLowerCase();

/** Splits a peer's path into safe names, or returns null if it points outside its folder. */
export function safeRelativePath(path: string): string[] | null {
  if (path.length > MAX_PATH_LENGTH || DRIVE.test(path)) return null;
  const names = path.split('/');
  const escapes = names.some((name) => name === '' || name === '.' || name === '..');
  return escapes || names.length > MAX_DEPTH ? null : names.map((name) => safeFileName(name));
}

/** How a path is listed, given what `safeRelativePath` made of it. */
export const shownPath = (path: string, names: readonly string[] | null): string =>
  names?.join('/') || safeFileName(path.slice(0, MAX_NAME_BYTES));
