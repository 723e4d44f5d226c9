import uuid from 'react-native-uuid';

/**
 * The ids of one launch share this random prefix, so they are adjacent in every index. A save of
 * many rows then writes a few index pages, instead of one page for each row.
 */
const LAUNCH_PREFIX = uuid.v4().slice(0, 8);

/** Returns a version 4 UUID with 90 random bits after `LAUNCH_PREFIX`. */
export function createId(): string {
  return LAUNCH_PREFIX + uuid.v4().slice(LAUNCH_PREFIX.length);
}
