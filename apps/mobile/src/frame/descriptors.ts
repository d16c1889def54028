import type { ToolDescriptor } from '@/runtime/descriptor';

const found = require.context('../features', true, /\/descriptor\.ts$/);

export const descriptors = found
  .keys()
  .map((path) => found<{ default: ToolDescriptor }>(path).default);
