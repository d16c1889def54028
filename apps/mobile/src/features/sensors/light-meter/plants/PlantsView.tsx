import type { ReactElement } from 'react';
import { clamp } from '@/core/numbers/format';
import { openTool } from '@/runtime/navigation';
import { usePreference } from '@/runtime/usePreference';
import { ChoiceRow } from '@/ui/layout/ChoiceRow';
import { Section } from '@/ui/layout';
import { StatStrip } from '@/ui/display/Reading';
import { Row } from '@/ui/layout/Row';
import { Hint } from '@/ui/display/states';
import { NO_VALUE } from '../../kit/shownUnit';
import { atLeast, type LightReading } from '../reading/lux';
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
} from './plants';
import { chosenLamp, lightHours } from '../preferences';
import { StepperRow } from '../photo/StepperRow';

const LAMP_OPTIONS = LAMP_IDS.map((value) => ({ value, label: LAMPS[value].label }));
const FITS = {
  'Too little': { icon: 'arrow-down-circle', iconTone: 'caution' },
  Suits: { icon: 'checkmark-circle', iconTone: 'good' },
  'Too much': { icon: 'arrow-up-circle', iconTone: 'caution' },
} as const;

export function LampRow(): ReactElement {
  const [lamp, setLamp] = usePreference(chosenLamp);
  return <ChoiceRow title="Light source" options={LAMP_OPTIONS} value={lamp} onChange={setLamp} />;
}

interface RangesProps {
  title: string;
  integral: number | null;
  /** Of a steady light that gives this integral, so that more of them can be advised. */
  hours?: number;
}

/** How a daily light integral suits each group of plants. */
export function PlantRanges({ title, integral, hours }: RangesProps): ReactElement {
  return (
    <Section title={title} note="Ranges are usual guidance, in mol/m² a day.">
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

export function PlantsVerdict({ reading }: { reading: LightReading | null }): ReactElement | null {
  const integral = useIntegral(reading);
  if (integral === null) return null;
  if (reading?.saturated) return <Hint tone="caution">There may be more light than this</Hint>;
  const { suits, words } = plantsVerdict(integral);
  return (
    <Hint tone={suits ? 'good' : 'caution'} icon="leaf">
      {words}
    </Hint>
  );
}

export function PlantsView({ reading }: { reading: LightReading | null }): ReactElement {
  const [lamp] = usePreference(chosenLamp);
  const [hours, setHours] = usePreference(lightHours);
  const flux = reading && photonFlux(reading.lux, lamp);
  const integral = useIntegral(reading);
  const figure = (value: number | null, digits: number): string =>
    value === null ? NO_VALUE : atLeast(value.toFixed(digits), reading?.saturated ?? false);
  return (
    <>
      <StatStrip
        stats={[
          { label: 'PPFD, µmol/m²/s', value: figure(flux, (flux ?? 0) < 100 ? 1 : 0) },
          { label: 'Daily, mol/m²', value: figure(integral, 1) },
        ]}
      />
      {LAMPS[lamp].luxPerMicromole === null && <Hint tone="caution">{CANNOT_TELL}</Hint>}
      <Section>
        <LampRow />
        <StepperRow
          title="Hours a day"
          value={`${hours} h`}
          onStep={(by) => setHours(clamp(hours + by, 1, 24))}
        />
      </Section>
      <PlantRanges title="Daily light integral" integral={integral} hours={hours} />
      <Section>
        <Row
          icon="time-outline"
          title="Measure a whole day"
          subtitle="Daylight changes, so a recording tells better than one reading"
          onPress={() => openTool('light-meter', { view: 'recordings' })}
        />
      </Section>
    </>
  );
}
