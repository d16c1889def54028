import type { ToolDescriptor } from '@/runtime/descriptor';
import { wifiCall } from './mode';

export default {
  id: 'wifi-call',
  title: 'Wi-Fi call',
  group: 'Connect',
  icon: 'call-outline',
  words: ['voice', 'phone', 'talk', 'intercom', 'ring', 'voip'],
  help: [
    'A voice call to a paired phone over your own Wi-Fi, encrypted, with no internet. It cannot dial a number, and rings only while the app is open on the other phone.',
    'Mute sends no sound at all. The call goes on while you use other tools, and ends if a phone call comes in.',
  ],
  needs: ['microphone'],
  usesLink: true,
  liveMode: wifiCall,
  screen: () => import('./CallScreen'),
} satisfies ToolDescriptor;
