import { useState, type ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/layout/Row';
import type { ShownUnit } from '../../kit/shownUnit';
import { formatLight, type LightReading } from '../reading/lux';
import { describeRatio } from './photo';

interface Props {
  unit: ShownUnit;
  reading: LightReading | null;
}

const SIDES = ['Key', 'Fill'] as const;

export function KeyToFill({ unit, reading }: Props): ReactElement {
  const [taken, setTaken] = useState<Partial<Record<(typeof SIDES)[number], LightReading>>>({});
  return (
    <Section
      title="Key to fill"
      note="At the subject, face each light in turn and shade the other."
    >
      {SIDES.map((side) => (
        <Row
          key={side}
          title={`${side} light`}
          value={taken[side] && formatLight(unit, taken[side].lux, taken[side].saturated)}
          trailing={
            <Button
              small
              label="Take"
              aria-label={`Take the ${side.toLowerCase()} light`}
              disabled={!reading}
              onPress={() => setTaken({ ...taken, [side]: reading })}
            />
          }
        />
      ))}
      {taken.Key && taken.Fill && (
        <Row title="Ratio" value={describeRatio(taken.Key, taken.Fill)} />
      )}
    </Section>
  );
}
