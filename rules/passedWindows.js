// Windows that ended with no session: on a holiday, skipped, or while the phone was off.
// `accountedUntil` is the wall-clock reading up to which they have their outcomes.
import { DAY_MS } from "../constants/time";
import { dateAt, datesAround, wallTime } from "./calendar";
import { closingMinute, occurrencesOn, reasonNotDue } from "./occurrences";
import { newOutcome, outcomeOf, withOutcomes } from "./outcomes";

const FIRST_LOOK_BACK_MS = 8 * DAY_MS;
// More than the outcomes that are kept, even of a weekly schedule.
const MOST_DAYS_BACK = 100;

export function endedAfterLastEdit({ schedule, end }) {
  return end > Date.parse(schedule.updatedAt);
}

/** The Outcome to write for an occurrence that has ended, if it needs one. */
function closingRow(occurrence, state) {
  const outcome = outcomeOf(occurrence, state.outcomes);
  if (outcome) {
    // It was silent at its end, and must not play again if the clock is set back.
    const isUnclosed = !outcome.passed && !outcome.ranToMinute;
    return isUnclosed ? { ...outcome, ranToMinute: closingMinute(occurrence.schedule) } : null;
  }
  const reason = reasonNotDue(occurrence, state);
  const wasDue = reason !== "off" && endedAfterLastEdit(occurrence);
  return wasDue ? newOutcome(occurrence, reason ?? "missed", { passed: true }) : null;
}

/** The `{ outcomes, accountedUntil }` with every window that has ended in them. Null if none has. */
export function withPassedWindows(now, state, accountedUntil, offsetAt) {
  const [today, wallNow] = [dateAt(now, offsetAt), wallTime(now, offsetAt)];
  if (accountedUntil > wallNow) {
    // The clock was set back, so the days after today have not passed after all.
    const outcomes = state.outcomes.filter(({ passed, date }) => !passed || date <= today);
    return { outcomes, accountedUntil: wallNow };
  }
  const since = accountedUntil ?? wallNow - FIRST_LOOK_BACK_MS;
  const daysBack = Math.min(Math.ceil((wallNow - since) / DAY_MS) + 2, MOST_DAYS_BACK);
  const ended = datesAround(today, -daysBack, 0)
    .flatMap((date) => occurrencesOn(date, state.schedules, offsetAt))
    .filter(({ end }) => end <= now && wallTime(end, offsetAt) > since);
  if (ended.length === 0) return null;
  const changed = ended.flatMap((occurrence) => closingRow(occurrence, state) ?? []);
  const outcomes = changed.length > 0 ? withOutcomes(state.outcomes, changed) : state.outcomes;
  return { outcomes, accountedUntil: wallNow };
}
