import { MINUTE_MS } from "../constants/time";
import { dateAt, datesAround, monthOf, msIntoDay } from "./calendar";

// A speaker's position and the clock are never read at quite the same moment.
const JITTER_MS = 400;

/**
 * How long the speaker sounded between two of its readings. The distance played is the measure,
 * since it stands still while the speaker buffers or the machine sleeps. A distance that the
 * elapsed time cannot explain was a seek or a skip, and then the elapsed time counts instead.
 */
export function soundedBetween(before, after) {
  if (!before.playing && !after.playing) return 0;
  const elapsedMs = after.uptimeMs - before.uptimeMs;
  const finishedMs = after.moved === 1 ? before.durationMs : 0;
  const distanceMs = finishedMs + after.positionMs - before.positionMs;
  const explained = after.moved === 0 || (after.moved === 1 && after.didRunOut !== false);
  if (explained && distanceMs >= 0 && distanceMs <= elapsedMs + JITTER_MS) return distanceMs;
  return before.playing && !before.buffering ? elapsedMs : 0;
}

/** Adds sound that lasted until `now` to the totals by date, split at local midnight. */
export function addListening(listenedByDate, now, soundedMs, offsetAt) {
  const todayMs = Math.min(soundedMs, msIntoDay(now, offsetAt));
  const totals = { ...listenedByDate };
  for (const [instant, ms] of [
    [now - soundedMs, soundedMs - todayMs],
    [now, todayMs],
  ]) {
    if (ms <= 0) continue;
    const date = dateAt(instant, offsetAt);
    totals[date] = (totals[date] ?? 0) + ms;
  }
  return totals;
}

/** Milliseconds by nickname and date: `Map<profileId, { [date]: ms }>`. */
export function totalsByProfile(sessions) {
  const totals = new Map();
  for (const { profileId, listenedByDate } of sessions) {
    if (!totals.has(profileId)) totals.set(profileId, {});
    const own = totals.get(profileId);
    for (const date in listenedByDate) own[date] = (own[date] ?? 0) + listenedByDate[date];
  }
  return totals;
}

/** Minutes for today, the last seven days and the month so far. Each total is rounded once. */
export function summarise(msByDate, today) {
  const minutesOn = (dates) =>
    Math.round(dates.reduce((sum, date) => sum + (msByDate[date] ?? 0), 0) / MINUTE_MS);
  const period = (dates) => ({
    minutes: minutesOn(dates),
    days: dates.map((date) => ({ date, minutes: minutesOn([date]), heard: msByDate[date] > 0 })),
  });
  return {
    todayMinutes: minutesOn([today]),
    week: period(datesAround(today, -6, 0)),
    month: period(datesAround(today, -30, 0).filter((date) => monthOf(date) === monthOf(today))),
  };
}
