import { reliableEvent } from '@toolkit/link/events';
import * as v from 'valibot';
import { finiteNumber, shortText } from '@/runtime/connection/meetings/events';

const MOST_FIELDS = 32;

/** `stream` changes with the sensor. `setup` is the meter's own, such as its calibration. */
export const offer = reliableEvent(
  'meter-offer',
  v.object({
    stream: finiteNumber,
    onChange: v.boolean(),
    range: v.nullable(finiteNumber),
    setup: v.unknown(),
  }),
);

/**
 * Its bytes are a row of little-endian doubles for each sample, one for each of `columns`. The
 * fields that are not numbers are the same in all its samples. Times are on the reader's clock.
 */
export const samples = reliableEvent(
  'meter-samples',
  v.object({
    columns: v.pipe(v.array(shortText), v.includes('t'), v.maxLength(MOST_FIELDS)),
    constants: v.record(shortText, v.nullable(v.union([v.boolean(), shortText]))),
  }),
);

/** Every sample until `at` has been sent. `fault` says why none is being taken. */
export const heartbeat = reliableEvent(
  'meter-heartbeat',
  v.object({ at: finiteNumber, fault: v.nullable(shortText) }),
);
