import { atom, useAtomValue } from 'jotai';
import { store } from '@/core/store';
import { probes } from '@/device/capabilities';
import type { Capability } from '@/device/capabilities/types';
import { report } from '@/device/report';
import type { ToolDescriptor } from './descriptor';

export const NOT_AVAILABLE = 'Not available on this device';

/** A capability is absent from this until its probe has answered. */
export type Capabilities = Partial<Record<Capability, boolean>>;

const capabilitiesAtom = atom<Capabilities>({});

/** By tool: whether it reads another phone's sensor, and so needs neither hardware nor permission. */
export const readsElsewhereAtom = atom<Record<string, boolean>>({});

async function probe(capability: Capability): Promise<boolean> {
  try {
    return await probes[capability]();
  } catch (error) {
    report(error);
    return false;
  }
}

export async function probeCapabilities(): Promise<void> {
  const names = Object.keys(probes) as Capability[];
  const answers = await Promise.all(names.map(async (name) => [name, await probe(name)] as const));
  store.set(capabilitiesAtom, Object.fromEntries(answers));
}

export function useCapabilities(): Capabilities {
  return useAtomValue(capabilitiesAtom);
}

export function hasCapability(capability: Capability): boolean {
  return store.get(capabilitiesAtom)[capability] ?? false;
}

/** Undefined while the probes are still out. */
export function canRun({ needs = [] }: ToolDescriptor, has: Capabilities): boolean | undefined {
  if (needs.flat().some((capability) => has[capability] === undefined)) return undefined;
  return needs.every((need) => [need].flat().some((capability) => has[capability]));
}
