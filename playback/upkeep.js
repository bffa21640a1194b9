import { HOUR_MS, SECOND_MS } from "../constants/time";
import { mayStart, outcomeOf } from "../rules/outcomes";
import { loadLists, trackIdsInList } from "../storage/lists";
import { patchRow } from "../utils/rows";
import { createFileWatch } from "./fileWatch";
import { faultNotice, LOOKING_FOR_FILES, silencePrompt, WAITING_TO_SAVE } from "./notices";
import { createWakePlan } from "./wakePlan";
import { NEEDED_TO_PLAY } from "./windowReview";

// How long each state may be silent before a prompt says why.
const PROMPT_AFTER_MS = {
  blocked: 0,
  communication: 20 * SECOND_MS,
  interrupted: 45 * SECOND_MS,
  playing: 45 * SECOND_MS,
};
// Sound that was held for long is not at once a file that will not load.
const RESUME_GRACE_MS = 5 * SECOND_MS;
const RETRY_STORAGE_MS = 20 * SECOND_MS;
// Unsaved progress lives only as long as the process, but the service costs battery.
const HOLD_UNSAVED_MS = 12 * HOUR_MS;

/** What follows the sound in every run: alarms, prompts, files, storage and the service. */
export function createUpkeep(app, agenda, speakerOwner) {
  const { store, device, attempt } = app;
  const { clock, alarms, service } = device;
  const wakePlan = createWakePlan(device);
  const fileWatch = createFileWatch(app);
  const announcedFaults = new Set();
  let isWakeUnanswered = false;
  let failedWindow = null;
  let readAheadId = null;
  let storageTriedAt = clock.uptime();
  let playedAt = -Infinity;

  function findFailedWindow(now) {
    const { outcomes } = store.get();
    return agenda
      .openAt(now)
      .find((one) => outcomeOf(one, outcomes)?.failedAt && mayStart(one, outcomes));
  }

  function wantedFiles(now) {
    const owner = speakerOwner.current();
    if (owner) {
      const { id, startedAt } = owner.session.row();
      const { trackIds } = owner.playthrough.list();
      return { key: id, trackIds, sinceMs: now - Date.parse(startedAt) };
    }
    if (!failedWindow) return null;
    const { id, failedAt } = outcomeOf(failedWindow, store.get().outcomes);
    const trackIds = trackIdsInList(store.get(), failedWindow.schedule.listId);
    return { key: id, trackIds, hasFailed: true, sinceMs: Math.abs(now - Date.parse(failedAt)) };
  }

  async function planAhead(now, nowPlaying) {
    const coming = agenda.comingAfter(now, speakerOwner.current()?.session.row().id);
    // While schedules cannot be read, the alarms that were set for them are the only way back.
    if (!store.isWhole(...NEEDED_TO_PLAY)) return;
    const searching = failedWindow && {
      kind: "scheduled",
      state: "paused",
      endsAt: failedWindow.end,
    };
    const running = nowPlaying ?? searching;
    await wakePlan.update(now, coming, running);
    if (isWakeUnanswered && (!running || service.isRunning())) {
      isWakeUnanswered = false;
      alarms.acknowledgeWake();
    }
    // Read ahead, so that the next window need not wait for storage.
    const nextListId = nowPlaying && coming[0]?.schedule.listId;
    if (nextListId !== readAheadId) loadLists(store, nextListId);
    readAheadId = nextListId;
  }

  /** Returns how soon a prompt may be due. */
  function promptIfSilent(nowPlaying) {
    const patienceMs = PROMPT_AFTER_MS[nowPlaying?.state] ?? Infinity;
    const session = speakerOwner.current()?.session;
    const graceMs = nowPlaying?.state === "playing" ? RESUME_GRACE_MS - session.inStateMs() : 0;
    const leftMs = Math.max(patienceMs - (session?.silentMs() ?? 0), graceMs);
    attempt(() => alarms.setPrompt(leftMs <= 0 ? silencePrompt(nowPlaying) : null));
    return leftMs > 0 ? leftMs : Infinity;
  }

  /** Returns how soon to call this again. */
  function retryStorage() {
    if (store.get().faults.length === 0) return Infinity;
    if (clock.uptime() - storageTriedAt >= RETRY_STORAGE_MS) {
      storageTriedAt = clock.uptime();
      store.open();
      store.settled().then(app.requestRun);
    }
    return storageTriedAt + RETRY_STORAGE_MS - clock.uptime();
  }

  return {
    /** Anything may have changed: the clock, the zone, the alarms. */
    forget() {
      wakePlan.forget();
      isWakeUnanswered = true;
    },

    lookForFilesNow: fileWatch.lookNow,

    /** A window that failed while paused has no transport to hear of Play. */
    unpauseFailedWindow() {
      const { outcomes } = store.get();
      const outcome = failedWindow && outcomeOf(failedWindow, outcomes);
      if (!outcome?.paused) return;
      store.update({ outcomes: patchRow(outcomes, outcome.id, { paused: undefined }) });
    },

    /** Resolves to how soon it has something to do by itself. */
    async afterSound(now, nowPlaying) {
      if (nowPlaying) playedAt = clock.uptime();
      failedWindow = nowPlaying ? null : findFailedWindow(now);
      await attempt(() => planAhead(now, nowPlaying));
      return Math.min(
        promptIfSilent(nowPlaying),
        fileWatch.keepWatching(wantedFiles(now)),
        retryStorage(),
      );
    },

    /** An error is about to end the sound, and may come again at every try. */
    promptForLostSound() {
      const row = speakerOwner.current()?.session.row();
      if (!row?.occurrence || row.state === "paused") return;
      alarms.setPrompt(silencePrompt({ state: "blocked", endsAt: speakerOwner.current().endsAt }));
    },

    async announceFaults() {
      for (const fault of store.get().faults) {
        if (announcedFaults.has(fault.id) || device.lifecycle.isOnScreen()) continue;
        announcedFaults.add(fault.id);
        await device.notices.post(faultNotice(fault));
      }
    },

    /** With nothing playing, the service lives only while files are looked for or a save is owed. */
    letGoOfService() {
      const owesSave =
        store.saveState() === "failing" && clock.uptime() - playedAt < HOLD_UNSAVED_MS;
      if (failedWindow) service.hold(LOOKING_FOR_FILES);
      else if (owesSave) service.hold(WAITING_TO_SAVE);
      else service.release();
    },
  };
}
