import { pause } from '../clock';
import { LinkError } from '../errors';
import { dialableAddresses, parseCode, type Invitation } from '../invitation';
import type { Endpoint } from '../ports';
import type { Wire } from '../wire/wire';
import { greetHost, type Introduction } from './handshake';
import type { Pairing } from './keys';
import { PairedPeer } from './pairedPeer';
import { IDLE, type SessionRole, type SessionRoleContext } from './role';
import type { Session } from './types';

// The first dial may have to outlast iOS's question about the local network.
const JOIN_TIMEOUT_MS = 8000;
const REDIAL_TIMEOUT_MS = 2000;
const REDIAL_PAUSE_MS = 250;

const endpointsOf = ({ addresses, port }: { addresses: string[]; port: number }): Endpoint[] =>
  dialableAddresses(addresses).map((address) => ({ address, port }));

export class Guest implements SessionRole {
  peer: PairedPeer | null = null;
  private error: LinkError | null = null;
  private isStopped = false;
  private isRedialling = false;
  private greeting: Wire | null = null;

  constructor(private readonly context: SessionRoleContext) {}

  async start(invitation: Invitation): Promise<PairedPeer> {
    try {
      const code = parseCode(invitation.code);
      const endpoints = endpointsOf(invitation);
      if (code === null) throw new LinkError('wrong-code');
      if (endpoints.length === 0) throw new LinkError('not-local');
      return this.adopt(await this.connect(endpoints, code, JOIN_TIMEOUT_MS), endpoints);
    } catch (cause) {
      if (this.isStopped) throw new LinkError('abandoned');
      this.error = cause instanceof LinkError ? cause : new LinkError('unreachable', cause);
      this.context.onChange();
      throw this.error;
    }
  }

  describe(): Session {
    const { peer, error } = this;
    if (error) return { ...IDLE, role: 'guest', state: 'closed', error };
    if (!peer) return { ...IDLE, role: 'guest', state: 'connecting' };
    return {
      ...IDLE,
      role: 'guest',
      state: peer.state,
      peers: [peer.status.get()],
      redialling: peer.isAwaited && peer.state !== 'connected',
      error: peer.state === 'closed' ? new LinkError('silent') : null,
    };
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    this.greeting?.close();
    await this.peer?.dismiss('left');
  }

  private adopt({ pairing, channel, profile }: Introduction, endpoints: Endpoint[]): PairedPeer {
    const peer = new PairedPeer(pairing.peerId, this.context.clock);
    this.peer = peer;
    peer.ended.subscribe((reason) => (this.error = new LinkError(reason)));
    peer.status.subscribe(() => void this.redial(peer, pairing, profile.hostId, endpoints));
    this.context.onPeer(peer);
    peer.attach(channel, profile);
    return peer;
  }

  /** Dials every address at once, and keeps the first at which a host answers. */
  private dial(endpoints: Endpoint[], timeoutMs: number): Promise<Wire> {
    return new Promise((resolve, reject) => {
      let isAnswered = false;
      const dials = endpoints.map(async (endpoint) => {
        const wire = await this.context.carrier.dial(endpoint, timeoutMs);
        if (isAnswered || this.isStopped) return wire.close();
        isAnswered = true;
        resolve(wire);
      });
      void Promise.allSettled(dials).then(() => reject(new LinkError('unreachable')));
    });
  }

  private async connect(
    endpoints: Endpoint[],
    credential: string | Pairing,
    timeoutMs: number,
  ): Promise<Introduction> {
    const { cipher, clock, profile } = this.context;
    const wire = await this.dial(endpoints, timeoutMs);
    this.greeting = wire;
    const cancelExpiry = clock.after(timeoutMs, () => wire.close());
    try {
      const introduction = await greetHost(wire, credential, { cipher, profile: profile() });
      if (this.isStopped) throw new LinkError('abandoned');
      return introduction;
    } catch (error) {
      wire.close();
      throw error;
    } finally {
      this.greeting = null;
      cancelExpiry();
    }
  }

  /** Runs for as long as the host is away and awaited, looking it up in case it has moved. */
  private async redial(
    peer: PairedPeer,
    pairing: Pairing,
    hostId: string | undefined,
    known: Endpoint[],
  ): Promise<void> {
    const isWanted = (): boolean => peer.isAwaited && peer.state !== 'connected';
    if (this.isRedialling || !isWanted()) return;
    this.isRedialling = true;
    let found: Endpoint[] = [];
    const stopBrowsing = this.context.discovery.browse((hosts) => {
      found = hosts.filter(({ id }) => id === hostId).flatMap(endpointsOf);
    });
    for (let turn = 0; isWanted(); turn++) {
      // Taking turns keeps a stranger at one address from shutting out the others.
      const endpoints = found.length > 0 && turn % 2 === 1 ? found : known;
      try {
        const { channel, profile } = await this.connect(endpoints, pairing, REDIAL_TIMEOUT_MS);
        if (peer.hasEnded) channel.close();
        else peer.attach(channel, profile);
      } catch (error) {
        if (error instanceof LinkError && error.code === 'removed') peer.end('removed');
        if (isWanted()) await pause(this.context.clock, REDIAL_PAUSE_MS);
      }
    }
    stopBrowsing();
    this.isRedialling = false;
  }
}
