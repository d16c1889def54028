import type { ReactElement } from 'react';
import type { ScalarSample, SensorSource } from '@/core/signal/source';
import { magnitude, type Vector } from '@/core/signal/vector';
import { angle, scaledUnit } from '@/core/units';
import { Hint } from '@/ui/display/states';
import { ambientField } from '../kit/magnetic/field';
import { MagneticScreen } from '../kit/magnetic/MagneticScreen';
import { PortraitOnly } from '../kit/PortraitOnly';
import type { UnitTable } from '../kit/shownUnit';
import { upward } from '../kit/upward';
import { CompassRose } from './CompassRose';
import { compassPoint, DisturbanceWatch, headingOf, pointerOf, type Pointer } from './heading';

const UNITS: UnitTable = [
  { ...angle.degree, digits: 0 },
  { ...scaledUnit('mil', 'NATO mil', 360 / 6400), digits: 0 },
];

const SIDES: Record<Pointer, string> = {
  top: '',
  back: ' · back of the phone',
  bottom: ' · bottom edge',
};

// The two vectors are smoothed, never the angle, so nothing jumps between 359° and 0°.
const headings: SensorSource<ScalarSample & { disturbed: boolean; pointer?: Pointer }> = {
  subscribe(onSample, onError) {
    const watch = new DisturbanceWatch();
    let up: Vector | undefined;
    let pointer: Pointer | undefined;
    const stops = [
      upward.subscribe((sample) => (up = sample), onError),
      ambientField.subscribe(({ t, ...field }) => {
        const disturbed = watch.isDisturbed(t, magnitude(field));
        if (!up) return;
        pointer = pointerOf(up, pointer);
        onSample({ t, value: headingOf(up, field, pointer), disturbed, pointer });
      }, onError),
    ];
    return () => stops.forEach((stop) => stop());
  },
};

export default function CompassScreen(): ReactElement {
  return (
    <>
      <PortraitOnly />
      <MagneticScreen
        source={headings}
        units={UNITS}
        wrap={360}
        leastSpan={20}
        status={({ sample }) =>
          sample?.disturbed ? (
            <Hint tone="caution">Disturbed field: move from metal</Hint>
          ) : (
            sample && (
              <Hint icon="navigate">{`${compassPoint(sample.value)} · magnetic${SIDES[sample.pointer ?? 'top']}`}</Hint>
            )
          )
        }
        dial={({ sample, sampleNow }) => (
          <CompassRose pointing={sample !== null} headingNow={sampleNow} />
        )}
      />
    </>
  );
}
