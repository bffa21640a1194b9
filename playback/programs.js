// A program is where a session reads its list (see rules/place.js) and keeps its place.
import { placeFields, START_OF_LIST } from "../rules/place";
import { listOf } from "../storage/queries";
import { byId, patchRow } from "../utils/rows";

/** Reads a stored schedule as it is now, edits included. Null once it has been deleted. */
export function scheduleProgram(store, scheduleId) {
  return {
    read() {
      const schedule = byId(store.get().schedules).get(scheduleId);
      return schedule ? listOf(store.get(), schedule) : null;
    },
    write(list) {
      store.update({ schedules: patchRow(store.get().schedules, scheduleId, placeFields(list)) });
    },
  };
}

/** Starts from the top, and keeps its place in memory only. */
export function instantProgram({ trackIds, order, once }) {
  let current = { ...START_OF_LIST, placeRevision: 0, trackIds, order, once };
  return {
    read: () => current,
    write(list) {
      current = list;
    },
  };
}
