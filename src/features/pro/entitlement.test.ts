import { millisecondsInDay } from 'date-fns/constants';

import { NO_ENTITLEMENT, type StoreEntitlement } from '@/domain/entitlement';

import { createFakeBilling } from '../../../dev/billing.fake';
import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeKeyValueStore } from '../../../dev/keyValueStore.fake';
import { readIsPro } from './entitlementCache';
import { purchaseProduct } from './purchaseProduct';
import { refreshEntitlement } from './refreshEntitlement';
import { restorePurchases } from './restorePurchases';

function createServices() {
  return {
    billing: createFakeBilling(),
    clock: createFakeClock(),
    keyValueStore: createFakeKeyValueStore(),
  };
}

let services: ReturnType<typeof createServices>;

beforeEach(() => {
  services = createServices();
});

describe('refreshEntitlement', () => {
  test('grants Pro that the store reports', async () => {
    services.billing.setOwnedProduct('monthly');
    await refreshEntitlement(services);
    expect(await readIsPro(services)).toBe(true);
  });

  test('ends Pro after a successful query', async () => {
    await purchaseProduct(services, 'lifetime');
    services.billing.setOwnedProduct(null);
    await refreshEntitlement(services);
    expect(await readIsPro(services)).toBe(false);
  });

  test('never ends Pro after a failed query', async () => {
    await purchaseProduct(services, 'monthly');
    services.billing.setOwnedProduct(null);
    services.billing.setMode('unreachable');
    await refreshEntitlement(services);
    expect(await readIsPro(services)).toBe(true);
  });

  test('does not extend the offline allowance after a failed query', async () => {
    await purchaseProduct(services, 'monthly');
    services.billing.setMode('unreachable');
    services.clock.advanceBy(39 * millisecondsInDay);
    await refreshEntitlement(services);
    expect(await readIsPro(services)).toBe(false);
  });

  test('keeps a purchase that completed during the query', async () => {
    const answerAfterPurchase = async (): Promise<StoreEntitlement> => {
      await purchaseProduct(services, 'lifetime');
      return NO_ENTITLEMENT;
    };
    jest.spyOn(services.billing, 'getEntitlement').mockImplementation(answerAfterPurchase);
    await refreshEntitlement(services);
    expect(await readIsPro(services)).toBe(true);
  });
});

describe('purchaseProduct', () => {
  test.each(['cancel', 'refuse', 'pending', 'unreachable'] as const)(
    'grants nothing in mode %s',
    async (mode) => {
      services.billing.setMode(mode);
      await purchaseProduct(services, 'lifetime');
      expect(await readIsPro(services)).toBe(false);
    },
  );
});

describe('restorePurchases', () => {
  test('grants an earlier purchase', async () => {
    services.billing.setOwnedProduct('lifetime');
    await restorePurchases(services);
    expect(await readIsPro(services)).toBe(true);
  });

  test('keeps Pro when the store is unreachable', async () => {
    await purchaseProduct(services, 'lifetime');
    services.billing.setMode('unreachable');
    await restorePurchases(services);
    expect(await readIsPro(services)).toBe(true);
  });
});

test('treats an unreadable cache as the free tier', async () => {
  await services.keyValueStore.setItem('entitlement', '{"isPro":');
  expect(await readIsPro(services)).toBe(false);
});
