// Does a step of a mishap on the fake phone, if somebody holding that phone could.
import { perform, putFile } from "../phone/household.mjs";
import { ownerOf, PLANS, TRACKS } from "./plans.mjs";

export const USUAL_LOADING_MS = 30;

const EDITS = ["saveSchedule", "setEnabled", "skipDay", "undoSkip", "playNow", "continueNow"];
const BUTTONS = ["pause", "play", "stopToday", "restart", "next", "previous"];

/** The actions that begin with opening the app. */
export const VISITS = [...EDITS, ...BUTTONS, "openApp"];

function setFiles(phone, event, { goneTracks }) {
  for (const track in TRACKS) phone.files.setDeleted(track, goneTracks.includes(track));
}

const BEYOND_SCENARIOS = {
  deleteFiles: setFiles,
  restoreFiles: setFiles,
  cardOut: setFiles,
  cardIn: setFiles,
  putFile: (phone, { track, flaw }) => putFile(phone, track, { seconds: TRACKS[track], ...flaw }),
  loseTask: (phone) => Object.assign(phone, { tasksToLose: 1 }),
  slowSpeaker: (phone, { loadingMs = USUAL_LOADING_MS }) => Object.assign(phone, { loadingMs }),
  lockScreenPause: (phone) => phone.lockScreen().pause(),
  lockScreenNext: (phone) => phone.lockScreen().next(),
  tapPrompt: (phone) => phone.tapPrompt().then(phone.leaveApp),

  // As the scenarios' own, but it replaces the last, which a long life could not afford to keep.
  failRead({ keyValue }, { nth }) {
    let left = nth;
    keyValue.failRead = (key) => key !== null && (left -= 1) === 0;
  },
};

/** What the listener can see and hear: notifications, the next alarm, and the speaker. */
export function glanceAt(phone) {
  const { title, buttons = [] } = phone.sessionNotice ?? {};
  const playlists = [...(phone.process?.audio.playlists ?? [])];
  return {
    session: buttons.length > 0 && { name: title, isInstant: buttons.includes("Stop") },
    isSounding: playlists.some((one) => one.isPlaying),
    hasService: phone.serviceIsRunning(),
    nextAlarm: phone.nextAlarmShown(),
    hasFocus: playlists.some((one) => one.wantsToPlay || one.resumesWithFocus),
  };
}

const hasSession = (phone) => Boolean(glanceAt(phone).session);
const showsPause = (phone) => Boolean(phone.lockScreen()?.wantsToPlay);

/** Next would use up the turn of a track that nobody has heard, and the rounds could not be told. */
function showsHeardTrack(phone) {
  const last = phone.heard.at(-1);
  const wasHeard = (last?.until ?? phone.timeline.now) > last?.from;
  return wasHeard && phone.lockScreen()?.lockScreen.metadata.title === last.track;
}

function showsSequentialTrack(phone) {
  const isOwner = ({ name }) => name === ownerOf(phone.heard.at(-1).track);
  return showsHeardTrack(phone) && PLANS.find(isOwner)?.order === "sequential";
}

const CONDITIONS = {
  powerOn: (phone) => !phone.isOn,
  powerOff: (phone) => phone.isOn,
  callStart: (phone) => phone.isOn,
  tapPrompt: (phone) => Boolean(phone.prompt),
  pause: hasSession,
  stopToday: hasSession,
  unplug: hasSession,
  // No card offers it while its own window has the speaker.
  continueNow: (phone, { name }) =>
    glanceAt(phone).session.name !== name || glanceAt(phone).session.isInstant,
  restart: showsHeardTrack,
  next: showsHeardTrack,
  previous: showsSequentialTrack,
  lockScreenNext: showsHeardTrack,
  lockScreenPause: (phone) => hasSession(phone) && showsPause(phone),
};

export const canBeDone = (phone, event) => CONDITIONS[event.do]?.(phone, event) ?? true;

/** Resolves to the app's refusal, if any. A parent waits for an edit, however slow the storage. */
export async function act(phone, event, worldAfter) {
  if (event.do in BEYOND_SCENARIOS) {
    await BEYOND_SCENARIOS[event.do](phone, event, worldAfter);
    return phone.settle();
  }
  let lateRefusal;
  const refusal = await perform(phone, event, (message) => (lateRefusal = message));
  while (EDITS.includes(event.do) && phone.process?.visits > 0) {
    await phone.runUntil(phone.timeline.nextInstant());
  }
  return refusal ?? lateRefusal;
}
