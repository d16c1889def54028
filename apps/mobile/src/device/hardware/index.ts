import { requireNativeModule } from 'expo';
import type { HardwareModule } from './types';

/** The app's own native module. Phones only: a browser's adapters never call it. */
export function hardware(): HardwareModule {
  return requireNativeModule<HardwareModule>('ToolkitHardware');
}
