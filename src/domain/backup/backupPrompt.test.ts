import { isBackupPromptDue } from './backupPrompt';

test.each([
  ['no change', null, null, false],
  ['a change 29 days ago', '2027-01-02', null, false],
  ['a change 30 days ago', '2027-01-01', null, true],
  ['a dismissal 29 days ago', '2026-11-01', '2027-01-02', false],
  ['a dismissal 30 days ago', '2026-11-01', '2027-01-01', true],
])('decides after %s', (_name, firstUnbackedChangeDate, backupPromptDismissedDate, expected) => {
  const settings = { firstUnbackedChangeDate, backupPromptDismissedDate };

  expect(isBackupPromptDue(settings, '2027-01-31')).toBe(expected);
});
