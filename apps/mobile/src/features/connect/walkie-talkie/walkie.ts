import type { Clock, Peer } from '@toolkit/link';
import type { PayloadOf } from '@toolkit/link/events';
import type { OpenVoice } from '@/device/audio/voice/types';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { ObservableValue } from '@toolkit/link/observable';
import { asBytes, keepsUp, VoiceChannel } from '../kit/voice/voiceChannel';
import * as events from './events';

/** People start to speak as they press, and let go before they finish. */
const FRAMES_BEFORE = 2;
const FRAMES_AFTER = 12;
/** Of a reply begun before the channel was free: as much as a listener's queue takes at once. */
const FRAMES_WAITING = 8;
/** Frees the channel of a talker whose last message was lost. */
const SILENCE_MS = 1000;

interface WalkieState {
  ready: boolean;
  talking: boolean;
  /** The name of whoever else is talking. */
  talker: string | null;
}

/** One talker at a time. The host passes a guest's voice on, and so settles who was first. */
export class Walkie {
  readonly state = new ObservableValue<WalkieState>({ ready: false, talking: false, talker: null });
  private readonly channel: VoiceChannel;
  private recent: Int16Array[] = [];
  private framesToSend = 0;
  private held = false;
  private inView = true;
  private floor?: { peerId: string; cancelTimeout: () => void };

  constructor(
    private readonly meeting: Meeting,
    open: OpenVoice,
    private readonly clock: Clock,
    private readonly ownName: string,
  ) {
    this.channel = new VoiceChannel(
      meeting,
      open,
      { route: 'handsFree', onFrame: this.onFrame },
      () => {
        void this.channel.setMicrophone(this.inView).then(() => this.state.update({ ready: true }));
      },
    );
    meeting.on(events.pttAudio, this.hear);
    meeting.onEnd(() => this.floor?.cancelTimeout());
  }

  /** While another talks, it waits, and takes the next turn if the button is still held. */
  press(): void {
    this.held = true;
    if (this.floor) return;
    this.framesToSend = Infinity;
    this.state.update({ talking: true });
    for (const samples of this.recent.splice(0))
      this.pass({ talker: this.ownName, last: false }, asBytes(samples));
  }

  release(): void {
    this.held = false;
    this.framesToSend = Math.min(this.framesToSend, FRAMES_AFTER);
    this.state.update({ talking: false });
  }

  /** Out of view nobody can press the button, so the microphone is off. The others are still heard. */
  setInView(inView: boolean): void {
    this.inView = inView;
    void this.channel.setMicrophone(inView);
    if (inView) return;
    if (this.framesToSend > 0) this.pass({ talker: this.ownName, last: true }, new Uint8Array(0));
    this.framesToSend = 0;
    this.recent = [];
    this.release();
  }

  private pass(payload: PayloadOf<typeof events.pttAudio>, bytes: Uint8Array, from?: Peer): void {
    for (const peer of this.meeting.members()) {
      if (peer !== from && (payload.last || keepsUp(peer)))
        peer.send(events.pttAudio, payload, bytes);
    }
  }

  private readonly onFrame = (samples: Int16Array): void => {
    if (this.framesToSend > 0)
      this.pass({ talker: this.ownName, last: --this.framesToSend === 0 }, asBytes(samples));
    else
      this.recent = [...this.recent, samples].slice(this.held ? -FRAMES_WAITING : -FRAMES_BEFORE);
  };

  private readonly hear = (
    { last, ...said }: PayloadOf<typeof events.pttAudio>,
    bytes: Uint8Array,
    peer: Peer,
  ): void => {
    const { isHost } = this.meeting;
    if (isHost && (this.framesToSend > 0 || (this.floor && this.floor.peerId !== peer.id))) return;
    // The host knows its guests' names, and does not take their word for them.
    const talker = isHost ? peer.status.get().name : said.talker;
    this.framesToSend = 0;
    this.channel.play(bytes);
    if (isHost) this.pass({ talker, last }, bytes, peer);
    this.floor?.cancelTimeout();
    if (last) return this.freeFloor();
    this.floor = { peerId: peer.id, cancelTimeout: this.clock.after(SILENCE_MS, this.freeFloor) };
    if (this.state.get().talker !== talker) this.state.update({ talker, talking: false });
  };

  private readonly freeFloor = (): void => {
    this.floor = undefined;
    this.channel.endTurn();
    this.state.update({ talker: null });
    if (this.held) this.press();
  };
}
