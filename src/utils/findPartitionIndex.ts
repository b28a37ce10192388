/**
 * Binary search. `items` must hold every item that satisfies `isBefore` ahead
 * of every item that does not. Returns the index of the first that does not.
 */
export function findPartitionIndex<T>(
  items: readonly T[],
  isBefore: (item: T) => boolean,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle] as T)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
