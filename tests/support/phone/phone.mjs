// An Android phone with a virtual clock. It runs the real app, from index.js down to the device
// files, against fakes of the native modules. Only storage, files and alarms outlive a process.
import { readFileSync } from "node:fs";
import { setImmediate } from "node:timers";
import { createFiles } from "./files.mjs";
import { createKeyValue } from "./keyValue.mjs";
import { createProcess } from "./process.mjs";
import { seededRandom } from "./random.mjs";
import { createTimeline } from "./timeline.mjs";
import { createWakeSystem } from "./wakeModule.mjs";
import { offsetsIn } from "./zones.mjs";

const MOST_EVENTS_AT_ONE_INSTANT = 100_000;

/** Any of these can be given to `createPhone`, or changed on the phone later. */
const SETTINGS = {
  androidVersion: 35,
  maker: "samsung",
  region: null,
  uses24Hours: true,
  ringer: "normal",
  mediaVolume: 0.5,
  allowsExactAlarms: true,
  allowsNotifications: true,
  /** "Pause app activity if unused", which lets Android hibernate the app. */
  pausesUnusedApp: false,
  /** An internet call, or an app that left the mode on after one. */
  communicationMode: false,
  /** React Native drops the task of a service that starts while it is itself starting. */
  tasksToLose: 0,
  /** How long the speaker buffers after a load, a skip or a seek. */
  loadingMs: 0,
  /** Android 15 refuses focus to an app that is not on screen. */
  refusesFocus: false,
  /** `play()` does nothing, with or without focus. */
  blocksSound: false,
  /** How long after boot a service may not start. */
  bootRefusalMs: 0,
  /** Android often leaves an idle process alive. */
  keepsIdleProcess: false,
  /** Some document providers give no lasting access. */
  offersGrants: true,
  picked: null,
  holidayFile: () => JSON.parse(readFileSync("assets/holidays.json", "utf8")),
};

function promisesSettled() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createPhone({ from, zone = "Asia/Seoul", seed = 1, stored, ...settings }) {
  const timeline = createTimeline(Date.parse(from));
  let clockErrorMs = 0;

  const phone = {
    ...SETTINGS,
    ...settings,
    timeline,
    random: seededRandom(seed),
    keyValue: createKeyValue(
      stored,
      (ms) => new Promise((resolve) => phone.process.post(ms, resolve)),
    ),
    files: createFiles(),
    offsetAt: offsetsIn(zone),
    clockTime: () => timeline.now + clockErrorMs,
    process: null,
    isOn: true,
    inCall: false,
    refusesServiceUntil: -Infinity,
    promptTapIsPending: false,
    sabotage: {},

    // What a test can observe.
    heard: [],
    notices: [],
    misuses: [],
    openedSettings: [],
    sessionNotice: null,
    prompt: null,
    promptShown: false,
    alarmClocksRung: [],
    nextAlarmShown: () => phone.wakeSystem.nextAlarmShown(),
    serviceStarts: 0,
    tasksLost: [],
    playlistsBuilt: 0,
    longestQueue: 0,
    holidayFileReads: 0,
    serviceIsRunning: () => phone.process?.activeTasks > 0 || phone.process?.lostTasks > 0,
    lockScreen: () => [...(phone.process?.audio.playlists ?? [])].find((one) => one.lockScreen),

    postNotice({ title, body }) {
      if (phone.allowsNotifications)
        phone.notices.push({ at: timeline.now, text: `${title} ${body}` });
    },

    startProcess({ onScreen = false } = {}) {
      phone.process ??= createProcess(phone, { onScreen });
      return phone.process;
    },

    async runUntil(instant) {
      const until = typeof instant === "string" ? Date.parse(instant) : instant;
      let [lastInstant, events] = [null, 0];
      do {
        await promisesSettled();
        const { process } = phone;
        const idle = process && !process.onScreen && !phone.serviceIsRunning();
        if (idle && !phone.keepsIdleProcess && !timeline.hasDueNow()) phone.kill();
        events = timeline.now === lastInstant ? events + 1 : 0;
        lastInstant = timeline.now;
        if (events > MOST_EVENTS_AT_ONE_INSTANT) throw new Error("The app is spinning");
      } while (timeline.step(until));
    },

    settle: () => phone.runUntil(timeline.now),

    /** Brings the app to the screen. Resolves to the runtime and the functions that screens call. */
    async openApp() {
      const process = phone.startProcess({ onScreen: true });
      process.setOnScreen(true);
      await phone.settle();
      return { ...process.loadEdits(), ...process.runtime };
    },

    async leaveApp() {
      await phone.settle();
      phone.process?.setOnScreen(false);
      await phone.settle();
    },

    /** Taps the prompt, which opens the app. An app that is on screen leaves it for a moment. */
    async tapPrompt() {
      if (!phone.prompt || !phone.allowsNotifications) throw new Error("No prompt is showing");
      phone.wakeSystem.hidePrompt();
      phone.process?.setOnScreen(false);
      phone.promptTapIsPending = true;
      return phone.openApp();
    },

    /** Opens the app, does something in it, and leaves. */
    async use(action) {
      const app = await phone.openApp();
      try {
        return await action(app);
      } finally {
        await phone.leaveApp();
      }
    },

    kill() {
      phone.process?.end();
      phone.keyValue.forgetWrite();
      [phone.process, phone.sessionNotice, phone.promptTapIsPending] = [null, null, false];
    },

    powerOff() {
      phone.kill();
      phone.wakeSystem.loseAlarms();
      phone.wakeSystem.hidePrompt();
      phone.files.reboot();
      [phone.isOn, phone.inCall] = [false, false];
    },

    powerOn() {
      phone.isOn = true;
      phone.refusesServiceUntil = timeline.now + phone.bootRefusalMs;
      phone.wakeSystem.broadcast("BOOT_COMPLETED");
    },

    setZone(name) {
      phone.offsetAt = offsetsIn(name);
      if (phone.isOn) phone.wakeSystem.broadcast("TIMEZONE_CHANGED");
    },

    moveClock(ms) {
      clockErrorMs += ms;
      phone.wakeSystem.followClock();
      if (phone.isOn) phone.wakeSystem.broadcast("TIME_SET");
    },

    /** Revoking deletes the alarms and sends no broadcast; granting sends one. */
    setExactAlarms(allowed) {
      phone.allowsExactAlarms = allowed;
      if (allowed) phone.wakeSystem.broadcast("SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED");
      else phone.wakeSystem.loseAlarms();
    },

    loseFocus: (lasting) => phone.process?.audio.loseFocus({ lasting }),
    regainFocus: () => phone.process?.audio.regainFocus(),

    startCall() {
      phone.inCall = true;
      phone.loseFocus(false);
    },

    endCall() {
      phone.inCall = false;
      phone.regainFocus();
    },

    unplug() {
      phone.process?.audio.pauseFromOutside();
      phone.wakeSystem.signal("unplugged");
    },

    /** Unpatched, expo-audio would pause here. tests/native/audioPatch.test.js holds the patch. */
    swipeFromRecents() {
      phone.process?.setOnScreen(false);
    },
  };

  phone.wakeSystem = createWakeSystem(phone);
  return phone;
}
