import mitt from "mitt";
import { Refusal } from "../utils/Refusal";
import { createSerialQueue } from "../utils/serial";
import { readablePart, refuseUnreadable } from "./admission";
import { collectionNamed, CORE } from "./collections";
import { UNAVAILABLE, UNSAVED } from "./faults";
import { giveUpOldValue, migrate } from "./migrations/migrate";
import { createStoredCollections } from "./storedCollections";
import { createStoredValues } from "./storedValues";

const CORE_NAMES = Object.keys(CORE);

/**
 * The collections in memory, as one immutable state, kept in step with `keyValue`. Reads never
 * queue behind writes. Emits "change" for every new state, and "edit" when a user's change was
 * stored or an unread value came back.
 */
export function createStore(keyValue, clock) {
  const events = mitt();
  const [enqueueRead, enqueueWrite] = [createSerialQueue(), createSerialQueue()];
  const storedValues = createStoredValues(keyValue);
  const stored = createStoredCollections(storedValues, () => state.settings.dismissedKeys ?? []);
  const unwritten = new Set();
  let state = {
    ...Object.fromEntries(CORE_NAMES.map((name) => [name, CORE[name].empty])),
    faults: [],
  };
  let closedBy = UNAVAILABLE;
  let writing = "done";
  let isSaveQueued = false;

  const valuesOf = (names) => Object.fromEntries(names.map((name) => [name, state[name]]));

  function publish(changes) {
    state = { ...state, ...changes };
    events.emit("change");
  }

  function publishFaults() {
    const faults = closedBy
      ? [closedBy]
      : [...stored.faults(), ...(writing === "failed" ? [UNSAVED] : [])];
    const ids = (list) => list.map(({ id }) => id).join();
    if (ids(faults) !== ids(state.faults)) publish({ faults });
  }

  /** What was changed before its collection was read goes on top. */
  function takeRead(entries) {
    const merged = entries.map(([name, value]) => {
      const { merge, empty } = collectionNamed(name);
      return [name, [undefined, empty].includes(state[name]) ? value : merge(value, state[name])];
    });
    publish(Object.fromEntries(merged));
  }

  async function load(...names) {
    if (names.every(stored.isLoaded)) return;
    await enqueueRead(async () => {
      const lacking = names.filter((name) => !stored.isLoaded(name));
      if (closedBy) takeRead(lacking.map((name) => [name, collectionNamed(name).empty]));
      else await stored.read(lacking, takeRead);
      publishFaults();
    });
  }

  /** A collection can be changed before it is read, but not written. Ask in the very tick of the write. */
  const hasUnloadedChanges = () => ![...unwritten].every(stored.isLoaded);

  async function open() {
    if (closedBy) {
      const { fault, hasMigrated } = await migrate(storedValues, clock);
      if (!fault) await stored.read(CORE_NAMES, takeRead);
      closedBy = fault;
      if (hasMigrated) update({ settings: state.settings });
      if (!fault) events.emit("edit");
    } else {
      await stored.readUnread((entries) => {
        takeRead(entries);
        events.emit("edit");
      });
    }
    publishFaults();
  }

  function refuseIfUnread(...names) {
    if (closedBy) throw new Refusal(`Not saved. ${closedBy.title}. ${closedBy.message}`);
    // Settings merge field by field, so one can be set without the rest.
    const name = names.find((one) => one !== "settings" && stored.isUnread(one));
    if (!name) return;
    const { label } = collectionNamed(name);
    throw new Refusal(
      `Not saved: the app can't read your ${label} just now. See the notice on Home.`,
    );
  }

  /** Stores `changes`, and with them the unwritten collections in `pending`, in one transaction. */
  async function write(changes, pending = [...unwritten]) {
    const values = { ...valuesOf(pending), ...changes };
    for (const name of pending) unwritten.delete(name);
    try {
      await stored.write(Object.entries(values));
    } catch (error) {
      for (const name of pending) unwritten.add(name);
      throw error;
    }
  }

  async function writeUnwritten(isDue) {
    if (closedBy || ![...unwritten].some(isDue)) return;
    if (writing === "done") writing = "underWay";
    try {
      while (hasUnloadedChanges()) await load(...unwritten);
      await write({}, [...unwritten].filter(isDue));
      writing = "done";
    } catch {
      writing = "failed";
    }
    publishFaults();
  }

  function save() {
    if (isSaveQueued) return;
    isSaveQueued = true;
    enqueueWrite(() => {
      isSaveQueued = false;
      return writeUnwritten((name) => !collectionNamed(name).waitsForQuiet);
    });
  }

  function stage(changes) {
    const readable = {};
    for (const name in changes) {
      readable[name] = readablePart(name, changes[name], state[name]);
      unwritten.add(name);
    }
    publish(readable);
  }

  function update(changes) {
    stage(changes);
    save();
  }

  /** An edit must draw no conclusion from a collection that it has not seen. */
  function changesBy(change) {
    const guarded = new Proxy(state, { get: (all, name) => refuseIfUnread(name) ?? all[name] });
    const changes = change(guarded);
    refuseIfUnread(...Object.keys(changes));
    return changes;
  }

  function commitUnguarded(change) {
    return enqueueWrite(async () => {
      refuseIfUnread();
      while (hasUnloadedChanges()) await load(...unwritten);
      const [before, changes] = [state, change()];
      for (const name in changes) refuseUnreadable(name, changes[name], before[name]);
      await write(changes);
      // The engine may have moved a place while the write was under way.
      const names = Object.keys(changes);
      if (names.every((name) => state[name] === before[name])) publish(changes);
      else update({ ...valuesOf(names), ...change() });
      writing = "done";
      publishFaults();
      events.emit("edit");
    });
  }

  return {
    events,
    get: () => state,

    /** Reads the core collections; called again, it tries whatever could not be read before. */
    open: () => enqueueRead(open),

    /** Brings collections that are read on demand into the state. */
    load,
    isLoaded: (...names) => names.every(stored.isLoaded),

    /** False while these collections may hold something that the store cannot see. */
    isWhole: (...names) => !closedBy && names.every(stored.isWhole),
    isUnread: (...names) => names.some(stored.isUnread),

    /** For work that must not begin while one of these collections could not be read. */
    refuseIfUnread,

    /** For edits: `change(state)` is shown only once it is stored. Rejects with a Refusal. */
    commit: (change) => commitUnguarded(() => changesBy(change)),

    /** For the engine: takes effect at once and is written behind, so a slow or full disk is not heard. */
    update,

    /** As `update`, but written only with the next `save` or other write. */
    stage,
    save,

    /** Resolves when everything so far was written, or was tried and failed. */
    settled: () => enqueueWrite(() => writeUnwritten(() => true)),

    /** "saved", "saving" or "failing". */
    saveState() {
      if (closedBy || (unwritten.size === 0 && writing === "done")) return "saved";
      return writing === "failed" ? "failing" : "saving";
    },

    /** Hides a fault about one value. Its collection goes on without that value, which is kept. */
    async dismissFault({ key, name }) {
      if (closedBy) return giveUpOldValue(storedValues, key).then(() => enqueueRead(open));
      await load(name);
      const dismissedKeys = () => [...(state.settings.dismissedKeys ?? []), key];
      return commitUnguarded(() => ({
        [name]: state[name],
        settings: { ...state.settings, dismissedKeys: dismissedKeys() },
      }));
    },
  };
}
