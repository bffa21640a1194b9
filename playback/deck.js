import { soundedBetween } from "../rules/listening";
import { isInLastSecond, resumePoint } from "../rules/place";
import { byId } from "../utils/rows";

const QUEUED_EITHER_SIDE = 3;
const SEEK_BACK_TOLERANCE_MS = 1000;
// Bounds one pass over missing files, so that a long run of them cannot hold up the window's end.
const MOST_SKIPS_AT_ONCE = 200;

/** Keeps the speaker's queue in step with a cursor, and the cursor with what the speaker did. */
export function createDeck({ store, device }, cursor) {
  const { speaker, files } = device;
  let reading = null;
  let stale = true;
  let heard = false;
  let listEnded = false;
  let queuedAfter = "";
  let failuresToFit = false;

  async function queueItem(id) {
    const { uri } = byId(store.get().tracks).get(id);
    return { id, uri: await files.addressOf(uri) };
  }

  function failTrack(trackId) {
    cursor.markFailed(trackId);
    failuresToFit = true;
    stale = true;
  }

  function step(count) {
    for (let done = 0; done < Math.abs(count) && !listEnded; done += 1) {
      const result = cursor.stepOnce(Math.sign(count));
      listEnded = result === "ended";
      stale ||= result !== "moved";
    }
    heard = false;
    queuedAfter = "";
  }

  function takeIn(before, now) {
    if (now.moved !== 0) step(now.moved);
    if (stale || cursor.target()?.track.id !== now.trackId) {
      stale = true;
      return;
    }
    // An error in a track's last second belongs to the next one, which was being opened.
    const ranOut = now.failed && heard && isInLastSecond(now.positionMs, now.durationMs);
    if (now.finished || ranOut) {
      cursor.markHeard(now.trackId);
      step(1);
      stale = true;
    } else if (now.failed) {
      failTrack(now.trackId);
    } else {
      if (!heard && now.playing && !now.buffering) {
        heard = true;
        cursor.markHeard(now.trackId);
      }
      const byListener = now.positionMs < before.positionMs - SEEK_BACK_TOLERANCE_MS;
      if (heard) cursor.markPosition(now.positionMs, { byListener });
      // Previous needs something queued before the current track.
      stale = now.atQueueStart;
    }
  }

  async function load({ track, savedMs, playheadMs }, { exactly }) {
    const positionMs = exactly ? playheadMs : resumePoint(savedMs);
    const earlier = cursor.earlier(QUEUED_EITHER_SIDE);
    // With nothing before it, a copy of the track stands there, so that Previous restarts it.
    const before = await Promise.all((earlier.length > 0 ? earlier : [track.id]).map(queueItem));
    await speaker.load({ before, current: await queueItem(track.id), positionMs });
    reading = speaker.read();
    [stale, heard, queuedAfter] = [false, false, ""];
  }

  /** "loaded", or "searching" when there is more to try, or else "ended" or "failed". */
  async function loadFirstPresent(resuming) {
    for (let skips = 0; skips < MOST_SKIPS_AT_ONCE; skips += 1) {
      const target = cursor.target() ?? cursor.targetAfterSecondChance();
      if (!target) return cursor.hasPlayedOut() ? "ended" : "failed";
      if (!(await files.exists(target.track.uri))) failTrack(target.track.id);
      else if (failuresToFit) {
        failuresToFit = false;
        cursor.refit();
      } else {
        await load(target, resuming);
        return "loaded";
      }
    }
    return "searching";
  }

  return {
    reading: () => reading,
    failCurrent: () => failTrack(reading.trackId),

    /** A Stop from a headset or a car leaves a playlist that no `play()` can start. */
    reloadIfStopped() {
      stale ||= heard && reading.stopped;
    },

    /** Reads the speaker. Returns how long it has sounded since the last reading. */
    observe({ follow }) {
      if (!reading) return 0;
      const before = reading;
      reading = speaker.read();
      if (follow) {
        if (cursor.followEdits()) stale = true;
        if (!stale) takeIn(before, reading);
      }
      return soundedBetween(before, reading);
    },

    /** Loads what should sound, unless it is there already: then "unchanged". Or "ended". */
    async cue(resuming) {
      if (cursor.followEdits()) stale = true;
      if (listEnded) return "ended";
      if (!stale && cursor.target()?.track.id === reading.trackId) return "unchanged";
      [reading, stale] = [null, true];
      const result = await loadFirstPresent(resuming);
      if (result !== "loaded") speaker.unload();
      return result;
    },

    async queueUpcoming() {
      const upcoming = cursor.upcoming(QUEUED_EITHER_SIDE);
      if (upcoming.join() === queuedAfter) return;
      const queued = speaker.queueAfter(await Promise.all(upcoming.map(queueItem)));
      if (queued) queuedAfter = upcoming.join();
    },

    skip(direction) {
      if (reading && !speaker.skip(direction)) step(direction);
    },

    async seek(positionMs) {
      if (!reading) return;
      cursor.markHeard(reading.trackId);
      cursor.markPosition(positionMs, { byListener: true });
      await speaker.seek(positionMs);
      reading = { ...reading, positionMs, uptimeMs: device.clock.uptime() };
    },
  };
}
