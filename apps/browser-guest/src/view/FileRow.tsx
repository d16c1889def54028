/** @jsxImportSource preact */
import type { Transfer } from '@toolkit/link';
import { sentenceFor } from '@toolkit/link/errors';
import type { VNode } from 'preact';
import { useEffect, useMemo, useState } from 'preact/hooks';
import { formatBytes } from '@/core/numbers/format';
import { MOST_BYTES } from '../files/blobInbox';
import { download, downloaded } from '../files/downloads';
import { inbox, link } from '../link/visit';
import { useObserved } from './useObserved';

const { transfers } = link;
/** Not SVG, which is markup. */
const PICTURE = /\.(jpe?g|png|gif|webp|avif|hei[cf]|bmp)$/i;
const LARGEST_PICTURE = 40e6;

function Thumbnail({ transfer: { fileName, location, bytes } }: { transfer: Transfer }): VNode {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const file = inbox.fileAt(location ?? '');
    if (!file || !PICTURE.test(file.name) || bytes > LARGEST_PICTURE) return undefined;
    // Browsers tell picture formats by their bytes. The type keeps it a picture in a tab of its own.
    const made = URL.createObjectURL(file.slice(0, bytes, 'image/png'));
    setUrl(made);
    return () => URL.revokeObjectURL(made);
  }, [location, bytes]);
  if (url)
    return (
      <img
        class="thumbnail"
        alt=""
        src={url}
        loading="lazy"
        decoding="async"
        onError={() => setUrl(undefined)}
      />
    );
  return (
    <span class="thumbnail" aria-hidden>
      {/\.(\w{1,4})$/.exec(fileName)?.[1]}
    </span>
  );
}

function failureOf({ error, direction, bytes }: Transfer): string | undefined {
  if (error !== 'no-space' || direction === 'outgoing')
    return error ? sentenceFor(error) : undefined;
  const limit = `A browser can hold ${formatBytes(MOST_BYTES)} at a time.`;
  return bytes > MOST_BYTES
    ? `${limit} This file needs the app.`
    : `${limit} Download and clear what has arrived, then retry.`;
}

function statusOf(
  { state, direction, sent, bytes, isPeerAway, isFolder }: Transfer,
  isDownloaded: boolean,
): string {
  const size = isFolder ? 'Empty folder' : formatBytes(bytes);
  if (state === 'done')
    return direction === 'outgoing'
      ? `Sent · ${size}`
      : isDownloaded
        ? `Downloaded · ${size}`
        : size;
  if (isPeerAway) return `Reconnecting · ${formatBytes(sent)} of ${size}`;
  if (state === 'offered' && direction === 'outgoing')
    return `Waiting for the host to accept · ${size}`;
  return state === 'sending' ? `${formatBytes(sent)} of ${size}` : `Queued · ${size}`;
}

function actionOf({
  id,
  state,
  location,
  canRetry,
  isFolder,
  direction,
  bytes,
}: Transfer): [string, () => unknown] | null {
  if (state === 'done')
    return location && !isFolder ? ['Download', () => download([location])] : null;
  if (state !== 'failed') return ['Cancel', () => transfers.cancel([id])];
  const fits = direction === 'outgoing' || bytes <= MOST_BYTES;
  return canRetry && fits ? ['Retry', () => transfers.retry([id])] : null;
}

export function FileRow({ id }: { id: string }): VNode | null {
  const transfer = useObserved(
    useMemo(
      () => ({
        get: () => transfers.get(id),
        subscribe: (listener: () => void) => transfers.watch(id, listener),
      }),
      [id],
    ),
  );
  const saved = useObserved(downloaded);
  if (!transfer) return null;
  const { fileName, state, sent, bytes, location } = transfer;
  const [failure, action] = [failureOf(transfer), actionOf(transfer)];
  return (
    <li>
      <Thumbnail transfer={transfer} />
      <div class="words">
        <bdi class="name">{fileName}</bdi>
        <small class={failure && 'danger'}>
          {failure ?? statusOf(transfer, saved.has(location ?? ''))}
        </small>
        {state === 'sending' && <progress aria-label={fileName} value={sent} max={bytes} />}
      </div>
      {action && (
        <button class="pill" aria-label={`${action[0]} ${fileName}`} onClick={action[1]}>
          {action[0]}
        </button>
      )}
    </li>
  );
}
