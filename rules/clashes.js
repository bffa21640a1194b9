import { DAY_MINUTES } from "../constants/time";
import { windowMinutes } from "./occurrences";

const WEEK_MINUTES = 7 * DAY_MINUTES;

function startsInWeek({ weekdays, startMinute }) {
  return [0, 1, 2, 3, 4, 5, 6]
    .filter((day) => weekdays & (1 << day))
    .map((day) => day * DAY_MINUTES + startMinute);
}

/** The minute of the circular week at which `late` starts inside a window of `early`. */
function startInside(late, early) {
  return startsInWeek(late).find((start) =>
    startsInWeek(early).some(
      (earlyStart) => (start - earlyStart + WEEK_MINUTES) % WEEK_MINUTES < windowMinutes(early),
    ),
  );
}

/** Another enabled schedule that would sound with `schedule`, and the weekday (Monday is 0). */
export function findClash(schedule, schedules) {
  for (const other of schedules) {
    if (!schedule.enabled || !other.enabled || other.id === schedule.id) continue;
    const minute = startInside(schedule, other) ?? startInside(other, schedule);
    if (minute !== undefined) return { other, weekday: Math.floor(minute / DAY_MINUTES) };
  }
  return null;
}
