import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Only a name for the page's origin, so that it is not a secure context. Nothing is sent to it. */
const LAN_ADDRESS = '192.168.1.20';

/**
 * A SOCKS proxy that takes each connection to the same port on loopback. Through it a browser sees
 * a host as on a Wi-Fi, whose traffic a test can record and cut.
 */
export async function openLan({ records = false } = {}) {
  const recorded: Buffer[] = [];
  const sockets = new Set<Socket>();
  let isOff = false;
  const hold = (socket: Socket) => {
    sockets.add(socket);
    return socket
      .setNoDelay()
      .on('error', () => {})
      .on('close', () => sockets.delete(socket));
  };

  async function serve(browser: Socket) {
    await once(browser, 'data');
    browser.write(Uint8Array.of(5, 0));
    const [request]: Buffer[] = await once(browser, 'data');
    if (isOff || !request) return;
    const host = hold(connect(request.readUInt16BE(request.length - 2), '127.0.0.1'));
    host.on('close', () => isOff || browser.end());
    browser.write(Uint8Array.of(5, 0, 0, 1, 0, 0, 0, 0, 0, 0));
    browser.pipe(host).pipe(browser);
    if (records) for (const end of [browser, host]) end.on('data', (bytes) => recorded.push(bytes));
  }

  const server = createServer((browser) => void serve(hold(browser)).catch(() => {}));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    proxy: { server: `socks5://127.0.0.1:${port}` },
    urlOf: (hostUrl: string) => hostUrl.replace('127.0.0.1', LAN_ADDRESS),
    traffic: () => Buffer.concat(recorded),
    /** Open connections go silent for good, and new ones get no answer meanwhile. */
    async cutFor(ms: number) {
      isOff = true;
      for (const socket of sockets) socket.unpipe();
      await new Promise((resolve) => setTimeout(resolve, ms));
      isOff = false;
    },
    close() {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
