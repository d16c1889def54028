import { usePreferenceValue } from '@/records/preferences';
import { useRecords } from '@/records/useRecords';
import { chosenProfiles } from '../preferences';
import type { LiveSourceId } from '../reading/lux';
import { profiles, type Profile } from './profile.records';

/** This source's profiles, and the one in use. `loaded` is false until that is known. */
export function useProfiles(source: LiveSourceId): {
  own: Profile[];
  active?: Profile;
  loaded: boolean;
} {
  const { records, status } = useRecords(profiles);
  const id = usePreferenceValue(chosenProfiles)[source];
  const own = records.filter((profile) => profile.source === source);
  return { own, active: own.find((profile) => profile.id === id), loaded: status !== 'loading' };
}
