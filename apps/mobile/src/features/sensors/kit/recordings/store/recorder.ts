import { onOwnClock } from '@/core/signal/retimer';
import { secondsNow, type SensorSource, type Timed } from '@/core/signal/source';
import { notify, notifyError } from '@/ui/notices';
import type { Recording, RecordingFormat } from './recording.records';
import { RecordingWriter } from './writer';

export interface RecordingPlan<S extends Timed> {
  format: RecordingFormat;
  /** Calibrated and unfiltered. The recording subscribes for itself, and outlives the screen. */
  source: SensorSource<S>;
  /** A value for each channel, in the channel's unit. */
  values: (sample: S) => number[];
  /** Timed by `secondsNow`, with a value for each of `FIX_CHANNELS`. The recording outlives their failure. */
  fixes?: SensorSource<Timed & { values: number[] }>;
  notes?: Recording['notes'];
}

/** Feeds one source to one recording. */
export class Recorder<S extends Timed> {
  readonly writer: RecordingWriter;
  hasFailed = false;
  private unsubscribe?: () => void;

  constructor(
    private readonly plan: RecordingPlan<S>,
    private readonly onFailure: (error: unknown) => void,
    ownName?: string,
  ) {
    const { format, notes, source } = plan;
    const phone = source.remote?.phone ?? ownName;
    this.writer = new RecordingWriter(
      { ...format, notes, phone, onChange: source.onChange, isLive: source.remote?.isLive },
      this.fail,
    );
  }

  /** This phone's own sensors stop in the background, so that leaves a gap, as a pause does. */
  follow(wanted: boolean, inBackground: boolean): void {
    if (wanted && !this.hasFailed && (!inBackground || this.plan.source.remote)) {
      this.unsubscribe ??= this.listen();
    } else if (this.unsubscribe) {
      this.unsubscribe();
      this.unsubscribe = undefined;
      this.writer.markGap();
    }
  }

  /** Waits for samples that are still on their way. */
  async finish(): Promise<Recording | null> {
    const { remote } = this.plan.source;
    if (remote && this.unsubscribe && !this.hasFailed) {
      this.writer.stoppedAt = secondsNow();
      if (!remote.isLive())
        notify(`It is saved once ${remote.phone} is back, or you stop reading it`);
      await remote.caughtUp();
    }
    this.unsubscribe?.();
    return this.writer.finish();
  }

  private listen(): (() => void) | undefined {
    const { writer, plan } = this;
    const source = writer.zero && !plan.source.remote ? onOwnClock(plan.source) : plan.source;
    try {
      const stops = [
        source.subscribe((sample) => writer.add(sample.t, plan.values(sample)), this.fail),
        plan.fixes?.subscribe((fix) => writer.addFix(fix.t, fix.values), notifyError),
      ];
      return () => stops.forEach((stop) => stop?.());
    } catch (error) {
      return void this.fail(error);
    }
  }

  private readonly fail = (error: unknown): void => {
    this.hasFailed = true;
    this.onFailure(error);
  };
}
