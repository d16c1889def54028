import type { Peer } from '@toolkit/link';
import type { LinkEvent } from '@toolkit/link/events';
import { messageOf } from '@/core/errors';
import { LOSS_MESSAGES, type AudioLoss } from '@/device/audio/session';
import type { OpenVoice, VoiceLine, VoiceOptions } from '@/device/audio/voice/types';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import type { EndReason } from '@/runtime/connection/meetings/events';
import { JitterBuffer, MOST_QUEUED_MS } from './jitterBuffer';

/** A third of a second of sound. Past it the link has stalled, and more would only arrive late. */
const MOST_UNCONFIRMED_BYTES = 12_000;

const END_REASONS: Partial<Record<AudioLoss, EndReason>> = { failed: 'failed', paused: 'left' };

/** `otherBytes` of its backlog are not sound. */
export const keepsUp = (peer: Peer, otherBytes = 0): boolean =>
  peer.backlog() - otherBytes < MOST_UNCONFIRMED_BYTES;

export const asBytes = (samples: Int16Array): Uint8Array =>
  new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength);

/** To each member whose link keeps up. */
export function sendVoice(
  meeting: Meeting,
  event: LinkEvent<object>,
  samples: Int16Array,
  otherBytes = 0,
): void {
  for (const peer of meeting.members())
    if (keepsUp(peer, otherBytes)) peer.send(event, {}, asBytes(samples));
}

/** The bytes are copied, since their place in the message may not suit 16-bit samples. */
export const asSamples = (bytes: Uint8Array): Int16Array<ArrayBuffer> =>
  new Int16Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 1);

/** A meeting's microphone and speaker. They open once someone has joined, and close when it ends. */
export class VoiceChannel {
  private opened?: Promise<VoiceLine | undefined>;
  private buffer?: JitterBuffer;

  constructor(
    private readonly meeting: Meeting,
    open: OpenVoice,
    options: Pick<VoiceOptions, 'onFrame' | 'route'>,
    onOpen: (line: VoiceLine) => void,
  ) {
    const start = async (): Promise<VoiceLine> => {
      const line = await open({
        ...options,
        maxQueuedMs: MOST_QUEUED_MS,
        onLost: (loss) => meeting.end(END_REASONS[loss] ?? 'interrupted', LOSS_MESSAGES[loss]),
      });
      meeting.onEnd(() => void line.close());
      this.buffer = new JitterBuffer(line);
      if (!meeting.state.get().ended) onOpen(line);
      return line;
    };
    meeting.onSync(() => void (this.opened ??= start().catch(this.fail)));
  }

  async setMicrophone(on: boolean): Promise<void> {
    await (await this.opened)?.setMicrophone(on).catch(this.fail);
  }

  play(bytes: Uint8Array): void {
    if (bytes.length >= 2) this.buffer?.push(asSamples(bytes));
  }

  endTurn(): void {
    this.buffer?.forget();
  }

  private readonly fail = (error: unknown): undefined =>
    void this.meeting.end('failed', messageOf(error));
}
