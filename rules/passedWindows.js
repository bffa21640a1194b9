// Windows that ended with no session: on a holiday, skipped, or while the phone was off.
// `accountedUntil` is the wall-clock reading up to which they have their outcomes.
import { DAY_MS } from "../constants/time";
import { dateAt, datesAround, wallTime } from "./calendar";
import { occurrencesOn, reasonNotDue } from "./occurrences";
import { newOutcome, outcomeOf, withOutcomes } from "./outcomes";

const FIRST_LOOK_BACK_MS = 8 * DAY_MS;
// More than the outcomes that are kept, even of a weekly schedule.
const MOST_DAYS_BACK = 100;

export function endedAfterLastEdit({ schedule, end }) {
  return end > Date.parse(schedule.updatedAt);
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
  const enabled = state.schedules.filter((schedule) => schedule.enabled);
  const ended = datesAround(today, -daysBack, 0)
    .flatMap((date) => occurrencesOn(date, enabled, offsetAt))
    .filter(({ end }) => end <= now && wallTime(end, offsetAt) > since)
    .filter(endedAfterLastEdit);
  if (ended.length === 0) return null;
  const added = ended
    .filter((occurrence) => !outcomeOf(occurrence, state.outcomes))
    .map((occurrence) =>
      newOutcome(occurrence, reasonNotDue(occurrence, state) ?? "missed", { passed: true }),
    );
  const outcomes = added.length > 0 ? withOutcomes(state.outcomes, added) : state.outcomes;
  return { outcomes, accountedUntil: wallNow };
}
