import type { Link } from '@toolkit/link';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactElement } from 'react';
import { store } from '@/core/store';
import { onDropped } from '@/device/sources/dropped';
import { useLink, useSession } from '@/runtime/connection/state';
import { send } from '@/runtime/connection/transfers/sending';
import {
  shownTransferScreensAtom,
  listedTransfersAtom,
  TRANSFER_TOOL,
} from '@/runtime/connection/transfers/state';
import { dropTexts } from '@/runtime/connection/transfers/texts';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { openConnect, openTool } from '@/runtime/navigation';
import { IconButton } from '@/ui/controls/IconButton';
import { showMenu } from '@/ui/dialogs';
import { EmptyState } from '@/ui/display/states';
import { useActive } from '@/ui/hooks/useActive';
import { List } from '@/ui/layout/List';
import { Row } from '@/ui/layout/Row';
import { attempt } from '@/ui/notices';
import { InvitationCard } from '@/widgets/connection/InvitationCard';
import { NearDevices } from '@/widgets/connection/NearDevices';
import { PairingButtons, PairingPrompt } from '@/widgets/connection/Pairing';
import { SessionRow } from '@/widgets/connection/SessionRow';
import { ToolScreen } from '@/widgets/ToolScreen';
import { RememberRow, useRememberablePeers } from '../kit/RememberRow';
import { Overview, WaitingOffers } from './Overview';
import { ListedTextRow } from './rows/ListedTextRow';
import { TransferRow } from './rows/TransferRow';
import { Outbox } from './sending/Outbox';
import { takeShared } from './sending/picking';
import { restoreTexts } from './sending/restoreTexts';
import { SendButtons } from './sending/SendButtons';

const listedIds = (): string[] => store.get(listedTransfersAtom).map(({ id }) => id);

function clearFinished(link: Link | null): void {
  link?.transfers.forget(listedIds());
  const rows = store.get(listedTransfersAtom);
  dropTexts(rows.flatMap((row) => ('text' in row && row.state !== 'sending' ? [row.id] : [])));
}

function showOptions(link: Link | null): Promise<void> {
  const { active = 0, offered = 0, retryable = 0 } = link?.transfers.summary.get() ?? {};
  return showMenu('File transfer', [
    {
      label: 'History',
      icon: 'time-outline',
      run: () => openTool(TRANSFER_TOOL, { view: 'history' }),
    },
    retryable > 0 && {
      label: 'Retry all',
      icon: 'refresh-outline',
      run: () => link?.transfers.retryAll(),
    },
    listedIds().length > active + offered && {
      label: 'Clear finished',
      detail: 'What arrived stays in the history',
      icon: 'list-outline',
      run: () => clearFinished(link),
    },
    active + offered > 0 && {
      label: 'Cancel all',
      icon: 'close-outline',
      danger: true,
      run: () => link?.transfers.cancel(listedIds()),
    },
  ]);
}

/** A share from another app arrives with an `item` of its own. */
function useHandedFiles(share: string | undefined): void {
  const isActive = useActive();
  useEffect(() => void (share && attempt(takeShared)), [share]);
  useEffect(() => {
    if (!isActive) return;
    store.set(shownTransferScreensAtom, (count) => count + 1);
    const stopListening = onDropped((dropped) => attempt(() => dropped.then(send)));
    return () => {
      store.set(shownTransferScreensAtom, (count) => count - 1);
      stopListening();
    };
  }, [isActive]);
}

function Connection({ link }: { link: Link }): ReactElement {
  const { state, peers, invitation, redialling } = useSession();
  const [peer] = useRememberablePeers();
  const isInviting = state === 'advertising';
  return (
    <>
      <SessionRow onPress={() => openConnect()}>
        {peer && peers.length === 1 && <RememberRow link={link} peer={peer} />}
        {isInviting && redialling && (
          <Row icon="qr-code-outline" title="Show the code" onPress={() => openConnect()} />
        )}
      </SessionRow>
      <NearDevices />
      <Outbox />
      {invitation && isInviting && !redialling && <InvitationCard invitation={invitation} />}
    </>
  );
}

export default function TransferScreen({ item }: ToolScreenProps): ReactElement {
  const link = useLink();
  const isPaired = useSession().peers.some(({ state }) => state !== 'closed');
  const listed = useAtomValue(listedTransfersAtom);
  useEffect(() => restoreTexts(), []);
  useHandedFiles(item);
  const frame = {
    actions: (
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => showOptions(link)} />
    ),
    footer: (
      <>
        <SendButtons isPaired={isPaired} />
        <PairingButtons />
      </>
    ),
  };

  if (!link || (!isPaired && listed.length === 0)) {
    return (
      <ToolScreen {...frame}>
        <Outbox />
        <PairingPrompt icon="swap-horizontal" />
      </ToolScreen>
    );
  }
  return (
    <ToolScreen {...frame} scroll={false}>
      <List
        records={listed}
        header={
          <>
            <Connection link={link} />
            <WaitingOffers link={link} />
            <Overview link={link} />
          </>
        }
        empty={
          <EmptyState
            icon="swap-horizontal-outline"
            title="Nothing sent yet"
            message="Choose files or text below. What the other phone offers shows here too."
          />
        }
        row={(row) =>
          'text' in row ? (
            <ListedTextRow link={link} row={row} />
          ) : (
            <TransferRow transfers={link.transfers} id={row.id} />
          )
        }
      />
    </ToolScreen>
  );
}
