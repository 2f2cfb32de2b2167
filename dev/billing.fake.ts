import {
  addPurchase,
  NO_ENTITLEMENT,
  type ProductId,
  type StoreEntitlement,
} from '@/domain/entitlement';
import type { Billing, Product, PurchaseOutcome } from '@/services/billing';

import { createModeControl, type ModeControl } from './modeControl';

const MODES = ['succeed', 'cancel', 'slow', 'unreachable', 'refuse', 'pending'] as const;
type BillingMode = (typeof MODES)[number];

const SLOW_DELAY_MS = 3000;

const PRODUCTS: Product[] = [
  { id: 'lifetime', displayPrice: '$39.99' },
  { id: 'monthly', displayPrice: '$3.99' },
];

const OUTCOMES_BY_MODE: Record<BillingMode, PurchaseOutcome> = {
  succeed: 'purchased',
  slow: 'purchased',
  cancel: 'cancelled',
  unreachable: 'unreachable',
  refuse: 'declined',
  pending: 'pending',
};

/** Changing the mode to 'succeed' approves a pending purchase. */
export interface FakeBilling extends Billing, ModeControl<BillingMode> {
  /** Replaces what the store account owns. `null` ends Pro at the next query. */
  setOwnedProduct(productId: ProductId | null): void;
  getSubscriptionSettingsOpenCount(): number;
}

export function createFakeBilling(): FakeBilling {
  const purchaseListeners = new Set<() => void>();
  const { modes, getMode, setMode } = createModeControl(MODES);
  let entitlement: StoreEntitlement = NO_ENTITLEMENT;
  let pendingProductId: ProductId | null = null;
  let subscriptionSettingsOpenCount = 0;

  async function simulateLatency(): Promise<void> {
    if (getMode() !== 'slow') return;
    await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
  }

  async function connectToStore(): Promise<void> {
    await simulateLatency();
    if (getMode() === 'unreachable') throw new Error('Store unreachable: mode is "unreachable"');
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    await connectToStore();
    return entitlement;
  }

  function approvePendingPurchase(): void {
    if (!pendingProductId) return;
    entitlement = addPurchase(entitlement, pendingProductId);
    pendingProductId = null;
    purchaseListeners.forEach((listener) => listener());
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async purchase(productId) {
      await simulateLatency();
      const outcome = OUTCOMES_BY_MODE[getMode()];
      if (outcome === 'purchased') entitlement = addPurchase(entitlement, productId);
      if (outcome === 'pending') pendingProductId = productId;
      return outcome;
    },
    async openSubscriptionSettings() {
      subscriptionSettingsOpenCount += 1;
    },
    addPurchaseListener(listener) {
      purchaseListeners.add(listener);
      return () => purchaseListeners.delete(listener);
    },
    modes,
    getMode,
    setMode(mode) {
      setMode(mode);
      if (mode === 'succeed') approvePendingPurchase();
    },
    setOwnedProduct(productId) {
      entitlement = productId ? addPurchase(NO_ENTITLEMENT, productId) : NO_ENTITLEMENT;
    },
    getSubscriptionSettingsOpenCount: () => subscriptionSettingsOpenCount,
  };
}
