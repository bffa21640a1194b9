// Retells a life by the rules of playback: which occurrence was open when, and what the listener
// had asked of it. It knows the log, the sound and the notices, and nothing of the app's state.
import { LOST_SONG, MINUTE, ownerOf, SECOND, SONGS } from "./plans.mjs";
import { between, lengthOf, total, within } from "./stretches.mjs";
import { minutesOf, openWindows, windowOn, windowsFrom } from "./windows.mjs";
import { hasNoFiles } from "./world.mjs";

const SONGS_MS = total(Object.values(SONGS), (seconds) => seconds * SECOND);
const RECENT_OCCURRENCES = 40;

const dayOf = ({ name, date }) => `${name} ${date}`;

/**
 * Returns `{ spans, occurrences }`. Nothing changes within a span: `{ from, until, entry, world,
 * window, occurrence, hold, isUnsure, instant }`. `hold` is why its occurrence must be silent, and
 * `isUnsure` says that the log cannot tell. `instant` is the `{ owner, isPaused }` of instant play,
 * and `yielding` the `{ owner, until }` of the last one that a window took over from.
 */
export function retell({ phone, log }, heard) {
  const [spans, occurrences] = [[], []];
  // A skipped day maps to the latest start, by the clock, for which its skip holds.
  const [skippedDays, unsureDays] = [new Map(), new Set()];
  let [world, window, open, instant] = [log[0].world, null, null, null];
  let [yielding, writesEndBy] = [null, 0];

  const recent = () => occurrences.slice(-RECENT_OCCURRENCES);
  const isSkipped = (day, { start }) => start + world.clockErrorMs <= skippedDays.get(day);
  const doubt = (occurrence) => occurrence && unsureDays.add(dayOf(occurrence));

  /** A start that was edited to a later time makes a new occurrence. */
  function knownOccurrence({ schedule: { name }, date, startMinute }) {
    const latest = recent().findLast((one) => one.name === name && one.date === date);
    return latest?.startMinute >= startMinute ? latest : undefined;
  }

  function occurrenceOf(own) {
    const { schedule, date, startMinute } = own;
    if (knownOccurrence(own)) return knownOccurrence(own);
    occurrences.push({ name: schedule.name, date, startMinute, formerly: [], spans: [] });
    return occurrences.at(-1);
  }

  function holdOnOpen() {
    if (!open) return undefined;
    if (isSkipped(dayOf(open), window)) return "skipped";
    if (open.isSilenced) return "silenced";
    if (open.isStopped) return "stopped";
    if (open.ranToMinute >= window.closingMinute) return "ended";
    return open.isPaused ? "paused" : undefined;
  }

  function leaveOpen(now) {
    const own = windowOn(world.schedules[open.name], open.date, world);
    if (!(own?.end <= now) || open.ranToMinute >= own.closingMinute) return;
    open.endedAs = own;
    const wasSounding = within(heard, now - 1, now).some(
      ({ track }) => ownerOf(track) === open.name,
    );
    // One that was silent at its end may not have been running, and then it has not run to its end.
    if (wasSounding) Object.assign(open, { ranToMinute: own.closingMinute, changedAt: now });
    else open.mayHaveRunToMinute = own.closingMinute;
  }

  function moveTo(now) {
    window = openWindows(now, world).findLast(({ schedule }) => schedule.enabled);
    const next = window ? occurrenceOf(window) : null;
    if (open && open !== next) leaveOpen(now);
    open = next;
    // Its end was moved past now, so it goes on.
    if (open?.ranToMinute < window?.closingMinute) open.ranToMinute = undefined;
    if (open?.mayHaveRunToMinute >= window?.closingMinute) doubt(open);
    if (instant?.leftMs <= 0 || instant?.endsByClock <= now + world.clockErrorMs) instant = null;
  }

  function addSpan(from, until, entry) {
    const notices = between(phone.notices, from, until - 1);
    if (open && notices.some(({ text }) => text.includes("silent"))) {
      Object.assign(open, { isSilenced: true, changedAt: from });
    }
    // A window that has failed does not take the speaker until it is known to play.
    if (instant && open?.spans.some(hasNoFiles)) doubt(open);
    const [hold, isUnsure] = [holdOnOpen(), Boolean(open) && unsureDays.has(dayOf(open))];
    if (instant && open && !hold && !isUnsure) {
      // The window's list is read behind the write that is under way.
      yielding = { owner: instant.owner, until: Math.max(from + world.writeMs, writesEndBy) };
      instant = null;
    }
    writesEndBy = Math.max(writesEndBy, until + world.writeMs);
    const span = { from, until, entry, world, window, occurrence: open, hold, isUnsure, yielding };
    spans.push({ ...span, instant: instant && { ...instant } });
    open?.spans.push(spans.at(-1));
    if (open) open.isSkipped = hold === "skipped";
    if (!instant) return;
    const own = within(heard, from, until).filter(({ track }) => ownerOf(track) === instant.owner);
    instant.leftMs -= total(own, lengthOf);
  }

  /** Does something to the session that the listener saw. */
  function press({ at, seen: { session } }, onWindow, onInstant) {
    if (session.isInstant) return instant && onInstant();
    if (session.name !== open?.name) return doubt(open);
    // While storage is slow, a session that has failed keeps its notification for a while.
    if (at < writesEndBy && open.spans.some(hasNoFiles)) doubt(open);
    open.changedAt = at;
    return onWindow();
  }

  function setPaused(entry, isPaused) {
    if (entry.seen.session) {
      return press(
        entry,
        () => Object.assign(open, { isPaused }),
        () => Object.assign(instant, { isPaused }),
      );
    }
    // The notification is late when its service is.
    if (instant) instant.isPaused = isPaused;
    if (open && !holdOnOpen() === isPaused) doubt(open);
    return undefined;
  }

  function startInstant(entry, fields) {
    const { session } = entry.seen;
    if (session && !session.isInstant) {
      press(entry, () => Object.assign(open, { isStopped: true }));
    } else if (!session && [undefined, "paused"].includes(holdOnOpen())) doubt(open);
    instant = { isPaused: false, leftMs: Infinity, endsByClock: Infinity, ...fields };
  }

  function crash({ unwrittenSince }) {
    instant = null;
    recent()
      .filter(({ changedAt }) => changedAt >= unwrittenSince)
      .forEach(doubt);
  }

  /** A window that is open before and after an edit is the same occurrence, on whichever date. */
  function carryOver({ askedAt, at, schedule: { name }, world: edited }) {
    // Slow storage carried the edit past its own start, so it may or may not be a new occurrence.
    const isOvertaken = ({ schedule, start }) => schedule.name === name && start > askedAt;
    for (const { date } of openWindows(at, edited).filter(isOvertaken)) doubt({ name, date });
    const [before, after] = [world, edited].map((one) =>
      openWindows(askedAt, one).find(({ schedule }) => schedule.name === name),
    );
    if (!before || !after || before.start === after.start) return;
    const [oldDay, newDay] = [before, after].map(({ date }) => dayOf({ name, date }));
    const wasSkipped = isSkipped(oldDay, before);
    // A skip that is carried over midnight is not a skip of that date's own evening.
    const startsBy = oldDay === newDay ? skippedDays.get(oldDay) : askedAt + world.clockErrorMs;
    for (const day of [oldDay, newDay]) skippedDays.delete(day);
    if (wasSkipped) skippedDays.set(newDay, startsBy);
    if (unsureDays.has(oldDay)) unsureDays.add(newDay);
    const own = knownOccurrence(before);
    if (!own) return;
    own.formerly.push({ date: own.date, startMinute: own.startMinute });
    const isDisplaced = (one) =>
      one.name === name && one.date === after.date && one.startMinute === after.startMinute;
    const displaced = recent().find(isDisplaced);
    // The window has come back to a start at which it played before, so the two are one.
    if (displaced) {
      occurrences.splice(occurrences.lastIndexOf(displaced), 1);
      own.spans = [...displaced.spans, ...own.spans].sort(
        (a, b) => a.from - b.from || a.until - b.until,
      );
      own.formerly.push(...displaced.formerly);
    }
    Object.assign(own, { date: after.date, startMinute: after.startMinute });
    occurrences.push(...occurrences.splice(occurrences.lastIndexOf(own), 1));
  }

  /** The occurrence that a skip, or its undoing, is about. After its end, neither does anything. */
  function stillToEnd({ name, date, askedAt, at }) {
    const own = windowOn(world.schedules[name], date, world);
    // Slow storage carried the request past the end.
    if (askedAt < own?.end && own.end <= at) doubt({ name, date });
    return own?.end > askedAt ? knownOccurrence(own) : undefined;
  }

  /** An occurrence that an edit closed early has ended all the same, before the clock goes back. */
  function noteEnded({ at, seen }) {
    // The app cannot know of one that the clock leaves before it has run in it.
    if (!seen.hasService && !holdOnOpen()) doubt(open);
    for (const one of recent().filter((other) => other !== open && !other.ranToMinute)) {
      const own = windowOn(world.schedules[one.name], one.date, world);
      if (own?.end <= at) one.mayHaveRunToMinute = own.closingMinute;
    }
  }

  const pause = (entry) => setPaused(entry, true);
  const play = (entry) => setPaused(entry, false);

  const EFFECTS = {
    pause,
    unplug: pause,
    lockScreenPause: pause,
    play,
    tapPrompt: play,
    focusLost: (entry) => entry.lasting && entry.seen.hasFocus && pause(entry),
    setClock: noteEnded,
    setZone: noteEnded,
    kill: crash,
    powerOff: crash,
    saveSchedule: carryOver,
    restart: () => instant?.leftMs < Infinity && Object.assign(instant, { leftMs: SONGS_MS }),
    skipDay(entry) {
      skippedDays.set(dayOf(entry), Infinity);
      // The skip is of a later start, and an edit may yet bring the earlier one back.
      if (!stillToEnd(entry) && recent().some((one) => dayOf(one) === dayOf(entry))) doubt(entry);
      Object.assign(stillToEnd(entry) ?? {}, { isSkipped: true, reconsideredAt: entry.at });
    },

    stopToday: (entry) =>
      press(
        entry,
        () => skippedDays.set(dayOf(open), Infinity),
        () => (instant = null),
      ),

    undoSkip(entry) {
      const own = stillToEnd(entry);
      const wasSkipped = skippedDays.delete(dayOf(entry));
      if (!own) return;
      Object.assign(own, { isSkipped: false, reconsideredAt: entry.at });
      const wasHeld = wasSkipped || own.isStopped;
      if (wasHeld) Object.assign(own, { isStopped: false, isPaused: false });
      // No screen offers this for a window that is merely paused.
      else if (own.isPaused) doubt(own);
    },

    playNow(entry) {
      const [track] = entry.tracks;
      if (track !== LOST_SONG) startInstant(entry, { owner: ownerOf(track), leftMs: SONGS_MS });
    },

    continueNow(entry) {
      const { name, at } = entry;
      const endsByClock = at + world.clockErrorMs + minutesOf(world.schedules[name]) * MINUTE;
      startInstant(entry, { owner: name, endsByClock });
    },
  };

  function nextEdgeAfter(now) {
    const edges = windowsFrom(now, world).flatMap(({ start, end }) => [start, end]);
    if (instant) edges.push(instant.endsByClock - world.clockErrorMs);
    return Math.min(...edges.filter((edge) => edge > now));
  }

  log.forEach((entry, index) => {
    moveTo(entry.at);
    EFFECTS[entry.do]?.(entry);
    world = entry.world;
    const last = log[index + 1]?.at ?? phone.timeline.now;
    let from = entry.at;
    do {
      moveTo(from);
      const until = Math.min(nextEdgeAfter(from), last);
      addSpan(from, until, from === entry.at ? entry : undefined);
      from = until;
    } while (from < last);
  });
  // Two occurrences of one unsure day may have been played as one, and then have one outcome.
  occurrences.forEach((one, index) => {
    one.isUnsure = unsureDays.has(dayOf(one));
    const neighbours = occurrences.slice(
      Math.max(0, index - RECENT_OCCURRENCES),
      index + RECENT_OCCURRENCES,
    );
    one.mayBeMerged =
      one.isUnsure && neighbours.some((other) => other !== one && dayOf(other) === dayOf(one));
  });
  return { spans, occurrences: occurrences.filter((one) => one.spans.length > 0) };
}
