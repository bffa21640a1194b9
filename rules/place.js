// A `list` is `{ trackIds, order }` with a place in each order: `lastTrackIndex`, `positionMs` and
// the `lap` for sequential, and `shuffle` for random, which is null until it is first needed.
// `steps` count turns from the place. With `once`, the list ends after one pass, and with
// `loopsBack` its last track comes before its first.
import { SECOND_MS } from "../constants/time";
import {
  fitShuffle,
  jumpShuffle,
  moveShuffle,
  newShuffle,
  passOverTurns,
  roundNumber,
  shuffledTrackAt,
  turnsLeftInRound,
} from "./shuffle";

const REWIND_MS = 10 * SECOND_MS;
const BARELY_BEGUN_MS = 30 * SECOND_MS;

export const START_OF_LIST = {
  lastTrackIndex: 0,
  positionMs: 0,
  lap: 0,
  // False until the sequential place is heard or set. Till then, it is the top of any list.
  begun: false,
  shuffle: null,
  // `{ order, positionMs, inLastSecond }` of the sound, which is behind the place after a rewind.
  playhead: null,
  // Counts the times that the place was set by hand, so that a session can tell.
  revision: 0,
  // The spot in a half-heard track that had to be passed over, as when its file failed.
  unfinished: null,
  earlier: [],
  heardSinceJumpMs: null,
};

export function isRandom(list) {
  return list.order === "random";
}

export function isBarelyBegun(positionMs) {
  return positionMs < BARELY_BEGUN_MS;
}

export function resumePoint(savedMs) {
  return isBarelyBegun(savedMs) ? 0 : savedMs - REWIND_MS;
}

/** A position well past the duration shows only that the duration is wrong. */
export function isInLastSecond(positionMs, durationMs) {
  return positionMs > 0 && durationMs > 0 && Math.abs(durationMs - positionMs) <= SECOND_MS;
}

/** The turns left before the list loops or reshuffles, the current one included. */
export function turnsLeft(list) {
  if (!isRandom(list)) return list.trackIds.length - list.lastTrackIndex;
  return list.shuffle ? turnsLeftInRound(list.shuffle) : list.trackIds.length;
}

/** How often the list has looped or reshuffled. */
export function lapOf(list) {
  if (!isRandom(list)) return list.lap;
  return list.shuffle ? roundNumber(list.shuffle) : 0;
}

export function trackAt(list, steps) {
  if (list.once && steps >= turnsLeft(list)) return undefined;
  if (isRandom(list)) return list.shuffle ? shuffledTrackAt(list.shuffle, steps) : undefined;
  const index = list.lastTrackIndex + steps + (list.loopsBack ? list.trackIds.length : 0);
  return index < 0 ? undefined : list.trackIds[index % list.trackIds.length];
}

/** The steps to the nearest playable turn from `from` on, going in `direction` (1 or -1). */
export function findTurn(list, from, direction, isPlayable) {
  // The rest of one round and all of the next hold every track.
  for (let tried = 0; tried < 2 * list.trackIds.length; tried += 1) {
    const steps = from + tried * direction;
    const trackId = trackAt(list, steps);
    if (trackId === undefined) break;
    if (isPlayable(trackId)) return steps;
  }
  return undefined;
}

/** Up to `count` playable tracks from `from` on, going in `direction`. */
export function playableTracks(list, from, direction, count, isPlayable) {
  const trackIds = [];
  for (let steps = from; trackIds.length < count; steps += direction) {
    steps = findTurn(list, steps, direction, isPlayable);
    if (steps === undefined) break;
    trackIds.push(trackAt(list, steps));
  }
  return trackIds;
}

export function positionIn(list) {
  return isRandom(list) ? (list.shuffle?.positionMs ?? 0) : list.positionMs;
}

/** The very position at which the sound is, or stopped. */
export function playheadIn(list) {
  return list.playhead?.order === list.order ? list.playhead.positionMs : positionIn(list);
}

/** A spot says where a place stands, in a way that outlasts edits to its list. */
export function spotOf(list) {
  const { order } = list;
  return { order, trackId: trackAt(list, 0), positionMs: positionIn(list), lap: lapOf(list) };
}

export function withPosition(list, positionMs) {
  return isRandom(list)
    ? { ...list, shuffle: { ...list.shuffle, positionMs } }
    : { ...list, positionMs };
}

/** The list with its place at the top of the turn `steps` away. */
export function moveBy(list, steps, draw) {
  if (isRandom(list)) {
    return { ...list, shuffle: moveShuffle(list.shuffle, steps, list.trackIds, draw) };
  }
  const index = list.lastTrackIndex + steps;
  const laps = Math.floor(index / list.trackIds.length);
  const lastTrackIndex = index - laps * list.trackIds.length;
  return { ...list, lastTrackIndex, positionMs: 0, lap: list.lap + laps };
}

/** As `moveBy`, over turns whose files would not play. */
export function passOver(list, steps, draw) {
  if (!isRandom(list)) return moveBy(list, steps, draw);
  return { ...list, shuffle: passOverTurns(list.shuffle, steps, list.trackIds, draw) };
}

export function withShuffle(list, draw) {
  if (list.shuffle || list.trackIds.length === 0) return list;
  return { ...list, shuffle: newShuffle(list.trackIds, draw) };
}

/** The list with new tracks. Each place stays on its track, or moves to the next that remains. */
export function withTracks(list, trackIds, draw) {
  const indexes = new Map(trackIds.map((id, index) => [id, index]));
  const inOrder = { ...list, order: "sequential", once: false };
  const steps = list.begun ? findTurn(inOrder, 0, 1, (id) => indexes.has(id)) : undefined;
  return {
    ...list,
    trackIds,
    lastTrackIndex: steps === undefined ? 0 : indexes.get(trackAt(inOrder, steps)),
    positionMs: steps === 0 ? list.positionMs : 0,
    shuffle: list.shuffle && trackIds.length > 0 ? fitShuffle(list.shuffle, trackIds, draw) : null,
  };
}

/** The list with the place of its order at the top of `trackId`. */
export function jumpTo(list, trackId, draw) {
  if (!isRandom(list)) {
    return { ...list, lastTrackIndex: list.trackIds.indexOf(trackId), positionMs: 0 };
  }
  const { shuffle } = withShuffle(list, draw);
  return { ...list, shuffle: jumpShuffle(shuffle, trackId, list.trackIds, draw) };
}
