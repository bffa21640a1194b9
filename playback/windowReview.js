import { isAbout } from "../rules/occurrences";
import { accountedTo, mayStart, newOutcome, outcomeOf, withOutcomes } from "../rules/outcomes";
import { recordsOfList } from "../storage/collections";
import { trackIdsInList } from "../storage/lists";
import { byId } from "../utils/rows";
import { silentModeNotice, volumeOffNotice } from "./notices";
import { newSessionRow } from "./session";
import { fileSession } from "./sessionFiling";

export const NEEDED_TO_PLAY = ["tracks", "schedules", "scheduleTracks"];

/** The Outcome in the making for a window, going on from what has become of it so far. */
function outcomeSoFar(occurrence, earlier, now) {
  const { schedule, start, end } = occurrence;
  const wasEdited = Date.parse(schedule.updatedAt) > start;
  const { passed, seen, cause, ranToMinute, ...kept } = earlier ?? newOutcome(occurrence, "missed");
  const silentFor = kept.silentFor ?? (wasEdited ? "edited" : "late");
  return accountedTo({ ...kept, silentFor, windowMs: end - start }, now - start);
}

/** Returns `review(now)`, which ends what is over and gives the speaker to the window that is due. */
export function createWindowReview(app, agenda, speakerOwner) {
  const { store, device } = app;
  const owner = speakerOwner.current;
  const windowOf = () => owner()?.session.row().occurrence;

  /** With the speaker in use, a read is not waited for: it may be stuck behind a slow write. */
  async function isListAtHand({ listId }) {
    const names = recordsOfList(listId);
    if (store.isLoaded(...names)) return true;
    const loading = store.load(...names);
    if (owner()) loading.then(app.requestRun);
    else await loading;
    return !owner();
  }

  /** Takes up the session that a dead process left. Instant play does not come back by itself. */
  async function restore(open, now) {
    for (const row of store.get().openSessions) {
      if (row.id === owner()?.session.row().id) continue;
      const own = !owner() && open.find((occurrence) => isAbout(occurrence, row.occurrence));
      if (!own) {
        fileSession(app, row, "crashed");
        continue;
      }
      await isListAtHand(own.schedule);
      const silentFor = row.state === "paused" ? "paused" : "closed";
      const occurrence = outcomeSoFar(own, { ...row.occurrence, silentFor }, now);
      speakerOwner.handTo(
        { ...row, occurrence },
        { startedFromId: own.schedule.id, endsAt: own.end, isRestored: true },
      );
    }
  }

  /** Applies edits to the schedule of a running window. */
  function keepUpWith(occurrence) {
    const { schedule, start, end } = occurrence;
    const row = owner().session.row();
    owner().endsAt = end;
    if (row.occurrence.windowMs !== end - start || row.listId !== schedule.listId) {
      owner().session.patch({
        listId: schedule.listId,
        occurrence: { ...row.occurrence, windowMs: end - start },
      });
    }
    if (schedule.profileId === row.profileId) return;
    // The time so far stays with the first nickname.
    const { occurrence: outcome, listId } = owner().session.row();
    const next = {
      profileId: schedule.profileId,
      listId,
      occurrence: outcome,
      paused: row.state === "paused",
    };
    speakerOwner.continueAs(newSessionRow(device, next));
  }

  function closeWindowIfOver(open, now) {
    const own = open.find((occurrence) => isAbout(occurrence, windowOf()));
    if (own) keepUpWith(own);
    else speakerOwner.closeWindow(now);
  }

  async function skipIfSilent(occurrence) {
    if (occurrence.schedule.playInSilent || !(await device.ringer.isSilenced())) return false;
    const outcome = newOutcome(occurrence, "silent");
    store.update({ outcomes: withOutcomes(store.get().outcomes, [outcome]) });
    await app.notify(silentModeNotice(store.get(), occurrence.schedule));
    return true;
  }

  async function warnIfInaudible(schedule) {
    if (await device.ringer.isMediaMuted())
      await app.notify(volumeOffNotice(store.get(), schedule));
  }

  function hasUnfailedTrack({ listId }) {
    const library = byId(store.get().tracks);
    return trackIdsInList(store.get(), listId).some((id) => library.get(id)?.missing === false);
  }

  /** Starts the latest open window that has playing to do, unless it is playing already. */
  async function openDueWindow(open, now) {
    for (const occurrence of [...open].reverse()) {
      if (isAbout(occurrence, windowOf())) return;
      const { schedule } = occurrence;
      const earlier = outcomeOf(occurrence, store.get().outcomes);
      if (!mayStart(occurrence, store.get().outcomes)) continue;
      // A window that would open paused, or may fail again, has nothing to take the speaker for.
      if (owner() && (earlier?.paused || earlier?.failedAt)) continue;
      if (earlier?.failedAt && !hasUnfailedTrack(schedule)) continue;
      const hasBegun = earlier && !earlier.passed;
      if (!hasBegun && (await skipIfSilent(occurrence))) continue;
      if (!(await isListAtHand(schedule))) return;

      const { profileId, listId } = schedule;
      const outcome = outcomeSoFar(occurrence, earlier, now);
      const row = newSessionRow(device, {
        profileId,
        listId,
        occurrence: outcome,
        paused: earlier?.paused,
      });
      const ending = windowOf() || now >= owner()?.endsAt ? "ended" : "preempted";
      speakerOwner.handTo(row, { startedFromId: schedule.id, endsAt: occurrence.end, ending });
      owner().playthrough.beginSession();
      if (!hasBegun) app.attempt(() => warnIfInaudible(schedule));
      return;
    }
  }

  return async function review(now) {
    // With its schedule or its tracks out of sight, a window would be taken for over or failed.
    const seesAll = store.isWhole(...NEEDED_TO_PLAY);
    const open = seesAll ? agenda.openAt(now) : [];
    if (seesAll) await restore(open, now);
    if (windowOf()) closeWindowIfOver(open, now);
    else if (owner()) speakerOwner.keepInstantUpWithEdits();
    await openDueWindow(open, now);
    speakerOwner.closeIfTimeIsUp(now);
  };
}
