import { addTracks, perform, putFile } from "./household.mjs";
import { createPhone } from "./phone.mjs";

const toIso = (instant) => new Date(instant).toISOString();

/** A stored collection, read straight from the phone's storage. */
export function storedValue(phone, key, empty = []) {
  return JSON.parse(phone.keyValue.values.get(key) ?? "null") ?? empty;
}

/** Every stored session, oldest first, open ones included. */
export function storedSessions(phone) {
  const months = [...phone.keyValue.values.keys()].filter((key) => key.startsWith("PlaySession:"));
  return [
    ...months.sort().flatMap((key) => storedValue(phone, key)),
    ...storedValue(phone, "OpenSession"),
  ];
}

/** The stored sessions, with what a running process has not written yet. */
function sessionsOn(phone) {
  const state = phone.process?.runtime.store.get() ?? {};
  const inMemory = Object.keys(state).filter((name) => /^sessions:|^openSessions$/.test(name));
  const rows = [...storedSessions(phone), ...inMemory.flatMap((name) => state[name])];
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** What the speaker played, with stretches that follow on without a break joined. */
export function heardOn(phone) {
  const joined = [];
  for (const stretch of phone.heard) {
    const until = stretch.until ?? phone.timeline.now;
    if (until === stretch.from) continue;
    const last = joined.at(-1);
    const lastEnd = last && last.offset + (last.until - last.from) / 1000;
    const followsOn = last?.track === stretch.track && last.until === stretch.from;
    if (followsOn && Math.abs(lastEnd - stretch.offset) < 0.01) last.until = until;
    else joined.push({ ...stretch, until });
  }
  return joined;
}

export function resultsOf(phone) {
  const nicknames = new Map(storedValue(phone, "Profile").map((row) => [row.id, row.nickname]));
  const sessions = sessionsOn(phone);
  const listened = {};
  for (const { profileId, listenedByDate } of sessions) {
    const days = (listened[nicknames.get(profileId)] ??= {});
    for (const [date, ms] of Object.entries(listenedByDate))
      days[date] = (days[date] ?? 0) + ms / 1000;
  }
  return {
    heard: heardOn(phone).map((one) => ({
      ...one,
      from: toIso(one.from),
      until: toIso(one.until),
    })),
    sessions: sessions.map(({ profileId, kind, state }) => ({
      nickname: nicknames.get(profileId),
      kind,
      state,
    })),
    listened,
    notices: phone.notices.map(({ at, text }) => ({ at: toIso(at), text })),
    missing: (phone.process?.runtime.store.get().tracks ?? storedValue(phone, "Track"))
      .filter((track) => track.missing)
      .map((track) => track.displayTitle),
  };
}

/** What the screens would show if the app were opened now. */
function shownBy(app) {
  const { schedules, outcomes } = app.store.get();
  const outcomesOf = ({ id }) =>
    outcomes
      .filter(
        ({ scheduleId, id: own }) =>
          scheduleId === id && own !== app.engine.nowPlaying()?.outcomeId,
      )
      .sort((a, b) => a.date.localeCompare(b.date))
      .map(({ date, result }) => [date, result]);
  return {
    outcomes: Object.fromEntries(
      schedules.map((schedule) => [schedule.name, Object.fromEntries(outcomesOf(schedule))]),
    ),
  };
}

/** A phone at the scenario's start, with its tracks added. `settings` are those of phone.mjs. */
export async function phoneFor({ from, zone, seed, region = null, stored, tracks }, settings) {
  const phone = createPhone({ from, zone, seed, region, stored, ...settings });
  if (stored) {
    for (const [title, seconds] of Object.entries(tracks)) {
      phone.files.grants.add(putFile(phone, title, { seconds }).uri);
    }
  }
  await phone.use((app) => stored || addTracks(phone, app, tracks));
  return phone;
}

export async function runScenario(scenario) {
  const { from, until, schedules = [], events = [] } = scenario;
  const phone = await phoneFor({ tracks: {}, ...scenario });
  const saves = schedules.map((schedule) => ({ at: from, do: "saveSchedule", schedule }));
  const refused = [];
  const refuse = (message) => refused.push({ at: toIso(phone.timeline.now), message });
  for (const event of [...saves, ...events].filter(
    ({ at }) => Date.parse(at) <= Date.parse(until),
  )) {
    await phone.runUntil(event.at);
    const message = await perform(phone, event, refuse);
    if (message) refuse(message);
  }
  await phone.runUntil(until);
  // Opening the app comes last, since it may start a window.
  const results = resultsOf(phone);
  return { ...results, ...shownBy(await phone.openApp()), refused };
}
