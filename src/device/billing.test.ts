import NetInfo from '@react-native-community/netinfo';
import * as ExpoIap from 'expo-iap';

import type { Billing } from '@/services/billing';

import { buildStorePurchase } from '../../test/storePurchases';
import { createBilling } from './billing';
import { STORE_SKUS } from './storeEntitlement';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));
jest.mock('expo-iap');

const { ErrorCode } = ExpoIap;
const iap = jest.mocked(ExpoIap);
const fetchNetworkState = NetInfo.fetch as jest.Mock;

const STORE_PRODUCTS = [
  { id: STORE_SKUS.lifetime, type: 'in-app', displayPrice: '44,99 €' },
  {
    id: STORE_SKUS.monthly,
    type: 'subs',
    displayPrice: '4,49 €',
    subscriptionOffers: [{ offerTokenAndroid: 'offer-token' }],
  },
] as ExpoIap.ProductOrSubscription[];

function emitPurchase(purchase: ExpoIap.Purchase): void {
  iap.purchaseUpdatedListener.mock.lastCall?.[0](purchase);
}

function createStoreError(code: ExpoIap.ErrorCode) {
  return Object.assign(new Error(code), { code });
}

function respondWithPurchase(purchase: ExpoIap.Purchase): void {
  iap.requestPurchase.mockImplementation(async () => {
    emitPurchase(purchase);
    return null;
  });
}

function respondWithError(code: ExpoIap.ErrorCode): void {
  iap.requestPurchase.mockImplementation(async () => {
    iap.purchaseErrorListener.mock.lastCall?.[0](createStoreError(code));
    return null;
  });
}

let billing: Billing;

beforeEach(() => {
  jest.resetAllMocks();
  fetchNetworkState.mockResolvedValue({ isConnected: true });
  iap.initConnection.mockResolvedValue(true);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.getActiveSubscriptions.mockResolvedValue([]);
  iap.fetchProducts.mockImplementation(async ({ skus, type }) =>
    STORE_PRODUCTS.filter((product) => product.type === type && skus.includes(product.id)),
  );
  billing = createBilling();
});

test('turns off the reachability requests of NetInfo', () => {
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

describe('getProducts', () => {
  test('resolves the localized prices', async () => {
    await expect(billing.getProducts()).resolves.toEqual([
      { id: 'lifetime', displayPrice: '44,99 €' },
      { id: 'monthly', displayPrice: '4,49 €' },
    ]);
  });

  test('rejects an empty product list', async () => {
    iap.fetchProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toThrow('product list is empty');
  });

  test('rejects when the connection fails', async () => {
    iap.initConnection.mockResolvedValue(false);
    await expect(billing.getProducts()).rejects.toThrow('initConnection');
  });
});

describe('purchase', () => {
  test('requests Lifetime as a one-time product', async () => {
    respondWithPurchase(buildStorePurchase('lifetime'));
    await billing.purchase('lifetime');
    const sku = STORE_SKUS.lifetime;
    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku }, google: { skus: [sku] } },
    });
  });

  test('requests Monthly with its offer token', async () => {
    respondWithPurchase(buildStorePurchase('monthly'));
    await billing.purchase('monthly');
    const sku = STORE_SKUS.monthly;
    const subscriptionOffers = [{ sku, offerToken: 'offer-token' }];
    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
    });
  });

  test('finishes a completed purchase as non-consumable', async () => {
    const purchase = buildStorePurchase('lifetime');
    respondWithPurchase(purchase);
    await expect(billing.purchase('lifetime')).resolves.toBe('purchased');
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  test('is purchased even when finishing fails', async () => {
    respondWithPurchase(buildStorePurchase('lifetime'));
    iap.finishTransaction.mockRejectedValue(createStoreError(ErrorCode.NetworkError));
    await expect(billing.purchase('lifetime')).resolves.toBe('purchased');
  });

  test('does not finish a pending purchase', async () => {
    respondWithPurchase(buildStorePurchase('lifetime', { purchaseState: 'pending' }));
    await expect(billing.purchase('lifetime')).resolves.toBe('pending');
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  describe.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.NetworkError, 'unreachable'],
    [ErrorCode.ServiceTimeout, 'unreachable'],
    [ErrorCode.ServiceDisconnected, 'unreachable'],
    [ErrorCode.BillingUnavailable, 'unreachable'],
    [ErrorCode.InitConnection, 'unreachable'],
    [ErrorCode.PurchaseError, 'declined'],
  ])('error %s', (code, expected) => {
    test(`is ${expected} from the listener`, async () => {
      respondWithError(code);
      await expect(billing.purchase('lifetime')).resolves.toBe(expected);
    });

    test(`is ${expected} from a rejection`, async () => {
      iap.requestPurchase.mockRejectedValue(createStoreError(code));
      await expect(billing.purchase('lifetime')).resolves.toBe(expected);
    });
  });

  test('is purchased when the product is already owned', async () => {
    respondWithError(ErrorCode.AlreadyOwned);
    iap.getAvailablePurchases.mockResolvedValue([buildStorePurchase('lifetime')]);
    await expect(billing.purchase('lifetime')).resolves.toBe('purchased');
  });

  test('is pending when the already owned product is unpaid', async () => {
    respondWithError(ErrorCode.AlreadyOwned);
    const purchase = buildStorePurchase('lifetime', { purchaseState: 'pending' });
    iap.getAvailablePurchases.mockResolvedValue([purchase]);
    await expect(billing.purchase('lifetime')).resolves.toBe('pending');
  });

  test('is unreachable while offline', async () => {
    fetchNetworkState.mockResolvedValue({ isConnected: false });
    await expect(billing.purchase('lifetime')).resolves.toBe('unreachable');
  });

  test('ignores the renewal of another product', async () => {
    iap.requestPurchase.mockImplementation(async () => {
      emitPurchase(buildStorePurchase('monthly'));
      await new Promise((resolve) => setTimeout(resolve));
      throw createStoreError(ErrorCode.UserCancelled);
    });
    await expect(billing.purchase('lifetime')).resolves.toBe('cancelled');
  });
});

describe('getEntitlement', () => {
  test('finishes only completed, unacknowledged purchases', async () => {
    const purchase = buildStorePurchase('lifetime', { isAcknowledgedAndroid: false });
    iap.getAvailablePurchases.mockResolvedValue([
      purchase,
      buildStorePurchase('monthly'),
      buildStorePurchase('monthly', { isAcknowledgedAndroid: false, purchaseState: 'pending' }),
    ]);
    await billing.getEntitlement();
    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });

  test.each(['getAvailablePurchases', 'getActiveSubscriptions'] as const)(
    'rejects when %s fails',
    async (query) => {
      iap[query].mockRejectedValue(createStoreError(ErrorCode.ServiceError));
      await expect(billing.getEntitlement()).rejects.toThrow('service-error');
    },
  );

  test('rejects while offline', async () => {
    fetchNetworkState.mockResolvedValue({ isConnected: false });
    await expect(billing.getEntitlement()).rejects.toThrow('isConnected');
  });

  test('never shows the sign-in prompt', async () => {
    await billing.getEntitlement();
    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });
});

test('restore queries after synchronizing with the store', async () => {
  iap.restorePurchases.mockImplementation(async () => {
    iap.getAvailablePurchases.mockResolvedValue([buildStorePurchase('lifetime')]);
  });
  await expect(billing.restore()).resolves.toMatchObject({ source: 'lifetime' });
});

test('finishes and reports a purchase that completes later', async () => {
  const notification = new Promise<void>((resolve) => billing.addPurchaseListener(resolve));
  emitPurchase(buildStorePurchase('lifetime'));
  await notification;
  expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test('opens the subscription settings of Monthly', async () => {
  await billing.openSubscriptionSettings();
  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith(
    expect.objectContaining({ skuAndroid: STORE_SKUS.monthly }),
  );
});
