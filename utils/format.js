import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import {
  EVERY_DAY,
  MINUTE_MS,
  MONDAY_TO_FRIDAY,
  SECOND_MS,
  WEEKDAY_NAMES,
} from "../constants/time";

dayjs.extend(utc);

export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function formatTimeOfDay(minute, uses24Hours) {
  return dayjs.utc(minute * MINUTE_MS).format(uses24Hours ? "HH:mm" : "h:mm\u00a0A");
}

export function formatTimeRange({ startMinute, endMinute }, uses24Hours) {
  return [startMinute, endMinute].map((minute) => formatTimeOfDay(minute, uses24Hours)).join(" – ");
}

export function formatDate(date, pattern = "ddd D MMM YYYY") {
  return dayjs.utc(date).format(pattern);
}

/** A position or a duration, as 4:05 or 10:04:05. */
export function formatPosition(ms) {
  const total = Math.floor(ms / SECOND_MS);
  const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
  const twoDigits = (value) => String(value).padStart(2, "0");
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(total % 60)}`;
}

export function formatWeekdays(weekdays) {
  if (weekdays === EVERY_DAY) return "Every day";
  if (weekdays === MONDAY_TO_FRIDAY) return "Mon–Fri";
  return WEEKDAY_NAMES.filter((_, index) => weekdays & (1 << index))
    .map((name) => name.slice(0, 3))
    .join(", ");
}
