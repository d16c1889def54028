import type { GuestPage } from '../browsers/types';
import type { Endpoint, Listener } from '../ports';

export interface WireMessage {
  event: string;
  payload: unknown;
  bytes: unknown;
}

/** The sending half of a connection, as a carrier provides it. */
export interface Line {
  /** At a host: whether the guest is the page that it served. */
  isFromPage?: boolean;
  emit(event: string, payload: unknown, bytes?: Uint8Array): void;
  /** Lifts the limits on a connection that has not paired. */
  trust(): void;
  close(): void;
}

/** Named events over one connection. What arrives before anyone reads is held. */
export class Wire {
  /** The carrier calls this as bytes arrive, before they make a whole event. */
  onBytes: (count: number) => void = () => {};
  private readonly held: WireMessage[] = [];
  private isClosed = false;
  private onWireMessage: ((wireMessage: WireMessage) => void) | null = null;
  private onClose: (() => void) | null = null;

  constructor(readonly line: Line) {}

  receive(wireMessage: WireMessage): void {
    if (this.isClosed) return;
    if (this.onWireMessage) this.onWireMessage(wireMessage);
    else this.held.push(wireMessage);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.line.close();
    this.onClose?.();
  }

  /** The next event, or null once the connection has closed. */
  async next(): Promise<WireMessage | null> {
    if (this.held.length === 0 && !this.isClosed) {
      await new Promise<void>((resolve) => {
        this.onClose = resolve;
        this.onWireMessage = (wireMessage) => {
          this.onWireMessage = null;
          this.held.push(wireMessage);
          resolve();
        };
      });
    }
    return this.held.shift() ?? null;
  }

  /** Hands over every further event. */
  read(onWireMessage: (wireMessage: WireMessage) => void, onClose: () => void): void {
    this.onWireMessage = onWireMessage;
    this.onClose = onClose;
    this.held.splice(0).forEach(onWireMessage);
    if (this.isClosed) onClose();
  }
}

/** What carries events between devices: Socket.IO, or the tests' stand-in for it. */
export interface Carrier {
  /** `page` gives what to serve to browsers at that moment, if anything. */
  listen(
    port: number,
    onWire: (wire: Wire) => void,
    onLost: () => void,
    page: () => GuestPage | undefined,
  ): Promise<Listener>;
  dial(endpoint: Endpoint, timeoutMs: number): Promise<Wire>;
}
