export const about = {
  title: 'About',
  version: 'version {{version}}',
  summary:
    'A private record of where you went and where you want to go. There is no account and no analytics, and Wend’s makers receive nothing. Your events, photos and costs stay on this phone.',
  privacy: {
    section: 'What leaves this phone',
    footnote:
      'Each server also sees your IP address and which app is asking. Wend never asks for your location. Your phone’s own backup or transfer may include Wend’s data.',
    addresses: {
      title: 'When you search for an address',
      message: 'Your search and your phone’s language go to {{server}}.',
    },
    routes: {
      title: 'When you open a route',
      message: 'The stops’ coordinates and the travel mode go to {{server}}.',
    },
    map: {
      title: 'While the map is open',
      message: 'Mapbox gets the area in view, and usage counts with an identifier.',
    },
    files: {
      title: 'When you share',
      message:
        'A photo, PDF, export, backup or place goes to the app you choose. Backups are not encrypted.',
    },
  },
  credits: {
    section: 'Credits',
    mapData: '© OpenStreetMap contributors, ODbL',
    addresses: 'Address search',
    routes: 'Driving and walking routes',
    routeServer: 'Runs the default route server',
    mapTiles: 'Map display, © Mapbox',
    coastlines: 'Coastlines, public domain, through world-atlas',
    localeData: 'Currency and calendar data, Unicode License v3',
    font: 'Typeface, SIL Open Font License 1.1',
    icons: 'By Pictogrammers, Apache License 2.0',
  },
} as const;
