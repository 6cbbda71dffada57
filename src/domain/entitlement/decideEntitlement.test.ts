import { decideEntitlement } from './decideEntitlement';

test('no purchase gives the free tier', () => {
  expect(decideEntitlement([])).toEqual({ tier: 'free', source: 'none' });
});

test('lifetime takes precedence over a subscription', () => {
  const purchases = [
    { planId: 'yearly', expiresAtMs: Date.parse('2028-01-12T15:00:00Z') },
    { planId: 'lifetime' },
  ];

  expect(decideEntitlement(purchases)).toEqual({
    tier: 'pro',
    source: 'lifetime',
  });
});

test('a subscription in its grace period gives Pro despite a past expiry', () => {
  const purchases = [
    { planId: 'monthly', expiresAtMs: Date.parse('2020-01-01T00:00:00Z') },
  ];

  expect(decideEntitlement(purchases)).toEqual({
    tier: 'pro',
    source: 'monthly',
    expiresAt: '2020-01-01T00:00:00.000Z',
  });
});
