/** In points a millisecond. A slower pan was put down, not flicked. */
const FLICK = 0.5;
const STILL = 0.03;
/** How long the speed takes to fall to a third. */
const DECAY_MS = 350;

/** Carries a flick on, ever slower. `move` is given each frame's points. Returns what stops it. */
export function glide(speed: number, move: (points: number) => void): (() => void) | undefined {
  if (Math.abs(speed) < FLICK) return undefined;
  let last: number | undefined;
  let request = requestAnimationFrame(function step(now) {
    const left = speed * Math.exp(-(now - (last ?? now)) / DECAY_MS);
    if (Math.abs(left) > STILL) request = requestAnimationFrame(step);
    move((speed - left) * DECAY_MS);
    [speed, last] = [left, now];
  });
  return () => cancelAnimationFrame(request);
}
