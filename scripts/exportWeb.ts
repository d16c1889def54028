import { buildWeb } from './lib/builds';

buildWeb();
