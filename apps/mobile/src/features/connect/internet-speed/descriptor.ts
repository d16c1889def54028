import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'internet-speed',
  title: 'Internet speed',
  group: 'Connect',
  icon: 'cloud-download-outline',
  words: ['speed test', 'bandwidth', 'download', 'upload', 'ping', 'latency', 'wifi', 'mbps'],
  help: [
    'Measures download, upload and ping between this device and the toolkit’s own test server, and keeps each result. A server on your own network measures only that network.',
    'It can also test the Wi-Fi to a connected phone, with no server and no internet. That includes the app’s encryption, so it is about what a file transfer can reach.',
    'A test takes about ten seconds. It moves about 5 MB at 5 Mbit/s, 110 MB at 100 Mbit/s and 230 MB on the fastest links, all of it filler.',
  ],
  screen: () => import('./InternetSpeedScreen'),
  onLink: async (link) => (await import('./peerTest')).answerSpeedTests(link),
  stores: [{ title: 'Speed tests', owner: 'user', records: () => import('./speedTest.records') }],
} satisfies ToolDescriptor;
