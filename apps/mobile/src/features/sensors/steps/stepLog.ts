import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { AppState } from 'react-native';
import { oneAtATime } from '@/core/async';
import { dayOf } from '@/core/days';
import { probes } from '@/device/capabilities';
import { permissions } from '@/device/permissions';
import { report } from '@/device/report';
import { pedometer } from '@/device/steps';
import type { CounterReading, StepHistory } from '@/device/steps/types';
import { stepDays, stepSettings, type StepDay, type StepSettings } from './steps.records';
import { isUncounted, stepsSince, totalsFor } from './tally';

const DAYS_KEPT_BY_IOS = 7;

/** Each change reads the days and writes them back, so they go one at a time. */
const inTurn = oneAtATime();

async function lastCounted(): Promise<StepDay['counted']> {
  let counted: StepDay['counted'];
  for (const day of await stepDays.all()) {
    if ((day.counted?.serial ?? 0) > (counted?.serial ?? 0)) counted = day.counted;
  }
  return counted;
}

async function addReadings(log: CounterReading[], live?: CounterReading): Promise<void> {
  let counted = await lastCounted();
  const changed = new Map<string, StepDay>();
  for (const reading of live ? [...log, live] : log) {
    if (reading !== live && !isUncounted(reading, counted)) continue;
    const added = stepsSince(counted, reading);
    const { boot, at, count } = reading;
    counted = { serial: (counted?.serial ?? 0) + 1, boot, at, count };
    for (const [id, steps] of added) {
      const before = (changed.get(id) ?? stepDays.peek(id))?.steps ?? 0;
      changed.set(id, { ...totalsFor(id, before + steps, stepSettings.get()), counted });
    }
  }
  await stepDays.put(...changed.values());
}

async function addHistory(history: StepHistory, daysBack: number): Promise<void> {
  const now = new Date();
  for (let back = 0; back <= daysBack; back++) {
    const start = startOfDay(addDays(now, -back));
    const id = dayOf(start);
    const steps = await history.between(start, back ? startOfDay(addDays(start, 1)) : now);
    // The oldest day may be partly forgotten by now, so a count never goes down.
    if (steps > ((await stepDays.get(id))?.steps ?? 0)) {
      await stepDays.put(totalsFor(id, steps, stepSettings.get()));
    }
  }
}

/** Takes in the steps that were counted while the app was not looking. */
function catchUp(): Promise<void> {
  return inTurn(async () =>
    pedometer.kind === 'history'
      ? addHistory(pedometer, DAYS_KEPT_BY_IOS)
      : addReadings(await pedometer.keepLog()),
  );
}

/** Keeps the days up to date, step by step, until the returned function is called. */
export function followSteps(onError: (error: unknown) => void): () => void {
  const source = pedometer;
  catchUp().catch(onError);
  return source.kind === 'history'
    ? source.watch(() => void inTurn(() => addHistory(source, 1)).catch(onError))
    : source.watch((reading) => void inTurn(() => addReadings([], reading)).catch(onError));
}

/** From launch on, catches up whenever the app comes forward. It never asks for the permission. */
export async function keepUpWithSteps(): Promise<void> {
  if (!(await probes.stepCounter())) return;
  const look = async (): Promise<void> => {
    if (await permissions.isGranted('activity')) await catchUp();
  };
  AppState.addEventListener('change', (state) => {
    if (state === 'active') look().catch(report);
  });
  await look();
}

/** Today is worked out again. Earlier days keep the stride and weight that they had. */
export function changeStepSettings(settings: StepSettings): Promise<void> {
  return inTurn(async () => {
    await stepSettings.set(settings);
    const today = await stepDays.get(dayOf(Date.now()));
    if (today) await stepDays.put({ ...today, ...totalsFor(today.id, today.steps, settings) });
  });
}
