import { FormatError } from '@toolkit/backup/errors';
import { useState, type ReactElement } from 'react';
import { Cancelled } from '@/core/async';
import { messageOf } from '@/core/errors';
import { haptic } from '@/device/haptics';
import { report } from '@/device/report';
import { Hint } from '@/ui/display/states';

interface Failure {
  /** Why the last try failed. Unlike a notice it stays, since the user may have looked away. */
  failure: ReactElement | null;
  tryTo: (work: () => Promise<void>) => Promise<void>;
}

export function useFailure(): Failure {
  const [message, setMessage] = useState<string>();
  return {
    failure: message === undefined ? null : <Hint tone="danger">{message}</Hint>,
    async tryTo(work) {
      setMessage(undefined);
      await work().catch((error: unknown) => {
        if (error instanceof Cancelled) return;
        if (!(error instanceof FormatError)) report(error);
        haptic('fail');
        setMessage(messageOf(error));
      });
    },
  };
}
