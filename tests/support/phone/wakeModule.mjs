// The Kotlin module in modules/playback-wake.
// tests/native/sharedNames.test.js holds its names and numbers to the Kotlin source.
import { createAlarmManager } from "./alarmManager.mjs";

export const NATIVE_CONSTANTS = {
  TASK_NAME: "ScheduledPlayback",
  RETRY_DELAY_MS: 20_000,
  MAX_ATTEMPTS: 6,
  BOOT_DELAY_MS: 60_000,
  CHANGE_DELAY_MS: 1_000,
  UNUSED_LIMIT_MS: 30_000,
};
const { TASK_NAME, RETRY_DELAY_MS, MAX_ATTEMPTS, BOOT_DELAY_MS, CHANGE_DELAY_MS, UNUSED_LIMIT_MS } =
  NATIVE_CONSTANTS;

// Each kind of wake has an alarm and a retry of its own, under these names.
const ALARM_CLOCK = { wake: "wake", retry: "retry" };
const QUIET = { wake: "quietWake", retry: "quietRetry" };
const KINDS = [ALARM_CLOCK, QUIET];

const AUDIO_MODE = { normal: 0, inCall: 2, inCommunication: 3 };

export function createWakeSystem(phone) {
  const { timeline } = phone;
  const { arm, cancel, ...alarmManager } = createAlarmManager(phone);
  const wakes = new Map(KINDS.map((kind) => [kind, []]));
  let plan = { active: false, windows: [] };
  let promptTimeout = null;

  function hidePrompt() {
    timeline.cancel(promptTimeout);
    [phone.prompt, phone.promptShown] = [null, false];
  }

  function showPrompt(title, body, until) {
    if (phone.prompt?.title !== title || phone.prompt.body !== body) {
      phone.postNotice({ title, body });
    }
    hidePrompt();
    [phone.prompt, phone.promptShown] = [{ title, body }, true];
    const leftMs = until - phone.clockTime();
    if (leftMs > 0) promptTimeout = timeline.after(leftMs, hidePrompt);
  }

  function signal(name) {
    phone.process?.post(0, () => phone.process.onSignal?.({ signal: name }));
  }

  function stopServiceIfLeftUnused(process) {
    timeline.cancel(process.unusedCheck);
    process.unusedCheck = process.post(UNUSED_LIMIT_MS, () => {
      if (!process.taskRunning) process.stopService();
    });
  }

  function startService() {
    timeline.after(0, () => {
      // The service stops itself, and nobody is told.
      if (timeline.now < phone.refusesServiceUntil && !phone.process?.onScreen) return;
      phone.sessionNotice = null;
      phone.startProcess().runTask(TASK_NAME);
      stopServiceIfLeftUnused(phone.process);
    });
  }

  function armAs(kind, name, instant, ring) {
    arm(name, { instant, isAlarmClock: kind === ALARM_CLOCK && phone.allowsExactAlarms, ring });
  }

  function wakeJavaScript(kind, attempt) {
    const now = phone.clockTime();
    const taskRunning = phone.process?.taskRunning;
    if (!(taskRunning || phone.allowsExactAlarms) || attempt >= MAX_ATTEMPTS) {
      const open = plan.windows.findLast(([start, end]) => start <= now && now < end);
      if (open) showPrompt("Tap to play", "", open[1]);
      return;
    }
    armAs(kind, kind.retry, now + RETRY_DELAY_MS, () => wakeJavaScript(kind, attempt + 1));
    if (taskRunning) signal("wake");
    else startService();
  }

  function keep(kind, instants) {
    wakes.set(kind, instants);
    if (instants.length === 0) return cancel(kind.wake);
    armAs(kind, kind.wake, Math.min(...instants), () => {
      advance(kind);
      wakeJavaScript(kind, 0);
    });
  }

  function advance(kind, ...extraWakes) {
    keep(kind, [...wakes.get(kind).filter((wake) => wake > phone.clockTime()), ...extraWakes]);
  }

  return {
    ...alarmManager,
    signal,
    hidePrompt,
    plannedWakes: () => [...wakes.values()].flat().sort((a, b) => a - b),

    broadcast(action) {
      if (phone.process?.taskRunning) signal("wake");
      if (!plan.active) return;
      const delayMs = action === "BOOT_COMPLETED" ? BOOT_DELAY_MS : CHANGE_DELAY_MS;
      advance(ALARM_CLOCK);
      advance(QUIET, phone.clockTime() + delayMs);
    },

    moduleFor: (process) => ({
      addListener(event, listener) {
        if (event === "onSignal") process.onSignal = listener;
      },
      setPlan(alarmClocks, quietWakes, starts, ends) {
        plan = {
          active: alarmClocks.length + quietWakes.length > 0,
          windows: starts.map((start, index) => [start, ends[index]]),
        };
        keep(ALARM_CLOCK, alarmClocks);
        keep(QUIET, quietWakes);
      },
      acknowledgeWake: () => KINDS.forEach(({ retry }) => cancel(retry)),
      canScheduleExactAlarms: () => phone.allowsExactAlarms,
      startService,
      setTaskRunning(running) {
        process.taskRunning = running;
        if (!running) stopServiceIfLeftUnused(process);
      },
      showSessionNotice(title, text, stopLabel) {
        phone.sessionNotice = {
          title,
          text,
          buttons: stopLabel === null ? [] : ["Restart", stopLabel],
        };
      },
      showPrompt,
      hidePrompt,
      takePromptTap() {
        const wasTapped = phone.promptTapIsPending;
        phone.promptTapIsPending = false;
        return wasTapped;
      },
      utcOffsetMinutes: (instant) => phone.offsetAt(instant),
      audioMode() {
        if (phone.inCall) return AUDIO_MODE.inCall;
        return phone.communicationMode ? AUDIO_MODE.inCommunication : AUDIO_MODE.normal;
      },
      mayHibernate: () => phone.androidVersion >= 31 && phone.pausesUnusedApp,
      countGrants: () => phone.files.grants.size,
      takeGrant: (uri) => phone.offersGrants && Boolean(phone.files.grants.add(uri)),
      releaseGrant: (uri) => phone.files.grants.delete(uri),
      openAlarmSettings: () => phone.openedSettings.push("alarms"),
      openBatterySettings: () => phone.openedSettings.push("battery"),
    }),
  };
}
