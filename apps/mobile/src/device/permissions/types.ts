export type PermissionKind =
  | 'camera'
  | 'microphone'
  | 'location'
  | 'notifications'
  | 'activity'
  | 'readPhotos'
  | 'addPhotos'
  | 'localNetwork';

export interface Permissions {
  /** Asks the user nothing. */
  isGranted: (kind: PermissionKind) => Promise<boolean>;
  /** Shows the system's question, if the system still will. */
  request: (kind: PermissionKind) => Promise<boolean>;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
}
