// Local dates are "YYYY-MM-DD" strings. `offsetAt(instant)` gives the zone's UTC offset in minutes
// and is the only source of local time.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import { DAY_MS, MINUTE_MS } from "../constants/time";

dayjs.extend(utc);

function dateOf(day) {
  return day.toISOString().slice(0, 10);
}

/** What the wall clock shows at an instant, as milliseconds that read the same in UTC. */
export function wallTime(instant, offsetAt) {
  return instant + offsetAt(instant) * MINUTE_MS;
}

export function dateAt(instant, offsetAt) {
  return dateOf(new Date(wallTime(instant, offsetAt)));
}

export function msIntoDay(instant, offsetAt) {
  return wallTime(instant, offsetAt) % DAY_MS;
}

export function minuteAt(instant, offsetAt) {
  return Math.floor(msIntoDay(instant, offsetAt) / MINUTE_MS);
}

export function addDays(date, days) {
  return dateOf(dayjs.utc(date).add(days, "day"));
}

/** The dates from `first` to `last` days after `date`, both included. */
export function datesAround(date, first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => addDays(date, first + index));
}

export function monthOf(date) {
  return date.slice(0, 7);
}

export function monthBefore(date) {
  return monthOf(dateOf(dayjs.utc(date).subtract(1, "month")));
}

export function yearOf(date) {
  return Number(date.slice(0, 4));
}

export function isRealDate(date) {
  const day = dayjs.utc(date);
  return day.isValid() && dateOf(day) === date;
}

export function weekdayBit(date) {
  return 1 << ((dayjs.utc(date).day() + 6) % 7);
}

export function toIso(instant) {
  return new Date(instant).toISOString();
}

/**
 * Returns a function from a wall-clock minute, counted from the start of `date` and up to two days
 * long, to its instant. A skipped time moves forward by the gap; a repeated one means the first.
 */
export function instantsOn(date, offsetAt) {
  const midnight = dayjs.utc(date).valueOf();
  const before = offsetAt(midnight - DAY_MS);
  const after = offsetAt(midnight + 3 * DAY_MS);
  return (minute) => {
    const byOldOffset = midnight + (minute - before) * MINUTE_MS;
    if (before === after || offsetAt(byOldOffset) === before) return byOldOffset;
    const byNewOffset = midnight + (minute - after) * MINUTE_MS;
    return offsetAt(byNewOffset) === after ? byNewOffset : byOldOffset;
  };
}

/** The first instant after `now` at which the wall clock shows `minute`: today or tomorrow. */
export function nextInstantAt(minute, now, offsetAt) {
  const today = dateAt(now, offsetAt);
  const instant = instantsOn(today, offsetAt)(minute);
  return instant > now ? instant : instantsOn(addDays(today, 1), offsetAt)(minute);
}
