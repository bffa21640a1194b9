import { addDays } from "../rules/calendar";
import { occurrenceId } from "../rules/occurrences";
import { upsertRow } from "../utils/rows";

const SKIP_DAYS_KEPT = 60;

export function withSkipDay(skipDays, scheduleId, date) {
  const oldest = addDays(date, -SKIP_DAYS_KEPT);
  const recent = skipDays.filter((row) => row.date >= oldest);
  return upsertRow(recent, { id: occurrenceId(scheduleId, date), scheduleId, date });
}

/** Undoes "Stop for today", or a stop for instant play. If the window is still open, it plays. */
export function reopenOccurrence({ store }, scheduleId, date) {
  const id = occurrenceId(scheduleId, date);
  const reopened = (outcome) => ({
    ...outcome,
    result: outcome.result === "stopped" ? "played" : outcome.result,
    paused: false,
  });
  return store.commit(({ skipDays, outcomes }) => ({
    skipDays: skipDays.filter((row) => row.id !== id),
    outcomes: outcomes.map((outcome) => (outcome.id === id ? reopened(outcome) : outcome)),
  }));
}
