/** The real Socket.IO server, over raw sockets and with no HTTP server beneath it. */
import { Server as Engine, Transport } from 'engine.io';
import { Server } from 'socket.io';
import type { GuestPage } from '../browsers/types';
import type { Clock, Listener, Network } from '../ports';
import { answerRequest } from './requests';
import { MAX_FRAME_BYTES, RawWebSocket } from './webSocket';
import { Wire } from './wire';

const MAX_UNPAIRED = 24;
const UNPAIRED_LIFETIME_MS = 10_000;
// Engine.IO's own ping would drop a phone whose timers are paused. Our heartbeats do its job.
const NEVER_MS = 2 ** 29;

type Packet = Parameters<Transport['send']>[0][number];
type EngineRequest = Parameters<Engine['handshake']>[1];

interface Caller {
  webSocket: RawWebSocket;
  trust: () => void;
  wire?: Wire;
}

class RawTransport extends Transport {
  constructor(
    request: EngineRequest,
    private readonly webSocket: RawWebSocket,
  ) {
    super(request);
    this.writable = true;
    webSocket.onMessage = (data) => {
      // The parser would copy bytes in Node, and lose a view's bounds elsewhere.
      if (typeof data === 'string') this.onData(data);
      else this.onPacket({ type: 'message', data });
    };
  }

  get name(): string {
    return 'websocket';
  }

  send(packets: Packet[]): void {
    for (const packet of packets) {
      this.parser.encodePacket(packet, true, (data: string | Uint8Array) =>
        this.webSocket.send(data),
      );
    }
    this.emit('drain');
  }

  doClose(done?: () => void): void {
    this.webSocket.close();
    done?.();
  }
}

class RawEngine extends Engine {
  readonly callers = new WeakMap<object, Caller>();

  protected override init(): void {}

  protected override createTransport(_name: string, request: EngineRequest): Transport {
    const caller = this.callers.get(request);
    if (!caller) throw new Error('Unknown request');
    return new RawTransport(request, caller.webSocket);
  }

  /** Resolves to the transport, which is closed to end the engine's connection. */
  async admit(caller: Caller): Promise<Transport | undefined> {
    const fields = { _query: { EIO: '4', transport: 'websocket' }, headers: {}, connection: {} };
    // These are all the fields of an HTTP request that a websocket-only engine reads.
    const request = fields as unknown as EngineRequest;
    this.callers.set(request, caller);
    const transport: unknown = await this.handshake('websocket', request, () =>
      caller.webSocket.close(),
    );
    return transport instanceof RawTransport ? transport : undefined;
  }
}

export async function listenForGuests(
  { network, clock }: { network: Network; clock: Clock },
  port: number,
  onWire: (wire: Wire) => void,
  onLost: () => void,
  page: () => GuestPage | undefined,
): Promise<Listener> {
  const engine = new RawEngine({
    transports: ['websocket'],
    allowUpgrades: false,
    maxHttpBufferSize: MAX_FRAME_BYTES,
    pingInterval: NEVER_MS,
    pingTimeout: NEVER_MS,
  });
  new Server({ serveClient: false }).bind(engine).on('connection', (socket) => {
    const caller = engine.callers.get(socket.request);
    if (!caller || caller.wire) {
      socket.disconnect(true);
      return;
    }
    const wire = new Wire({
      emit: (event, ...data) => socket.emit(event, ...data),
      isFromPage: caller.webSocket.isFromPage,
      trust: caller.trust,
      close: () => caller.webSocket.close(),
    });
    caller.wire = wire;
    socket.onAny((event, payload: unknown, bytes: unknown) =>
      wire.receive({ event: String(event), payload, bytes }),
    );
    socket.on('error', () => wire.close()).on('disconnect', () => wire.close());
    onWire(wire);
  });

  // The one that has been silent longest comes first.
  const unpaired = new Set<RawWebSocket>();
  const listener: Listener = await network.listen(
    port,
    (socket) => {
      const webSocket = new RawWebSocket(socket, (request) =>
        answerRequest(request, listener.port, page()),
      );
      const [idlest] = unpaired;
      if (unpaired.size >= MAX_UNPAIRED) idlest?.close();
      unpaired.add(webSocket);
      const cancelExpiry = clock.after(UNPAIRED_LIFETIME_MS, () => webSocket.close());
      const settle = (): void => {
        unpaired.delete(webSocket);
        cancelExpiry();
      };
      const trust = (): void => {
        settle();
        webSocket.trust();
      };
      const caller: Caller = { webSocket, trust };
      webSocket.onBytes = (count) => {
        if (unpaired.delete(webSocket)) unpaired.add(webSocket);
        caller.wire?.onBytes(count);
      };
      let admitted: Promise<Transport | undefined> | undefined;
      webSocket.onOpen = () => {
        admitted = engine.admit(caller);
      };
      webSocket.onClose = () => {
        settle();
        void admitted?.then((transport) => transport?.emit('close'));
      };
    },
    onLost,
  );
  return {
    port: listener.port,
    close() {
      listener.close();
      for (const webSocket of unpaired) webSocket.close();
    },
  };
}
