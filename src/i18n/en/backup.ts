export const backup = {
  section: 'Your data',
  backUp: 'Back up',
  prompt: 'Some changes have had no backup for a month.',
  promptAction: 'Back up',
  restore: 'Restore',
  restoreHint: 'Replaces everything on this phone',
  restoreFromBackup: 'Restore from a backup',
  lastBackup: {
    never: 'No backup yet',
    today: 'Last backup today',
    daysAgo_one: 'Last backup yesterday',
    daysAgo_other: 'Last backup {{count}} days ago',
  },
  counts: {
    events: 'Events',
    photos: 'Photos',
    attachments: 'Tickets',
    tags: 'Tags',
    userGenres: 'Your genres',
  },
  creating: {
    title: 'Creating your backup',
    message: 'Your events, photos and settings are going into one file.',
  },
  ready: {
    title: 'Your backup is ready',
    message:
      'Keep it somewhere other than this phone. It has no password, so anyone who has it can read it.',
    missingPhotos_one: '{{count}} photo is no longer on this phone, so it is not in the backup.',
    missingPhotos_other:
      '{{count}} photos are no longer on this phone, so they are not in the backup.',
    missingAttachments_one:
      '{{count}} ticket is no longer on this phone, so it is not in the backup.',
    missingAttachments_other:
      '{{count}} tickets are no longer on this phone, so they are not in the backup.',
    exportFailed: 'The backup could not be sent there. Try again, or choose another place.',
  },
  exported: { saveFile: 'Backup saved', shareFile: 'Backup shared' },
  backupFailed: {
    tooLargeHint: 'Delete events that you no longer need, then back up again.',
    title: 'No backup was made',
  },
  checking: {
    title: 'Checking the backup',
    message: 'Nothing on this phone changes until you confirm.',
  },
  confirming: {
    title: 'Restore this backup?',
    replaceMessage: 'It replaces all your events, photos and settings. This cannot be undone.',
    emptyMessage: 'Its events, photos and settings will be copied to this phone.',
    damagedMessage:
      'It replaces all your events and settings. Photos and tickets that it does not have are kept in Settings, under Recovered photos.',
    currentColumn: 'this phone',
    backupColumn: 'backup',
    comparison: '{{label}}: {{current}} on this phone, {{backup}} in the backup',
    missingPhotos_one:
      '{{count}} photo is missing from this file. Everything else will be restored.',
    missingPhotos_other:
      '{{count}} photos are missing from this file. Everything else will be restored.',
    missingAttachments_one: '{{count}} ticket is missing from this file, so it will not open.',
    missingAttachments_other:
      '{{count}} tickets are missing from this file, so they will not open.',
    backUpFirst: 'Back up first',
    backedUp: 'Your current data is backed up.',
    replace: 'Replace everything',
  },
  restoring: {
    title: 'Restoring your backup',
    message: 'Nothing is replaced until the whole backup is in place.',
  },
  restored_one: 'Restored {{formattedCount}} event',
  restored_other: 'Restored {{formattedCount}} events',
  reminderSwitchedOff: 'The daily reminder was switched off because notifications are blocked.',
  chooseFile: 'Choose a file',
  unchanged: 'Nothing on this phone was changed.',
  failure: {
    notZip: {
      title: 'This is not a zip file',
      message: 'Look for a file whose name starts with “wend-backup” and ends with “.zip”.',
    },
    damaged: {
      title: 'This file is damaged',
      message:
        'It may have been cut short while it was copied. Download or copy it again, then try once more.',
    },
    dataFileMissing: {
      title: 'This is not a Wend backup',
      message:
        'This zip file has no data.json from Wend. Look for one whose name starts with “wend-backup”.',
    },
    multipleBackups: {
      title: 'This file has several backups',
      message: 'Unzip it, then zip only the backup that you want to restore.',
    },
    newerVersion: {
      title: 'Wend needs an update',
      message: 'This backup was made by a newer version of Wend. Update the app, then try again.',
    },
    invalidJson: {
      title: 'This backup cannot be read',
      message: 'Its data.json is not valid JSON. If the file was edited, try the original.',
    },
    invalidRow: {
      title: 'An entry is not valid',
      message:
        'The backup has a value that Wend cannot use. If the file was edited, try the original.',
    },
    duplicateRow: {
      title: 'An entry appears twice',
      message:
        'The backup lists the same entry more than once. If the file was edited, try the original.',
    },
    danglingReference: {
      title: 'An entry is missing',
      message:
        'The backup refers to something that it does not contain. If the file was edited, try the original.',
    },
    unsafePath: {
      title: 'This file is not safe to restore',
      message:
        'It points to a file outside its photos folder. Use a backup exactly as Wend made it.',
    },
    dataTooLarge: {
      title: 'This backup is too large',
      message:
        'A backup can hold up to 128 MB besides its photos and tickets, which is about 50,000 events.',
    },
    insufficientSpace: {
      title: 'Not enough free space',
      message: 'Free up at least {{size}} on this phone, then try again.',
    },
    databaseDamaged: {
      title: 'Your data is damaged',
      message:
        'Some of the data on this phone is damaged. Restore an earlier backup to replace it.',
    },
    storageFailure: {
      title: 'The restore did not finish',
      message:
        'Wend could not read or write a file. Check that your phone has free space, then try again.',
    },
  },
} as const;
