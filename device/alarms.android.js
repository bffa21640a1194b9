import { PlaybackWake } from "./playbackWake";

let promptUntil;

export const alarms = {
  setPlan({ wakes, windows }) {
    PlaybackWake.setPlan(
      wakes,
      windows.map(({ start }) => start),
      windows.map(({ end }) => end),
    );
  },

  /** Cancels the retry that backs up each alarm. */
  acknowledgeWake() {
    PlaybackWake.acknowledgeWake();
    // The receiver may have put up a prompt of its own.
    promptUntil = undefined;
  },

  /** Shows "Tap to play" until an instant (0 for no limit), or with null takes it away. */
  setPrompt(until) {
    if (until === promptUntil) return;
    promptUntil = until;
    if (until === null) PlaybackWake.hideTapToPlay();
    else PlaybackWake.showTapToPlay(until);
  },

  onSignal(listener) {
    PlaybackWake.addListener("onSignal", ({ signal }) => listener(signal));
  },
};
