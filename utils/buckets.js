/** A Map from each key to its items, both in the order given. Hermes has no `Map.groupBy`. */
export function bucketsBy(items, keyOf) {
  const buckets = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (buckets.has(key)) buckets.get(key).push(item);
    else buckets.set(key, [item]);
  }
  return buckets;
}
