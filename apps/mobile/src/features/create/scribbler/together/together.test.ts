import fc from 'fast-check';
import { files } from '@/device/files';
import { pairDevices } from '@/testing/meetings';
import { editorOf } from '../../kit/editor/DrawingEditor';
import { makeMark } from '../../kit/ink/mark';
import { blank, curve, line, PEN, testEditor, textOf } from '../../kit/testing/testEditor';
import { want } from './events';
import { drawTogetherMode } from './mode';
import { SharedDrawing } from './SharedDrawing';

/** Puts a phone in the meeting, with its own drawing or else a copy of what it is offered. */
function join(phone, hands = testEditor(), sharedId?: string) {
  const { drawing } = hands.editor;
  drawing.note({ sharedId });
  const copy = sharedId ? blank('scribble') : drawing;
  const copies = {
    open: async (offer) => (copy.note({ sharedId: offer.sharedId }), copy),
    keep: jest.fn(),
  };
  return phone.open(drawTogetherMode, 'member', (meeting) => {
    const shared = new SharedDrawing(meeting, sharedId ? drawing : undefined, copies);
    return {
      ...hands,
      meeting,
      copy,
      kept: copies.keep,
      presence: shared.presence.get,
      text: () => textOf(drawing.sketch.content.get()),
    };
  });
}

/** Ann, a guest, shares her drawing with the host and Ben. */
async function threeTogether(annsHands = testEditor()) {
  const pairing = await pairDevices('Ann', 'Ben');
  const ann = join(pairing.guests[0], annsHands, 'one');
  const [host, ben] = [join(pairing.host), join(pairing.guests[1])];
  await pairing.clock.pass(2000);
  return { ...pairing, phones: pairing.guests, ann, host, ben };
}

test('three devices draw, erase, move and undo at once, through outages, and end the same', async () => {
  const place = fc.integer({ min: 150, max: 250 });
  const path = fc.array(fc.record({ x: place, y: place }), { minLength: 2, maxLength: 4 });
  const using =
    (tool) =>
    ({ editor, draw }, points) => (editor.pickUp(tool), editor.selection.set([]), draw(points));
  const actions = [
    using(PEN),
    using(PEN),
    using({ kind: 'eraser', size: 20, wholeStrokes: false }),
    using({ kind: 'eraser', size: 20, wholeStrokes: true }),
    ({ editor, draw }, points) => (editor.selection.set(editor.marks().slice(-3)), draw(points)),
    ({ editor }) => editor.undo(),
    ({ editor }) => editor.redo(),
    ({ editor }, [{ x }]) => editor.sketch.arrange({ paper: x % 2 ? 'dark' : 'lined' }),
  ];
  const step = fc.record({
    who: fc.nat(2),
    act: fc.constantFrom(...actions),
    path,
    waitMs: fc.constantFrom(0, 0, 0, 5, 15, 200, 12_000),
    wifi: fc.constantFrom('switchOn', 'switchOff', null, null, null),
  });
  let marks = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), async (steps) => {
      const { world, clock, ann, host, ben } = await threeTogether();
      for (const { who, act, path: points, waitMs, wifi } of steps) {
        if (wifi) world.wifi[wifi]();
        act([ann, host, ben][who], points);
        await clock.pass(waitMs);
      }
      world.wifi.switchOn();
      await clock.pass(30_000);
      expect([ann.text(), ben.text()]).toEqual([host.text(), host.text()]);
      marks += host.marks().length;
      for (const each of [ann, host, ben]) each.meeting.end();
    }),
    { seed: 17, numRuns: 12, endOnFailure: true },
  );
  expect(marks).toBeGreaterThan(24);
}, 90_000);

test("a stroke shows with its name as it is drawn, and undo takes back only one's own work", async () => {
  const { ann, ben, host, settle } = await threeTogether();
  ann.press(line(50, 50, 150, 50));
  await new Promise((resolve) => setTimeout(resolve, 20));
  await settle();
  const person = ben
    .presence()
    .people.get()
    .find(({ name }) => name === 'Ann');
  expect(person.wet.get().tip.box).toEqual(ann.editor.wet.get().tip.box);
  ann.send('up', { x: 150, y: 50 });
  ann.draw(line(50, 100, 150, 100));
  await settle();
  expect(person.wet.get()).toBeNull();
  ben.editor.selection.set(ben.marks().slice(-1));
  ben.draw(line(100, 100, 100, 300));
  host.draw(line(50, 200, 150, 200));
  await settle();
  ann.editor.undo();
  await settle();
  expect([50, 100, 200, 300].map((y) => host.inkAt(100, y))).toEqual([false, false, true, true]);
  expect(ann.editor.sketch.canUndo.get()).toBe(false);
});

test('a view is followed until the follower touches the paper', async () => {
  const { ann, ben, settle } = await threeTogether();
  const pan = async () => (
    ann.editor.drag({ x: 0, y: 0 }, { x: 300, y: 0 }, 2),
    ann.editor.putDown(),
    settle()
  );
  ben.presence().follow(
    ben
      .presence()
      .people.get()
      .find(({ name }) => name === 'Ann').id,
  );
  await pan();
  const followed = ben.editor.camera.get();
  expect(followed).toEqual(ann.editor.camera.get());
  ben.draw([{ x: 9, y: 9 }]);
  await pan();
  expect(ben.editor.camera.get()).toBe(followed);
});

test("a view that arrives before the joiner's canvas is laid out is the one that it shows", async () => {
  const { host, guests, clock } = await pairDevices('Ann');
  const leader = join(host, testEditor(), 'one').editor;
  leader.drag({ x: 0, y: 0 }, { x: 300, y: 0 }, 2);
  leader.putDown();
  const { editor } = join(guests[0], { editor: editorOf(blank('scribble')) } as any);
  await clock.pass(2000);
  editor.resize({ width: 400, height: 400 });
  editor.putDown();
  expect(editor.camera.get()).toEqual(leader.camera.get());
});

test('a late joiner gets a large drawing with its photo, and nobody gets any other file', async () => {
  const hands = testEditor();
  const { folder, sketch } = hands.editor.drawing;
  const photo = Uint8Array.from({ length: 1_200_000 }, (_, at) => at % 251);
  await files.write(`${folder}/photo-a.jpg`, photo);
  await files.write(`${folder}/photo-removed.jpg`, 'private');
  const spine = curve(100_000, (share) => ({ x: Math.round(share * 1e9), y: 0, r: 100, t: 0 }));
  sketch.edit({
    setup: { photo: { file: 'photo-a.jpg', box: { left: 0, top: 0, right: 9, bottom: 9 } } },
    add: [makeMark({ order: 0, frame: 0, color: '#000000', highlight: false, spine })],
  });
  const { add, clock, ann, host } = await threeTogether(hands);
  const late = join(await add('Cat'));
  await clock.pass(5000);
  expect(late.text() === ann.text()).toBe(true);
  expect(Buffer.compare(await files.read(`${late.copy.folder}/photo-a.jpg`), photo)).toBe(0);
  expect(late.copy.awaitedFiles.get()).toEqual([]);

  const read = jest.spyOn(files, 'read');
  for (const file of ['photo-removed.jpg', 'marks.jsonl', '../../vault/secret.json'])
    host.meeting.send(want, { file, offset: 0 });
  await clock.pass(500);
  expect(read).not.toHaveBeenCalled();
});

test('copies that were changed apart merge another day, and one about to lose ink is kept first', async () => {
  const before = await threeTogether();
  before.ann.draw(line(50, 50, 150, 50));
  await before.settle();
  before.host.meeting.end();
  await before.settle();
  before.ann.editor.clear();
  before.host.draw(line(50, 200, 150, 200));

  const { host: phone, guests, clock } = await pairDevices(...'ABCDEFGH');
  const host = join(phone, before.host, 'one');
  const [ann, ...others] = guests.map((guest, at) =>
    join(guest, at === 0 ? before.ann : undefined),
  );
  await clock.pass(2000);
  for (const each of [host, ann, ...others])
    expect([each.inkAt(99, 50), each.inkAt(99, 200)]).toEqual([false, true]);
  expect([host, ann].map(({ kept }) => kept.mock.calls.length)).toEqual([1, 0]);
  expect(ann.presence().people.get()).toHaveLength(8);
});

test("when two invite each other at once, the guest's own drawing stays private", async () => {
  const { host, guests, clock } = await pairDevices('Ann');
  const [hosts, anns] = [testEditor(), testEditor()];
  hosts.draw(line(50, 50, 150, 50));
  anns.draw(line(50, 200, 150, 200));
  const [first, second] = [join(host, hosts, 'one'), join(guests[0], anns, 'two')];
  await clock.pass(500);
  expect([hosts.marks().length, anns.marks().length]).toEqual([1, 1]);
  expect(textOf(second.copy.sketch.content.get())).toBe(first.text());
});
