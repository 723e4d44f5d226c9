import { isEnclosingEvent } from './tripLink';

const DINNER = { date: '2027-04-03', endDate: null };
const FIVE_DAYS = { date: '2027-04-02', endDate: '2027-04-06', tripId: null, activityCount: 0 };

test.each([
  ['a longer event', FIVE_DAYS, true],
  ['a trip of one day', { ...FIVE_DAYS, ...DINNER, activityCount: 1 }, true],
  ['another event of one day', { ...FIVE_DAYS, ...DINNER }, false],
  ['a longer event on other dates', { ...FIVE_DAYS, date: '2027-04-04' }, false],
  ['a longer activity', { ...FIVE_DAYS, tripId: 'trip' }, false],
])('isEnclosingEvent for %s', (_description, other, expectedResult) => {
  expect(isEnclosingEvent(other, DINNER)).toBe(expectedResult);
});
