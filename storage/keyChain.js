// A value that cannot be read is never written over. Its collection moves on to a successor key:
// "Track", then "Track~1", "Track~2". Whatever can be read along that chain is merged.

function generationOf(key) {
  return Number(key.split("~")[1] ?? 0);
}

async function readValue(keyValue, key, collection) {
  try {
    const value = JSON.parse(await keyValue.getItem(key));
    return collection.isValid(value) ? { key, value } : { key, unread: true };
  } catch {
    return { key, unread: true };
  }
}

/**
 * Reads a collection. Besides its `value`, gives the key to write to, the keys that could not be
 * read, and the older keys that were merged in, which the next write must empty.
 */
export async function readChain(keyValue, storedKeys, collection) {
  const keys = storedKeys
    .filter((key) => key === collection.key || key.startsWith(`${collection.key}~`))
    .sort((a, b) => generationOf(a) - generationOf(b));
  const links = await Promise.all(keys.map((key) => readValue(keyValue, key, collection)));
  const read = links.filter((link) => !link.unread);
  const last = links.at(-1);
  const writeKey = last?.unread
    ? `${collection.key}~${generationOf(last.key) + 1}`
    : (last?.key ?? collection.key);
  return {
    value:
      read.length > 0 ? read.map((link) => link.value).reduce(collection.merge) : collection.empty,
    writeKey,
    unreadKeys: links.filter((link) => link.unread).map((link) => link.key),
    mergedKeys: read.map((link) => link.key).filter((key) => key !== writeKey),
    newestUnread: Boolean(last?.unread),
  };
}

/** The key-value pairs that store `text` as the collection's whole value. */
export function pairsFor(chain, collection, text) {
  const emptied = chain.mergedKeys.map((key) => [key, JSON.stringify(collection.empty)]);
  return [[chain.writeKey, text], ...emptied];
}
