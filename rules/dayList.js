import { DAY_MINUTES } from "../constants/time";
import { addDays, dateAt } from "./calendar";
import { closingMinute, occurrencesOn } from "./occurrences";
import { latestOutcomeOn } from "./outcomes";
import { endedAfterLastEdit } from "./passedWindows";

export function crossesMidnight(schedule) {
  return closingMinute(schedule) > DAY_MINUTES;
}

/** A schedule that was made or moved since then had no such window last night. */
function reachedIntoToday(occurrence, outcomes, now) {
  const { schedule, end } = occurrence;
  if (end > now) return true;
  if (!crossesMidnight(schedule)) return false;
  const outcome = latestOutcomeOn(occurrence, outcomes);
  if (outcome) return outcome.startMinute === schedule.startMinute;
  return schedule.enabled && endedAfterLastEdit(occurrence);
}

/** The occurrences that are listed under `date`. Today's begin with last night's. */
export function occurrencesListedOn(date, { schedules, outcomes }, now, offsetAt) {
  const own = occurrencesOn(date, schedules, offsetAt);
  if (date !== dateAt(now, offsetAt)) return own;
  const yesterdays = occurrencesOn(addDays(date, -1), schedules, offsetAt);
  return [...yesterdays.filter((one) => reachedIntoToday(one, outcomes, now)), ...own];
}
