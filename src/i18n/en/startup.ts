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
} as const;
