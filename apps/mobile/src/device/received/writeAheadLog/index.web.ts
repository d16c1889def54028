export { hasLoggedFiles, replayLog } from './web/log';
export { withWriteAheadLog } from './web/loggedInbox';
