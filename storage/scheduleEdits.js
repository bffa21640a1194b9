import { LIMITS } from "../constants/limits";
import { WEEKDAY_NAMES } from "../constants/time";
import { toIso } from "../rules/calendar";
import { findClash } from "../rules/clashes";
import { lengthProblem, tidyName } from "../rules/names";
import { formatTimeRange } from "../utils/format";
import { Refusal } from "../utils/Refusal";
import { byId, newId, upsertRow } from "../utils/rows";
import { loadLists, moveContext, placeChanges, trackIdsInList, withoutLists } from "./lists";
import { keepingOpenOccurrence } from "./occurrenceEdits";
import { activeProfiles, nicknameOf, sharersOf } from "./queries";
import { editableFields, listAfterEdit, schedulesBehind } from "./scheduleDrafts";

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

/** The changes that give a list its tracks, and forget the `leftIds`. */
function entryChanges(state, listId, trackIds, leftIds) {
  if (leftIds.length === 0 && trackIds.join() === trackIdsInList(state, listId).join()) return {};
  const changes = withoutLists(state, leftIds);
  const others = changes.scheduleTracks.filter((entry) => entry.listId !== listId);
  if (others.length + trackIds.length > LIMITS.listEntries) {
    throw new Refusal(
      `All schedules together hold at most ${LIMITS.listEntries} tracks. ` +
        `This one has room for ${LIMITS.listEntries - others.length}.`,
      "trackIds",
    );
  }
  const entries = trackIds.map((trackId, position) => ({
    id: listId + trackId,
    listId,
    trackId,
    position,
  }));
  return { ...changes, scheduleTracks: [...others, ...entries] };
}

/** The editor's Save. Resolves to the schedule's id. */
export async function saveSchedule({ store, device }, draft) {
  const { clock, random } = device;
  const [id, newListId, now] = [draft.id ?? newId(random), newId(random), clock.now()];
  const behind = Object.values(schedulesBehind(store.get(), draft));
  await loadLists(store, newListId, ...behind.map((schedule) => schedule?.listId));
  await store.commit((state) => {
    refuseIncomplete(state, draft);
    const { stored, partner } = schedulesBehind(state, draft);
    if (!stored && state.schedules.length >= LIMITS.schedules) {
      throw new Refusal(`The app holds at most ${LIMITS.schedules} schedules. Delete one first.`);
    }
    const ownListId = stored && sharersOf(state, stored).length === 0 ? stored.listId : null;
    const listId = partner?.listId ?? ownListId ?? newListId;
    const list = listAfterEdit(state, draft, moveContext(state, now, random));
    const name = tidyName(draft.name);
    const schedule = { id, ...editableFields(draft), name, listId, updatedAt: toIso(now) };
    refuseClash(state, schedule, clock);
    return {
      schedules: upsertRow(state.schedules, schedule).map((row) =>
        row.listId === listId ? { ...row, order: draft.order } : row,
      ),
      ...entryChanges(
        state,
        listId,
        list.trackIds,
        ownListId && ownListId !== listId ? [ownListId] : [],
      ),
      ...placeChanges(state, listId, list),
      ...(stored && keepingOpenOccurrence(state, [stored, schedule], now, clock.offsetAt)),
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

/**
 * Removes the schedules for which `isRemoved` holds, with their rows elsewhere and the lists that
 * no other schedule shares. `alsoChange(state)` gives changes to store along with that.
 */
export async function removeSchedules(store, isRemoved, alsoChange = () => ({})) {
  await loadLists(
    store,
    ...store
      .get()
      .schedules.filter(isRemoved)
      .map(({ listId }) => listId),
  );
  await store.commit((state) => {
    const removed = state.schedules.filter(isRemoved);
    const schedules = state.schedules.filter((schedule) => !isRemoved(schedule));
    const kept = (rows) => rows.filter(({ scheduleId }) => !byId(removed).has(scheduleId));
    const leftIds = removed
      .map(({ listId }) => listId)
      .filter((listId) => !schedules.some((schedule) => schedule.listId === listId));
    return {
      schedules,
      skipDays: kept(state.skipDays),
      outcomes: kept(state.outcomes),
      ...withoutLists(state, leftIds),
      ...alsoChange(state),
    };
  });
}

export function deleteSchedule({ store }, id) {
  return removeSchedules(store, (schedule) => schedule.id === id);
}
