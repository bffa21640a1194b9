// A value that cannot be read is never written over. Its collection moves on to a successor key:
// "Track", then "Track~1", "Track~2". Whatever can be read under those keys is merged.
//
// A collection's `whereabouts` are the `writeKey`, the `lost` values as `{ key, failure, isNewest }`,
// the `mergedKeys` that the next write empties, and the `badRows` that it sets aside.

const SET_ASIDE = "SetAside:";

function generationOf(key) {
  return Number(key.split("~")[1] ?? 0);
}

export function successorOf(key) {
  return `${key.split("~")[0]}~${generationOf(key) + 1}`;
}

/** Resolves to `{ key, value, badRows }`, or to `{ key, failure }`. */
export async function readSifted(storedValues, key, collection) {
  const { value, failure } = await storedValues.read(key);
  const sound = failure ? undefined : collection.sift(value);
  if (sound === undefined) return { key, failure: failure ?? "damaged" };
  const kept = new Set(sound === value ? [] : sound);
  return {
    key,
    value: sound,
    badRows: sound === value ? [] : value.filter((row) => !kept.has(row)),
  };
}

/** Resolves to `{ value, whereabouts }`. */
export async function readCollection(storedValues, collection) {
  const keys = storedValues
    .keys()
    .filter((key) => key === collection.key || key.startsWith(`${collection.key}~`))
    .sort((a, b) => generationOf(a) - generationOf(b));
  const results = await Promise.all(keys.map((key) => readSifted(storedValues, key, collection)));
  const read = results.filter(({ failure }) => !failure);
  const newest = results.at(-1);
  const writeKey = newest?.failure ? successorOf(newest.key) : (newest?.key ?? collection.key);
  const values = read.map(({ value }) => value);
  return {
    value: values.length > 0 ? values.reduce(collection.merge) : collection.empty,
    whereabouts: {
      writeKey,
      lost: results
        .filter(({ failure }) => failure)
        .map((lost) => ({ ...lost, isNewest: lost === newest })),
      mergedKeys: read.map(({ key }) => key).filter((key) => key !== writeKey),
      badRows: read.flatMap(({ badRows }) => badRows),
    },
  };
}

/** Each `{ key, name }` under which a collection's bad rows are kept. */
export function setAsideKeys(storedValues) {
  return storedValues
    .keys()
    .filter((key) => key.startsWith(SET_ASIDE))
    .map((key) => ({ key, name: key.slice(SET_ASIDE.length).split("#")[0] }));
}

export function nextSetAsideKey(storedValues, name) {
  const count = setAsideKeys(storedValues).filter((kept) => kept.name === name).length;
  return `${SET_ASIDE}${name}#${count + 1}`;
}

/** The key-value pairs that store `text` as the collection's whole value. */
export function pairsFor({ writeKey, mergedKeys }, collection, text) {
  return [[writeKey, text], ...mergedKeys.map((key) => [key, JSON.stringify(collection.empty)])];
}
