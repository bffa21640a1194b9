import { MINUTE_MS } from "../../constants/time";
import { isRandom, positionIn, resumePoint, trackAt } from "../../rules/place";
import { progressOf, sessionsToHear } from "../../rules/progress";
import { splitTitle } from "../../rules/titleEnds";
import { durationOf } from "../../storage/lists";
import { labelsOf } from "../../storage/trackLabels";
import { formatCount, formatPosition } from "../../utils/format";

/** The words around a long title do not change which part of it is kept. */
function amid(before, { text, partsAt }, after) {
  const keptFrom = splitTitle(text, partsAt).start.length;
  return { text: before + text + after, partsAt: before.length + keptFrom };
}

function trackWords(state, list, isPlaying) {
  const { title, group } = labelsOf(state, trackAt(list, 0));
  const startMs = isPlaying ? 0 : resumePoint(positionIn(list));
  const at = startMs > 0 ? ` at ${formatPosition(startMs)}` : "";
  return { track: amid(isPlaying ? "Now: " : "Next: ", title, at), group };
}

function sequentialWords({ number, count, leftMs, timesFinished }, schedule) {
  const sessions = sessionsToHear(leftMs, schedule);
  const times = ["once", "twice"][timesFinished - 1] ?? `${timesFinished} times`;
  return {
    howFar: [`${number} of ${count}`, sessions && `about ${formatCount(sessions, "session")} left`]
      .filter(Boolean)
      .join(" · "),
    begunAgain: timesFinished > 0 ? `Finished ${times} and begun again` : null,
  };
}

function randomWords({ tracksLeft, count, timesFinished }) {
  return {
    howFar: `${tracksLeft} of ${count} left this round`,
    begunAgain: timesFinished > 0 ? `Begun again: round ${timesFinished + 1}` : null,
  };
}

/**
 * What a list plays next and how far along it is, as plain data for PlaceSummary. Null for an empty
 * list. With `isPlaying` it names the current track, and changes once a minute at most within it.
 */
export function describePlace(state, list, schedule, { namesRandomTrack, isPlaying } = {}) {
  if (list.trackIds.length === 0) return null;
  const positionMs = positionIn(list) - (isPlaying ? positionIn(list) % MINUTE_MS : 0);
  const progress = progressOf(list, positionMs, (trackId) => durationOf(state, trackId));
  const namesTrack = trackAt(list, 0) && (!isRandom(list) || namesRandomTrack || isPlaying);
  return {
    ...(namesTrack && trackWords(state, list, isPlaying)),
    ...(isRandom(list) ? randomWords(progress) : sequentialWords(progress, schedule)),
    fraction: progress.fraction,
  };
}
