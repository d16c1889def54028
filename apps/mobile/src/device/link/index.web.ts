import type { LinkPlatform } from '@toolkit/link';
import { cipher } from './web/cipher';
import { discovery, network } from './web/lent';

export const linkPlatform: LinkPlatform = { network, discovery, cipher };
