import { UserError } from '@/core/errors';
import { hasCapability } from '../../capabilities';
import { ensurePermission } from '../../permissions';
import { hardwareName, type RoleRules } from './modes';

/** The name of what this device lacks for the role, if anything. */
export function missingHardware(rules: RoleRules): string | undefined {
  const needs = rules.hardware?.needs ?? (rules.uses ? [rules.uses] : []);
  return needs.every((need) => [need].flat().some(hasCapability)) ? undefined : hardwareName(rules);
}

/** False if the owner denies the role's permission. */
export async function ensureHardware(rules: RoleRules, onDenied?: () => void): Promise<boolean> {
  const missing = missingHardware(rules);
  if (missing) throw new UserError(`This device has no ${missing}.`);
  return !rules.uses || ensurePermission(rules.uses, onDenied);
}
