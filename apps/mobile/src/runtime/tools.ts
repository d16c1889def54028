import { atom } from 'jotai';
import type { ToolDescriptor } from './descriptor';

/** The catalogue, for the floors below the frame, which cannot import it. Set at launch. */
export const toolsAtom = atom<readonly ToolDescriptor[]>([]);
