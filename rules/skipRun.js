// Presses of Next and Previous in quick succession are one run. A run remembers where it left
// each track, so that a press by mistake costs nothing.
import { SECOND_MS } from "../constants/time";
import { isRandom, lapOf, playheadIn, trackAt } from "./place";

const RUN_GAP_MS = 10 * SECOND_MS;

/** In random order, a track's turn in another round is not the turn that was left. */
function turnKey(list) {
  return isRandom(list) ? `${trackAt(list, 0)} ${lapOf(list)}` : trackAt(list, 0);
}

/** The run that a press at `uptimeMs` belongs to. `run` is the last one, or null. */
export function runAt(run, list, uptimeMs) {
  const goesOn = run && uptimeMs - run.pressedAt < RUN_GAP_MS;
  return { ...(goesOn ? run : { firstLap: lapOf(list), leftAt: {} }), pressedAt: uptimeMs };
}

export function afterLeaving(run, list) {
  const positionMs = Math.max(playheadIn(list), positionLeft(run, list));
  return { ...run, leftAt: { ...run.leftAt, [turnKey(list)]: positionMs } };
}

/** Where the run left the turn that `list` stands on, or 0. */
export function positionLeft(run, list) {
  return run.leftAt[turnKey(list)] ?? 0;
}

export function hasCrossedLoop(run, list) {
  return lapOf(list) > run.firstLap;
}

/** The listener has chosen another position in this turn, so the one that was left is stale. */
export function forgetting(run, list) {
  return { ...run, leftAt: { ...run.leftAt, [turnKey(list)]: 0 } };
}
