import { SECOND_MS } from "../constants/time";
import { dateAt, toIso } from "../rules/calendar";
import { addListening } from "../rules/listening";
import { withSilence } from "../rules/outcomes";
import { newId, upsertRow } from "../utils/rows";

// The speaker reports twice a second, so this keeps saves under five seconds apart.
const SAVE_EVERY_MS = 4 * SECOND_MS;

// What a silence is put down to, by the transport's state. While it should play, a file is loading.
const SILENCE_CAUSES = {
  playing: "files",
  paused: "paused",
  waiting: "call",
  communication: "call",
  interrupted: "call",
  blocked: "blocked",
};

/**
 * The row of a session that begins now. `listId` names the list whose place it moves, and
 * `occurrence` is the Outcome in the making of the window that it serves. Either may be null.
 */
export function newSessionRow({ clock, random }, { profileId, listId, occurrence, paused }) {
  const now = toIso(clock.now());
  return {
    id: newId(random),
    profileId,
    scheduleId: occurrence?.scheduleId ?? null,
    kind: occurrence ? "scheduled" : "instant",
    startedAt: now,
    endedAt: null,
    listenedMs: 0,
    listenedByDate: {},
    state: paused ? "paused" : "playing",
    date: occurrence?.date ?? dateAt(clock.now(), clock.offsetAt),
    savedAt: now,
    listId: listId ?? null,
    occurrence: occurrence ?? null,
  };
}

/** Keeps one open session's row up to date in the store, and saves it with the place. */
export function createSession({ store, device: { clock } }, firstRow) {
  let countedAt = clock.uptime();
  let soundedAt = countedAt;
  let lastState = null;
  let stateSince = countedAt;
  let lastSave = { key: null, uptimeMs: -Infinity };

  const row = () => store.get().openSessions.find(({ id }) => id === firstRow.id);
  const put = (next) => store.stage({ openSessions: upsertRow(store.get().openSessions, next) });
  put(firstRow);

  function countedIn(occurrence, soundedMs, elapsedMs) {
    const heard = { ...occurrence, heardMs: occurrence.heardMs + soundedMs };
    if (soundedMs > 0) return { ...heard, failedAt: undefined };
    return withSilence(heard, SILENCE_CAUSES[lastState ?? firstRow.state], elapsedMs);
  }

  function count(soundedMs, transport) {
    const [before, now, uptimeMs] = [row(), clock.now(), clock.uptime()];
    const state = transport.state();
    const isExcused = [state, lastState].some((one) => one === "paused" || one === "waiting");
    if (soundedMs > 0 || isExcused) soundedAt = uptimeMs;
    put({
      ...before,
      state: state === "paused" ? "paused" : "playing",
      ignoresCommunication: transport.ignoresCommunication() || undefined,
      savedAt: toIso(now),
      listenedMs: before.listenedMs + soundedMs,
      listenedByDate: addListening(before.listenedByDate, now, soundedMs, clock.offsetAt),
      occurrence:
        before.occurrence &&
        countedIn(before.occurrence, soundedMs, Math.round(uptimeMs - countedAt)),
    });
    if (state !== lastState) stateSince = uptimeMs;
    [countedAt, lastState] = [uptimeMs, state];
  }

  return {
    row,
    patch: (fields) => put({ ...row(), ...fields }),

    /** How long it has been silent, leaving out pauses and telephone calls. */
    silentMs: () => clock.uptime() - soundedAt,
    inStateMs: () => clock.uptime() - stateSince,

    count,

    noteState(transport) {
      if (transport.state() !== lastState) count(0, transport);
    },

    /** `key` is whatever must be saved as soon as it changes. Sound is saved every few seconds. */
    saveIfDue(key) {
      const uptimeMs = clock.uptime();
      const isOverdue = uptimeMs - lastSave.uptimeMs >= SAVE_EVERY_MS;
      if (key === lastSave.key && !(isOverdue && row().listenedMs !== lastSave.listenedMs)) return;
      lastSave = { key, uptimeMs, listenedMs: row().listenedMs };
      store.save();
    },
  };
}
