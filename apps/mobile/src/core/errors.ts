/** A failure whose message is written for the user: what happened, and what to do. Never reported. */
export class UserError extends Error {
  override name = 'UserError';
}

const STORAGE_FULL = 'Storage is full. Free some space and try again.';

export class StorageFull extends UserError {
  constructor(message = STORAGE_FULL) {
    super(message);
  }
}

const DISK_FULL = /ENOSPC|No space left|Quota ?Exceeded|enough space|out of space/i;
const TOO_LARGE_FOR_DRIVE = /EFBIG|File too large/;

export function isDiskFull(error: unknown): boolean {
  if (error instanceof StorageFull) return true;
  return error instanceof Error && DISK_FULL.test(`${error.name} ${error.message}`);
}

export function messageOf(error: unknown): string {
  if (error instanceof UserError) return error.message;
  if (isDiskFull(error)) return STORAGE_FULL;
  const message = error instanceof Error ? error.message : String(error);
  return TOO_LARGE_FOR_DRIVE.test(message)
    ? 'That card or drive takes no file over 4 GB. Choose another, or format it as exFAT.'
    : message;
}
