const SENTENCES = {
  foreign: 'This file is not a Toolkit backup.',
  compressed: 'This is a ZIP or gzip file. If it holds a Toolkit backup, unpack that first.',
  damaged: 'This backup is damaged or incomplete.',
  later: 'This comes from a later release of Toolkit. Update Toolkit here first.',
  password: 'Wrong password',
  changed: 'A file changed while it was being copied. Try again.',
  mismatch: 'The copy did not match the original, so nothing was changed. Try again.',
  'damaged-item': 'This vault item is damaged, and cannot be opened.',
};

/** Its message is written for the user. */
export class FormatError extends Error {
  constructor(readonly code: keyof typeof SENTENCES) {
    super(SENTENCES[code]);
  }
}
