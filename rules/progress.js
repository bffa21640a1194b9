import { isRandom, lapOf, positionIn, resumePoint, trackAt, turnsLeft } from "./place";

/**
 * How far along a list is. `number` counts its tracks from 1, `fraction` is of the list or the
 * round, and `leftMs` is null for random order and where a length is unknown.
 */
export function progressOf(list, durationOf) {
  const count = list.trackIds.length;
  const tracksLeft = turnsLeft(list);
  const durations = isRandom(list) ? [0] : list.trackIds.map(durationOf);
  const sumFrom = (index) => durations.slice(index).reduce((sum, ms) => sum + ms, 0);
  const leftMs = durations.includes(0)
    ? null
    : Math.max(0, sumFrom(list.lastTrackIndex) - positionIn(list));
  return {
    trackId: trackAt(list, 0),
    resumesAtMs: resumePoint(positionIn(list)),
    number: count - tracksLeft + 1,
    count,
    tracksLeft,
    leftMs,
    fraction: leftMs === null ? 1 - tracksLeft / count || 0 : 1 - leftMs / sumFrom(0) || 0,
    timesFinished: lapOf(list),
  };
}
