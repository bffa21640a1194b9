import { addTracks, perform } from "./household.mjs";
import { createPhone } from "./phone.mjs";

const toIso = (instant) => new Date(instant).toISOString();

/** A stored collection, read straight from the phone's storage. */
export function storedValue(phone, key, empty = []) {
  return JSON.parse(phone.keyValue.values.get(key) ?? "null") ?? empty;
}

/** Every stored session, oldest first, the live one included. */
export function storedSessions(phone) {
  const months = [...phone.keyValue.values.keys()].filter((key) => key.startsWith("PlaySession:"));
  const live = storedValue(phone, "Live", null);
  return [
    ...months.sort().flatMap((key) => storedValue(phone, key)),
    ...(live ? [live.session] : []),
  ];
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
  const sessions = storedSessions(phone);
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
    missing: storedValue(phone, "Track")
      .filter((track) => track.missing)
      .map((track) => track.displayTitle),
  };
}

/** A phone at the scenario's start, with its tracks added. `settings` are those of phone.mjs. */
export async function phoneFor({ from, zone, seed, tracks }, settings) {
  const phone = createPhone({ from, zone, seed, ...settings });
  await phone.use((app) => addTracks(phone, app, tracks));
  return phone;
}

export async function runScenario(scenario) {
  const { from, until, schedules = [], events = [] } = scenario;
  const phone = await phoneFor(scenario);
  const saves = schedules.map((schedule) => ({ at: from, do: "saveSchedule", schedule }));
  const refused = [];
  for (const event of [...saves, ...events].filter(
    ({ at }) => Date.parse(at) <= Date.parse(until),
  )) {
    await phone.runUntil(event.at);
    const message = await perform(phone, event);
    if (message) refused.push({ at: toIso(phone.timeline.now), message });
  }
  await phone.runUntil(until);
  return { ...resultsOf(phone), refused };
}
