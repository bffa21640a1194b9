// Every change of a place is a move, `{ type, ... }`, made by `movePlace`.
import { MINUTE_MS } from "../constants/time";
import {
  backAt,
  canGoBackTo,
  withJumpFrom,
  withSessionStart,
  withSoundSinceJump,
} from "./earlierPlaces";
import {
  findTurn,
  isBarelyBegun,
  isRandom,
  jumpTo,
  moveBy,
  passOver,
  playheadIn,
  positionIn,
  resumePoint,
  spotOf,
  trackAt,
  withPosition,
  withShuffle,
  withTracks,
} from "./place";
import { beginNewRound, fitShuffle } from "./shuffle";

const LONGEST_PLAIN_SEEK_MS = MINUTE_MS;

function standing(list) {
  return { ...list, playhead: null, begun: list.begun || !isRandom(list) };
}

function withPlayhead(list, positionMs, inLastSecond = false) {
  return { ...list, playhead: { order: list.order, positionMs, inLastSecond } };
}

function isSameSpot(a, b) {
  return a.trackId === b.trackId && a.positionMs === b.positionMs && a.lap === b.lap;
}

function jump(list, moved, { now }, options) {
  const left = spotOf(list);
  const leavesNothing = !left.trackId || isSameSpot(left, spotOf(moved));
  return standing(leavesNothing ? moved : withJumpFrom(moved, left, now, options));
}

function setByHand(list, moved, context) {
  return { ...jump(list, moved, context), unfinished: null, revision: list.revision + 1 };
}

/** Stored durations are estimates, and 0 when unknown: then the shift stops in that track. */
function shifted(list, byMs, { draw, durationOf }) {
  let [moved, positionMs] = [list, positionIn(list) + byMs];
  const lengthMs = () => durationOf(trackAt(moved, 0));
  while (positionMs < 0 && !isRandom(list) && moved.lastTrackIndex > 0) {
    moved = moveBy(moved, -1, draw);
    positionMs = lengthMs() ? positionMs + lengthMs() : 0;
  }
  while (byMs > 0 && lengthMs() > 0 && positionMs >= lengthMs()) {
    positionMs = isRandom(list) ? 0 : positionMs - lengthMs();
    moved = moveBy(moved, 1, draw);
  }
  return withPosition(moved, Math.max(0, positionMs));
}

/**
 * So that a switch to random order does not play one track twice running: the first turn goes to
 * none of `trackIds`, or failing that not to the first of them. The track that had it comes next.
 */
function clearOf(list, trackIds, draw) {
  const drawn = withShuffle(list, draw);
  const steps =
    findTurn(drawn, 0, 1, (id) => !trackIds.includes(id)) ??
    findTurn(drawn, 0, 1, (id) => id !== trackIds[0]);
  if (!steps) return drawn;
  const moved = jumpTo(drawn, trackAt(drawn, steps), draw);
  if (isBarelyBegun(positionIn(drawn))) return moved;
  return { ...moved, unfinished: { ...spotOf(drawn), waitsItsTurn: true } };
}

const MOVES = {
  /** The sound was cut off. A track in its last second is finished. */
  cutOff(list, move, { draw }) {
    if (!list.playhead?.inLastSecond) return list;
    const finished = standing(moveBy({ ...list, order: list.playhead.order }, 1, draw));
    return { ...finished, order: list.order };
  },

  /** Puts the playhead a little before the place, which itself stays: rewinds do not add up. */
  resume(list, move, context) {
    const settled = MOVES.cutOff(list, move, context);
    const drawn = isRandom(list) ? withShuffle(settled, context.draw) : settled;
    return withPlayhead(drawn, resumePoint(positionIn(drawn)));
  },

  beginSession: (list, move, { now }) => withSessionStart(list, now),

  hear(list, { positionMs, soundedMs, inLastSecond }) {
    const heard = standing(withPosition(list, Math.max(positionMs, positionIn(list))));
    return withSoundSinceJump(withPlayhead(heard, positionMs, inLastSecond), soundedMs);
  },

  finish: (list, move, { draw }) => standing(moveBy(list, 1, draw)),

  /** Next and Previous. Turns between here and a later one did not play. */
  skip(list, { steps, positionMs = 0 }, context) {
    const { draw } = context;
    const moved =
      steps > 1 ? passOver(moveBy(list, 1, draw), steps - 1, draw) : moveBy(list, steps, draw);
    return jump(list, withPosition(moved, positionMs), context);
  },

  /** As Next, to a track further on. In random order, the turns between are still to come. */
  skipTo(list, { trackId }, context) {
    const { draw } = context;
    const steps = findTurn(list, 1, 1, (id) => id === trackId);
    if (!steps) return list;
    const inTurn = isRandom(list) ? list.shuffle.reached - list.shuffle.turn + 1 : steps;
    const moved = moveBy(list, Math.min(steps, inTurn), draw);
    return jump(list, steps > inTurn ? jumpTo(moved, trackId, draw) : moved, context);
  },

  seek(list, { positionMs, toEnd, isRestart }, context) {
    const moved = toEnd ? moveBy(list, 1, context.draw) : withPosition(list, positionMs);
    const isFar = Math.abs(positionMs - playheadIn(list)) > LONGEST_PLAIN_SEEK_MS;
    const sought = isFar || isRestart ? jump(list, moved, context) : standing(moved);
    return toEnd ? sought : withPlayhead(sought, positionMs);
  },

  /** Past files that failed. Files long known to be missing must not push out every earlier place. */
  passOver(list, { steps, isNews }, context) {
    const moved = passOver(list, steps, context.draw);
    if (isBarelyBegun(positionIn(list)))
      return isNews ? jump(list, moved, context) : standing(moved);
    return { ...jump(list, moved, context, { standsAlone: true }), unfinished: spotOf(list) };
  },

  /** On from a file that plays, but not from here. */
  abandonTrack: (list, move, context) =>
    jump(list, moveBy(list, 1, context.draw), context, { standsAlone: true }),

  returnToUnfinished(list, move, context) {
    const moved = { ...backAt(list, list.unfinished, context.draw), unfinished: null };
    return jump(list, moved, context, { standsAlone: true });
  },

  forgetUnfinished: (list) => ({ ...list, unfinished: null }),

  /** Takes the list's new `trackIds`, or news of which are missing. */
  fit(list, { trackIds = list.trackIds }, { now, draw }) {
    const lostSpots = ["sequential", "random"]
      .filter((order) => order === "random" || list.begun)
      .map((order) => spotOf({ ...list, order }))
      .filter(({ trackId }) => trackId && !trackIds.includes(trackId));
    return lostSpots.reduce(
      (moved, spot) => ({
        ...withJumpFrom(moved, spot, now),
        playhead: moved.playhead?.order === spot.order ? null : moved.playhead,
      }),
      withTracks(list, trackIds, draw),
    );
  },

  /** Before a session's first sound. Files that are back may make its first turn come too soon. */
  fitFirstTurn(list, move, { draw }) {
    const { shuffle, trackIds } = list;
    const wasChosen = shuffle?.chosenId === trackAt(list, 0);
    const isTurnOpen =
      shuffle?.turn === shuffle?.reached && shuffle?.positionMs === 0 && !wasChosen;
    if (!isRandom(list) || !isTurnOpen) return list;
    return { ...list, shuffle: fitShuffle(shuffle, trackIds, draw, { isTurnOpen }) };
  },

  /** In the editor. A half-heard turn in random order is left to be resumed. */
  switchOrder(list, { order }, { draw }) {
    const switched = { ...list, order };
    const followsSequential = !isRandom(list) && list.begun && list.playhead?.order !== "random";
    const mayRepeat =
      isRandom(switched) && followsSequential && isBarelyBegun(positionIn(switched));
    // At the very top of a track, the one before it was the last to be heard.
    const lastHeard = trackAt({ ...list, loopsBack: list.lap > 0 }, list.positionMs > 0 ? 0 : -1);
    return mayRepeat ? clearOf(switched, [lastHeard, trackAt(list, 0)], draw) : switched;
  },

  /** A change of order takes effect, now that the track that was playing has been left. */
  takeUpOrder(list, { order, leftTrackId }, { draw }) {
    const switched = { ...list, order };
    return isRandom(switched) ? clearOf(switched, [leftTrackId], draw) : switched;
  },

  /** A schedule has joined this list, and left its own place behind. */
  join: (list, { spot }, { now }) => withJumpFrom(list, spot, now, { standsAlone: true }),

  setTrack: (list, { trackId }, context) =>
    list.trackIds.includes(trackId)
      ? setByHand(list, jumpTo(list, trackId, context.draw), context)
      : list,

  shift(list, { byMs }, context) {
    const drawn = isRandom(list) ? withShuffle(list, context.draw) : list;
    return setByHand(list, shifted(drawn, byMs, context), context);
  },

  startOver(list, move, context) {
    const moved = isRandom(list)
      ? { shuffle: list.shuffle && beginNewRound(list.shuffle, list.trackIds, context.draw) }
      : { lastTrackIndex: 0, positionMs: 0, lap: 0 };
    return setByHand(list, { ...list, ...moved }, context);
  },

  goBack: (list, { spot }, context) =>
    canGoBackTo(list, spot) ? setByHand(list, backAt(list, spot, context.draw), context) : list,
};

/**
 * The list after `move`, with the place that a jump left among its earlier places.
 * `context` is `{ now, draw, durationOf }`: the instant, what rounds.js needs, and a track's length.
 */
export function movePlace(list, move, context) {
  return MOVES[move.type](list, move, context);
}
