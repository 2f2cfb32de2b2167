import type { ActiveSubscription } from 'expo-iap';

import { NO_ENTITLEMENT } from '@/domain/entitlement';

import { buildStorePurchase } from '../../test/storePurchases';
import { getStoreEntitlement, STORE_SKUS } from './storeEntitlement';

const NOW = new Date('2027-01-11T12:00:00Z');
const YESTERDAY = '2027-01-10T12:00:00.000Z';
const NEXT_WEEK = '2027-01-18T12:00:00.000Z';

function buildSubscription(overrides: Partial<ActiveSubscription>): ActiveSubscription {
  return {
    productId: STORE_SKUS.monthly,
    isActive: true,
    transactionDate: 0,
    transactionId: 'transaction',
    ...overrides,
  };
}

function buildLapsedSubscription(gracePeriodEnd: string): ActiveSubscription {
  return buildSubscription({
    isActive: false,
    expirationDateIOS: Date.parse('2027-01-05T12:00:00Z'),
    renewalInfoIOS: { willAutoRenew: true, gracePeriodExpirationDate: Date.parse(gracePeriodEnd) },
  });
}

test('grants nothing without a purchase', () => {
  expect(getStoreEntitlement([], [], NOW)).toEqual(NO_ENTITLEMENT);
});

test('grants nothing for a pending purchase', () => {
  const purchase = buildStorePurchase('monthly', { purchaseState: 'pending' });
  expect(getStoreEntitlement([purchase], [buildSubscription({})], NOW)).toEqual(NO_ENTITLEMENT);
});

test('grants Monthly without an expiry on Android', () => {
  expect(getStoreEntitlement([buildStorePurchase('monthly')], [], NOW)).toMatchObject({
    isPro: true,
    source: 'monthly',
    expiresAt: null,
  });
});

test('grants Monthly until expirationDateIOS', () => {
  const subscription = buildSubscription({ expirationDateIOS: Date.parse(NEXT_WEEK) });
  const entitlement = getStoreEntitlement([buildStorePurchase('monthly')], [subscription], NOW);
  expect(entitlement.expiresAt).toBe(NEXT_WEEK);
});

test('grants Monthly during the billing grace period', () => {
  expect(getStoreEntitlement([], [buildLapsedSubscription(NEXT_WEEK)], NOW)).toMatchObject({
    isPro: true,
    expiresAt: NEXT_WEEK,
  });
});

test('grants nothing after the billing grace period', () => {
  expect(getStoreEntitlement([], [buildLapsedSubscription(YESTERDAY)], NOW).isPro).toBe(false);
});

test('reports a cancelled subscription as not renewing', () => {
  const subscription = buildSubscription({ renewalInfoIOS: { willAutoRenew: false } });
  const entitlement = getStoreEntitlement([buildStorePurchase('monthly')], [subscription], NOW);
  expect(entitlement.isRenewing).toBe(false);
});

test('reports Lifetime and the renewing subscription when both are owned', () => {
  const purchases = [buildStorePurchase('monthly'), buildStorePurchase('lifetime')];
  expect(getStoreEntitlement(purchases, [], NOW)).toMatchObject({
    source: 'lifetime',
    isRenewing: true,
  });
});
