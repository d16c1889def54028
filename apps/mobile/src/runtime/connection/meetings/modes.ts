import type { PeerStatus } from '@toolkit/link';
import { atom } from 'jotai';
import type { Capability } from '@/device/capabilities/types';
import type { PermissionKind } from '@/device/permissions/types';
import type { IconName } from '@/ui/display/Icon';

/** What one phone does in a live mode. */
export interface RoleRules<Role extends string = string> {
  /** The role of the phone at the other end. */
  meets: Role;
  /** What the owner is asked before taking this role. `about` is the inviter's own text. */
  invitation: (name: string, about: string) => { title: string; message: string };
  /** The words of the bar that other screens show meanwhile. */
  activity: string;
  /** The hardware that it turns on, and the permission of the same name. */
  uses?: Capability & PermissionKind;
  /** Other hardware: what to call it, and all that it needs; of a nested list, any one. */
  hardware?: { name: string; needs: (Capability | Capability[])[] };
  /** It goes on after its screen is closed, and with the display off. */
  runsOn?: boolean;
  letsScreenSleep?: boolean;
}

/** A live mode, as its tool declares it. Home evaluates this, so it is plain data. */
export interface Mode<Role extends string = string> {
  /** Its name on the wire. */
  id: string;
  title: string;
  icon: IconName;
  /** The route of its screen, where that is not the tool with the same id. */
  url?: string;
  roles: Record<Role, RoleRules<Role>>;
  /** It gathers round the host, and takes every guest. Other modes ask which phone to invite. */
  group?: boolean;
  /** The host's meeting goes on with nobody else in it. */
  hostStaysAlone?: boolean;
  /** Members stay members through an outage of any length. */
  outlastsOutage?: boolean;
  /** It carries sound or pictures, so files go in small slices meanwhile. */
  streams?: boolean;
  /** An invitation rings over everything, as a phone call does. */
  rings?: boolean;
}

/** Every mode that this app knows. Set at launch. */
export const liveModesAtom = atom<readonly Mode[]>([]);

/** What a device declares if it can be invited, which the command and a browser guest cannot. */
export const LIVE_MODES = 'live-modes';

export const invitablePeers = (peers: readonly PeerStatus[]): PeerStatus[] =>
  peers.filter(({ state, abilities }) => state !== 'closed' && abilities.includes(LIVE_MODES));

export function rulesOf({ id, roles }: Mode, role: string): RoleRules {
  const rules = roles[role];
  if (!rules) throw new Error(`${id} has no role "${role}".`);
  return rules;
}

export const hardwareName = ({ hardware, uses }: RoleRules): string | undefined =>
  hardware?.name ?? uses;
