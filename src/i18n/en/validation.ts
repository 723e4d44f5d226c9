import type { ValidationCode } from '../../domain/validation';

export const validation = {
  invalid: 'This value cannot be saved.',
  titleRequired: 'Enter a title.',
  titleTooLong: 'A title can have up to 100 characters.',
  notesTooLong: 'Notes can have up to 5,000 characters.',
  dateOutOfRange: 'Choose a date from 1900 to 2199.',
  endDateBeforeDate: 'The end date cannot be before the start date.',
  untilBeforeDate:
    'The repeat cannot end before this date. Choose an earlier date, or a later Until in Repeat.',
  tooManyOccurrences:
    'This would create over 1,000 events. Choose a longer interval or a shorter period.',
  nameRequired: 'Enter a name.',
  tagNameTooLong: 'A tag can have up to 30 characters.',
  genreNameTooLong: 'A genre name can have up to 30 characters.',
  genreNameTaken: 'There is already a genre with this name.',
  serverUrlTooLong: 'A server URL can have up to 200 characters.',
  serverUrlNotHttps: 'Wend only makes encrypted connections. Start the URL with https://',
  serverUrlInvalid: 'Enter a URL such as https://maps.example.org, without ?, # or @.',
  labelTooLong: 'A label can have up to 100 characters.',
  destinationNameTooLong: 'A name can have up to 200 characters.',
  attachmentNameTooLong: 'A name can have up to 100 characters.',
  queryTooShort: 'Enter at least 2 characters.',
  queryTooLong: 'A search can have up to 200 characters.',
  checklistTextRequired: 'Enter a to-do.',
  checklistTextTooLong: 'A to-do can have up to 100 characters.',
  tooManyChecklistItems: 'An event can have up to 200 to-dos.',
} as const satisfies Record<ValidationCode | 'invalid', string>;
