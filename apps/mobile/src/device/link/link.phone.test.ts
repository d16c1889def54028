import { testCipher } from '@toolkit/link/testing/cipher';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { fakeHardware } from '@/testing/hardware';

const interfaces = [
  { name: 'rmnet_data0', address: '10.44.3.2' },
  { name: 'tun0', address: '10.8.0.2' },
  { name: 'wlan0', address: '192.168.1.20' },
  { name: 'swlan0', address: '192.168.43.1' },
];
fakeHardware.networkAddresses.mockReturnValue(interfaces);
jest.mock('expo-crypto/build/ExpoCrypto', () => require('./testing/nativeModules').expoCrypto);
jest.mock(
  'expo-crypto/build/aes/ExpoCryptoAES',
  () => require('./testing/nativeModules').expoCryptoAes,
);

const spies = (...names: string[]) => Object.fromEntries(names.map((name) => [name, jest.fn()]));
const tcp = spies(
  'connect',
  'listen',
  'write',
  'close',
  'destroy',
  'end',
  'setNoDelay',
  'addListener',
  'removeListeners',
);
const mdns = spies('scan', 'stop', 'registerService', 'unregisterService');
Object.assign(NativeModules, { TcpSockets: tcp, RNZeroconf: mdns });
const { network, discovery, cipher } = require('.').linkPlatform;

const isAndroid = Platform.OS === 'android';
const emit = (event: string, body: unknown) => DeviceEventEmitter.emit(event, body);
const lastCall = (spy: jest.Mock) => spy.mock.calls.at(-1);
const [, onAppStateForSearches] = lastCall(AppState.addEventListener as jest.Mock);

beforeEach(() => jest.clearAllMocks());

test('guests are offered Wi-Fi and the hotspot first, and never mobile data', async () => {
  expect(await network.addresses()).toEqual(['192.168.1.20', '192.168.43.1', '10.8.0.2']);
});

test('a dialled socket carries bytes as base64, and an error closes it', async () => {
  const dialling = network.dial({ address: '192.168.1.9', port: 4000 }, 2000);
  const [id, host, port, options] = lastCall(tcp.connect);
  expect([host, port, options.connectTimeout]).toEqual(['192.168.1.9', 4000, 2000]);
  expect(options.interface).toBe(isAndroid ? 'wifi' : undefined);
  emit('connect', { id, connection: {} });
  const socket = await dialling;
  const [onData, onClose] = [jest.fn(), jest.fn()];
  socket.read(onData, onClose);

  socket.write([Uint8Array.of(1), Uint8Array.of(0, 2, 3).subarray(1)]);
  expect(lastCall(tcp.write)).toEqual([id, 'AQID', 0]);
  emit('data', { id, data: 'BAU=' });
  expect([...lastCall(onData)[0]]).toEqual([4, 5]);

  emit('error', { id, error: 'Connection reset' });
  expect(onClose).toHaveBeenCalled();
  socket.write([Uint8Array.of(1)]);
  expect(tcp.write).toHaveBeenCalledTimes(1);
});

test('a dial is not tied to Wi-Fi on the phone’s own hotspot, or when there is no Wi-Fi', async () => {
  const onHotspot = network.dial({ address: '192.168.43.7', port: 1 }, 2000);
  expect(lastCall(tcp.connect)[3]).not.toHaveProperty('interface');
  emit('error', { id: lastCall(tcp.connect)[0], error: 'Connection refused' });
  await expect(onHotspot).rejects.toThrow('Connection refused');

  const dialling = network.dial({ address: '192.168.1.9', port: 1 }, 2000);
  if (isAndroid)
    emit('error', { id: lastCall(tcp.connect)[0], error: 'Interface wifi unreachable' });
  await new Promise((resolve) => setTimeout(resolve));
  expect(lastCall(tcp.connect)[3]).not.toHaveProperty('interface');
  emit('connect', { id: lastCall(tcp.connect)[0], connection: {} });
  await expect(dialling).resolves.toHaveProperty('write');
});

test('a listener admits local callers only, is lost when iOS suspends it, and closes once', async () => {
  const [onSocket, onLost] = [jest.fn(), jest.fn()];
  const listening = network.listen(0, onSocket, onLost);
  const [id] = lastCall(tcp.listen);
  emit('listening', { id, connection: { localAddress: '0.0.0.0', localPort: 40123 } });
  const listener = await listening;
  expect(listener.port).toBe(40123);

  emit('connection', { id, info: { id: 5000, connection: { remoteAddress: '203.0.113.9' } } });
  emit('connection', { id, info: { id: 5001, connection: { remoteAddress: '192.168.1.9' } } });
  expect([onSocket.mock.calls.length, tcp.destroy.mock.calls]).toEqual([1, [[5000]]]);

  ['background', 'active'].forEach(lastCall(AppState.addEventListener as jest.Mock)[1]);
  expect(onLost).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  listener.close();
  listener.close();
  expect(tcp.close.mock.calls).toEqual([[id]]);
});

test('an advert is found again, searches share one scan, and an early withdrawal is repeated', () => {
  const host = {
    id: 'ab'.repeat(16),
    name: 'Zoë',
    tags: '',
    port: 4000,
    addresses: ['192.168.1.20'],
  };
  const withdraw = discovery.advertise(host);
  const [type, protocol, domain, name, port, txt] = lastCall(mdns.registerService);
  expect([type, protocol, domain]).toEqual(['phonetoolkit', 'tcp', 'local.']);

  const [first, second] = [jest.fn(), jest.fn()];
  const stopFirst = discovery.browse(first);
  emit('RNZeroconfResolved', { name, port, txt, addresses: ['fe80::1'] });
  const stopSecond = discovery.browse(second);
  expect([lastCall(first)[0], lastCall(second)[0]]).toEqual([[host], [host]]);
  stopFirst();
  emit('RNZeroconfRemove', { name });
  expect([lastCall(second)[0], mdns.stop.mock.calls]).toEqual([[], []]);
  stopSecond();
  expect([mdns.scan.mock.calls.length, mdns.stop.mock.calls.length]).toEqual([1, 1]);

  withdraw();
  emit('RNZeroconfServiceRegistered', { name });
  expect(mdns.unregisterService.mock.calls.map(([called]) => called)).toEqual([name, name]);
});

test('iOS publishes and searches again after each suspension, and only then', () => {
  const withdraw = discovery.advertise({ id: 'a', name: '', tags: '', port: 1, addresses: [] });
  const listeners = [onAppStateForSearches, lastCall(AppState.addEventListener as jest.Mock)[1]];
  const stop = discovery.browse(jest.fn());
  for (const listener of listeners)
    ['background', 'active', 'inactive', 'active'].forEach(listener);
  for (const call of [mdns.registerService, mdns.scan])
    expect(call).toHaveBeenCalledTimes(isAndroid ? 1 : 2);
  withdraw();
  stop();
});

(isAndroid ? test.skip : test)(
  'a dial behind the Local Network question is made again',
  async () => {
    jest.useFakeTimers();
    fakeHardware.mayUseLocalNetwork.mockResolvedValueOnce(false);
    const dialling = network.dial({ address: '192.168.1.9', port: 1 }, 2000);
    emit('error', { id: lastCall(tcp.connect)[0], error: 'No route to host' });
    AppState.currentState = 'inactive';
    await jest.advanceTimersByTimeAsync(20_000);
    expect(tcp.connect).toHaveBeenCalledTimes(1);
    AppState.currentState = 'active';
    await jest.advanceTimersByTimeAsync(1000);
    emit('connect', { id: lastCall(tcp.connect)[0], connection: {} });
    await expect(dialling).resolves.toHaveProperty('write');
    jest.useRealTimers();
  },
);

test('the cipher opens a message that lies in one buffer without copying it', async () => {
  const [key, nonce] = [await cipher.importKey(cipher.randomBytes(32)), new Uint8Array(12)];
  const { ciphertext, tag } = await key.seal(nonce, nonce, [Uint8Array.of(0, 1, 2).subarray(1)]);
  const block = Uint8Array.of(9, ...nonce, ...ciphertext, ...tag, 9);
  const given = jest.spyOn(
    require('./testing/nativeModules').expoCryptoAes.SealedData,
    'fromCombined',
  );
  const sealed = { ciphertext: block.subarray(13, 15), tag: block.subarray(15, -1) };
  expect([...(await key.open(block.subarray(1, 13), nonce, sealed))]).toEqual([1, 2]);
  expect((given.mock.lastCall[0] as Uint8Array).buffer).toBe(block.buffer);
});

test('the cipher agrees with Node’s, and rejects another event’s name', async () => {
  const [secret, nonce, event] = [cipher.randomBytes(32), new Uint8Array(12), Uint8Array.of(7)];
  const [phone, node] = await Promise.all([cipher.importKey(secret), testCipher.importKey(secret)]);
  const plain = [Uint8Array.of(1, 2), Uint8Array.of(3)];
  expect([...(await node.open(nonce, event, await phone.seal(nonce, event, plain)))]).toEqual([
    1, 2, 3,
  ]);
  const sealed = await node.seal(nonce, event, plain);
  expect([...(await phone.open(nonce, event, sealed))]).toEqual([1, 2, 3]);
  await expect(phone.open(nonce, Uint8Array.of(8), sealed)).rejects.toThrow();
  expect(await cipher.sha256(secret)).toBe(await testCipher.sha256(secret));
});
