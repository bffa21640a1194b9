// What is stored under which key. `sift(value)` gives the part of a value that can be believed,
// or undefined if none can, and `merge(older, newer)` joins two values of one collection.
import { findClash } from "../rules/clashes";
import { byId } from "../utils/rows";
import {
  isAmount,
  isCount,
  isEarlierPlaces,
  isOpenSession,
  isOutcome,
  isPlace,
  isRounds,
  isSchedule,
  isSession,
  isSettings,
  isText,
} from "./shapes";

export function mergeRows(older, newer) {
  const merged = new Map(byId(older));
  for (const row of newer) merged.set(row.id, row);
  return [...merged.values()];
}

/** A schedule that comes back after it was made again is switched off. */
function mergeSchedules(older, newer) {
  const yielding = older.map((row) => (findClash(row, newer) ? { ...row, enabled: false } : row));
  return mergeRows(yielding, newer);
}

function rows(key, label, isRow) {
  const isSound = (row) => typeof row?.id === "string" && isRow(row);
  function sift(value) {
    if (!Array.isArray(value)) return undefined;
    return value.every(isSound) ? value : value.filter(isSound);
  }
  return { key, label, empty: [], sift, merge: mergeRows };
}

/** A record that comes back wins: the newer one was begun without it. */
function record(key, label, isRecord) {
  const sift = (value) => (value === null || isRecord(value) ? value : undefined);
  return { key, label, empty: null, sift, merge: (older, newer) => older ?? newer };
}

/** The collections that every start reads. */
export const CORE = {
  profiles: rows("Profile", "nicknames", (row) => isText(row.nickname) && isText(row.colorHex)),
  tracks: {
    ...rows(
      "Track",
      "audio library",
      (row) => isText(row.uri) && isText(row.displayTitle) && isAmount(row.durationMs),
    ),
    // It is large, and what playback learns of files can be learnt again.
    waitsForQuiet: true,
  },
  groups: rows("Group", "groups of tracks", (row) => isText(row.name)),
  schedules: { ...rows("Schedule", "schedules", isSchedule), merge: mergeSchedules },
  scheduleTracks: rows(
    "ScheduleTrack",
    "track lists",
    (row) => isText(row.listId) && isText(row.trackId) && isCount(row.position),
  ),
  skipDays: rows("SkipDay", "skipped days", (row) => isText(row.scheduleId) && isText(row.date)),
  holidays: rows("Holiday", "holidays", (row) => isText(row.date) && isText(row.source)),
  outcomes: rows("Outcome", "results of past days", isOutcome),
  openSessions: rows("OpenSession", "last session", isOpenSession),
  settings: {
    key: "Settings",
    label: "settings",
    empty: {},
    sift: (value) => (isSettings(value) ? value : undefined),
    merge: (older, newer) => ({ ...older, ...newer }),
  },
};

/** The collections that are read when needed. A name is a kind, with a month or a list's id. */
const ON_DEMAND = {
  crashLog: () => rows("CrashLog", "crash log", (row) => isText(row.at) && isText(row.message)),
  sessions: (month) => rows(`PlaySession:${month}`, `listening history of ${month}`, isSession),
  place: (listId) => record(`Place:${listId}`, "place in a list", isPlace),
  rounds: (listId) => record(`Rounds:${listId}`, "shuffled order of a list", isRounds),
  earlier: (listId) => record(`EarlierPlaces:${listId}`, "earlier places", isEarlierPlaces),
};

/** The name of the collection that holds the sessions begun in `month` ("YYYY-MM"). */
export function sessionsIn(month) {
  return `sessions:${month}`;
}

/** The names of the records that hold a list's place, its rounds and its earlier places. */
export function recordsOfList(listId) {
  return [`place:${listId}`, `rounds:${listId}`, `earlier:${listId}`];
}

/** Whether a collection changes as audio plays. */
export function changesWithSound(name) {
  return /^(openSessions$|place:|rounds:|earlier:)/.test(name);
}

export function collectionNamed(name) {
  const [kind, id] = name.split(":");
  return CORE[name] ?? ON_DEMAND[kind](id);
}
