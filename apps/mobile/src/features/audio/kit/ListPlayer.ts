import { atom } from 'jotai';
import { store } from '@/core/store';
import { FilePlayer } from '@/device/audio/player';
import type { LocalFile } from '@/device/files/types';
import { notifyError } from '@/ui/notices';

interface Item {
  id: string;
  durationMs: number;
}

export interface ListPlayerState<T> {
  item: T | null;
  playing: boolean;
}

/** Plays one item of a list at a time, and keeps what a screen shows of it. */
export class ListPlayer<T extends Item> {
  readonly stateAtom = atom<ListPlayerState<T>>({ item: null, playing: false });
  /** Seconds. Apart from the state, so that a list does not redraw as it runs. */
  readonly positionAtom = atom(0);
  private readonly player: FilePlayer;
  private choices = 0;

  constructor(
    private readonly fileOf: (item: T) => Promise<LocalFile>,
    onEnd: () => void,
  ) {
    this.player = new FilePlayer({ onChange: () => this.publish(), onError: notifyError, onEnd });
  }

  get state(): ListPlayerState<T> {
    return store.get(this.stateAtom);
  }

  position(): number {
    return this.player.position();
  }

  /** Makes an item the current one. False if another was chosen meanwhile. */
  async load(item: T): Promise<boolean> {
    const choice = ++this.choices;
    store.set(this.stateAtom, { item, playing: this.state.playing });
    const file = await this.fileOf(item);
    return choice === this.choices && this.player.load(file);
  }

  /** Pauses or resumes the current item, and starts any other. */
  async toggle(item: T): Promise<void> {
    if (item.id === this.state.item?.id) return this.player.playing ? this.pause() : this.resume();
    const loaded = await this.load(item).catch((error: unknown) => {
      this.stop();
      throw error;
    });
    if (loaded) await this.resume();
  }

  readonly resume = (): Promise<void> => this.player.play();
  readonly pause = (): void => this.player.pause();
  readonly seek = (seconds: number): Promise<void> => this.player.seek(seconds);

  readonly stop = (): void => {
    this.choices++;
    this.player.close();
    store.set(this.stateAtom, { item: null, playing: false });
  };

  private publish(): void {
    const { item, playing } = this.state;
    store.set(this.positionAtom, this.player.position());
    if (playing !== this.player.playing) store.set(this.stateAtom, { item, playing: !playing });
  }
}
