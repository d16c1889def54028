// The package ships no types. These are the parts in use, as its src/index.js has them.
declare module 'react-native-zeroconf' {
  export default class Zeroconf {
    on(event: 'update', listener: () => void): this;
    on(event: 'published', listener: (service: { name: string }) => void): this;
    getServices(): Record<string, unknown>;
    scan(type: string, protocol: string, domain: string): void;
    stop(): void;
    publishService(
      type: string,
      protocol: string,
      domain: string,
      name: string,
      port: number,
      txt: Record<string, string>,
    ): void;
    unpublishService(name: string): void;
  }
}
