import type { ReactElement } from 'react';
import { ToolScreen } from '@/widgets/ToolScreen';
import { usePreference } from '@/runtime/usePreference';
import { Button } from '@/ui/controls/Button';
import { NumberField, useNumberInput } from '@/ui/fields/NumberField';
import { Segments } from '@/ui/controls/Segments';
import { EstimateLabel, Hint } from '@/ui/display/states';
import { Across } from '@/ui/layout';
import { RecordingsButton } from '../../kit/recordings/view/RecordControls';
import { formatIn } from '../../kit/shownUnit';
import { useUnit } from '../../kit/useUnit';
import { lightRules } from './askForLight';
import { LIGHT_UNITS, type LightReading } from './lux';
import { PhotoButtons, PhotoHeadline, PhotoView } from '../photo/PhotoView';
import { PlantsHeadline, PlantsView } from '../plants/PlantsView';
import { chosenView } from '../preferences';
import { RoomVerdict, RoomView, SurveyButton } from '../room/RoomView';
import { APPLIED_VIEWS } from '../views';

const PARTS = {
  room: { Headline: RoomVerdict, Details: RoomView, Buttons: SurveyButton },
  photo: { Headline: PhotoHeadline, Details: PhotoView, Buttons: PhotoButtons },
  plants: { Headline: PlantsHeadline, Details: PlantsView, Buttons: undefined },
};

/** Room, Photo and Plants from another meter's reading, on any device. */
export default function TypedScreen(): ReactElement {
  const [unit, nextUnit] = useUnit(LIGHT_UNITS);
  const [chosen, setView] = usePreference(chosenView);
  const view = chosen === 'meter' ? 'room' : chosen;
  const { Headline, Details, Buttons } = PARTS[view];
  const input = useNumberInput(lightRules(unit));
  const reading: LightReading | null =
    input.value === null
      ? null
      : { lux: unit.toBase(input.value), saturated: false, source: 'typed' };

  function changeUnit(): void {
    const other = LIGHT_UNITS.find((each) => each !== unit) ?? unit;
    if (reading) input.reset(formatIn(other, reading.lux));
    nextUnit?.();
  }

  return (
    <ToolScreen
      actions={<RecordingsButton />}
      footer={
        <>
          {Buttons && (
            <Across>
              <Buttons reading={reading} />
            </Across>
          )}
          <EstimateLabel />
        </>
      }
    >
      <Segments label="View" options={APPLIED_VIEWS} value={view} onChange={setView} />
      <NumberField
        label="Light level"
        input={input}
        suffix={
          <Button
            small
            label={unit.symbol}
            aria-label={`Unit: ${unit.symbol}`}
            onPress={changeUnit}
          />
        }
      />
      <Hint icon="keypad-outline">Typed value, not measured by this device</Hint>
      <Headline unit={unit} reading={reading} />
      <Details unit={unit} reading={reading} />
    </ToolScreen>
  );
}
