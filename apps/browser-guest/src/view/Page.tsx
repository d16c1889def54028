/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { pick } from '@/device/pickers/index.web';
import { link, sendFiles } from '../link/visit';
import { FileLists, Overview } from './Files';
import { Join } from './Join';
import { TextForm, Texts } from './Texts';
import { useObserved } from './useObserved';

export function Page(): VNode {
  const {
    peers: [host],
    state,
    redialling,
  } = useObserved(link.session);
  const isConnected = state === 'connected';
  const { retryable } = useObserved(link.transfers.summary);
  return (
    <main>
      <h1>Toolkit</h1>
      {host && (isConnected || redialling) && (
        <section class="card words padded" role="status">
          <bdi class="name">
            {isConnected ? 'Connected' : 'Reconnecting'} to {host.name}
          </bdi>
          <small>Encrypted · files stay on this page until you download them</small>
        </section>
      )}
      {/* A host that has restarted, or stopped inviting meanwhile, takes only a new code. */}
      {(!host || state === 'closed') && <Join />}
      <Overview hostName={isConnected ? host?.name : undefined} />
      {retryable > 1 && <button onClick={() => link.transfers.retryAll()}>Retry all</button>}
      <Texts />
      <FileLists />
      {host && (
        <footer>
          <TextForm hostId={host.id} />
          <div class="across">
            <button onClick={() => void pick.folder().then(sendFiles)}>Send a folder</button>
            <button onClick={() => void pick.files({ multiple: true }).then(sendFiles)}>
              Send files
            </button>
          </div>
        </footer>
      )}
    </main>
  );
}
