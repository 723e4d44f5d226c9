export const attachments = {
  title: 'Tickets',
  defaultName: 'Ticket',
  image: 'Image',
  pdf: 'PDF · {{size}}',
  add: 'Add ticket',
  addHint:
    'An image or a PDF of up to {{maxMegabytes}} MB. It is kept as it is, and opens offline.',
  source: {
    photoLibrary: { label: 'Choose from library', hint: 'A screenshot or a photo' },
    files: { label: 'Choose a file', hint: 'A PDF or an image' },
  },
  full: 'An event holds up to {{maxCount}} tickets. Delete one to add another.',
  adding: 'Adding to your tickets…',
  added_one: 'Ticket added',
  added_other: '{{count}} tickets added',
  pickerFailed: 'Your files could not be opened. Try again.',
  failure: {
    namedFile: '“{{fileName}}” was not added. {{reason}}',
    files_one: '{{count}} file was not added. {{reason}}',
    files_other: '{{count}} files were not added. {{reason}}',
    reason: {
      tooMany: 'An event holds up to {{maxCount}} tickets.',
      tooLarge: 'A ticket can be up to {{maxMegabytes}} MB. Try a screenshot of it.',
      unsupportedType: 'A ticket must be a PDF, or an image such as a JPEG or PNG.',
      unreadable: 'Check that the file opens and that your phone has free space, then try again.',
    },
  },
  options: 'Options for {{name}}',
  rename: { action: 'Rename', title: 'Rename ticket', name: 'Name' },
  deletion: {
    title: 'Delete “{{name}}”?',
    message: 'This deletes Wend’s copy of the ticket, and cannot be undone.',
    done: 'Ticket deleted',
    failed: 'The ticket could not be deleted. Try again.',
  },
  openFailure: {
    fileMissing: 'This ticket’s file is missing. Delete the ticket and add it again.',
    noViewer: 'No app on this phone opens PDFs. Install one, then try again.',
    unknown: 'This ticket could not be opened. Try again.',
  },
  viewer: {
    position: '{{title}} · {{number}} of {{total}}',
    previous: 'Previous ticket',
    next: 'Next ticket',
    unavailableTitle: 'This ticket cannot be shown',
    unavailableMessage: 'Its file is missing or damaged. Delete the ticket and add it again.',
  },
} as const;
