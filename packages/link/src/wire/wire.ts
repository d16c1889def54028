import type { Endpoint, Listener } from '../ports';

export interface Envelope {
  event: string;
  payload: unknown;
  bytes: unknown;
}

/** The sending half of a connection, as a carrier provides it. */
export interface Line {
  emit(event: string, payload: unknown, bytes?: Uint8Array): void;
  /** Lifts the limits on a connection that has not paired. */
  trust(): void;
  close(): void;
}

/** Named events over one connection. What arrives before anyone reads is held. */
export class Wire {
  private readonly held: Envelope[] = [];
  private isClosed = false;
  private onEnvelope: ((envelope: Envelope) => void) | null = null;
  private onClose: (() => void) | null = null;

  constructor(readonly line: Line) {}

  receive(envelope: Envelope): void {
    if (this.isClosed) return;
    if (this.onEnvelope) this.onEnvelope(envelope);
    else this.held.push(envelope);
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.line.close();
    this.onClose?.();
  }

  /** The next event, or null once the connection has closed. */
  async next(): Promise<Envelope | null> {
    if (this.held.length === 0 && !this.isClosed) {
      await new Promise<void>((resolve) => {
        this.onClose = resolve;
        this.onEnvelope = (envelope) => {
          this.onEnvelope = null;
          this.held.push(envelope);
          resolve();
        };
      });
    }
    return this.held.shift() ?? null;
  }

  /** Hands over every further event. */
  read(onEnvelope: (envelope: Envelope) => void, onClose: () => void): void {
    this.onEnvelope = onEnvelope;
    this.onClose = onClose;
    this.held.splice(0).forEach(onEnvelope);
    if (this.isClosed) onClose();
  }
}

/** What carries events between devices: Socket.IO, or the tests' stand-in for it. */
export interface Carrier {
  listen(port: number, onWire: (wire: Wire) => void, onLost: () => void): Promise<Listener>;
  dial(endpoint: Endpoint, timeoutMs: number): Promise<Wire>;
}
