// The Kotlin module in modules/playback-wake, with the parts of Android that it leans on.
// tests/native/sharedNames.test.js holds its names and numbers to the Kotlin source.

export const NATIVE_CONSTANTS = {
  TASK_NAME: "ScheduledPlayback",
  RETRY_DELAY_MS: 20_000,
  MAX_ATTEMPTS: 6,
  BOOT_DELAY_MS: 60_000,
  CHANGE_DELAY_MS: 1_000,
};
const { TASK_NAME, RETRY_DELAY_MS, MAX_ATTEMPTS, BOOT_DELAY_MS, CHANGE_DELAY_MS } =
  NATIVE_CONSTANTS;
const INEXACT_LATENESS_MS = 4 * 60_000;

export function createWakeSystem(phone) {
  const { timeline } = phone;
  const armed = new Map();
  let plan = { active: false, wakes: [], windows: [] };

  function cancel(name) {
    timeline.cancel(armed.get(name)?.entry);
    armed.delete(name);
  }

  function arm(name, instant, action) {
    cancel(name);
    const delay = instant - phone.clockTime() + (phone.allowsExactAlarms ? 0 : INEXACT_LATENESS_MS);
    const entry = timeline.after(delay, () => {
      armed.delete(name);
      action();
    });
    armed.set(name, { instant, action, entry });
  }

  function showPrompt() {
    if (!phone.promptShown) phone.postNotice({ title: "Tap to play", body: "" });
    phone.promptShown = true;
  }

  function signal(name) {
    phone.process?.post(0, () => phone.process.onSignal?.({ signal: name }));
  }

  function startService() {
    timeline.after(0, () => {
      // The service stops itself, and nobody is told.
      if (timeline.now < phone.refusesServiceUntil && !phone.process?.onScreen) return;
      phone.sessionNotice = null;
      phone.startProcess().runTask(TASK_NAME);
    });
  }

  function wakeJavaScript(attempt) {
    const now = phone.clockTime();
    const taskRunning = phone.process?.taskRunning;
    if (!(taskRunning || phone.allowsExactAlarms) || attempt >= MAX_ATTEMPTS) {
      if (plan.windows.some(([start, end]) => start <= now && now < end)) showPrompt();
      return;
    }
    arm("retry", now + RETRY_DELAY_MS, () => wakeJavaScript(attempt + 1));
    if (taskRunning) signal("wake");
    else startService();
  }

  function armEarliest() {
    if (plan.wakes.length === 0) return cancel("wake");
    arm("wake", Math.min(...plan.wakes), () => {
      advance([]);
      wakeJavaScript(0);
    });
  }

  function advance(extraWakes) {
    plan.wakes = [...plan.wakes.filter((wake) => wake > phone.clockTime()), ...extraWakes];
    armEarliest();
  }

  return {
    signal,
    armedAlarms: () => Object.fromEntries([...armed].map(([name, { instant }]) => [name, instant])),
    plannedWakes: () => plan.wakes,
    loseAlarms: () => [...armed.keys()].forEach(cancel),

    /** Alarms are set by the phone's clock, so they move with it. */
    followClock() {
      for (const [name, { instant, action }] of [...armed]) arm(name, instant, action);
    },

    broadcast(action) {
      if (phone.process?.taskRunning) signal("wake");
      if (!plan.active) return;
      advance([
        phone.clockTime() + (action === "BOOT_COMPLETED" ? BOOT_DELAY_MS : CHANGE_DELAY_MS),
      ]);
    },

    moduleFor: (process) => ({
      addListener(event, listener) {
        if (event === "onSignal") process.onSignal = listener;
      },
      setPlan(wakes, starts, ends) {
        plan = { active: wakes.length > 0, wakes, windows: starts.map((at, i) => [at, ends[i]]) };
        armEarliest();
      },
      acknowledgeWake: () => cancel("retry"),
      canScheduleExactAlarms: () => phone.allowsExactAlarms,
      startService,
      setTaskRunning(running) {
        process.taskRunning = running;
      },
      showSessionNotice(title, text, stopLabel) {
        phone.sessionNotice = { title, text, buttons: ["Restart", stopLabel] };
      },
      showTapToPlay: showPrompt,
      hideTapToPlay() {
        phone.promptShown = false;
      },
      utcOffsetMinutes: (instant) => phone.offsetAt(instant),
      isInCall: () => phone.inCall,
      countGrants: () => phone.files.grants.size,
      takeGrant: (uri) => phone.offersGrants && Boolean(phone.files.grants.add(uri)),
      releaseGrant: (uri) => phone.files.grants.delete(uri),
      openAlarmSettings: () => phone.openedSettings.push("alarms"),
      openBatterySettings: () => phone.openedSettings.push("battery"),
    }),
  };
}
