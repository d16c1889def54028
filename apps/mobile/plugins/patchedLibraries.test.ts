import { readFileSync } from 'node:fs';
import path from 'node:path';
import { sourceFiles } from '@/testing/sourceFiles';

// No test can run these files, so each fault is looked for in the source that a build would compile.
function source(library, file) {
  const folder = path.resolve(__dirname, '../../../node_modules', library);
  const [found] = sourceFiles(folder, new RegExp(`\\b${file}$`));
  return readFileSync(found, 'utf8');
}

test('tcp-socket survives a dropped socket on iOS, and reports a failed read on Android', () => {
  const [module, client] = ['TcpSockets.m', 'TcpSocketClient.m'].map((file) =>
    source('react-native-tcp-socket/ios', file),
  );
  expect(module).not.toMatch(/: \[socket \w+Host\],/);
  for (const each of [module, client])
    expect(each).toMatch(/methodQueue \{\s+return \[TcpSocketClient sharedQueue\]/);
  expect(source('react-native-tcp-socket/android', 'TcpSocketClient.java')).toContain(
    'boolean closed = false',
  );
});

test('two-way-audio sets its engine up before it observes it, and shares no input buffer', () => {
  const engine = source('@speechmatics/expo-two-way-audio/ios', 'AudioEngine.swift');
  expect(engine.indexOf('try avAudioEngine.start()')).toBeLessThan(engine.indexOf('addObserver'));
  expect(engine).not.toContain('var inputBuffer ');
});

test('audio-api always gives the iOS session back, and can leave Pause out of its notice', () => {
  expect(source('react-native-audio-api/ios', 'AudioSessionManager.mm')).not.toContain(
    'if (!self.isActive)',
  );
  expect(source('react-native-audio-api/android', 'RecordingNotification.kt')).toContain(
    'state.pauseActionTitle != ""',
  );
});

test("vision-camera keeps CameraX's own work off the thread that converts frames", () => {
  expect(source('react-native-vision-camera/android', 'HybridFrameOutput.kt')).not.toContain(
    'setBackgroundExecutor',
  );
});

test('the screen recorder looks for videos where it writes them', () => {
  const recorder = source('react-native-nitro-screen-recorder/android', 'NitroScreenRecorder.kt');
  expect(recorder).toContain('ctx.externalCacheDir');
  expect(recorder).toContain('lastGlobalRecording ?: leftoverRecordings()');
});
