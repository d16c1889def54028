import { liveEvent, reliableEvent } from '@toolkit/link/events';
import * as v from 'valibot';
import { MOST_SPOKES } from '../../kit/ink/symmetry';
import { ColorSchema, CoordinateSchema, CountSchema, stepsSchema } from '../../kit/sketch/packing';

const Name = v.pipe(v.string(), v.maxLength(300));
/** Whose it is. Only the host sets this, as it passes a guest's event on. */
const who = v.optional(Name);

/** Which drawing this device has open. Nothing else is sent or heard until both name the same one. */
export const offer = reliableEvent('drawing-offer', v.object({ sharedId: Name, name: Name }));

/** Journal entries, in slices. */
export const changes = reliableEvent(
  'drawing-changes',
  v.object({ text: v.string(), last: v.boolean() }),
);

export const want = reliableEvent('drawing-want', v.object({ file: Name, offset: CountSchema }));
/** With the bytes from `offset`. */
export const part = reliableEvent(
  'drawing-part',
  v.object({ file: Name, offset: CountSchema, size: CountSchema }),
);

/** From the host: the other guests. */
export const people = reliableEvent(
  'drawing-people',
  v.object({ people: v.pipe(v.array(v.object({ id: Name, name: Name })), v.maxLength(32)) }),
);

/** A stroke in progress: its spine's new points, from `from`. Null once the pen has lifted. */
export const pen = liveEvent(
  'drawing-pen',
  v.object({
    who,
    stroke: v.nullable(
      v.object({
        frame: v.number(),
        color: ColorSchema,
        highlight: v.boolean(),
        symmetry: v.nullable(
          v.object({
            centre: v.object({ x: CoordinateSchema, y: CoordinateSchema }),
            spokes: v.pipe(CountSchema, v.minValue(1), v.maxValue(MOST_SPOKES)),
            mirror: v.boolean(),
          }),
        ),
        from: CountSchema,
        spine: stepsSchema(4),
        ahead: v.pipe(stepsSchema(4), v.minLength(4)),
      }),
    ),
  }),
);

/** The middle of someone's view, and how much paper it spans. */
export const view = liveEvent(
  'drawing-view',
  v.object({
    who,
    x: CoordinateSchema,
    y: CoordinateSchema,
    width: v.pipe(CoordinateSchema, v.minValue(1000)),
  }),
);
