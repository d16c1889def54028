import { type ReactElement } from 'react';
import { sleep } from '@/core/async';
import type { Progress } from '../store/library';
import { Button } from '@/ui/controls/Button';
import { Card } from '@/ui/layout';
import { ProgressBar } from '@/ui/display/ProgressBar';
import { Text } from '@/ui/display/Text';
import { useJob } from '@/ui/hooks/useJob';

const YIELD_EVERY_MS = 150;

class Cancelled extends Error {}

/**
 * Runs work that reports its progress, and lets the screen draw now and then: on phones a read is
 * synchronous, so nothing else would. Gives undefined if `signal` ends it.
 */
export async function runYielding<T>(
  work: (progress: Progress) => Promise<T>,
  signal: AbortSignal,
  onProgress?: (fraction: number) => void,
): Promise<T | undefined> {
  let yieldedAt = Date.now();
  try {
    const result = await work(async (fraction) => {
      if (Date.now() - yieldedAt > YIELD_EVERY_MS) {
        onProgress?.(fraction);
        await sleep(0);
        yieldedAt = Date.now();
      }
      if (signal.aborted) throw new Cancelled();
    });
    return signal.aborted ? undefined : result;
  } catch (error) {
    if (signal.aborted) return undefined;
    throw error;
  }
}

export interface LongWork {
  /** Undefined if the user cancels, or leaves the screen. */
  run: <T>(label: string, work: (progress: Progress) => Promise<T>) => Promise<T | undefined>;
  /** A card with a bar and Cancel, while something runs. */
  card: ReactElement | undefined;
}

export function useLongWork(): LongWork {
  const { running, run, cancel } = useJob({ cancelOnLeave: true });

  return {
    run: (label, work) =>
      run(label, ({ signal, onProgress }) => runYielding(work, signal, onProgress)),
    card: running && (
      <Card>
        <Text variant="strong" numberOfLines={1}>
          {running.label}
        </Text>
        <ProgressBar {...running} />
        <Button small label="Cancel" onPress={cancel} />
      </Card>
    ),
  };
}
