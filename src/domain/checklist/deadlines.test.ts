import { getNotificationTime, getUrgency } from './deadlines';

test.each([
  ['2027-01-08', null, 'overdue'],
  ['2027-01-09', '14:19', 'overdue'],
  ['2027-01-09', '14:20', 'near'],
  ['2027-01-09', null, 'near'],
  ['2027-01-12', '08:00', 'near'],
  ['2027-01-13', null, 'later'],
])('at 14:20 on 2027-01-09, dueDate %s with dueTime %s is %s', (dueDate, dueTime, expected) => {
  expect(getUrgency({ dueDate, dueTime }, { date: '2027-01-09', time: '14:20' })).toBe(expected);
});

test.each([
  ['an hour before dueTime', '2027-01-10', '23:00', { date: '2027-01-10', time: '22:00' }],
  ['at reminderTime without dueTime', '2027-01-10', null, { date: '2027-01-10', time: '08:00' }],
  [
    'on the previous day before 01:00',
    '2027-01-10',
    '00:30',
    { date: '2027-01-09', time: '23:30' },
  ],
  ['before a daylight-saving gap', '2027-03-28', '03:30', { date: '2027-03-28', time: '01:30' }],
])('notifies %s', (_description, dueDate, dueTime, expected) => {
  expect(getNotificationTime({ dueDate, dueTime }, '08:00', 'Europe/Berlin')).toEqual(expected);
});
