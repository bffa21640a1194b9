import {
  findTurn,
  isInLastSecond,
  moveBy,
  playableTracks,
  positionIn,
  trackAt,
  turnsLeft,
  withPosition,
  withShuffle,
  withTracks,
} from "../rules/place";
import { drawFor } from "../storage/queries";
import { byId, patchRow } from "../utils/rows";

/**
 * Moves a program's place as a session plays, around the tracks that fail in it. The place stays
 * put while failures are skipped and moves only when a track is heard, so total failure loses nothing.
 *
 * `place` is `{ order, trackId, revision, positionMs, playheadMs }`, the part saved every few seconds.
 * Its order lags behind an edit until the current track ends, so that the edit does not cut it off.
 */
export function createCursor({ store, device }, program, restoredPlace) {
  const failed = new Set();
  let direction = 1;
  let hasHeard = false;
  let hadSecondChance = false;
  let place = restoredPlace ?? null;

  const draw = () => drawFor(store.get(), device.random);
  const trackOf = (id) => byId(store.get().tracks).get(id);
  const isPlayable = (id) => !failed.has(id) && Boolean(trackOf(id));
  const list = () => ({ ...program.read(), order: place.order });
  const orderChanged = () => program.read().order !== place.order;

  function standAt(current) {
    place = {
      order: current.order,
      trackId: trackAt(current, 0),
      revision: current.placeRevision,
      positionMs: positionIn(current),
    };
  }

  function moveTo(moved) {
    program.write(moved);
    standAt(moved);
  }

  /** The steps from the place to the turn that should sound, if any can. */
  function targetSteps() {
    const steps = findTurn(list(), 0, direction, isPlayable);
    return steps ?? findTurn(list(), 0, 1, isPlayable);
  }

  function refit() {
    const current = program.read();
    program.write(withTracks(current, current.trackIds, draw()));
  }

  function setMissing(trackId, missing) {
    if (trackOf(trackId)?.missing !== !missing) return;
    store.update({ tracks: patchRow(store.get().tracks, trackId, { missing }) });
  }

  /** Takes in edits. True if they moved the place. */
  function followEdits() {
    const edited = program.read();
    if (edited.order === "random" && !edited.shuffle) program.write(withShuffle(edited, draw()));
    const unmoved =
      place?.revision === edited.placeRevision && place.trackId === trackAt(list(), 0);
    if (!unmoved) standAt(program.read());
    return !unmoved;
  }

  function stepOnce(towards) {
    const from = targetSteps() ?? 0;
    direction = towards;
    if (towards > 0 && orderChanged()) {
      program.write(moveBy(list(), from + 1, draw()));
      standAt(program.read());
      return "jumped";
    }
    const steps = findTurn(list(), from + towards, towards, isPlayable);
    if (steps === undefined && towards > 0) return "ended";
    // With nothing before it, Previous restarts the track.
    moveTo(moveBy(list(), steps ?? from, draw()));
    return "moved";
  }

  /** `{ track, savedMs, playheadMs }` for what should sound, or null when nothing can. */
  function target() {
    const steps = targetSteps();
    if (steps === undefined) return null;
    const { positionMs, playheadMs = positionMs } = steps === 0 ? place : { positionMs: 0 };
    return { track: trackOf(trackAt(list(), steps)), savedMs: positionMs, playheadMs };
  }

  /** The list that follows the current track, and the steps to its first turn. */
  function whatFollows() {
    return orderChanged() ? [program.read(), 0] : [list(), (targetSteps() ?? 0) + 1];
  }

  function upcoming(count) {
    const [following, from] = whatFollows();
    return playableTracks(following, from, 1, count, isPlayable);
  }

  return {
    followEdits,
    refit,
    upcoming,
    stepOnce,
    place: () => place,

    target,

    /** Once a session, before it gives up: files that failed earlier in it may be back by now. */
    targetAfterSecondChance() {
      if (!hasHeard || hadSecondChance || list().once) return null;
      hadSecondChance = true;
      for (const id of [...failed].slice(0, -1)) failed.delete(id);
      return target();
    },

    /** Whether a list that plays once was heard, and only its last tracks failed. */
    hasPlayedOut: () => hasHeard && Boolean(list().once),

    /** The tracks that Previous leads to, earliest first. */
    earlier: (count) =>
      playableTracks(list(), (targetSteps() ?? 0) - 1, -1, count, isPlayable).reverse(),

    /** What follows the current track until the list loops or reshuffles; at its end, the next pass. */
    remaining() {
      if (!program.read()) return [];
      const [current, from] = whatFollows();
      const count = turnsLeft(current) > from ? turnsLeft(current) - from : current.trackIds.length;
      const turns = Array.from({ length: count }, (_, index) => trackAt(current, from + index));
      return [...new Set(turns)].filter(isPlayable);
    },

    markHeard(trackId) {
      const steps = targetSteps();
      [direction, hasHeard] = [1, true];
      if (steps) moveTo(moveBy(list(), steps, draw()));
      if (!trackOf(trackId)?.missing) return;
      setMissing(trackId, false);
      refit();
    },

    markFailed(trackId) {
      failed.add(trackId);
      setMissing(trackId, true);
    },

    /** Playing never moves the saved position back, so the rewind at each resume does not add up. */
    markPosition(positionMs, { byListener }) {
      place = {
        ...place,
        playheadMs: positionMs,
        positionMs: byListener ? positionMs : Math.max(positionMs, place.positionMs),
      };
    },

    /** Stores the position with the program, when the sound has been cut off. */
    settle() {
      if (!place || !program.read()?.trackIds.length || followEdits()) return;
      const finished = isInLastSecond(place.positionMs, trackOf(place.trackId)?.durationMs);
      if (finished) moveTo(moveBy(list(), 1, draw()));
      else program.write(withPosition(list(), place.positionMs));
    },
  };
}
