import {
  addPurchase,
  NO_ENTITLEMENT,
  type ProductId,
  type StoreEntitlement,
} from '@/domain/entitlement';
import type { Billing, Product, PurchaseOutcome } from '@/services/billing';

const MODES = ['succeed', 'cancel', 'slow', 'unreachable', 'refuse', 'pending'] as const;
export type BillingMode = (typeof MODES)[number];

const SLOW_DELAY_MILLISECONDS = 3000;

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

export interface FakeBilling extends Billing {
  modes: typeof MODES;
  getMode(): BillingMode;
  /** Changing to 'succeed' approves a pending purchase. */
  setMode(mode: BillingMode): void;
  /** Replaces what the store account owns. `null` ends Pro at the next query. */
  setOwnedProduct(productId: ProductId | null): void;
  getSubscriptionSettingsOpenCount(): number;
}

export function createFakeBilling(): FakeBilling {
  const purchaseListeners = new Set<() => void>();
  let mode: BillingMode = 'succeed';
  let entitlement: StoreEntitlement = NO_ENTITLEMENT;
  let pendingProductId: ProductId | null = null;
  let subscriptionSettingsOpenCount = 0;

  async function simulateLatency(): Promise<void> {
    if (mode !== 'slow') return;
    await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MILLISECONDS));
  }

  async function connectToStore(): Promise<void> {
    await simulateLatency();
    if (mode === 'unreachable') throw new Error('Store unreachable: mode is "unreachable"');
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
      const outcome = OUTCOMES_BY_MODE[mode];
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
    modes: MODES,
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
      if (mode === 'succeed') approvePendingPurchase();
    },
    setOwnedProduct(productId) {
      entitlement = productId ? addPurchase(NO_ENTITLEMENT, productId) : NO_ENTITLEMENT;
    },
    getSubscriptionSettingsOpenCount: () => subscriptionSettingsOpenCount,
  };
}
