import type { OnDropped } from './types';

export const onDropped: OnDropped = () => () => undefined;
