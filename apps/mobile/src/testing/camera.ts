import { Platform, View } from 'react-native';
import { withExposureTags } from './exif';

/**
 * Stands in for vision-camera's and nitro-image's native objects, with the units, byte order and
 * errors of their Kotlin and Swift. Tests set what it sees, and call `sendFrame`.
 */
export const nativeCamera = {
  color: [128, 128, 128],
  /** What iOS reports. Android reports 0 for each, and tags its stills instead. */
  exposure: { iso: 100, exposureDuration: 1 / 100, lensAperture: 1.8 },
  tagsStills: true,
  sessions: [] as any[],
  /** As CameraX does: `start` resolves first, and the test calls the session's `open`. */
  opensLate: false,
  /** Frames and images that nobody has disposed of. */
  undisposed: new Set<object>(),
  /** The running session. */
  get session() {
    return this.sessions.find((session) => session.isRunning);
  },
  sendFrame(seconds: number) {
    const timestamp = Platform.OS === 'android' ? seconds * 1e9 : seconds;
    for (const { output } of this.session?.outputs ?? []) output.onFrame?.(held({ timestamp }));
  },
};

function held(fields) {
  const object = { ...fields, dispose: () => nativeCamera.undisposed.delete(object) };
  nativeCamera.undisposed.add(object);
  return object;
}

function image(width: number, height: number) {
  const [r, g, b] = nativeCamera.color;
  const [pixelFormat, pixel] =
    Platform.OS === 'ios' ? ['BGRA', [b, g, r, 255]] : ['RGBA', [r, g, b, 255]];
  return held({
    width,
    height,
    resizeAsync: async (w, h) => image(w, h),
    cropAsync: async (x, y, endX, endY) => image(endX - x, endY - y),
    async toRawPixelDataAsync() {
      const { buffer } = new Uint8Array(width * height * 4).map((_, at) => pixel[at % 4]);
      return { buffer, width, height, pixelFormat };
    },
    toEncodedImageDataAsync: async (_format, percent) => ({
      buffer: Uint8Array.of(0xff, 0xd8, percent).buffer,
      width,
      height,
    }),
  });
}

const onIos = (value: number) => (Platform.OS === 'ios' ? value : 0);

const device = (position: string) => ({
  position,
  hasTorch: position === 'back',
  supportsLowLightBoost: false,
  get lensAperture() {
    return nativeCamera.exposure.lensAperture;
  },
});

const controller = (input) => ({
  device: input,
  torchMode: 'off',
  zoom: 1,
  maxZoom: 8,
  minISO: onIos(32),
  maxISO: onIos(3200),
  minExposureDuration: onIos(1 / 50_000),
  get iso() {
    return onIos(nativeCamera.exposure.iso);
  },
  get exposureDuration() {
    return onIos(nativeCamera.exposure.exposureDuration);
  },
  async setTorchMode(mode) {
    if (!input.hasTorch) throw new Error('No flash unit');
    this.torchMode = mode;
  },
  async setZoom(zoom) {
    if (zoom < 1 || zoom > this.maxZoom) throw new Error('`zoom` is out of range!');
    this.zoom = zoom;
  },
});

function createSession() {
  const session = {
    isRunning: false,
    outputs: [],
    controller: undefined,
    fail: undefined,
    onStarted: undefined,
    open() {
      session.isRunning = true;
      session.onStarted?.();
    },
    async configure([connection]) {
      session.outputs = connection?.outputs ?? [];
      session.controller = connection && controller(connection.input);
      return connection ? [session.controller] : [];
    },
    start: async () => void (nativeCamera.opensLate || session.open()),
    stop: async () => void (session.isRunning = false),
    addOnErrorListener(listener) {
      session.fail = listener;
      return { remove: () => (session.fail = undefined) };
    },
    addOnStartedListener(listener) {
      session.onStarted = listener;
      return { remove: () => (session.onStarted = undefined) };
    },
    addOnInterruptionStartedListener: () => ({ remove() {} }),
  };
  nativeCamera.sessions.push(session);
  return session;
}

async function capturePhotoToFile() {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, `VisionCamera_${Math.random()}.jpg`);
  file.write(Uint8Array.of(0xff, 0xd8, 0xff));
  return { filePath: file.uri.replace('file://', '') };
}

async function capturePhoto() {
  const { iso, exposureDuration: seconds, lensAperture: aperture } = nativeCamera.exposure;
  const jpeg = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
  const file = nativeCamera.tagsStills ? withExposureTags(jpeg, { iso, seconds, aperture }) : jpeg;
  return held({
    timestamp: performance.now() / 1000,
    getFileDataAsync: async () => file.buffer,
    toImageAsync: async () => image(768, 1024),
  });
}

export const visionCamera = {
  CommonResolutions: {
    UHD_4_3: { width: 3024, height: 4032 },
    HD_4_3: { width: 768, height: 1024 },
  },
  NativePreviewView: View,
  HybridFrameConverter: { convertFrameToImage: () => image(480, 640) },
  VisionCamera: {
    cameraPermissionStatus: 'authorized',
    createDeviceFactory: async () => ({ getDefaultCamera: device, cameraDevices: [] }),
    createCameraSession: async () => createSession(),
    createPreviewOutput: () => ({ kind: 'preview' }),
    createFrameOutput: () => ({ kind: 'frames', thread: {} }),
    createPhotoOutput: () => ({ kind: 'photos', capturePhoto, capturePhotoToFile }),
    createOrientationManager: () => ({
      startOrientationUpdates() {},
      stopOrientationUpdates() {},
    }),
  },
};

export const visionCameraWorklets = {
  provider: {
    createRuntimeForThread: () => ({
      setOnFrameCallback: (output, onFrame) => (output.onFrame = onFrame),
    }),
  },
};

/** Worklets' plain JavaScript runtime lacks this one part. */
export const synchronizable = {
  createSynchronizable: (value) => ({
    getBlocking: () => value,
    setBlocking: (next) => (value = next),
  }),
};
