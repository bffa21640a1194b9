import { formatTimeRange, formatWeekdays } from "../../utils/format";

/** A line for each schedule. Those that share a list often share a name too, so it has their times. */
export function describeTimes(schedules, uses24Hours) {
  return schedules
    .map((schedule) => {
      const when = `${formatWeekdays(schedule.weekdays)}, ${formatTimeRange(schedule, uses24Hours)}`;
      return `${schedule.name ? `“${schedule.name}” · ` : ""}${when}${schedule.enabled ? "" : " (off)"}`;
    })
    .join("\n");
}
