import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

export const PRODUCT_IDS = ['lifetime', 'monthly'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

const OFFLINE_DAYS_AFTER_EXPIRY = 7;
/** The longest month plus the offline allowance, for stores that report no expiry. */
const OFFLINE_DAYS_AFTER_VERIFICATION = 31 + OFFLINE_DAYS_AFTER_EXPIRY;

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  source: z.enum(['none', ...PRODUCT_IDS]),
  expiresAt: z.iso.datetime().nullable(),
  /** Monthly will be charged again. Also true when `source` is 'lifetime' and both are owned. */
  isRenewing: z.boolean(),
  lastVerifiedAt: z.iso.datetime(),
  /** Distinguishes "Pro has ended" from "never purchased". */
  hasBeenPro: z.boolean(),
});

/** The cached result of the last successful store query. */
export type Entitlement = z.infer<typeof entitlementSchema>;
export type StoreEntitlement = Omit<Entitlement, 'lastVerifiedAt' | 'hasBeenPro'>;

/** 'unverified' is a Monthly entitlement that has outlasted its offline allowance. */
export type ProStatus = 'free' | ProductId | 'ended' | 'unverified';

export const NO_ENTITLEMENT: StoreEntitlement = {
  isPro: false,
  source: 'none',
  expiresAt: null,
  isRenewing: false,
};

function getOfflineLimit({ expiresAt, lastVerifiedAt }: Entitlement): number {
  return expiresAt === null
    ? Date.parse(lastVerifiedAt) + OFFLINE_DAYS_AFTER_VERIFICATION * millisecondsInDay
    : Date.parse(expiresAt) + OFFLINE_DAYS_AFTER_EXPIRY * millisecondsInDay;
}

export function getProStatus(entitlement: Entitlement | null, now: Date): ProStatus {
  if (!entitlement?.isPro) return entitlement?.hasBeenPro ? 'ended' : 'free';
  if (entitlement.source === 'lifetime') return 'lifetime';
  return now.getTime() <= getOfflineLimit(entitlement) ? 'monthly' : 'unverified';
}

export function isProStatus(status: ProStatus): status is ProductId {
  return status === 'lifetime' || status === 'monthly';
}

/** The entitlement after a purchase of `productId` that no store query has confirmed yet. */
export function addPurchase(current: StoreEntitlement, productId: ProductId): StoreEntitlement {
  return {
    isPro: true,
    source: current.source === 'lifetime' ? 'lifetime' : productId,
    expiresAt: null,
    isRenewing: current.isRenewing || productId === 'monthly',
  };
}
