import { occurrenceId } from "../rules/occurrences";
import { activeProfiles, scheduleTitle } from "../storage/queries";
import { byId } from "../utils/rows";
import { instantSource, scheduleSource } from "./listSources";
import { filesNotFoundNotice } from "./notices";
import { createPlaythrough } from "./playthrough";
import { createSession, newSessionRow } from "./session";
import { fileSession } from "./sessionFiling";

/**
 * Holds whoever has the one speaker: an open window, instant play or nobody. The `owner` is a
 * `session` with its `playthrough`, when it `endsAt`, and the schedule that it was `startedFromId`.
 * A window in which "Continue now" was chosen also has the instant that it `continuesUntil`.
 */
export function createSpeakerOwner(app, agenda) {
  const { store, device } = app;
  let owner = null;
  let lastEnding = null;

  const scheduleOf = (id) => byId(store.get().schedules).get(id);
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

  /** No fade where the same place is about to go on in another session. */
  function fadesAt() {
    const endsAt = owner.continuesUntil ?? owner.endsAt;
    const { kind, listId } = owner.session.row();
    const goesOn = kind === "instant" && listId && agenda.opensOnList(listId, endsAt);
    return goesOn ? Infinity : endsAt;
  }

  /** `from` is the schedule whose place it moves. Without one, `list` is played from its top. */
  function startInstant({ profileId, endsAt, from, list, ending = "preempted" }) {
    const row = newSessionRow(device, { profileId, listId: from?.listId });
    const source = list && instantSource({ ...list, once: !endsAt });
    handTo(row, { startedFromId: from?.id, endsAt: endsAt ?? Infinity, source, ending });
    owner.playthrough.beginSession();
    owner.playthrough.transport.play();
  }

  function observe() {
    owner?.session.count(owner.playthrough.observe(), owner.playthrough.transport);
  }

  return {
    current: () => owner,
    lastEnding: () => lastEnding,
    observe,
    nextCheckInMs: () => owner?.playthrough.nextCheckInMs(fadesAt()) ?? Infinity,

    handTo,

    /** Stops instant play whose nickname or schedule has been deleted. */
    keepInstantUpWithEdits() {
      const { profileId, listId } = owner.session.row();
      const schedule = scheduleOf(owner.startedFromId);
      if (!byId(activeProfiles(store.get().profiles)).has(profileId) || (listId && !schedule)) {
        close("stopped");
      } else if (listId && listId !== schedule.listId)
        owner.session.patch({ listId: schedule.listId });
    },

    /** Counts from here on in another session's row, with no break in the sound. */
    continueAs(row) {
      fileSession(app, owner.session.row(), "handedOver");
      owner.session = createSession(app, row);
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

    startInstant,

    /** A window that is playing that place goes on first, since stopping it would cost its outcome. */
    continueFrom(from, endsAt) {
      const { kind, listId, state } = owner?.session.row() ?? {};
      if (kind !== "scheduled" || listId !== from.listId || state === "paused") {
        return startInstant({ profileId: from.profileId, from, endsAt });
      }
      owner.continuesUntil = endsAt;
      return owner.playthrough.transport.play();
    },

    /** The owner's window is no longer open. */
    closeWindow(now) {
      const from = scheduleOf(owner.startedFromId);
      const goesOn = from && now < owner.continuesUntil && owner.session.row().state !== "paused";
      if (!goesOn) return close("closed");
      const endsAt = owner.continuesUntil;
      return startInstant({ profileId: from.profileId, from, endsAt, ending: "closed" });
    },

    closeIfTimeIsUp(now) {
      if (now >= owner?.endsAt) close("ended");
      else if (now >= owner?.continuesUntil) close("preempted");
    },

    stop() {
      // Stopping "Continue now" skips no day.
      const isContinuing = Boolean(owner.continuesUntil);
      close(isContinuing ? "preempted" : "stopped");
      if (isContinuing) lastEnding = { ...lastEnding, ending: "stopped", kind: "instant" };
    },

    /** Lets go after an error. The open session's row brings it back. */
    abandon() {
      owner = null;
      device.speaker.unload();
    },

    /** What is playing, as screens and notifications show it. */
    describe() {
      if (!owner) return null;
      const { session, playthrough, startedFromId, continuesUntil } = owner;
      const endsAt = continuesUntil ?? owner.endsAt;
      const { kind, profileId, listId, occurrence } = session.row();
      return {
        kind,
        profileId,
        listId,
        startedFromId,
        stopSkipsDay: kind === "scheduled" && !continuesUntil,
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
