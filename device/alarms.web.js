import { SIGNALS } from "../constants/signals";
import { MINUTE_MS } from "../constants/time";

const CLOCK_JUMP_MS = 500;
// A hidden tab's own timers can run a minute late. A worker's are left alone.
const METRONOME = "setInterval(() => postMessage(0), 250)";

let pendingWakes = [];

function clockSetting() {
  return Date.now() - performance.now() - new Date().getTimezoneOffset() * MINUTE_MS;
}

export const alarms = {
  areQuietWakesPunctual: () => true,

  setPlan({ alarmClocks, quietWakes }) {
    pendingWakes = [...alarmClocks, ...quietWakes].sort((a, b) => a - b);
  },

  acknowledgeWake() {},
  setPrompt() {},
  takePromptTap: () => false,

  /** Signals when a wake is due, and when the clock or zone changed or the computer slept. */
  onSignal(listener) {
    let setting = clockSetting();
    const worker = new Worker(URL.createObjectURL(new Blob([METRONOME])));
    worker.onmessage = () => {
      const jumped = Math.abs(clockSetting() - setting) > CLOCK_JUMP_MS;
      if (!jumped && !(pendingWakes[0] <= Date.now())) return;
      setting = clockSetting();
      pendingWakes = pendingWakes.filter((wake) => wake > Date.now());
      listener(SIGNALS.wake);
    };
  },
};
