// What is stored under which key, and what a value must look like to be believed.
import { DAY_MINUTES } from "../constants/time";
import { countTurns } from "../rules/shuffle";
import { byId } from "../utils/rows";

export const FORMAT_VERSION = 1;

const SESSIONS_PREFIX = "sessions:";
const ORDERS = ["sequential", "random"];

const isText = (value) => typeof value === "string";
const isFlag = (value) => typeof value === "boolean";
const isAmount = (value) => typeof value === "number" && value >= 0;
const isCount = (value) => Number.isInteger(value) && value >= 0;
const isMinute = (value) => isCount(value) && value < DAY_MINUTES;
const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);

function isShuffle(shuffle) {
  return (
    Array.isArray(shuffle?.rounds) &&
    shuffle.rounds.every((round) => Array.isArray(round) && round.every(isText)) &&
    isCount(shuffle.cursor) &&
    isCount(shuffle.reached) &&
    isAmount(shuffle.positionMs) &&
    shuffle.cursor <= shuffle.reached &&
    shuffle.reached < countTurns(shuffle.rounds)
  );
}

function isSchedule(row) {
  return (
    [row.profileId, row.name, row.updatedAt].every(isText) &&
    [row.startMinute, row.endMinute].every(isMinute) &&
    [row.weekdays, row.lastTrackIndex, row.placeRevision].every(isCount) &&
    [row.skipHolidays, row.playInSilent, row.enabled].every(isFlag) &&
    ORDERS.includes(row.order) &&
    isAmount(row.positionMs) &&
    (row.shuffle === null || isShuffle(row.shuffle))
  );
}

function isSession(row) {
  return (
    isText(row.profileId) &&
    isObject(row.listenedByDate) &&
    Object.values(row.listenedByDate).every(isAmount)
  );
}

function isLive(live) {
  return (
    isText(live?.session?.id) &&
    isSession(live.session) &&
    [live.date, live.savedAt].every(isText) &&
    ORDERS.includes(live.place?.order) &&
    isAmount(live.place.positionMs)
  );
}

function isSettings(settings) {
  const checks = {
    holidayRegion: isText,
    crashReporting: isFlag,
    adsConsent: isFlag,
    dismissedKeys: Array.isArray,
  };
  return (
    isObject(settings) &&
    Object.entries(settings).every(([name, value]) => checks[name]?.(value) ?? true)
  );
}

function mergeRows(older, newer) {
  const merged = new Map(byId(older));
  for (const row of newer) merged.set(row.id, row);
  return [...merged.values()];
}

function rows(key, label, isRow) {
  const isValid = (value) =>
    Array.isArray(value) && value.every((row) => typeof row?.id === "string" && isRow(row));
  return { key, label, empty: [], isValid, merge: mergeRows };
}

function record(key, label, isRecord) {
  const isValid = (value) => value === null || isRecord(value);
  return { key, label, empty: null, isValid, merge: (older, newer) => newer };
}

/** The collections that every start reads. */
export const CORE = {
  format: {
    ...record("Format", "format version", (format) => isCount(format.version)),
    merge: (older, newer) => (older?.version > newer?.version ? older : newer),
  },
  profiles: rows("Profile", "nicknames", (row) => isText(row.nickname) && isText(row.colorHex)),
  tracks: rows(
    "Track",
    "audio library",
    (row) => isText(row.uri) && isText(row.displayTitle) && isAmount(row.durationMs),
  ),
  groups: rows("Group", "groups of tracks", (row) => isText(row.name)),
  schedules: rows("Schedule", "schedules", isSchedule),
  scheduleTracks: rows(
    "ScheduleTrack",
    "track lists",
    (row) => isText(row.scheduleId) && isText(row.trackId) && isCount(row.position),
  ),
  skipDays: rows("SkipDay", "skipped days", (row) => isText(row.scheduleId) && isText(row.date)),
  holidays: rows("Holiday", "holidays", (row) => isText(row.date) && isText(row.source)),
  outcomes: rows(
    "Outcome",
    "results of past days",
    (row) => isText(row.scheduleId) && isText(row.date) && isText(row.result),
  ),
  live: record("Live", "place in the last session", isLive),
  settings: {
    key: "Settings",
    label: "settings",
    empty: {},
    isValid: isSettings,
    merge: (older, newer) => ({ ...older, ...newer }),
  },
};

const CRASH_LOG = rows("CrashLog", "crash log", (row) => isText(row.at) && isText(row.message));

/** The name of the collection that holds the sessions begun in `month` ("YYYY-MM"). */
export function sessionsIn(month) {
  return SESSIONS_PREFIX + month;
}

export function collectionNamed(name) {
  if (name === "crashLog") return CRASH_LOG;
  if (!name.startsWith(SESSIONS_PREFIX)) return CORE[name];
  const month = name.slice(SESSIONS_PREFIX.length);
  return rows(`PlaySession:${month}`, `listening history of ${month}`, isSession);
}
