import type { Link } from '@toolkit/link';
import type { ReactElement } from 'react';
import { useSession } from '@/runtime/connection/state';
import { send } from '@/runtime/connection/transfers/sending';
import type { ListedText } from '@/runtime/connection/transfers/state';
import { dropTexts } from '@/runtime/connection/transfers/texts';
import { IconButton } from '@/ui/controls/IconButton';
import type { MenuItem } from '@/ui/dialogs';
import { notify } from '@/ui/notices';
import { TextRow } from './TextRow';
import { withVerdict } from './withVerdict';

function sendAgain({ id, text }: ListedText): MenuItem {
  function run(): Promise<void> {
    dropTexts([id]);
    return send({ files: [], texts: [text] });
  }
  return { label: 'Send again', icon: 'send-outline', run };
}

export function ListedTextRow({ link, row }: { link: Link; row: ListedText }): ReactElement {
  const { id, peerId, text, direction, state } = row;
  const peer = useSession().peers.find((each) => each.id === peerId);
  const name = peer?.name ?? row.peerName;

  function withdraw(): void {
    if (!link.texts.withdraw(peerId, id)) notify('It has left already, and may still arrive');
  }

  if (state === 'done')
    return (
      <TextRow text={text} subtitle={`${direction === 'incoming' ? 'From' : 'Sent to'} ${name}`} />
    );
  if (state === 'failed') {
    const subtitle = withVerdict(
      'Failed',
      'danger',
      `It did not reach ${name}. Tap to send it again.`,
    );
    return <TextRow text={text} subtitle={subtitle} more={sendAgain(row)} />;
  }
  return (
    <TextRow
      text={text}
      subtitle={peer?.state === 'connected' ? `Sending to ${name}` : `It goes once ${name} is back`}
      action={<IconButton look="bare" icon="close" label="Cancel this text" onPress={withdraw} />}
    />
  );
}
