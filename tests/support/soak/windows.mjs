// Windows in true time, worked out with Temporal from what the soak knows of the world.
import { EVERY_DAY } from "../family.mjs";
import { minuteOf } from "../phone/household.mjs";
import { windowByTemporal } from "../temporalWindows.mjs";
import { DAY } from "./plans.mjs";

const known = new Map();

export const when = (instant) => new Date(instant).toISOString();

export const minutesOf = ({ start, end }) => (minuteOf(end) - minuteOf(start) + 1440) % 1440;

/** A schedule's window on a date, whether or not it is enabled. Undefined on a weekday it lacks. */
export function windowOn(schedule, date, { zone, clockErrorMs }) {
  if (!schedule.days.includes(EVERY_DAY[(Date.parse(date) / DAY + 3) % 7])) return undefined;
  const [startMinute, endMinute] = [minuteOf(schedule.start), minuteOf(schedule.end)];
  const key = `${startMinute} ${endMinute} ${date} ${zone}`;
  if (!known.has(key)) known.set(key, windowByTemporal({ startMinute, endMinute }, date, zone));
  const { start, end } = known.get(key);
  return {
    schedule,
    date,
    startMinute,
    closingMinute: startMinute + minutesOf(schedule),
    start: start - clockErrorMs,
    end: end - clockErrorMs,
  };
}

const windowsByWorld = new WeakMap();

/** The windows that have not ended at `instant`, for at least a day ahead, by start. */
export function windowsFrom(instant, world) {
  const today = Math.floor((instant + world.clockErrorMs) / DAY);
  if (windowsByWorld.get(world)?.today !== today) {
    const dates = [-1, 0, 1, 2].map((days) => when((today + days) * DAY).slice(0, 10));
    const windows = Object.values(world.schedules)
      .flatMap((schedule) => dates.flatMap((date) => windowOn(schedule, date, world) ?? []))
      .sort((a, b) => a.start - b.start);
    windowsByWorld.set(world, { today, windows });
  }
  return windowsByWorld.get(world).windows.filter(({ end }) => end > instant);
}

export function openWindows(instant, world) {
  return windowsFrom(instant, world).filter(({ start }) => start <= instant);
}
