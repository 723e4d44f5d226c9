import { incrementAddressSearchCount } from '../../database/repositories/destinationRepository';
import { addressQuerySchema } from '../../domain/destinations/destination';
import { getServiceFailure, type ServiceFailure } from '../../domain/ServiceError';
import type { Candidate } from '../../interfaces/AddressSearch';
import { showAd } from '../ads/showAd';
import type { ServiceContext } from '../ServiceContext';

const SEARCHES_PER_AD = 2;

/**
 * Counts the search, shows an ad on every second one, and resolves once both have ended. A failed
 * request resolves with its cause. An invalid `query` rejects and is not counted.
 */
export async function searchAddress(
  context: Pick<ServiceContext, 'database' | 'addressSearch' | 'adGate' | 'reportError'>,
  query: string,
): Promise<Candidate[] | ServiceFailure> {
  const validQuery = addressQuerySchema.parse(query);
  const searchCount = await incrementAddressSearchCount(context.database);
  const pendingCandidates = context.addressSearch.search(validQuery).catch((error: unknown) => {
    context.reportError(error);
    return getServiceFailure(error);
  });
  if (searchCount % SEARCHES_PER_AD === 0) {
    await showAd(context);
  }
  return pendingCandidates;
}
