// A list's `earlier` places are spots (see place.js), newest first, each with the instant `at`
// which it was kept and its `kind`: "start", where a session began, or "jump", where one left.
import { SECOND_MS } from "../constants/time";
import { toIso } from "./calendar";
import { isRandom, jumpTo, moveBy, spotOf, withPosition } from "./place";
import { stepsToPastTurn } from "./shuffle";

const KEPT_OF_EACH_KIND = 5;
const ONE_JUMP_WITHIN_MS = 30 * SECOND_MS;

function withEarlierPlace(list, spot, kind, now) {
  const isAlike = (other) => other.kind === kind && other.order === spot.order;
  const surplus = list.earlier.filter(isAlike).slice(KEPT_OF_EACH_KIND - 1);
  const kept = list.earlier.filter((other) => !surplus.includes(other));
  return { ...list, earlier: [{ ...spot, kind, at: toIso(now) }, ...kept] };
}

export function withSessionStart(list, now) {
  return withEarlierPlace(list, spotOf(list), "start", now);
}

/** Keeps the spot that a jump left. Jumps with little sound between them count as the first. */
export function withJumpFrom(list, spot, now, { standsAlone } = {}) {
  const lastJump = list.earlier.find(({ kind }) => kind === "jump");
  const followsOn = list.heardSinceJumpMs !== null && lastJump?.order === spot.order;
  const kept = followsOn && !standsAlone ? list : withEarlierPlace(list, spot, "jump", now);
  return { ...kept, heardSinceJumpMs: 0 };
}

export function withSoundSinceJump(list, soundedMs) {
  if (list.heardSinceJumpMs === null) return list;
  const heardMs = list.heardSinceJumpMs + soundedMs;
  return { ...list, heardSinceJumpMs: heardMs < ONE_JUMP_WITHIN_MS ? heardMs : null };
}

export function canGoBackTo(list, spot) {
  if (spot.order !== list.order || !list.trackIds.includes(spot.trackId)) return false;
  return !isRandom(list) || spot.lap >= list.shuffle?.firstRound;
}

/** The earlier places that can be gone back to, newest first. */
export function earlierPlacesOf(list) {
  return list.earlier.filter((spot) => canGoBackTo(list, spot));
}

/** In random order, going back replays the same turns. A turn still to come is brought forward. */
export function backAt(list, { trackId, positionMs, lap }, draw) {
  if (!isRandom(list)) return { ...jumpTo(list, trackId, draw), positionMs, lap };
  const steps = stepsToPastTurn(list.shuffle, lap, trackId);
  const atTop = steps === undefined ? jumpTo(list, trackId, draw) : moveBy(list, steps, draw);
  return withPosition(atTop, positionMs);
}
