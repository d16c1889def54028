import { systemClock } from './clock';
import { assembleLink } from './session/assemble';
import type { Link, LinkOptions } from './session/types';
import { dialHost } from './wire/client';
import { listenForGuests } from './wire/server';

/** The link over Socket.IO. It opens no socket until `host` or `join`. */
export function createLink(options: LinkOptions): Link {
  const ports = { ...options.platform, clock: options.clock ?? systemClock };
  return assembleLink(options, {
    listen: (...parameters) => listenForGuests(ports, ...parameters),
    dial: (...parameters) => dialHost(ports, ...parameters),
  });
}
