import type { ReactElement } from 'react';
import type { ScreenLoader } from '@/runtime/descriptor';
import { FaultBoundary } from './FaultBoundary';
import { LazyScreen } from './LazyScreen';

function lazyRoute(title: string, load: ScreenLoader): () => ReactElement {
  return function Route() {
    return (
      <FaultBoundary title={title}>
        <LazyScreen title={title} load={load} />
      </FaultBoundary>
    );
  };
}

export const ConnectRoute = lazyRoute('Connect', () => import('./ConnectHub'));
export const JoinRoute = lazyRoute('Join', () => import('@/features/connect/kit/join/JoinScreen'));
export const SettingsRoute = lazyRoute('Settings', () => import('./settings/SettingsScreen'));
export const PrivacyRoute = lazyRoute('Privacy', () => import('./settings/PrivacyScreen'));
export const LicencesRoute = lazyRoute('Licences', () => import('./settings/LicencesScreen'));
export const DeletedRoute = lazyRoute('Recently deleted', () => import('./settings/DeletedScreen'));

// One chunk for the three, which share most of their code.
const backupScreens = () => import('./backup/screens');
export const BackupRoute = lazyRoute('Back up', async () => ({
  default: (await backupScreens()).BackupScreen,
}));
export const RestoreRoute = lazyRoute('Restore', async () => ({
  default: (await backupScreens()).RestoreScreen,
}));
export const MoveRoute = lazyRoute('Move to a new phone', async () => ({
  default: (await backupScreens()).MoveScreen,
}));
export const CheckRoute = lazyRoute('Check this phone', () => import('./phoneCheck/CheckScreen'));
