import { useCallback, useMemo, useState } from 'react';

/** The selection omits an event that an edit has removed from `matchingIds`. */
export function useEventSelection(matchingIds: readonly string[] | undefined) {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string>>(new Set());
  const selectedIds = useMemo(
    () => matchingIds?.filter(id => checkedIds.has(id)) ?? [],
    [matchingIds, checkedIds],
  );

  const toggleEvent = useCallback((eventId: string) => {
    setCheckedIds(previousIds => {
      const nextIds = new Set(previousIds);
      if (nextIds.has(eventId)) {
        nextIds.delete(eventId);
      } else {
        nextIds.add(eventId);
      }
      return nextIds;
    });
  }, []);

  const isAllSelected = selectedIds.length > 0 && selectedIds.length === matchingIds?.length;
  const toggleAll = () => setCheckedIds(new Set(isAllSelected ? [] : matchingIds));

  return { checkedIds, selectedIds, isAllSelected, toggleEvent, toggleAll };
}
