import { VirtualClock } from '../testing/virtualClock';
import { TransferList } from './transferList';

test.each([
  [null, 'track', 0],
  ['track', null, 1],
])(
  'the summary stays right when a peer changes a purpose from %j to %j',
  (purpose, next, failed) => {
    const list = new TransferList('list', new VirtualClock());
    const file = { fileName: 'a.txt', bytes: 1, isFolder: false, source: null };
    const peer = { id: 'a', name: 'Guest', state: 'connected', abilities: [] } as const;
    const id = list.add(peer, { ...file, direction: 'incoming', purpose });
    list.update(id, { purpose: next });
    list.update(id, { state: 'failed' });
    list.announce();
    expect(list.tally.summary.get()).toMatchObject({ offered: 0, active: 0, failed });
  },
);
