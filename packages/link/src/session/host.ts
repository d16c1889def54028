import { BrowserAccess, type Admission } from '../browsers/browserAccess';
import type { BrowserInvitation, GuestPage } from '../browsers/types';
import { LinkError } from '../errors';
import type { Invitation } from '../invitation';
import { greetGuest } from '../pairing/handshake';
import type { Attempt, Introduction, KnownDevice, Refusal } from '../pairing/handshake';
import { randomId, recognitionTag } from '../pairing/keys';
import { PairingCode } from '../pairing/pairingCode';
import type { Payload } from '../wire/messages';
import { packMessage } from '../wire/packing';
import type { Wire } from '../wire/wire';
import type { SessionContext } from './context';
import { HostPort } from './hostPort';
import { IDLE } from './idle';
import type { Session, SessionState } from './types';

const MAX_GUESTS = 8;
const MAX_ABSENT_GUESTS = 24;
const GREETING_TIMEOUT_MS = 10_000;

interface HostOwner {
  onChange: () => void;
  /** Asked last before a guest comes in, so that this device can stop being another's guest. */
  mayAdmit: (peerId: string) => boolean;
}

/** Admits returning guests and remembered devices, and while it invites, whoever has the code. */
export class Host {
  readonly codes: PairingCode;
  readonly port: HostPort;
  isInviting = false;
  browsers: BrowserAccess | null = null;
  private readonly removed: { secret: string }[] = [];

  /** Guests recognise this host's advert by `advertKey`. */
  constructor(
    private readonly context: SessionContext,
    private readonly owner: HostOwner,
    readonly advertKey = randomId(context.cipher),
  ) {
    const { cipher, clock, devices, profile } = context;
    this.codes = new PairingCode(cipher, clock, owner.onChange);
    this.port = new HostPort(context, {
      onWire: (wire) => void this.greet(wire),
      onChange: owner.onChange,
      page: () => this.browsers?.page,
      advert: () => ({
        name: this.isInviting ? profile().peerName : '',
        secrets: [advertKey, ...[...devices.stored.values()].map(({ secret }) => secret)],
      }),
      isKnown: () => this.isInSession(),
    });
  }

  /** Otherwise it only listens for remembered devices. */
  isInSession(): boolean {
    return this.isInviting || this.context.peers.all().length > 0;
  }

  invitation(): Invitation | null {
    const { port, addresses } = this.port;
    return this.isInviting && port !== 0 ? { code: this.codes.code, port, addresses } : null;
  }

  browserInvitation(): BrowserInvitation | null {
    const { port, addresses } = this.port;
    const codes = this.browsers?.codes;
    return codes ? { code: codes.code, port, addresses, isPaused: codes.isPaused } : null;
  }

  inviteBrowsers(page: GuestPage): void {
    const owner = { onChange: this.owner.onChange, onLapse: () => this.stopBrowsers() };
    this.browsers ??= new BrowserAccess(page, this.context, owner);
    this.browsers.renew();
  }

  stopBrowsers(): void {
    const { browsers } = this;
    if (!browsers) return;
    this.browsers = null;
    browsers.stop();
    this.owner.onChange();
  }

  describe(): Session {
    const [state, guests] = [this.state(), this.context.peers.all()];
    return {
      ...IDLE,
      role: 'host',
      state,
      invitation: this.invitation(),
      pairingPaused: this.codes.isPaused,
      peers: guests.map(({ status }) => status.get()),
      redialling: guests.some((guest) => guest.isAwaited && guest.state !== 'connected'),
      error: state === 'closed' ? new LinkError('silent') : null,
    };
  }

  remove(peerId: string): void {
    const guest = this.context.peers.get(peerId);
    if (!guest) return;
    if (this.removed.push({ secret: guest.secret }) > MAX_ABSENT_GUESTS) this.removed.shift();
    void guest.dismiss('removed');
    this.codesFor(guest.isLimited)?.replace();
  }

  stop(): void {
    this.codes.stop();
    this.port.stop();
    this.stopBrowsers();
  }

  private state(): SessionState {
    const present = this.context.peers.all().filter(({ state }) => state !== 'closed');
    // A guest of the last launch has no session until it is back.
    if (present.some(({ sessionId }) => sessionId !== undefined)) return 'connected';
    if (this.invitation()) return 'advertising';
    return this.isInviting || present.length > 0 ? 'connecting' : 'closed';
  }

  private isFullWithout(peerId?: string): boolean {
    const guests = this.context.peers.all().filter(({ sessionId }) => sessionId !== undefined);
    return (
      guests.filter(({ id, state }) => id !== peerId && state !== 'closed').length >= MAX_GUESTS
    );
  }

  private codesFor(isBrowser = false): PairingCode | undefined {
    return isBrowser ? this.browsers?.codes : this.codes;
  }

  private beginAttempt(isBrowser?: boolean): Attempt | Refusal {
    const codes = this.codesFor(isBrowser);
    if (!this.isInviting || !codes) return 'wrong-code';
    return codes.isPaused ? 'paused' : codes.begin();
  }

  private recall({ nonce, tag }: { nonce: string; tag: string }): KnownDevice | Refusal {
    const { deviceId, devices, peers } = this.context;
    const matches = ({ secret }: { secret: string }): boolean =>
      recognitionTag(secret, deviceId, nonce) === tag;
    const guest = peers.all().find(matches);
    if (guest) return { peerId: guest.id, secret: guest.secret };
    const device = [...devices.stored.values()].find(matches);
    if (device) return { ...device, isRemembered: true };
    return this.removed.some(matches) ? 'removed' : 'wrong-code';
  }

  private async greet(wire: Wire): Promise<void> {
    const { cipher, clock, identity } = this.context;
    const cancelExpiry = clock.after(GREETING_TIMEOUT_MS, () => wire.close());
    const introduction = await greetGuest(wire, {
      cipher,
      identity,
      beginAttempt: () => this.beginAttempt(wire.line.isFromPage),
      recall: (hello) => this.recall(hello),
    }).catch(() => wire.close());
    cancelExpiry();
    if (!introduction) return;
    const admission = introduction.isLimited ? await this.admissionOf(introduction) : 'admitted';
    const bar = admission === 'admitted' ? this.barTo(introduction) : admission;
    if (bar) await introduction.channel.sayBye(bar, clock);
    else this.admit(introduction);
  }

  private async admissionOf(introduction: Introduction): Promise<Admission | 'left'> {
    const { browsers } = this;
    const admission = await browsers?.admissionOf(introduction);
    return admission && browsers === this.browsers ? admission : 'left';
  }

  /** Things may have changed while the handshake ran. */
  private barTo({ pairing }: Introduction): Payload<'bye'>['reason'] | null {
    if (this.port.isStopped) return 'left';
    if (this.removed.some(({ secret }) => secret === pairing.secret)) return 'removed';
    if (this.isFullWithout(pairing.peerId)) return 'full';
    return this.owner.mayAdmit(pairing.peerId) ? null : 'left';
  }

  private admit(introduction: Introduction): void {
    const { cipher, launchId, peers, profile } = this.context;
    const peer = peers.introduced(introduction);
    const absent = peers.all().filter((other) => other !== peer && other.state === 'closed');
    const isResumed = peer.sessionId && peer.sessionId === introduction.greeting.sessionId;
    const sessionId = isResumed ? peer.sessionId : randomId(cipher);
    const { advertKey } = this;
    introduction.channel.send(
      packMessage('greeting', { ...profile(), launchId, sessionId, advertKey }),
    );
    peer.attach(introduction, sessionId);
    if (absent.length >= MAX_ABSENT_GUESTS) absent[0]?.end('silent');
  }
}
