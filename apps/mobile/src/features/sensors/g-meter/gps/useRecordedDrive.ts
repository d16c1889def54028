import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { statsOf } from '@/core/signal/stats';
import { attempt } from '@/ui/notices';
import type { Recording } from '../../kit/recordings/store/recording.records';
import { lapsOf, type Gate, type Lap } from '../laps/lapTimer';
import { gateOf } from '../laps/startLine';
import { adoptMountFromGps } from '../mount/adoptMount';
import { circumstancesOf } from '../recording/circumstances';
import { readTrack } from './readDrive';
import { isSharp, LONGEST_STEP_S, pairsOf, travelBetween, type TrackFix } from './track';

export interface RecordedDrive {
  track: TrackFix[];
  gate: Gate | null;
  laps: Lap[];
  topSpeed: number;
  distanceM: number;
}

/** What a recording's fixes show. Null while they load, and if it has none. */
export function useRecordedDrive(recording: Recording | null | undefined): RecordedDrive | null {
  const [loaded, setLoaded] = useState<{ id: string; track: TrackFix[] }>();
  const load = useEffectEvent(async () => {
    if (!recording) return;
    const track = await readTrack(recording);
    setLoaded({ id: recording.id, track });
    await adoptMountFromGps(recording, track);
  });
  useEffect(() => attempt(() => load()), [recording?.id, recording?.state]);

  const track = loaded?.id === recording?.id ? loaded?.track : undefined;
  const { latitude, longitude = 0, heading } = circumstancesOf(recording?.notes ?? {}).line ?? {};
  return useMemo(() => {
    if (!track?.length) return null;
    const gate = latitude === undefined ? null : gateOf({ latitude, longitude, heading }, track);
    const timed = track.filter((fix) => fix.speed >= 0);
    return {
      track,
      gate,
      laps: gate ? lapsOf(track, gate) : [],
      topSpeed: statsOf(timed.filter(isSharp).map(({ speed }) => speed)).max,
      distanceM: pairsOf(timed)
        .filter(([from, to]) => to.t - from.t <= LONGEST_STEP_S)
        .reduce((sum, [from, to]) => sum + travelBetween(from, to), 0),
    };
  }, [track, latitude, longitude, heading]);
}
