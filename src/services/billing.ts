import type { ProductId, StoreEntitlement } from '@/domain/entitlement';

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the currency of the user's account. */
  displayPrice: string;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'declined' | 'pending' | 'unreachable';

export interface Billing {
  /** Rejects when the store is unreachable. Never resolves an empty list. */
  getProducts(): Promise<Product[]>;
  /** Never rejects. */
  purchase(productId: ProductId): Promise<PurchaseOutcome>;
  /** May show the store's sign-in prompt, so call it only on the user's request. */
  restore(): Promise<StoreEntitlement>;
  /** Also acknowledges completed purchases. Rejects when the store is unreachable. */
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's page for cancelling Monthly. */
  openSubscriptionSettings(): Promise<void>;
  /**
   * Reports purchases that complete outside `purchase`: a renewal, or an approved pending
   * purchase. Returns the function that removes `listener`.
   */
  addPurchaseListener(listener: () => void): () => void;
}
