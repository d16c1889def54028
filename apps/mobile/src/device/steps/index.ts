import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { hardware } from '../hardware';
import type { CounterReading, StepCounter, StepHistory } from './types';

function parseNote(line: string): CounterReading | [] {
  const [boot = NaN, bootedAt = NaN, at = NaN, count = NaN] = line.split(',').map(Number);
  return Number.isFinite(boot + bootedAt + at + count) ? { boot, bootedAt, at, count } : [];
}

const history: StepHistory = {
  kind: 'history',
  between: async (from, to) => (await Pedometer.getStepCountAsync(from, to)).steps,
  watch(onChange) {
    const subscription = Pedometer.watchStepCount(onChange);
    return () => subscription.remove();
  },
};

const counter: StepCounter = {
  kind: 'counter',
  keepLog: async () => (await hardware().keepStepLog()).split('\n').flatMap(parseNote),
  watch(onReading) {
    const subscription = hardware().addListener('onSensor', ({ sensor, value }) => {
      if (sensor !== 'stepCounter') return;
      onReading({ ...hardware().currentBoot(), at: Date.now(), count: value });
    });
    hardware().startSensor('stepCounter');
    return () => {
      subscription.remove();
      hardware().stopSensor('stepCounter');
    };
  },
};

/** Phones only: a browser has no step counter. */
export const pedometer: StepHistory | StepCounter = Platform.OS === 'ios' ? history : counter;
