import { normalizeSearchText } from '../search';
import type { DestinationFields } from './destination';

interface AddressParts {
  /** `Yoyogi Park`, or `10, Downing Street` for a building without a name. */
  placeName: string;
  /** `Shibuya, Tokyo, Japan`. Empty for an address of one part. */
  area: string;
}

const PART_SEPARATOR = ', ';
const HOUSE_NUMBER_PATTERN = /^\d[\d/-]*[a-z]?$/i;

/** Splits an address whose parts run from the most specific to the country. */
export function splitAddress(address: string): AddressParts {
  const parts = address.split(PART_SEPARATOR);
  const namePartCount = HOUSE_NUMBER_PATTERN.test(parts[0] ?? '') ? 2 : 1;
  return {
    placeName: parts.slice(0, namePartCount).join(PART_SEPARATOR),
    area: parts.slice(namePartCount).join(PART_SEPARATOR),
  };
}

/** Removes a place name that only repeats `destinationName`. */
export function shortenAddress(address: string, destinationName: string): string {
  const { placeName, area } = splitAddress(address);
  const repeatsName = normalizeSearchText(placeName) === normalizeSearchText(destinationName);
  return repeatsName && area !== '' ? area : address;
}

/** Returns the stored address, or else the typed query. Null if that only repeats the name. */
export function getAddressText({ name, query, address }: DestinationFields): string | null {
  const repeatsName = normalizeSearchText(name).includes(normalizeSearchText(query));
  return address ?? (repeatsName ? null : query);
}
