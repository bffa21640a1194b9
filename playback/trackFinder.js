import { isRandom } from "../rules/place";
import { findGoneFiles, isGone } from "../storage/missingFiles";
import { deservesRecovery } from "./recovery";

// Bounds one pass over missing files, so that a long run of them cannot hold up the window's end.
const MOST_SKIPS_AT_ONCE = 200;

/** Finds the next track whose file is there, and marks those that have gone on the way. */
export function createTrackFinder(app, keeper, health) {
  const { store, device } = app;
  let firstGoneId = null;
  let isFirstSearch = keeper.isSessionUnbegun() && isRandom(keeper.list());
  let isFirstTurnFitted = !isFirstSearch;
  let fittedTo = store.get().tracks;

  const isThere = (id) => device.files.exists(health.trackOf(id).uri);

  /** Rounds are drawn around the tracks that are missing. True if there was news of those. */
  function refit() {
    if (fittedTo === store.get().tracks) return false;
    fittedTo = store.get().tracks;
    keeper.move({ type: "fit" });
    return true;
  }

  /** A card that was mounted during the search must not leave the place far down the list. */
  async function isFirstGoneBack() {
    const id = firstGoneId;
    firstGoneId = null;
    return Boolean(id) && isThere(id);
  }

  /** A round that was drawn around missing files must be mended before it goes on. One file tells. */
  async function isOutageOver() {
    if (!isFirstSearch) return false;
    isFirstSearch = false;
    const goneId = keeper.list().trackIds.find((id) => isGone(health.trackOf(id)));
    return Boolean(goneId) && isThere(goneId);
  }

  return {
    refit,

    /** Files may have come back since the round was drawn. */
    refitSoon() {
      fittedTo = null;
    },

    findGoneAgain: () => findGoneFiles(app, keeper.list().trackIds),

    /**
     * Resolves to `{ found, target }`. `found` is "present", "absent" (the target has gone, and is
     * worth waiting for), "someBack" (files passed over are back), "notYet" or "nothing".
     */
    async find() {
      if (await isOutageOver()) return { found: "someBack" };
      if (!isFirstTurnFitted) keeper.move({ type: "fitFirstTurn" });
      isFirstTurnFitted = true;
      for (let skips = 0; skips < MOST_SKIPS_AT_ONCE; skips += 1) {
        const target = keeper.target();
        if (target && !(await isThere(target.trackId))) {
          if (deservesRecovery(target)) return { found: "absent", target };
          health.markFailed(target.trackId, { isGone: true });
          firstGoneId ??= target.trackId;
          continue;
        }
        health.flagFailures();
        if (await isFirstGoneBack()) return { found: "someBack" };
        if (!target) return { found: "nothing" };
        if (!refit()) return { found: "present", target };
      }
      return { found: "notYet" };
    },
  };
}
