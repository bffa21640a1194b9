// What the screens say of occurrences and their outcomes.
import { bucketsBy } from "../utils/buckets";
import { perCollection } from "../utils/rows";
import { occurrenceId, reasonNotDue } from "./occurrences";
import { latestOutcomeOn, mayStart, outcomeOf } from "./outcomes";
import { endedAfterLastEdit } from "./passedWindows";

const OUTCOMES_SHOWN = 7;
const PHONE_CAUSES = ["closed", "blocked", "files"];

const bySchedule = perCollection((outcomes) => bucketsBy(outcomes, (row) => row.scheduleId));

/** `nowPlaying` is the engine's, and may be null. */
export function isPlayingNow({ schedule, date }, nowPlaying) {
  return nowPlaying?.occurrenceId === occurrenceId(schedule.id, date);
}

/**
 * What a card says of an occurrence: the state of its playing, an Outcome's result, a reason for
 * not being due, "stopped" (for instant play), "upcoming", or "passed" when its time went by
 * before the schedule was saved.
 */
export function cardStatusOf(occurrence, state, nowPlaying, now) {
  if (isPlayingNow(occurrence, nowPlaying)) return nowPlaying.state;
  const reason = reasonNotDue(occurrence, state);
  if (occurrence.end <= now) {
    const unrecorded = reason ?? (endedAfterLastEdit(occurrence) ? "missed" : "passed");
    return latestOutcomeOn(occurrence, state.outcomes)?.result ?? unrecorded;
  }
  const outcome = outcomeOf(occurrence, state.outcomes);
  if (reason) return reason;
  if (outcome?.stopped) return "stopped";
  if (!mayStart(occurrence, state.outcomes)) return outcome.result;
  return outcome?.failedAt ? "failed" : "upcoming";
}

/** Newest first. A window that is playing again has no outcome yet. */
function pastOutcomes(outcomes, nowPlaying, today) {
  return outcomes
    .filter(({ id, date }) => date <= today && id !== nowPlaying?.outcomeId)
    .sort((a, b) => Date.parse(b.date) - Date.parse(a.date) || b.startMinute - a.startMinute);
}

/** A schedule's last seven outcomes, newest first. */
export function recentOutcomes(scheduleId, outcomes, nowPlaying, today) {
  const own = bySchedule(outcomes).get(scheduleId) ?? [];
  return pastOutcomes(own, nowPlaying, today).slice(0, OUTCOMES_SHOWN);
}

/** Windows that were missed, failed or cut short by the phone, and that the parent has not seen. */
export function unseenTrouble(outcomes, nowPlaying, today) {
  const unseen = outcomes.filter(
    ({ result, cause, seen }) =>
      !seen && (result === "missed" || result === "failed" || PHONE_CAUSES.includes(cause)),
  );
  return pastOutcomes(unseen, nowPlaying, today);
}
