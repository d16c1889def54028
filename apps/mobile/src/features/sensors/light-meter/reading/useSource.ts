import { usePreferenceValue } from '@/records/preferences';
import { useCapabilities } from '@/runtime/capabilities';
import { useOtherPhone } from '../../kit/remote/useMeterSource';
import { chosenCamera, prefersCamera } from '../preferences';
import type { LiveSourceId } from './lux';

/** The source in use, if this device has any, and all that it has. */
export function useSource(): { source?: LiveSourceId; sources: LiveSourceId[] } {
  const { light, cameraExposure } = useCapabilities();
  const facing = usePreferenceValue(chosenCamera);
  const wanted = usePreferenceValue(prefersCamera) || light === false ? facing : 'sensor';
  const sources = (['sensor', 'back', 'front'] as const).filter((id) =>
    id === 'sensor' ? light : cameraExposure && light !== undefined,
  );
  // Another phone's meter needs nothing of this one, just as a sensor needs no permission.
  if (useOtherPhone()) return { source: 'sensor', sources: [] };
  return { source: sources.includes(wanted) ? wanted : sources[0], sources };
}

export async function chooseSource(source: LiveSourceId): Promise<void> {
  await Promise.all([
    source !== 'sensor' && chosenCamera.set(source),
    prefersCamera.set(source !== 'sensor'),
  ]);
}
