import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'vault',
  title: 'Vault',
  group: 'Office',
  icon: 'lock-closed-outline',
  words: ['private', 'hide photos', 'encrypt', 'password', 'safe', 'secret'],
  help: [
    'Encrypts images, videos and music under your password. A forgotten password cannot be recovered, and the vault is in no backup: export what you cannot lose before you change phones or remove the app.',
    'It locks when you leave it. Five wrong passwords lock it for 30 seconds.',
    'In a browser it cannot block screenshots, use biometrics or remove originals.',
  ],
  screen: () => import('./VaultScreen'),
  stores: [{ title: 'Vault', owner: 'user', folders: ['vault'] }],
} satisfies ToolDescriptor;
