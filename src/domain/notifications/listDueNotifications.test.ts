import { createStoredAlarm, listDueItems } from '../../../test/planFixtures';

function listTitles(options, startIso, endIso) {
  return listDueItems(options, startIso, endIso).map(({ fireAt, title }) => [
    fireAt,
    title,
  ]);
}

test('lists nothing with the default settings', () => {
  expect(listDueItems({}, '2027-01-01', '2028-01-01')).toEqual([]);
});

describe('alarms', () => {
  function listAlarmItems(overrides) {
    return listDueItems(
      { alarms: [createStoredAlarm(overrides)] },
      '2027-01-12',
      '2027-01-13',
    );
  }

  test('give the relative and the absolute time, and link to the market', () => {
    expect(listAlarmItems({ sound: 'gong' })).toMatchObject([
      {
        fireAt: '2027-01-12T14:25:00Z',
        title: 'NYSE opens in 5 minutes',
        body: '14:30 your time · 09:30 in New York',
        url: 'bellhour://market/XNYS',
        alarmSound: 'gong',
        channelName: 'Alarms (Gong)',
      },
    ]);
  });

  test('ring with the bell for an unknown sound', () => {
    expect(listAlarmItems({ sound: 'horn' })).toMatchObject([
      { alarmSound: 'bell' },
    ]);
  });

  test("ring on Saturday in Auckland for Friday's open", () => {
    const options = {
      alarms: [createStoredAlarm()],
      timeZone: 'Pacific/Auckland',
    };
    expect(
      listDueItems(options, '2027-01-16T00:00+13:00', '2027-01-17T00:00+13:00'),
    ).toMatchObject([{ body: '03:30 your time · 09:30 in New York' }]);
  });
});

describe('DST alerts', () => {
  test('follow both zones for a user in London', () => {
    expect(listTitles({ dstAlerts: true }, '2027-01-01', '2027-07-01')).toEqual(
      [
        ['2027-03-13T18:00:00Z', 'NYSE opens 1 hour earlier from Monday'],
        ['2027-03-14T18:00:00Z', 'Opening moves 1 hour earlier tomorrow'],
        ['2027-03-27T18:00:00Z', 'NYSE opens 1 hour later from Monday'],
        ['2027-03-28T17:00:00Z', 'Opening moves 1 hour later tomorrow'],
      ],
    );
  });

  test("use the user's own days in Sydney", () => {
    expect(
      listTitles(
        { dstAlerts: true, timeZone: 'Australia/Sydney' },
        '2027-01-01',
        '2027-07-01',
      ),
    ).toEqual([
      ['2027-03-13T07:00:00Z', 'NYSE opens 1 hour earlier from Tuesday'],
      ['2027-03-15T07:00:00Z', 'Opening moves 1 hour earlier tomorrow'],
      ['2027-04-03T07:00:00Z', 'NYSE opens 1 hour earlier from Monday'],
      ['2027-04-04T08:00:00Z', 'Opening moves 1 hour earlier tomorrow'],
    ]);
  });

  test.each([
    ['Europe/London', '2027-03-14', 'NYSE: Opens Mon 13:30'],
    ['Europe/London', '2027-03-28', 'NYSE: Opens Mon 14:30'],
    ['Australia/Sydney', '2027-03-15', 'NYSE: Opens Tue 00:30'],
    ['Australia/Sydney', '2027-04-04', 'NYSE: Opens Mon 23:30'],
  ])('name the first moved opening in %s on %s', (timeZone, date, body) => {
    expect(
      listDueItems({ dstAlerts: true, timeZone }, date, `${date}T23:00Z`),
    ).toMatchObject([{ body, url: 'bellhour://market/XNYS' }]);
  });

  test('come once when the opening moves on the day of the clock change', () => {
    const options = {
      dstAlerts: true,
      timeZone: 'America/Los_Angeles',
      trackedIds: ['XTKS'],
    };
    expect(listTitles(options, '2027-03-01', '2027-04-01')).toEqual([
      ['2027-03-14T02:00:00Z', 'Opening moves 1 hour later tomorrow'],
    ]);
  });

  test('merge markets with the same shift', () => {
    const options = { dstAlerts: true, trackedIds: ['XNYS', 'XLON', 'XTSE'] };
    expect(listDueItems(options, '2027-03-13', '2027-03-14')).toMatchObject([
      {
        title: 'NYSE, TSX open 1 hour earlier from Monday',
        body: 'NYSE: Opens Mon 13:30\nTSX: Opens Mon 13:30',
      },
    ]);
  });

  test('keep shifts of different sizes apart', () => {
    const options = {
      dstAlerts: true,
      timeZone: 'Australia/Lord_Howe',
      trackedIds: ['XTKS', 'XASX'],
    };
    expect(listTitles(options, '2027-04-03', '2027-04-04')).toEqual([
      ['2027-04-03T07:00:00Z', 'TSE opens 30 minutes earlier from Monday'],
      ['2027-04-03T07:00:00Z', 'ASX opens 30 minutes later from Monday'],
    ]);
  });
});

describe('overlap alerts', () => {
  test('fire at the start of both overlaps', () => {
    expect(
      listDueItems({ overlapAlerts: true }, '2027-03-15', '2027-03-16'),
    ).toMatchObject([
      {
        fireAt: '2027-03-15T08:00:00Z',
        title: 'Tokyo / London overlap starts now',
        body: '08:00–09:00 your time',
      },
      {
        fireAt: '2027-03-15T13:30:00Z',
        title: 'London / New York overlap starts now',
        body: '13:30–16:30 your time',
      },
    ]);
  });

  test('skip an overlap in progress', () => {
    expect(
      listDueItems({ overlapAlerts: true }, '2027-01-12T15:00Z', '2027-01-13'),
    ).toEqual([]);
  });
});

describe('rate decision reminders', () => {
  test('fire 15 minutes before', () => {
    expect(
      listDueItems({ cbAlerts: true }, '2027-01-27', '2027-01-27T18:46Z'),
    ).toMatchObject([
      {
        fireAt: '2027-01-27T18:45:00Z',
        title: 'Federal Reserve rate decision in 15 minutes',
        body: '19:00 your time',
        url: 'bellhour://calendar/decision:FED:2027-01-27',
      },
    ]);
  });

  test('fire at 11:15 in Tokyo for the Bank of Japan, with an estimated time', () => {
    expect(
      listDueItems({ cbAlerts: true }, '2027-01-22', '2027-01-23'),
    ).toMatchObject([
      {
        fireAt: '2027-01-22T02:15:00Z',
        title: 'Bank of Japan rate decision expected soon',
        body: 'around 03:00 your time',
      },
    ]);
  });

  test.each([
    [false, true, 'decision:BOE:2027-02-04'],
    [true, false, 'decision:ECB:2027-02-04'],
  ])(
    "let an entry's toggle override a default of %s",
    (cbAlerts, isEnabled, id) => {
      const options = {
        cbAlerts,
        reminders: { 'decision:BOE:2027-02-04': isEnabled },
      };
      expect(listDueItems(options, '2027-02-04', '2027-02-05')).toMatchObject([
        { id },
      ]);
    },
  );
});

describe('holiday reminders', () => {
  function listReminders(key, timeZone) {
    return listDueItems(
      { reminders: { [key]: true }, timeZone },
      '2026-01-01',
      '2029-01-01',
    );
  }

  test.each([
    ['Europe/London', 'holiday:XNYS:2027-01-18', '2027-01-17T18:00:00Z'],
    // The opening is on Tuesday at 03:30 in Auckland.
    ['Pacific/Auckland', 'holiday:XNYS:2027-01-18', '2027-01-18T05:00:00Z'],
    // The opening is on Wednesday at 16:00 in Los Angeles.
    ['America/Los_Angeles', 'holiday:XTKS:2027-02-11', '2027-02-10T02:00:00Z'],
  ])(
    'fire at 18:00 in %s on the day before the affected opening',
    (timeZone, key, fireAt) => {
      expect(listReminders(key, timeZone)).toMatchObject([
        { fireAt, url: `bellhour://calendar/${key}` },
      ]);
    },
  );

  test.each([
    [
      'holiday:XNYS:2027-03-26',
      'NYSE is closed tomorrow',
      'Fri 26 Mar · Good Friday · Closed',
    ],
    [
      'holiday:XNYS:2027-11-26',
      'NYSE has a half day tomorrow',
      'Fri 26 Nov · Day after Thanksgiving · Closes early, 18:00',
    ],
    [
      'holiday:BVMF:2027-02-10',
      'B3 opens late tomorrow',
      'Wed 10 Feb · Ash Wednesday · Opens late, 16:00',
    ],
    [
      'holiday:XNSE:2026-11-08',
      'NSE has a special session tomorrow',
      'Sun 8 Nov · Muhurat Trading · Special session, 08:50',
    ],
  ])('describe %s', (key, title, body) => {
    expect(listReminders(key, 'Europe/London')).toMatchObject([
      { title, body },
    ]);
  });

  test.each([
    ['Pacific/Kiritimati', 'holiday:XNYS:2027-01-18', '2027-01-18T04:00'],
    ['Pacific/Pago_Pago', 'holiday:XASX:2027-01-26', '2027-01-25T05:00'],
    ['Europe/Paris', 'holiday:XTKS:2027-02-11', '2027-02-10T17:00'],
    ['America/Los_Angeles', 'holiday:XASX:2027-01-26', '2027-01-25T02:00'],
  ])('are found in %s in a range of one second', (timeZone, key, minute) => {
    expect(
      listDueItems(
        { reminders: { [key]: true }, timeZone },
        `${minute}:00Z`,
        `${minute}:01Z`,
      ),
    ).toMatchObject([{ id: key }]);
  });

  test('ignore a key that is not in the bundle', () => {
    expect(listReminders('holiday:XNYS:2027-01-19', 'Europe/London')).toEqual(
      [],
    );
  });
});
