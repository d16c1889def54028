import { execFileSync } from 'node:child_process';
import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import { createContext, Script } from 'node:vm';
import type { Link, LinkOptions } from '@toolkit/link';
import {
  expoCrypto,
  expoCryptoAes,
  quickBase64,
  tcpSockets,
  xorWords,
  zeroconf,
} from './nativeModules';

export function buildPhoneBundle(): string {
  return execFileSync(process.execPath, [join(__dirname, 'buildBundle.js')], {
    cwd: join(__dirname, '../../../..'),
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    maxBuffer: 64 * 2 ** 20,
  });
}

function nativeBridge(platform: LinkOptions['platform'], addresses: () => string[]) {
  const events = new EventEmitter().setMaxListeners(0).on('error', () => {});
  const emit = (event: string, body?: unknown) => void events.emit(event, body);
  const addListener = (event: string, listener: () => void) => {
    events.on(event, listener);
    return { remove: () => events.off(event, listener) };
  };
  const expoModules = {
    ExpoCrypto: expoCrypto,
    ExpoCryptoAES: expoCryptoAes,
    ToolkitHardware: {
      xorWords,
      networkAddresses: () => addresses().map((address) => ({ name: 'wlan0', address })),
    },
  };
  return {
    Platform: { OS: 'android' },
    AppState: { addEventListener: addListener },
    DeviceEventEmitter: { addListener },
    NativeEventEmitter: class {
      addListener = addListener;
    },
    NativeModules: { TcpSockets: tcpSockets(platform, emit), RNZeroconf: zeroconf(platform, emit) },
    TurboModuleRegistry: { getEnforcing: () => quickBase64 },
    requireNativeModule: (name: keyof typeof expoModules) => expoModules[name],
  };
}

/**
 * Runs the bundle as a phone would: with the few globals that Hermes and Expo provide, and no
 * Buffer, process, crypto or WebAssembly. The given platform's network lies under the native modules.
 */
export function linkFactoryFor(bundle: string): (options: LinkOptions) => Link {
  const script = new Script(bundle, { filename: 'link.android.bundle' });
  return (options) => {
    let addresses: string[] = [];
    void options.platform.network.addresses().then((own) => (addresses = own));
    const context = createContext({
      ...{ setTimeout, clearTimeout, performance, TextEncoder, TextDecoder, URLSearchParams, btoa },
      nativeBridge: nativeBridge(options.platform, () => addresses),
    });
    new Script(
      'delete globalThis.WebAssembly; globalThis.global = globalThis.self = globalThis',
    ).runInContext(context);
    script.runInContext(context);
    return context.createLink({ ...options, platform: context.linkPlatform });
  };
}
