import { getInitialTripDate, getTripDayNumber, listTripDates } from './tripDays';

const TRIP = { date: '2027-04-02', endDate: '2027-04-04' };

test('lists the days of the trip and the day of an activity outside it', () => {
  const activities = [{ date: '2027-03-30', endDate: null }];

  expect(listTripDates(TRIP, activities, '2027-01-09')).toEqual([
    '2027-03-30',
    '2027-04-02',
    '2027-04-03',
    '2027-04-04',
  ]);
});

test('lists only the first day, today and the days with activities of a year-long trip', () => {
  const trip = { date: '2027-01-01', endDate: '2027-12-31' };
  const activities = [{ date: '2027-08-10', endDate: null }];

  expect(listTripDates(trip, activities, '2027-01-09')).toEqual([
    '2027-01-01',
    '2027-01-09',
    '2027-08-10',
  ]);
});

test.each([
  ['2027-04-01', '2027-04-02'],
  ['2027-04-04', '2027-04-04'],
  ['2027-04-05', '2027-04-02'],
])('on %s the initial date is %s', (today, expectedDate) => {
  expect(getInitialTripDate(TRIP, today)).toBe(expectedDate);
});

test.each([
  ['2027-04-01', null],
  ['2027-04-04', 3],
])('%s has the day number %s', (date, expectedNumber) => {
  expect(getTripDayNumber(TRIP, date)).toBe(expectedNumber);
});
