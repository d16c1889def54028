import { useMemo } from 'react';
import * as v from 'valibot';
import type { SensorSource } from '@/core/signal/source';
import { useMeterSource } from '../../kit/remote/useMeterSource';
import { ProfileSchema } from '../calibration/profile.records';
import { useProfiles } from '../calibration/useProfiles';
import type { LightSample, LiveSourceId } from './lux';
import { lightSources, sensorLimit } from './sources';

const SetupSchema = v.object({
  id: v.picklist(['sensor', 'back', 'front']),
  profile: v.optional(ProfileSchema),
  /** The raw reading from which it counts as saturated, where that is known. */
  limit: v.optional(v.number()),
});

export interface LightSource extends v.InferOutput<typeof SetupSchema> {
  /** Null until its calibration has loaded. */
  samples: SensorSource<LightSample> | null;
  /** Set where it is another phone's. */
  phone?: string;
}

/** This phone's source `own` with its calibration, or those of the phone that is being read. */
export function useLightSource(own: LiveSourceId): LightSource {
  const { active: profile, loaded } = useProfiles(own);
  const limit = useMemo(() => (own === 'sensor' ? sensorLimit() : Infinity), [own]);
  const { source, setup } = useMeterSource(
    {
      source: loaded ? lightSources[own] : null,
      setup: { id: own, profile, limit: limit < Infinity ? limit : undefined },
    },
    SetupSchema,
    own,
  );
  return { ...setup, samples: source, phone: source?.remote?.phone };
}
