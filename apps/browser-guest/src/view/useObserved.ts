import type { Observable } from '@toolkit/link';
import { useLayoutEffect, useState } from 'preact/hooks';

export function useObserved<T>({ get, subscribe }: Observable<T>): T {
  const [value, setValue] = useState(get);
  useLayoutEffect(() => {
    setValue(get);
    return subscribe(() => setValue(get));
  }, [get, subscribe]);
  return value;
}
