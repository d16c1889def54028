export { BackupScreen } from './BackupScreen';
export { MoveScreen } from './MoveScreen';
export { RestoreScreen } from './RestoreScreen';
