// The place that saving a draft would give, worked out without saving it.
import { earlierPlacesOf } from "../rules/earlierPlaces";
import { movePlace } from "../rules/moves";
import { isRandom, trackAt } from "../rules/place";
import { recordsOfList } from "./collections";
import { listOf, moveContext } from "./lists";
import { listAfterEdit, schedulesBehind } from "./scheduleDrafts";

// A preview must not flicker, so it draws the same each time. Saving draws for real.
const STEADY_DRAW = () => 0.999;

const lastPreviews = new WeakMap();

/** The lists that a preview of the draft reads. */
export function listIdsBehind(state, draft) {
  const { stored, source } = schedulesBehind(state, draft);
  return [stored?.listId, source?.listId].filter(Boolean);
}

function withoutRepeats(spots) {
  const isSame = (a, b) => a.trackId === b.trackId && a.positionMs === b.positionMs;
  return spots.filter((spot, index) => spots.findIndex((other) => isSame(spot, other)) === index);
}

/** Whether, in random order, the track to come first is yet to be drawn. */
function awaitsDraw(state, draft) {
  const lastSet = draft.placeMoves.findLast(({ type }) => type !== "shift");
  if (lastSet) return lastSet.type === "startOver";
  const { source } = schedulesBehind(state, draft);
  const drawnId = source && trackAt({ ...listOf(state, source), order: "random" }, 0);
  return !draft.trackIds.includes(drawnId);
}

function workOut(state, draft, now) {
  const context = moveContext(state, now, STEADY_DRAW);
  const unmoved = listAfterEdit(state, { ...draft, placeMoves: [] }, context);
  const list = draft.placeMoves.reduce((one, move) => movePlace(one, move, context), unmoved);
  return {
    list,
    trackId: isRandom(list) && awaitsDraw(state, draft) ? undefined : trackAt(list, 0),
    earlierPlaces: withoutRepeats(earlierPlacesOf(unmoved)),
  };
}

/**
 * `{ list, trackId, earlierPlaces }`. There is no `trackId` while it depends on a draw still to be
 * made. It is asked for at every change of the store, and worked out only when its lists change.
 */
export function previewOf(state, draft, now) {
  const records = listIdsBehind(state, draft).flatMap(recordsOfList);
  const basis = ["schedules", "scheduleTracks", "tracks", ...records].map((name) => state[name]);
  const last = lastPreviews.get(draft);
  if (!last || basis.some((part, index) => part !== last.basis[index])) {
    lastPreviews.set(draft, { basis, preview: workOut(state, draft, now) });
  }
  return lastPreviews.get(draft).preview;
}
