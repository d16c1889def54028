import { useState } from 'react';
import { secondsNow, type SensorSource, type VectorSample } from '@/core/signal/source';
import type { Vector } from '@/core/signal/vector';
import { beep } from '@/device/audio/tones';
import { haptic } from '@/device/haptics';
import { sensors } from '@/device/sensors';
import { usePreferenceValue } from '@/records/preferences';
import { usePolled, useSamples } from '../../kit/useSamples';
import { Alarm } from './alarm';
import type { ChannelSetup, ChannelView } from './channel';
import { largestAxis } from '../events/clipping';
import { corrected, type AxisCorrection } from '../calibration/correction';
import { DriveGauge, type DriveView } from '../drive/driveGauge';
import { FlightGauge, isBeyond } from './flightGauge';
import type { Mount } from '../mount/mount';
import * as settings from '../settings';
import { TotalGauge, type TotalView } from './totalGauge';
import { useRenewed } from './useRenewed';

/** A gauge as the screen sees it. Each part of the screen polls it at its own pace. */
export interface Feed<View> {
  read: () => View;
  /** What was showing when Hold was pressed. */
  held?: View;
}

export function useFeed<View>({ read, held }: Feed<View>, hz: number, lateMs = 0): View {
  const live = usePolled(held ? 0 : hz, read, lateMs);
  return held ?? live;
}

export interface Gauges {
  total: Feed<TotalView>;
  drive: Feed<DriveView>;
  flight: Feed<ChannelView>;
  held: boolean;
  setHeld: (held: boolean) => void;
  /** Resets the peaks of the view that is showing. */
  reset: () => void;
  isAlarming: () => boolean;
  error?: string;
}

/** An accelerometer, and how it is calibrated and mounted. */
export interface MeterSetup {
  /** Null until its calibration has loaded. */
  source: SensorSource<VectorSample> | null;
  correction: AxisCorrection;
  mount: Mount | null;
  up: Vector | null;
}

function sound(): void {
  beep({ hz: 1760, ms: 250, volume: 0.8 });
  haptic('warn');
}

/** Feeds every sample to all three gauges, so that a change of view loses no peak. */
export function useGauges(
  view: settings.ViewName | null,
  { source, correction, mount, up }: MeterSetup,
): Gauges {
  const corners = usePreferenceValue(settings.corners);
  const withGravity = usePreferenceValue(settings.gravityShown);
  const alarms = usePreferenceValue(settings.alarms);
  const limits = usePreferenceValue(settings.flightLimits);

  const phone = source?.remote?.phone;
  const range = source?.range?.() ?? null;
  const setup = (corner: number): ChannelSetup => ({
    cornerHz: corner || Infinity,
    range,
  });
  const total = useRenewed(
    [phone, correction, range, corners.total, withGravity],
    () => new TotalGauge(setup(corners.total), withGravity),
  );
  const drive = useRenewed(
    [phone, correction, range, corners.drive, mount?.up, mount?.forward],
    () => new DriveGauge(setup(corners.drive), mount),
  );
  const flight = useRenewed(
    [phone, correction, range, corners.flight, up],
    () => new FlightGauge(setup(corners.flight), up),
  );
  const [alarm] = useState(() => new Alarm(sound));
  const [held, setHeld] = useState<{ total: TotalView; drive: DriveView; flight: ChannelView }>();
  const [heldUnder, setHeldUnder] = useState<unknown[]>([]);
  // Held figures must not stand beside the name of another filter.
  const shown = [total, drive, flight].every((gauge) => heldUnder.includes(gauge))
    ? held
    : undefined;

  const error = useSamples(
    source,
    (raw) => {
      const now = secondsNow();
      const felt = { t: raw.t, now, g: corrected(raw, correction), rawAxis: largestAxis(raw) };
      const tripped = {
        total: total.add(felt) >= (alarms.total ?? Infinity),
        drive: drive.add(felt) >= (alarms.drive ?? Infinity),
        flight: isBeyond(flight.add(felt), limits) && alarms.flight,
      };
      if (view && tripped[view]) alarm.trip(now);
    },
    () => [total, drive, flight].forEach(({ channel }) => channel.meter.pause(secondsNow())),
  );
  // A phone without a gyroscope stays silent here, and gravity is then found by smoothing alone.
  useSamples(
    withGravity || phone ? null : sensors.gyroscope,
    (spin) => total.gravity?.turn(spin),
    () => total.gravity?.stopTurning(),
  );

  return {
    total: { read: () => total.view(secondsNow()), held: shown?.total },
    drive: { read: () => drive.view(secondsNow()), held: shown?.drive },
    flight: { read: () => flight.view(secondsNow()), held: shown?.flight },
    held: shown !== undefined,
    setHeld(next) {
      const now = secondsNow();
      setHeld({ total: total.view(now), drive: drive.view(now), flight: flight.view(now) });
      setHeldUnder(next ? [total, drive, flight] : []);
    },
    reset() {
      if (view) ({ total, drive, flight })[view].reset(secondsNow());
      setHeldUnder([]);
      haptic('choose');
    },
    isAlarming: () => alarm.isOn(secondsNow()),
    error,
  };
}
