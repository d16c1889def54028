import { positions } from '@/device/location';
import type { Fix } from '@/device/location/types';
import { Skipped, type Defer } from '../runChecks';

const WAIT_MS = 10_000;

export async function checkLocation(defer: Defer): Promise<string> {
  const { accuracy } = await new Promise<Fix>((resolve, reject) => {
    const waiting = setTimeout(
      () => reject(new Skipped('No position yet. Try outdoors.')),
      WAIT_MS,
    );
    defer(() => clearTimeout(waiting));
    defer(positions.subscribe(resolve, reject));
  });
  return accuracy ? `Found, to ${Math.ceil(accuracy)} m` : 'Found';
}
