import type { QueryStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { ErrorState, type ErrorStateProps } from '../ErrorState';
import { LoadingState } from '../LoadingState';
import { Screen } from '../Screen';
import { ScreenHeader, type ScreenHeaderProps } from '../ScreenHeader';
import { SearchField, type SearchFieldProps } from '../SearchField';

export interface SearchScreenProps extends ScreenHeaderProps, Pick<ErrorStateProps, 'onRetry'> {
  /** Null when there is nothing to search. */
  search: SearchFieldProps | null;
  status: QueryStatus;
  /** A list with the props of `useSearchListProps`. It is shown when `status` is `success`. */
  children: ReactNode;
}

/** A screen whose header and search field stay above a scrolling list. */
export function SearchScreen({
  search,
  status,
  onRetry,
  children,
  ...headerProps
}: SearchScreenProps) {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      {search && <SearchField {...search} style={styles.search} />}
      {status === 'pending' && <LoadingState />}
      {status === 'error' && <ErrorState onRetry={onRetry} />}
      {status === 'success' && children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.cardGap },
});
