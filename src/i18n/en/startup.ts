export const startup = {
  openFailure: {
    title: 'Your events could not be opened',
    message: 'Nothing has been deleted. Check that your phone has free space, then try again.',
  },
  newerSchema: {
    title: 'Wend needs an update',
    message:
      'Your events were saved by a newer version of Wend and are untouched. Update the app, then try again.',
  },
  draft: {
    title: 'Pick up where you left off?',
    newEventMessage: 'Wend closed before you saved this event.',
    savedEventMessage: 'Wend closed before you saved your changes to this event.',
    eventDeleted: 'The event has been deleted since. Continue to save this as a new one.',
    untitled: 'No title yet',
    newPhotos_one: '{{count}} new photo',
    newPhotos_other: '{{count}} new photos',
    continue: 'Continue',
  },
} as const;
