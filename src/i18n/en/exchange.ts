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
    trip: 'trip',
  },
  import: {
    action: 'Import calendar',
    hint: 'Add events from an .ics file',
    pickFailed: 'That file could not be opened. Download it to this phone, then try again.',
    title: 'Import',
    reading: 'Reading the file',
    search: 'Search this file',
    noMatch: {
      title: 'No event matches',
      message: 'Search for a title, a place, a tag or a year.',
    },
    truncated:
      'This file is cut off, so its last events are missing. Export or download it again to get them all.',
    skipped: '{{formattedCount}} skipped',
    shortened: '{{formattedCount}} shortened',
    moreCount: 'and {{formattedCount}} more',
    rowNumber: 'Row {{rowNumber}}',
    section: { new: 'New', changed: 'Changed', repeating: 'Repeating' },
    selectAll: { label: 'All', description: 'Select all in {{groupName}}' },
    selectNone: { label: 'None', description: 'Select none in {{groupName}}' },
    showAll: 'Show all {{formattedCount}}',
    allDay: 'All day',
    formerTitle: 'Was “{{title}}”',
    keepsOwnData: 'keeps photos and costs',
    everyDate: 'Every date of {{title}}',
    dateCount_one: '{{formattedCount}} date',
    dateCount_other: '{{formattedCount}} dates',
    partialDateCount_one: '{{selectedCount}} of {{formattedCount}} date',
    partialDateCount_other: '{{selectedCount}} of {{formattedCount}} dates',
    period: '{{firstMonth}} to {{lastMonth}}',
    periodInYear: '{{firstMonth}} to {{lastMonth}} {{year}}',
    openPeriod: { went: 'since {{year}}', want: 'no end date' },
    genre: 'Genre for new events',
    noGenre: 'None',
    submit: {
      add_one: 'Add {{formattedCount}} event',
      add_other: 'Add {{formattedCount}} events',
      update_one: 'Update {{formattedCount}} event',
      update_other: 'Update {{formattedCount}} events',
      addAndUpdate: 'Add {{addCount}}, update {{updateCount}}',
    },
    submitEmpty: 'Select events to import',
    adding: 'Importing the events',
    addedEvent: 'Added “{{title}}”',
    result: {
      add_one: 'Added {{formattedCount}} event',
      add_other: 'Added {{formattedCount}} events',
      update_one: 'Updated {{formattedCount}} event',
      update_other: 'Updated {{formattedCount}} events',
      addAndUpdate: 'Added {{addCount}}, updated {{updateCount}}',
    },
    undoing: 'Undoing the import…',
    undone: 'Import undone',
    undoFailed: 'The import could not be undone.',
    tooManySelected:
      'Wend can import up to 20,000 events at a time. Select fewer, such as by searching for a year.',
    dataTooLarge:
      'Nothing was added: these events would make your data too large to back up. Select fewer.',
    addFailed: 'No events were added. Check that your phone has free space, then try again.',
    chooseAnother: 'Choose another file',
  },
  zone: {
    label: '{{city}} time',
    title: 'Times in UTC',
    shownIn: 'Shown in {{zoneLabel}}',
    sheetTitle: 'Time zone',
    search: 'Search cities',
    noMatch: 'No city matches',
    noMatchHint: 'Try the capital, or the largest city nearby.',
  },
  encoding: {
    title: 'Text encoding',
    hint: {
      Shift_JIS: 'Japanese Windows and Excel',
      'Windows-1252': 'Western European Windows and Excel',
      'UTF-16': 'Saved as “Unicode” text',
    },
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
      message: 'Choose an .ics file as your calendar app exported it.',
    },
    notSpreadsheet: {
      title: 'This is not a CSV file',
      message:
        'In Excel, Numbers or Google Sheets, export the sheet as CSV, then choose that file.',
    },
    noRows: {
      title: 'This spreadsheet is empty',
      message: 'The file has no rows to import. Check that you exported the right sheet.',
    },
    tableTooLarge: {
      title: 'This spreadsheet is too large',
      message: 'Wend can read up to 200,000 rows and 200 columns. Export a part of the sheet.',
    },
    calendarTooLarge: {
      title: 'This calendar is too large',
      message: 'Wend can read up to 75,000 entries at a time. Export fewer, such as one year.',
    },
    fileTooLarge: {
      title: 'This file is too large',
      message: 'Wend can import up to 20 MB at a time. Export fewer events, such as one year.',
    },
    invalidEncoding: {
      title: 'This file is not {{encoding}}',
      message:
        'Choose the text encoding that it was saved with. You can check the result before anything is added.',
    },
    zipArchive: {
      title: 'This is a zip file',
      message: 'Unzip it first, then choose the file inside.',
    },
    fileTruncated: {
      title: 'This file is cut off',
      message: 'It ends before its first event is complete. Export or download it again.',
    },
    readFailed: {
      title: 'This file could not be read',
      message: 'Nothing was added. Download the file to this phone, then choose it again.',
    },
  },
  reason: {
    alreadyImported: {
      title: 'Already in Wend',
      message: 'These are not added a second time.',
    },
    duplicate: { title: 'Listed twice', message: 'Only the first copy in the file is used.' },
    superseded: { title: 'Older version', message: 'The file has a newer version, which is used.' },
    cancelled: { title: 'Cancelled', message: 'Marked as cancelled in the calendar.' },
    incomplete: { title: 'Cut off', message: 'The end of the entry is missing from the file.' },
    quotedPrintable: {
      title: 'Quoted-printable text',
      message:
        'The text is in an old email encoding that Wend does not read. Export the calendar again as iCalendar (.ics), not vCalendar (.vcs).',
    },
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
    tooManyRepeats: {
      title: 'Too many repeats',
      message:
        'The file has more repeats than Wend can check at once, so the longest are left out. Export them separately.',
    },
    missingTitle: { title: 'No title', message: 'Every event needs a title.' },
    invalidDate: {
      title: 'Not a date',
      message: 'Write the date with its year, such as 2025-04-03, or leave it empty.',
    },
    endDateBeforeDate: {
      title: 'Ends before it starts',
      message: 'The end date is before the date.',
    },
    invalidTime: { title: 'Not a time', message: 'Write the time as 19:30 or 7:30 PM.' },
    invalidAmount: {
      title: 'Not an amount',
      message: 'Write one number, such as 8,500, without other words.',
    },
    negativeAmount: {
      title: 'Negative amount',
      message: 'Wend does not keep refunds. Subtract each from the cost that it belongs to.',
    },
    invalidDecimals: {
      title: 'Too many decimal places',
      message:
        'The amount does not fit its currency. Check the currency, and the commas and points.',
    },
    amountTooLarge: { title: 'Amount too large', message: 'An amount can be up to 99,999,999.' },
    invalidCurrency: {
      title: 'Unclear currency',
      message: 'Give each row one currency, as a code such as JPY or EUR.',
    },
    extraCells: {
      title: 'More cells than columns',
      message: 'Put quotation marks around a value that has a comma, such as "8,500".',
    },
    unmatchedQuote: {
      title: 'Unclosed quotation mark',
      message:
        'The rows after it can be missing too. Remove the mark, or save the sheet again as CSV.',
    },
    ruleLimited: {
      title: 'Long repeat',
      message: 'Added up to 12 months ahead. Import the file again later for more.',
    },
    titleTooLong: { title: 'Long title', message: 'The first 100 characters are kept.' },
    notesTooLong: { title: 'Long notes', message: 'The first 5,000 characters are kept.' },
    tagTooLong: { title: 'Long tag', message: 'The first 30 characters are kept.' },
    labelTooLong: { title: 'Long cost label', message: 'The first 100 characters are kept.' },
    locationTooLong: { title: 'Long location', message: 'The first 200 characters are kept.' },
  },
} as const;
