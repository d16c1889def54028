import type { ReactElement } from 'react';
import { Button } from '@/ui/controls/Button';
import { EmptyState } from '@/ui/display/states';

const WORDS = {
  drive: {
    icon: 'car-sport-outline',
    message:
      'Level the phone once at rest and show it which way is forward. Do this before you drive.',
    label: 'Set the mount',
  },
  flight: {
    icon: 'airplane-outline',
    message:
      'Level the phone once, so that it knows which way is up. It works in lifts and on rides too.',
    label: 'Level the phone',
  },
} as const;

/** In place of a gauge, until the mount is known. Another phone's mount is set on that phone. */
export function NoMount({
  vehicle,
  onLevel,
}: {
  vehicle: keyof typeof WORDS;
  onLevel?: () => void;
}): ReactElement {
  const { label, ...words } = WORDS[vehicle];
  return (
    <EmptyState {...words} title={onLevel ? 'Any mount will do' : 'Set this up on the other phone'}>
      {onLevel && <Button kind="primary" label={label} onPress={onLevel} />}
    </EmptyState>
  );
}
