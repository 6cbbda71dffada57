import { toIso, toRange } from '../../../test/fixtures';
import { builtInBundle } from './builtInBundle';
import { getNextFundingMs, listFundingTimes } from './funding';

const { funding } = builtInBundle;

describe('funding', () => {
  test('settles every 8 hours, also on a holiday weekend', () => {
    expect(
      listFundingTimes(funding, toRange('2027-12-25', '2027-12-26')).map(toIso),
    ).toEqual([
      '2027-12-25T00:00:00Z',
      '2027-12-25T08:00:00Z',
      '2027-12-25T16:00:00Z',
    ]);
  });

  test('counts to the following time at a funding instant', () => {
    expect(
      toIso(getNextFundingMs(funding, Date.parse('2027-01-12T16:00Z'))),
    ).toBe('2027-01-13T00:00:00Z');
  });
});
