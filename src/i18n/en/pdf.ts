export const pdf = {
  action: 'PDF',
  shared: 'PDF shared',
  failed: 'The PDF could not be created.',
  heading: 'Day schedule',
  documentTitle: 'Schedule for {{date}}',
  wholeEventBudget: 'Budget for the whole event',
  dayBudget: 'Budget for the day',
  multiDayNote: 'An event of several days counts on its first day.',
} as const;
