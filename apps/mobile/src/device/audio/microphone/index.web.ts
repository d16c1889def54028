import { holdAudio } from '../session';
import { captureInto, openGraph } from '../web/graph';
import { BLOCK_SECONDS, type OpenMicrophone } from './types';

export const openMicrophone: OpenMicrophone = ({ purpose, sampleRate, onSamples, onLost }) =>
  holdAudio(purpose, onLost, async (defer, lose) => {
    defer(
      await captureInto(await openGraph(sampleRate, defer), {
        processed: false,
        blockLength: Math.round(sampleRate * BLOCK_SECONDS),
        onBlock: onSamples,
        onEnded: () => lose('failed'),
      }),
    );
    return {};
  });
