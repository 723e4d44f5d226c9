import { keepPreviousData } from '@tanstack/react-query';

import { findDestinationSuggestions } from '../../database/repositories/destinationRepository';
import { useDatabaseQuery } from '../useDatabaseQuery';

export function useDestinationSuggestions(text: string) {
  return useDatabaseQuery(
    ['destinationSuggestions', text],
    database => findDestinationSuggestions(database, text),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
}
