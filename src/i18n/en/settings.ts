export const settings = {
  title: 'Settings',
  organise: 'Organise',
  display: 'Display',
  currencyHint: 'The currency applies to new budget items. Saved amounts keep their own.',
  distance: { title: 'Distance', km: 'Kilometres', mi: 'Miles' },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'System', en: 'English', ja: '日本語' },
  servers: {
    section: 'Servers',
    footnote: 'Change these only if a server moves or you run your own. Backups leave them out.',
    custom: 'Custom',
    url: 'Server URL',
    reset: 'Reset to default',
    saved: 'Server saved',
    resetDone: 'Using the default server',
    addressServerUrl: {
      row: 'Address search',
      title: 'Address server',
      hint: 'The words you search for are sent here. It must be a Nominatim server; leave /search off the URL.',
    },
    routeServerUrl: {
      row: 'Routes',
      title: 'Route server',
      hint: 'The coordinates of your stops are sent here. It must serve OSRM under /routed-car and /routed-foot; leave those off the URL.',
    },
  },
  about: { section: 'About', title: 'About Wend', subtitle: 'Version, privacy and credits' },
} as const;
