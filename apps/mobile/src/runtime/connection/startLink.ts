import { createLink, type Link } from '@toolkit/link';
import { systemClock } from '@toolkit/link/clock';
import { store } from '@/core/store';
import { keepRunning } from '@/device/background';
import { keepAwake } from '@/device/keepAwake';
import { linkPlatform } from '@/device/link';
import { loadLate } from '@/device/loadLate';
import { PARTS_FOLDER } from '@/device/received/privateTarget';
import { withWriteAheadLog } from '@/device/received/writeAheadLog';
import { report } from '@/device/report';
import { beginActivity } from '../activities';
import { deviceName } from '../deviceName';
import { chosenDeviceName } from '../settings';
import { toolsAtom } from '../tools';
import { createInbox } from './inbox';
import { openKeychain } from './keychain';
import { MeetingCoordinator } from './meetings/coordinator';
import { liveModesAtom } from './meetings/modes';
import { askAboutInvites } from './meetings/prompts';
import { askAboutRemembering, standByWhileOpen } from './remembering';
import { linkAtom } from './state';
import { stayReachable } from './stayReachable';
import { announceArrivals } from './transfers/arrivals';
import {
  findInGallery,
  keepHistory,
  keepTransferList,
  whenHistorySaved,
} from './transfers/history';
import { openJournal } from './transfers/journal';
import { askAboutOffers, receivingTarget } from './transfers/receiving';
import { recoverReceivedFiles } from './transfers/recovery';
import { noteConnectedPeers, offerInShareMenu, sendOutboxOnPairing } from './transfers/sending';
import { receiveTexts, resumeTexts } from './transfers/texts';

export { createLink, linkPlatform };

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
          beginActivity({
            label: 'Transferring files',
            icon: 'swap-horizontal',
            tool: 'file-transfer',
          }),
        ]
      : [];
  });
}

/** Where storage cannot be read, the link still works, and remembers nothing. */
const orNothing = <T>(opening: Promise<T>): Promise<T | undefined> =>
  opening.catch((error: unknown) => void report(error));

export async function startLink(): Promise<Link> {
  const [keychain, journal] = await Promise.all([
    orNothing(openKeychain()),
    orNothing(openJournal()),
  ]);
  const inbox = withWriteAheadLog(
    createInbox(PARTS_FOLDER, receivingTarget),
    recoverReceivedFiles(),
  );
  const link = createLink({
    platform: linkPlatform,
    inbox: { ...inbox, findElsewhere: findInGallery },
    whenRecorded: whenHistorySaved,
    deviceName,
    keychain,
    journal,
  });
  for (const attach of [
    keepTransferList,
    keepHistory,
    announceArrivals,
    askAboutOffers,
    askAboutRemembering,
    receiveTexts,
    noteConnectedPeers,
    offerInShareMenu,
    stayAliveWhileBusy,
    stayReachable,
  ])
    attach(link);
  askAboutInvites(new MeetingCoordinator(link, systemClock, () => store.get(liveModesAtom)));
  chosenDeviceName.subscribe(() => link.announceProfile());
  const hooks = store.get(toolsAtom).map(async ({ onLink }) => loadLate(() => onLink?.(link)));
  await Promise.all(hooks.map((hook) => hook.catch(report)));
  store.set(linkAtom, link);
  link.restore();
  sendOutboxOnPairing(link);
  standByWhileOpen(link);
  await resumeTexts(link).catch(report);
  return link;
}
