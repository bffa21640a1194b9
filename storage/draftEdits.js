// An `editing` is a `draft` (see scheduleDrafts.js) on its way from the `original`, with:
// - `givenWindow`: the times as they were when the end was last given. A start is judged against
//   these, since a browser reports each half-typed one, and 07:50 to 08:00 goes by way of 08:50.
// - `beforeOffer`: the draft's own fields that an accepted offer to share has replaced, or null
// - `acceptsOffers`: whether an offer comes switched on
import { endAfterMovingStart } from "../rules/windowEdits";
import { trackIdsOf } from "./queries";
import { schedulesBehind, sharingOffer } from "./scheduleDrafts";

const windowOf = ({ startMinute, endMinute }) => ({ startMinute, endMinute });

export function beginEditing(draft) {
  return {
    original: draft,
    draft,
    givenWindow: windowOf(draft),
    beforeOffer: null,
    acceptsOffers: !draft.id,
  };
}

/** The schedule that the draft shares with, or could: the one it began with comes first. */
export function possiblePartner(state, { original, draft }) {
  return (
    schedulesBehind(state, draft).partner ??
    schedulesBehind(state, { ...draft, sharesWith: original.sharesWith }).partner ??
    sharingOffer(state, draft)
  );
}

/** A move that was meant for one list's place must not be made on another's. */
function withDraft(state, editing, draft) {
  const [before, after] = [editing.draft, draft].map(
    (one) => schedulesBehind(state, one).source?.listId,
  );
  return { ...editing, draft: before === after ? draft : { ...draft, placeMoves: [] } };
}

/** The draft takes the partner's tracks and order, so that joining it changes nothing there. */
function joined(state, editing) {
  const partner = possiblePartner(state, editing);
  if (!partner) return editing;
  const { sharesWith, trackIds, order } = editing.draft;
  const isOffer = partner.id !== editing.original.sharesWith;
  return withDraft(
    state,
    { ...editing, beforeOffer: isOffer ? { sharesWith, trackIds, order } : null },
    {
      ...editing.draft,
      sharesWith: partner.id,
      trackIds: trackIdsOf(state, partner.id),
      order: partner.order,
    },
  );
}

function parted(state, editing) {
  const own = editing.beforeOffer ?? { sharesWith: null };
  return withDraft(state, { ...editing, beforeOffer: null }, { ...editing.draft, ...own });
}

export function withSharing(state, editing, isOn) {
  return isOn ? joined(state, editing) : { ...parted(state, editing), acceptsOffers: false };
}

function withTimes(editing, fields) {
  const draft = { ...editing.draft, ...fields };
  if ("endMinute" in fields) return { ...editing, draft, givenWindow: windowOf(draft) };
  if ("startMinute" in fields) {
    draft.endMinute = endAfterMovingStart(editing.givenWindow, draft.startMinute);
  }
  return { ...editing, draft };
}

/** An accepted offer lapses with the nickname or the tracks for which it was made. */
function withOfferReviewed(state, editing, fields) {
  const { trackIds, order } = { ...editing.beforeOffer, ...fields };
  const kept = { ...editing, beforeOffer: { ...editing.beforeOffer, trackIds, order } };
  const stillStands = sharingOffer(state, editing.draft)?.id === editing.draft.sharesWith;
  return stillStands ? kept : parted(state, kept);
}

export function withFields(state, editing, fields) {
  const timed = withTimes(editing, fields);
  const changed = editing.beforeOffer ? withOfferReviewed(state, timed, fields) : timed;
  const isAlone = !schedulesBehind(state, changed.draft).partner;
  return isAlone && changed.acceptsOffers ? joined(state, changed) : changed;
}
