import type { ReactElement } from 'react';
import { RecordingList } from '../../kit/recordings/view/RecordingList';
import { lightRecordings } from './recordingKind';

export default function RecordingsScreen(): ReactElement {
  return <RecordingList kind={lightRecordings} />;
}
