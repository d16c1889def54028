import type { Mode } from '@/runtime/connection/meetings/modes';
import { moveMode } from './backup/move/mode';
import { tools } from './catalogue';

export const liveModes: Mode[] = [...tools.flatMap((tool) => tool.liveMode ?? []), moveMode];
