/**
 * The native halves of tcp-socket, zeroconf, expo-crypto and quick-base64, over any network. Their
 * arguments, events and quirks follow each library's Android source.
 */
import { createCipheriv, createDecipheriv, createHash, randomFillSync } from 'node:crypto';
import type { FoundHost, LinkPlatform, Listener, RawSocket } from '@toolkit/link';

type Emit = (event: string, body?: unknown) => void;

const ANDROID_READ_BYTES = 16384;
const asBuffer = (bytes: Uint8Array) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
const asPlainBytes = (bytes: Uint8Array) =>
  new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);

/** Time spent on work that a phone does on other threads than JavaScript's, for the benchmark. */
export const otherThreads = { ms: 0 };

function offThread<T>(work: () => T): T {
  const start = performance.now();
  const result = work();
  otherThreads.ms += performance.now() - start;
  return result;
}

/** Native here too, and on the calling thread, as on a phone. */
export const xorWords = (words: Int32Array, key: number) =>
  require('bufferutil').unmask(Buffer.from(words.buffer), Buffer.from(Int32Array.of(key).buffer));

export function tcpSockets({ network }: Pick<LinkPlatform, 'network'>, emit: Emit) {
  const sockets = new Map<number, RawSocket>();
  const servers = new Map<number, Listener>();
  const later = (event: string, body: unknown) =>
    void Promise.resolve().then(() => emit(event, body));
  let acceptedId = 5000;
  const adopt = (id: number, socket: RawSocket) => {
    sockets.set(id, socket);
    socket.read(
      (bytes) => {
        for (let at = 0; at < bytes.length; at += ANDROID_READ_BYTES) {
          emit('data', {
            id,
            data: offThread(() => asBuffer(bytes).toString('base64', at, at + ANDROID_READ_BYTES)),
          });
        }
      },
      () => emit('end', { id }),
    );
  };
  const destroy = (id: number) => {
    sockets.get(id)?.close();
    if (sockets.delete(id)) later('close', { id, hadError: false });
  };
  return {
    connect(id: number, address: string, port: number, { connectTimeout }: any) {
      network.dial({ address, port }, connectTimeout).then(
        (socket) => {
          adopt(id, socket);
          emit('connect', { id, connection: { remoteAddress: address, remotePort: port } });
        },
        (error) => emit('error', { id, error: error.message }),
      );
    },
    listen(id: number, { port }: any) {
      const onSocket = (socket: RawSocket) => {
        const info = { id: acceptedId++, connection: { remoteAddress: '192.168.1.2' } };
        emit('connection', { id, info });
        adopt(info.id, socket);
      };
      network
        .listen(port, onSocket, () => {})
        .then(
          (listener) => {
            servers.set(id, listener);
            emit('listening', {
              id,
              connection: { localAddress: '0.0.0.0', localPort: listener.port },
            });
          },
          (error) => emit('error', { id, error: error.message }),
        );
    },
    write(id: number, base64: string, msgId: number) {
      offThread(() => sockets.get(id)?.write([Buffer.from(base64, 'base64')]));
      later('written', { id, msgId });
    },
    close(id: number) {
      const server = servers.get(id);
      if (!server) throw new Error(`No server socket with id ${id}`);
      server.close();
      servers.delete(id);
    },
    setNoDelay() {},
    end: destroy,
    destroy,
  };
}

export function zeroconf({ discovery }: Pick<LinkPlatform, 'discovery'>, emit: Emit) {
  const published = new Map<string, () => void>();
  let stopScan = () => {};
  return {
    registerService(
      _type: string,
      _protocol: string,
      _domain: string,
      name: string,
      port: number,
      txt: object,
    ) {
      // The list carries the record as it is. Only an IPv6 address resolves, as Android may have it.
      const service = { name, port, txt, addresses: ['fe80::1'] };
      published.set(name, discovery.advertise(service as unknown as FoundHost));
      emit('RNZeroconfServiceRegistered', service);
    },
    unregisterService: (name: string) => published.get(name)?.(),
    scan() {
      let known: FoundHost[] = [];
      stopScan = discovery.browse((services) => {
        for (const { name } of known.filter((old) => !services.includes(old))) {
          emit('RNZeroconfRemove', { name });
        }
        for (const service of services) emit('RNZeroconfResolved', service);
        known = services;
      });
    },
    stop: () => stopScan(),
  };
}

export const expoCrypto = {
  getRandomValues: (bytes: Uint8Array) => void randomFillSync(bytes),
  digest: (_algorithm: string, output: Uint8Array, bytes: Uint8Array) =>
    output.set(createHash('sha256').update(bytes).digest()),
};

class EncryptionKey {
  constructor(readonly key: Uint8Array) {}
  static import = async (key: Uint8Array) => new EncryptionKey(key);
}

class SealedData {
  constructor(readonly content: Uint8Array) {}
  static fromCombined = (content: Uint8Array) => new SealedData(content);
  combined = async () => asPlainBytes(this.content);
}

/** The library's JavaScript hands the nonce and the associated data over as base64. */
export const expoCryptoAes = {
  EncryptionKey,
  SealedData,
  async encryptAsync(plain: Uint8Array, { key }: EncryptionKey, { nonce, additionalData }: any) {
    const iv = Buffer.from(nonce, 'base64');
    const cipher = createCipheriv('aes-256-gcm', key, iv);
    cipher.setAAD(Buffer.from(additionalData, 'base64'));
    return new SealedData(
      offThread(() =>
        Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]),
      ),
    );
  },
  async decryptAsync({ content }: SealedData, { key }: EncryptionKey, { additionalData }: any) {
    const decipher = createDecipheriv('aes-256-gcm', key, content.subarray(0, 12));
    decipher.setAAD(Buffer.from(additionalData, 'base64')).setAuthTag(content.subarray(-16));
    const plain = offThread(() => decipher.update(content.subarray(12, -16)));
    decipher.final();
    return asPlainBytes(plain);
  },
};

export const quickBase64 = {
  base64FromArrayBuffer: (buffer: ArrayBuffer) => Buffer.from(buffer).toString('base64'),
  base64ToArrayBuffer(base64: string) {
    const bytes = Buffer.allocUnsafeSlow(Buffer.byteLength(base64, 'base64'));
    bytes.write(base64, 'base64');
    return bytes.buffer;
  },
};
