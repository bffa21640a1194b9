// The words of everything that playback tells the user outside the app's screens.
import { nicknameOf, scheduleTitle, titleOf } from "../storage/queries";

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

export function damagedNotice(state, trackId) {
  return {
    title: "A file is damaged",
    body: `The rest of “${titleOf(state, trackId)}” could not be played, so the list has moved on.`,
  };
}

export function unresumableNotice(state, trackId) {
  return {
    title: "A track could not be resumed",
    body: `This phone can only play “${titleOf(state, trackId)}” from its start, so the list has moved on.`,
  };
}

// Why nothing sounds, by the transport's state.
const SILENCES = {
  blocked: "It's listening time, but the phone didn't let the sound start.",
  communication: "Another app seems to be in a call. If there is none, tap to play now.",
  interrupted: "Another app is using the sound. Tap to take it back.",
  playing: "It's listening time, but the files are not loading.",
};

export function silencePrompt({ state, endsAt }) {
  return { title: "Tap to play", body: SILENCES[state], until: endsAt ?? 0 };
}

export const LOOKING_FOR_FILES = {
  title: "Looking for files",
  text: "Playback starts when one is back",
  stopLabel: null,
};

export const WAITING_TO_SAVE = {
  title: "Waiting to save progress",
  text: "Free some space on the phone",
  stopLabel: null,
};

export function faultNotice({ title, message }) {
  return { title, body: message };
}

/** The service's own notification, which carries Restart and Stop. */
export function sessionNotice(state, nowPlaying) {
  const { label, profileId } = nowPlaying;
  return { title: label, text: nicknameOf(state, profileId), stopLabel: stopLabel(nowPlaying) };
}

export function stopLabel({ stopSkipsDay }) {
  return stopSkipsDay ? "Stop for today" : "Stop";
}
