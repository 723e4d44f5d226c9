import { parseSearchQuery } from '../search';
import { calculateCountdown, EMPTY_FILTER, suggestFilterTags } from './eventListing';

describe('calculateCountdown', () => {
  const trip = { date: '2027-05-01', endDate: '2027-05-05' };

  test.each([
    ['2027-04-09', { kind: 'upcoming', dayCount: 22 }],
    ['2027-05-01', { kind: 'upcoming', dayCount: 0 }],
    ['2027-05-03', { kind: 'inProgress', day: 3, total: 5 }],
    ['2027-05-05', { kind: 'inProgress', day: 5, total: 5 }],
    ['2027-05-06', null],
  ])('on %s, a trip from May 1 to 5 gives %j', (today, expectedCountdown) => {
    expect(calculateCountdown(trip, today)).toEqual(expectedCountdown);
  });
});

describe('suggestFilterTags', () => {
  function suggestNames(names, searchText, { tagIds = [], eventCount = 1 } = {}) {
    const tags = names.map(name => ({ id: name, name, eventCount }));
    const filter = { ...EMPTY_FILTER, search: parseSearchQuery(searchText), tagIds };
    return suggestFilterTags(tags, filter).map(tag => tag.name);
  }

  test('compares normalized names', () => {
    expect(suggestNames(['Café', 'live'], 'CAFE')).toEqual(['Café']);
  });

  test('returns the three closest matches', () => {
    expect(suggestNames(['live house', 'olive', 'delivery', 'live'], 'live')).toEqual([
      'live',
      'olive',
      'delivery',
    ]);
  });

  test('returns nothing for a # search', () => {
    expect(suggestNames(['live'], '#live')).toEqual([]);
  });

  test('omits a selected tag', () => {
    expect(suggestNames(['live'], 'live', { tagIds: ['live'] })).toEqual([]);
  });

  test('omits a tag without events', () => {
    expect(suggestNames(['live'], 'live', { eventCount: 0 })).toEqual([]);
  });
});
