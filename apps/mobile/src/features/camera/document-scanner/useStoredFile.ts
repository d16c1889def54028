import { useEffect, useState } from 'react';
import { files } from '@/device/files';
import type { LocalFile } from '@/device/files/types';

/** Undefined while it is being opened, and null if it cannot be. */
export function useStoredFile(path: string): LocalFile | null | undefined {
  const [opened, setOpened] = useState<{ path: string; file: LocalFile | null }>();
  useEffect(() => {
    let current = true;
    void files
      .open(path)
      .catch(() => null)
      .then((file) => current && setOpened({ path, file }));
    return () => void (current = false);
  }, [path]);
  return opened?.path === path ? opened.file : undefined;
}
