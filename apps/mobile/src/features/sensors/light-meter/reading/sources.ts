import { ObservableValue } from '@toolkit/link/observable';
import { Platform } from 'react-native';
import { repeat } from '@/core/repeat';
import { derivedSource, sharedSource, type SensorSource } from '@/core/signal/source';
import { holdCamera } from '@/device/camera/hold';
import type { Camera, Facing } from '@/device/camera/types';
import { sensors } from '@/device/sensors';
import { estimateLux, noExposure } from './cameraEstimate';
import type { LightSample, LiveSourceId } from './lux';

const FRAME_SIDE = 16;
/** Android takes a still for each. */
const READINGS_A_SECOND = Platform.OS === 'android' ? 1.5 : 5;
/** Automatic exposure starts from a guess, and takes this long to find the light. */
const SETTLING_S = 0.7;
const NEAR_RANGE = 0.999;

/** The camera that is metering, so that the screen can show where it points. */
export const meteringCamera = new ObservableValue<Camera | null>(null);

/** The raw reading from which the light sensor counts as saturated. */
export const sensorLimit = (): number => (sensors.light.range?.() ?? Infinity) * NEAR_RANGE;

const sensor = derivedSource(sensors.light, () => {
  const limit = sensorLimit();
  return ({ t, value }): LightSample => ({ t, value, raw: value, saturated: value >= limit });
});

function cameraSource(facing: Facing): SensorSource<LightSample> {
  return sharedSource<LightSample>((onSample, onError = () => undefined) => {
    let stopFrames = (): void => undefined;
    let firstFrameAt: number | undefined;

    async function measure(camera: Camera, signal: AbortSignal): Promise<void> {
      const { exposure, ...frame } = await camera.meterPixels({ side: FRAME_SIDE });
      firstFrameAt ??= frame.time;
      if (signal.aborted || frame.time - firstFrameAt < SETTLING_S) return;
      if (!exposure) throw noExposure();
      const { lux, saturated } = estimateLux(exposure, frame);
      onSample({ t: frame.time, value: lux, raw: lux, saturated });
    }

    function letGo(): void {
      stopFrames();
      meteringCamera.set(null);
    }

    const release = holdCamera(
      { facing, preview: true, photos: false, metering: true, frameSide: FRAME_SIDE },
      {
        onOpen(camera) {
          meteringCamera.set(camera);
          stopFrames = repeat(READINGS_A_SECOND, (signal) => measure(camera, signal), onError);
        },
        onFault(error) {
          letGo();
          onError(error);
        },
      },
    );
    return () => {
      letGo();
      release();
    };
  });
}

export const lightSources: Record<LiveSourceId, SensorSource<LightSample>> = {
  sensor,
  back: cameraSource('back'),
  front: cameraSource('front'),
};
