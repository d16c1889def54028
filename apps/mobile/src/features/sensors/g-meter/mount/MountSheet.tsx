import { useState, type ReactElement } from 'react';
import type { Vector } from '@/core/signal/vector';
import { haptic } from '@/device/haptics';
import { sensors } from '@/device/sensors';
import { Button } from '@/ui/controls/Button';
import { Hint } from '@/ui/display/states';
import { Section } from '@/ui/layout';
import { attempt, notify } from '@/ui/notices';
import { Row } from '@/ui/layout/Row';
import { Sheet } from '@/ui/dialogs/Sheet';
import { usePolled, useSamples } from '../../kit/useSamples';
import { corrected, type AxisCorrection } from '../calibration/correction';
import { EDGES, forwardFromEdge, LaunchFinder, levelledBy, Leveller } from './mount';
import { setCarMount, setFlightUp } from './setMount';
import { Step } from '../calibration/Step';

interface Props {
  vehicle: 'drive' | 'flight';
  correction: AxisCorrection;
  onClose: () => void;
}

const PLACING = {
  drive: 'Fix the phone in its mount, at any angle, and stop on level ground.',
  flight: 'Fix the phone in its mount, at any angle, on level ground or in steady, level flight.',
};

/** Level at rest, then for a car find forward. Nothing is stored until all of it has succeeded. */
export function MountSheet({ vehicle, correction, onClose }: Props): ReactElement {
  const [finder, setFinder] = useState<Leveller | LaunchFinder | null>(null);
  const progress = usePolled(8, () => finder?.progress ?? 0);
  const refusedG = usePolled(2, () => (finder instanceof Leveller ? finder.refusedG : undefined));

  async function finish(saving: Promise<void>): Promise<void> {
    onClose();
    await saving;
    haptic('succeed');
    notify(vehicle === 'drive' ? 'Mount set' : 'Levelled');
  }

  function found(vector: Vector): void {
    if (finder instanceof LaunchFinder) {
      attempt(() => finish(setCarMount({ ...finder.level, forward: vector, guessed: true })));
    } else if (vehicle === 'flight') attempt(() => finish(setFlightUp(levelledBy(vector).up)));
    else setFinder(new LaunchFinder(levelledBy(vector)));
  }

  useSamples(finder && sensors.accelerometer, (raw) => {
    const vector = finder?.add({ t: raw.t, ...corrected(raw, correction) });
    if (vector) found(vector);
  });

  return (
    <Sheet open title={vehicle === 'drive' ? 'Set the mount' : 'Level'} onClose={onClose}>
      {!finder && (
        <>
          <Step>{PLACING[vehicle]}</Step>
          <Button kind="primary" label="Level now" onPress={() => setFinder(new Leveller())} />
        </>
      )}
      {finder instanceof Leveller && <Step progress={progress}>Levelling. Keep still.</Step>}
      {refusedG !== undefined && (
        <Hint tone="caution">{`It reads a steady ${refusedG.toFixed(2)} g, which is not rest. Stop, or calibrate the phone first.`}</Hint>
      )}
      {finder instanceof LaunchFinder && (
        <>
          <Step progress={progress}>
            Level. Now pull away forwards in a straight line, and the rest is done for you.
          </Step>
          <Section title="Or choose what faces forward">
            {EDGES.map((edge) => {
              const forward = forwardFromEdge(edge, finder.level.up);
              return (
                forward && (
                  <Row
                    key={edge.label}
                    title={edge.label}
                    onPress={() => finish(setCarMount({ ...finder.level, forward }))}
                  />
                )
              );
            })}
          </Section>
        </>
      )}
    </Sheet>
  );
}
