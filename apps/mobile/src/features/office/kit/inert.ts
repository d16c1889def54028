import type { ViewProps } from 'react-native';

/** Props that put a view out of reach of touch, the keyboard and screen readers. */
export function inert(on: boolean): ViewProps & { inert?: true } {
  return on ? { inert: true, 'aria-hidden': true, pointerEvents: 'none' } : {};
}
