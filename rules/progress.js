import { MINUTE_MS } from "../constants/time";
import { windowMinutes } from "./occurrences";
import { isRandom, lapOf, turnsLeft } from "./place";

const sumOf = (values) => values.reduce((sum, value) => sum + value, 0);

/**
 * How far along a list is at `positionMs` of its current track. `number` counts its tracks from 1,
 * `fraction` is of the list or the round, and `leftMs` is null for random order and where a length
 * is unknown.
 */
export function progressOf(list, positionMs, durationOf) {
  const count = list.trackIds.length;
  const tracksLeft = turnsLeft(list);
  const byTracks = {
    number: count - tracksLeft + 1,
    count,
    tracksLeft,
    leftMs: null,
    fraction: count > 0 ? 1 - tracksLeft / count : 0,
    // Previous can cross the loop backwards before the list has ever finished.
    timesFinished: Math.max(0, lapOf(list)),
  };
  if (isRandom(list) || count === 0) return byTracks;
  const durations = list.trackIds.map(durationOf);
  if (durations.includes(0)) return byTracks;
  const [current, ...later] = durations.slice(list.lastTrackIndex);
  const leftMs = Math.max(0, current - positionMs) + sumOf(later);
  return { ...byTracks, leftMs, fraction: 1 - leftMs / sumOf(durations) };
}

/** The windows of a schedule that it takes to hear `leftMs`, or null if that cannot be said. */
export function sessionsToHear(leftMs, schedule) {
  const windowMs = windowMinutes(schedule) * MINUTE_MS;
  return leftMs !== null && windowMs > 0 ? Math.max(1, Math.ceil(leftMs / windowMs)) : null;
}
