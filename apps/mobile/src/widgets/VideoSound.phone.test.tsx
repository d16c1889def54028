import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { claimAudio } from '@/device/audio/session';
import { videoPoster } from '@/device/poster';
import { memorySource } from '@/testing/memory/files';
import { VideoSound } from './VideoSound';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

async function open() {
  render(
    <VideoSound>
      <Text>The player</Text>
    </VideoSound>,
  );
  await act(async () => undefined);
}

test('no video player is made during a recording, and one takes over from music', async () => {
  const recordingLost = jest.fn();
  const stopRecording = await claimAudio('record', recordingLost);
  await open();
  await screen.findByText('A recording is in progress. Stop it first.');
  expect(screen.queryByText('The player')).toBeNull();
  await expect(videoPoster(memorySource('a.mp4', ''), { side: 9, quality: 1 })).rejects.toThrow(
    'microphone',
  );
  expect(recordingLost).not.toHaveBeenCalled();
  stopRecording();

  const musicLost = jest.fn();
  await claimAudio('playback', musicLost);
  await open();
  await screen.findByText('The player');
  expect(musicLost).toHaveBeenCalledWith('replaced');
});
