import { fireEvent, screen } from '@testing-library/react-native';
import { addAlarm, createTestDevice } from '../../../test/createTestDevice';
import { flushEffects, press, renderApp } from '../../../test/renderApp';
import { selectSettings } from '../../store/selectors';

function openMarket(exchangeId, device = createTestDevice()) {
  return renderApp(device, `bellhour://market/${exchangeId}`);
}

function getShareCard() {
  return screen.getByTestId('share-card', { includeHiddenElements: true });
}

async function shareCard() {
  await press('button', 'Share card');
  fireEvent(getShareCard(), 'layout');
  await flushEffects();
}

test('a press on a row opens its market', async () => {
  await renderApp();

  await press('button', /^LSE is open/);

  expect(screen.getByText('London Stock Exchange · GBP')).toBeOnTheScreen();
});

test('the regular session shows in both zones', async () => {
  await openMarket('XNYS');

  expect(screen.root).toHaveTextContent(/Regular09:30–16:0014:30–21:00/);
});

test('a session that crosses midnight names its days', async () => {
  await openMarket('XNYS');

  expect(screen.getByText('Tue–Wed')).toBeOnTheScreen();
});

test('Tokyo shows its lunch break', async () => {
  await openMarket('XTKS');

  expect(screen.root).toHaveTextContent(/Lunch break11:30–12:3002:30–03:30/);
});

test('a half day has no lunch break', async () => {
  await openMarket('XHKG', createTestDevice({ now: '2027-02-05T02:00:00Z' }));

  expect(screen.queryByText('Lunch break')).toBeNull();
});

test('the next extended-hours transition is named', async () => {
  await openMarket('XNYS', createTestDevice({ now: '2027-01-15T21:05:00Z' }));

  expect(screen.getByText('Next: Closed from Sat 01:00')).toBeOnTheScreen();
});

test('the next five holidays are listed', async () => {
  await openMarket('XNYS');

  expect(
    screen
      .getAllByRole('button', { name: /, Closed$/ })
      .map(row => row.props.accessibilityLabel),
  ).toEqual([
    'Mon 18 Jan, Martin Luther King Jr. Day, Closed',
    'Mon 15 Feb, Presidents’ Day, Closed',
    'Fri 26 Mar, Good Friday, Closed',
    'Mon 31 May, Memorial Day, Closed',
    'Fri 18 Jun, Juneteenth, Closed',
  ]);
});

test('the next clock shift is described', async () => {
  await openMarket('XNYS');

  expect(
    screen.getByText('From Mon 15 Mar it opens at 13:30, 1 hour earlier'),
  ).toBeOnTheScreen();
});

test('a market that shifts together with the user has no shift', async () => {
  await openMarket('XPAR');

  expect(screen.getByText('No clock shift ahead')).toBeOnTheScreen();
});

test('hours past the coverage are called unconfirmed', async () => {
  await openMarket('XTKS', createTestDevice({ now: '2028-01-05T00:00:00Z' }));

  expect(screen.getByText(/These hours are unconfirmed/)).toBeOnTheScreen();
});

test('the star adds a favorite', async () => {
  const { store } = await openMarket('XASX');

  await press('button', 'Add to favorites');

  expect(selectSettings(store.getState()).favoriteExchangeIds).toEqual([
    'XNYS',
    'XLON',
    'XTKS',
    'XASX',
  ]);
});

test('only this market’s alarms are listed', async () => {
  const device = createTestDevice();
  addAlarm(device);
  addAlarm(device, { exchangeId: 'XLON' });

  await openMarket('XLON', device);

  expect(screen.getAllByText(/before open/)).toHaveLength(1);
});

test('"Add alarm" starts an alarm for this market', async () => {
  await openMarket('XTKS');

  await press('button', 'Add alarm');

  expect(
    screen.getByText('Today, your time · Wed 08:55 in Tokyo'),
  ).toBeOnTheScreen();
});

test('the share card has the status, the countdown and the capture time', async () => {
  await openMarket('XNYS');

  await press('button', 'Share card');

  expect(getShareCard()).toHaveTextContent(
    /Open6:00:00until the close.*12 Jan 2027 · 15:00 in London/,
  );
});

test('sharing opens the share sheet with a 1080 × 1350 image', async () => {
  const { services } = await openMarket('XNYS');

  await shareCard();

  expect(services.share.sharedImages).toEqual([
    { widthPx: 1080, heightPx: 1350, fileName: 'bellhour-XNYS.png' },
  ]);
});

test('a failed share shows a message', async () => {
  const { services } = await openMarket('XNYS');
  services.share.shouldFail = true;

  await shareCard();

  expect(
    screen.getByText('The card couldn’t be shared. Try again.'),
  ).toBeOnTheScreen();
});
