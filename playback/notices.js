// The words of everything that playback tells the user outside the app's screens.
import { nicknameOf, scheduleTitle } from "../storage/queries";

export function silentModeNotice(state, schedule) {
  return {
    title: "Skipped: the phone is on silent",
    body: `“${scheduleTitle(state, schedule)}” is set not to play in silent or vibrate mode.`,
  };
}

export function filesNotFoundNotice(state, profileId) {
  return {
    title: "Files not found",
    body: `None of the tracks for ${nicknameOf(state, profileId)} could be opened. Check the audio library.`,
  };
}

export function volumeOffNotice(state, schedule) {
  return {
    title: "Media volume is off",
    body: `“${scheduleTitle(state, schedule)}” is playing but cannot be heard. Turn the volume up.`,
  };
}

export function faultNotice({ title, message }) {
  return { title, body: message };
}

/** The service's own notification, which carries Restart and Stop. */
export function sessionNotice(state, { label, profileId, kind }) {
  return { title: label, text: nicknameOf(state, profileId), stopLabel: stopLabel(kind) };
}

export function stopLabel(kind) {
  return kind === "instant" ? "Stop" : "Stop for today";
}
