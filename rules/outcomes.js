// An Outcome row says what became of one schedule on one date. Its `result` is "played",
// "stopped" (for instant play), "silent", "failed", "missed", "holiday" or "skipped".
import { byId } from "../utils/rows";
import { dateAt, datesAround } from "./calendar";
import {
  closingMinute,
  isSessionOf,
  occurrenceId,
  occurrencesOn,
  reasonNotDue,
} from "./occurrences";

const KEPT_PER_SCHEDULE = 14;
const MERELY_PASSED = ["missed", "holiday", "skipped"];
const LOOK_BACK_DAYS = 8;

export function newOutcome(schedule, date, result, fields) {
  return {
    id: occurrenceId(schedule.id, date),
    scheduleId: schedule.id,
    date,
    startMinute: schedule.startMinute,
    scheduleUpdatedAt: schedule.updatedAt,
    result,
    ranToMinute: null,
    paused: false,
    ...fields,
  };
}

/** The occurrence's Outcome. A start that was edited to a later time is a new occurrence. */
export function outcomeOf({ schedule, date }, outcomes) {
  const outcome = byId(outcomes).get(occurrenceId(schedule.id, date));
  return outcome && schedule.startMinute <= outcome.startMinute ? outcome : undefined;
}

/** Whether a due occurrence still has playing to do, given what has become of it so far. */
export function mayStart(occurrence, outcomes) {
  const outcome = outcomeOf(occurrence, outcomes);
  if (!outcome) return true;
  if (outcome.result === "stopped" || outcome.result === "silent") return false;
  if (outcome.result === "failed") {
    return outcome.scheduleUpdatedAt !== occurrence.schedule.updatedAt;
  }
  return outcome.ranToMinute === null || closingMinute(occurrence.schedule) > outcome.ranToMinute;
}

/**
 * Adds rows, and keeps the last written of each schedule: a wrong clock makes dates no guide. Days
 * that merely passed are counted apart, so that they cannot push out the record of one that played.
 */
export function withOutcomes(outcomes, added) {
  const counts = new Map();
  return [...outcomes.filter(({ id }) => !byId(added).has(id)), ...added]
    .reverse()
    .filter(({ scheduleId, result }) => {
      const group = `${scheduleId} ${MERELY_PASSED.includes(result)}`;
      counts.set(group, (counts.get(group) ?? 0) + 1);
      return counts.get(group) <= KEPT_PER_SCHEDULE;
    })
    .reverse();
}

function endedAfterLastEdit({ schedule, end }) {
  return end > Date.parse(schedule.updatedAt);
}

/** Outcomes for windows that passed with nothing recorded, such as while the phone was off. */
export function unrecordedOutcomes(now, state, offsetAt) {
  const enabled = state.schedules.filter((schedule) => schedule.enabled);
  return datesAround(dateAt(now, offsetAt), -LOOK_BACK_DAYS, 0)
    .flatMap((date) => occurrencesOn(date, enabled, offsetAt))
    .filter((occurrence) => occurrence.end <= now && !outcomeOf(occurrence, state.outcomes))
    .filter(endedAfterLastEdit)
    .map((occurrence) =>
      newOutcome(occurrence.schedule, occurrence.date, reasonNotDue(occurrence, state) ?? "missed"),
    );
}

/**
 * What a card says of an occurrence: the live session's state, an Outcome's result, a reason for
 * not being due, "upcoming", or "passed" when its time went by before the schedule was saved.
 */
export function statusOf(occurrence, state, session, now) {
  if (isSessionOf(occurrence, session)) return session.state;
  const reason = reasonNotDue(occurrence, state);
  if (reason === "off" || reason === "skipped") return reason;
  const outcome = outcomeOf(occurrence, state.outcomes);
  if (occurrence.end > now && mayStart(occurrence, state.outcomes)) return reason ?? "upcoming";
  return outcome?.result ?? reason ?? (endedAfterLastEdit(occurrence) ? "missed" : "passed");
}

/** The result of the schedule's latest occurrence before this one, if that did not play. */
export function lastTimeUnplayed({ schedule, date }, outcomes, session, today) {
  if (session?.scheduleId === schedule.id) return null;
  const latest = outcomes
    .filter((outcome) => outcome.scheduleId === schedule.id && outcome.date <= today)
    .reduce((newest, outcome) => (newest?.date > outcome.date ? newest : outcome), null);
  const played = latest?.result === "played" || latest?.result === "stopped";
  return latest && latest.date < date && !played ? latest.result : null;
}
