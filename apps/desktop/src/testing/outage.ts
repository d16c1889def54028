import type { Network, RawSocket } from '@toolkit/link';
import { nodeNetwork } from '../platform/network';

/**
 * Loopback with a Wi-Fi switch: pass its `network` to `startServer`. While it is off, dials time
 * out and open sockets go silent without closing; those stay silent, as after a change of address.
 */
export function createSwitchableNetwork(inner: Network = nodeNetwork(false)) {
  let isOff = false;
  let era = 0;
  let carried = 0;
  let trap: { at: number; spring: () => void } | null = null;

  const wrap = (socket: RawSocket): RawSocket => {
    const born = era;
    const isAlive = () => !isOff && born === era;
    return {
      write(pieces) {
        if (!isAlive()) return;
        socket.write(pieces);
        for (const piece of pieces) carried += piece.length;
        if (trap && carried >= trap.at) trap.spring();
      },
      read: (onData, onClose) =>
        socket.read(
          (bytes) => isAlive() && onData(bytes),
          () => isAlive() && onClose(),
        ),
      close: () => socket.close(),
    };
  };

  const network: Network = {
    addresses: () => inner.addresses(),
    listen: (port, onSocket, onLost) => inner.listen(port, (raw) => onSocket(wrap(raw)), onLost),
    async dial(endpoint, timeoutMs) {
      if (!isOff) return wrap(await inner.dial(endpoint, timeoutMs));
      await new Promise((resolve) => setTimeout(resolve, Math.min(timeoutMs, 1000)));
      throw new Error('The network is off');
    },
  };

  const switchOff = () => {
    isOff = true;
    era++;
    trap = null;
  };

  return {
    network,
    switchOff,
    switchOn: () => void (isOff = false),
    /** Switches off once this many more bytes have been sent, and resolves then. */
    switchOffAfter: (bytes: number) =>
      new Promise<void>((resolve) => {
        const spring = () => {
          switchOff();
          resolve();
        };
        trap = { at: carried + bytes, spring };
      }),
    /** All bytes sent so far, to show that a resumed file was not sent twice. */
    bytesCarried: () => carried,
  };
}
