export const recovery = {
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
