import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { counted, formatSpan } from '@/core/numbers/format';
import { localNumber } from '@/core/numbers/localNumbers';
import { usePreferenceValue } from '@/records/preferences';
import { useRecord } from '@/records/useRecords';
import type { ToolScreenProps } from '@/runtime/descriptor';
import { recordings, type Recording } from '../../kit/recordings/store/recording.records';
import { formatWallDay, wallClock } from '../../kit/recordings/store/wallClock';
import { Section } from '@/ui/layout';
import { Reading, StatStrip } from '@/ui/display/Reading';
import { Row } from '@/ui/layout/Row';
import { Hint } from '@/ui/display/states';
import { Text } from '@/ui/display/Text';
import { space } from '@/ui/theme';
import { RecordingDetail, type OpenedRecording } from '../../kit/recordings/view/RecordingDetail';
import { formatIn, type ShownUnit } from '../../kit/shownUnit';
import { useUnit } from '../../kit/useUnit';
import { askForLight } from '../reading/askForLight';
import { BarRow } from '../gauges/BarRow';
import { dailyDose, percentCovered, type DayDose, type Dose } from './dose';
import { atLeast, formatLight, LIGHT_UNITS } from '../reading/lux';
import { CANNOT_TELL, dailyLightIntegral, LAMP_IDS, LAMPS, type Lamp } from '../plants/plants';
import { LampRow, PlantRanges, PlantsVerdict } from '../plants/PlantsView';
import { chosenLamp, recordingLevelLux } from '../preferences';
import { lightRecordings } from './recordingKind';

const DAYS_AT_ONCE = 31;

function isSaturated(recording: Recording | null | undefined, lux: number): boolean {
  const limitLux = recording?.notes.limitLux;
  return typeof limitLux === 'number' && lux >= limitLux;
}

const totalIn = (unit: ShownUnit, luxHours: number): string =>
  localNumber(formatIn(unit, luxHours), '.');

/** Format 1 kept none, and follows the Plants view until one is chosen for it. */
function useLampOf({ notes }: Recording): Lamp {
  const usual = usePreferenceValue(chosenLamp);
  return LAMP_IDS.find((id) => id === notes.lamp) ?? usual;
}

type Props = OpenedRecording<Dose> & { unit: ShownUnit };

/** The light of a day, or the mean of a recording that is too short to give one. */
function DailyLight({ recording, result: dose, unit }: Props): ReactElement {
  const lamp = useLampOf(recording);
  const saturated = isSaturated(recording, dose.maxLux);
  const daily = dailyDose(dose);
  const integral = daily && dailyLightIntegral(daily.luxHours, lamp);
  const aDay = `${unit.symbol}·h a day`;
  const reading = (value: string, symbol: string): ReactElement => (
    <Reading value={atLeast(value, saturated)} unit={symbol} />
  );
  if (!daily) return reading(formatIn(unit, dose.meanLux), `${unit.symbol} mean`);
  return (
    <View style={{ gap: space.xs }}>
      {integral === null ? (
        reading(totalIn(unit, daily.luxHours), aDay)
      ) : (
        <>
          {reading(integral.toFixed(1), 'mol/m² a day')}
          <Text variant="strong" tone="faint" center tabular>
            {totalIn(unit, daily.luxHours)} {aDay} · {LAMPS[lamp].label}
          </Text>
          {!saturated && <PlantsVerdict integral={integral} />}
        </>
      )}
      {daily.partS ? (
        <Hint>From {formatSpan(daily.partS)} of the day. The rest is taken as dark.</Hint>
      ) : null}
    </View>
  );
}

function ForPlants({ dose, lamp }: { dose: Dose; lamp: Lamp }): ReactElement {
  const daily = dailyDose(dose);
  return daily ? (
    <PlantRanges integral={dailyLightIntegral(daily.luxHours, lamp)} />
  ) : (
    <Hint icon="leaf-outline">Record from dawn to dusk to judge it for plants.</Hint>
  );
}

function DoseSummary({ recording, result: dose, show, unit }: Props): ReactElement {
  const levelLux = usePreferenceValue(recordingLevelLux);
  const lamp = useLampOf(recording);
  const [daysShown, setDaysShown] = useState(DAYS_AT_ONCE);
  const { start, notes } = recording;
  const saturated = isSaturated(recording, dose.maxLux);
  const total = (luxHours: number): string => `${totalIn(unit, luxHours)} ${unit.symbol}·h`;

  const brightestDay = Math.max(...dose.days.map(({ luxHours }) => luxHours));

  async function changeLevel(): Promise<void> {
    const lux = await askForLight('Time above', unit, levelLux);
    if (lux !== undefined) await recordingLevelLux.set(lux);
  }

  function describeDay({ luxHours, coveredS, fromS, toS }: DayDose): string {
    const integral = dailyLightIntegral(luxHours, lamp);
    const covered = `${percentCovered(coveredS, toS - fromS)}% covered`;
    return integral === null ? covered : `${integral.toFixed(1)} mol/m² · ${covered}`;
  }

  return (
    <>
      {(notes.source === 'back' || notes.source === 'front') && (
        <Hint icon="camera-outline">A camera estimate</Hint>
      )}
      {saturated && (
        <Hint tone="caution">The sensor reached its limit, so totals may be too low</Hint>
      )}
      <StatStrip
        stats={[
          {
            label: 'Min',
            value: formatLight(unit, dose.minLux, isSaturated(recording, dose.minLux)),
          },
          { label: 'Mean', value: formatLight(unit, dose.meanLux, saturated) },
          { label: 'Max', value: formatLight(unit, dose.maxLux, saturated) },
        ]}
      />
      <Section>
        <Row title="Total light" value={atLeast(total(dose.luxHours), saturated)} />
        <Row
          title={`Time above ${formatLight(unit, levelLux)}`}
          value={formatSpan(dose.aboveS)}
          mark="chevron-expand"
          onPress={changeLevel}
        />
        <Row
          title="Time covered"
          subtitle={`${counted(dose.samples, 'sample')} in ${formatSpan(dose.durationS)}`}
          value={`${percentCovered(dose.coveredS, dose.durationS)}%`}
        />
        <LampRow
          value={lamp}
          onChange={(id) => recordings.put({ ...recording, notes: { ...notes, lamp: id } })}
        />
      </Section>
      {LAMPS[lamp].luxPerMicromole === null && <Hint tone="caution">{CANNOT_TELL}</Hint>}
      <Section title="Each day">
        {dose.days.slice(0, daysShown).map((day, index) => (
          <BarRow
            key={day.fromS}
            bar={{ share: day.luxHours / brightestDay }}
            title={
              start
                ? formatWallDay(wallClock(start, (day.fromS + day.toS) / 2))
                : `Day ${index + 1}`
            }
            subtitle={describeDay(day)}
            value={total(day.luxHours)}
            onPress={() => show(Math.max(0, day.fromS), Math.min(dose.durationS, day.toS))}
          />
        ))}
        {dose.days.length > daysShown && (
          <Row
            title="Show more days"
            tone="accent"
            mark="chevron-down"
            onPress={() => setDaysShown(daysShown + DAYS_AT_ONCE)}
          />
        )}
      </Section>
      <ForPlants dose={dose} lamp={lamp} />
    </>
  );
}

export default function RecordingScreen({ item }: ToolScreenProps): ReactElement {
  const [unit] = useUnit(LIGHT_UNITS);
  const recording = useRecord(recordings, item ?? '');
  return (
    <RecordingDetail
      kind={lightRecordings}
      item={item}
      unit={unit}
      format={(lux) => formatLight(unit, lux, isSaturated(recording, lux))}
      headline={(opened) => <DailyLight {...opened} unit={unit} />}
      settings={usePreferenceValue(recordingLevelLux)}
    >
      {(opened) => <DoseSummary {...opened} unit={unit} />}
    </RecordingDetail>
  );
}
