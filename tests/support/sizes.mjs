// Stored values of a given size, for the benchmark and the tests of limits. They are in format 1,
// and the first start migrates them.
import { seededRandom } from "./phone/random.mjs";
import { dateOn, seoul } from "./seoul.mjs";

export const USUAL = { tracks: 200, schedules: 10, entries: 1000, historyDays: 365 };
export const LARGE = { tracks: 2000, schedules: 100, entries: 10_000, historyDays: 3652 };
const SESSIONS_A_DAY = 10;
const OUTCOME_DAYS = 14;

const idOf = (kind, number) => kind + String(number).padStart(9, "0");
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const isoAt = (day, time) => new Date(seoul(day, time)).toISOString();

export function trackFileName(index) {
  return `The Long Book, part ${index + 1} 이야기.mp3`;
}

function history(days, schedules) {
  const months = {};
  for (let day = -days; day < 0; day += 1) {
    const sessions = times(SESSIONS_A_DAY, (index) => ({
      id: idOf("h", (days + day) * SESSIONS_A_DAY + index),
      profileId: idOf("p", index % 3),
      scheduleId: schedules[index % schedules.length].id,
      kind: "scheduled",
      startedAt: isoAt(day, "07:00"),
      endedAt: isoAt(day, "07:10"),
      listenedMs: 600_000,
      listenedByDate: { [dateOn(day)]: 600_000 },
      state: "ended",
    }));
    (months[`PlaySession:${dateOn(day).slice(0, 7)}`] ??= []).push(...sessions);
  }
  return months;
}

/**
 * Daily ten-minute schedules, end to end from 07:00, every second one in random order, as they stand
 * before dawn on Monday 2027-01-04. `uriOf(index)` gives each track's address.
 */
export function storedValuesOf(size, uriOf) {
  const random = seededRandom(1);
  const longAgo = isoAt(-size.historyDays, "00:00");
  const perSchedule = size.entries / size.schedules;
  const listOf = (index) =>
    times(perSchedule, (position) => idOf("t", (index * 37 + position) % size.tracks));
  const shuffled = (ids) =>
    ids
      .map((id) => [random(), id])
      .sort(([a], [b]) => a - b)
      .map(([, id]) => id);

  const schedules = times(size.schedules, (index) => ({
    id: idOf("s", index),
    profileId: idOf("p", index % 3),
    name: `Schedule ${index + 1}`,
    startMinute: (420 + index * 10) % 1440,
    endMinute: (430 + index * 10) % 1440,
    weekdays: 127,
    skipHolidays: true,
    order: index % 2 ? "sequential" : "random",
    playInSilent: true,
    enabled: true,
    lastTrackIndex: 3,
    positionMs: 45_000,
    shuffle:
      index % 2
        ? null
        : {
            rounds: times(3, () => shuffled(listOf(index))),
            cursor: perSchedule,
            reached: perSchedule,
            positionMs: 45_000,
          },
    placeRevision: 0,
    updatedAt: isoAt(-1, "23:59"),
  }));

  const values = {
    Format: { version: 1 },
    Settings: { batteryNoticeSeen: true, permissionsAsked: true },
    Profile: ["Mina", "Joon", "Ara"].map((nickname, index) => ({
      id: idOf("p", index),
      nickname,
      colorHex: "#ffd43b",
      createdAt: longAgo,
      deletedAt: null,
    })),
    Track: times(size.tracks, (index) => ({
      id: idOf("t", index),
      displayTitle: trackFileName(index).replace(".mp3", ""),
      addedAt: longAgo,
      uri: uriOf(index),
      durationMs: 120_000,
      mimeType: "audio/mpeg",
      missing: false,
      fileName: trackFileName(index),
      sizeBytes: 50_000,
    })),
    Schedule: schedules,
    ScheduleTrack: schedules.flatMap(({ id }, index) =>
      listOf(index).map((trackId, position) => ({
        id: id + trackId,
        scheduleId: id,
        trackId,
        position,
      })),
    ),
    Outcome: times(OUTCOME_DAYS, (index) => dateOn(index - OUTCOME_DAYS)).flatMap((date) =>
      schedules.map(({ id, startMinute, updatedAt }) => ({
        id: `${id}/${date}`,
        scheduleId: id,
        date,
        startMinute,
        scheduleUpdatedAt: updatedAt,
        result: "played",
        ranToMinute: startMinute + 10,
        paused: false,
      })),
    ),
    ...history(size.historyDays, schedules),
  };
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]),
  );
}
