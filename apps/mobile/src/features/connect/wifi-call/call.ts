import type { OpenVoice, VoiceLine } from '@/device/audio/voice/types';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { ObservableValue } from '@toolkit/link/observable';
import { sendVoice, VoiceChannel } from '../kit/voice/voiceChannel';
import * as events from './events';

interface CallState {
  /** Epoch milliseconds, once the line is open. */
  startedAt: number | null;
  muted: boolean;
  otherMuted: boolean;
  /** Null where there is only one output. */
  speaker: boolean | null;
}

export class Call {
  readonly state = new ObservableValue<CallState>({
    startedAt: null,
    muted: false,
    otherMuted: false,
    speaker: null,
  });
  private readonly channel: VoiceChannel;
  private line?: VoiceLine;

  constructor(
    private readonly meeting: Meeting,
    open: OpenVoice,
  ) {
    this.channel = new VoiceChannel(
      meeting,
      open,
      { route: 'earpiece', onFrame: this.transmit },
      (line) => {
        this.line = line;
        this.state.update({ startedAt: Date.now(), speaker: line.setRoute ? false : null });
        void this.channel.setMicrophone(!this.state.get().muted);
      },
    );
    meeting.on(events.callAudio, (_, bytes) => this.channel.play(bytes));
    meeting.on(events.mute, ({ muted }) => this.state.update({ otherMuted: muted }));
    meeting.onSync((peer) => peer.send(events.mute, { muted: this.state.get().muted }));
  }

  setMuted(muted: boolean): Promise<void> {
    this.state.update({ muted });
    this.meeting.send(events.mute, { muted });
    return this.channel.setMicrophone(!muted);
  }

  setSpeaker(speaker: boolean): void {
    this.line?.setRoute?.(speaker ? 'speaker' : 'earpiece');
    this.state.update({ speaker });
  }

  private readonly transmit = (samples: Int16Array): void => {
    if (!this.state.get().muted) sendVoice(this.meeting, events.callAudio, samples);
  };
}
