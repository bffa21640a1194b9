// What two readings of the speaker, one `before` and one `after`, say has happened between them.
import { SECOND_MS } from "../constants/time";
import { isInLastSecond } from "./place";

const SEEK_BACK_TOLERANCE_MS = SECOND_MS;
const SEEK_TOLERANCE_MS = 5 * SECOND_MS;
const FRESH_READING_MS = 2 * SECOND_MS;

const elapsedMs = (before, after) => after.uptimeMs - before.uptimeMs;

/** Whether it went on because the track ran out, and not by Next. iOS does not say. */
export function ranOutBetween(before, after) {
  const wasNearEnd = before.durationMs - before.positionMs <= elapsedMs(before, after) + SECOND_MS;
  return after.moved > 0 && (after.didRunOut ?? (before.playing && wasNearEnd));
}

/** The position at which the track ran out, if the readings are close enough to tell. */
export function endBetween(before, after) {
  if (after.moved !== 1 || elapsedMs(before, after) >= FRESH_READING_MS) return undefined;
  return before.positionMs + Math.max(0, elapsedMs(before, after) - after.positionMs);
}

/** Whether the position has moved in a way that playing does not explain. */
export function wasSoughtBetween(before, after) {
  const aheadMs = after.positionMs - before.positionMs;
  return (
    aheadMs < -SEEK_BACK_TOLERANCE_MS || aheadMs > elapsedMs(before, after) + SEEK_TOLERANCE_MS
  );
}

export function isLoaded({ buffering, stopped, failed }) {
  return !buffering && !stopped && !failed;
}

/** How a seek to `wantedMs` has come out: "there", "short", or "pastEnd" if the file is shorter. */
export function landingOf({ positionMs, durationMs }, wantedMs) {
  if (isInLastSecond(positionMs, durationMs) && wantedMs >= durationMs) return "pastEnd";
  return positionMs >= wantedMs - SEEK_TOLERANCE_MS ? "there" : "short";
}
