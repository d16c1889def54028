import { useState, type ReactElement } from 'react';
import type { Vector } from '@/core/signal/vector';
import { haptic } from '@/device/haptics';
import { sensors } from '@/device/sensors';
import { Button } from '@/ui/controls/Button';
import { Section } from '@/ui/layout';
import { attempt, notify } from '@/ui/notices';
import { Row } from '@/ui/layout/Row';
import { Sheet } from '@/ui/dialogs/Sheet';
import { usePolled, useSamples } from '../../kit/useSamples';
import { corrected, type AxisCorrection } from '../calibration/correction';
import { EDGES, forwardFromEdge, LaunchFinder, Leveller } from './mount';
import { carMount, flightUp } from '../settings';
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

  async function finish(saving: Promise<void>): Promise<void> {
    onClose();
    await saving;
    haptic('succeed');
    notify(vehicle === 'drive' ? 'Mount set' : 'Levelled');
  }

  function found(direction: Vector): void {
    if (finder instanceof LaunchFinder) {
      attempt(() => finish(carMount.set({ up: finder.up, forward: direction })));
    } else if (vehicle === 'flight') attempt(() => finish(flightUp.set(direction)));
    else setFinder(new LaunchFinder(direction));
  }

  useSamples(finder && sensors.accelerometer, (raw) => {
    const direction = finder?.add({ t: raw.t, ...corrected(raw, correction) });
    if (direction) found(direction);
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
      {finder instanceof LaunchFinder && (
        <>
          <Step progress={progress}>
            Level. Now pull away forwards in a straight line, and the rest is done for you.
          </Step>
          <Section title="Or choose what faces forward">
            {EDGES.map((edge) => {
              const forward = forwardFromEdge(edge, finder.up);
              return (
                forward && (
                  <Row key={edge.label} title={edge.label} onPress={() => found(forward)} />
                )
              );
            })}
          </Section>
        </>
      )}
    </Sheet>
  );
}
