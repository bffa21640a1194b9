import { Temporal } from "@js-temporal/polyfill";
import * as fc from "fast-check";
import { addDays, dateAt, nextInstantAt } from "../../rules/calendar";
import { findClash } from "../../rules/clashes";
import {
  comingOccurrences,
  isOpen,
  occurrencesAround,
  occurrencesOn,
} from "../../rules/occurrences";
import { offsetsIn } from "../support/phone/zones.mjs";
import { windowByTemporal } from "../support/temporalWindows.mjs";

const SEEDED = { seed: 2027, numRuns: 150 };
// Half-hour and two-hour changes, changes at midnight, odd offsets and both sides of the date line.
const AWKWARD_ZONES = [
  "America/New_York",
  "America/Havana",
  "America/Santiago",
  "America/Nuuk",
  "America/St_Johns",
  "Australia/Lord_Howe",
  "Antarctica/Troll",
  "Africa/Casablanca",
  "Africa/Cairo",
  "Asia/Beirut",
  "Asia/Kathmandu",
  "Pacific/Chatham",
  "Pacific/Kiritimati",
];

const minute = fc.oneof(
  fc.integer({ min: 0, max: 1439 }),
  // Clocks change between 23:00 and 04:00.
  fc.integer({ min: -6, max: 24 }).map((tens) => (tens * 10 + 1440) % 1440),
);
const schedules = fc
  .record({ startMinute: minute, endMinute: minute, weekdays: fc.integer({ min: 1, max: 127 }) })
  .filter(({ startMinute, endMinute }) => startMinute !== endMinute)
  .map((fields) => ({ id: "s", enabled: true, ...fields }));

function datesOfChanges(zone) {
  const dates = ["2027-12-31", "2028-02-29"];
  let time = Temporal.ZonedDateTime.from(`2027-01-01T00:00[${zone}]`);
  while ((time = time.getTimeZoneTransition("next"))?.year < 2029)
    dates.push(time.toPlainDate().toString());
  return dates.flatMap((date) => [-2, -1, 0, 1].map((days) => addDays(date, days)));
}

describe.each(AWKWARD_ZONES)("in %s", (zone) => {
  const offsetAt = offsetsIn(zone);
  const dates = fc.constantFrom(...datesOfChanges(zone));

  test("a window has the times that Temporal gives it, and is found while open", () => {
    const property = fc.property(schedules, dates, (schedule, date) => {
      const found = occurrencesOn(date, [schedule], offsetAt);
      const onWeekday = schedule.weekdays & (1 << (Temporal.PlainDate.from(date).dayOfWeek - 1));
      const expected = windowByTemporal(schedule, date, zone);
      expect(found).toEqual(onWeekday ? [{ schedule, date, ...expected }] : []);
      if (!onWeekday) return;

      const state = { schedules: [schedule], skipDays: [], holidays: [] };
      const isOpenAt = (now) =>
        occurrencesAround(dateAt(now, offsetAt), [schedule], offsetAt).some(
          (one) => one.date === date && isOpen(one, now),
        );
      const edges = [expected.start - 1, expected.start, expected.end - 1, expected.end];
      expect(edges.map(isOpenAt)).toEqual([false, true, true, false]);
      expect(comingOccurrences(expected.start - 1, state, offsetAt).next().value.start).toBe(
        expected.start,
      );
    });
    fc.assert(property, SEEDED);
  });
});

test("two schedules clash exactly when they share a minute of the circular week", () => {
  function minutesOf({ startMinute, endMinute, weekdays }) {
    const length = (endMinute - startMinute + 1440) % 1440;
    return [0, 1, 2, 3, 4, 5, 6]
      .filter((day) => weekdays & (1 << day))
      .flatMap((day) =>
        Array.from({ length }, (_, step) => (day * 1440 + startMinute + step) % 10080),
      );
  }
  const oneDay = fc
    .tuple(schedules, fc.constantFrom(1, 2, 64))
    .map(([one, weekdays]) => ({ ...one, weekdays }));
  const property = fc.property(oneDay, fc.oneof(oneDay, schedules), (first, second) => {
    const taken = new Set(minutesOf(first));
    const clash = findClash(first, [{ ...second, id: "other" }]);
    expect(Boolean(clash)).toBe(minutesOf(second).some((one) => taken.has(one)));
  });
  fc.assert(property, { ...SEEDED, numRuns: 600 });
});

test("an end time that is not after now means tomorrow", () => {
  const now = Date.parse("2027-01-04T21:00:00+09:00");
  const endsAt = (minuteOfDay) => nextInstantAt(minuteOfDay, now, offsetsIn("Asia/Seoul")) - now;
  expect([1261, 1260].map(endsAt)).toEqual([60_000, 24 * 3_600_000]);
});
