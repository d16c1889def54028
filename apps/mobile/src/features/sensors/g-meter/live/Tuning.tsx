import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePreferenceValue } from '@/records/preferences';
import { Button } from '@/ui/controls/Button';
import { askToChoose, showMenu } from '@/ui/dialogs';
import { Across } from '@/ui/layout';
import { space } from '@/ui/theme';
import { askForNumber } from '@/ui/dialogs/askForNumber';
import { formatIn, type ShownUnit } from '../../kit/shownUnit';
import { CATEGORIES, limitsText } from './flightGauge';
import * as settings from '../settings';

const FILTER_USES = {
  0: 'Impacts and drops',
  2: 'Driving and lifts',
  5: 'Flight and rides',
  10: 'Quick movements',
};
/** On narrower screens, four pills need the room to stay in one row. */
const ROOM_FOR_GAPS = 350;
const HIGHEST_G = 32;

async function chooseFilter(view: settings.ViewName): Promise<void> {
  const corners = settings.corners.get();
  const corner = await askToChoose({
    title: 'Low-pass filter',
    message: 'A Butterworth filter takes out shaking above its corner. A change resets the peaks.',
    selected: corners[view],
    options: settings.CORNERS.map((value) => ({
      value,
      label: value ? `${value} Hz` : 'Raw',
      detail: FILTER_USES[value],
    })),
  });
  if (corner !== undefined) await settings.corners.set({ ...corners, [view]: corner });
}

async function chooseAlarm(view: settings.ViewName, unit: ShownUnit): Promise<void> {
  const alarms = settings.alarms.get();
  const set = (value: number | boolean | null): Promise<void> =>
    settings.alarms.set({ ...alarms, [view]: value });
  if (view === 'flight') return set(!alarms.flight);

  async function askLevel(): Promise<void> {
    const level = await askForNumber(
      {
        title: 'Alarm',
        message: 'It beeps and vibrates while the reading is at this level or above.',
        label: `Level in ${unit.symbol}`,
      },
      { above: 0, max: Math.floor(unit.fromBase(HIGHEST_G)), unit: unit.symbol },
    );
    if (level !== undefined) await set(unit.toBase(level));
  }
  if (alarms[view] === null) return askLevel();
  await showMenu('Alarm', [
    { label: 'Change the level', icon: 'pencil-outline', run: askLevel },
    { label: 'Turn off', icon: 'notifications-off-outline', run: () => set(null) },
  ]);
}

async function askOwnLimits(): Promise<void> {
  const title = 'Your own limits';
  const positive = await askForNumber(
    { title, label: 'Positive limit in g', confirm: 'Next' },
    { above: 1, max: 15, unit: 'g' },
  );
  if (positive === undefined) return;
  const negative = await askForNumber(
    { title, label: 'Negative limit in g', message: 'With or without its minus sign.' },
    { min: -15, max: 15, unit: 'g' },
  );
  if (negative === undefined) return;
  await settings.flightLimits.set({ name: 'Own', positive, negative: -Math.abs(negative) });
}

function chooseLimits(): Promise<void> {
  return showMenu('Load limits', [
    ...CATEGORIES.map((category) => ({
      label: category.name,
      detail: `${limitsText(category)} g`,
      run: () => settings.flightLimits.set(category),
    })),
    { label: 'Your own', detail: 'From the flight manual', run: askOwnLimits },
  ]);
}

interface Props {
  view: settings.ViewName;
  unit: ShownUnit;
  /** These two are left out for another phone's sensor. */
  onMount?: () => void;
  onLaps?: () => Promise<void>;
}

/** The settings of one view, as pills. */
export function Tuning({ view, unit, onMount, onLaps }: Props): ReactElement {
  const alarm = usePreferenceValue(settings.alarms)[view];
  const withGravity = usePreferenceValue(settings.gravityShown);
  const columnGap = useWindowDimensions().width < ROOM_FOR_GAPS ? space.hair : space.sm;
  const lapsOn = usePreferenceValue(settings.lapsOn);
  const level = typeof alarm === 'number' ? `${formatIn(unit, alarm)} ${unit.symbol}` : 'on';
  return (
    <Across style={[styles.pills, { columnGap }]}>
      <Button small grow label="Filter" onPress={() => chooseFilter(view)} />
      <Button
        small
        grow
        label={`Alarm ${alarm ? level : 'off'}`}
        onPress={() => chooseAlarm(view, unit)}
      />
      {view === 'total' && (
        <Button
          small
          grow
          label={withGravity ? 'Gravity on' : 'Gravity off'}
          onPress={() => settings.gravityShown.set(!withGravity)}
        />
      )}
      {view === 'drive' && onMount && <Button small grow label="Mount" onPress={onMount} />}
      {view === 'drive' && onLaps && (
        <Button small grow kind={lapsOn ? 'primary' : 'plain'} label="Laps" onPress={onLaps} />
      )}
      {view === 'flight' && <Button small grow label="Limits" onPress={chooseLimits} />}
      {view === 'flight' && onMount && <Button small grow label="Level" onPress={onMount} />}
    </Across>
  );
}

const styles = StyleSheet.create({
  pills: { flexWrap: 'wrap', rowGap: 0, marginVertical: -space.xs },
});
