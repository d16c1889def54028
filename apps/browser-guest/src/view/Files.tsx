/** @jsxImportSource preact */
import type { Transfer } from '@toolkit/link';
import type { ComponentChildren, VNode } from 'preact';
import { useState } from 'preact/hooks';
import { counted, formatBytes } from '@/core/numbers/format';
import { clearDownloaded, download, downloaded, receivedLocations } from '../files/downloads';
import { link } from '../link/visit';
import { FileRow } from './FileRow';
import { useObserved } from './useObserved';

const { transfers } = link;
const ROWS_AT_A_TIME = 50;

const percent = (fraction: number): string => `${Math.floor(100 * fraction)}%`;

/** The page's one answer: how far the files have come, and then how many are ready. */
export function Overview({ hostName }: { hostName?: string }): VNode | null {
  const { active, sent, bytes, bytesPerSecond } = useObserved(transfers.summary);
  const [packed, setPacked] = useState<number>();
  const [problem, setProblem] = useState<string>();
  useObserved(transfers.ids);

  if (active > 0) {
    const speed = bytesPerSecond > 0 ? ` · ${formatBytes(bytesPerSecond)}/s` : '';
    return (
      <section class="lead">
        <p class="reading">{percent(sent / Math.max(1, bytes))}</p>
        <small>
          {formatBytes(sent)} of {formatBytes(bytes)}
          {speed}
        </small>
      </section>
    );
  }
  const ready = receivedLocations();
  if (ready.length === 0)
    return hostName ? (
      <p class="lead">
        What {hostName} sends will show here. You can also drop files on this page.
      </p>
    ) : null;

  function downloadAll(): void {
    setPacked(0);
    setProblem(undefined);
    download(ready, setPacked)
      .catch(() => setProblem('The browser could not pack them. Download them one at a time.'))
      .finally(() => setPacked(undefined));
  }

  return (
    <section class="lead">
      <p class="large">{counted(ready.length, 'file')} received</p>
      <button class="primary" disabled={packed !== undefined} onClick={downloadAll}>
        {packed === undefined ? 'Download all' : `Packing ${percent(packed)}`}
      </button>
      <p role="alert" class="danger">
        {problem}
      </p>
    </section>
  );
}

function FileList({
  title,
  direction,
  children,
}: {
  title: string;
  direction: Transfer['direction'];
  children?: ComponentChildren;
}): VNode | null {
  const ids = useObserved(transfers.ids).filter((id) => transfers.get(id)?.direction === direction);
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (ids.length === 0) return null;
  return (
    <section>
      <header>
        <h2>{title}</h2>
        {children}
      </header>
      <ul class="card">
        {ids.slice(0, shown).map((id) => (
          <FileRow key={id} id={id} />
        ))}
      </ul>
      {ids.length > shown && (
        <button onClick={() => setShown(4 * shown)}>Show more of {ids.length}</button>
      )}
    </section>
  );
}

export function FileLists(): VNode {
  const anyDownloaded = useObserved(downloaded).size > 0;
  return (
    <>
      <FileList title="Sent" direction="outgoing" />
      <FileList title="Received" direction="incoming">
        {anyDownloaded && (
          <button class="pill" onClick={clearDownloaded}>
            Clear downloaded
          </button>
        )}
      </FileList>
    </>
  );
}
