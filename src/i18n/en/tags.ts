export const tags = {
  title: 'Tags',
  search: 'Search tags',
  empty: {
    title: 'No tags yet',
    message: 'Add tags when you edit an event. You can then rename, merge and delete them here.',
  },
  noMatch: { title: 'No tag matches', message: 'Try a shorter part of its name.' },
  rename: { action: 'Rename', title: 'Rename tag', name: 'Name', done: 'Renamed to #{{name}}' },
  merge: {
    action: 'Merge into another tag',
    chooseTarget: 'Merge #{{source}} into…',
    title: 'Merge #{{source}} into #{{target}}?',
    message_one:
      '{{count}} event tagged #{{source}} gets your existing tag #{{target}} instead. This cannot be undone.',
    message_other:
      '{{count}} events tagged #{{source}} get your existing tag #{{target}} instead. This cannot be undone.',
    unused: 'No event is tagged #{{source}}. It is removed, and #{{target}} stays as it is.',
    confirm: 'Merge',
    done: 'Merged #{{source}} into #{{target}}',
  },
  deletion: {
    action: 'Delete tag',
    title: 'Delete #{{name}}?',
    unused: 'No event has this tag.',
    message_one: 'Its {{count}} event is kept, without this tag.',
    message_other: 'Its {{count}} events are kept, without this tag.',
    done: 'Deleted #{{name}}',
  },
} as const;
