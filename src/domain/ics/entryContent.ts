import { compact } from 'es-toolkit';
import type ICAL from 'ical.js';
import * as z from 'zod';

import { MAX_QUERY_LENGTH, type DestinationFields } from '../destinations/destination';
import { MAX_NOTES_LENGTH, type EventContent } from '../events/event';
import type { IssueReason } from '../import/issues';
import { TextLimiter } from '../import/TextLimiter';
import { latitudeSchema, longitudeSchema } from '../route/coordinates';
import { cleanTagName, deduplicateTagNames } from '../tags/tag';
import { joinLines, truncateText } from '../text';
import { textSchema } from '../validation';
import { convertHtml } from './convertHtml';

/** What the occurrences of a calendar entry share. `title` is empty without a SUMMARY. */
export interface EntryContent extends Pick<EventContent, 'title' | 'notes' | 'tagNames'> {
  destination: DestinationFields | null;
}

/** Leaves room for the description in the notes. */
const MAX_URL_LENGTH = 2500;

// ical.js reads a value that is not a number as 0, and some apps write 0;0 for no position.
const geoSchema = z
  .tuple([latitudeSchema, longitudeSchema])
  .refine(([lat, lng]) => lat !== 0 || lng !== 0);

/** Returns an empty string for a missing property. */
export function readText(component: ICAL.Component, name: string): string {
  const value = component.getFirstPropertyValue(name);
  return typeof value === 'string' ? textSchema.parse(value) : '';
}

function readCategories(component: ICAL.Component): string[] {
  const values = component
    .getAllProperties('categories')
    .flatMap(property => property.getValues().map(String));
  return compact(values.map(value => cleanTagName(textSchema.parse(value))));
}

function readCoordinates(component: ICAL.Component): number[] {
  const positions = component
    .getAllProperties('geo')
    .map(property => geoSchema.safeParse(property.getFirstValue()).data);
  return compact(positions)[0] ?? [];
}

/** Reads the texts of a VEVENT, truncated to the limits of their fields. */
export function readEntryContent(
  component: ICAL.Component,
  zoneLabel = '',
): {
  content: EntryContent;
  truncationReasons: IssueReason[];
} {
  const limiter = new TextLimiter();

  /** The URL and the zone each get a line after the description, which is truncated to fit them. */
  function readNotes(): string {
    const description = textSchema.parse(convertHtml(readText(component, 'description')));
    const url = limiter.limitText('notes', readText(component, 'url'), MAX_URL_LENGTH);
    const addedLines = compact([url, zoneLabel]).filter(line => !description.includes(line));
    const suffix = addedLines.map(line => `\n${line}`).join('');
    const maxLength = MAX_NOTES_LENGTH - suffix.length;
    return (limiter.limitText('notes', description, maxLength) + suffix).trim();
  }

  function readDestination(): EntryContent['destination'] {
    const coordinates = readCoordinates(component);
    // `parseEventComponent` writes the title of Apple's structured location as X-TITLE.
    const location = readText(component, 'location') || readText(component, 'x-title');
    const locationText = joinLines(location, ', ') || coordinates.join(', ');
    if (locationText === '') {
      return null;
    }
    const name = limiter.limitText('location', locationText);
    const [lat = null, lng = null] = coordinates;
    return { name, query: truncateText(name, MAX_QUERY_LENGTH), address: null, lat, lng };
  }

  const summary = joinLines(readText(component, 'summary'), ' ');
  const content = {
    title: limiter.limitText('title', summary),
    notes: readNotes(),
    tagNames: deduplicateTagNames(
      readCategories(component).map(name => limiter.limitText('tag', name)),
    ),
    destination: readDestination(),
  };
  return { content, truncationReasons: [...limiter.reasons] };
}
