import { trimEnd } from 'es-toolkit';

import { createErrorParams, textSchema } from '../validation';

const MAX_URL_LENGTH = 200;
const MAX_PORT = 65535;
const HTTPS_PREFIX = 'https://';

// React Native's URL class accepts invalid input, so the URL is matched here.
const HOST_LABEL = '[a-z0-9](?:[a-z0-9-]*[a-z0-9])?';
const BASE_URL_PATTERN = new RegExp(
  `^${HTTPS_PREFIX}${HOST_LABEL}(?:\\.${HOST_LABEL})+(?::([1-9]\\d*))?(?:/[\\w.~%+-]+)*$`,
);
const ORIGIN_PATTERN = /^[^/]*\/\/[^/]*/;
/** The paths that the clients append to a base URL. The group is the URL before such a path. */
const ENDPOINT_URL_PATTERN =
  /^(https:\/\/.+?)\/(?:search(?:\.php)?|routed-(?:car|foot)(?:\/.*)?)$/i;

/** Only the scheme and the host are lower-cased, because a path is case-sensitive. */
function normalizeServerUrl(input: string): string {
  const text = input
    .normalize('NFKC')
    // A Japanese keyboard types these for "." and "-", and NFKC keeps them.
    .replaceAll('。', '.')
    .replaceAll('ー', '-')
    // Keyboards insert spaces around punctuation. A space inside a word stays, and is rejected.
    .split(/([.:/])/)
    .map(part => part.trim())
    .join('');
  const url = text.includes('://') ? text : HTTPS_PREFIX + text;
  return url.replace(ORIGIN_PATTERN, origin => origin.toLowerCase());
}

function isBaseUrl(url: string): boolean {
  const match = BASE_URL_PATTERN.exec(url);
  const port = match?.[1];
  return match !== null && (port === undefined || Number(port) <= MAX_PORT);
}

/**
 * A base URL with an optional port and path, and no trailing slash or endpoint. The scheme must be
 * https, because release builds refuse cleartext traffic.
 */
export const serverUrlSchema = textSchema
  .max(MAX_URL_LENGTH, { ...createErrorParams('serverUrlTooLong'), abort: true })
  .overwrite(normalizeServerUrl)
  .startsWith(HTTPS_PREFIX, { ...createErrorParams('serverUrlNotHttps'), abort: true })
  .overwrite(url => trimEnd(url, '/'))
  .overwrite(url => url.replace(ENDPOINT_URL_PATTERN, '$1'))
  .refine(isBaseUrl, createErrorParams('serverUrlInvalid'));

export function removeUrlScheme(serverUrl: string): string {
  return serverUrl.replace(HTTPS_PREFIX, '');
}
