import { type ReactElement } from 'react';
import { sleep } from '@/core/async';
import type { Progress } from '@/runtime/recordings/library';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { useJob } from '@/ui/useJob';

const BREATH_MS = 150;

class Cancelled extends Error {}

/**
 * Runs work that reports its progress, and lets the screen draw now and then: on phones a read is
 * synchronous, so nothing else would. Gives undefined if `signal` ends it.
 */
export async function runBreathing<T>(
  work: (progress: Progress) => Promise<T>,
  signal: AbortSignal,
  onProgress?: (fraction: number) => void,
): Promise<T | undefined> {
  let breathedAt = Date.now();
  try {
    const result = await work(async (fraction) => {
      if (Date.now() - breathedAt > BREATH_MS) {
        onProgress?.(fraction);
        await sleep(0);
        breathedAt = Date.now();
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
      run(label, ({ signal, onProgress }) => runBreathing(work, signal, onProgress)),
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
