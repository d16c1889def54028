import { LinkError } from '../errors';
import { greetHost, type Credential, type Introduction } from '../pairing/handshake';
import type { Endpoint } from '../ports';
import type { Wire } from '../wire/wire';
import type { SessionContext } from './context';

export const REDIAL_TIMEOUT_MS = 2000;
export const REDIAL_PAUSE_MS = 250;
const GREETING_TIMEOUT_MS = 8000;

/** Reaches a host and greets it, one try at a time, until stopped. */
export class Dialler {
  isStopped = false;
  private greeting: Wire | null = null;

  constructor(private readonly context: SessionContext) {}

  /** Rejects with a LinkError. */
  async connect(
    endpoints: Endpoint[],
    credential: Credential,
    timeoutMs: number,
  ): Promise<Introduction> {
    const { cipher, clock, identity, launchId, peers, profile } = this.context;
    const wire = await this.dial(endpoints, timeoutMs);
    this.greeting = wire;
    const cancelExpiry = clock.after(GREETING_TIMEOUT_MS, () => wire.close());
    try {
      const introduction = await greetHost(wire, credential, {
        cipher,
        identity,
        greetingFor: (id) => ({ ...profile(), launchId, sessionId: peers.get(id)?.sessionId }),
      });
      if (this.isStopped) throw new LinkError('abandoned');
      return introduction;
    } catch (cause) {
      wire.close();
      throw cause instanceof LinkError ? cause : new LinkError('unreachable', cause);
    } finally {
      this.greeting = null;
      cancelExpiry();
    }
  }

  stop(): void {
    this.isStopped = true;
    this.greeting?.close();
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
}
