// The one step through which every change of format goes. It works on values as they were stored,
// before any is held to today's shapes, and its result is stored in one transaction or not at all.
import { mergeRows } from "../collections";
import { NEWER_FORMAT, UNAVAILABLE, valueFault } from "../faults";
import { pairsFor, readCollection, successorOf } from "../successorKeys";

export const FORMAT_VERSION = 2;

// By the format that each starts from. Required on demand, since most starts need none.
const STEPS = { 1: () => require("./fromFormat1").fromFormat1 };

// The version is also in a key's name, which is known even when no value can be read.
const VERSION_KEY = "Format:";

function versionPairs(version) {
  return [
    ["Format", JSON.stringify({ version })],
    [VERSION_KEY + version, "true"],
  ];
}

function anyValueAt(key) {
  const merge = (older, newer) =>
    [older, newer].every(Array.isArray)
      ? mergeRows(older.filter(Boolean), newer.filter(Boolean))
      : newer;
  return { key, empty: key === "Live" ? null : [], sift: (value) => value, merge };
}

/**
 * Resolves to the pairs that `step` would store. It gives values by key, and gets `read(key)`,
 * which resolves to undefined for a lost value. With the `name` of its collection, an unread one
 * holds the migration up.
 */
async function pairsOfStep(step, storedValues, clock) {
  const whereaboutsOf = new Map();
  async function read(key, { name } = {}) {
    const { value, whereabouts } = await readCollection(storedValues, anyValueAt(key));
    const lost = whereabouts.lost.find(({ isNewest }) => isNewest);
    whereaboutsOf.set(key, whereabouts);
    if (name && lost?.failure === "unread") {
      throw Object.assign(new Error(`${key} is unread`), { fault: valueFault(lost, name) });
    }
    return lost && whereabouts.mergedKeys.length === 0 ? undefined : value;
  }
  const values = await step({ read, keys: storedValues.keys(), clock });
  return Object.entries(values).flatMap(([key, value]) => {
    const whereabouts = whereaboutsOf.get(key) ?? { writeKey: key, mergedKeys: [] };
    return value === undefined ? [] : pairsFor(whereabouts, anyValueAt(key), JSON.stringify(value));
  });
}

async function storedVersion(storedValues) {
  const keys = storedValues.keys();
  const named = keys.flatMap((key) => (key.startsWith(VERSION_KEY) ? key.split(":")[1] : []));
  const { value } = keys.includes("Format") ? await storedValues.read("Format") : {};
  return keys.length === 0 ? FORMAT_VERSION : Math.max(1, Number(value?.version) || 1, ...named);
}

/**
 * Brings what is stored to today's format, to be written with the next write. Resolves to
 * `{ hasMigrated }`, or to the `{ fault }` that keeps the store closed.
 */
export async function migrate(storedValues, clock) {
  try {
    await storedValues.listKeys();
  } catch {
    return { fault: UNAVAILABLE };
  }
  const from = await storedVersion(storedValues);
  if (from > FORMAT_VERSION) return { fault: NEWER_FORMAT };
  try {
    for (let version = from; version < FORMAT_VERSION; version += 1) {
      const pairs = await pairsOfStep(STEPS[version](), storedValues, clock);
      storedValues.addToNextWrite([...pairs, ...versionPairs(version + 1)]);
    }
  } catch (error) {
    if (!error.fault) throw error;
    return { fault: error.fault };
  }
  if (storedValues.keys().length === 0) storedValues.addToNextWrite(versionPairs(FORMAT_VERSION));
  return { hasMigrated: from < FORMAT_VERSION };
}

/** Lets a migration go on without a value that stays unread. */
export async function giveUpOldValue(storedValues, key) {
  const { empty } = anyValueAt(key.split("~")[0]);
  await storedValues.write([[successorOf(key), JSON.stringify(empty)]]);
}
