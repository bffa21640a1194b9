import mitt from "mitt";
import { MINUTE_MS, SECOND_MS } from "../constants/time";
import { nextInstantAt } from "../rules/calendar";
import { faultsToShow } from "../storage/queries";
import { Refusal } from "../utils/Refusal";
import { createSerialQueue } from "../utils/serial";
import { createAgenda } from "./agenda";
import { historyNameFor } from "./ledger";
import { createLineup } from "./lineup";
import { faultNotice, sessionNotice } from "./notices";
import { createWakePlan } from "./wakePlan";

const RETRY_AFTER_ERROR_MS = 10 * SECOND_MS;

function isSameView(a, b) {
  return a && b ? Object.keys(a).every((name) => a[name] === b[name]) : a === b;
}

/**
 * Every trigger (alarm, edit, timer, speaker, button) runs `reconcile`, which compares what should
 * sound now with what does and mends the difference. Runs go one at a time, and a repeat changes nothing.
 * Emits "change" after each run.
 */
export function createEngine({ store, device, crashReporter }) {
  const { clock, alarms, service } = device;
  const events = mitt();
  const enqueue = createSerialQueue();
  const app = { store, device, attempt };
  const agenda = createAgenda(app);
  const lineup = createLineup(app, agenda);
  const wakePlan = createWakePlan(device);
  const announcedFaults = new Set();
  const reportedErrors = new Set();
  let view = null;
  let listed = null;
  let timer = null;
  let runQueued = false;
  let wakeUnanswered = false;
  let tasksAwaitingRun = 0;

  /** For work whose failure must not stop the sound. Each error is logged once, not at every tick. */
  async function attempt(work) {
    try {
      await work();
    } catch (error) {
      if (reportedErrors.has(error.message)) return;
      reportedErrors.add(error.message);
      await crashReporter.record(error);
    }
  }

  function publish() {
    const next = lineup.describe();
    if (!isSameView(view, next)) view = next;
    events.emit("change");
  }

  /** The ids of the tracks to come, worked out only when asked for and when they can have changed. */
  function remaining() {
    const { schedules, tracks } = store.get();
    if (!isSameView(listed?.basis, { view, schedules, tracks })) {
      const trackIds = (view?.trackId && lineup.session()?.remaining()) || [];
      listed = { basis: { view, schedules, tracks }, trackIds };
    }
    return listed.trackIds;
  }

  function sleepFor(ms) {
    clock.clearTimeout(timer);
    // Every minute at least: the watchdog is pushed on, and the screens learn the time.
    const untilNextMinute = MINUTE_MS - (clock.now() % MINUTE_MS);
    timer = clock.setTimeout(requestRun, Math.max(0, Math.min(ms, untilNextMinute)));
  }

  async function announceFaults() {
    for (const fault of faultsToShow(store.get())) {
      if (announcedFaults.has(fault.id) || device.lifecycle.isOnScreen()) continue;
      announcedFaults.add(fault.id);
      await device.notices.post(faultNotice(fault));
    }
  }

  async function planAhead(now) {
    const coming = agenda.comingAfter(now);
    // While schedules cannot be read, the alarms that were set for them are the only way back.
    if (!store.seesAllSchedules()) return;
    await wakePlan.update(now, coming, view);
    if (wakeUnanswered && (!view || service.isRunning())) {
      wakeUnanswered = false;
      alarms.acknowledgeWake();
    }
  }

  /** Resolves to the instant for which the sound is now right. */
  async function mendSound() {
    const now = clock.now();
    await lineup.review(now);
    if (!lineup.session()) return now;
    await attempt(() => service.hold(sessionNotice(store.get(), lineup.describe())));
    return (await lineup.drive()) ? now : mendSound();
  }

  async function reconcile(action) {
    lineup.session()?.observe();
    if (action) {
      await action();
      lineup.session()?.observe();
    }
    // Planning from a later instant would lose a window that opened in between.
    const now = await mendSound();
    publish();

    const session = lineup.session();
    await attempt(() => planAhead(now));
    await attempt(() => alarms.setPrompt(view?.state === "blocked" ? (view.endsAt ?? 0) : null));
    const untilChange =
      Math.min(agenda.nextChangeAfter(now), view?.endsAt ?? Infinity) - clock.now();
    sleepFor(Math.min(untilChange, session?.nextCheckInMs(lineup.endsAt()) ?? Infinity));
    // Read ahead, so that closing the session will not keep the next window waiting.
    if (session) store.load(historyNameFor(session));
  }

  function run(action) {
    return enqueue(async () => {
      try {
        await reconcile(action);
      } catch (error) {
        await attempt(lineup.abandon);
        await attempt(() => Promise.reject(error));
        publish();
        sleepFor(RETRY_AFTER_ERROR_MS);
      }
      if (!view) await store.settled();
      await attempt(announceFaults);
      if (!view && tasksAwaitingRun === 0) await attempt(service.release);
    });
  }

  function requestRun() {
    if (runQueued) return;
    runQueued = true;
    enqueue(() => (runQueued = false));
    run();
  }

  /** Anything may have changed since the last run: the clock, the zone, the alarms, the storage. */
  async function lookAfresh() {
    await store.open();
    agenda.forget();
    wakePlan.forget();
    wakeUnanswered = true;
  }

  function onSession(command) {
    return (...values) => run(() => lineup.session() && command(lineup.session(), ...values));
  }

  const controls = {
    pause: onSession(({ transport }) => transport.pause()),
    play: onSession(({ transport }) => transport.play()),
    next: onSession((session) => session.skip(1)),
    previous: onSession((session) => session.skip(-1)),
    restart: onSession((session) => session.seek(0)),
    seek: onSession((session, positionMs) => session.seek(positionMs)),
    stop: onSession(lineup.stop),
  };

  const onSignal = {
    wake: () => run(lookAfresh),
    restart: controls.restart,
    stop: controls.stop,
    unplugged: controls.pause,
    taskRemoved: onSession(({ transport }) => transport.excusePause()),
  };

  return {
    ...controls,
    events,

    /** The running session, or null. The same object until something in it changes. */
    view: () => view,
    reading: () => lineup.session()?.reading() ?? null,
    remaining,

    /** Resolves after the first run. Nothing is read until this copy of the app is the only one. */
    start() {
      enqueue(device.lifecycle.becomeOnlyInstance);
      device.speaker.onChange(requestRun);
      store.events.on("edit", () => {
        agenda.forget();
        requestRun();
      });
      alarms.onSignal((signal) => onSignal[signal]());
      device.lifecycle.onReturn(() =>
        run(() => lookAfresh().then(() => lineup.session()?.transport.retryIfBlocked())),
      );
      return run(lookAfresh);
    },

    /** The playback service's task. It stays pending, and the service with it, while a session lives. */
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

    /** Instant play. `endMinute` is a wall-clock time, or null to play the list once. */
    async playNow({ profileId, trackIds, order, endMinute }) {
      if (!profileId) throw new Refusal("Choose a nickname.", "profileId");
      if (trackIds.length === 0) throw new Refusal("Choose something to play.", "trackIds");
      await run(async () => {
        const now = clock.now();
        const endsAt = endMinute === null ? null : nextInstantAt(endMinute, now, clock.offsetAt);
        await lineup.review(now);
        await lineup.startInstant({ profileId, trackIds: [...new Set(trackIds)], order, endsAt });
      });
    },
  };
}
