// What is true around the app, as the soak knows it from its own doings.
import { LOST_SONG, SECOND, TRACKS, ZONES } from "./plans.mjs";

export const FIRST_WORLD = {
  zone: ZONES[0],
  clockErrorMs: 0,
  schedules: {},
  deletedTracks: [LOST_SONG],
  isCardOut: false,
  isFocusTaken: false,
};

const withSchedule = ({ schedules }, name, fields) => ({
  schedules: { ...schedules, [name]: { ...schedules[name], ...fields } },
});

const CHANGES = {
  setZone: (world, { zone }) => ({ zone }),
  setClock: (world, { bySeconds }) => ({ clockErrorMs: world.clockErrorMs + bySeconds * SECOND }),
  saveSchedule: (world, { schedule }) => withSchedule(world, schedule.name, schedule),
  setEnabled: (world, { name, enabled }) => withSchedule(world, name, { enabled }),
  deleteFiles: (world, { tracks }) => ({ deletedTracks: [...world.deletedTracks, ...tracks] }),
  restoreFiles: (world, { tracks }) => ({
    deletedTracks: world.deletedTracks.filter((track) => !tracks.includes(track)),
  }),
  cardOut: () => ({ isCardOut: true }),
  cardIn: () => ({ isCardOut: false }),
  focusLost: () => ({ isFocusTaken: true }),
  focusBack: () => ({ isFocusTaken: false }),
};

export function worldAfter(before, event) {
  const world = { ...before, ...CHANGES[event.do]?.(before, event) };
  return { ...world, goneTracks: world.isCardOut ? Object.keys(TRACKS) : world.deletedTracks };
}

export function hasNoFiles({ window, world }) {
  return window.schedule.tracks.every((track) => world.goneTracks.includes(track));
}

export function phoneStateOf(phone) {
  return {
    isOn: phone.isOn,
    inCall: phone.inCall,
    inCommunication: phone.communicationMode,
    isRingerSilent: phone.ringer !== "normal",
    loadingMs: phone.loadingMs,
    writeMs: phone.keyValue.writeMs,
  };
}
