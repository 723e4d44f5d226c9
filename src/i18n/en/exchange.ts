export const exchange = {
  section: 'Calendars and spreadsheets',
  untitled: 'Untitled event',
  event: {
    action: 'Add to calendar',
    hint: 'Share it as an .ics file',
    failed: 'The calendar file could not be shared.',
  },
  calendar: {
    action: 'Export calendar',
    hint: 'All events, as an .ics file',
    message:
      'Import this file in your calendar app. It has no photos or costs, so it is not a backup.',
    eventCount_one: '{{formattedCount}} event',
    eventCount_other: '{{formattedCount}} events',
    emptyTitle: 'No events yet',
    emptyMessage: 'Add an event to Went or Want, then export it to your calendar.',
    saveFile: 'Calendar file saved',
    shareFile: 'Calendar file shared',
  },
  costs: {
    section: 'Spreadsheet',
    action: 'Export costs',
    hint: 'All budget items, as a CSV file',
    message:
      'Open this file in a spreadsheet. It has a row for each budget item, from every year and both lists.',
    eventCount_one: 'The costs of {{formattedCount}} event',
    eventCount_other: 'The costs of {{formattedCount}} events',
    emptyTitle: 'No costs yet',
    emptyMessage: 'Add a budget item to an event, then export it to a spreadsheet.',
    saveFile: 'CSV file saved',
    shareFile: 'CSV file shared',
  },
  export: {
    writing: 'Creating the file',
    writeFailed:
      'The file could not be created. Check that your phone has free space, then try again.',
    sendFailed: 'The file could not be sent there. Try again, or choose another place.',
  },
  column: {
    date: 'date',
    title: 'title',
    list: 'list',
    genre: 'genre',
    tags: 'tags',
    category: 'category',
    label: 'label',
    currency: 'currency',
    budget: 'budget',
    actual: 'actual',
  },
  import: {
    action: 'Import calendar',
    hint: 'Add events from an .ics file',
    pickFailed: 'That file could not be opened. Download it to this phone, then try again.',
    title: 'Import',
    from: 'From',
    reading: 'Reading the calendar',
    newCount_one: '{{formattedCount}} new event',
    newCount_other: '{{formattedCount}} new events',
    skipped: '{{formattedCount}} skipped',
    shortened: '{{formattedCount}} shortened',
    moreCount: 'and {{formattedCount}} more',
    listLabel: {
      want: 'Want · {{formattedCount}} upcoming',
      went: 'Went · {{formattedCount}} past',
    },
    selectAll: 'Select all',
    selectNone: 'Select none',
    selectList: { label: 'All', description: 'Select all for {{list}}' },
    deselectList: { label: 'None', description: 'Select none for {{list}}' },
    submit_one: 'Add {{formattedCount}} event',
    submit_other: 'Add {{formattedCount}} events',
    submitEmpty: 'Select events to add',
    adding: 'Adding the events',
    addedEvent: 'Added “{{title}}”',
    added_one: 'Added {{formattedCount}} event',
    added_other: 'Added {{formattedCount}} events',
    addFailed: 'No events were added. Check that your phone has free space, then try again.',
    chooseAnother: 'Choose another file',
  },
  outcome: {
    noEvents: {
      title: 'This calendar is empty',
      message: 'The file has no events. Tasks and reminders are not imported.',
    },
    nothingNew: {
      title: 'Nothing new to add',
      message: 'Wend already has every event that it can import from this file.',
    },
    allSkipped: {
      title: 'No events can be added',
      message: 'Every event in this file was skipped. Tap the row above to see why.',
    },
    notCalendar: {
      title: 'This is not a calendar file',
      message:
        'Choose an .ics file as your calendar app exported it (UTF-8). If it came in a zip file, unzip it first.',
    },
    fileTooLarge: {
      title: 'This file is too large',
      message: 'Wend can import up to 20 MB at a time. Export fewer calendars or a shorter period.',
    },
    tooManyEvents: {
      title: 'This file has too many events',
      message:
        'Wend can import up to 20,000 events at a time, repeats included. Export fewer calendars or a shorter period.',
    },
    readFailed: {
      title: 'This file could not be read',
      message: 'Nothing was added. Download the file to this phone, then choose it again.',
    },
  },
  reason: {
    alreadyImported: {
      title: 'Already in Wend',
      message: 'Imported earlier, or exported from Wend.',
    },
    duplicate: { title: 'Listed twice', message: 'Only the first copy in the file is used.' },
    cancelled: { title: 'Cancelled', message: 'Marked as cancelled in the calendar.' },
    unreadable: {
      title: 'Could not be read',
      message:
        'The entry is damaged, has no valid date, or repeats in a way that Wend does not support.',
    },
    dateOutOfRange: {
      title: 'Date out of range',
      message: 'Wend keeps dates from 1900 to 2199.',
    },
    ruleTooLong: {
      title: 'Repeats too often',
      message: 'The repeat has more than 20,000 dates to check.',
    },
    ruleLimited: {
      title: 'Long repeat',
      message: 'Added up to 12 months ahead. Import the file again later for more.',
    },
    titleTooLong: { title: 'Long title', message: 'The first 100 characters are kept.' },
    notesTooLong: { title: 'Long notes', message: 'The first 5,000 characters are kept.' },
    tagTooLong: { title: 'Long tag', message: 'The first 30 characters are kept.' },
    locationTooLong: { title: 'Long location', message: 'The first 200 characters are kept.' },
  },
} as const;
