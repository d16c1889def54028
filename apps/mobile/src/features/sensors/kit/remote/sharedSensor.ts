import type { Clock } from '@toolkit/link';
import { messageOf } from '@/core/errors';
import { Retimer } from '@/core/signal/retimer';
import type { SensorSource, Timed } from '@/core/signal/source';
import { LONGEST_TEXT } from '@/runtime/connection/meetings/events';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { shareClock } from '@/runtime/connection/meetings/sharedClock';
import { packSamples } from './batches';
import * as events from './events';

const BATCH_MS = 25;
const HEARTBEAT_MS = 400;
/** With this much unconfirmed the link is down, and larger batches make its queue last longer. */
const BACKED_UP_BYTES = 64 * 1024;
const BACKED_UP_BATCH_MS = 1000;
const OUT_OF_VIEW = 'The app is not open on its screen.';

/** The end that has the sensor. It sends every sample, timed on the reader's clock. */
export class SharedSensor {
  private readonly readerNow: () => number | null;
  private source?: SensorSource<Timed>;
  private sensor?: string;
  private stream = 0;
  private retimer = new Retimer();
  private pending: Timed[] = [];
  private fault: string | null = null;
  private inForeground = true;
  private unsubscribe?: () => void;
  private cancelBatch?: () => void;
  private cancelHeartbeat?: () => void;

  constructor(
    private readonly meeting: Meeting,
    private readonly clock: Clock,
  ) {
    this.readerNow = shareClock(meeting, clock, false);
    meeting.onEnd(() => {
      this.unsubscribe?.();
      this.cancelBatch?.();
      this.cancelHeartbeat?.();
    });
    this.beat();
  }

  get offered(): SensorSource<Timed> | undefined {
    return this.meeting.state.get().ended ? undefined : this.source;
  }

  /**
   * Shares this source until the meeting ends, or another is offered. A new source of the same
   * `sensor` continues the stream, since a new stream ends the reader's recording and alert.
   */
  offer(source: SensorSource<Timed>, setup: unknown, sensor = ''): void {
    if (this.meeting.state.get().ended) return;
    const isNew = source !== this.source;
    if (sensor !== this.sensor) this.stream++;
    this.source = source;
    this.sensor = sensor;
    this.flush();
    this.meeting.send(events.offer, {
      stream: this.stream,
      onChange: source.onChange ?? false,
      range: source.range?.() ?? null,
      setup,
    });
    if (isNew) this.listen();
  }

  /** Phones stop a background app's sensors, and that silence must not pass for "unchanged". */
  setInForeground(inForeground: boolean): void {
    if (inForeground === this.inForeground) return;
    this.inForeground = inForeground;
    this.listen();
  }

  private listen(): void {
    this.unsubscribe?.();
    this.flush();
    this.pending = [];
    this.retimer = new Retimer();
    this.setFault(this.inForeground ? null : OUT_OF_VIEW);
    this.unsubscribe = this.inForeground
      ? this.source?.subscribe(this.add, (error) =>
          this.setFault(messageOf(error).slice(0, LONGEST_TEXT)),
        )
      : undefined;
  }

  private readonly add = (sample: Timed): void => {
    this.setFault(null);
    this.retimer.arrived(sample.t, this.clock.now() / 1000);
    this.pending.push(sample);
    this.cancelBatch ??= this.clock.after(this.isBackedUp() ? BACKED_UP_BATCH_MS : BATCH_MS, () =>
      this.flush(),
    );
  };

  private isBackedUp(): boolean {
    return this.meeting.members().some((peer) => peer.unconfirmed.get() > BACKED_UP_BYTES);
  }

  /** Samples wait until the reader's clock is known. */
  private flush(): void {
    this.cancelBatch?.();
    this.cancelBatch = undefined;
    const now = this.readerNow();
    if (now === null) return;
    const aheadS = (now - this.clock.now()) / 1000;
    const timed = this.pending
      .splice(0)
      .map((sample) => ({ ...sample, t: this.retimer.retime(sample.t, aheadS) }));
    for (const { layout, bytes } of packSamples(timed))
      this.meeting.send(events.samples, layout, bytes);
  }

  private setFault(fault: string | null): void {
    if (fault === this.fault) return;
    this.fault = fault;
    this.sendHeartbeat();
  }

  private beat(): void {
    this.cancelHeartbeat = this.clock.after(HEARTBEAT_MS, () => this.beat());
    if (!this.isBackedUp()) this.sendHeartbeat();
  }

  private sendHeartbeat(): void {
    this.flush();
    const now = this.readerNow();
    if (now !== null) this.meeting.send(events.heartbeat, { at: now / 1000, fault: this.fault });
  }
}
