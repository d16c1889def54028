import type { ReactElement } from 'react';
import { secondsNow } from '@/core/signal/source';
import { Button } from '@/ui/controls/Button';
import { StatStrip } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { READING_HZ } from '../../kit/paces';
import { formatIn } from '../../kit/shownUnit';
import { usePolled } from '../../kit/useSamples';
import { roadUnits } from '../gps/roadUnits';
import { distanceBetween } from '../gps/track';
import { setLineHere } from './lapMenu';
import { formatLap } from './lapText';
import { bestOf } from './lapTimer';
import type { Laps } from './useLaps';

/** A line further off than this belongs to another circuit. */
const FURTHEST_LINE_M = 10_000;

export function LapPanel({ drive, live, line, error }: Laps): ReactElement {
  const { fix, trouble, runningS, laps } = usePolled(READING_HZ, () => ({
    fix: drive.fixAt(secondsNow()),
    trouble: drive.troubleAt(secondsNow()),
    runningS: secondsNow() - (live.timer?.startedAt ?? NaN),
    laps: live.timer?.laps ?? [],
  }));
  const needsLine = fix && (!line || distanceBetween(line, fix) > FURTHEST_LINE_M);
  const { speed } = roadUnits();
  return (
    <>
      <StatStrip
        stats={[
          { label: speed.symbol, value: formatIn(speed, fix?.speed) },
          { label: `Lap ${laps.length + 1}`, value: formatLap(runningS, 1) },
          { label: 'Last', value: formatLap(laps.at(-1)?.timeS) },
          { label: 'Best', value: formatLap(bestOf(laps)?.timeS) },
        ]}
      />
      {(error ?? trouble) && <Hint tone={error ? 'danger' : 'faint'}>{error ?? trouble}</Hint>}
      {needsLine && (
        <Button
          small
          icon="flag-outline"
          label="Set the line here"
          onPress={() => setLineHere(drive)}
        />
      )}
    </>
  );
}
