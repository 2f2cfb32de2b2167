import { readEntitlement } from '@/features/pro/entitlementCache';

import { getModeControls, getModes, type PreviewServices } from './previewServices';

const CONDITIONS_KEY = 'onrecord.preview.conditions';

interface Conditions {
  clockOffsetMs: number;
  modes: Record<string, string>;
}

/** Restores the clock, the modes and the purchase that the in-memory fakes had before a reload. */
export async function restoreConditions(services: PreviewServices): Promise<void> {
  const json = localStorage.getItem(CONDITIONS_KEY);
  if (json === null) return;
  const { clockOffsetMs, modes }: Conditions = JSON.parse(json);

  services.clock.advanceBy(clockOffsetMs);
  for (const [serviceName, control] of getModeControls(services)) {
    const storedMode = control.modes.find((mode) => mode === modes[serviceName]);
    if (storedMode) control.setMode(storedMode);
  }

  const entitlement = await readEntitlement(services);
  if (entitlement && entitlement.source !== 'none') {
    services.billing.setOwnedProduct(entitlement.source);
  }
}

export function saveConditions(services: PreviewServices): void {
  const conditions: Conditions = {
    clockOffsetMs: services.clock.getOffsetMs(),
    modes: getModes(services),
  };
  localStorage.setItem(CONDITIONS_KEY, JSON.stringify(conditions));
}
