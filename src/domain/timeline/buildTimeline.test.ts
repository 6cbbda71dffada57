import { createDraft, schedule, toIso } from '../../../test/fixtures';
import { getMarket } from '../../../test/planFixtures';
import { buildTimeline } from './buildTimeline';

function buildTestTimeline(
  date,
  { exchangeIds = ['XNYS'], alarms = [], timeZone = 'Europe/London' } = {},
) {
  const markets = exchangeIds.map(getMarket);
  return buildTimeline({ schedule, markets, alarms, timeZone }, date);
}

function findLane(timeline, kind) {
  return timeline.lanes.find(lane => lane.kind === kind);
}

function listBarTimes(timeline, kind) {
  return findLane(timeline, kind).bars.map(bar => [
    bar.phase,
    toIso(bar.startMs),
    toIso(bar.endMs),
  ]);
}

function listMarkerTimes(timeline, kind) {
  return findLane(timeline, kind).markers.map(({ atMs }) => toIso(atMs));
}

test('markets run from east to west, before the five fixed lanes', () => {
  const { lanes } = buildTestTimeline('2027-01-27', {
    exchangeIds: ['XNYS', 'XTKS', 'XLON'],
  });

  expect(lanes.map(lane => lane.market?.exchange.code ?? lane.kind)).toEqual([
    'TSE',
    'LSE',
    'NYSE',
    'overlaps',
    'futures',
    'alarms',
    'decisions',
    'funding',
  ]);
});

test.each([
  ['2027-01-27', 24],
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('%s has %i hours in London', (date, hourCount) => {
  expect(buildTestTimeline(date).hourStartsMs).toHaveLength(hourCount);
});

test('a lane includes the sessions that cross either midnight', () => {
  expect(listBarTimes(buildTestTimeline('2027-01-27'), 'market')).toEqual([
    ['afterHours', '2027-01-26T21:00:00Z', '2027-01-27T01:00:00Z'],
    ['overnight', '2027-01-27T02:00:00Z', '2027-01-27T09:00:00Z'],
    ['preMarket', '2027-01-27T09:00:00Z', '2027-01-27T14:30:00Z'],
    ['open', '2027-01-27T14:30:00Z', '2027-01-27T21:00:00Z'],
    ['afterHours', '2027-01-27T21:00:00Z', '2027-01-28T01:00:00Z'],
  ]);
});

test("Friday's New York session is on Auckland's Saturday", () => {
  const timeline = buildTestTimeline('2027-01-30', {
    timeZone: 'Pacific/Auckland',
  });

  expect(listBarTimes(timeline, 'market')).toContainEqual([
    'open',
    '2027-01-29T14:30:00Z',
    '2027-01-29T21:00:00Z',
  ]);
});

test('a holiday is a closed bar over the usual hours', () => {
  const timeline = buildTestTimeline('2027-01-18');

  expect(findLane(timeline, 'market').bars).toEqual([
    {
      status: 'closed',
      phase: 'closed',
      startMs: Date.parse('2027-01-18T14:30:00Z'),
      endMs: Date.parse('2027-01-18T21:00:00Z'),
      holiday: { name: 'Martin Luther King Jr. Day', kind: 'closed' },
    },
  ]);
});

test('the regular session of a half day carries its holiday', () => {
  const { bars } = findLane(buildTestTimeline('2027-11-26'), 'market');

  expect(bars.find(bar => bar.status === 'open')).toMatchObject({
    endMs: Date.parse('2027-11-26T18:00:00Z'),
    holiday: { kind: 'earlyClose' },
  });
});

test('a day without sessions is one closed bar', () => {
  expect(listBarTimes(buildTestTimeline('2027-01-31'), 'market')).toEqual([
    ['closed', '2027-01-31T00:00:00Z', '2027-02-01T00:00:00Z'],
  ]);
});

test('futures halt at noon in Chicago on 18 January and resume at 17:00', () => {
  expect(listBarTimes(buildTestTimeline('2027-01-18'), 'futures')).toEqual([
    ['open', '2027-01-17T23:00:00Z', '2027-01-18T18:00:00Z'],
    ['open', '2027-01-18T23:00:00Z', '2027-01-19T22:00:00Z'],
  ]);
});

test('a weekend has no overlap', () => {
  expect(
    findLane(buildTestTimeline('2027-01-30'), 'overlaps').overlaps,
  ).toEqual([]);
});

test('enabled alarms are marked at the time they ring, in order', () => {
  const alarms = [
    createDraft({ id: 'close', event: 'close' }),
    createDraft({ id: 'open' }),
    createDraft({ id: 'disabled', offsetMin: 30, enabled: false }),
  ];

  expect(
    listMarkerTimes(buildTestTimeline('2027-01-27', { alarms }), 'alarms'),
  ).toEqual(['2027-01-27T14:25:00Z', '2027-01-27T20:55:00Z']);
});

test("a decision is on the user's date", () => {
  const timeline = buildTestTimeline('2027-01-28', { timeZone: 'Asia/Tokyo' });

  expect(listMarkerTimes(timeline, 'decisions')).toEqual([
    '2027-01-27T19:00:00Z',
  ]);
});

test('funding continues through the weekend', () => {
  expect(listMarkerTimes(buildTestTimeline('2027-01-30'), 'funding')).toEqual([
    '2027-01-30T00:00:00Z',
    '2027-01-30T08:00:00Z',
    '2027-01-30T16:00:00Z',
  ]);
});
