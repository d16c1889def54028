import { systemClock } from '@toolkit/link/clock';
import type { ReactElement } from 'react';
import type { Meeting } from '@/runtime/connection/meetings/meeting';
import type { Live } from '@/runtime/connection/meetings/liveMode';
import { memberNames } from '@/widgets/live/Lobby';
import { CameraEnd } from './CameraEnd';
import { RemoteCamera } from './remoteCamera';
import { SharedCamera } from './sharedCamera';
import { ViewerEnd } from './ViewerEnd';

export function cameraEngine(meeting: Meeting): SharedCamera | RemoteCamera {
  return meeting.role === 'camera'
    ? new SharedCamera(meeting, systemClock)
    : new RemoteCamera(meeting, systemClock);
}

export function CameraMeeting({ live }: { live: Live<SharedCamera | RemoteCamera> }): ReactElement {
  const { engine, meeting } = live;
  return engine instanceof SharedCamera ? (
    <CameraEnd meeting={meeting} shared={engine} viewer={memberNames(live)} />
  ) : (
    <ViewerEnd meeting={meeting} remote={engine} owner={memberNames(live)} />
  );
}
