import type { ReactElement } from 'react';
import { RecordingList } from '../kit/recordings/RecordingList';
import { gRecordings } from './recordingKind';

export default function RecordingsScreen(): ReactElement {
  return <RecordingList kind={gRecordings} />;
}
