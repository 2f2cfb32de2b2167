import { addPurchase, getProStatus, NO_ENTITLEMENT, type Entitlement } from './entitlement';

function buildEntitlement(overrides: Partial<Entitlement>): Entitlement {
  return {
    isPro: true,
    source: 'monthly',
    expiresAt: null,
    isRenewing: true,
    lastVerifiedAt: '2027-01-01T00:00:00.000Z',
    hasBeenPro: true,
    ...overrides,
  };
}

describe('getProStatus', () => {
  const now = new Date('2027-01-02T00:00:00Z');

  test('is free without a cached entitlement', () => {
    expect(getProStatus(null, now)).toBe('free');
  });

  test('is free when the user has never been Pro', () => {
    const entitlement = buildEntitlement({ ...NO_ENTITLEMENT, hasBeenPro: false });
    expect(getProStatus(entitlement, now)).toBe('free');
  });

  test('is ended when the store no longer reports an earlier purchase', () => {
    expect(getProStatus(buildEntitlement(NO_ENTITLEMENT), now)).toBe('ended');
  });

  test('keeps Lifetime without any later verification', () => {
    const entitlement = buildEntitlement({ source: 'lifetime' });
    expect(getProStatus(entitlement, new Date('2040-01-01T00:00:00Z'))).toBe('lifetime');
  });

  test.each([
    ['2027-01-27T00:00:00Z', 'monthly'],
    ['2027-01-27T00:00:01Z', 'unverified'],
  ])('keeps Monthly for 7 days past expiresAt: %s is %s', (instant, expected) => {
    const entitlement = buildEntitlement({ expiresAt: '2027-01-20T00:00:00.000Z' });
    expect(getProStatus(entitlement, new Date(instant))).toBe(expected);
  });

  test.each([
    ['2027-02-08T00:00:00Z', 'monthly'],
    ['2027-02-08T00:00:01Z', 'unverified'],
  ])('keeps Monthly without expiresAt for 38 days: %s is %s', (instant, expected) => {
    expect(getProStatus(buildEntitlement({}), new Date(instant))).toBe(expected);
  });
});

describe('addPurchase', () => {
  test('remembers that Monthly still renews after a Lifetime purchase', () => {
    const entitlement = addPurchase(addPurchase(NO_ENTITLEMENT, 'monthly'), 'lifetime');
    expect(entitlement).toMatchObject({ source: 'lifetime', isRenewing: true });
  });

  test('does not replace Lifetime with Monthly', () => {
    const entitlement = addPurchase(addPurchase(NO_ENTITLEMENT, 'lifetime'), 'monthly');
    expect(entitlement.source).toBe('lifetime');
  });
});
