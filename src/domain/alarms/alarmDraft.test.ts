import { createDraft } from '../../../test/fixtures';
import { getMarket } from '../../../test/planFixtures';
import { changeDraftMarket, toggleDraftDay } from './alarmDraft';

describe('changeDraftMarket', () => {
  const draft = createDraft({ exchangeId: 'XTKS', event: 'lunchStart' });

  test('keeps an event that the new market has', () => {
    expect(changeDraftMarket(draft, getMarket('XHKG'))).toMatchObject({
      exchangeId: 'XHKG',
      event: 'lunchStart',
    });
  });

  test('falls back to the open', () => {
    expect(changeDraftMarket(draft, getMarket('XLON'))).toMatchObject({
      exchangeId: 'XLON',
      event: 'open',
    });
  });
});

describe('toggleDraftDay', () => {
  test('adds a day in order', () => {
    expect(toggleDraftDay(createDraft({ days: [1, 5] }), 3).days).toEqual([
      1, 3, 5,
    ]);
  });

  test('removes a selected day', () => {
    expect(toggleDraftDay(createDraft({ days: [1, 5] }), 5).days).toEqual([1]);
  });
});
