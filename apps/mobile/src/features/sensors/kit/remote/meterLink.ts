import { systemClock } from '@toolkit/link/clock';
import { Derived } from '@toolkit/link/observable';
import { AppState } from 'react-native';
import type { SensorSource, Timed } from '@/core/signal/source';
import { store } from '@/core/store';
import { readsElsewhereAtom } from '@/runtime/capabilities';
import { defineLiveMode, type LiveMode } from '@/runtime/connection/meetings/liveMode';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import { coordinatorAtom } from '@/runtime/connection/meetings/state';
import type { ToolDescriptor } from '@/runtime/descriptor';
import { SensorReader, type RemotePhone } from './sensorReader';
import { SharedSensor } from './sharedSensor';

function shareSensor(meeting: Meeting): SharedSensor {
  const shared = new SharedSensor(meeting, systemClock);
  const appState = AppState.addEventListener('change', (state) =>
    shared.setInForeground(state !== 'background'),
  );
  meeting.onEnd(() => appState.remove());
  return shared;
}

/** One meter's live mode, and the phones that it reads. */
export class MeterLink {
  readonly liveMode: LiveMode<string, SharedSensor | SensorReader, void>;
  /** The phone on screen, and all that still share their sensor. */
  readonly phones = new Derived<{ shown?: RemotePhone; sharing: RemotePhone[] }>(() => ({
    shown: this.reader?.shown,
    sharing: this.reader?.state.get().phones.filter(({ source }) => !source.hasFailed) ?? [],
  }));

  constructor({ id, liveMode: mode }: ToolDescriptor) {
    if (!mode) throw new Error(`Wrap the descriptor of ${id} in remoteMeter().`);
    const changed = (): void => {
      this.phones.changed();
      store.set(readsElsewhereAtom, (tools) => ({ ...tools, [id]: Boolean(this.reader?.shown) }));
    };
    this.liveMode = defineLiveMode(mode, (meeting) => {
      if (meeting.role === 'sensor') return shareSensor(meeting);
      const reader = new SensorReader(meeting, systemClock);
      reader.state.subscribe(changed);
      return reader;
    });
    this.liveMode.live.subscribe(changed);
  }

  /** This phone's source, while another phone reads it. */
  get offered(): SensorSource<Timed> | undefined {
    const engine = this.liveMode.live.get()?.engine;
    return engine instanceof SharedSensor ? engine.offered : undefined;
  }

  private get reader(): SensorReader | undefined {
    const engine = this.liveMode.live.get()?.engine;
    return engine instanceof SensorReader ? engine : undefined;
  }

  /** Shows this phone's readings, once its owner agrees. Those read before go on sharing. */
  async read(peerId: string): Promise<void> {
    const { reader } = this;
    const live = this.liveMode.live.get();
    if (!reader || !live || live.state.ended)
      await this.liveMode.start('reader', undefined, { peerIds: [peerId] });
    else if (live.meeting.isMember(peerId)) reader.state.update({ shownId: peerId });
    else store.get(coordinatorAtom)?.invite(live.meeting, peerId);
  }

  /** Stops reading or sharing, and forgets how the last meeting ended. */
  stop(): void {
    this.liveMode.live.get()?.meeting.end();
    this.liveMode.live.set(null);
  }
}

const meters = new Map<string, MeterLink>();

export function meterLinkOf(tool: ToolDescriptor): MeterLink {
  const meter = meters.get(tool.id) ?? new MeterLink(tool);
  meters.set(tool.id, meter);
  return meter;
}
