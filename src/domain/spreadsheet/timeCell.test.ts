import { parseTimeCell } from './timeCell';

test.each([
  ['9:05', '09:05'],
  ['19:30:00', '19:30'],
  ['19.30', '19:30'],
  ['７：３０ PM', '19:30'],
  ['7p.m.', '19:00'],
  ['12:15 am', '00:15'],
  ['12 PM', '12:00'],
  ['19時5分', '19:05'],
  ['午後7時半', '19:30'],
])('reads %s as %s', (cell, expectedTime) => {
  expect(parseTimeCell(cell)).toBe(expectedTime);
});

test.each(['25:00', '19:60', '0.8125', '19:30Z', 'evening'])('reads no time from %s', cell => {
  expect(parseTimeCell(cell)).toBeNull();
});
