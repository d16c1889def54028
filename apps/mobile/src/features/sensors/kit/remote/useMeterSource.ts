import { useEffect, useMemo } from 'react';
import * as v from 'valibot';
import type { SensorSource, Timed } from '@/core/signal/source';
import { useLiveMode } from '@/runtime/connection/meetings/liveMode';
import { useActive } from '@/ui/hooks/useActive';
import { useObserved } from '@/ui/hooks/useObserved';
import { useTool } from '@/widgets/ToolScreen';
import { meterLinkOf } from './meterLink';
import type { RemotePhone } from './sensorReader';
import { SharedSensor } from './sharedSensor';

/** A sensor, and what its own phone knows of it, such as its calibration. */
export interface MeterSource<S extends Timed, Setup> {
  /** Null waits. Its samples are flat, and hold nothing that a reader should not get. */
  source: SensorSource<S> | null;
  setup: Setup;
}

/**
 * Gives a meter its source: `own`, or the same of the phone that the user chose. While another phone
 * reads this one, it is sent `own`. `sharing` lists every other phone that is being read. A meter
 * whose sensors give unlike samples names the one behind `own` as `sensor`.
 */
export function useMeterSource<S extends Timed, Setup>(
  own: MeterSource<S, NoInfer<Setup>>,
  schema: v.GenericSchema<unknown, Setup>,
  sensor?: string,
): MeterSource<S, Setup> & { sharing: MeterSource<S, Setup>[] } {
  const link = meterLinkOf(useTool());
  const { live } = useLiveMode(link.liveMode);
  const active = useActive();
  const phones = useObserved(link.phones);
  const [engine, meeting, ownSetup] = [live?.engine, live?.meeting, JSON.stringify(own.setup)];

  useEffect(() => {
    if (active && engine instanceof SharedSensor && own.source)
      engine.offer(own.source, JSON.parse(ownSetup), sensor);
  }, [active, engine, own.source, ownSetup, sensor]);

  const { shown, sharing } = useMemo(() => {
    function checked({ source, setup }: RemotePhone): MeterSource<S, Setup>[] {
      const parsed = v.safeParse(schema, setup);
      // The same meter made these samples on the other phone.
      return parsed.success
        ? [{ source: source as SensorSource<Timed> as SensorSource<S>, setup: parsed.output }]
        : [];
    }
    return {
      shown: phones.shown && checked(phones.shown)[0],
      sharing: phones.sharing.flatMap(checked),
    };
  }, [phones, schema]);

  const isUnreadable = phones.shown !== undefined && !shown;
  useEffect(() => {
    if (isUnreadable)
      meeting?.end('unknown-mode', 'This phone needs a newer Toolkit for that sensor.');
  }, [isUnreadable, meeting]);

  return { ...(shown ?? own), sharing };
}

/** The name of the phone whose sensor this meter shows, unless it is this one. */
export function useOtherPhone(): string | undefined {
  return useObserved(meterLinkOf(useTool()).phones).shown?.name;
}
