import { useState, type ReactElement } from 'react';
import { Contents } from './Contents';
import { UnlockScreen } from './UnlockScreen';
import type { Outcome } from './importing';
import { useVault } from './useVault';

/** Everything behind the password lives on this one route, so leaving the route locks it all. */
export default function VaultScreen(): ReactElement {
  const { session, vault } = useVault();
  // Kept through a lock, which may be what stopped the import.
  const [outcomes, setOutcomes] = useState<Outcome[]>([]);
  return vault ? (
    <Contents {...{ vault, session, outcomes, setOutcomes }} />
  ) : (
    <UnlockScreen session={session} />
  );
}
