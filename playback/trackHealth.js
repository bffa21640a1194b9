import { SECOND_MS } from "../constants/time";
import { markFound, patchTracks } from "../storage/missingFiles";
import { byId } from "../utils/rows";

const SAME_DURATION_WITHIN_MS = 2 * SECOND_MS;

const differ = (aMs, bMs) => Math.abs(aMs - bMs) > SAME_DURATION_WITHIN_MS;

/**
 * What one playthrough learns of its files: which fail, and how long they are. A track that has
 * failed is left out until something clears its badge.
 */
export function createTrackHealth(store) {
  const failed = new Set();
  const unflagged = new Map();
  let hasNews = false;

  const trackOf = (id) => byId(store.get().tracks).get(id);
  const setFields = (id, fields) => patchTracks(store, new Map([[id, fields]]));

  return {
    trackOf,

    isPlayable(id) {
      const track = trackOf(id);
      return Boolean(track) && !(failed.has(id) && (track.missing || unflagged.has(id)));
    },

    /** The badge waits for `flagFailures`, so that a run of failures changes the library once. */
    markFailed(id, { isGone }) {
      const { missing, unplayable = false } = trackOf(id);
      failed.add(id);
      hasNews ||= !missing;
      if (!missing || unplayable === isGone) {
        unflagged.set(id, { missing: true, unplayable: isGone ? undefined : true });
      }
    },

    flagFailures() {
      patchTracks(store, unflagged);
      unflagged.clear();
    },

    /** Whether a file has failed that was not known to be missing, since this was last asked. */
    takeNews() {
      const news = hasNews;
      hasNews = false;
      return news;
    },

    markHeard(id) {
      if (trackOf(id).missing) markFound(store, [id]);
    },

    /** `playerMs` is a wrong estimate that the player is known to make of this file. */
    noteDuration(id, { durationMs, positionMs }) {
      const track = trackOf(id);
      const isCredible = durationMs > 0 && positionMs <= durationMs + SAME_DURATION_WITHIN_MS;
      const isNew = !track.durationMs || differ(durationMs, track.playerMs ?? track.durationMs);
      if (isCredible && isNew) setFields(id, { durationMs, playerMs: undefined });
    },

    /** The track ran out at `endMs`, whatever the player took its duration to be. */
    noteEnd(id, endMs, playerMs) {
      if (!differ(endMs, trackOf(id).durationMs)) return;
      setFields(id, { durationMs: Math.round(endMs), playerMs });
    },
  };
}
