import type { Clock } from '@toolkit/link';
import { ObservableValue } from '@toolkit/link/observable';
import { oneAtATime } from '@/core/async';
import { messageOf } from '@/core/errors';
import { LOSS_MESSAGES, type AudioLoss } from '@/device/audio/session';
import type { OpenVoice, VoiceLine } from '@/device/audio/voice/types';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { JitterBuffer, MOST_QUEUED_MS } from '../kit/voice/jitterBuffer';
import { asSamples, sendVoice } from '../kit/voice/voiceChannel';
import * as events from './events';

export type IntercomUse = 'off' | 'speaker' | 'both';

interface Options {
  /** Hears what the microphone sends. */
  onSound?: (samples: Int16Array) => void;
  /** How much of the link's backlog is pictures. */
  pictureBytes?: () => number;
  /** The user stopped it from the system's notification. */
  onPaused: () => void;
  /** False while taking the sound back would interrupt another app. */
  mayRetry: () => boolean;
}

const RETRY_MS = 3000;

/** CCTV's speaker and microphone, at either end. Losing them ends nothing: they come back once they can. */
export class Intercom {
  /** Why there is no sound, though it is wanted. */
  readonly fault = new ObservableValue<string | null>(null);
  private readonly inTurn = oneAtATime();
  private use: IntercomUse = 'off';
  private opened?: { line: VoiceLine; buffer: JitterBuffer };
  private hasEnded = false;
  private cancelRetry?: () => void;

  constructor(
    private readonly meeting: Meeting,
    private readonly clock: Clock,
    private readonly open: OpenVoice,
    private readonly options: Options,
  ) {
    meeting.on(events.sound, (_, bytes) => this.opened?.buffer.push(asSamples(bytes)));
    meeting.onEnd(() => {
      void this.set('off');
      this.hasEnded = true;
    });
  }

  set(use: IntercomUse): Promise<void> {
    if (!this.hasEnded) this.use = use;
    this.cancelRetry?.();
    return this.inTurn(() => this.apply()).then(
      () => this.fault.set(null),
      (error: unknown) => this.fail(messageOf(error)),
    );
  }

  private async apply(): Promise<void> {
    if (this.use === 'off') {
      const closing = this.opened?.line.close();
      this.opened = undefined;
      return closing;
    }
    if (!this.opened) {
      const line = await this.open({
        onFrame: this.transmit,
        route: 'handsFree',
        maxQueuedMs: MOST_QUEUED_MS,
        onLost: this.onLost,
      });
      this.opened = { line, buffer: new JitterBuffer(line) };
    }
    await this.opened.line.setMicrophone(this.use === 'both');
  }

  /** The microphone takes a moment to close, and what it hears meanwhile must not leave. */
  private readonly transmit = (samples: Int16Array): void => {
    if (this.use !== 'both') return;
    sendVoice(this.meeting, events.sound, samples, this.options.pictureBytes?.());
    this.options.onSound?.(samples);
  };

  private readonly onLost = (loss: AudioLoss): void => {
    this.opened = undefined;
    if (loss === 'paused') this.options.onPaused();
    else this.fail(LOSS_MESSAGES[loss]);
  };

  private fail(message: string): void {
    this.fault.set(message);
    this.cancelRetry?.();
    if (this.use === 'off') return;
    this.cancelRetry = this.clock.after(RETRY_MS, () =>
      this.options.mayRetry() ? void this.set(this.use) : this.fail(message),
    );
  }
}
