import { createTestDevice } from '../../../test/createTestDevice';
import { selectIsPro } from '../selectors';
import { purchasePlan, restorePurchases } from './purchases';
import { refreshEntitlement } from './refreshEntitlement';

const FREE = { tier: 'free', source: 'none' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function resolveAfter(delayMs, value) {
  return new Promise(resolve => setTimeout(resolve, delayMs, value));
}

test.each([
  ['fails', () => Promise.reject(new Error('Store error'))],
  ['does not list it yet', async () => FREE],
])(
  'a paid purchase grants Pro when the next query %s',
  async (_condition, getEntitlement) => {
    const { store, services } = createTestDevice();
    services.billing.getEntitlement = getEntitlement;

    await store.dispatch(purchasePlan('monthly'));

    expect(store.getState().entitlement).toEqual({
      tier: 'pro',
      source: 'monthly',
    });
  },
);

test('a slow query from before a purchase does not revoke it', async () => {
  const { store, services } = createTestDevice();
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockImplementationOnce(() => resolveAfter(5000, FREE));

  store.dispatch(refreshEntitlement());
  store.dispatch(purchasePlan('yearly'));
  await jest.advanceTimersByTimeAsync(5000);

  expect(selectIsPro(store.getState())).toBe(true);
});

test('a purchase completes after five minutes in the payment sheet', async () => {
  const { store, services } = createTestDevice();
  services.billing.purchase = () => resolveAfter(300_000, 'purchased');

  const purchase = store.dispatch(purchasePlan('yearly'));
  await jest.advanceTimersByTimeAsync(300_000);

  expect(await purchase).toBe('purchased');
});

test('a restore that completes after the timeout still grants Pro', async () => {
  const { store, services } = createTestDevice();
  services.billing.entitlement = { tier: 'pro', source: 'lifetime' };
  services.billing.restore = () => resolveAfter(40_000, 'completed');

  store.dispatch(restorePurchases());
  await jest.advanceTimersByTimeAsync(40_000);

  expect(selectIsPro(store.getState())).toBe(true);
});

test.each(['cancel', 'fail', 'unreachable', 'hang'])(
  'a restore with the outcome %s keeps Pro',
  async outcome => {
    const { store, services } = createTestDevice({ tier: 'pro' });
    services.billing.entitlement = FREE;
    services.billing.outcome = outcome;

    store.dispatch(restorePurchases());
    await jest.advanceTimersByTimeAsync(15_000);

    expect(selectIsPro(store.getState())).toBe(true);
  },
);
