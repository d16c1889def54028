import type { Inbox } from '@toolkit/link';

/** A phone flushes its files and their names, so it needs no log. */
export const withWriteAheadLog: (inbox: Inbox, replayed: Promise<void>) => Inbox = (inbox) => inbox;

export const hasLoggedFiles = async (): Promise<boolean> => false;

/** Writes again those of the last launch's logged files that a power cut lost or damaged. */
export const replayLog: (isWanted: (path: string) => boolean) => Promise<void> = async () => {};
