import type { ToolDescriptor } from '@/runtime/descriptor';
import { eraseExpired, LEFT_OUT_OF_BACKUPS } from './folder';

export default {
  id: 'vault',
  title: 'Vault',
  group: 'Office',
  icon: 'lock-closed-outline',
  words: ['private', 'hide photos', 'encrypt', 'password', 'safe', 'secret'],
  help: [
    'Encrypts images, videos and music under your password. A forgotten password cannot be recovered. Back up from Settings, so that a lost phone does not take the vault with it.',
    'It locks when you leave it. Five wrong passwords lock it for 30 seconds.',
    'In a browser it cannot block screenshots, use biometrics or remove originals.',
  ],
  screen: () => import('./VaultScreen'),
  atLaunch: eraseExpired,
  stores: [
    { title: 'Vault', owner: 'user', folders: ['vault'], caches: LEFT_OUT_OF_BACKUPS },
    { title: 'Vault’s offer of a backup', owner: 'device', preferences: ['vault.backupOffered'] },
  ],
} satisfies ToolDescriptor;
