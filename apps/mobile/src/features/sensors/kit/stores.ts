import type { StoredData } from '@/records/storedData';

export const storedCalibrations: StoredData = {
  title: 'Calibrations',
  owner: 'device',
  records: () => import('./calibration.records'),
};

export const storedRecordings: StoredData[] = [
  {
    title: 'Sensor recordings',
    owner: 'user',
    records: () => import('./recordings/store/recording.records'),
    folders: ['recordings'],
  },
  { title: 'Summaries of recordings', owner: 'device', folders: ['summaries'] },
];
