import { SECOND_MS } from "../constants/time";
import { playheadIn } from "../rules/place";
import { groupNameOf } from "../storage/groupQueries";
import { nicknameOf, titleOf } from "../storage/queries";
import { createPlaceKeeper } from "./placeKeeper";
import { createSpeakerQueue } from "./speakerQueue";
import { createTrackHealth } from "./trackHealth";
import { createTransport } from "./transport";

const FADE_MS = 3 * SECOND_MS;
const FADE_STEP_MS = 100;

/**
 * A list on the speaker: its place, its queue and its transport. It knows nothing of sessions, and
 * so can go on from one into the next. `start` is `{ paused, isRestored, ignoresCommunication }`.
 */
export function createPlaythrough(app, source, start) {
  const { store, device } = app;
  const { clock, speaker } = device;
  const health = createTrackHealth(store);
  const resumption = start.paused ? "exact" : start.isRestored ? "restored" : "new";
  const keeper = createPlaceKeeper(app, source, health, resumption);
  const queue = createSpeakerQueue(app, keeper, health);
  const transport = createTransport(device, start);
  let isSearching = false;

  function describeOnLockScreen(profileId) {
    const [state, { trackId }] = [store.get(), queue.reading()];
    speaker.describe({
      title: titleOf(state, trackId),
      artist: [nicknameOf(state, profileId), groupNameOf(state, trackId)]
        .filter(Boolean)
        .join(" · "),
    });
  }

  async function cue() {
    if (transport.isAboutToStart()) queue.reloadIfStopped();
    // A playlist built now would take the sound from the other app, and a dead one can wait.
    if (transport.awaitsResume() && !speaker.canPlayOn()) return "waiting";
    const cued = await queue.cue();
    if (cued === "loaded" || !queue.reading()) transport.reloaded(queue.reading());
    return cued;
  }

  /** Makes the speaker do what it should. Resolves to "ended" or "failed" if it has no more to play. */
  async function drive({ fadesAt, profileId }) {
    const cued = await cue();
    if (cued === "ended" || cued === "failed") return cued;
    isSearching = cued === "searching";
    const reading = cued === "loaded" || cued === "unchanged" ? queue.reading() : null;
    if (reading) speaker.setVolume(Math.max(0, Math.min(1, (fadesAt - clock.now()) / FADE_MS)));
    if ((await transport.drive(reading, queue.hasBeenHeard())) === "stalled") queue.failCurrent();
    else if (reading) {
      await queue.queueUpcoming();
      await app.attempt(() => describeOnLockScreen(profileId));
    }
    return undefined;
  }

  return {
    transport,
    drive,
    reading: queue.reading,
    skip: queue.skip,
    skipTo: queue.skipTo,
    goBack: queue.goBack,
    seek: queue.seek,
    seekBy: (byMs) => queue.seek(Math.max(0, (keeper.target()?.startMs ?? 0) + byMs)),
    beginSession: keeper.beginSession,
    remaining: keeper.remaining,
    list: keeper.list,
    countLeaps: keeper.countLeaps,
    trackId: () => keeper.target()?.trackId ?? null,

    /** `{ positionMs, durationMs }` of the track that should sound. */
    position() {
      const { trackId, startMs = playheadIn(keeper.list()) } = keeper.target() ?? {};
      const [track, reading] = [health.trackOf(trackId), queue.reading()];
      const playerMs = reading?.trackId === trackId && !track?.playerMs && reading?.durationMs;
      return { positionMs: startMs, durationMs: playerMs || track?.durationMs || 0 };
    },

    spotBeforeJump: keeper.spotBeforeJump,

    /** Reads the speaker. Returns how long it has sounded since the last reading. */
    observe() {
      const soundedMs = queue.observe();
      if (queue.reading()) transport.observe(queue.reading());
      return soundedMs;
    },

    nextCheckInMs(fadesAt) {
      if (isSearching) return 0;
      const untilFade = Math.max(fadesAt - FADE_MS - clock.now(), FADE_STEP_MS);
      return Math.min(transport.nextCheckInMs(), untilFade);
    },

    /** Silences the speaker, and leaves the place where the sound stopped. */
    finish() {
      speaker.unload();
      health.flagFailures();
      keeper.move({ type: "cutOff" });
    },
  };
}
