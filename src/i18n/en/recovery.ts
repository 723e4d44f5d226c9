export const recovery = {
  damage: {
    title: 'Your data is damaged',
    message:
      'Wend cannot open the file that holds your events. Restore a backup to get them back. Your photos and tickets are still on this phone.',
    partialMessage:
      'Wend cannot read part of the file that holds your events. Restore a backup to replace it. Your photos and tickets are still on this phone.',
    continue: 'Continue anyway',
  },
  reset: {
    action: 'Start without a backup',
    title: 'Start without a backup?',
    message:
      'Your lists will be empty, and this cannot be undone. Your photos and tickets are kept in Settings, under Recovered photos.',
    confirm: 'Start with no events',
  },
  count: {
    photos_one: '{{formattedCount}} photo',
    photos_other: '{{formattedCount}} photos',
    attachments_one: '{{formattedCount}} ticket',
    attachments_other: '{{formattedCount}} tickets',
    both: '{{photos}} and {{attachments}}',
  },
  summary: '{{countText}} without an event',
  deleteTitle: 'Delete {{countText}}?',
  photos: {
    title: 'Recovered photos',
    message:
      'These photos are on this phone but belong to none of your events, so backups leave them out. Save them as a zip file, or delete them.',
    saving: 'Saving the photos',
    saved: 'Photos saved',
    saveFailed: 'The photos could not be saved. Try again, or choose another place.',
    deleteMessage: 'This cannot be undone. The photos in your events are not affected.',
    deleted: 'Recovered photos deleted',
    deleteFailed: 'The photos could not be deleted. Try again.',
  },
  files: {
    title: 'Recovered photos and tickets',
    message:
      'These files are on this phone but belong to none of your events, so backups leave them out. Save them as a zip file, or delete them.',
    saving: 'Saving the files',
    saved: 'Files saved',
    saveFailed: 'The files could not be saved. Try again, or choose another place.',
    deleteMessage: 'This cannot be undone. The photos and tickets in your events are not affected.',
    deleted: 'Recovered files deleted',
    deleteFailed: 'The files could not be deleted. Try again.',
  },
} as const;
