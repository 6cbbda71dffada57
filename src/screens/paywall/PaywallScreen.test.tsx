import { act, screen, userEvent } from '@testing-library/react-native';
import { addAlarm, createTestDevice } from '../../../test/createTestDevice';
import { flushEffects, press, renderApp } from '../../../test/renderApp';

/** Opens the paywall from Settings; `billingState` is then assigned to the fake store. */
async function openPaywall({ source, ...billingState } = {}) {
  const device = createTestDevice();
  const { billing } = device.services;
  if (source) {
    billing.entitlement = { tier: 'pro', source };
  }
  await renderApp(device, 'bellhour://settings');
  Object.assign(billing, billingState);
  await press('button', source ? /^Bellhour Pro/ : 'Upgrade');
  return { billing, getEntitlement: () => device.store.getState().entitlement };
}

function getPlanLabels() {
  return screen
    .queryAllByRole('radio')
    .map(option => option.props.accessibilityLabel);
}

test('Add alarm opens the paywall for a free user with three alarms', async () => {
  const device = createTestDevice();
  for (const offsetMin of [5, 10, 15]) {
    addAlarm(device, { offsetMin });
  }
  await renderApp(device, 'bellhour://alarms');

  await press('button', 'Add alarm');

  expect(screen.getByText('You’ve used your 3 free alarms.')).toBeVisible();
});

describe('plans', () => {
  test('show the store’s prices and the figures derived from them', async () => {
    await openPaywall();

    expect(getPlanLabels()).toEqual([
      'Yearly, $19.99, $1.67 a month, Save 44%',
      'Monthly, $2.99, Cancel any time',
      'Lifetime, $49.99, Pay once',
    ]);
  });

  test('use the store’s currency', async () => {
    await openPaywall({
      plans: [
        {
          id: 'yearly',
          displayPrice: '¥2,900',
          price: 2900,
          currencyCode: 'JPY',
        },
      ],
    });

    expect(getPlanLabels()).toEqual(['Yearly, ¥2,900, ¥242 a month']);
  });

  test('state the renewal terms of the selected plan', async () => {
    await openPaywall();

    await press('radio', /^Monthly/);

    expect(screen.getByText(/^Renews every month until/)).toBeVisible();
  });

  test('show a spinner until the timeout', async () => {
    await openPaywall({ outcome: 'hang' });

    await flushEffects(14_000);

    expect(screen.getByText('Getting prices from the store…')).toBeVisible();
  });

  test('load on a retry after the timeout', async () => {
    const { billing } = await openPaywall({ outcome: 'hang' });
    await flushEffects(15_000);
    billing.outcome = 'succeed';

    await press('button', 'Try again');

    expect(getPlanLabels()).toHaveLength(3);
  });

  test('give way to a message when the store is unreachable', async () => {
    await openPaywall({ outcome: 'unreachable' });

    expect(screen.getByText('Can’t reach the store')).toBeVisible();
    expect(getPlanLabels()).toEqual([]);
  });

  test('give way to a message when the store has none', async () => {
    await openPaywall({ plans: [] });

    expect(screen.getByText('Plans aren’t available')).toBeVisible();
  });
});

describe('a purchase', () => {
  test.each([
    [/^Yearly/, 'Continue · $19.99 a year', 'yearly'],
    [/^Monthly/, 'Continue · $2.99 a month', 'monthly'],
    [/^Lifetime/, 'Continue · $49.99 once', 'lifetime'],
  ])('of %s unlocks Pro', async (planName, buttonName, source) => {
    const { getEntitlement } = await openPaywall();

    await press('radio', planName);
    await press('button', buttonName);

    expect(getEntitlement()).toEqual({ tier: 'pro', source });
    expect(screen.getByText('Welcome to Pro')).toBeVisible();
  });

  test.each([
    ['cancel', 'Purchase cancelled. You haven’t been charged.'],
    ['fail', /^The store couldn’t complete the purchase/],
    ['unreachable', /^Couldn’t reach the store/],
    ['pending', 'Waiting for approval'],
  ])(
    'with the outcome %s shows a message and keeps the tier',
    async (outcome, message) => {
      const { billing, getEntitlement } = await openPaywall();
      billing.outcome = outcome;

      await press('button', /^Continue/);

      expect(screen.getByText(message)).toBeVisible();
      expect(getEntitlement().tier).toBe('free');
    },
  );

  test('in progress cannot be started again', async () => {
    const { billing } = await openPaywall();
    billing.outcome = 'hang';
    const purchase = jest.spyOn(billing, 'purchase');

    await press('button', /^Continue/);
    // `fireEvent` would bypass the busy button and call its `onPress` prop.
    await userEvent.press(
      screen.getByRole('button', { name: 'Waiting for the store…' }),
    );

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('that is pending succeeds on approval', async () => {
    const { billing } = await openPaywall({ outcome: 'pending' });
    await press('button', /^Continue/);

    await act(async () => billing.setTier('pro'));

    expect(screen.getByText('Welcome to Pro')).toBeVisible();
  });

  test('ends with Done, which returns to the previous screen', async () => {
    await openPaywall();
    await press('button', /^Continue/);

    await press('button', 'Done');

    expect(screen.getByText('Yearly plan')).toBeVisible();
  });
});

describe('Restore purchases', () => {
  test('unlocks an earlier purchase', async () => {
    await openPaywall({ entitlement: { tier: 'pro', source: 'lifetime' } });

    await press('button', 'Restore purchases');

    expect(screen.getByText('Welcome to Pro')).toBeVisible();
  });

  test.each([
    ['succeed', /^Nothing to restore/],
    ['cancel', 'Restore cancelled.'],
    ['fail', /^The store couldn’t restore your purchases/],
    ['unreachable', /^Couldn’t reach the store/],
  ])('with the outcome %s says %s', async (outcome, message) => {
    await openPaywall({ outcome });

    await press('button', 'Restore purchases');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('offers a retry after the timeout', async () => {
    const { billing } = await openPaywall();
    billing.outcome = 'hang';

    await press('button', 'Restore purchases');
    await flushEffects(15_000);

    expect(screen.getByText(/^The store is taking too long/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Restore purchases' }),
    ).toBeEnabled();
  });
});

describe('a subscriber', () => {
  test('is offered the other two plans', async () => {
    await openPaywall({ source: 'monthly' });

    expect(getPlanLabels()).toEqual([
      'Yearly, $19.99, $1.67 a month, Save 44%',
      'Lifetime, $49.99, Pay once',
    ]);
  });

  test('is warned before lifetime that the subscription keeps renewing', async () => {
    await openPaywall({ source: 'monthly' });

    await press('radio', /^Lifetime/);

    expect(screen.getByText(/It keeps renewing/)).toBeVisible();
  });

  test('can open the store’s subscription page after buying lifetime', async () => {
    const { billing } = await openPaywall({ source: 'yearly' });
    await press('button', 'Continue · $49.99 once');

    await press('button', 'Manage subscription');

    expect(billing.subscriptionPageOpenCount).toBe(1);
  });
});

test('a lifetime owner is offered no plan', async () => {
  await openPaywall({ source: 'lifetime' });

  expect(screen.getByText(/^Pro is yours for good/)).toBeVisible();
  expect(getPlanLabels()).toEqual([]);
});

test.each([
  ['Terms', 'Subscriptions'],
  ['Privacy', 'If you sign in'],
])('the %s link opens its screen', async (linkName, heading) => {
  await openPaywall();

  await press('button', linkName);

  expect(screen.getByRole('heading', { name: heading })).toBeVisible();
});
