import { MINUTE_MS, SECOND_MS } from "../constants/time";
import { fileLoads, findGoneFiles, markFound } from "../storage/missingFiles";
import { byId } from "../utils/rows";

const LOOK_OFTEN_FOR_MS = 5 * MINUTE_MS;
const OFTEN_MS = 30 * SECOND_MS;
const SELDOM_MS = 5 * MINUTE_MS;
const TRIAL_LOADS_PER_LOOK = 8;

/**
 * Looks again for the missing files of a list that is playing, or whose window has failed. A file
 * that is found loses its badge, and that is all that playback needs to try it again.
 */
export function createFileWatch(app) {
  const { store, device } = app;
  const { clock } = device;
  let watched = null;
  let isLooking = false;
  let isLookAskedFor = false;

  /** Only a failed window pays for trial loads: in a playing list each file gets its turn. */
  async function findUnplayable(own, trackIds) {
    const library = byId(store.get().tracks);
    const tracks = trackIds.map((id) => library.get(id)).filter((track) => track?.unplayable);
    for (let tried = 0; tried < Math.min(tracks.length, TRIAL_LOADS_PER_LOOK); tried += 1) {
      own.trialLoads += 1;
      if (await fileLoads(device, tracks[own.trialLoads % tracks.length])) {
        return markFound(
          store,
          tracks.map(({ id }) => id),
        );
      }
    }
  }

  async function look(own, { trackIds, hasFailed }) {
    isLooking = true;
    const before = store.get().tracks;
    await app.attempt(async () => {
      const isAnyBack = await findGoneFiles(app, trackIds);
      if (hasFailed && !isAnyBack) await findUnplayable(own, trackIds);
    });
    isLooking = false;
    if (store.get().tracks !== before) app.requestRun();
  }

  return {
    lookNow() {
      isLookAskedFor = true;
    },

    /**
     * `wanted` is `{ key, trackIds, hasFailed, sinceMs }` or null, where `sinceMs` is how long
     * the files have been waited for. Returns how soon to call this again.
     */
    keepWatching(wanted) {
      if (!wanted) [watched, isLookAskedFor] = [null, false];
      if (!wanted) return Infinity;
      if (isLooking) return SECOND_MS;
      const intervalMs = wanted.sinceMs < LOOK_OFTEN_FOR_MS ? OFTEN_MS : SELDOM_MS;
      if (watched?.key !== wanted.key) {
        // A window that failed a moment ago has just looked.
        const firstInMs = wanted.hasFailed ? OFTEN_MS - wanted.sinceMs : 0;
        watched = { key: wanted.key, nextLookAt: clock.uptime() + firstInMs, trialLoads: 0 };
      }
      if (isLookAskedFor || watched.nextLookAt <= clock.uptime()) {
        isLookAskedFor = false;
        watched.nextLookAt = clock.uptime() + intervalMs;
        look(watched, wanted);
      }
      return watched.nextLookAt - clock.uptime();
    },
  };
}
