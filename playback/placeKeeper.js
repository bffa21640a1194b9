import { SECOND_MS } from "../constants/time";
import { canGoBackTo } from "../rules/earlierPlaces";
import { movePlace } from "../rules/moves";
import {
  findTurn,
  isRandom,
  moveBy,
  playableTracks,
  playheadIn,
  positionIn,
  resumePoint,
  trackAt,
  turnsLeft,
} from "../rules/place";
import { afterLeaving, forgetting, hasCrossedLoop, positionLeft, runAt } from "../rules/skipRun";
import { moveContext } from "../storage/lists";

const BACK_WITHIN_MS = 20 * SECOND_MS;

/**
 * Moves a list's place as it plays, around the tracks that fail. The place stays put while failures
 * are skipped and moves only when a track is heard, so total failure loses nothing.
 *
 * Its `order` lags behind an edit until the current track ends, so that the edit does not cut it
 * off. `resumption` is "new" for a session that begins, "restored" for one that a process left
 * playing, and "exact" for one that is paused.
 */
export function createPlaceKeeper({ store, device }, source, health, resumption) {
  const { isPlayable } = health;
  let order = resumption === "new" ? source.read().order : lastOrder();
  let lastSeen = null;
  let direction = 1;
  let run = null;
  let leaps = 0;
  let spotBeforeJump = null;
  let isSessionUnbegun = resumption === "new";
  let triesUnfinished = resumption === "new";

  function lastOrder() {
    const stored = source.read();
    return stored.playhead?.order ?? stored.order;
  }

  function list() {
    const stored = source.read();
    return stored.order === order ? stored : { ...stored, order };
  }

  const orderChanged = () => source.read().order !== order;
  const summaryOf = (one) => `${one.revision} ${trackAt(one, 0)} ${positionIn(one)}`;

  function context() {
    const { draw, ...rest } = moveContext(store.get(), device.clock.now(), device.random);
    const isMissing = (id) => draw.isMissing(id) || !isPlayable(id);
    return { ...rest, draw: { ...draw, isMissing } };
  }

  /** A jump that has just come back to the spot that it left needs no way back. */
  function noteJump(moved) {
    if (moved.heardSinceJumpMs !== 0) return;
    const spot = moved.earlier.find(({ kind }) => kind === "jump");
    const isBack =
      spot?.trackId === trackAt(moved, 0) &&
      Math.abs(spot.positionMs - positionIn(moved)) < BACK_WITHIN_MS;
    spotBeforeJump = spot && !isBack && canGoBackTo(moved, spot) ? spot : null;
  }

  function move(change) {
    const moved = movePlace(list(), change, context());
    source.write(moved);
    order = moved.order;
    lastSeen = summaryOf(moved);
    if (change.type === "hear") return;
    leaps += 1;
    if (change.type === "seek") run &&= forgetting(run, moved);
    noteJump(moved);
  }

  /** The steps from the place to the turn that should sound, if any can. */
  function targetSteps() {
    return findTurn(list(), 0, direction, isPlayable) ?? findTurn(list(), 0, 1, isPlayable);
  }

  /** A half-heard file that failed is tried first by the next session, and whenever its turn comes. */
  function returnsToUnfinished(steps) {
    const current = list();
    const { unfinished } = current;
    if (!unfinished || !isPlayable(unfinished.trackId)) return false;
    const isItsTurn = steps !== undefined && trackAt(current, steps) === unfinished.trackId;
    const goesFirst = triesUnfinished && !unfinished.waitsItsTurn;
    return (goesFirst || isItsTurn) && canGoBackTo(current, unfinished);
  }

  /** `{ trackId, savedMs, startMs }` for what should sound, or null when nothing can. */
  function target() {
    const [current, steps] = [list(), targetSteps()];
    if (returnsToUnfinished(steps)) {
      const { trackId, positionMs } = current.unfinished;
      // Its place is safe where it is, so it need not be waited for as the list's own place is.
      return { trackId, savedMs: 0, startMs: resumePoint(positionMs) };
    }
    if (steps === undefined) return null;
    const trackId = trackAt(current, steps);
    if (steps !== 0) return { trackId, savedMs: 0, startMs: 0 };
    return { trackId, savedMs: positionIn(current), startMs: playheadIn(current) };
  }

  /** Brings the place to the target, now that it has sounded or the listener has acted on it. */
  function arrive() {
    const steps = targetSteps();
    if (returnsToUnfinished(steps)) move({ type: "returnToUnfinished" });
    else {
      const { unfinished } = list();
      const wasTried = triesUnfinished && unfinished?.order === order && !unfinished.waitsItsTurn;
      if (wasTried) move({ type: "forgetUnfinished" });
      if (steps) move({ type: "passOver", steps, isNews: health.takeNews() });
    }
    if (isSessionUnbegun) move({ type: "beginSession" });
    [direction, triesUnfinished, isSessionUnbegun] = [1, false, false];
  }

  /** The list as it will be when a change of order has taken effect, and the steps to what is next. */
  function whatFollows() {
    if (!orderChanged()) return [list(), (targetSteps() ?? 0) + 1];
    const switched = source.read();
    const repeats = isRandom(switched) && trackAt(switched, 0) === trackAt(list(), 0);
    return [switched, repeats ? 1 : 0];
  }

  /** Makes a move that leaves the current track. False if that ends a list that plays once. */
  function leaveBy(change) {
    const before = list();
    if (before.once && findTurn(before, 1, 1, isPlayable) === undefined) return false;
    const switchesOrder = orderChanged();
    // A press of Next that only takes up the new order leaves the old order's place as it is.
    if (!switchesOrder || change.type !== "skip") move(change);
    if (switchesOrder) {
      move({ type: "takeUpOrder", order: source.read().order, leftTrackId: trackAt(before, 0) });
      move({ type: "resume" });
    }
    return true;
  }

  function skip(towards) {
    arrive();
    run = runAt(run, list(), device.clock.uptime());
    const current = { ...list(), loopsBack: hasCrossedLoop(run, list()) };
    const steps = findTurn(current, towards, towards, isPlayable);
    // With nothing before it, Previous restarts the track.
    const positionMs = steps ? positionLeft(run, moveBy(current, steps, context().draw)) : 0;
    run = afterLeaving(run, current);
    const change = { type: "skip", steps: steps ?? 0, positionMs };
    if (towards > 0) return leaveBy(change);
    move(change);
    direction = -1;
    return true;
  }

  if (resumption === "exact" && trackAt(list(), 0)) lastSeen = summaryOf(list());
  else move({ type: "resume" });

  return {
    target,
    arrive,
    move,
    skip,
    leaveBy,
    list,

    /** Counts the moves that are more than playing on, each of which is saved at once. */
    countLeaps: () => leaps,

    /** Where the place stood before the jump that it has lately made, or null. */
    spotBeforeJump: () => spotBeforeJump,

    /** The same place goes on for another session. */
    beginSession() {
      isSessionUnbegun = true;
    },
    isSessionUnbegun: () => isSessionUnbegun,

    /** Takes in edits. True if they moved the place. */
    followEdits() {
      if (summaryOf(list()) === lastSeen) return false;
      order = source.read().order;
      [direction, run] = [1, null];
      move({ type: "resume" });
      return true;
    },

    upcoming(count) {
      const [following, from] = whatFollows();
      return playableTracks(following, from, 1, count, isPlayable);
    },

    /** The tracks that Previous leads to, earliest first. */
    preceding: (count) =>
      playableTracks(list(), (targetSteps() ?? 0) - 1, -1, count, isPlayable).reverse(),

    /** What follows the current track until the list loops or reshuffles; at its end, the next pass. */
    remaining() {
      const [current, from] = whatFollows();
      const count = turnsLeft(current) > from ? turnsLeft(current) - from : current.trackIds.length;
      const turns = Array.from({ length: count }, (_, index) => trackAt(current, from + index));
      return [...new Set(turns)].filter(isPlayable);
    },

    /** Goes to one of the `remaining` tracks. */
    skipTo(trackId) {
      arrive();
      if (!orderChanged()) return move({ type: "skipTo", trackId });
      leaveBy({ type: "skip", steps: 1 });
      if (trackAt(list(), 0) !== trackId) move({ type: "skipTo", trackId });
    },
  };
}
