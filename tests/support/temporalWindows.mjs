import { Temporal } from "@js-temporal/polyfill";

/** A schedule's window on a date, worked out with Temporal and none of the app's code. */
export function windowByTemporal({ startMinute, endMinute }, date, zone) {
  const midnight = Temporal.PlainDateTime.from(date);
  // "compatible" moves a skipped time forward, and takes the first of a repeated one.
  const instantAt = (minutes) =>
    midnight.add({ minutes }).toZonedDateTime(zone, { disambiguation: "compatible" })
      .epochMilliseconds;
  const length = endMinute > startMinute ? endMinute - startMinute : endMinute + 1440 - startMinute;
  const [start, end] = [instantAt(startMinute), instantAt(startMinute + length)];
  return { start, end: end > start ? end : start + length * 60_000 };
}
