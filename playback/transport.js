import { SECOND_MS } from "../constants/time";

const START_PATIENCE_MS = 2 * SECOND_MS;
const BUFFERING_PATIENCE_MS = 20 * SECOND_MS;
const BLOCKED_RETRY_MS = 30 * SECOND_MS;
const CALL_POLL_MS = 500;
const CAUSE_WINDOW_MS = 2 * SECOND_MS;

/**
 * Decides whether the speaker should be sounding, and gets it there. The phases:
 * - ready: should sound, and has not been asked yet
 * - starting: was asked, and `play()` may have done nothing
 * - sounding
 * - paused: by the listener, or for a cause that the speaker does not give. Left alone.
 * - call: waits for a call to end
 * - blocked: the system would not let it start; tried again now and then
 */
export function createTransport({ speaker, calls, clock }, { paused }) {
  let phase = paused ? "paused" : "ready";
  let phaseSince = clock.uptime();
  let unexplained = false;
  let excusedAt = -Infinity;
  let withFocus = true;
  let blocked = false;

  const inPhaseMs = () => clock.uptime() - phaseSince;

  function enter(next) {
    [phase, phaseSince, unexplained] = [next, clock.uptime(), false];
  }

  function undoUnexplainedPause() {
    if (unexplained && inPhaseMs() <= CAUSE_WINDOW_MS) enter("ready");
  }

  async function giveUpStarting(reading, fileLoads) {
    if (reading.buffering) return inPhaseMs() >= BUFFERING_PATIENCE_MS ? "unplayable" : undefined;
    if (withFocus && !blocked && !(await fileLoads())) return "unplayable";
    // Android 15 refuses audio focus to a service started from the background, and says nothing.
    enter(withFocus ? "ready" : "blocked");
    blocked ||= !withFocus;
    withFocus = false;
  }

  return {
    state() {
      if (phase === "paused") return "paused";
      if (phase === "call") return "waiting";
      return blocked ? "blocked" : "playing";
    },

    observe(reading) {
      if (reading.failed || reading.finished) {
        // That news can arrive just after the silence that it explains.
        undoUnexplainedPause();
      } else if (reading.playing && !reading.buffering) {
        if (phase !== "sounding") enter("sounding");
        blocked = false;
      } else if (phase === "sounding" && !reading.playing) {
        if (calls.isActive()) return enter("call");
        // iOS does not count buffering as playing.
        if (reading.buffering) return enter("starting");
        enter("paused");
        unexplained = true;
        if (clock.uptime() - excusedAt <= CAUSE_WINDOW_MS) enter("ready");
      }
    },

    isAboutToStart: () => phase === "ready",

    /** A newly loaded speaker is silent until it is asked. */
    reloaded() {
      if (phase !== "paused") enter("ready");
    },

    /** Resolves to "unplayable" when the current file is the reason that nothing sounds. */
    async drive(reading, fileLoads) {
      if (phase === "paused") return;
      if (calls.isActive()) {
        // Without audio focus, nothing else would pause for the call.
        if (phase === "sounding" || phase === "starting") speaker.pause();
        if (phase !== "call") enter("call");
        return;
      }
      if (phase === "starting" && inPhaseMs() >= START_PATIENCE_MS) {
        if (await giveUpStarting(reading, fileLoads)) return "unplayable";
      }
      const retryIsDue = phase === "blocked" && inPhaseMs() >= BLOCKED_RETRY_MS;
      if (phase === "ready" || phase === "call" || retryIsDue) {
        enter("starting");
        await speaker.play({ withFocus });
      }
    },

    /** How soon `drive` has something to do by itself. */
    nextCheckInMs() {
      if (phase === "ready") return 0;
      if (phase === "call") return CALL_POLL_MS;
      if (phase === "starting") return Math.max(CALL_POLL_MS, START_PATIENCE_MS - inPhaseMs());
      return phase === "blocked" ? BLOCKED_RETRY_MS - inPhaseMs() : Infinity;
    },

    pause() {
      speaker.pause();
      enter("paused");
    },

    play() {
      if (phase === "sounding") return;
      [withFocus, blocked] = [true, false];
      enter("ready");
    },

    retryIfBlocked() {
      if (blocked && phase !== "paused") this.play();
    },

    /** A swipe from Recents pauses the speaker, just before or just after the app hears of it. */
    excusePause() {
      excusedAt = clock.uptime();
      undoUnexplainedPause();
    },
  };
}
