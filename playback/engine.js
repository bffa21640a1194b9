import mitt from "mitt";
import { SIGNALS } from "../constants/signals";
import { MINUTE_MS, SECOND_MS } from "../constants/time";
import { createSerialQueue } from "../utils/serial";
import { createAgenda } from "./agenda";
import { createInstantPlay } from "./instantPlay";
import { sessionNotice } from "./notices";
import { createSpeakerOwner } from "./speakerOwner";
import { createUpkeep } from "./upkeep";
import { createWindowReview, NEEDED_TO_PLAY } from "./windowReview";

// A browser loads audio on the thread that draws, so a redraw would hold up the first sound.
const SOUND_FIRST_MS = 150;
const RETRY_AFTER_ERROR_MS = 10 * SECOND_MS;

function haveSameFields(a, b) {
  return a && b ? Object.keys(a).every((name) => a[name] === b[name]) : a === b;
}

/**
 * Every trigger (alarm, edit, timer, speaker, button) runs `reconcile`, which compares what should
 * sound now with what does and mends the difference. Runs go one at a time, and a repeat changes
 * nothing. While anything plays, no run waits for storage. Emits "change" after each run.
 */
export function createEngine({ store, device, crashReporter }) {
  const { clock, alarms, service } = device;
  const events = mitt();
  const enqueue = createSerialQueue();
  const notify = (notice) => attempt(() => device.notices.post(notice));
  const app = { store, device, attempt, notify, requestRun };
  const agenda = createAgenda(app);
  const speakerOwner = createSpeakerOwner(app, agenda);
  const review = createWindowReview(app, agenda, speakerOwner);
  const upkeep = createUpkeep(app, agenda, speakerOwner);
  const reportedErrors = new Set();
  let nowPlaying = null;
  let listed = null;
  let timer = null;
  let runQueued = false;
  let tasksAwaitingRun = 0;

  const playthrough = () => speakerOwner.current()?.playthrough;

  /** For work whose failure must not stop the sound. Each error is logged once, not at every tick. */
  async function attempt(work) {
    try {
      await work();
    } catch (error) {
      if (reportedErrors.has(error.message)) return;
      reportedErrors.add(error.message);
      const recording = crashReporter.record(error);
      if (!speakerOwner.current()) await recording;
    }
  }

  /** Returns how soon it must be called again. */
  function publish() {
    const next = speakerOwner.describe();
    if (!haveSameFields(nowPlaying, next)) nowPlaying = next;
    const waitMs = untilRedraw();
    if (waitMs === Infinity) events.emit("change");
    return waitMs;
  }

  /** How long the screens must still wait for a window that has opened on the minute. */
  function untilRedraw() {
    const owner = speakerOwner.current();
    const opensAt = owner?.endsAt - owner?.session.row().occurrence?.windowMs;
    const leftMs = opensAt + SOUND_FIRST_MS - clock.now();
    return leftMs > 0 ? leftMs : Infinity;
  }

  /** The ids of the tracks to come, worked out only when asked for and when they can have changed. */
  function remaining() {
    const { schedules, tracks } = store.get();
    const basis = { nowPlaying, schedules, tracks, leaps: playthrough()?.countLeaps() };
    if (!haveSameFields(listed?.basis, basis)) {
      const trackIds = playthrough()?.remaining() ?? [];
      const isSame = trackIds.join() === listed?.trackIds.join();
      listed = { basis, trackIds: isSame ? listed.trackIds : trackIds };
    }
    return listed.trackIds;
  }

  function sleepFor(ms) {
    clock.clearTimeout(timer);
    // Every minute at least: the watchdog is pushed on, and the screens learn the time.
    const untilNextMinute = MINUTE_MS - (clock.now() % MINUTE_MS);
    timer = clock.setTimeout(requestRun, Math.max(0, Math.min(ms, untilNextMinute)));
  }

  /** Resolves to the instant for which the sound is now right. */
  async function mendSound() {
    const now = clock.now();
    await review(now);
    if (!speakerOwner.current()) return now;
    await attempt(() => service.hold(sessionNotice(store.get(), speakerOwner.describe())));
    return (await speakerOwner.drive()) ? now : mendSound();
  }

  async function reconcile(action) {
    speakerOwner.observe();
    if (action) {
      await action();
      speakerOwner.observe();
    }
    // Planning from a later instant would lose a window that opened in between.
    const now = await mendSound();
    const untilPublish = publish();
    const untilUpkeep = await upkeep.afterSound(now, nowPlaying);
    const nextChange = Math.min(agenda.nextChangeAfter(now), nowPlaying?.endsAt ?? Infinity);
    sleepFor(
      Math.min(nextChange - clock.now(), speakerOwner.nextCheckInMs(), untilUpkeep, untilPublish),
    );
  }

  function run(action) {
    return enqueue(async () => {
      try {
        await reconcile(action);
      } catch (error) {
        await attempt(upkeep.promptForLostSound);
        await attempt(speakerOwner.abandon);
        await attempt(() => Promise.reject(error));
        publish();
        sleepFor(RETRY_AFTER_ERROR_MS);
      }
      if (nowPlaying) await attempt(upkeep.announceFaults);
      await letGoIfIdle();
    });
  }

  async function letGoIfIdle() {
    if (nowPlaying || tasksAwaitingRun > 0) return;
    if (store.saveState() === "saving") store.settled().then(() => enqueue(letGoIfIdle));
    else {
      await attempt(upkeep.announceFaults);
      await attempt(upkeep.letGoOfService);
    }
  }

  function requestRun() {
    if (runQueued) return;
    runQueued = true;
    enqueue(() => (runQueued = false));
    run();
  }

  /** Does `action(now)` with whatever is due already on the speaker. */
  function runReviewed(action) {
    return run(async () => {
      await review(clock.now());
      await action(clock.now());
    });
  }

  /** Anything may have changed since the last run: the clock, the zone, the alarms, the storage. */
  async function lookAfresh() {
    const opening = store.open();
    // Otherwise it has nothing that is worth waiting for behind a slow write.
    if (!speakerOwner.current() && !store.isWhole(...NEEDED_TO_PLAY)) await opening;
    agenda.forget();
    upkeep.forget();
  }

  /** Play, with or without a session: a failed window looks for its files. */
  function startSound() {
    playthrough()?.transport.play();
    upkeep.unpauseFailedWindow();
    upkeep.lookForFilesNow();
  }

  async function meetUser() {
    await lookAfresh();
    if (alarms.takePromptTap()) {
      await review(clock.now());
      startSound();
    } else {
      playthrough()?.transport.retryIfBlocked();
      upkeep.lookForFilesNow();
    }
  }

  function control(command) {
    return (...values) => run(() => playthrough() && command(playthrough(), ...values));
  }

  const controls = {
    pause: control(({ transport }) => transport.pause()),
    play: () => run(startSound),
    next: control((own) => own.skip(1)),
    previous: control((own) => own.skip(-1)),
    restart: control((own) => own.seek(0, { isRestart: true })),
    seek: control((own, positionMs) => own.seek(positionMs)),
    seekBy: control((own, byMs) => own.seekBy(byMs)),
    /** Goes to one of the `remaining` tracks. */
    skipTo: control((own, trackId) => own.skipTo(trackId)),
    /** Goes to an earlier place, such as `nowPlaying().spotBeforeJump`. */
    goBack: control((own, spot) => own.goBack(spot)),
    stop: control(speakerOwner.stop),
  };

  const onSignal = {
    [SIGNALS.wake]: () => run(lookAfresh),
    [SIGNALS.restart]: controls.restart,
    [SIGNALS.stop]: controls.stop,
    [SIGNALS.unplugged]: controls.pause,
  };

  return {
    ...controls,
    ...createInstantPlay(app, speakerOwner, runReviewed),
    events,

    /** What is playing, or null. The same object until something in it changes. */
    nowPlaying: () => nowPlaying,
    /** With nothing playing, how the last session of this process ended, or null. */
    lastEnding: speakerOwner.lastEnding,
    /** `{ positionMs, durationMs }` of the current track, or null. */
    position: () => playthrough()?.position() ?? null,
    remaining,

    /** Resolves after the first run. Nothing is read until this copy of the app is the only one. */
    start() {
      enqueue(device.lifecycle.becomeOnlyInstance);
      device.speaker.onChange(requestRun);
      store.events.on("edit", () => {
        agenda.forget();
        upkeep.lookForFilesNow();
        requestRun();
      });
      alarms.onSignal((signal) => onSignal[signal]());
      device.lifecycle.onReturn(() => run(meetUser));
      return run(meetUser);
    },

    /** The playback service's task. It stays pending, and the service with it, while there is work. */
    serviceTask() {
      return new Promise((release) => {
        attempt(() => service.adopt(release));
        tasksAwaitingRun += 1;
        run(() => {
          tasksAwaitingRun -= 1;
          return lookAfresh();
        });
      });
    },
  };
}
