export const schedule = {
  addEvent: 'Add event',
  copyDay: 'Copy this day',
  currentTime: 'Now {{time}}',
  ends: 'Ends',
  noEvents: 'No events',
  moreDestinations: '{{name}} +{{otherCount}}',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  showMonth: '{{title}}, show the month',
  showWeek: 'Show one week',
  monthLoadFailed: 'The days with events could not be marked.',
  empty: {
    went: { title: 'Nothing logged', message: 'Tap + to add what you did.' },
    want: { title: 'Nothing planned', message: 'Tap + to plan something.' },
  },
} as const;
