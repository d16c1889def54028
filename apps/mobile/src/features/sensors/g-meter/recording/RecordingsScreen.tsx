import type { ReactElement } from 'react';
import { RecordingList } from '../../kit/recordings/view/RecordingList';
import { gRecordings } from './recordingKind';

export default function RecordingsScreen(): ReactElement {
  return <RecordingList kind={gRecordings} />;
}
