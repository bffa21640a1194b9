import { getCalendars } from "expo-localization";
import { MINUTE_MS } from "../constants/time";

const UNITS = {
  year: "numeric",
  month: "numeric",
  day: "numeric",
  hour: "numeric",
  minute: "numeric",
};

let formatter = { timeZone: null };

/** Works from the zone's name, because Hermes keeps the old zone until the process restarts. */
export function offsetAt(instant) {
  const { timeZone } = getCalendars()[0];
  if (formatter.timeZone !== timeZone) {
    formatter = { timeZone, intl: new Intl.DateTimeFormat("en-US", { ...UNITS, timeZone }) };
  }
  const text = formatter.intl.format(instant);
  const [month, day, year, hour, minute] = text.match(/\d+/g).map(Number);
  // The phone's own 12- or 24-hour setting can override the locale's.
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + (text.includes("PM") ? 12 : 0) : hour;
  return (
    Date.UTC(year, month - 1, day, hourOfDay, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS)
  );
}
