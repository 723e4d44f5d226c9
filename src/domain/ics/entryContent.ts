import { compact } from 'es-toolkit';
import type ICAL from 'ical.js';
import * as z from 'zod';

import { MAX_DESTINATION_NAME_LENGTH, MAX_QUERY_LENGTH } from '../destinations/destination';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../events/event';
import { latitudeSchema, longitudeSchema } from '../route/coordinates';
import { cleanTagName, deduplicateTagNames, MAX_TAG_NAME_LENGTH } from '../tags/tag';
import { truncateText } from '../text';
import { textSchema } from '../validation';
import type { EntryContent, IssueReason } from './importPreview';

// ical.js reads a value that is not a number as 0, and some apps write 0;0 for no position.
const geoSchema = z
  .tuple([latitudeSchema, longitudeSchema])
  .refine(([lat, lng]) => lat !== 0 || lng !== 0);

/** Returns an empty string for a missing property. */
export function readText(component: ICAL.Component, name: string): string {
  const value = component.getFirstPropertyValue(name);
  return typeof value === 'string' ? textSchema.parse(value) : '';
}

function joinLines(text: string, separator: string): string {
  return compact(text.split('\n').map(line => line.trim())).join(separator);
}

function readCategories(component: ICAL.Component): string[] {
  const values = component
    .getAllProperties('categories')
    .flatMap(property => property.getValues().map(String));
  return compact(values.map(value => cleanTagName(textSchema.parse(value))));
}

/** Reads the texts of a VEVENT, truncated to the limits of their fields. */
export function readEntryContent(component: ICAL.Component): {
  content: EntryContent;
  truncationReasons: IssueReason[];
} {
  const reasons = new Set<IssueReason>();

  function limitLength(text: string, maxLength: number, reason: IssueReason): string {
    const truncatedText = truncateText(text, maxLength);
    if (truncatedText !== text) {
      reasons.add(reason);
    }
    return truncatedText.trimEnd();
  }

  function readDestination(): EntryContent['destination'] {
    const geo = component.getFirstPropertyValue('geo');
    const coordinates = (geo ? geoSchema.safeParse(geo).data : undefined) ?? [];
    const locationText = joinLines(readText(component, 'location'), ', ') || coordinates.join(', ');
    if (locationText === '') {
      return null;
    }
    const name = limitLength(locationText, MAX_DESTINATION_NAME_LENGTH, 'locationTooLong');
    const [lat = null, lng = null] = coordinates;
    return { name, query: truncateText(name, MAX_QUERY_LENGTH), address: null, lat, lng };
  }

  const summary = joinLines(readText(component, 'summary'), ' ');
  const content = {
    title: limitLength(summary, MAX_TITLE_LENGTH, 'titleTooLong'),
    notes: limitLength(readText(component, 'description'), MAX_NOTES_LENGTH, 'notesTooLong'),
    tagNames: deduplicateTagNames(
      readCategories(component).map(name => limitLength(name, MAX_TAG_NAME_LENGTH, 'tagTooLong')),
    ),
    destination: readDestination(),
  };
  return { content, truncationReasons: [...reasons] };
}
