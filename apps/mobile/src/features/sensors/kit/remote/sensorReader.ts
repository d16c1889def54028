import type { Clock, Peer } from '@toolkit/link';
import type { PayloadOf } from '@toolkit/link/events';
import { ObservableValue } from '@toolkit/link/observable';
import { Cancelled } from '@/core/async';
import { UserError } from '@/core/errors';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { shareClock } from '@/runtime/connection/meetings/sharedClock';
import { unpackSamples } from './batches';
import * as events from './events';
import { RemoteSource } from './remoteSource';

export interface RemotePhone {
  id: string;
  name: string;
  stream: number;
  source: RemoteSource;
  /** As that phone's meter gave it, unchecked. */
  setup: unknown;
}

/** The end that shows the readings: of one phone, while it may record several. */
export class SensorReader {
  /** The phone on screen stays listed after it has left, so that the meter never changes phone by itself. */
  readonly state = new ObservableValue<{ phones: RemotePhone[]; shownId?: string }>({ phones: [] });

  constructor(
    meeting: Meeting,
    private readonly clock: Clock,
  ) {
    shareClock(meeting, clock, true);
    meeting.on(events.offer, (offer, _, peer) => this.onOffer(offer, peer));
    meeting.on(events.samples, (layout, bytes, { id }) =>
      this.phone(id)?.source.add(unpackSamples(layout, bytes)),
    );
    meeting.on(events.heartbeat, ({ at, fault }, _, { id }) =>
      this.phone(id)?.source.advance(at, fault),
    );
    meeting.onLeave(({ id }) =>
      this.phone(id)?.source.fail(new UserError(meeting.state.get().note ?? '')),
    );
    meeting.onEnd(() => {
      const isOwnChoice = !this.shown?.source.hasFailed;
      for (const { source } of this.state.get().phones) source.fail(new Cancelled());
      if (isOwnChoice) this.state.set({ phones: [] });
    });
  }

  get shown(): RemotePhone | undefined {
    return this.phone(this.state.get().shownId);
  }

  private phone(id: string | undefined): RemotePhone | undefined {
    return this.state.get().phones.find((phone) => phone.id === id);
  }

  private onOffer(
    { stream, onChange, range, setup }: PayloadOf<typeof events.offer>,
    peer: Peer,
  ): void {
    const { id, name } = peer.status.get();
    const known = this.phone(id);
    const isSame = known?.stream === stream && !known.source.hasFailed;
    const isNewcomer = !known || known.source.hasFailed;
    const source = isSame
      ? known.source
      : new RemoteSource(this.clock, name, onChange, () => range);
    if (!isSame) known?.source.fail(new UserError(`${name} changed its sensor.`));
    const { phones, shownId } = this.state.get();
    this.state.set({
      phones: [...phones.filter((phone) => phone !== known), { id, name, stream, source, setup }],
      shownId: isNewcomer ? id : shownId,
    });
  }
}
