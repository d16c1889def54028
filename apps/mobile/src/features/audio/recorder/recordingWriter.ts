import { fileStamp } from '@/core/dates';
import { UserError } from '@/core/errors';
import { bytesPerSecond, encodePcm, WAV_HEADER_BYTES, wavHeader } from '@/core/sound/wav';
import { files } from '@/device/files';
import { newId } from '@/device/ids';
import { soundRecordings, type Recording } from './recordings.records';

export const MODES = {
  voice: { label: 'Voice', sampleRate: 16_000, bits: 16, channels: 1 },
  standard: { label: 'Standard', sampleRate: 32_000, bits: 16, channels: 1 },
  'high-quality': { label: 'High quality', sampleRate: 48_000, bits: 24, channels: 1 },
} as const;

/** A WAV file states its size in 32 bits. */
const MAX_BYTES = 4e9;

/** One recording in the making. Its file and record are whole after every second. */
export class RecordingWriter {
  readonly id = newId();
  readonly format: (typeof MODES)[Recording['mode']];
  private readonly createdAt = Date.now();
  private waiting: Float32Array[] = [];
  private frames = 0;
  private flushedFrames = 0;
  private storedBytes = 0;
  private writes: Promise<void> = Promise.resolve();

  constructor(readonly mode: Recording['mode']) {
    this.format = MODES[mode];
  }

  get seconds(): number {
    return this.frames / this.format.sampleRate;
  }

  /** Rejects once storing has failed. What was stored before stays. */
  add(samples: Float32Array): Promise<void> {
    this.waiting.push(samples);
    this.frames += samples.length;
    return this.frames - this.flushedFrames < this.format.sampleRate ? this.writes : this.flush();
  }

  flush(): Promise<void> {
    const samples = new Float32Array(this.frames - this.flushedFrames);
    let at = 0;
    for (const block of this.waiting.splice(0)) {
      samples.set(block, at);
      at += block.length;
    }
    this.flushedFrames = this.frames;
    if (at > 0) this.writes = this.writes.then(() => this.store(samples));
    return this.writes;
  }

  private async store(samples: Float32Array): Promise<void> {
    const { id, mode, createdAt, format } = this;
    const uri = `sounds/${id}.wav`;
    const data = encodePcm(samples, format.bits);
    const total = this.storedBytes + data.length;
    if (total > MAX_BYTES) throw new UserError('The recording reached 4 GB, and was saved.');
    // The samples go first, so that the header never promises more than is there.
    await files.writeAt(uri, WAV_HEADER_BYTES + this.storedBytes, data);
    await files.writeAt(uri, 0, wavHeader(format, total));
    this.storedBytes = total;
    await soundRecordings.put({
      id,
      uri,
      mode,
      createdAt,
      name: `Recording ${fileStamp(createdAt)}`,
      durationMs: Math.round((total / bytesPerSecond(format)) * 1000),
      bytes: WAV_HEADER_BYTES + total,
    });
  }
}
