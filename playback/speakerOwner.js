import { isAbout, occurrenceId } from "../rules/occurrences";
import { accountedTo, mayStart, newOutcome, outcomeOf, withOutcomes } from "../rules/outcomes";
import { recordsOfList } from "../storage/collections";
import { trackIdsInList } from "../storage/lists";
import { activeProfiles, scheduleTitle } from "../storage/queries";
import { byId } from "../utils/rows";
import { instantSource, scheduleSource } from "./listSources";
import { filesNotFoundNotice, silentModeNotice, volumeOffNotice } from "./notices";
import { createPlaythrough } from "./playthrough";
import { createSession, newSessionRow } from "./session";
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

/**
 * Decides who has the one speaker: an open window, instant play or nobody. The `owner` is a
 * `session` with its `playthrough`, when it `endsAt`, and the schedule that it was `startedFromId`.
 */
export function createSpeakerOwner(app, agenda) {
  const { store, device } = app;
  let owner = null;
  let lastEnding = null;

  const scheduleOf = (id) => byId(store.get().schedules).get(id);
  const windowOf = () => owner?.session.row().occurrence;
  const titleOfOwner = () => {
    const schedule = scheduleOf(owner.startedFromId);
    return schedule ? scheduleTitle(store.get(), schedule) : "Instant";
  };

  function close(ending, { keepsSound } = {}) {
    const { session, playthrough, startedFromId } = owner;
    const row = session.row();
    lastEnding = {
      ending,
      kind: row.kind,
      label: titleOfOwner(),
      startedFromId,
      date: row.occurrence?.date,
    };
    if (!keepsSound) playthrough.finish();
    fileSession(app, row, ending);
    owner = null;
  }

  /** Gives the speaker to a new session. One that is sounding on the same place just goes on. */
  function handTo(row, { startedFromId, endsAt, source, isRestored, ending }) {
    const before = owner?.session.row();
    const isSeamless = row.listId && before?.listId === row.listId && before.state !== "paused";
    const kept = isSeamless ? owner : null;
    if (owner) close(ending, { keepsSound: isSeamless });
    const listSource = kept?.source ?? source ?? scheduleSource(store, startedFromId);
    kept?.source.follow(startedFromId);
    const start = {
      paused: row.state === "paused",
      isRestored,
      ignoresCommunication: row.ignoresCommunication,
    };
    owner = {
      startedFromId,
      endsAt,
      session: createSession(app, row),
      source: listSource,
      playthrough: kept?.playthrough ?? createPlaythrough(app, listSource, start),
    };
    lastEnding = null;
  }

  /** With the speaker in use, a read is not waited for: it may be stuck behind a slow write. */
  async function isListAtHand({ listId }) {
    const names = recordsOfList(listId);
    if (store.isLoaded(...names)) return true;
    const loading = store.load(...names);
    if (owner) loading.then(app.requestRun);
    else await loading;
    return !owner;
  }

  /** Takes up the session that a dead process left. Instant play does not come back by itself. */
  async function restore(open, now) {
    for (const row of store.get().openSessions) {
      if (row.id === owner?.session.row().id) continue;
      const own = !owner && open.find((occurrence) => isAbout(occurrence, row.occurrence));
      if (!own) {
        fileSession(app, row, "crashed");
        continue;
      }
      await isListAtHand(own.schedule);
      const silentFor = row.state === "paused" ? "paused" : "closed";
      const occurrence = outcomeSoFar(own, { ...row.occurrence, silentFor }, now);
      handTo(
        { ...row, occurrence },
        { startedFromId: own.schedule.id, endsAt: own.end, isRestored: true },
      );
    }
  }

  /** Applies edits to the schedule of a running window. */
  function keepUpWith(occurrence) {
    const { schedule, start, end } = occurrence;
    const row = owner.session.row();
    owner.endsAt = end;
    if (row.occurrence.windowMs !== end - start || row.listId !== schedule.listId) {
      owner.session.patch({
        listId: schedule.listId,
        occurrence: { ...row.occurrence, windowMs: end - start },
      });
    }
    if (schedule.profileId === row.profileId) return;
    // The time so far stays with the first nickname.
    const { occurrence: outcome, listId } = owner.session.row();
    fileSession(app, owner.session.row(), "handedOver");
    const next = {
      profileId: schedule.profileId,
      listId,
      occurrence: outcome,
      paused: row.state === "paused",
    };
    owner.session = createSession(app, newSessionRow(device, next));
  }

  function closeWindowIfOver(open) {
    const own = open.find((occurrence) => isAbout(occurrence, windowOf()));
    if (own) keepUpWith(own);
    else close("closed");
  }

  function closeInstantIfOrphaned() {
    const { profileId, listId } = owner.session.row();
    const schedule = scheduleOf(owner.startedFromId);
    if (!byId(activeProfiles(store.get().profiles)).has(profileId) || (listId && !schedule)) {
      close("stopped");
    } else if (listId && listId !== schedule.listId)
      owner.session.patch({ listId: schedule.listId });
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
      if (owner && (earlier?.paused || earlier?.failedAt)) continue;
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
      const ending = windowOf() || now >= owner?.endsAt ? "ended" : "preempted";
      handTo(row, { startedFromId: schedule.id, endsAt: occurrence.end, ending });
      owner.playthrough.beginSession();
      if (!hasBegun) app.attempt(() => warnIfInaudible(schedule));
      return;
    }
  }

  /** No fade where a window is about to go on from the same place. */
  function fadesAt() {
    const { endsAt } = owner;
    const { kind, listId } = owner.session.row();
    const goesOn = kind === "instant" && listId && agenda.opensOnList(listId, endsAt);
    return goesOn ? Infinity : endsAt;
  }

  function observe() {
    owner?.session.count(owner.playthrough.observe(), owner.playthrough.transport);
  }

  return {
    current: () => owner,
    lastEnding: () => lastEnding,
    observe,
    nextCheckInMs: () => owner?.playthrough.nextCheckInMs(fadesAt()) ?? Infinity,

    /** Ends what is over and opens what is due. */
    async review(now) {
      // With its schedule or its tracks out of sight, a window would be taken for over or failed.
      const seesAll = store.isWhole(...NEEDED_TO_PLAY);
      const open = seesAll ? agenda.openAt(now) : [];
      if (seesAll) await restore(open, now);
      if (windowOf()) closeWindowIfOver(open);
      else if (owner) closeInstantIfOrphaned();
      await openDueWindow(open, now);
      if (owner && now >= owner.endsAt) close("ended");
    },

    /** Resolves to false if the session turned out to have nothing more to play. */
    async drive() {
      const { session, playthrough } = owner;
      const { profileId, occurrence } = session.row();
      const ending = await playthrough.drive({ fadesAt: fadesAt(), profileId });
      session.noteState(playthrough.transport);
      if (!ending) {
        session.saveIfDue(`${playthrough.transport.state()} ${playthrough.countLeaps()}`);
        return true;
      }
      close(ending);
      if (ending === "failed" && !occurrence?.failedAt) {
        await app.notify(filesNotFoundNotice(store.get(), profileId));
      }
      return false;
    },

    /** `from` is the schedule whose place it moves. Without one, `list` is played from its top. */
    startInstant({ profileId, endsAt, from, list }) {
      const row = newSessionRow(device, { profileId, listId: from?.listId });
      const source = list && instantSource({ ...list, once: !endsAt });
      handTo(row, {
        startedFromId: from?.id,
        endsAt: endsAt ?? Infinity,
        source,
        ending: "preempted",
      });
      owner.playthrough.beginSession();
      owner.playthrough.transport.play();
    },

    stop: () => owner && close("stopped"),

    /** Lets go after an error. The open session's row brings it back. */
    abandon() {
      owner = null;
      device.speaker.unload();
    },

    /** What is playing, as screens and notifications show it. */
    describe() {
      if (!owner) return null;
      const { session, playthrough, endsAt, startedFromId } = owner;
      const { kind, profileId, listId, occurrence } = session.row();
      return {
        kind,
        profileId,
        listId,
        startedFromId,
        outcomeId: occurrence?.id,
        occurrenceId: occurrence && occurrenceId(occurrence.scheduleId, occurrence.date),
        label: titleOfOwner(),
        state: playthrough.transport.state(),
        trackId: playthrough.trackId(),
        spotBeforeJump: playthrough.spotBeforeJump(),
        endsAt: Number.isFinite(endsAt) ? endsAt : null,
      };
    },
  };
}
