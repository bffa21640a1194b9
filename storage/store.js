import mitt from "mitt";
import { LIMITS } from "../constants/limits";
import { Refusal } from "../utils/Refusal";
import { createSerialQueue } from "../utils/serial";
import { collectionNamed, CORE, FORMAT_VERSION } from "./collections";
import { NEWER_FORMAT, UNAVAILABLE, UNSAVED, unreadFault } from "./faults";
import { pairsFor, readChain } from "./keyChain";

const NEEDED_TO_PLAY = ["tracks", "schedules", "scheduleTracks"];

function emptyCore() {
  return Object.fromEntries(Object.entries(CORE).map(([name, { empty }]) => [name, empty]));
}

function serialise(name, value) {
  const text = JSON.stringify(value);
  const mayBeTooLarge = text.length * 3 > LIMITS.valueBytes;
  if (mayBeTooLarge && new TextEncoder().encode(text).length > LIMITS.valueBytes) {
    const { label } = collectionNamed(name);
    throw new Refusal(`Not saved: the ${label} would pass the limit of 1.9 MB. Remove some first.`);
  }
  return text;
}

/**
 * The collections in memory, as one immutable state, kept in step with `keyValue`.
 * Emits "change" for every new state, and "edit" after a user's change was stored.
 */
export function createStore(keyValue) {
  const events = mitt();
  const enqueue = createSerialQueue();
  const chains = new Map();
  const unwritten = new Set();
  let state = { ...emptyCore(), faults: [] };
  let storedKeys = [];
  let closedBy = UNAVAILABLE;
  let writeFailed = false;
  let flushQueued = false;

  function publish(changes) {
    state = { ...state, ...changes };
    events.emit("change");
  }

  function publishFaults() {
    const unread = [...chains].flatMap(([name, chain]) =>
      chain.unreadKeys.map((key) => unreadFault(key, collectionNamed(name).label)),
    );
    const faults = closedBy ? [closedBy] : [...unread, ...(writeFailed ? [UNSAVED] : [])];
    const ids = (list) => list.map(({ id }) => id).join();
    if (ids(faults) !== ids(state.faults)) publish({ faults });
  }

  async function read(names) {
    const changes = {};
    await Promise.all(
      names.map(async (name) => {
        const collection = collectionNamed(name);
        const { value, ...chain } = await readChain(keyValue, storedKeys, collection);
        if (chains.has(name) && chains.get(name).unreadKeys.length <= chain.unreadKeys.length)
          return;
        chains.set(name, chain);
        changes[name] = value;
      }),
    );
    for (const name of Object.keys(changes).filter((changed) => unwritten.has(changed))) {
      changes[name] = collectionNamed(name).merge(changes[name], state[name]);
    }
    return changes;
  }

  async function readWhatIsLacking() {
    const lacking = [...new Set([...Object.keys(CORE), ...Object.keys(state)])].filter(
      (name) => name !== "faults" && chains.get(name)?.unreadKeys.length !== 0,
    );
    if (lacking.length === 0 || closedBy === NEWER_FORMAT) return;
    try {
      storedKeys = await keyValue.getAllKeys();
    } catch {
      return;
    }
    const changes = await read(lacking);
    closedBy = changes.format?.version > FORMAT_VERSION ? NEWER_FORMAT : null;
    if (!closedBy) publish(changes);
  }

  /** Stores `changes` and everything still unwritten in one transaction. */
  async function write(changes) {
    if (closedBy) throw new Refusal(`Not saved. ${closedBy.message}`);
    const pending = [...unwritten];
    const values = {
      ...Object.fromEntries(pending.map((name) => [name, state[name]])),
      ...changes,
    };
    if (!state.format) values.format = { version: FORMAT_VERSION };
    const pairs = Object.entries(values).flatMap(([name, value]) =>
      pairsFor(chains.get(name), collectionNamed(name), serialise(name, value)),
    );
    unwritten.clear();
    try {
      await keyValue.multiSet(pairs);
    } catch (error) {
      for (const name of pending) unwritten.add(name);
      throw new Refusal(`Not saved: the phone's storage may be full (${error.message}).`);
    }
    for (const name of Object.keys(values)) {
      Object.assign(chains.get(name), { mergedKeys: [], newestUnread: false });
    }
    if (values.format) publish({ format: values.format });
    writeFailed = false;
  }

  async function flush() {
    flushQueued = false;
    if (unwritten.size === 0) return;
    await write({}).catch(() => {
      writeFailed = true;
    });
    publishFaults();
  }

  /** For the engine: takes effect at once and is written behind, so a slow or full disk is not heard. */
  function update(changes) {
    for (const name of Object.keys(changes)) unwritten.add(name);
    publish(changes);
    if (!flushQueued) enqueue(flush);
    flushQueued = true;
  }

  /** For edits: `change(state)` is shown only once it is stored. Rejects with a Refusal. */
  function commit(change) {
    return enqueue(async () => {
      const before = state;
      const changes = change(before);
      await write(changes);
      // The engine may have moved a place while the write was under way.
      const overtaken = Object.keys(changes).some((name) => state[name] !== before[name]);
      if (overtaken) update(change(state));
      else publish(changes);
      publishFaults();
      events.emit("edit");
    });
  }

  return {
    events,
    get: () => state,
    update,
    commit,

    /** Reads the core collections; called again, it tries whatever could not be read before. */
    open: () => enqueue(() => readWhatIsLacking().then(publishFaults)),

    /** Brings a month of history or the crash log into the state. */
    async load(name) {
      if (name in state) return;
      await enqueue(async () => {
        if (name in state) return;
        publish(closedBy ? { [name]: collectionNamed(name).empty } : await read([name]));
        publishFaults();
      });
    },

    /** Resolves when everything so far was written, or was tried and failed. */
    settled: () => enqueue(flush),

    /** For work that must not begin while one of these collections could not be read. */
    refuseIfUnread(...names) {
      const unread = names.find((name) => closedBy || chains.get(name).newestUnread);
      if (!unread) return;
      throw new Refusal(`Not saved: your ${collectionNamed(unread).label} could not be read.`);
    },

    /** False while schedules may exist that the store cannot see. */
    seesAllSchedules: () =>
      !closedBy && NEEDED_TO_PLAY.every((name) => !chains.get(name).newestUnread),
  };
}
