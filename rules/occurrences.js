import { DAY_MINUTES, MINUTE_MS } from "../constants/time";
import { byId, perCollection } from "../utils/rows";
import { addDays, dateAt, datesAround, instantsOn, weekdayBit } from "./calendar";

const LONGEST_SEARCH_DAYS = 400;

const holidayDates = perCollection((holidays) => new Set(holidays.map(({ date }) => date)));

/** The id of a schedule's SkipDay row for a date. */
export function occurrenceId(scheduleId, date) {
  return `${scheduleId}/${date}`;
}

export function windowMinutes({ startMinute, endMinute }) {
  return (endMinute - startMinute + DAY_MINUTES) % DAY_MINUTES;
}

/** The window's end in minutes from the start of its date: above 1439 when it crosses midnight. */
export function closingMinute(schedule) {
  return schedule.startMinute + windowMinutes(schedule);
}

/** The windows that `schedules` have on `date`, by start, whether or not they will play. */
export function occurrencesOn(date, schedules, offsetAt) {
  const weekday = weekdayBit(date);
  const instantOf = instantsOn(date, offsetAt);
  return schedules
    .filter((schedule) => schedule.weekdays & weekday)
    .map((schedule) => {
      const start = instantOf(schedule.startMinute);
      const end = instantOf(closingMinute(schedule));
      return {
        schedule,
        date,
        start,
        end: end > start ? end : start + windowMinutes(schedule) * MINUTE_MS,
      };
    })
    .sort((a, b) => a.start - b.start);
}

/** A skip that an edit carried over midnight holds only for a window that `startsBy` then. */
export function isSkipped({ schedule, date, start }, skipDays) {
  const skipDay = byId(skipDays).get(occurrenceId(schedule.id, date));
  return Boolean(skipDay) && !(start > Date.parse(skipDay.startsBy));
}

/** Why an occurrence is not due: "off", "skipped" or "holiday". Null when it is due. */
export function reasonNotDue(occurrence, { skipDays, holidays }) {
  const { schedule, date } = occurrence;
  if (!schedule.enabled) return "off";
  if (isSkipped(occurrence, skipDays)) return "skipped";
  if (schedule.skipHolidays && holidayDates(holidays).has(date)) return "holiday";
  return null;
}

/** Every window of `schedules` that can be open at some time of `today`, by start. */
export function occurrencesAround(today, schedules, offsetAt) {
  // A clock change at midnight can carry a window one date further than it usually reaches.
  return datesAround(today, -2, 1)
    .flatMap((date) => occurrencesOn(date, schedules, offsetAt))
    .sort((a, b) => a.start - b.start);
}

/** The schedule's window that is open at `now`, whether or not it will play. */
export function openOccurrenceOf(schedule, now, offsetAt) {
  const around = occurrencesAround(dateAt(now, offsetAt), [schedule], offsetAt);
  return around.find((occurrence) => isOpen(occurrence, now));
}

/** Whether a row with a `scheduleId` and a `date`, which may be null, is about this occurrence. */
export function isAbout({ schedule, date }, row) {
  return row?.scheduleId === schedule.id && row.date === date;
}

export function isOpen({ start, end }, now) {
  return start <= now && now < end;
}

/** Yields the due occurrences that start after `now`, date by date. */
export function* comingOccurrences(now, state, offsetAt) {
  const enabled = state.schedules.filter((schedule) => schedule.enabled);
  const today = dateAt(now, offsetAt);
  for (let days = -1; enabled.length > 0 && days < LONGEST_SEARCH_DAYS; days += 1) {
    for (const occurrence of occurrencesOn(addDays(today, days), enabled, offsetAt)) {
      if (occurrence.start > now && !reasonNotDue(occurrence, state)) yield occurrence;
    }
  }
}
