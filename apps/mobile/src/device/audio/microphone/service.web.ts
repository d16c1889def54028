import type { HoldMicrophoneService } from './types';

/** A page keeps its microphone by itself. */
export const holdMicrophoneService: HoldMicrophoneService = () => () => undefined;
