// Format 2 adds groups, gives each schedule's list an id and its place keys of its own, and has
// outcomes say how much was heard. Rows too damaged to change are passed on, to be set aside.
import { findClash } from "../../rules/clashes";
import { groupOldTracks } from "./groupOldTracks";

const isRow = (row) => typeof row?.id === "string";
const amount = (value) => (Number.isFinite(value) && value > 0 ? value : 0);

function mapRows(rows, change) {
  return Array.isArray(rows) ? rows.map((row) => (isRow(row) ? change(row) : row)) : undefined;
}

function rowsOf(rows) {
  return Array.isArray(rows) ? rows.filter(isRow) : [];
}

/** A session that was running held a later position than its schedule did. */
function placeValues(schedule, entries, live) {
  const { id, lastTrackIndex, shuffle, placeRevision } = schedule;
  const trackIds = entries
    .filter(({ scheduleId }) => scheduleId === id)
    .sort((a, b) => a.position - b.position)
    .map(({ trackId }) => trackId);
  const running = live?.session?.scheduleId === id && live.place?.revision === placeRevision;
  const isRunningOn = (order, trackId) =>
    running && live.place.order === order && live.place.trackId === trackId;
  const positionOn = (order, trackId, savedMs) =>
    amount(isRunningOn(order, trackId) ? (live.place.positionMs ?? savedMs) : savedMs);

  const trackId = trackIds[lastTrackIndex];
  const shuffledId = shuffle?.rounds?.flat?.()[shuffle.cursor];
  const positionMs = positionOn("sequential", trackId, schedule.positionMs);
  const hasPlayhead = isRunningOn("sequential", trackId) || isRunningOn("random", shuffledId);
  const place = {
    lastTrackIndex,
    trackId,
    positionMs,
    lap: 0,
    begun: lastTrackIndex > 0 || positionMs > 0 || placeRevision > 0,
    shuffle: shuffledId
      ? {
          turn: shuffle.cursor,
          reached: shuffle.reached,
          positionMs: positionOn("random", shuffledId, shuffle.positionMs),
        }
      : null,
    playhead: hasPlayhead
      ? {
          order: live.place.order,
          positionMs: amount(live.place.playheadMs ?? live.place.positionMs),
        }
      : null,
    revision: 0,
    unfinished: null,
    heardSinceJumpMs: null,
  };
  return [
    [`Place:${id}`, place],
    [`Rounds:${id}`, shuffledId && { firstRound: 0, rounds: shuffle.rounds }],
  ];
}

/** Format 1 hid all schedules behind one bad row, so a parent may have made them again. */
function withLists(schedules) {
  const later = (row) => rowsOf(schedules.slice(schedules.indexOf(row) + 1));
  return mapRows(schedules, (row) => {
    const { lastTrackIndex, positionMs, shuffle, placeRevision, ...schedule } = row;
    return { ...schedule, listId: row.id, enabled: row.enabled && !findClash(row, later(row)) };
  });
}

function heardMsByOccurrence(sessions) {
  const totals = new Map();
  for (const { scheduleId, listenedByDate, listenedMs } of sessions) {
    const id = `${scheduleId}/${Object.keys(listenedByDate ?? {})[0]}`;
    totals.set(id, (totals.get(id) ?? 0) + amount(listenedMs));
  }
  return totals;
}

function newOutcome({ id, scheduleUpdatedAt, result, ...kept }, heardMs, skippedIds) {
  const outcome = { ...kept, id: `${id}/${kept.startMinute}`, result, heardMs, seen: true };
  if (["missed", "holiday", "skipped"].includes(result)) return { ...outcome, passed: true };
  if (result === "stopped")
    return { ...outcome, result: "partly", cause: "instant", stopped: true };
  return skippedIds.has(id) ? { ...outcome, result: "skipped" } : outcome;
}

function openSessionsOf(live, schedules, heardMs) {
  if (!isRow(live?.session)) return [];
  const { session, date, startMinute, savedAt } = live;
  const schedule = schedules.find(({ id }) => id === session.scheduleId);
  const id = `${session.scheduleId}/${date}`;
  const occurrence = schedule && {
    id: `${id}/${startMinute}`,
    scheduleId: schedule.id,
    date,
    startMinute,
    result: "missed",
    heardMs: (heardMs.get(id) ?? 0) + amount(session.listenedMs),
    windowMs: ((schedule.endMinute - schedule.startMinute + 1440) % 1440) * 60_000,
    silentFor: "closed",
  };
  return [
    { ...session, date, savedAt, listId: schedule?.id ?? null, occurrence: occurrence ?? null },
  ];
}

export async function fromFormat1({ read, keys, clock }) {
  const months = new Set(keys.flatMap((key) => key.match(/^PlaySession:[^~]+/) ?? []));
  const [profiles, tracks, schedules, entries, outcomes, live, skipDays, ...history] =
    await Promise.all([
      read("Profile", { name: "profiles" }),
      read("Track", { name: "tracks" }),
      read("Schedule", { name: "schedules" }),
      read("ScheduleTrack", { name: "scheduleTracks" }),
      read("Outcome", { name: "outcomes" }),
      read("Live", { name: "openSessions" }),
      read("SkipDay"),
      ...[...months].map((key) => read(key)),
    ]);
  const sessions = history.flatMap(rowsOf);
  const heardMs = heardMsByOccurrence(sessions);
  const skippedIds = new Set(rowsOf(skipDays).map(({ id }) => id));
  const listenerIds = new Set(sessions.flatMap((row) => (row.listenedMs > 0 ? row.profileId : [])));
  const mayHaveListened = (id) => listenerIds.has(id) || history.includes(undefined);
  const library = Array.isArray(tracks) ? groupOldTracks(tracks, clock.offsetAt) : {};

  return {
    Profile: mapRows(profiles, (row) =>
      mayHaveListened(row.id) ? { ...row, hasListened: true } : row,
    ),
    Track: library.tracks,
    Group: library.groups,
    Schedule: withLists(schedules),
    ScheduleTrack: mapRows(entries, ({ scheduleId, ...entry }) => ({
      ...entry,
      listId: scheduleId,
    })),
    Outcome: mapRows(outcomes, (row) => newOutcome(row, heardMs.get(row.id) ?? 0, skippedIds)),
    Live: live ? null : undefined,
    OpenSession: live ? openSessionsOf(live, rowsOf(schedules), heardMs) : undefined,
    ...Object.fromEntries(
      rowsOf(schedules).flatMap((schedule) => placeValues(schedule, rowsOf(entries), live)),
    ),
  };
}
