export const schedule = {
  addEvent: 'Add event',
  copyDay: 'Copy this day',
  ends: 'Ends',
  noEvents: 'No events',
  moreDestinations: '{{name}} +{{otherCount}}',
  monthLoadFailed: 'The days with events could not be marked.',
  empty: {
    went: { title: 'Nothing logged', message: 'Tap + to add what you did.' },
    want: { title: 'Nothing planned', message: 'Tap + to plan something.' },
  },
} as const;
