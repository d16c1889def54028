import { oneAtATime } from '@/core/async';
import { UserError } from '@/core/errors';
import { hardware } from '../hardware';

let asked = 0;
const inTurn = oneAtATime();

/**
 * Switches the rear torch without opening the camera. Calls take effect in order, and one that a
 * slow torch has not reached before the next is skipped, so it always ends as last asked. Turning
 * it off never rejects. Whoever turns it on turns it off.
 */
export function setTorch(on: boolean): Promise<void> {
  const turn = ++asked;
  async function apply(): Promise<void> {
    if (turn !== asked) return;
    try {
      await hardware().setTorch(on);
    } catch (cause) {
      // A torch that cannot be reached has been put out by the system already.
      if (!on) return;
      throw new UserError('The torch is busy or too hot. Close the camera and try again.', {
        cause,
      });
    }
  }
  return inTurn(apply);
}
