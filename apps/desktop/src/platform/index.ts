import type { LinkPlatform } from '@toolkit/link';
import { createLocalDiscovery } from '@toolkit/link/localDiscovery';
import { nodeCipher } from './cipher';
import { nodeNetwork } from './network';

/** Without `lan`, nothing leaves this computer, multicast included. */
export async function nodePlatform(lan: boolean): Promise<LinkPlatform> {
  const discovery = lan ? (await import('./mdns')).mdns : createLocalDiscovery();
  return { network: nodeNetwork(lan), discovery, cipher: nodeCipher };
}
