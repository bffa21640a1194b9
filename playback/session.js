import { SECOND_MS } from "../constants/time";
import { toIso } from "../rules/calendar";
import { addListening } from "../rules/listening";
import { nicknameOf, titleOf } from "../storage/queries";
import { byId } from "../utils/rows";
import { createCursor } from "./cursor";
import { createDeck } from "./deck";
import { createTransport } from "./transport";

// The speaker reports twice a second, so this keeps saves under five seconds apart.
const SAVE_EVERY_MS = 4 * SECOND_MS;
const FADE_MS = 3 * SECOND_MS;
const FADE_STEP_MS = 100;

/**
 * One stretch of playback: a program on the speaker, and the small `live` record that lets it
 * outlast the process. `live` is new, or what a process that died left in the store.
 */
export function createSession(app, program, live) {
  const { store, device } = app;
  const { clock, speaker, files } = device;
  const cursor = createCursor(app, program, live.place);
  const deck = createDeck(app, cursor);
  const transport = createTransport(device, { paused: live.session.state === "paused" });
  let row = live.session;
  let { startMinute } = live;
  let lastSave = { key: null, uptimeMs: -Infinity, positionMs: null };
  let observedAt = Date.parse(live.savedAt);
  let searching = false;
  if (live.place && live.session.state === "playing") cursor.settle();

  function record() {
    const days = Object.entries(row.listenedByDate).map(([date, ms]) => [date, Math.round(ms)]);
    return {
      date: live.date,
      startMinute,
      place: cursor.place(),
      savedAt: toIso(observedAt),
      session: {
        ...row,
        state: transport.state() === "paused" ? "paused" : "playing",
        listenedByDate: Object.fromEntries(days),
        listenedMs: days.reduce((sum, [, ms]) => sum + ms, 0),
      },
    };
  }

  function saveIfDue() {
    const { trackId, positionMs } = cursor.place();
    const key = `${transport.state()} ${trackId} ${startMinute}`;
    const overdue = clock.uptime() - lastSave.uptimeMs >= SAVE_EVERY_MS;
    const sounding = deck.reading()?.playing;
    const moved = sounding ? positionMs < lastSave.positionMs : positionMs !== lastSave.positionMs;
    if (key === lastSave.key && !moved && !(sounding && overdue)) return;
    lastSave = { key, positionMs, uptimeMs: clock.uptime() };
    store.update({ live: record() });
  }

  function observe() {
    if (!deck.reading()) return;
    observedAt = clock.now();
    const soundedMs = deck.observe({ follow: Boolean(program.read()) });
    const listenedByDate = addListening(row.listenedByDate, observedAt, soundedMs, clock.offsetAt);
    row = { ...row, listenedByDate };
    transport.observe(deck.reading());
  }

  async function currentFileLoads() {
    const { uri } = byId(store.get().tracks).get(deck.reading().trackId);
    return Boolean(await files.tryLoading(await files.addressOf(uri)));
  }

  function describeOnLockScreen() {
    speaker.describe({
      title: titleOf(store.get(), deck.reading().trackId),
      artist: nicknameOf(store.get(), row.profileId),
    });
  }

  /** Makes the speaker do what it should. Resolves to "ended" or "failed" if it has no more to play. */
  async function drive(endsAt) {
    if (transport.isAboutToStart()) deck.reloadIfStopped();
    // Play after Pause goes on from the very position, even if the app was restarted in between.
    const cued = await deck.cue({ exactly: transport.state() === "paused" });
    if (cued === "ended" || cued === "failed") return cued;
    if (cued !== "unchanged") transport.reloaded();
    searching = cued === "searching";
    if (!searching) {
      speaker.setVolume(Math.max(0, Math.min(1, (endsAt - clock.now()) / FADE_MS)));
      await deck.queueUpcoming();
      if (await transport.drive(deck.reading(), currentFileLoads)) {
        deck.failCurrent();
        return drive(endsAt);
      }
      await app.attempt(describeOnLockScreen);
    }
    saveIfDue();
  }

  return {
    get profileId() {
      return row.profileId;
    },
    kind: live.session.kind,
    scheduleId: live.session.scheduleId,
    date: live.date,
    transport,
    record,
    observe,
    drive,
    skip: deck.skip,
    seek: deck.seek,
    reading: deck.reading,
    remaining: cursor.remaining,

    /** An edit that keeps the window open does not make a new occurrence of it. */
    keepUpWith(schedule) {
      startMinute = schedule.startMinute;
    },

    /** Counts from here on in another PlaySession row. */
    continueAs(nextRow) {
      row = nextRow;
    },

    nextCheckInMs(endsAt) {
      const untilFade = endsAt - FADE_MS - clock.now();
      return searching ? 0 : Math.min(transport.nextCheckInMs(), Math.max(untilFade, FADE_STEP_MS));
    },

    /** Stores the place, once the speaker is silent. Returns the final record. */
    finish() {
      cursor.settle();
      return record();
    },
  };
}
