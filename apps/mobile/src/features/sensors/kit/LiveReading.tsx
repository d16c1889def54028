import { useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Tone } from '@/ui/theme/palette';
import { Reading } from '@/ui/display/Reading';
import { Hint } from '@/ui/display/states';
import { NO_VALUE } from './shownUnit';
import { useTick } from './useSamples';

interface Props {
  /** Null while waiting. */
  value: string | null;
  unit: string;
  onPressUnit?: () => void;
  tone?: Tone;
  /** In place of "Waiting for the sensor". */
  waiting?: string;
  error?: string;
}

const ANNOUNCE_HZ = 1 / 6;

/** The large reading, or why there is none. A screen reader hears its changes every few seconds. */
export function LiveReading({ value, waiting, error, ...rest }: Props): ReactElement {
  const announced = useRef<string | null>(null);
  useTick(ANNOUNCE_HZ, () => {
    if (value === null || value === announced.current) return;
    announced.current = value;
    AccessibilityInfo.announceForAccessibility(`${value} ${rest.unit}`);
  });
  return (
    <>
      <Reading {...rest} value={value ?? NO_VALUE} />
      {value === null && (
        <Hint tone={error ? 'danger' : 'faint'} icon={error ? undefined : 'hourglass-outline'}>
          {error ?? waiting ?? 'Waiting for the sensor'}
        </Hint>
      )}
    </>
  );
}
