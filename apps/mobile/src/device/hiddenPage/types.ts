import type { Bytes } from '../files/types';

export interface JobTools {
  /** From 0 to 1. Each call also restarts the timeout. */
  progress: (fraction: number) => void;
  /** One of the bundled files that the page was given. */
  asset: (name: string) => Promise<Bytes>;
}

/** What a page can do. Inputs and results are JSON, in which a `Uint8Array` may stand anywhere. */
export type Jobs = Record<string, (input: never, tools: JobTools) => Promise<unknown>>;

export interface RunOptions {
  onProgress?: (fraction: number) => void;
  /** Rejects the job, and stops the page if it was working on it. */
  signal?: AbortSignal;
  /** How long the page may stay silent. 60 s by default. */
  timeoutMs?: number;
  /** How long the page then waits for another job before it goes. 5 s by default. */
  idleMs?: number;
}

/** Runs one job at a time. The page starts with the first, and goes when it has been idle a while. */
export type RunJob<J extends Jobs> = <Name extends keyof J & string>(
  name: Name,
  input: Parameters<J[Name]>[0],
  options?: RunOptions,
) => Promise<Awaited<ReturnType<J[Name]>>>;

/** Each returns `require('some.wasm')`. */
export type Assets = Record<string, () => number>;

export interface Job {
  name: string;
  input: unknown;
}

export type JobEvent =
  | { kind: 'progress'; fraction: number }
  | { kind: 'done'; result: unknown }
  | { kind: 'failed'; message: string; forUser: boolean };

/** The app's end of a running page. */
export interface PageLink {
  /** Resolves when there is a job. */
  take: () => Promise<Job>;
  tell: (jobEvent: JobEvent) => void;
}

/** The props of a hidden DOM component, which hands them to `useJobs`. */
export interface PageProps {
  /** A job, packed. */
  take: () => Promise<string>;
  /** An asset, in base64. */
  asset: (name: string) => Promise<string>;
  dom?: { style: object; onMessage: (event: { nativeEvent: { data: string } }) => void };
}

export const JOB_EVENT_MESSAGE = 'job-event';
