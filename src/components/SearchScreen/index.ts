export { SearchScreen, type SearchScreenProps } from './SearchScreen';
export { useSearchListProps } from './useSearchListProps';
