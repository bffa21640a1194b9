import { Platform } from "react-native";
import { PlaybackWake } from "./playbackWake";

const ANDROID_12 = 31;

/** The prompt that is showing, as JSON. Undefined when that is not known. */
let shownPrompt;

export const alarms = {
  /** Before Android 12, Doze lets one quiet wake through in nine minutes. */
  areQuietWakesPunctual: () => Platform.Version >= ANDROID_12,

  setPlan({ alarmClocks, quietWakes, windows }) {
    PlaybackWake.setPlan(
      alarmClocks,
      quietWakes,
      windows.map(({ start }) => start),
      windows.map(({ end }) => end),
    );
  },

  /** Cancels the retry that backs up each alarm. */
  acknowledgeWake() {
    PlaybackWake.acknowledgeWake();
    // The receiver may have put up a prompt of its own.
    shownPrompt = undefined;
  },

  /** Shows `{ title, body, until }`, where an `until` of 0 is no limit. Null takes it away. */
  setPrompt(prompt) {
    const wanted = JSON.stringify(prompt);
    if (wanted === shownPrompt) return;
    if (prompt === null) PlaybackWake.hidePrompt();
    else PlaybackWake.showPrompt(prompt.title, prompt.body, prompt.until);
    shownPrompt = wanted;
  },

  /** True once for each tap on a prompt. */
  takePromptTap() {
    const wasTapped = PlaybackWake.takePromptTap();
    // The tap took the prompt away.
    if (wasTapped) shownPrompt = undefined;
    return wasTapped;
  },

  onSignal(listener) {
    PlaybackWake.addListener("onSignal", ({ signal }) => listener(signal));
  },
};
