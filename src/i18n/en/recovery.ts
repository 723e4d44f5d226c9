export const recovery = {
  damage: {
    title: 'Your data is damaged',
    message:
      'Wend cannot open the file that holds your events. Restore a backup to get them back. Your photos are still on this phone.',
    partialMessage:
      'Wend cannot read part of the file that holds your events. Restore a backup to replace it. Your photos are still on this phone.',
    continue: 'Continue anyway',
  },
  reset: {
    action: 'Start without a backup',
    title: 'Start without a backup?',
    message:
      'Your lists will be empty, and this cannot be undone. Your photos are kept in Settings, under Recovered photos.',
    confirm: 'Start with no events',
  },
  photos: {
    title: 'Recovered photos',
    count_one: '{{formattedCount}} photo without an event',
    count_other: '{{formattedCount}} photos without an event',
    message:
      'These photos are on this phone but belong to none of your events, so backups leave them out. Save them as a zip file, or delete them.',
    saving: 'Saving the photos',
    saved: 'Photos saved',
    saveFailed: 'The photos could not be saved. Try again, or choose another place.',
    deleteTitle_one: 'Delete {{formattedCount}} photo?',
    deleteTitle_other: 'Delete {{formattedCount}} photos?',
    deleteMessage: 'This cannot be undone. The photos in your events are not affected.',
    deleted: 'Recovered photos deleted',
    deleteFailed: 'The photos could not be deleted. Try again.',
  },
} as const;
