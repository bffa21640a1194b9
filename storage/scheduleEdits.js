import { LIMITS } from "../constants/limits";
import { MONDAY_TO_FRIDAY, WEEKDAY_NAMES } from "../constants/time";
import { toIso } from "../rules/calendar";
import { findClash } from "../rules/clashes";
import { lengthProblem, tidyName } from "../rules/names";
import { jumpTo, placeFields, START_OF_LIST, startOver, withTracks } from "../rules/place";
import { formatTimeRange } from "../utils/format";
import { Refusal } from "../utils/Refusal";
import { byId, newId, upsertRow } from "../utils/rows";
import { activeProfiles, drawFor, listOf, nicknameOf, trackIdsOf } from "./queries";

export const START_OVER = "startOver";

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

function editableFields(source) {
  return Object.fromEntries(Object.keys(DEFAULT_FIELDS).map((name) => [name, source[name]]));
}

/**
 * What the editor holds for a schedule, or for a new one. `newPlace` is null to leave the place
 * alone, START_OVER, or the id of the track to play next.
 */
export function draftOf(state, scheduleId) {
  const schedule = byId(state.schedules).get(scheduleId);
  return {
    ...editableFields(schedule ?? DEFAULT_FIELDS),
    id: schedule?.id,
    trackIds: schedule ? trackIdsOf(state, scheduleId) : [],
    newPlace: null,
  };
}

/** The list and place that saving `draft` gives, starting from the `stored` list, if any. */
export function listAfterEdit(stored, draft, draw) {
  const trackIds = [...new Set(draft.trackIds)];
  const before = stored ?? { ...START_OF_LIST, trackIds };
  const list = withTracks({ ...before, order: draft.order }, trackIds, draw);
  if (draft.newPlace === START_OVER) return startOver(list);
  return trackIds.includes(draft.newPlace) ? jumpTo(list, draft.newPlace, draw) : list;
}

function refuseIncomplete(state, draft) {
  const problems = {
    profileId: !byId(activeProfiles(state.profiles)).has(draft.profileId) && "Choose a nickname.",
    name: lengthProblem(draft.name, "name"),
    time: draft.startMinute === draft.endMinute && "The end time must differ from the start time.",
    weekdays: draft.weekdays === 0 && "Choose at least one weekday.",
    trackIds: draft.trackIds.length === 0 && "Add at least one track.",
  };
  const [field, message] = Object.entries(problems).find(([, problem]) => problem) ?? [];
  if (field) throw new Refusal(message, field);
}

function refuseClash(state, schedule, clock) {
  const clash = findClash(schedule, state.schedules);
  if (!clash) return;
  const { other, weekday } = clash;
  const name = other.name ? ` “${other.name}”` : "";
  throw new Refusal(
    `This clashes on ${WEEKDAY_NAMES[weekday]} with ${nicknameOf(state, other.profileId)}'s ` +
      `schedule${name}, ${formatTimeRange(other, clock.uses24Hours())}. Only one can play at a time.`,
    "time",
  );
}

function withEntries(state, scheduleId, trackIds) {
  const others = state.scheduleTracks.filter((entry) => entry.scheduleId !== scheduleId);
  if (others.length + trackIds.length > LIMITS.listEntries) {
    throw new Refusal(
      `All schedules together hold at most ${LIMITS.listEntries} tracks. ` +
        `This one has room for ${LIMITS.listEntries - others.length}.`,
      "trackIds",
    );
  }
  const entries = trackIds.map((trackId, position) => ({
    id: scheduleId + trackId,
    scheduleId,
    trackId,
    position,
  }));
  return [...others, ...entries];
}

/** The editor's Save. Resolves to the schedule's id. */
export async function saveSchedule({ store, device }, draft) {
  const id = draft.id ?? newId(device.random);
  await store.commit((state) => {
    refuseIncomplete(state, draft);
    const stored = byId(state.schedules).get(id);
    if (!stored && state.schedules.length >= LIMITS.schedules) {
      throw new Refusal(`The app holds at most ${LIMITS.schedules} schedules. Delete one first.`);
    }
    const list = listAfterEdit(
      stored && listOf(state, stored),
      draft,
      drawFor(state, device.random),
    );
    const schedule = {
      id,
      ...editableFields(draft),
      name: tidyName(draft.name),
      ...placeFields(list),
      // Tells a playing session that the place was set by hand, even to the same track.
      placeRevision: (stored?.placeRevision ?? 0) + (draft.newPlace ? 1 : 0),
      updatedAt: toIso(device.clock.now()),
    };
    refuseClash(state, schedule, device.clock);
    return {
      schedules: upsertRow(state.schedules, schedule),
      scheduleTracks: withEntries(state, id, list.trackIds),
    };
  });
  return id;
}

export function setScheduleEnabled({ store, device }, id, enabled) {
  return store.commit((state) => {
    const stored = byId(state.schedules).get(id);
    if (!stored) throw new Refusal("That schedule no longer exists.");
    const schedule = { ...stored, enabled, updatedAt: toIso(device.clock.now()) };
    refuseClash(state, schedule, device.clock);
    return { schedules: upsertRow(state.schedules, schedule) };
  });
}

/** The changes that remove the schedules for which `isRemoved` holds, and their rows elsewhere. */
export function withoutSchedules(state, isRemoved) {
  const removed = byId(state.schedules.filter(isRemoved));
  const kept = (rows) => rows.filter(({ scheduleId }) => !removed.has(scheduleId));
  return {
    schedules: state.schedules.filter(({ id }) => !removed.has(id)),
    scheduleTracks: kept(state.scheduleTracks),
    skipDays: kept(state.skipDays),
    outcomes: kept(state.outcomes),
  };
}

export function deleteSchedule({ store }, id) {
  return store.commit((state) => withoutSchedules(state, (schedule) => schedule.id === id));
}
