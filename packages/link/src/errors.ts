/** Causes that one end tells the other, so that both show the same sentence for a file. */
const fileSentences = {
  declined: 'The receiver declined this file.',
  cancelled: 'The transfer was cancelled.',
  'no-space': 'The receiving device is out of space. Free some, then retry.',
  'read-only': 'The receiving device is not allowed to write in its folder.',
  'write-failed': 'The receiving device could not save this file.',
  'source-changed': 'The file changed while it was being sent. Retry to send it as it is now.',
  'source-gone': 'The file was moved or deleted, or can no longer be read.',
  'bad-name': 'This file’s name or path cannot be saved safely.',
  damaged: 'The file did not match its checksum. Retry to send it again.',
  'no-answer': 'The receiving device stopped saving this file. Retry to carry on.',
  'too-many': 'Too many files are waiting. Retry once those are done, up to 100,000 at a time.',
  'link-lost': 'The connection was lost. It carries on once both devices are on the same Wi-Fi.',
  'pick-again': 'Pick it again to carry on.',
  restarted: 'The sender’s app was restarted. Send the file again to carry on.',
  withdrawn: 'The sender no longer offers this file.',
  other: 'The other device could not finish this file.',
  'peer-left': 'The connection has ended. Connect and send the file again to carry on.',
} as const;

const sentences = {
  ...fileSentences,
  'wrong-code': 'Code not recognised',
  unreachable:
    'Could not reach the host. Put both devices on the same Wi-Fi, turn off any VPN, or use one phone’s hotspot.',
  version: 'The two devices run different versions of the app. Update both, then try again.',
  full: 'This host already has 8 guests.',
  paused:
    'The host stopped pairing after too many wrong codes. Its owner can allow it again, or you can try in an hour.',
  waiting: 'The host has not let this browser in yet.',
  'not-admitted': 'The host did not let this browser in.',
  removed: 'The host removed this device.',
  left: 'The other device ended the connection.',
  replaced: 'This device connected again from another window or command.',
  silent: 'The other device stopped answering.',
  protocol: 'The other device sent something unexpected, so the connection was closed.',
  'not-local': 'That address is not on a local network.',
  'bad-address': 'Type the address as the host shows it, such as 192.168.1.20:40123.',
  'bad-link': 'This is not a Phone Toolkit invitation.',
  'cannot-host': 'Could not start hosting. Check that the app may use the local network.',
  'not-near': 'That device did not answer. Open Toolkit on it, on the same Wi-Fi.',
  'too-many-devices': 'Up to 30 devices can be remembered. Forget one first.',
  'long-text': 'A text can have up to 100,000 characters. Send a longer one as a file.',
  'text-lost': 'The connection ended before the text arrived.',
  abandoned: 'Connecting was cancelled.',
} as const;

export type FileErrorCode = keyof typeof fileSentences;
export type LinkErrorCode = keyof typeof sentences;

export const fileErrorCodes = Object.keys(fileSentences) as FileErrorCode[];

export const sentenceFor = (code: LinkErrorCode): string => sentences[code];

/** Its message is a sentence to show as it is. */
export class LinkError extends Error {
  override readonly name = 'LinkError';

  constructor(
    readonly code: LinkErrorCode,
    cause?: unknown,
  ) {
    super(sentences[code], { cause });
  }
}
