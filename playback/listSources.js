// A list source is where playback reads its list (see rules/place.js) and keeps its place.
import { START_OF_LIST } from "../rules/place";
import { recordsOfList } from "../storage/collections";
import { listOf, placeChanges } from "../storage/lists";
import { byId } from "../utils/rows";

function inMemory(list) {
  let current = list;
  return {
    read: () => current,
    write(moved) {
      current = moved;
    },
  };
}

/** Starts from the top, and keeps its place in memory only. */
export function instantSource({ trackIds, order, once }) {
  return inMemory({ ...START_OF_LIST, trackIds, order, once });
}

/**
 * A schedule's list as it is now, edits included. A stand-in in memory plays while its place or
 * its tracks cannot be read, so that the real place is not reset, and once it has been deleted.
 */
export function scheduleSource(store, firstScheduleId) {
  let scheduleId = firstScheduleId;
  let standIn = null;
  // The list is asked for many times between changes, twice a second.
  let known = { parts: [] };

  function partsIn(state) {
    const schedule = byId(state.schedules).get(scheduleId);
    const records = schedule ? recordsOfList(schedule.listId).map((name) => state[name]) : [];
    return [schedule, state.scheduleTracks, state.faults, ...records];
  }

  function current() {
    const state = store.get();
    if (known.state === state) return known;
    const parts = partsIn(state);
    if (parts.every((part, index) => part === known.parts[index])) known.state = state;
    else {
      const [schedule] = parts;
      const list = schedule ? listOf(state, schedule) : known.list;
      const isStored =
        schedule &&
        list.trackIds.length > 0 &&
        !store.isUnread(...recordsOfList(schedule.listId).slice(0, 2));
      known = { state, parts, isStored, schedule, list };
    }
    return known;
  }

  return {
    /** Goes on with another schedule that shares the list. */
    follow(id) {
      [scheduleId, known] = [id, { parts: [] }];
    },

    read() {
      const { isStored, list } = current();
      if (isStored) return list;
      standIn ??= inMemory(list);
      return standIn.read();
    },

    write(list) {
      const { isStored, schedule } = current();
      if (isStored) store.stage(placeChanges(store.get(), schedule.listId, list));
      else standIn = inMemory(list);
    },
  };
}
