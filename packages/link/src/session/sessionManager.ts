import { pause } from '../clock';
import { LinkError } from '../errors';
import { endpointsOf, parseCode, type Invitation } from '../invitation';
import { Derived } from '../observable';
import type { Introduction } from '../pairing/handshake';
import type { Endpoint, Unsubscribe } from '../ports';
import type { SessionContext } from './context';
import { Dialler, REDIAL_PAUSE_MS, REDIAL_TIMEOUT_MS } from './dialler';
import { Guest } from './guest';
import { Host } from './host';
import { IDLE } from './idle';
import type { PairedPeer } from './pairedPeer';
import type { Session } from './types';

// The first dial may have to outlast iOS's question about the local network.
const JOIN_TIMEOUT_MS = 8000;
const CONNECT_TIMEOUT_MS = 5000;
const LOOK_UP_MS = 300;

type Reach = (dialler: Dialler) => Promise<[Introduction, Endpoint[]]>;

/** Whether this device is a host, a guest or neither, and the steps from one to another. */
export class SessionManager {
  readonly session = new Derived(() => this.describe());
  host: Host | null = null;
  guest: Guest | null = null;
  private hostOpened: Promise<void> = Promise.resolve();
  private joining: { dialler: Dialler; deviceId?: string } | null = null;
  private failure: Pick<Session, 'role' | 'error'> | null = null;
  private standBys = 0;

  constructor(private readonly context: SessionContext) {
    context.peers.added.subscribe((peer) =>
      peer.ended.subscribe((reason) => {
        if (this.guest?.peer !== peer) return;
        this.stopBeingGuest();
        this.failure = { role: 'guest', error: new LinkError(reason) };
      }),
    );
    context.peers.changed.subscribe(() => this.changed());
    context.devices.changes.subscribe(() => this.adjustListening());
  }

  /** Takes up the session of the last launch, if there was one. */
  restore(): void {
    const { peers, secrets } = this.context;
    const [[hosting], [joined]] = [secrets.read('hosting'), secrets.read('joined')];
    peers.restore();
    const [first] = peers.all();
    if (first && joined) {
      first.endpoints = joined.endpoints;
      this.guest = new Guest(this.context, first, joined.advertKey);
      void this.guest.redial();
    } else if (first) this.startHost(hosting);
    this.changed();
  }

  async invite(port: number): Promise<Invitation> {
    this.stopJoining();
    if (this.guest) void this.endSession();
    // A restored host may still be opening this very port.
    if (port !== 0) await this.hostOpened.catch(() => {});
    const host = this.hostAt(port);
    host.isInviting = true;
    this.failure = null;
    this.changed();
    await this.hostOpened.catch((cause: unknown) => {
      if (host === this.host) this.stopHosting();
      throw this.fail('host', new LinkError('cannot-host', cause));
    });
    const invitation = host.invitation();
    if (host !== this.host) throw new LinkError('abandoned');
    if (!invitation) throw new LinkError('cannot-host');
    return invitation;
  }

  join(invitation: Invitation): Promise<PairedPeer> {
    return this.becomeGuest(async (dialler) => {
      const [code, endpoints] = [parseCode(invitation.code), endpointsOf(invitation)];
      if (code === null) throw new LinkError('wrong-code');
      if (endpoints.length === 0) throw new LinkError('not-local');
      return [await dialler.connect(endpoints, { code }, JOIN_TIMEOUT_MS), endpoints];
    });
  }

  async connect(deviceId: string): Promise<PairedPeer> {
    const { devices, peers } = this.context;
    const connected = (): PairedPeer | undefined =>
      peers.all().find(({ id, state }) => id === deviceId && state === 'connected');
    const stopSearching = devices.search();
    try {
      const reach: Reach = (dialler) => this.reachDevice(dialler, deviceId);
      return connected() ?? (await this.becomeGuest(reach, deviceId));
    } catch (error) {
      // Both owners may have tapped at once, and the other device got through first.
      const peer = connected();
      if (!peer) throw error;
      return peer;
    } finally {
      stopSearching();
    }
  }

  async leave(exceptIds?: readonly string[]): Promise<void> {
    this.stopJoining();
    this.failure = null;
    const ending = this.endSession(exceptIds);
    this.changed();
    await ending;
  }

  standBy(): Unsubscribe {
    this.standBys++;
    const stopSearching = this.context.devices.search();
    return () => {
      this.standBys--;
      stopSearching();
    };
  }

  changed(): void {
    const { peers, secrets } = this.context;
    this.adjustListening();
    const { host, guest } = this;
    if (guest)
      secrets.write('joined', { advertKey: guest.advertKey, endpoints: guest.peer.endpoints });
    else secrets.remove('joined');
    if (guest || peers.all().length === 0) secrets.remove('hosting');
    else if (host?.port.port)
      secrets.write('hosting', { advertKey: host.advertKey, port: host.port.port });
    this.session.changed();
  }

  private describe(): Session {
    if (this.guest) return this.guest.describe();
    if (this.host?.isInSession()) return this.host.describe();
    if (this.joining) return { ...IDLE, role: 'guest', state: 'connecting' };
    return this.failure ? { ...IDLE, state: 'closed', ...this.failure } : IDLE;
  }

  private async reachDevice(dialler: Dialler, deviceId: string): ReturnType<Reach> {
    const { clock, devices } = this.context;
    const device = devices.stored.get(deviceId);
    const deadline = clock.now() + CONNECT_TIMEOUT_MS;
    while (device && !dialler.isStopped && clock.now() < deadline) {
      const endpoints = await devices.locate(deviceId, LOOK_UP_MS);
      try {
        const credential = { ...device, isRemembered: true };
        return [await dialler.connect(endpoints, credential, REDIAL_TIMEOUT_MS), endpoints];
      } catch (error) {
        if (error instanceof LinkError && ['full', 'version'].includes(error.code)) throw error;
        await pause(clock, REDIAL_PAUSE_MS);
      }
    }
    throw new LinkError('not-near');
  }

  /** The session before lasts until this one has begun, and its peer stays if it is the same. */
  private async becomeGuest(reach: Reach, deviceId?: string): Promise<PairedPeer> {
    const { peers } = this.context;
    const dialler = new Dialler(this.context);
    this.stopJoining();
    this.joining = { dialler, deviceId };
    this.failure = null;
    if (this.host?.isInviting && peers.all().length === 0) this.stopHosting();
    this.changed();
    const [introduction, endpoints] = await reach(dialler).catch((error: LinkError) => {
      if (dialler.isStopped) throw new LinkError('abandoned');
      this.joining = null;
      throw this.fail('guest', error);
    });
    this.joining = null;
    this.stopBeingGuest();
    this.stopHosting();
    const peer = peers.introduced(introduction);
    peer.endpoints = endpoints;
    this.guest = new Guest(this.context, peer, introduction.greeting.advertKey);
    void peers.dismissAll([peer.id]);
    peer.attach(introduction, introduction.greeting.sessionId);
    return peer;
  }

  private mayAdmit(peerId: string): boolean {
    // Of two devices that dial each other, the one with the lower id becomes the guest.
    const yields = this.joining?.deviceId === peerId && peerId < this.context.deviceId;
    if (this.joining && !yields) return false;
    this.stopJoining();
    this.failure = null;
    const formerHost = this.guest?.peer;
    this.stopBeingGuest();
    // A moment later, since a session with nobody in it would end.
    if (formerHost && formerHost.id !== peerId) {
      void Promise.resolve().then(() => formerHost.dismiss('left'));
    }
    return true;
  }

  /** A guest takes no guests of its own, unless its host is gone. */
  private adjustListening(): void {
    const isFree = !this.guest || this.guest.peer.state === 'closed';
    const isStandingBy = this.standBys > 0 && this.context.devices.stored.size > 0 && isFree;
    if (isStandingBy && !this.host) this.startHost();
    if (!isStandingBy && (this.guest || !this.host?.isInSession())) this.stopHosting();
    this.host?.port.announce();
  }

  /** Port 0 is any. Guests stay if the host has to move to another. */
  private hostAt(port: number): Host {
    const { host } = this;
    const fits = port === 0 ? host?.port.port || host?.isInSession() : port === host?.port.port;
    if (host && fits) return host;
    return this.startHost({ port, advertKey: host?.advertKey }, true);
  }

  private startHost(at: { port?: number; advertKey?: string } = {}, isRequired = false): Host {
    const owner = { onChange: () => this.changed(), mayAdmit: (id: string) => this.mayAdmit(id) };
    this.stopHosting();
    this.host = new Host(this.context, owner, at.advertKey);
    this.hostOpened = this.host.port.open(at.port ?? 0, isRequired);
    return this.host;
  }

  private fail(role: Session['role'], error: LinkError): LinkError {
    if (this.context.peers.all().length === 0) this.failure = { role, error };
    this.changed();
    return error;
  }

  private endSession(exceptIds?: readonly string[]): Promise<void> {
    this.stopBeingGuest();
    this.stopHosting();
    return this.context.peers.dismissAll(exceptIds);
  }

  private stopHosting(): void {
    const { host } = this;
    this.host = null;
    host?.stop();
  }

  private stopBeingGuest(): void {
    this.guest?.stop();
    this.guest = null;
  }

  private stopJoining(): void {
    this.joining?.dialler.stop();
    this.joining = null;
  }
}
