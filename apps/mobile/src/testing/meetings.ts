import { World } from '@toolkit/link/testing/world';
import { MeetingCoordinator } from '@/runtime/connection/meetings/coordinator';

/** A host and its guests on a simulated Wi-Fi, each with a coordinator for the live modes. */
export async function pairDevices(...guestNames: string[]) {
  const world = new World({ roundTripMs: 20 });
  const modes = [];
  const phone = (device) => {
    const coordinator = new MeetingCoordinator(device.link, world.clock, () => modes);
    /** Invites every peer unless told which. From then on, every phone knows the mode. */
    const open = (mode, role = 'member', attach = (meeting) => meeting, peerIds?: string[]) => {
      modes.push(mode);
      const invited = peerIds ?? device.session().peers.map(({ id }) => id);
      return coordinator.open({ mode, role }, invited, attach);
    };
    return { ...device, coordinator, open };
  };
  const host = phone(world.device('Host'));
  const add = async (name) => {
    const guest = phone(world.device(name));
    await world.connect(host, guest);
    await world.clock.pass(100);
    return guest;
  };
  const guests = [];
  for (const name of guestNames) guests.push(await add(name));
  const restart = (before) => phone(world.restart(before));
  return {
    restart,
    world,
    clock: world.clock,
    host,
    guests,
    add,
    settle: () => world.clock.pass(100),
  };
}
