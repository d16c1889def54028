/** How a feature defines what it sends over the link. This file loads nothing else. */
import type { GenericSchema } from 'valibot';

export interface LinkEvent<Payload> {
  /** As it is on the wire, so no two features may share one. */
  readonly name: string;
  readonly schema: GenericSchema<unknown, Payload>;
  readonly delivery: 'live' | 'reliable';
}

export type PayloadOf<Event> = Event extends LinkEvent<infer Payload> ? Payload : never;

/** Sent at once or not at all: for what a later message makes worthless, such as sound. */
export const liveEvent = <Payload>(
  name: string,
  schema: GenericSchema<unknown, Payload>,
): LinkEvent<Payload> => ({ name, schema, delivery: 'live' });

/** Arrives once and in order, after an outage if need be. */
export const reliableEvent = <Payload>(
  name: string,
  schema: GenericSchema<unknown, Payload>,
): LinkEvent<Payload> => ({ name, schema, delivery: 'reliable' });

/** The ability of a device that has a keychain, and so can remember another. */
export const CAN_REMEMBER = 'remember';

export const MAX_TEXT_LENGTH = 100_000;
