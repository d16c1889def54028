// Importing a value from here loads Socket.IO. Screens take `errors`, `invitation` and `fileNames`
// from their own files, which are small.
export type * from './browsers/types';
export { createLink } from './createLink';
export type * from './devices/types';
export { LinkError, sentenceFor, type FileErrorCode, type LinkErrorCode } from './errors';
export type { Invitation } from './invitation';
export type { Observable } from './observable';
export type * from './ports';
export type * from './session/types';
export type { ReceivedText, Texts } from './texts';
export type * from './transfer/types';
