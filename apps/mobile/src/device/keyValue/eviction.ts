import { ObservableValue, type Observable } from '@toolkit/link/observable';

/** Whether the system may clear the app's data by itself. A phone never does. */
export const mayBeCleared: Observable<boolean> = new ObservableValue(false);
