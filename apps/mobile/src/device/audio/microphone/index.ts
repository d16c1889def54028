import { AudioRecorder } from 'react-native-audio-api';
import { holdAudio } from '../session';
import { startCapture } from './capture';
import { holdMicrophoneService } from './service';
import { BLOCK_SECONDS, type OpenMicrophone } from './types';

export const openMicrophone: OpenMicrophone = ({ purpose, sampleRate, onSamples, onLost }) =>
  holdAudio(purpose, onLost, async (defer, lose) => {
    const recorder = new AudioRecorder();
    const bufferLength = Math.round(sampleRate * BLOCK_SECONDS);
    recorder.onAudioReady({ sampleRate, bufferLength, channelCount: 1 }, ({ buffer }) =>
      onSamples(buffer.getChannelData(0)),
    );
    defer(() => recorder.clearOnAudioReady());
    await startCapture(recorder, defer, lose);
    if (purpose === 'record') {
      const onPress = (): void => lose('paused');
      defer(holdMicrophoneService({ title: 'Recording', button: 'Pause', onPress }));
    }
    return {};
  });
