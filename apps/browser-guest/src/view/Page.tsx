/** @jsxImportSource preact */
import type { VNode } from 'preact';
import { pick } from '@/device/pickers/index.web';
import { link, sendFiles } from '../link/visit';
import { FileLists, Overview } from './Files';
import { Join } from './Join';
import { TextForm, Texts } from './Texts';
import { useObserved } from './useObserved';

export function Page(): VNode {
  const [host] = useObserved(link.session).peers;
  const { retryable } = useObserved(link.transfers.summary);
  return (
    <main>
      <h1>Toolkit</h1>
      {host ? (
        <section class="card words padded" role="status">
          <bdi class="name">
            {host.state === 'connected' ? 'Connected' : 'Reconnecting'} to {host.name}
          </bdi>
          <small>Encrypted · files stay on this page until you download them</small>
        </section>
      ) : (
        <Join />
      )}
      <Overview hostName={host?.name} />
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
