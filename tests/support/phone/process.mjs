import { createAudio } from "./audio.mjs";
import { runBundle } from "./bundle.mjs";
import { librariesFor } from "./libraries.mjs";

/** One life of the app's process. */
export function createProcess(phone, { onScreen }) {
  const { timeline } = phone;
  const startedAt = timeline.now;
  const heldTimers = new Set();
  let errorHandler = () => {};

  const process = {
    alive: true,
    onScreen,
    tasks: new Map(),
    activeTasks: 0,
    /** Things that a user is doing on its screens. */
    visits: 0,
    /** Tasks that the service waits for, and JavaScript never got. */
    lostTasks: 0,
    /** Timers are driven by screen frames, which a phone may hold back while its screen is off. */
    timersStall: false,
    appStateListeners: new Set(),

    checkAlive() {
      if (!process.alive) throw new Error("The process is dead");
    },

    post: (ms, action) => timeline.after(ms, () => process.alive && action()),

    throwUncaught: (error) => errorHandler(error, false),

    /** A rejected task never finishes, and so never lets the service stop. */
    runTask(name) {
      phone.serviceStarts += 1;
      if (phone.tasksToLose > 0) {
        phone.tasksToLose -= 1;
        phone.tasksLost.push({ at: timeline.now });
        process.lostTasks += 1;
        return;
      }
      process.activeTasks += 1;
      resumeTimers();
      process.tasks
        .get(name)()({})
        .then(() => {
          process.activeTasks -= 1;
          if (!phone.serviceIsRunning()) phone.sessionNotice = null;
        });
    },

    stopService() {
      if (process.activeTasks > 0) phone.misuses.push("the service was stopped under its task");
      [process.lostTasks, phone.sessionNotice] = [0, null];
    },

    setOnScreen(isOnScreen) {
      if (process.onScreen === isOnScreen) return;
      process.onScreen = isOnScreen;
      resumeTimers();
      process.appStateListeners.forEach((listener) =>
        listener(isOnScreen ? "active" : "background"),
      );
    },

    end() {
      process.audio.playlists.forEach((playlist) => playlist.silence());
      process.alive = false;
    },
  };

  /** JavaScript timers run only while the app is on screen or a task is active. */
  function fire(timer) {
    if (process.onScreen || (process.activeTasks > 0 && !process.timersStall)) timer.callback();
    else heldTimers.add(timer);
  }

  function resumeTimers() {
    for (const timer of heldTimers) timer.entry = process.post(0, () => fire(timer));
    heldTimers.clear();
  }

  const system = {
    now: phone.clockTime,
    uptime: () => timeline.now - startedAt,
    random: phone.random,
    setTimeout(callback, ms) {
      const timer = { callback, entry: process.post(ms, () => fire(timer)) };
      return timer;
    },
    clearTimeout(timer) {
      timeline.cancel(timer?.entry);
      heldTimers.delete(timer);
    },
    ErrorUtils: {
      getGlobalHandler: () => errorHandler,
      setGlobalHandler: (handler) => (errorHandler = handler),
    },
  };

  process.audio = createAudio(phone, process);
  return Object.assign(process, runBundle(librariesFor(phone, process), system));
}
