import type { Mode } from '@/runtime/connection/meetings/modes';
import { tools } from './catalogue';

export const liveModes: Mode[] = tools.flatMap((tool) => tool.liveMode ?? []);
