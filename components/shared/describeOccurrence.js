import { STATUSES } from "../../constants/statuses";
import { addDays } from "../../rules/calendar";
import { crossesMidnight } from "../../rules/dayList";
import { latestOutcomeOn } from "../../rules/outcomes";
import { formatDate } from "../../utils/format";
import { describeOutcome } from "./describeOutcome";

const EXPLAINED_STATUSES = ["partly", "stopped", "missed"];

/** Only a window that crosses midnight can be taken for another day's. */
function datesOf({ schedule, date }, today) {
  const start = formatDate(date, "ddd D MMM");
  if (date < today) return `Last night, ${start}`;
  if (!crossesMidnight(schedule)) return null;
  return `${start}, into ${formatDate(addDays(date, 1), "dddd")}`;
}

/** A card's words for an occurrence with this `status`: its `pill`, `dates` and `explanation`. */
export function describeOccurrence(occurrence, status, outcomes, today) {
  const outcome = EXPLAINED_STATUSES.includes(status) && latestOutcomeOn(occurrence, outcomes);
  const isSkippedToday = status === "skipped" && occurrence.date === today;
  return {
    pill: isSkippedToday ? "skipped today" : STATUSES[status].label,
    dates: datesOf(occurrence, today),
    explanation: outcome ? describeOutcome(outcome) : null,
  };
}
