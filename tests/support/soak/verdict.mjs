// Judges a life from life.mjs by what the speaker played, with windows worked out by Temporal.
import { minuteOf } from "../phone/household.mjs";
import { heardOn, storedSessions, storedValue } from "../phone/scenario.mjs";
import { EVERY_DAY } from "../family.mjs";
import { brokenRound } from "../rounds.mjs";
import { windowByTemporal } from "../temporalWindows.mjs";
import { STEADY_TRACKS } from "./life.mjs";

const DAY_MS = 86_400_000;
const LOST_PER_CRASH_MS = 5000;
const INSTANT_PLAY_MS = 100_000;
// Loading, and the second that a clock or zone change takes to reach a closed app.
const SLACK_MS = 1500;
// A boot, or a start that was refused after one, takes this long to settle.
const SETTLING_MS = 120_000;

const when = (instant) => new Date(instant).toISOString();
const total = (items, amountOf) => items.reduce((sum, item) => sum + amountOf(item), 0);
const overlapMs = (stretch, start, end) =>
  Math.max(0, Math.min(stretch.until, end) - Math.max(stretch.from, start));

/** The windows, in true time, that touch the span in which one state of the world held. */
function windowsIn({ at, until, world }) {
  const windows = [];
  for (let day = Math.floor(at / DAY_MS) - 3; day <= until / DAY_MS + 2; day += 1) {
    const date = when(day * DAY_MS).slice(0, 10);
    for (const plan of Object.values(world.schedules)) {
      if (!plan.enabled || !plan.days.includes(EVERY_DAY[(day + 3) % 7])) continue;
      const minutes = { startMinute: minuteOf(plan.start), endMinute: minuteOf(plan.end) };
      const { start, end } = cachedWindow(minutes, date, world.zone);
      windows.push({
        plan,
        date,
        start: start - world.clockErrorMs,
        end: end - world.clockErrorMs,
      });
    }
  }
  return windows.filter(({ start, end }) => end > at && start < until);
}

const knownWindows = new Map();

function cachedWindow(...values) {
  const key = JSON.stringify(values);
  if (!knownWindows.has(key)) knownWindows.set(key, windowByTemporal(...values));
  return knownWindows.get(key);
}

function strayFaults(span, windows, heard, instantIsOn) {
  return heard.flatMap((stretch) => {
    const [from, until] = [Math.max(stretch.from, span.at), Math.min(stretch.until, span.until)];
    const inWindow = ({ plan, start, end }) =>
      plan.tracks.includes(stretch.track) && start <= from && until <= end;
    const allowed = stretch.track.startsWith("z") ? instantIsOn : windows.some(inWindow);
    return allowed ? [] : [`${stretch.track} sounded outside any window at ${when(from)}`];
  });
}

/** A window that nothing disturbed must be heard in full. Any other must have its outcome. */
function windowFaults(span, window, heard, outcome, windows) {
  const { plan, start, end } = window;
  const label = `window ${plan.name} of ${window.date}`;
  if (!outcome) return [`${label} has no outcome`];
  const { isOn, inCall, silent } = span.world;
  const overlapped = windows.some(
    (other) => other !== window && other.start < end && start < other.end,
  );
  if (start < span.at + SETTLING_MS || !isOn || inCall || overlapped || outcome.firstAt < start)
    return [];
  if (silent && !plan.playInSilent)
    return total(heard, (one) => overlapMs(one, start, end))
      ? [`${label} ignored silent mode`]
      : [];
  const ownHeard = heard.filter(({ track }) => track.startsWith(plan.name));
  const silenceMs = end - start - total(ownHeard, (stretch) => overlapMs(stretch, start, end));
  return silenceMs > SLACK_MS ? [`${label} was silent for ${silenceMs} ms`] : [];
}

function roundFaults(heard) {
  return STEADY_TRACKS.flatMap((steady) => {
    const turns = heard
      .map(({ track }) => track)
      .filter((track) => track[0] === steady[0][0])
      .filter((track, index, all) => track !== all[index - 1] && steady.includes(track));
    return brokenRound(turns, steady) ?? [];
  });
}

export function judge({ phone, log, outcomes }) {
  const heard = heardOn(phone);
  const idOf = new Map(storedValue(phone, "Schedule").map(({ name, id }) => [name, id]));
  const faults = [
    ...phone.misuses,
    ...storedValue(phone, "CrashLog").map(({ stack }) => stack),
    ...roundFaults(heard),
  ];
  let [windowCount, instantLeftMs, first] = [0, 0, 0];

  log.forEach((entry, index) => {
    const span = { ...entry, until: log[index + 1]?.at ?? phone.timeline.now };
    while (heard[first]?.until <= span.at) first += 1;
    let last = first;
    while (heard[last]?.from < span.until) last += 1;
    const inSpan = heard
      .slice(first, last)
      .filter((one) => overlapMs(one, span.at, span.until) > 0);
    const windows = windowsIn(span);

    if (entry.did === "playNow" || (entry.did === "restart" && instantLeftMs > 0))
      instantLeftMs = INSTANT_PLAY_MS;
    const songs = inSpan.filter(({ track }) => track.startsWith("z"));
    instantLeftMs -= total(songs, (stretch) => overlapMs(stretch, span.at, span.until));
    faults.push(...strayFaults(span, windows, inSpan, instantLeftMs >= 0));

    const ending = windows.filter(
      ({ end }) => end <= span.until && end < phone.timeline.now - DAY_MS,
    );
    for (const window of ending) {
      const outcome = outcomes.get(`${idOf.get(window.plan.name)}/${window.date}`);
      faults.push(...windowFaults(span, window, inSpan, outcome, windows));
    }
    windowCount += ending.length;
  });

  const crashes = log.filter(({ crashed }) => crashed).length;
  const soundedMs = total(heard, ({ from, until }) => until - from);
  const lostMs = soundedMs - total(storedSessions(phone), ({ listenedMs }) => listenedMs);
  // The last session may be running, with its next save still to come.
  if (lostMs < 0 || lostMs > (crashes + 1) * LOST_PER_CRASH_MS)
    faults.push(`${lostMs} ms went unrecorded`);
  return { faults, windows: windowCount, events: log.length, crashes, soundedMs, lostMs };
}
