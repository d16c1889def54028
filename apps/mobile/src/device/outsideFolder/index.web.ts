import type { ChooseFolder } from './types';

export const chooseOutsideFolder: ChooseFolder = null;
