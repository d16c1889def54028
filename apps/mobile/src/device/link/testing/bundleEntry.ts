import { createLink } from '@toolkit/link';
import { linkPlatform } from '..';

Object.assign(globalThis, { createLink, linkPlatform });
