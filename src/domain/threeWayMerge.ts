import { isEqual } from 'es-toolkit';

export interface Edit<Value> {
  before: Value;
  after: Value;
}

export function selectField<Value, Field extends keyof Value>(
  edit: Edit<Value>,
  field: Field,
): Edit<Value[Field]> {
  return { before: edit.before[field], after: edit.after[field] };
}

/** Returns `edit.after` if the edit changed the value, and `target` otherwise. */
export function mergeValue<Value>(target: Value, edit: Edit<Value>): Value {
  return isEqual(edit.before, edit.after) ? target : edit.after;
}

/** Numbers repeated keys, because a list can hold an item twice, as a round trip does. */
function indexByKey<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const countsByKey = new Map<string, number>();
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const key = getKey(item);
    const count = (countsByKey.get(key) ?? 0) + 1;
    countsByKey.set(key, count);
    itemsByKey.set(`${count}:${key}`, item);
  }
  return itemsByKey;
}

/**
 * Repeats the additions, removals and reordering of `edit` on `target`. Items that only `target`
 * has are kept, after the others.
 */
export function mergeLists<Item>(
  target: Item[],
  edit: Edit<readonly Item[]>,
  getKey: (item: Item) => string,
): Item[] {
  const beforeItems = indexByKey(edit.before, getKey);
  const afterItems = indexByKey(edit.after, getKey);
  if (isEqual([...beforeItems.keys()], [...afterItems.keys()])) {
    return target;
  }
  const targetItems = indexByKey(target, getKey);
  const editedItems = [...afterItems]
    .filter(([key]) => targetItems.has(key) || !beforeItems.has(key))
    .map(([key, item]) => targetItems.get(key) ?? item);
  const targetOnlyItems = [...targetItems]
    .filter(([key]) => !beforeItems.has(key) && !afterItems.has(key))
    .map(([, item]) => item);
  return [...editedItems, ...targetOnlyItems];
}
