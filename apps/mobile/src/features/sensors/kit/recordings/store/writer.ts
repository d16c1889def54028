import { formatMoment } from '@/core/dates';
import { secondsNow } from '@/core/signal/source';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { WITH_FIXES } from './fixRows';
import { recordings, type Recording, type RecordingFormat } from './recording.records';
import { bytesOf, fixesId, rowsPath, strideOf } from './rows';

export interface WriterSettings extends RecordingFormat {
  notes?: Recording['notes'];
  /** The source reports only changes, so its last value stands for as long as it is listened to. */
  onChange?: boolean;
  /** Whose sensor it is, where that needs saying. */
  phone?: string;
  /** False while another phone's changes may be going unheard. */
  isLive?: () => boolean;
}

/** A moment by `secondsNow`, and by the wall clock. */
export interface Zero {
  seconds: number;
  epochMs: number;
}

/** Gives a recording's notes after something changed `atS` into it. */
export type Amendment = (notes: Recording['notes'], atS: number) => Recording['notes'];

const BUFFER_ROWS = 2048;
/** A source that should report steadily, and has not for this long, has left a gap. */
const SILENCE_S = 3;

/** Writes one recording as it grows. Its first sample creates it. */
export class RecordingWriter {
  readonly id = newId();
  /** Set it before the first sample, for recordings that share a clock: their times are of `secondsNow`. */
  zero?: Zero;
  /** When it was stopped, by `secondsNow`, for another phone's samples that are still to come. */
  stoppedAt = Infinity;
  private readonly stride: number;
  private readonly buffer: Float64Array;
  private notes: Recording['notes'];
  private lastFixS = 0;
  private filled = 0;
  private writtenBytes = 0;
  private startedAt: number | undefined;
  private lastS = 0;
  private liveUntilS = 0;
  /** What turns a sample's time, and `secondsNow`, into the recording's. Null during a gap. */
  private offsets: { sample: number; now: number } | null = null;
  private writing = Promise.resolve();
  private failed = false;

  /** `onFailure` is called once, when a write fails. Nothing is written after it. */
  constructor(
    private readonly settings: WriterSettings,
    private readonly onFailure: (error: unknown) => void,
  ) {
    this.notes = { ...settings.notes, ...(settings.phone && { phone: settings.phone }) };
    this.stride = strideOf(settings);
    this.buffer = new Float64Array((BUFFER_ROWS + 1) * this.stride);
  }

  /** Seconds from the first sample, gaps included. */
  get durationS(): number {
    const standing = this.offsets && this.settings.onChange;
    const now = Math.min(secondsNow(), this.stoppedAt);
    return Math.max(this.lastS, standing ? now + (this.offsets?.now ?? 0) : 0);
  }

  add(t: number, values: readonly number[]): void {
    if ((this.zero && t < this.zero.seconds) || t > this.stoppedAt) return;
    const silent = this.offsets && t + this.offsets.sample - this.lastS > SILENCE_S;
    if (silent && !this.settings.onChange) this.push(this.lastS);
    this.offsets ??= this.beginStretch(t);
    this.push(Math.max(this.lastS, Math.round((t + this.offsets.sample) * 1e6) / 1e6), values);
  }

  /** `now` is the fix's time by `secondsNow`. One that falls in a gap is dropped. */
  addFix(now: number, values: readonly number[]): void {
    const seconds = Math.round((now + (this.offsets?.now ?? NaN)) * 1e6) / 1e6;
    if (!(seconds > this.lastFixS)) return;
    this.inTurn(() =>
      files.append(rowsPath(fixesId(this.id)), bytesOf(Float64Array.of(seconds, ...values))),
    );
    if (this.lastFixS === 0) this.amend((notes) => ({ ...notes, ...WITH_FIXES }));
    this.lastFixS = seconds;
  }

  amend(change: Amendment): void {
    const notes = (this.notes = change(this.notes, this.durationS));
    this.inTurn(async () => {
      const growing = await recordings.get(this.id);
      if (growing) await recordings.put({ ...growing, notes });
    });
  }

  /** Nothing is known from now until the next sample. */
  markGap(): void {
    if (this.offsets) this.push(this.durationS);
    this.offsets = null;
    this.flush();
  }

  flush(): void {
    const rowBytes = this.filled * 8;
    let length = this.filled;
    // Says how long the last value has stood, should the app die. The next write replaces it.
    if (this.offsets && this.settings.onChange) {
      if (this.settings.isLive?.() ?? true) this.liveUntilS = this.durationS;
      const untilS = Math.max(this.lastS, this.liveUntilS);
      this.buffer.fill(NaN, length, length + this.stride)[length] = untilS;
      length += this.stride;
    }
    if (length === 0) return;
    const [offset, bytes] = [this.writtenBytes, bytesOf(this.buffer.slice(0, length))];
    this.writtenBytes += rowBytes;
    this.filled = 0;
    this.inTurn(() => files.writeAt(rowsPath(this.id), offset, bytes));
  }

  /** Null if no sample came or a write failed. What a failure left is recovered like a crash. */
  async finish(): Promise<Recording | null> {
    if (this.settings.onChange) this.markGap();
    else this.flush();
    await this.writing;
    const growing = await recordings.get(this.id);
    if (!growing || this.failed) return null;
    const saved: Recording = { ...growing, durationS: this.lastS, state: 'saved' };
    await recordings.putEvenIfFull(saved);
    return saved;
  }

  /** The wall clock spans a gap, since the sensor's own may restart or stand still in sleep. */
  private beginStretch(t: number): { sample: number; now: number } {
    const now = this.zero?.epochMs ?? Date.now();
    if (this.startedAt === undefined) this.create(now);
    this.startedAt ??= now;
    if (this.zero) return { sample: -this.zero.seconds, now: -this.zero.seconds };
    const elapsed = Math.max(this.lastS, (now - this.startedAt) / 1000);
    return { sample: elapsed - t, now: elapsed - secondsNow() };
  }

  private create(now: number): void {
    const { tool, channels, holds, phone } = this.settings;
    this.inTurn(() =>
      recordings.put({
        id: this.id,
        tool,
        channels,
        holds,
        notes: this.notes,
        name: [phone, formatMoment(now)].filter(Boolean).join(', '),
        createdAt: now,
        start: { epochMs: now, written: false },
        durationS: 0,
        state: 'growing',
      }),
    );
  }

  private push(seconds: number, values: readonly number[] = []): void {
    this.buffer[this.filled++] = this.lastS = seconds;
    for (let channel = 0; channel < this.stride - 1; channel++) {
      this.buffer[this.filled++] = values[channel] ?? NaN;
    }
    if (this.filled === BUFFER_ROWS * this.stride) this.flush();
  }

  private inTurn(write: () => Promise<void>): void {
    this.writing = this.writing
      .then(() => (this.failed ? undefined : write()))
      .catch((error: unknown) => {
        this.failed = true;
        this.onFailure(error);
      });
  }
}
