import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import {
  advanceTo,
  flushEffects,
  press,
  renderApp,
} from '../../../test/renderApp';
import { toggleFavorite } from '../../store/userData/edits';

function listRowCodes() {
  return screen
    .queryAllByRole('button', { name: /^[A-Z0-9]+ is / })
    .map(row => row.props.accessibilityLabel.split(' ')[0]);
}

async function enterQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search markets'), query);
  await flushEffects();
}

test('favorites lead the list and every market appears once', async () => {
  await renderApp();

  expect(listRowCodes().join(' ')).toBe(
    'NYSE LSE TSE NASDAQ TSX B3 XETRA EPA AMS SIX BIT BME HKEX SSE KRX NSE SGX ASX',
  );
});

test('the header counts the open markets', async () => {
  await renderApp();

  expect(
    screen.getByText('11 of 18 open · Tue 15:00, London'),
  ).toBeOnTheScreen();
});

test('a row reads as one sentence', async () => {
  await renderApp();

  expect(
    screen.getByRole('button', {
      name: 'LSE is open, London, Closes 16:30, in 1 h 30 min',
    }),
  ).toBeOnTheScreen();
});

test('"Open now" on Tuesday at 15:00 in London lists London and not Tokyo', async () => {
  await renderApp();

  await press('checkbox', 'Open now');

  expect(listRowCodes().join(' ')).toBe(
    'NYSE LSE NASDAQ TSX B3 XETRA EPA AMS SIX BIT BME',
  );
});

test('"Open now" drops a market when it closes', async () => {
  const device = await renderApp();
  await press('checkbox', 'Open now');

  await advanceTo(device, '2027-01-12T16:30:00Z');

  expect(listRowCodes()).toEqual(['NYSE', 'NASDAQ', 'TSX', 'B3']);
});

test('"Open now" on a weekend names the next opening', async () => {
  await renderApp(createTestDevice({ now: '2027-01-16T12:00:00Z' }));

  await press('checkbox', 'Open now');

  expect(
    screen.getByText('Next is ASX, in 1d 11h (Sun 23:00).'),
  ).toBeOnTheScreen();
});

test('Tokyo at 11:45 is at lunch and counts to 12:30', async () => {
  await renderApp(
    createTestDevice({ now: '2027-01-12T02:45:00Z', timeZone: 'Asia/Tokyo' }),
  );

  expect(
    screen.getByRole('button', {
      name: 'TSE is at lunch, Tokyo, Resumes 12:30, in 45 min',
    }),
  ).toHaveTextContent(/0:45:00/);
});

test('the countdown skips a holiday', async () => {
  await renderApp(
    createTestDevice({ now: '2027-02-10T08:00:00Z', timeZone: 'Asia/Tokyo' }),
  );

  expect(
    screen.getByRole('button', { name: /^TSE is closed/ }),
  ).toHaveTextContent(/1d 16h.*Opens Fri 09:00/);
});

test('a market that is closed for a holiday shows its name', async () => {
  await renderApp(createTestDevice({ now: '2027-01-18T15:00:00Z' }));

  expect(
    screen.getByRole('button', { name: /^NYSE is closed/ }),
  ).toHaveTextContent(/Martin Luther King Jr\. Day/);
});

test('a half day is named with its early close', async () => {
  await renderApp(createTestDevice({ now: '2027-11-26T15:00:00Z' }));

  expect(
    screen.getByRole('button', { name: /^NYSE is open/ }),
  ).toHaveTextContent(/Closes 18:00.*Half day · Day after Thanksgiving/);
});

test('a countdown advances on a tick', async () => {
  const device = await renderApp();

  await advanceTo(device, '2027-01-12T15:00:07Z');

  expect(
    screen.getByRole('button', { name: /^LSE is open/ }),
  ).toHaveTextContent(/1:29:53/);
});

test('times follow a change of zone', async () => {
  const { services } = await renderApp();

  act(() => services.clock.setTimeZone('Asia/Kolkata'));
  await flushEffects();

  expect(
    screen.getByRole('button', { name: /^LSE is open/ }),
  ).toHaveTextContent(/Closes 22:00/);
});

test('a region chip keeps only its markets', async () => {
  await renderApp();

  await press('radio', 'Americas');

  expect(listRowCodes()).toEqual(['NYSE', 'NASDAQ', 'TSX', 'B3']);
});

test('a search narrows the list', async () => {
  await renderApp();

  await enterQuery(' sao paulo');

  expect(listRowCodes()).toEqual(['B3']);
});

test('a search hides the pinned card', async () => {
  await renderApp();

  await enterQuery('new york');

  expect(screen.queryByRole('button', { name: /^Pinned market/ })).toBeNull();
});

test('a search without results says that no markets match', async () => {
  await renderApp();

  await enterQuery('Atlantis');

  expect(screen.getByText('No markets match')).toBeOnTheScreen();
});

test('"Clear filters" brings every market back', async () => {
  await renderApp();
  await enterQuery('Atlantis');

  await press('button', 'Clear filters');

  expect(listRowCodes()).toHaveLength(18);
});

test('a new favorite moves to the favorites section', async () => {
  const device = createTestDevice();
  device.store.dispatch(toggleFavorite('XASX'));

  await renderApp(device);

  expect(listRowCodes().slice(0, 4)).toEqual(['NYSE', 'LSE', 'TSE', 'ASX']);
});

test('statuses and countdowns show after an offline launch', async () => {
  const device = createTestDevice();
  device.services.connectivity.setOnline(false);

  await renderApp(device);

  expect(
    screen.getByRole('button', { name: /^NYSE is open/ }),
  ).toHaveTextContent(/Open6:00:00/);
});

test('the stale-data banner shows 30 days before coverage ends', async () => {
  await renderApp(createTestDevice({ now: '2027-12-01T12:00:00Z' }));

  expect(screen.getByText('Schedule data may be outdated')).toBeOnTheScreen();
});

test('an update that fails says so', async () => {
  const { services } = await renderApp(
    createTestDevice({ now: '2027-12-01T12:00:00Z' }),
  );
  services.backend.bundleJson = '{"version": 2';

  await press('button', 'Update');

  expect(screen.getByText(/Couldn’t update the schedule/)).toBeOnTheScreen();
});
