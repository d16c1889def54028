import { usePreferenceValue } from '@/records/preferences';
import { unitSystem } from '@/runtime/settings';
import { askToChoose } from '@/ui/dialogs';
import { UserError } from '@/core/errors';
import { askForNumber } from '@/ui/dialogs/askForNumber';
import { roadUnits } from '../gps/roadUnits';
import { runGoal } from '../settings';
import { GOALS, isBraking, speedGoal, type Goal } from './goal';

const FASTEST = 500;
const LEAST_CHANGE = 5;

async function askForSpeeds(): Promise<Goal | undefined> {
  const unit = roadUnits().speed;
  const title = 'Any two speeds';
  const rules = { min: 0, max: FASTEST, unit: unit.symbol };
  const from = await askForNumber(
    { title, label: `From, in ${unit.symbol}`, confirm: 'Next' },
    rules,
  );
  if (from === undefined) return undefined;
  const to = await askForNumber(
    { title, label: `To, in ${unit.symbol}`, message: 'A lower speed times braking.' },
    rules,
  );
  if (to === undefined) return undefined;
  if (Math.abs(to - from) >= LEAST_CHANGE) return speedGoal(from, to, unit);
  throw new UserError(`Choose two speeds at least ${LEAST_CHANGE} ${unit.symbol} apart.`);
}

/** What is timed, and what asks the user for something else. */
export function useGoal(): [Goal, () => Promise<void>] {
  const usual = GOALS[usePreferenceValue(unitSystem) === 'imperial' ? 1 : 0];
  const goal = usePreferenceValue(runGoal) ?? usual;

  async function change(): Promise<void> {
    const chosen = await askToChoose<Goal | 'other'>({
      title: 'What to time',
      selected: GOALS.find(({ name }) => name === goal.name) ?? 'other',
      options: [
        ...GOALS.map((value) => ({
          value,
          label: value.name,
          detail: isBraking(value) ? 'Braking time and distance' : undefined,
        })),
        { value: 'other', label: 'Any two speeds' },
      ],
    });
    const next = chosen === 'other' ? await askForSpeeds() : chosen;
    if (next) await runGoal.set(next);
  }
  return [goal, change];
}
