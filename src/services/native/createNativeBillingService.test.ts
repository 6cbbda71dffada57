import { Linking, Platform } from 'react-native';
import NativeBilling from '../../specs/NativeBilling';
import { createNativeBillingService } from './createNativeBillingService';

jest.mock('../../specs/NativeBilling', () => ({
  __esModule: true,
  default: {
    getProducts: jest.fn(),
    purchase: jest.fn(),
    getPurchases: jest.fn(),
    acknowledgePurchase: jest.fn(),
    syncPurchases: jest.fn(),
    onPurchasesChanged: jest.fn(),
  },
}));

const billing = createNativeBillingService();

function setStorePurchase(overrides) {
  NativeBilling.getPurchases.mockResolvedValue([
    {
      productId: 'com.bellhour.pro.yearly',
      purchaseToken: 'token-1',
      state: 'purchased',
      isAcknowledged: false,
      ...overrides,
    },
  ]);
}

beforeEach(() => jest.resetAllMocks());

describe('getPlans', () => {
  test('requests the subscriptions and the one-time product separately', async () => {
    NativeBilling.getProducts.mockResolvedValue([]);

    await billing.getPlans();

    expect(NativeBilling.getProducts).toHaveBeenCalledWith(
      ['com.bellhour.pro.monthly', 'com.bellhour.pro.yearly'],
      ['com.bellhour.pro.lifetime'],
    );
  });

  test('returns the products that the store knows, in the paywall’s order', async () => {
    const price = { displayPrice: '9,99 €', price: 9.99, currencyCode: 'EUR' };
    NativeBilling.getProducts.mockResolvedValue([
      { productId: 'com.bellhour.pro.lifetime', ...price },
      { productId: 'com.bellhour.pro.yearly', ...price },
    ]);

    expect(await billing.getPlans()).toEqual([
      { id: 'yearly', ...price },
      { id: 'lifetime', ...price },
    ]);
  });
});

describe('getEntitlement', () => {
  test('grants Pro with the store’s expiry', async () => {
    setStorePurchase({ expiresAtMs: Date.parse('2028-01-12T15:00:00Z') });

    expect(await billing.getEntitlement()).toEqual({
      tier: 'pro',
      source: 'yearly',
      expiresAt: '2028-01-12T15:00:00.000Z',
    });
  });

  test.each([
    { state: 'pending' },
    { state: 'suspended' },
    { productId: 'com.bellhour.unknown' },
  ])('grants nothing for a purchase with %j', async overrides => {
    setStorePurchase(overrides);

    expect((await billing.getEntitlement()).tier).toBe('free');
  });

  test('acknowledges a new purchase', async () => {
    setStorePurchase();

    await billing.getEntitlement();

    expect(NativeBilling.acknowledgePurchase.mock.calls).toEqual([['token-1']]);
  });

  test.each([{ state: 'pending' }, { isAcknowledged: true }])(
    'does not acknowledge a purchase with %j',
    async overrides => {
      setStorePurchase(overrides);

      await billing.getEntitlement();

      expect(NativeBilling.acknowledgePurchase).not.toHaveBeenCalled();
    },
  );

  test('grants Pro while the acknowledgement hangs', async () => {
    setStorePurchase();
    NativeBilling.acknowledgePurchase.mockReturnValue(new Promise(() => {}));

    expect((await billing.getEntitlement()).tier).toBe('pro');
  });

  test('repeats a failed acknowledgement on the next call', async () => {
    setStorePurchase();
    NativeBilling.acknowledgePurchase.mockRejectedValue(new Error('Offline'));

    await billing.getEntitlement();
    await billing.getEntitlement();

    expect(NativeBilling.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});

test('purchase passes the plan’s product id to the store', async () => {
  NativeBilling.purchase.mockResolvedValue('purchased');

  await billing.purchase('lifetime');

  expect(NativeBilling.purchase).toHaveBeenCalledWith(
    'com.bellhour.pro.lifetime',
  );
});

test.each([
  [true, 'completed'],
  [false, 'cancelled'],
])('restore maps a sync result of %s to %s', async (isCompleted, expected) => {
  NativeBilling.syncPurchases.mockResolvedValue(isCompleted);

  expect(await billing.restore()).toBe(expected);
});

describe.each(['unreachable', 'refused'])('a native %s error', code => {
  test.each([
    ['getPlans', 'getProducts'],
    ['purchase', 'purchase'],
    ['restore', 'syncPurchases'],
    ['getEntitlement', 'getPurchases'],
  ])('rejects %s with that failure', async (method, nativeMethod) => {
    NativeBilling[nativeMethod].mockRejectedValue(
      Object.assign(new Error('Store error'), { code }),
    );

    await expect(billing[method]('yearly')).rejects.toMatchObject({
      failure: code,
    });
  });
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
])('the subscription page on %s is %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);
  Linking.openURL.mockResolvedValue(true);

  await billing.openSubscriptionPage();

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a listener receives the store’s changes until it unsubscribes', () => {
  const nativeListeners = new Set();
  NativeBilling.onPurchasesChanged.mockImplementation(nativeListener => {
    nativeListeners.add(nativeListener);
    return { remove: () => nativeListeners.delete(nativeListener) };
  });
  const emitChange = () => nativeListeners.forEach(notify => notify());
  const listener = jest.fn();

  const unsubscribe = billing.subscribe(listener);
  emitChange();
  unsubscribe();
  emitChange();

  expect(listener).toHaveBeenCalledTimes(1);
});
