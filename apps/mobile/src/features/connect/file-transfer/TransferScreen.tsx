import type { Link } from '@toolkit/link';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import type { LocalFile } from '@/device/files/types';
import { pick } from '@/device/pickers';
import { sendFiles } from '@/runtime/connection/sending';
import { listedTransfersAtom, useLink, useSession } from '@/runtime/connection/state';
import { openConnect, openTool } from '@/runtime/navigation';
import { ToolScreen } from '@/widgets/ToolScreen';
import { Button } from '@/ui/controls/Button';
import { showMenu } from '@/ui/dialogs';
import { IconButton } from '@/ui/controls/IconButton';
import { Across } from '@/ui/layout';
import { List } from '@/ui/layout/List';
import { EmptyState } from '@/ui/display/states';
import { PairingButtons, PairingPrompt } from '@/widgets/connection/Pairing';
import { SessionRow } from '@/widgets/connection/SessionRow';
import { Overview, WaitingOffers } from './Overview';
import { TransferRow } from './TransferRow';

function SendButtons({ link }: { link: Link }): ReactElement {
  const send = async (picking: Promise<LocalFile[]>): Promise<boolean> =>
    sendFiles(link, await picking);
  return (
    <Across>
      <Button grow icon="folder-outline" label="Folder" onPress={() => send(pick.folder())} />
      <Button
        grow
        icon="images-outline"
        label="Photos"
        onPress={() => send(pick.photos({ videos: true, multiple: true }))}
      />
      <Button
        grow
        kind="primary"
        icon="add"
        label="Files"
        onPress={() => send(pick.files({ multiple: true }))}
      />
    </Across>
  );
}

function showOptions(link: Link | null, listed: readonly { id: string }[]): Promise<void> {
  const ids = listed.map(({ id }) => id);
  const { active = 0, offered = 0, done = 0, failed = 0 } = link?.transfers.summary.get() ?? {};
  return showMenu('File transfer', [
    {
      label: 'History',
      icon: 'time-outline',
      run: () => openTool('file-transfer', { view: 'history' }),
    },
    failed > 0 && {
      label: 'Retry all',
      icon: 'refresh-outline',
      run: () => link?.transfers.retryAll(),
    },
    done + failed > 0 && {
      label: 'Clear finished',
      detail: 'Verified files stay in the history',
      icon: 'list-outline',
      run: () => link?.transfers.forget(ids),
    },
    active + offered > 0 && {
      label: 'Cancel all',
      icon: 'close-outline',
      danger: true,
      run: () => link?.transfers.cancel(ids),
    },
  ]);
}

export default function TransferScreen(): ReactElement {
  const link = useLink();
  const { state, peers } = useSession();
  const listed = useAtomValue(listedTransfersAtom);
  const paired = peers.length > 0 && state !== 'closed';
  const actions = (
    <IconButton icon="ellipsis-horizontal" label="More" onPress={() => showOptions(link, listed)} />
  );

  if (!link || (!paired && listed.length === 0)) {
    return (
      <ToolScreen actions={actions} footer={<PairingButtons />}>
        <PairingPrompt icon="swap-horizontal" title="File transfer" />
      </ToolScreen>
    );
  }
  return (
    <ToolScreen
      scroll={false}
      actions={actions}
      footer={paired ? <SendButtons link={link} /> : <PairingButtons />}
    >
      <List
        records={listed}
        header={
          <>
            <SessionRow onPress={() => openConnect()} />
            <WaitingOffers link={link} />
            {listed.length > 0 && <Overview link={link} />}
          </>
        }
        empty={
          <EmptyState
            icon="swap-horizontal-outline"
            title="Nothing sent yet"
            message="Choose files below. What the other phone offers shows here too."
          />
        }
        row={({ id }) => <TransferRow transfers={link.transfers} id={id} />}
      />
    </ToolScreen>
  );
}
