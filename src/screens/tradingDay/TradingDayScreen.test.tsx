import { screen } from '@testing-library/react-native';
import { addAlarm, createTestDevice } from '../../../test/createTestDevice';
import { createDraft } from '../../../test/fixtures';
import {
  advanceTo,
  openLink,
  press,
  renderApp,
  waitForSheetDismissal,
} from '../../../test/renderApp';

function openTradingDay(options = {}, alarmDrafts = []) {
  const device = createTestDevice({ now: '2027-01-27T14:47:00Z', ...options });
  alarmDrafts.forEach(draft => addAlarm(device, draft));
  return renderApp(device, 'bellhour://trading-day');
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('lanes', () => {
  test.each([
    ['Europe/London', '2027-01-27T12:00:00Z', '14:30–16:30'],
    ['Europe/London', '2027-03-15T12:00:00Z', '13:30–16:30'],
    ['Asia/Kolkata', '2027-01-27T12:00:00Z', '20:00–22:00'],
  ])(
    'in %s at %s the London / New York overlap is %s',
    async (timeZone, now, hours) => {
      await openTradingDay({ timeZone, now });

      expect(getButton(`London / New York overlap, ${hours}`)).toBeVisible();
    },
  );

  test("a market's lane reads as its sessions in local time", async () => {
    await openTradingDay({ timeZone: 'Europe/Paris' });

    expect(
      getButton(
        'LSE, Pre-open 08:50–09:00, Open 09:00–17:30, Post-close 17:30–17:40',
      ),
    ).toBeVisible();
  });

  test('a holiday is named in its lane', async () => {
    await openTradingDay({ now: '2027-01-18T12:00:00Z' });

    expect(
      getButton('NYSE, Closed for Martin Luther King Jr. Day'),
    ).toBeVisible();
  });

  test('a weekend lane says Closed', async () => {
    await openTradingDay({ now: '2027-01-30T12:00:00Z' });

    expect(getButton('LSE, Closed')).toBeVisible();
  });

  test("the Bank of Japan's time is an estimate", async () => {
    await openTradingDay({ now: '2027-01-22T01:00:00Z' });

    expect(
      getButton('Bank of Japan rate decision: around 03:00'),
    ).toBeVisible();
  });

  test('an untracked market has no lane', async () => {
    await openTradingDay();

    expect(screen.queryByRole('button', { name: /^ASX,/ })).toBeNull();
  });

  test('"Show all" adds the untracked markets', async () => {
    await openTradingDay();

    await press('switch', 'Show all 18 markets');

    expect(getButton(/^ASX,/)).toBeVisible();
  });
});

describe('time', () => {
  test('Tomorrow shows the next date', async () => {
    await openTradingDay();

    await press('radio', 'Tomorrow');

    expect(screen.getByText('Thu 28 Jan · London time')).toBeVisible();
  });

  test('Tomorrow has no now line', async () => {
    await openTradingDay();

    await press('radio', 'Tomorrow');

    expect(screen.queryByRole('timer')).toBeNull();
  });

  test('the now line follows the clock', async () => {
    const device = await openTradingDay();

    await advanceTo(device, '2027-01-27T14:48:00Z');

    expect(screen.getByRole('timer', { name: 'Now, 14:48' })).toBeVisible();
  });

  test('the day changes at midnight', async () => {
    const device = await openTradingDay({ now: '2027-01-27T23:59:59Z' });

    await advanceTo(device, '2027-01-28T00:00:00Z');

    expect(screen.getByText('Thu 28 Jan · London time')).toBeVisible();
  });

  test('the screen returns to Today after a long absence', async () => {
    const device = await openTradingDay();
    await press('radio', 'Tomorrow');

    await advanceTo(device, '2027-01-28T07:00:00Z');

    expect(screen.getByRole('radio', { name: 'Today' })).toBeChecked();
  });

  test.each([
    ['2027-03-28T12:00:00Z', 'Clocks go forward: this day has 23 hours.'],
    ['2027-10-31T12:00:00Z', 'Clocks go back: this day has 25 hours.'],
  ])('the clock change on %s is explained', async (now, message) => {
    await openTradingDay({ now });

    expect(screen.getByText(message)).toBeVisible();
  });

  test('the next-event card moves on when its event arrives', async () => {
    const device = await openTradingDay({ now: '2027-01-27T15:59:59Z' });

    await advanceTo(device, '2027-01-27T16:00:00Z');

    expect(getButton('Next: LSE closes, Today · 16:30')).toHaveTextContent(
      /0:30:00/,
    );
  });
});

describe('sources', () => {
  test('a session opens Market detail', async () => {
    await openTradingDay();

    await press('button', /^LSE, Pre-open/);

    expect(screen.getByText(/London Stock Exchange/)).toBeVisible();
  });

  test('an alarm opens its editor', async () => {
    await openTradingDay({}, [createDraft()]);

    await press('button', 'Alarm: NYSE · 5 min before open, 14:25');

    expect(screen.getByText('Edit alarm')).toBeVisible();
  });

  test('a decision opens its Calendar entry', async () => {
    await openTradingDay();

    await press('button', 'Federal Reserve rate decision: 19:00');

    expect(screen.getByRole('heading', { name: 'Wed 27 Jan' })).toBeVisible();
  });

  test.each([
    [/^ES · NQ futures, Open Tue/, 'ES · NQ futures'],
    ['Crypto funding, 16:00', 'Crypto funding'],
    [/^Tokyo \/ London overlap/, 'Forex overlaps'],
    [/^Next: crypto funding/, 'Crypto funding'],
  ])('%s opens the sheet "%s"', async (name, title) => {
    await openTradingDay();

    await press('button', name);

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });

  test('Close dismisses a sheet', async () => {
    const device = await openTradingDay();
    await openLink(device, 'bellhour://trading-day/overlaps');

    await press('button', 'Close');

    expect(screen.queryByText('Forex overlaps')).toBeNull();
  });

  test('the same link opens its sheet a second time', async () => {
    const device = await openTradingDay();
    await openLink(device, 'bellhour://trading-day/overlaps');
    await press('button', 'Close');
    await waitForSheetDismissal();

    await openLink(device, 'bellhour://trading-day/overlaps');

    expect(screen.getByText('Forex overlaps')).toBeVisible();
  });
});
