import { screen } from '@testing-library/react-native';
import { advanceTo, renderApp } from '../../../test/renderApp';
import * as rowModule from '../../components/markets/ExchangeRow';
import * as listModule from '../../components/markets/MarketList';
import * as offsetModule from '../../domain/time/utcOffset';
import * as filterModule from '../../hooks/useMarketFilter';

afterEach(() => jest.restoreAllMocks());

/** Launches the app, then counts the calls of `spy` during ten ticks. */
async function countCallsDuringTicks(spy) {
  const device = await renderApp();
  await advanceTo(device, '2027-01-12T15:00:01Z');
  await advanceTo(device, '2027-01-12T15:00:02Z');
  // Proves that the spy sees this code path at all.
  expect(spy).toHaveBeenCalled();
  spy.mockClear();
  for (let second = 10; second < 20; second += 1) {
    await advanceTo(device, `2027-01-12T15:00:${second}Z`);
  }
  expect(
    screen.getByRole('button', { name: /^LSE is open/ }),
  ).toHaveTextContent(/1:29:41/);
  return spy.mock.calls.length;
}

test('a tick does not re-render the screen', async () => {
  // Only the screen calls this hook, once per render.
  expect(
    await countCallsDuringTicks(jest.spyOn(filterModule, 'useMarketFilter')),
  ).toBe(0);
});

test('a tick does not re-render the list', async () => {
  expect(
    await countCallsDuringTicks(jest.spyOn(listModule, 'MarketList')),
  ).toBe(0);
});

test('a tick does not re-render a row', async () => {
  expect(
    await countCallsDuringTicks(jest.spyOn(rowModule, 'ExchangeRow')),
  ).toBe(0);
});

test('a tick does not look up a UTC offset', async () => {
  expect(
    await countCallsDuringTicks(jest.spyOn(offsetModule, 'getUtcOffsetMs')),
  ).toBe(0);
});
