import { createAudioPlayer } from "expo-audio";
import { SECOND_MS } from "../constants/time";
import { withTimeLimit } from "../utils/timeLimit";

const LIMIT_MS = 15 * SECOND_MS;

/** Loads a file without playing it. Resolves to `{ durationMs }`, 0 if unknown, or to null. */
export async function tryLoading(uri) {
  const player = createAudioPlayer({ uri });
  let subscription;
  const outcome = new Promise((resolve) => {
    // Events only: on the web, `currentStatus` says "loaded" from the start.
    subscription = player.addListener("playbackStatusUpdate", (status) => {
      if (status.error || status.isLoaded) resolve(status);
    });
  });
  const status = await withTimeLimit(outcome, LIMIT_MS);
  subscription.remove();
  player.remove();
  player.release();
  if (!status || status.error) return null;
  const known = Number.isFinite(status.duration) && status.duration > 0;
  return { durationMs: known ? Math.round(status.duration * SECOND_MS) : 0 };
}
