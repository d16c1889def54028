import type { ReactElement } from 'react';
import { Contents } from './Contents';
import { Entrance } from './Entrance';
import { useVault } from './useVault';

/** Everything behind the password lives on this one route, so leaving the route locks it all. */
export default function VaultScreen(): ReactElement {
  const { door, vault } = useVault();
  return vault ? <Contents vault={vault} door={door} /> : <Entrance door={door} />;
}
