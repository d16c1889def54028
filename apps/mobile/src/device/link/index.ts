import type { LinkPlatform } from '@toolkit/link';
import { cipher } from './cipher';
import { discovery } from './discovery';
import { network } from './network';

/** Import this lazily, with the link itself: it starts three native modules. */
export const linkPlatform: LinkPlatform = { network, discovery, cipher };
