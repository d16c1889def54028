import { describeLinkContract } from './testing/contract';

describeLinkContract('in Node');
