import { keepPreviousData } from '@tanstack/react-query';

import { findDestinationSuggestions } from '../database/repositories/destinationRepository';
import { searchAddress } from '../services/destinations/searchAddress';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useDebouncedText } from './useDebouncedText';

export function useDestinationSuggestions(typedText: string) {
  const text = useDebouncedText(typedText);
  return useDatabaseQuery(
    ['destinationSuggestions', text],
    database => findDestinationSuggestions(database, text),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}

/** A mutation, because each search is counted and only the user may repeat one. */
export function useAddressSearch() {
  return useDatabaseMutation(searchAddress);
}
