import * as v from 'valibot';
import { liveEvent, reliableEvent } from '../events';

export const tick = liveEvent('test-tick', v.number());
export const entry = reliableEvent('test-entry', v.number());
