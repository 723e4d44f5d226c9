import { searchAddress } from '../../services/destinations/searchAddress';
import { useDatabaseMutation } from '../useDatabaseMutation';

/** A mutation, because each search is counted and only the user may repeat one. */
export function useAddressSearch() {
  return useDatabaseMutation(searchAddress);
}
