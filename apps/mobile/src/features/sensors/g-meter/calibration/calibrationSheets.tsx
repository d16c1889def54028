import { useState, type ReactElement } from 'react';
import type { Vector } from '@/core/signal/vector';
import { beep } from '@/device/audio/tones';
import { haptic } from '@/device/haptics';
import { sensors } from '@/device/sensors';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import { Sheet } from '@/ui/dialogs/Sheet';
import { usePolled, useSamples } from '../../kit/useSamples';
import { correctedAtRest, type AxisCorrection } from './correction';
import { FACES, fitSixFaces, missingFaces, PoseCollector } from './sixFaces';
import { ON_A_TABLE, POSE, Steadiness } from './steadiness';
import { Step } from './Step';

export interface Fitting {
  /** Takes the still means, and what works out their correction or refuses them. */
  onPoses: (means: Vector[], fit: () => AxisCorrection) => void;
  onClose: () => void;
}

export function RestSheet({
  correction,
  onPoses,
  onClose,
}: Fitting & { correction: AxisCorrection }): ReactElement {
  const [{ whole, part, means }] = useState(() => ({
    whole: new Steadiness(ON_A_TABLE),
    part: new Steadiness(POSE),
    means: [] as Vector[],
  }));
  const progress = usePolled(8, () => whole.progress);
  useSamples(sensors.accelerometer, (raw) => {
    const [mean, partMean] = [whole.add(raw), part.add(raw)];
    if (partMean) means.push(partMean);
    if (mean) onPoses([mean, ...means.slice(-3)], () => correctedAtRest(mean, correction));
  });
  return (
    <Sheet open title="Calibrate at rest" onClose={onClose}>
      <Step progress={progress}>
        Put the phone down the way it will be used, and leave it still for two seconds.
      </Step>
    </Sheet>
  );
}

export function SixFaceSheet({ onPoses, onClose }: Fitting): ReactElement {
  const [poses] = useState(() => new PoseCollector());
  const [missing, setMissing] = useState(FACES);
  const facing = usePolled(5, () => poses.facing);

  useSamples(sensors.accelerometer, (raw) => {
    if (!poses.add(raw)) return;
    const left = missingFaces(poses.means);
    if (left.length === missing.length) return;
    setMissing(left);
    // The screen may be facing the floor.
    beep({ hz: 1320, ms: 90 });
    if (left.length > 0) return haptic('choose');
    onPoses(poses.means, () => fitSixFaces(poses.means));
  });

  return (
    <Sheet open title="Six-face calibration" onClose={onClose}>
      <Step progress={1 - missing.length / FACES.length}>
        Hold the phone still in each pose until it beeps, in any order. It need not be straight, and
        pauses at other angles help.
      </Step>
      <Section>
        {FACES.map((face) =>
          missing.includes(face) ? (
            <Row
              key={face.name}
              title={face.name}
              tone={face === facing ? 'accent' : undefined}
              value={face === facing ? 'Keep still' : 'Missing'}
              mark="ellipse-outline"
            />
          ) : (
            <Row key={face.name} title={face.name} tone="good" value="Done" mark="checkmark" />
          ),
        )}
      </Section>
    </Sheet>
  );
}
