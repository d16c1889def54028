import { atom, useAtomValue } from 'jotai';
import { useEffect, useEffectEvent } from 'react';
import type { SensorSource, Timed } from '@/core/signal/source';
import { store } from '@/core/store';
import { usePreferenceValue, type Preference } from '@/records/preferences';
import { useActive } from '@/ui/hooks/useActive';
import { useTool } from '@/widgets/ToolScreen';
import { formatIn, type ShownUnit } from '../shownUnit';
import type { AlertRule, AlertScale } from './alertRule';
import { watchAlert } from './watchAlert';

export interface MeterAlert {
  preference: Preference<AlertRule>;
  rule: AlertRule;
  unit: ShownUnit;
  /** The rule as the user reads it. */
  words: string;
  holds: boolean;
}

function describe({ when, level, minutes }: AlertRule, unit: ShownUnit): string {
  if (when === 'off') return 'Off';
  if (when === 'still') return `Still for ${minutes} min`;
  return `${when === 'above' ? 'Above' : 'Below'} ${formatIn(unit, level)} ${unit.symbol}`;
}

/** By tool. One on another phone's sensor outlives its screen, and is taken up again by the next. */
const watches = new Map<string, { settings: unknown[]; stop: () => void }>();
const holdingAtom = atom<Record<string, boolean>>({});

function stopWatch(tool: string): void {
  watches.get(tool)?.stop();
  watches.delete(tool);
}

interface Options<S extends Timed> {
  preference: Preference<AlertRule>;
  unit: ShownUnit;
  scale: AlertScale<S>;
  /** Changes when `scale` does, as with a new calibration. */
  restartOn?: string | number;
}

/** A meter's alert. On this phone's own sensor it watches only while the screen is in view. */
export function useAlert<S extends Timed>(
  source: SensorSource<S> | null,
  { preference, unit, scale, restartOn }: Options<S>,
): MeterAlert {
  const tool = useTool();
  const rule = usePreferenceValue(preference);
  const active = useActive();
  const words = describe(rule, unit);
  const watch = useEffectEvent((watched: SensorSource<S>) => {
    const onChange = (holds: boolean): void =>
      store.set(holdingAtom, (all) => ({ ...all, [tool.id]: holds }));
    return watchAlert({ tool, source: watched, rule, scale, words, onChange });
  });

  useEffect(() => {
    if (!active || !source) return;
    const settings = [source, rule.when, rule.level, rule.minutes, restartOn];
    if (!watches.get(tool.id)?.settings.every((setting, at) => setting === settings[at])) {
      stopWatch(tool.id);
      if (rule.when !== 'off') watches.set(tool.id, { settings, stop: watch(source) });
    }
    return source.remote ? undefined : () => stopWatch(tool.id);
  }, [active, source, rule, restartOn, tool]);

  return { preference, rule, unit, words, holds: useAtomValue(holdingAtom)[tool.id] ?? false };
}
