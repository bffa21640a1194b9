import { SECOND_MS } from "../constants/time";

const HAVE_FUTURE_DATA = 3;

// By playlist: its audio element as last seen, whether that `hasEnded`, and how it came to be current.
const lastSeen = new WeakMap();

// By audio element: the `seconds` that it had last played to or been sent to, and when.
const lastPositions = new WeakMap();

function followPosition(media) {
  const note = () =>
    lastPositions.set(media, { seconds: media.currentTime, uptimeMs: performance.now() });
  media.addEventListener("seeking", note);
  media.addEventListener("timeupdate", () => media.ended || note());
  note();
}

/** At the end Chromium leaps to the duration, which for a raw .aac is a guess that can be hours out. */
function positionOf(media) {
  if (!lastPositions.has(media)) followPosition(media);
  if (!media.ended) return media.currentTime;
  const { seconds, uptimeMs } = lastPositions.get(media);
  return Math.min(media.currentTime, seconds + (performance.now() - uptimeMs) / SECOND_MS);
}

function cameByRunningOut(playlist, media) {
  const last = lastSeen.get(playlist);
  if (last?.media === media) return last.didAutoAdvance;
  const seen = { media, didAutoAdvance: Boolean(last?.hasEnded) };
  media.addEventListener("ended", () => (seen.hasEnded = true), { capture: true });
  lastSeen.set(playlist, seen);
  return seen.didAutoAdvance;
}

/**
 * expo-audio's web playlist reports no errors, says "playing" when autoplay was blocked, and stays
 * "buffering" after a preloaded track. Its audio element knows better.
 */
export function readPlaylist(playlist) {
  const status = playlist.currentStatus;
  const media = playlist._currentMedia;
  return {
    ...status,
    currentTime: positionOf(media),
    playing: !media.error && (media.ended ? status.playing : !media.paused),
    playWhenReady: media.ended || media.error ? undefined : !media.paused,
    didAutoAdvance: cameByRunningOut(playlist, media),
    isBuffering: !media.ended && media.readyState < HAVE_FUTURE_DATA,
    isLoaded: media.readyState > 0,
    error: media.error,
  };
}
