import { collectionNamed } from "./collections";
import { valueFault } from "./faults";
import {
  nextSetAsideKey,
  pairsFor,
  readCollection,
  readSifted,
  setAsideKeys,
} from "./successorKeys";

/**
 * Reads and writes collections by name, and knows which of them could not be read whole.
 * `dismissedKeys()` gives the keys whose faults the user has dismissed.
 */
export function createStoredCollections(storedValues, dismissedKeys) {
  const whereaboutsOf = new Map();

  /** Dismissing a fault writes the successor key, so a key with none has failed anew. */
  const isGivenUp = ({ key, isNewest }) => !isNewest && dismissedKeys().includes(key);
  const lostIn = (name) => whereaboutsOf.get(name)?.lost ?? [];

  function isUnread(name) {
    return lostIn(name).some((lost) => lost.failure === "unread" && !isGivenUp(lost));
  }

  function pairsOf(name, value) {
    const { badRows, ...whereabouts } = whereaboutsOf.get(name);
    const pairs = pairsFor(whereabouts, collectionNamed(name), JSON.stringify(value));
    if (badRows.length === 0) return pairs;
    return [...pairs, [nextSetAsideKey(storedValues, name), JSON.stringify(badRows)]];
  }

  return {
    isUnread,
    isLoaded: (name) => whereaboutsOf.has(name),

    /** Whether the collection's emptiness, or a row's absence from it, can be believed. */
    isWhole: (name) =>
      whereaboutsOf.has(name) && !isUnread(name) && !lostIn(name).some(({ isNewest }) => isNewest),

    /** `take` gets `[name, value]` entries, in the very tick in which they come to count as loaded. */
    async read(names, take) {
      const results = await Promise.all(
        names.map((name) => readCollection(storedValues, collectionNamed(name))),
      );
      names.forEach((name, index) => whereaboutsOf.set(name, results[index].whereabouts));
      take(names.map((name, index) => [name, results[index].value]));
    },

    /** Tries the unread values again, and hands `take` each that is back. */
    async readUnread(take) {
      for (const [name, whereabouts] of whereaboutsOf) {
        for (const { key } of whereabouts.lost.filter(({ failure }) => failure === "unread")) {
          const { value, failure, badRows } = await readSifted(
            storedValues,
            key,
            collectionNamed(name),
          );
          if (failure) continue;
          whereabouts.lost = whereabouts.lost.filter((lost) => lost.key !== key);
          whereabouts.mergedKeys = [...whereabouts.mergedKeys, key];
          whereabouts.badRows = [...whereabouts.badRows, ...badRows];
          take([[name, value]]);
        }
      }
    },

    /** Stores `[name, value]` entries in one transaction. */
    async write(entries) {
      const sent = entries.map(([name]) => ({ ...whereaboutsOf.get(name) }));
      await storedValues.write(entries.flatMap(([name, value]) => pairsOf(name, value)));
      entries.forEach(([name], index) => {
        const whereabouts = whereaboutsOf.get(name);
        // A value may have come back while the write was under way.
        const unsent = (field) => whereabouts[field].slice(sent[index][field].length);
        Object.assign(whereabouts, {
          mergedKeys: unsent("mergedKeys"),
          badRows: unsent("badRows"),
        });
        for (const lost of whereabouts.lost) lost.isNewest = false;
      });
    },

    faults() {
      const setAside = [...whereaboutsOf]
        .filter(([, { badRows }]) => badRows.length > 0)
        .map(([name]) => ({ key: nextSetAsideKey(storedValues, name), name }));
      return [
        ...[...whereaboutsOf].flatMap(([name, { lost }]) =>
          lost.filter((one) => !isGivenUp(one)).map((one) => valueFault(one, name)),
        ),
        ...[...setAsideKeys(storedValues), ...setAside]
          .filter(({ key }) => !dismissedKeys().includes(key))
          .map(({ key, name }) => valueFault({ key, failure: "badRows" }, name)),
      ];
    },
  };
}
