import { useMemo } from 'react';
import { usePreferenceValue } from '@/records/preferences';
import { useRecord } from '@/records/useRecords';
import { filmCameras, type FilmCamera } from '../film/film.records';
import { photoSettings } from '../preferences';
import { ownDials, standardDials, type Dials } from './dials';
import { meterExposure, type Metering, type PhotoSettings } from './photo';

export const changePhotoSettings = (changes: Partial<PhotoSettings>): Promise<void> =>
  photoSettings.set({ ...photoSettings.get(), ...changes });

export function useDials(): { settings: PhotoSettings; dials: Dials; camera?: FilmCamera } {
  const settings = usePreferenceValue(photoSettings);
  const camera = useRecord(filmCameras, settings.camera) ?? undefined;
  const { clicks } = settings;
  const dials = useMemo(
    () => (camera ? ownDials(camera) : standardDials(clicks)),
    [camera, clicks],
  );
  return { settings, dials, camera };
}

/** The exposure for this much incident light. Null without a reading. */
export function useMetering(lux: number | undefined): Metering | null {
  const { settings, dials } = useDials();
  return lux === undefined ? null : meterExposure(lux, settings, dials);
}
