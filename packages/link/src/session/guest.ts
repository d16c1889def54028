import { pause, within } from '../clock';
import { isAdvertOf } from '../devices/advertTags';
import { LinkError } from '../errors';
import { endpointsOf } from '../invitation';
import type { Endpoint, Unsubscribe } from '../ports';
import type { SessionContext } from './context';
import { Dialler, REDIAL_PAUSE_MS, REDIAL_TIMEOUT_MS } from './dialler';
import { IDLE } from './idle';
import type { PairedPeer } from './pairedPeer';
import type { Session } from './types';

// Once the host has been gone for two minutes, it is looked for briefly, between long rests.
const DIALS_PER_SEARCH = 8;
const REST_MS = 15_000;

/** This device as one host's guest. It dials again whenever that host is away. */
export class Guest {
  private readonly dialler: Dialler;
  private readonly unsubscribe: Unsubscribe;
  private isRedialling = false;

  constructor(
    private readonly context: SessionContext,
    readonly peer: PairedPeer,
    readonly advertKey: string | undefined,
  ) {
    this.dialler = new Dialler(context);
    this.unsubscribe = peer.status.subscribe(() => void this.redial());
  }

  describe(): Session {
    const { peer } = this;
    return {
      ...IDLE,
      role: 'guest',
      state: peer.state,
      peers: [peer.status.get()],
      redialling: peer.isAwaited && peer.state !== 'connected',
      error: peer.state === 'closed' ? new LinkError('silent') : null,
    };
  }

  stop(): void {
    this.unsubscribe();
    this.dialler.stop();
  }

  async redial(): Promise<void> {
    const { peer } = this;
    if (this.isRedialling) return;
    this.isRedialling = true;
    while (this.isHostAway()) {
      await this.search();
      await within(this.context.clock, REST_MS, peer.status, () => peer.isAwaited || peer.hasEnded);
    }
    this.isRedialling = false;
  }

  private isHostAway(): boolean {
    return !this.dialler.isStopped && !this.peer.hasEnded && this.peer.state !== 'connected';
  }

  /** Also looks the host up, in case it has moved. */
  private async search(): Promise<void> {
    const { peer, advertKey: secret } = this;
    let found: Endpoint[] = [];
    const stopBrowsing = this.context.discovery.browse((adverts) => {
      const own = adverts.filter((each) => secret && isAdvertOf({ peerId: peer.id, secret }, each));
      found = own.flatMap(endpointsOf);
    });
    for (let turn = 0; this.isHostAway() && (peer.isAwaited || turn < DIALS_PER_SEARCH); turn++) {
      // Taking turns keeps a stranger at one address from shutting out the others.
      await this.dial(found.length > 0 && turn % 2 === 1 ? found : peer.endpoints);
    }
    stopBrowsing();
  }

  private async dial(endpoints: Endpoint[]): Promise<void> {
    const { peer } = this;
    try {
      const pairing = { peerId: peer.id, secret: peer.secret };
      const introduction = await this.dialler.connect(endpoints, pairing, REDIAL_TIMEOUT_MS);
      peer.endpoints = endpoints;
      peer.attach(introduction, introduction.greeting.sessionId);
    } catch (error) {
      if (error instanceof LinkError && error.code === 'removed') peer.end('removed');
      if (this.isHostAway()) await pause(this.context.clock, REDIAL_PAUSE_MS);
    }
  }
}
