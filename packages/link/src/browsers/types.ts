import type { Invitation } from '../invitation';
import type { Observable } from '../observable';

/** The one page that a host serves. */
export interface GuestPage {
  gzippedHtml: Uint8Array;
  /** Its Content-Security-Policy, to which the host adds its own address as the one to connect to. */
  policy: string;
}

/** A browser that has given the right code. */
export interface Visitor {
  readonly id: string;
  readonly name: string;
}

export interface BrowserInvitation extends Invitation {
  /** Too many wrong codes. Inviting again starts afresh. */
  readonly isPaused: boolean;
}

/** Guests with no app. They exchange files and text only, and are never remembered. */
export interface Browsers {
  /** Null until `invite`, after `stop`, and after ten idle minutes. Its code cannot pair an app. */
  readonly invitation: Observable<BrowserInvitation | null>;
  /** Those that wait for the owner's answer. */
  readonly visitors: Observable<readonly Visitor[]>;
  /** Serves the page on the port that `Link.host` opened. Throws `cannot-host` without one. */
  invite(page: GuestPage): void;
  answer(visitorId: string, isAdmitted: boolean): void;
  /** Stops serving, and disconnects every browser. */
  stop(): void;
}
