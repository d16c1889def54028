import { serveMedia } from '@/device/mediaServer';
import { expectSame, type Defer } from '../runChecks';

const CONTENT = new TextEncoder().encode('Phone check');

export async function checkMediaServer(defer: Defer): Promise<string> {
  const serving = new AbortController();
  defer(() => serving.abort());
  const read = async (offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> =>
    CONTENT.slice(offset, offset + length);
  const url = await serveMedia?.({ name: 'check.txt', size: CONTENT.length, read }, serving.signal);
  const response = await fetch(String(url), { headers: { Range: 'bytes=6-' } });
  expectSame('A range', await response.text(), 'check');
  return 'Read a range over loopback';
}
