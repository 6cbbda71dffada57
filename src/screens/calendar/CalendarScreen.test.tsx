import { act, screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../test/createTestDevice';
import { toIso } from '../../../test/fixtures';
import {
  advanceTo,
  flushEffects,
  openLink,
  press,
  renderApp,
} from '../../../test/renderApp';
import { changeSetting } from '../../store/userData/edits';

const PRESIDENTS_DAY = /^Reminder: .*Presidents’ Day, NYSE/;
const BANK_OF_ENGLAND = /^Reminder: .*Bank of England/;

function openCalendar(options = {}, url = 'bellhour://calendar') {
  const device = createTestDevice({ now: '2027-02-01T12:00:00Z', ...options });
  return renderApp(device, url);
}

function listPending({ services }) {
  return services.notifications.pending.map(({ id, fireAtMs }) => [
    id,
    toIso(fireAtMs),
  ]);
}

async function chooseExchange(code) {
  await press('radio', 'Exchange');
  await press('radio', new RegExp(`^${code},`));
}

describe('entries', () => {
  test("the month lists the favorites' holidays", async () => {
    await openCalendar();

    expect(
      screen.getByLabelText('Mon 15 Feb, Presidents’ Day, NYSE, Closed'),
    ).toBeVisible();
  });

  test('Central banks hides the holidays', async () => {
    await openCalendar();

    await press('radio', 'Central banks');

    expect(screen.queryByText('Presidents’ Day')).toBeNull();
  });

  test.each([
    ['HKEX', 'HKEX · Closes early, 04:00'],
    ['B3', 'B3 · Opens late, 16:00'],
  ])('the picker shows the changed hours of %s', async (code, text) => {
    await openCalendar();

    await chooseExchange(code);

    expect(screen.getByText(text)).toBeVisible();
  });

  test('a selected day lists only its entries', async () => {
    await openCalendar();

    await press('checkbox', 'Thu 4 Feb, 2 entries');

    expect(screen.getAllByRole('switch')).toHaveLength(2);
  });

  test('an empty month says so', async () => {
    await openCalendar();

    await chooseExchange('LSE');

    expect(screen.getByText('Nothing this month')).toBeVisible();
  });

  test('Today returns from another month', async () => {
    await openCalendar();
    await press('button', 'Next month');

    await press('button', 'Today');

    expect(screen.getByText('February 2027')).toBeVisible();
  });

  test('the months end where the schedule begins', async () => {
    await openCalendar({ now: '2026-01-15T12:00:00Z' });

    expect(
      screen.getByRole('button', { name: 'Previous month' }),
    ).toBeDisabled();
  });

  test('a month beyond coverage names the missing calendars', async () => {
    await openCalendar({ now: '2028-01-10T12:00:00Z' });

    expect(screen.getByText(/yet: TSE, BoJ, BoE\./)).toBeVisible();
  });

  test('an empty month beyond coverage is not called empty', async () => {
    await openCalendar({ now: '2029-06-10T12:00:00Z' });

    expect(screen.getByText('Not published yet')).toBeVisible();
  });

  test('a projected entry is marked', async () => {
    await openCalendar({}, 'bellhour://calendar/holiday:XKRX:2027-11-18');

    expect(screen.getByText('Projected')).toBeVisible();
  });
});

describe('reminders', () => {
  test('a holiday reminds at 18:00 on the day before', async () => {
    const device = await openCalendar();

    await press('switch', PRESIDENTS_DAY);
    await flushEffects(1000);

    expect(listPending(device)).toEqual([
      ['holiday:XNYS:2027-02-15', '2027-02-14T18:00:00Z'],
    ]);
  });

  test('a decision reminds 15 minutes before', async () => {
    const device = await openCalendar();

    await press('switch', BANK_OF_ENGLAND);
    await flushEffects(1000);

    expect(listPending(device)).toEqual([
      ['decision:BOE:2027-02-04', '2027-02-04T11:45:00Z'],
    ]);
  });

  test("a decision's own toggle overrides the default", async () => {
    const { store } = await openCalendar();
    act(() => store.dispatch(changeSetting('cbAlerts', true)));

    await press('switch', BANK_OF_ENGLAND);

    expect(
      screen
        .getAllByRole('switch', { checked: true })
        .map(toggle => toggle.props.accessibilityLabel),
    ).toEqual([
      'Reminder: Thu 4 Feb, European Central Bank, Rate decision, 13:15',
    ]);
  });

  test('the first reminder asks for permission', async () => {
    await openCalendar({ permission: 'undetermined' });

    await press('switch', PRESIDENTS_DAY);

    expect(screen.getByText('Let Bellhour ring')).toBeVisible();
  });

  test('a reminder without permission shows the banner', async () => {
    await openCalendar({ permission: 'denied' });
    await press('switch', PRESIDENTS_DAY);

    await press('button', 'Not now');

    expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  });

  test('the toggle is disabled once the reminder time has passed', async () => {
    const device = await openCalendar({ now: '2027-02-14T17:59:59Z' });

    await advanceTo(device, '2027-02-14T18:00:00Z');

    expect(screen.getByRole('switch', { name: PRESIDENTS_DAY })).toBeDisabled();
  });

  test('a past entry has no toggle', async () => {
    await openCalendar({ now: '2027-02-20T12:00:00Z' });

    expect(screen.queryByRole('switch', { name: PRESIDENTS_DAY })).toBeNull();
  });
});

describe('links', () => {
  const url = 'bellhour://calendar/holiday:XASX:2027-03-26';
  const entryLabel = 'Fri 26 Mar, Good Friday, ASX, Closed';

  test('a link reveals an entry outside the favorites', async () => {
    await openCalendar({}, url);

    expect(screen.getByLabelText(entryLabel)).toBeVisible();
  });

  test('the same link reveals its entry a second time', async () => {
    const device = await openCalendar({}, url);
    await press('button', 'Today');

    await openLink(device, url);

    expect(screen.getByLabelText(entryLabel)).toBeVisible();
  });

  test('an unknown key shows the current month', async () => {
    await openCalendar({}, 'bellhour://calendar/holiday:XXXX:2027-03-26');

    expect(screen.getByText('February 2027')).toBeVisible();
  });
});
