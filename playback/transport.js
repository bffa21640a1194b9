import { SECOND_MS } from "../constants/time";

const START_PATIENCE_MS = 2 * SECOND_MS;
const STALL_PATIENCE_MS = 20 * SECOND_MS;
const BLOCKED_RETRY_MS = 30 * SECOND_MS;
const POLL_MS = 500;

const ASKED_TO_SOUND = ["starting", "sounding"];
const HELD_BY_MODE = ["call", "communication"];

/**
 * Decides whether the speaker should be sounding, and gets it there. The phases:
 * - ready: should sound, and has not been asked yet
 * - starting: was asked, and `play()` may have done nothing
 * - sounding
 * - paused: by the listener, by unplugging, or by another app for good. Left alone.
 * - interrupted: another app has the sound for a while, and the speaker will resume by itself
 * - call: waits for a telephone call to end
 * - communication: waits for an internet call to end, unless Play says that there is none
 * - blocked: the system would not let it start; tried again now and then
 */
export function createTransport({ speaker, calls, clock }, { paused, ignoresCommunication }) {
  let phase = paused ? "paused" : "ready";
  let phaseSince = clock.uptime();
  let last = {};
  let advancedAt = clock.uptime();
  let withFocus = true;
  let blocked = false;
  let overridden = Boolean(ignoresCommunication);

  const inPhaseMs = () => clock.uptime() - phaseSince;

  function enter(next) {
    if (next !== phase) [phase, phaseSince] = [next, clock.uptime()];
  }

  function overrideCommunication() {
    overridden ||= calls.mode() === "communication";
  }

  function pause() {
    speaker.pause();
    enter("paused");
    last = {};
  }

  /** Whether the phone's audio mode holds playback. */
  function holdForMode() {
    const mode = calls.mode();
    if (!HELD_BY_MODE.includes(mode) || (mode === "communication" && overridden)) return false;
    // Without audio focus, nothing else would pause for the call.
    if (last.playWhenReady) speaker.pause();
    last = { ...last, playWhenReady: false };
    enter(mode);
    return true;
  }

  /** "stalled" when the current file is the reason that nothing sounds. */
  function judgeSilence(reading, hasBeenHeard) {
    const silentMs = clock.uptime() - Math.max(advancedAt, phaseSince);
    if (phase === "starting" && inPhaseMs() >= START_PATIENCE_MS) {
      // A headset's Stop gives no sign but this.
      if (reading.stopped) return hasBeenHeard ? pause() : "stalled";
      if (!reading.playWhenReady && !reading.buffering) {
        // Android 15 refuses audio focus to a service started from the background, and says nothing.
        enter(withFocus ? "ready" : "blocked");
        blocked ||= !withFocus;
        withFocus = false;
        return undefined;
      }
    }
    return silentMs >= STALL_PATIENCE_MS ? "stalled" : undefined;
  }

  return {
    /** "playing", "paused", "waiting" (for a call), "communication", "interrupted" or "blocked". */
    state() {
      if (phase === "call") return "waiting";
      if (["paused", "communication", "interrupted"].includes(phase)) return phase;
      return blocked ? "blocked" : "playing";
    },

    ignoresCommunication: () => overridden,
    isAboutToStart: () => phase === "ready",

    /** Only the playlist that was interrupted is told when the sound is given back. */
    awaitsResume: () => Boolean(last.interrupted) && phase !== "ready",

    observe(reading) {
      const before = last;
      last = reading;
      if (reading.positionMs !== before.positionMs || reading.moved) advancedAt = clock.uptime();
      const wasStarted = reading.playWhenReady && !before.playWhenReady;
      if (wasStarted && !before.interrupted && phase !== "starting") overrideCommunication();

      if (reading.playing && !reading.buffering) {
        enter("sounding");
        blocked = false;
      } else if (reading.playWhenReady) {
        if (wasStarted || phase === "sounding") enter("starting");
      } else if (reading.interrupted) {
        if (ASKED_TO_SOUND.includes(phase)) enter("interrupted");
      } else if (before.playWhenReady || before.interrupted) enter("paused");
    },

    /** A newly built playlist is silent until it is asked. */
    reloaded(reading) {
      last = reading ?? {};
      if (phase !== "paused" && !last.interrupted) enter("ready");
    },

    /** `reading` is null while the speaker has nothing to play. Resolves as `judgeSilence` does. */
    async drive(reading, hasBeenHeard) {
      if (phase === "paused" || holdForMode()) return undefined;
      if (HELD_BY_MODE.includes(phase)) enter("ready");
      if (!reading) return undefined;
      const verdict = ASKED_TO_SOUND.includes(phase) && judgeSilence(reading, hasBeenHeard);
      if (phase === "ready" || (phase === "blocked" && inPhaseMs() >= BLOCKED_RETRY_MS)) {
        enter("starting");
        last = { ...last, ...(await speaker.play({ withFocus })) };
      }
      return verdict;
    },

    /** How soon `drive` has something to do by itself. */
    nextCheckInMs() {
      if (phase === "paused") return Infinity;
      if (phase === "blocked") return BLOCKED_RETRY_MS - inPhaseMs();
      if (phase === "starting") return Math.max(POLL_MS, START_PATIENCE_MS - inPhaseMs());
      // While it sounds, the speaker's own reports come sooner than this.
      return phase === "sounding" ? START_PATIENCE_MS : POLL_MS;
    },

    pause,

    play() {
      overrideCommunication();
      if (phase === "sounding") return;
      [withFocus, blocked] = [true, false];
      enter("ready");
    },

    retryIfBlocked() {
      if (!blocked || !["blocked", "starting"].includes(phase)) return;
      [withFocus, blocked] = [true, false];
      enter("ready");
    },
  };
}
