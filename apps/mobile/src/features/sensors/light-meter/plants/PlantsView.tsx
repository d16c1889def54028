import type { ReactElement } from 'react';
import { clamp } from '@/core/numbers/format';
import { usePreference } from '@/runtime/usePreference';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { Section } from '@/ui/layout';
import { Reading } from '@/ui/display/Reading';
import { Row } from '@/ui/layout/Row';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { NO_VALUE, type ShownUnit } from '../../kit/shownUnit';
import { atLeast, formatLight, type LightReading } from '../reading/lux';
import {
  CANNOT_TELL,
  dailyLightIntegral,
  hoursToSuit,
  LAMP_IDS,
  LAMPS,
  photonFlux,
  PLANT_GROUPS,
  plantsVerdict,
  suitability,
  type Lamp,
} from './plants';
import { chosenLamp, lightHours } from '../preferences';
import { StepperRow } from '../parts/StepperRow';

const LAMP_OPTIONS = LAMP_IDS.map((value) => ({ value, label: LAMPS[value].label }));
const FITS = {
  'Too little': { icon: 'arrow-down-circle', iconTone: 'caution' },
  Suits: { icon: 'checkmark-circle', iconTone: 'good' },
  'Too much': { icon: 'arrow-up-circle', iconTone: 'caution' },
} as const;

export function LampRow(props: { value: Lamp; onChange: (lamp: Lamp) => unknown }): ReactElement {
  return <ChoiceRow title="Light source" options={LAMP_OPTIONS} {...props} />;
}

interface RangesProps {
  integral: number | null;
  /** Of a steady light that gives this integral, so that more of them can be advised. */
  hours?: number;
}

/** How a daily light integral suits each group of plants. */
export function PlantRanges({ integral, hours }: RangesProps): ReactElement {
  return (
    <Section title="Daily light integral" note="Ranges are usual guidance, in mol/m² a day.">
      {PLANT_GROUPS.map((group) => {
        const fit = integral === null ? undefined : suitability(group, integral);
        const needed =
          fit === 'Too little' && integral && hours && hoursToSuit(group, integral / hours);
        return (
          <Row
            key={group.label}
            {...(fit ? FITS[fit] : { icon: 'leaf-outline' })}
            title={group.label}
            subtitle={`${group.from} to ${group.to} · ${group.examples}`}
            value={needed ? `Needs ${needed} h` : fit}
          />
        );
      })}
    </Section>
  );
}

function useIntegral(reading: LightReading | null): number | null {
  const [lamp] = usePreference(chosenLamp);
  const [hours] = usePreference(lightHours);
  return reading && dailyLightIntegral(reading.lux * hours, lamp);
}

export function PlantsVerdict({ integral }: { integral: number }): ReactElement {
  const { suits, words } = plantsVerdict(integral);
  return (
    <Hint tone={suits ? 'good' : 'caution'} icon="leaf">
      {words}
    </Hint>
  );
}

interface Props {
  unit: ShownUnit;
  reading: LightReading | null;
}

export function PlantsHeadline({ unit, reading }: Props): ReactElement {
  const [lamp] = usePreference(chosenLamp);
  const flux = reading && photonFlux(reading.lux, lamp);
  const integral = useIntegral(reading);
  const saturated = reading?.saturated ?? false;
  const figure = (value: number | null): string =>
    value === null ? NO_VALUE : atLeast(value.toFixed(value < 99.95 ? 1 : 0), saturated);
  return (
    <>
      <Reading value={figure(flux)} unit="µmol/m²/s" />
      {reading && (
        <Text testID="daily-light" variant="strong" tone="faint" center tabular>
          PPFD · {figure(integral)} mol/m² a day · {formatLight(unit, reading.lux, saturated)}
        </Text>
      )}
      {saturated && <Hint tone="caution">There may be more light than this</Hint>}
      {integral !== null && !saturated && <PlantsVerdict integral={integral} />}
      {LAMPS[lamp].luxPerMicromole === null && <Hint tone="caution">{CANNOT_TELL}</Hint>}
    </>
  );
}

export function PlantsView({ reading }: Pick<Props, 'reading'>): ReactElement {
  const [lamp, setLamp] = usePreference(chosenLamp);
  const [hours, setHours] = usePreference(lightHours);
  return (
    <>
      <Section>
        <LampRow value={lamp} onChange={setLamp} />
        <StepperRow
          title="Hours a day"
          value={`${hours} h`}
          onStep={(by) => setHours(clamp(hours + by, 1, 24))}
        />
      </Section>
      <PlantRanges integral={useIntegral(reading)} hours={hours} />
    </>
  );
}
