import { File } from 'expo-file-system';
import { Platform, StyleSheet } from 'react-native';
import {
  CommonResolutions,
  NativePreviewView,
  VisionCamera,
  type CameraDevice,
  type CameraFrameOutput,
  type CameraOutput,
  type CameraPhotoOutput,
  type CameraPreviewOutput,
  type Constraint,
  type OrientationSource,
} from 'react-native-vision-camera';
import { clamp } from '@/core/numbers/format';
import { nativeFile } from '../files/native';
import { cameraBusy, temporaryPhoto } from './common';
import { readFrames } from './frames';
import { liveExposure, meterStill } from './metering';
import { asJpeg, asPixels, type Reading } from './readings';
import type { CameraSetup, Facing, Metered, OpenCamera, Photo } from './types';

/** Beyond this a phone only enlarges pixels. */
const USEFUL_ZOOM = 10;
/** Android tells its exposure only in a still's tags. */
const METERS_BY_STILL = Platform.OS === 'android';

function createFrameOutput(side: number, besidePhotos: boolean): CameraFrameOutput {
  const height = Math.max(side, 640);
  return VisionCamera.createFrameOutput({
    targetResolution: { width: (height * 3) / 4, height },
    pixelFormat: 'yuv',
    enablePhysicalBufferRotation: true,
    // On iOS, frames would otherwise come at the photos' size.
    enablePreviewSizedOutputBuffers: besidePhotos,
    enableCameraMatrixDelivery: false,
    allowDeferredStart: false,
    dropFramesWhileBusy: true,
  });
}

function createOutputs({ preview, photos, frameSide, metering }: CameraSetup): {
  preview?: CameraPreviewOutput;
  frameOutput?: CameraFrameOutput;
  photoOutput?: CameraPhotoOutput;
} {
  return {
    preview: preview ? VisionCamera.createPreviewOutput() : undefined,
    frameOutput: frameSide ? createFrameOutput(frameSide, photos) : undefined,
    photoOutput:
      photos || (metering && METERS_BY_STILL)
        ? VisionCamera.createPhotoOutput({
            targetResolution: photos ? CommonResolutions.UHD_4_3 : CommonResolutions.HD_4_3,
            containerFormat: 'jpeg',
            quality: 0.92,
            qualityPrioritization: 'balanced',
          })
        : undefined,
  };
}

function constraintsOf({ frameRate }: CameraSetup, outputs: CameraOutput[]): Constraint[] {
  const sizes = outputs.map((output) => ({ resolutionBias: output }));
  return frameRate && Platform.OS === 'ios' ? [...sizes, { fps: frameRate }] : sizes;
}

async function findDevice(facing: Facing): Promise<{ device: CameraDevice; otherFacing: boolean }> {
  const devices = await VisionCamera.createDeviceFactory();
  const asked = devices.getDefaultCamera(facing);
  const other = devices.getDefaultCamera(facing === 'back' ? 'front' : 'back');
  const device = asked ?? other ?? devices.cameraDevices[0];
  if (!device) throw cameraBusy();
  return { device, otherFacing: Boolean(asked && other) };
}

function keepUpright(output: CameraOutput, source: OrientationSource): () => void {
  const manager = VisionCamera.createOrientationManager(source);
  output.outputOrientation = manager.currentOrientation ?? 'up';
  manager.startOrientationUpdates((orientation) => (output.outputOrientation = orientation));
  return () => manager.stopOrientationUpdates();
}

async function takePhoto(output: CameraPhotoOutput): Promise<Photo> {
  const { filePath } = await output.capturePhotoToFile({ flashMode: 'off' }, {});
  return temporaryPhoto((path) => new File(`file://${filePath}`).moveSync(nativeFile(path)));
}

const notAskedFor = (): Promise<never> =>
  Promise.reject(new Error('The camera was not opened for this.'));

export const openCamera: OpenCamera = async (setup, onFault) => {
  const { device, otherFacing } = await findDevice(setup.facing);
  const { preview, frameOutput, photoOutput } = createOutputs(setup);
  const outputs = [photoOutput, frameOutput, preview].filter((output) => output !== undefined);

  const session = await VisionCamera.createCameraSession(false);
  const frames = frameOutput && readFrames(frameOutput);
  let onStarted = (): void => undefined;
  // CameraX opens the camera some time after `start` resolves, and refuses settings until then.
  const started = new Promise<void>((resolve) => (onStarted = resolve));
  const listeners = [
    session.addOnStartedListener(onStarted),
    session.addOnErrorListener(() => onFault(cameraBusy())),
    session.addOnInterruptionStartedListener((reason) => {
      if (reason !== 'video-device-not-available-in-background') onFault(cameraBusy());
    }),
  ];
  const stops = [
    frames?.stop,
    // Frames match the preview; photos match the way the phone is held, even with rotation locked.
    frameOutput && keepUpright(frameOutput, 'interface'),
    photoOutput && keepUpright(photoOutput, setup.photos ? 'device' : 'interface'),
  ];

  async function close(): Promise<void> {
    for (const listener of listeners) listener.remove();
    for (const stop of stops) stop?.();
    await session.stop();
    await session.configure([]);
  }

  try {
    const [controller] = await session.configure([
      {
        input: device,
        outputs: outputs.map((output) => ({
          output,
          mirrorMode: output === preview ? 'auto' : 'off',
        })),
        constraints: constraintsOf(setup, outputs),
        // On iOS the lens keeps the zoom that its last user left.
        initialZoom: 1,
      },
    ]);
    if (!controller) throw cameraBusy();
    await session.start();
    if (session.isRunning) onStarted();
    const abilities = {
      torch: device.hasTorch,
      maxZoom: clamp(controller.maxZoom, 1, USEFUL_ZOOM),
      otherFacing,
      lowLight: device.supportsLowLightBoost,
    };
    const grab = frames?.next ?? notAskedFor;
    const meter = async <T,>(read: Reading<T>): Promise<Metered<T>> =>
      METERS_BY_STILL && photoOutput
        ? meterStill(photoOutput, read)
        : { ...(await grab(read)), exposure: liveExposure(controller) };
    return {
      facing: device.position === 'front' ? 'front' : 'back',
      abilities,
      Preview: ({ fit }) => (
        <NativePreviewView
          style={StyleSheet.absoluteFill}
          previewOutput={preview}
          resizeMode={fit}
          // Android's faster surface ignores rounded corners and transforms.
          implementationMode="compatible"
        />
      ),
      async setTorch(on) {
        await started;
        if (abilities.torch) await controller.setTorchMode(on ? 'on' : 'off');
      },
      async setZoom(zoom) {
        await started;
        if (abilities.maxZoom > 1) await controller.setZoom(clamp(zoom, 1, abilities.maxZoom));
      },
      async setLowLight(on) {
        await started;
        if (abilities.lowLight) await controller.configure({ enableLowLightBoost: on });
      },
      takePhoto: photoOutput ? () => takePhoto(photoOutput) : notAskedFor,
      grabPixels: (order) => grab(asPixels(order)),
      grabJpeg: (order) => grab(asJpeg(order)),
      meterPixels: (order) => meter(asPixels(order)),
      meterJpeg: (order) => meter(asJpeg(order)),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
};
