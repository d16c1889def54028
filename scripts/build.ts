import { buildCommand, buildWeb } from './lib/builds';

buildCommand();
buildWeb();
