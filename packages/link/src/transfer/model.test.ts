import fc from 'fast-check';
import { pause } from '../clock';
import { fileOf, MIB } from '../testing/files';
import { World, type Device } from '../testing/world';

const SIZES = [MIB + 5, 0, 2 * MIB + 1, 40_000, 10];
const POOL = Array.from({ length: 10 }, (_, number) =>
  fileOf(`Trip/file ${number}`, SIZES[number % SIZES.length]!),
);

/** Two devices, and the model: which files each owner has asked to send. */
class Scene {
  readonly world = new World({ bytesPerSecond: 20e6, roundTripMs: 10 });
  readonly ends = [
    this.world.device('Ann', { acceptAll: false, whenRecorded: () => pause(this.world.clock, 25) }),
    this.world.device('Ben', { acceptAll: false }),
  ];
  readonly wanted = [new Set<(typeof POOL)[0]>(), new Set<(typeof POOL)[0]>()];

  send(at: number, pick: number) {
    const busy = this.rows(at, 'outgoing').filter(({ state }) => !/done|failed/.test(state));
    const own = POOL.slice(at * 5, at * 5 + 5).filter((_, index) => pick & (1 << index));
    const files = own.filter(({ path }) => !busy.some(({ fileName }) => fileName === path));
    for (const file of files) this.wanted[at]!.add(file);
    this.ends[at]!.send(...files);
  }

  rows(at: number, direction: string) {
    return this.ends[at]!.list().filter((row) => row.direction === direction);
  }

  /** Long enough for the slowest way back to a connection, with every question answered yes. */
  async rest() {
    for (const ms of [20_000, 2000, 2000]) {
      for (const { transfers } of this.ends)
        for (const { id } of transfers.offers.get()) transfers.accept(id);
      await this.world.clock.pass(ms);
    }
  }
}

const some = ({ transfers }: Device, pick: number) =>
  transfers.ids.get().filter((_, index) => pick & (1 << (index % 5)));
const firstOffer = ({ transfers }: Device) => transfers.offers.get()[0]?.id ?? '';

type Action = (scene: Scene, end: Device, at: number, pick: number) => unknown;

const ACTIONS: Record<string, Action> = {
  send: (scene, _, at, pick) => scene.send(at, pick),
  accept: (_, end) => end.transfers.accept(firstOffer(end)),
  decline: (_, end) => end.transfers.decline(firstOffer(end)),
  cancel: (_, end, _at, pick) => end.transfers.cancel(some(end, pick)),
  retry: (_, end, _at, pick) => end.transfers.retry(some(end, pick)),
  clear: (_, end, _at, pick) => end.transfers.forget(some(end, pick)),
  restart: ({ world, ends }, end, at) => (ends[at] = world.restart(end)),
  rejoin: ({ world, ends }) => world.connect(ends[0]!, ends[1]!).catch(() => {}),
  cut: ({ world }) => world.wifi.switchOff(),
  mend: ({ world }) => world.wifi.switchOn(),
  wait: ({ world }, _end, _at, pick) => world.clock.pass([5000, 12_000, 130_000][pick % 3]!),
  damage: ({ world: { wifi } }, _end, _at, pick) => {
    wifi.tap = (bytes) => {
      bytes[(pick * 7919) % bytes.length]! ^= 0x55;
      wifi.tap = () => {};
    };
  },
};

function expectAgreement(scene: Scene) {
  for (const [at, end] of scene.ends.entries()) {
    expect(end.session().peers).toMatchObject([{ state: 'connected' }]);
    const rows = end.list();
    const count = (state) => rows.filter((row) => row.state === state).length;
    const [done, failed] = [count('done'), count('failed')];
    expect(end.transfers.summary.get()).toMatchObject({
      offered: 0,
      active: 0,
      reconnecting: 0,
      done,
      failed,
    });
    // A file that arrived, and was then sent again in vain, has a row for each time.
    expect(new Set(rows.map(({ fileName, state }) => fileName + state)).size).toBe(rows.length);

    const theirs = scene.rows(1 - at, 'incoming');
    for (const { fileName, error } of scene.rows(at, 'outgoing')) {
      const file = POOL.find(({ path }) => path === fileName)!;
      if (!error) expect(scene.ends[1 - at]!.inbox.holds(fileName, file)).toBe(true);
      const other = theirs.find((row) => row.fileName === fileName && row.canRetry);
      if (error && other) expect([fileName, other.error]).toEqual([fileName, error]);
    }
  }
}

async function expectEachRetryToWork(scene: Scene, at: number) {
  const end = scene.ends[at]!;
  const retried = end.list().filter(({ canRetry }) => canRetry);
  end.transfers.retry(retried.map(({ id }) => id));
  await scene.rest();
  expect(retried.map(({ id }) => end.transfers.get(id)?.state)).toEqual(retried.map(() => 'done'));
}

async function expectPickingAgainToFinish(scene: Scene) {
  for (const [at, end] of scene.ends.entries()) end.send(...scene.wanted[at]!);
  await scene.rest();
  for (const [at, files] of scene.wanted.entries()) {
    const { inbox, journal } = scene.ends[1 - at]!;
    const expected = [...files].map(({ path }) => `${path} done`).sort();
    const listed = (rows) => rows.map(({ fileName, state }) => `${fileName} ${state}`).sort();
    expect(listed(scene.rows(at, 'outgoing'))).toEqual(expected);
    expect(listed(scene.rows(1 - at, 'incoming'))).toEqual(expected);
    expect([...files].filter((file) => !inbox.holds(file.path, file))).toHaveLength(0);
    expect([inbox.files.size, inbox.parts.size, journal.pages]).toEqual([files.size, 0, []]);
  }
}

test('whatever users and the network do, both ends agree, and what is on offer works', async () => {
  const step = fc.tuple(
    fc.constantFrom('send', 'accept', 'accept', 'mend', ...Object.keys(ACTIONS)),
    fc.nat(1),
    fc.integer({ min: 1, max: 31 }),
    fc.constantFrom(0, 4, 12, 30, 70, 150),
  );
  const steps = fc.array(step, { maxLength: 24, size: 'max' });
  const property = fc.asyncProperty(
    steps,
    fc.boolean(),
    fc.nat(1),
    async (taken, canReopen, first) => {
      const scene = new Scene();
      const { world, ends } = scene;
      ends[first]!.journal.canReopen = canReopen;
      // So that other things happen while files are being given their names.
      Object.assign(ends[1]!.inbox, { flushNames: () => pause(world.clock, 15) });
      await world.connect(ends[0]!, ends[1]!);
      scene.send(first, 31);
      await world.clock.pass(20);
      for (const [action, at, pick, ms] of taken) {
        await ACTIONS[action]!(scene, ends[at]!, at, pick);
        await world.clock.pass(ms);
      }
      world.wifi.tap = () => {};
      world.wifi.switchOn();
      await scene.rest();
      expectAgreement(scene);
      for (const at of taken.length % 2 ? [0, 1] : [1, 0]) await expectEachRetryToWork(scene, at);
      expectAgreement(scene);
      await expectPickingAgainToFinish(scene);
      world.wifi.shutDown();
    },
  );
  const { SEED = 15, RUNS = 30 } = process.env;
  await fc.assert(property, { seed: Number(SEED), numRuns: Number(RUNS) });
}, 400_000);
