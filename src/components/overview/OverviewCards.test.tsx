import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import { advanceTo, press, renderApp } from '../../../test/renderApp';

function openMarkets(options = {}) {
  return renderApp(
    createTestDevice({ now: '2027-01-27T14:47:18Z', ...options }),
  );
}

function getCard(name) {
  return screen.getByRole('button', { name });
}

test.each([
  ['ES · NQ futures, Open, Halt at 22:00', /7:12:42/],
  ['London / NY, In progress, Overlap to 16:30', /1:42:42/],
  ['Crypto funding, Standard 8-hour schedule, Next at 16:00', /1:12:42/],
])('"%s" counts down from %s', async (name, countdown) => {
  await openMarkets();

  expect(getCard(name)).toHaveTextContent(countdown);
});

test('futures count down to Sunday over the weekend', async () => {
  await openMarkets({ now: '2027-01-30T12:00:00Z' });

  expect(getCard('ES · NQ futures, Closed, Opens Sun 23:00')).toHaveTextContent(
    /1d 11h/,
  );
});

test('the overlap card moves to the next overlap when one ends', async () => {
  const device = await openMarkets({ now: '2027-01-27T16:29:59Z' });

  await advanceTo(device, '2027-01-27T16:30:00Z');

  expect(getCard('Tokyo / London, Upcoming, Overlap at 08:00')).toBeVisible();
});

test("the daily halt is shown on the user's own weekdays", async () => {
  await openMarkets({ timeZone: 'Asia/Tokyo' });

  await press('button', /^ES · NQ futures/);

  expect(screen.getByText('Tue–Fri 07:00–08:00')).toBeVisible();
});

test('the futures sheet lists holiday hours in local time', async () => {
  await openMarkets({ now: '2027-03-01T12:00:00Z' });

  await press('button', /^ES · NQ futures/);

  expect(screen.getByText('Closed, reopens Sun 23:00')).toBeVisible();
});

test('the futures sheet warns past its coverage', async () => {
  await openMarkets({ now: '2028-06-01T12:00:00Z' });

  await press('button', /^ES · NQ futures/);

  expect(screen.getByText(/CME hasn’t published/)).toBeVisible();
});

test("the overlap sheet shows Tokyo's forex hours", async () => {
  await openMarkets();

  await press('button', /^London \/ NY/);

  expect(screen.getByText('09:00–18:00')).toBeVisible();
});

test('the funding sheet converts the windows to local time', async () => {
  await openMarkets({ timeZone: 'Asia/Kolkata' });

  await press('button', /^Crypto funding/);

  expect(screen.getByText('05:30')).toBeVisible();
});
