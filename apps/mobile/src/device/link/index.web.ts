import type { LinkPlatform } from '@toolkit/link';
import { cipher } from './web/cipher';
import { discovery, network } from './web/socketProxy';

export const linkPlatform: LinkPlatform = { network, discovery, cipher };
