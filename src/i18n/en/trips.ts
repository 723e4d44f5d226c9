export const trips = {
  activityCount_one: '{{count}} activity',
  activityCount_other: '{{count}} activities',
  addActivity: 'Add activity',
  days: 'Days of the trip',
  day: 'Day {{dayNumber}}',
  beforeTrip: 'Before the trip',
  afterTrip: 'After the trip',
  loadFailed: 'The activities could not be loaded.',
  partOfTrip: 'Part of {{title}}',
  existing: {
    title: 'Add existing events',
    submitEmpty: 'Choose events to add',
    submit_one: 'Add {{count}} event',
    submit_other: 'Add {{count}} events',
    done_one: '{{count}} event added to “{{title}}”',
    done_other: '{{count}} events added to “{{title}}”',
    emptyTitle: 'No events to add',
    emptyMessage:
      'Events within these dates are listed here, unless they repeat or already belong to a trip.',
  },
  listChange: {
    title: 'Move to {{list}}?',
    thisEvent:
      'An activity is always in the same list as its trip, and “{{title}}” is in {{list}}.',
    events_one:
      'An activity is always in the same list as its trip, so {{count}} event moves to {{list}}.',
    events_other:
      'An activity is always in the same list as its trip, so {{count}} events move to {{list}}.',
    confirm: 'Move and add',
  },
  field: {
    title: 'Part of',
    loadFailed: 'The trip could not be loaded.',
  },
  deletion: {
    keep: 'Keep the activities',
    deleted_one: '{{count}} activity is deleted too, with its photos, tickets and costs.',
    deleted_other: '{{count}} activities are deleted too, with their photos, tickets and costs.',
    kept_one: '{{count}} activity stays as a separate event.',
    kept_other: '{{count}} activities stay as separate events.',
  },
  copy: {
    activities_one: '{{count}} activity is copied with its trip.',
    activities_other: '{{count}} activities are copied with their trip.',
    joinsTrip: 'On this date, a copied activity stays part of “{{title}}”, in {{list}}.',
  },
  pdf: {
    sheetTitle: 'Export a PDF',
    wholeTrip: 'Whole trip',
    heading: 'Trip',
    emptyDay: 'No activities',
    noRate: 'No exchange rate for {{currencies}}',
    total: 'Total for the trip',
  },
} as const;
