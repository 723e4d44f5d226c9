const UID_SUFFIX = '@wend';

export function formatEventUid(eventId: string): string {
  return eventId + UID_SUFFIX;
}

/** Returns the event id in a UID that Wend wrote, and null for any other UID. */
export function parseEventUid(uid: string): string | null {
  return uid.endsWith(UID_SUFFIX) ? uid.slice(0, -UID_SUFFIX.length) : null;
}
