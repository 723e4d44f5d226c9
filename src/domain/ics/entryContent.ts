import { compact, once } from 'es-toolkit';

import type { DestinationFields } from '../destinations/destination';
import { MAX_NOTES_LENGTH, type EventContent } from '../events/event';
import type { ImportCandidate } from '../import/candidate';
import type { IssueReason } from '../import/issues';
import { TextLimiter } from '../import/TextLimiter';
import { cleanTagName, deduplicateTagNames } from '../tags/tag';
import { joinLines } from '../text';
import { convertHtml, decodeEntities, isHtml, stripTags } from './convertHtml';
import { readDestination } from './entryDestination';
import type { EventProperties } from './eventProperties';
import { readCategories, readText } from './propertyValues';

/** What the occurrences of a calendar entry share. `title` is empty without a SUMMARY. */
export interface EntryContent extends Pick<EventContent, 'title' | 'notes' | 'tagNames'> {
  convertNotes: ImportCandidate['convertNotes'];
  destination: DestinationFields | null;
  truncationReasons: IssueReason[];
}

/** Leaves room for the description in the notes. */
const MAX_URL_LENGTH = 2500;

/** `description` is truncated to fit those of `extraLines` that it does not contain. */
function formatNotes(description: string, extraLines: string[], limiter: TextLimiter): string {
  const addedLines = extraLines.filter(line => !description.includes(line));
  const suffix = addedLines.map(line => `\n${line}`).join('');
  const maxLength = MAX_NOTES_LENGTH - suffix.length;
  return (limiter.limitText('notes', description, maxLength) + suffix).trim();
}

function readTagNames(properties: EventProperties, limiter: TextLimiter): string[] {
  if (!properties.has('CATEGORIES')) {
    return [];
  }
  const names = compact(readCategories(properties).map(name => cleanTagName(decodeEntities(name))));
  return deduplicateTagNames(names.map(name => limiter.limitText('tag', name)));
}

/** Reads the texts of a VEVENT, truncated to the limits of their fields. */
export function readEntryContent(properties: EventProperties, zoneLabel = ''): EntryContent {
  const limiter = new TextLimiter();
  const summary = joinLines(decodeEntities(readText(properties, 'SUMMARY')), ' ');
  const description = readText(properties, 'DESCRIPTION');
  const extraLines = [
    limiter.limitText('notes', readText(properties, 'URL'), MAX_URL_LENGTH),
    zoneLabel,
  ];
  const hasHtml = isHtml(description);
  const plainDescription = hasHtml ? stripTags(description) : decodeEntities(description);
  return {
    title: limiter.limitText('title', summary),
    notes: formatNotes(plainDescription, extraLines, limiter),
    convertNotes: hasHtml
      ? once(() => formatNotes(convertHtml(description), extraLines, new TextLimiter()))
      : undefined,
    tagNames: readTagNames(properties, limiter),
    destination: readDestination(properties, limiter),
    truncationReasons: [...limiter.reasons],
  };
}
