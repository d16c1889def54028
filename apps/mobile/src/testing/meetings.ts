import { World } from '@toolkit/link/testing/world';
import { MeetingDesk } from '@/runtime/connection/meetings/desk';

/** A host and its guests on a simulated Wi-Fi, each with a desk for the live modes. */
export async function gather(...guestNames: string[]) {
  const world = new World({ roundTripMs: 20 });
  const phone = (name) => {
    const device = world.device(name);
    const desk = new MeetingDesk(device.link, world.clock);
    const open = (mode, part = 'member', attach = (meeting) => meeting) =>
      desk.open(
        { mode, part },
        device.session().peers.map(({ id }) => id),
        attach,
      );
    return { ...device, desk, open };
  };
  const host = phone('Host');
  const add = async (name) => {
    const guest = phone(name);
    await world.connect(host, guest);
    await world.clock.pass(100);
    return guest;
  };
  const guests = [];
  for (const name of guestNames) guests.push(await add(name));
  return { world, clock: world.clock, host, guests, add, settle: () => world.clock.pass(100) };
}
