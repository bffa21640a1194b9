// A draft is what the editor holds: a schedule's fields, its `trackIds`, the id of a schedule
// that it `sharesWith` or null, and the `placeMoves` (see rules/moves.js) to make on saving.
import { EVERY_DAY, MONDAY_TO_FRIDAY } from "../constants/time";
import { weekdayBit } from "../rules/calendar";
import { movePlace } from "../rules/moves";
import { isRandom, spotOf, START_OF_LIST } from "../rules/place";
import { byId } from "../utils/rows";
import { listOf, trackIdsInList } from "./lists";
import { sharersOf, trackIdsOf } from "./queries";

const DEFAULT_FIELDS = {
  profileId: null,
  name: "",
  startMinute: 7 * 60,
  endMinute: 7 * 60 + 20,
  weekdays: MONDAY_TO_FRIDAY,
  skipHolidays: false,
  order: "sequential",
  playInSilent: true,
  enabled: true,
};

export function editableFields(source) {
  return Object.fromEntries(Object.keys(DEFAULT_FIELDS).map((name) => [name, source[name]]));
}

/** The draft of a stored schedule, or of a new one. */
export function draftOf(state, scheduleId) {
  const schedule = byId(state.schedules).get(scheduleId);
  return {
    ...editableFields(schedule ?? DEFAULT_FIELDS),
    id: schedule?.id,
    trackIds: schedule ? trackIdsOf(state, scheduleId) : [],
    sharesWith: (schedule && sharersOf(state, schedule)[0]?.id) ?? null,
    placeMoves: [],
  };
}

/** A new schedule that plays on `date`, if one is given. */
export function draftForDate(state, date) {
  const draft = draftOf(state);
  return !date || draft.weekdays & weekdayBit(date)
    ? draft
    : { ...draft, weekdays: weekdayBit(date) };
}

/** A new schedule that shares a stored one's list, on the days that the list does not play yet. */
export function draftForAnotherTime(state, scheduleId) {
  const schedule = byId(state.schedules).get(scheduleId);
  const freeDays = sharersOf(state, schedule).reduce(
    (days, { weekdays }) => days & ~weekdays,
    EVERY_DAY & ~schedule.weekdays,
  );
  return {
    ...draftOf(state, scheduleId),
    id: undefined,
    sharesWith: scheduleId,
    weekdays: freeDays || schedule.weekdays,
    enabled: true,
  };
}

/** Another schedule with the draft's nickname and tracks, whose place it could share. */
export function sharingOffer(state, draft) {
  const wanted = new Set(draft.trackIds);
  return state.schedules.find(({ id, profileId, listId }) => {
    if (id === draft.id || profileId !== draft.profileId) return false;
    const trackIds = trackIdsInList(state, listId);
    return (
      wanted.size > 0 && trackIds.length === wanted.size && trackIds.every((one) => wanted.has(one))
    );
  });
}

/**
 * `{ stored, partner, source }`: the draft's stored schedule, the one it will share with, and the
 * one whose place it starts from. Only schedules of one nickname share; any other takes a copy.
 */
export function schedulesBehind(state, draft) {
  const [stored, named] = [draft.id, draft.sharesWith].map((id) => byId(state.schedules).get(id));
  const partner = named?.profileId === draft.profileId ? named : undefined;
  return { stored, partner, source: partner ?? stored ?? named };
}

/** The list and place that saving `draft` gives. The lists of `schedulesBehind` must be loaded. */
export function listAfterEdit(state, draft, context) {
  const { stored, source } = schedulesBehind(state, draft);
  const trackIds = [...new Set(draft.trackIds)];
  const before = source
    ? listOf(state, source, trackIds)
    : { ...START_OF_LIST, trackIds, order: draft.order };
  const left = stored && stored.listId !== source.listId && listOf(state, stored);
  const moves = [
    { type: "fit", trackIds },
    { type: "switchOrder", order: draft.order },
    ...(left?.begun && !isRandom(left) && left.trackIds.length > 0
      ? [{ type: "join", spot: spotOf(left) }]
      : []),
    ...draft.placeMoves,
  ];
  return moves.reduce((list, move) => movePlace(list, move, context), before);
}
