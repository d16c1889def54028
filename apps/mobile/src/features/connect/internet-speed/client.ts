import * as v from 'valibot';
import { UserError } from '@/core/errors';

/** Each resolves once all its bytes have arrived. */
export interface SpeedClient {
  ping: () => Promise<void>;
  download: (bytes: number) => Promise<void>;
  upload: (bytes: number) => Promise<void>;
}

const TIMEOUT_MS = 15_000;
const NOISE_BYTES = 2 ** 16;
const ReceiptSchema = v.pipe(v.string(), v.parseJson(), v.object({ bytes: v.number() }));

/** Bytes that a compressing link, such as a VPN, cannot shrink. */
function noise(bytes: number): BodyInit {
  const filler = new Uint8Array(bytes);
  for (let at = 0; at < Math.min(bytes, NOISE_BYTES); at++) filler[at] = Math.random() * 256;
  for (let done = NOISE_BYTES; done < bytes; done *= 2)
    filler.set(filler.subarray(0, Math.min(done, bytes - done)), done);
  // A browser copies an array for each request, but not a Blob. Phones cannot make one of bytes.
  return process.env.EXPO_OS === 'web' ? new Blob([filler]) : filler;
}

async function receipt(response: Response): Promise<number | null> {
  const parsed = v.safeParse(ReceiptSchema, await response.text());
  return parsed.success ? parsed.output.bytes : null;
}

async function bodyLength(response: Response): Promise<number> {
  const reader = response.body?.getReader();
  let bytes = 0;
  for (let part; (part = await reader?.read()) && !part.done;) bytes += part.value.length;
  return bytes;
}

/** Talks to `services/speed-test`. Every failure is a `UserError`. */
export function speedClient(
  server: string,
  stop: AbortSignal,
  timeoutMs = TIMEOUT_MS,
): SpeedClient {
  let filler = { bytes: 0, body: noise(0) };

  async function exchange(
    path: string,
    bytes: number,
    count: (response: Response) => Promise<number | null>,
    body?: BodyInit,
  ): Promise<void> {
    const request = new AbortController();
    const abort = (): void => request.abort();
    const timer = setTimeout(abort, timeoutMs);
    stop.addEventListener('abort', abort);
    if (stop.aborted) abort();
    try {
      const method = body ? 'POST' : 'GET';
      const { signal } = request;
      const response = await fetch(server + path, { method, body, signal, credentials: 'omit' });
      if (!response.ok) throw new UserError(`The server refused the test (${response.status}).`);
      if ((await count(response)) !== bytes) {
        throw new UserError('Something other than the test server answered. Check its address.');
      }
    } catch (error) {
      if (error instanceof UserError) throw error;
      throw new UserError(
        request.signal.aborted
          ? 'The server took too long to answer.'
          : 'The server could not be reached.',
      );
    } finally {
      clearTimeout(timer);
      stop.removeEventListener('abort', abort);
    }
  }

  return {
    ping: () => exchange('/ping', 0, receipt),
    // Some caches hold back a request while an identical one is under way.
    download: (bytes) => exchange(`/download?bytes=${bytes}&r=${Math.random()}`, bytes, bodyLength),
    upload(bytes) {
      if (filler.bytes !== bytes) filler = { bytes, body: noise(bytes) };
      return exchange('/upload', bytes, receipt, filler.body);
    },
  };
}
