import { listDueItems } from '../../../test/planFixtures';

/** The digests that fire on `date` in UTC. */
function listDigests(date, options = {}) {
  return listDueItems(
    { digestTime: '07:00', ...options },
    date,
    `${date}T23:59Z`,
  );
}

function getDigestLines(date, options = {}) {
  return listDigests(date, options)[0].body.split('\n');
}

describe('the digest', () => {
  test('lists the opens of the next 24 hours in order', () => {
    expect(
      listDigests('2027-01-12', { trackedIds: ['XNYS', 'XLON', 'XTKS'] }),
    ).toMatchObject([
      {
        fireAt: '2027-01-12T07:00:00Z',
        title: 'Your trading day, Tue 12 Jan',
        body: 'LSE: Opens 08:00\nNYSE: Opens 14:30\nTSE: Opens Wed 00:00',
        url: 'bellhour://trading-day',
      },
    ]);
  });

  test('lists closures before opens', () => {
    expect(
      getDigestLines('2027-01-18', { trackedIds: ['XLON', 'XNYS'] }),
    ).toEqual([
      'NYSE: Mon 18 Jan · Martin Luther King Jr. Day · Closed',
      'LSE: Opens 08:00',
    ]);
  });

  test('lists decisions after opens', () => {
    expect(getDigestLines('2027-03-17')).toEqual([
      'NYSE: Opens 13:30',
      'Fed rate decision: 18:00',
      'BoJ rate decision: around Thu 03:00',
    ]);
  });

  test('lists shifts last', () => {
    expect(getDigestLines('2027-03-15')).toEqual([
      'NYSE: Opens 13:30',
      'NYSE opens 1 hour earlier from Monday',
    ]);
  });

  test("dates tomorrow's closure, since the market is open today", () => {
    expect(
      getDigestLines('2027-03-25', {
        digestTime: '08:30',
        trackedIds: ['XLON'],
      }),
    ).toEqual(['LSE: Fri 26 Mar · Good Friday · Closed']);
  });

  test('includes the early close of a session that has already opened', () => {
    expect(
      getDigestLines('2027-12-24', {
        digestTime: '08:30',
        trackedIds: ['XLON'],
      }),
    ).toEqual(['LSE: Fri 24 Dec · Christmas Eve · Closes early, 12:30']);
  });

  test('omits a closure whose usual hours are over', () => {
    expect(getDigestLines('2027-01-11', { trackedIds: ['XTKS'] })).toEqual([
      'TSE: Opens Tue 00:00',
    ]);
  });

  test('is not sent on an empty day', () => {
    expect(listDigests('2027-01-16')).toEqual([]);
  });

  test('moves forward from a skipped time', () => {
    expect(
      listDigests('2027-03-28', { digestTime: '01:30', trackedIds: ['XTKS'] }),
    ).toMatchObject([{ fireAt: '2027-03-28T01:30:00Z' }]);
  });

  test('is still due after a skipped time has moved it past midnight', () => {
    // Nuuk skips from 23:00 on Saturday to midnight, at 01:00 UTC.
    const options = {
      digestTime: '23:30',
      timeZone: 'America/Nuuk',
      trackedIds: ['XTKS'],
    };
    expect(
      listDueItems(options, '2027-03-28T01:10Z', '2027-03-28T12:00Z'),
    ).toMatchObject([{ fireAt: '2027-03-28T01:30:00Z' }]);
  });

  test('fires once at a repeated time', () => {
    expect(
      listDigests('2027-10-31', { digestTime: '01:30', trackedIds: ['XTKS'] }),
    ).toMatchObject([{ fireAt: '2027-10-31T00:30:00Z' }]);
  });
});
