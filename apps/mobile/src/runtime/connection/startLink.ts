import { createLink, type Link } from '@toolkit/link';
import { systemClock } from '@toolkit/link/clock';
import { store } from '@/core/store';
import { keepRunning } from '@/device/background';
import type { LocalFile } from '@/device/files/types';
import { keepAwake } from '@/device/keepAwake';
import { linkPlatform } from '@/device/link';
import { notify } from '@/ui/notices';
import { beginActivity } from '../activities';
import { deviceName } from '../deviceName';
import { openTool } from '../navigation';
import { sendToPhoneAtom } from '../share';
import { keepHistory, keepTransferList } from './history';
import { createInbox } from './inbox';
import { MeetingCoordinator } from './meetings/coordinator';
import { liveModesAtom } from './meetings/modes';
import { askAboutInvites } from './meetings/prompts';
import { askAboutOffers, receivingTarget } from './receiving';
import { sendFiles } from './sending';
import { linkAtom } from './state';

const TOOL = 'file-transfer';

function offerInShareMenu(link: Link): void {
  async function send(sources: LocalFile[]): Promise<void> {
    if (await sendFiles(link, sources))
      notify('Offered to the other phone', { label: 'View', run: () => openTool(TOOL) });
  }
  link.session.subscribe(() =>
    store.set(sendToPhoneAtom, link.session.get().state === 'connected' ? { send } : null),
  );
}

function stayAliveWhileBusy({ transfers: { summary } }: Link): void {
  let holds: (() => void)[] = [];
  summary.subscribe(() => {
    const { active, offered } = summary.get();
    const busy = active + offered > 0;
    if (busy === holds.length > 0) return;
    for (const release of holds) release();
    holds = busy
      ? [
          keepRunning(),
          keepAwake(),
          beginActivity({ label: 'Transferring files', icon: 'swap-horizontal', tool: TOOL }),
        ]
      : [];
  });
}

export const link = createLink({
  platform: linkPlatform,
  inbox: createInbox('parts', receivingTarget),
  deviceName,
});

for (const attach of [
  keepTransferList,
  keepHistory,
  askAboutOffers,
  offerInShareMenu,
  stayAliveWhileBusy,
])
  attach(link);
askAboutInvites(new MeetingCoordinator(link, systemClock, () => store.get(liveModesAtom)));
store.set(linkAtom, link);
