// The soak's family. Each schedule has tracks of its own, so that a sound tells whose it is.
import { EVERY_DAY, tracksOf } from "../family.mjs";
import { minuteOf } from "../phone/household.mjs";

export const [SECOND, MINUTE, DAY] = [1000, 60_000, 86_400_000];
export const ZONES = ["America/New_York", "Asia/Seoul", "Europe/London", "Australia/Lord_Howe"];

const plan = (name, nickname, start, minutes, order, tracks) => ({
  name,
  nickname,
  start,
  minutes,
  order,
  tracks,
});

// Too short to be returned to after a failure, which would replay the turns that followed.
const shuffled = (count, seconds, name) => ({
  ...tracksOf(count, seconds, name),
  ...tracksOf(2, Math.min(seconds, 20), name),
});

/** Sound is what a soak spends its time on, so only some windows outlast two minutes of silence. */
export const PLANS = [
  plan("a", "Mina", "07:00", 4, "sequential", tracksOf(3, 500, "a")),
  plan("b", "Joon", "07:04", 1, "random", shuffled(14, 17, "b")),
  plan("c", "Ara", "01:59", 1, "random", shuffled(6, 70, "c")),
  plan("d", "Mina", "23:59", 3, "sequential", tracksOf(5, 25, "d")),
  plan("e", "Ara", "17:00", 1, "random", shuffled(30, 7, "e")),
];

/** For Play now. */
export const SONGS = tracksOf(2, 12, "z");
/** Its file is gone for good. */
export const LOST_SONG = "y1";

export const TRACKS = Object.assign({ [LOST_SONG]: 12 }, SONGS, ...PLANS.map((one) => one.tracks));

export const ownerOf = (track) => track[0];

/** The tracks that come and go: they are edited out, deleted and damaged. */
export const fickleTracksOf = ({ tracks }) => Object.keys(tracks).slice(0, 2);

/** The rest. In random order, their rounds must be whole. */
export const steadyTracksOf = ({ tracks }) => Object.keys(tracks).slice(2);

export function timesOf(startMinute, minutes) {
  const timeOf = (minute) => new Date(minute * MINUTE).toISOString().slice(11, 16);
  return { start: timeOf(startMinute), end: timeOf(startMinute + minutes) };
}

export function usualSchedule({ name, nickname, start, minutes, order, tracks }) {
  return {
    name,
    nickname,
    order,
    ...timesOf(minuteOf(start), minutes),
    tracks: Object.keys(tracks),
    days: name === "a" ? EVERY_DAY.slice(0, 5) : EVERY_DAY,
    enabled: true,
    playInSilent: name !== "e",
  };
}
