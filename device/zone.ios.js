import { getCalendars } from "expo-localization";
import { MINUTE_MS } from "../constants/time";

let formatter = { timeZone: null };

/** Works from the zone's name, because Hermes keeps the old zone until the process restarts. */
export function offsetAt(instant) {
  const { timeZone } = getCalendars()[0];
  if (formatter.timeZone !== timeZone) {
    const units = ["year", "month", "day", "hour", "minute"].map((unit) => [unit, "numeric"]);
    const options = { ...Object.fromEntries(units), hourCycle: "h23", timeZone };
    formatter = { timeZone, format: new Intl.DateTimeFormat("en-US", options).format };
  }
  const [month, day, year, hour, minute] = formatter.format(instant).match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute) / MINUTE_MS - Math.floor(instant / MINUTE_MS);
}
