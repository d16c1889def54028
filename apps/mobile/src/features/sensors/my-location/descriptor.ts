import type { ToolDescriptor } from '@/runtime/descriptor';

export default {
  id: 'my-location',
  title: 'My location',
  group: 'Sensors',
  icon: 'location-outline',
  words: ['gps', 'coordinates', 'latitude', 'longitude', 'position', 'where am i'],
  help: [
    'Shows your latitude and longitude, without the internet. It shows no address, since looking one up would send your position to a server.',
  ],
  needs: ['location'],
  permissions: ['location'],
  screen: () => import('./MyLocationScreen'),
} satisfies ToolDescriptor;
