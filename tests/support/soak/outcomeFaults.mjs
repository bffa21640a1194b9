// Holds each stored outcome to what the speaker played.
import { storedValue } from "../phone/scenario.mjs";
import { DAY, MINUTE, ownerOf } from "./plans.mjs";
import { overrunMs } from "./soundFaults.mjs";
import { between, lengthOf, total, within } from "./stretches.mjs";
import { hasNoFiles } from "./world.mjs";

const END_BACKUP_MS = 2000;
const PLAYED_SHARE = 0.9;
const LOST_PER_CRASH_MS = 5000;
const JUMPS = ["setClock", "setZone"];

/** The most listening time that these entries' crashes may have left unrecorded. */
export function mayLoseMs(entries) {
  return total(
    entries.filter(({ crashed }) => crashed),
    ({ at, unwrittenSince = at }) => LOST_PER_CRASH_MS + at - unwrittenSince,
  );
}

const keyOf = (name, { date, startMinute }) => `${name} ${date} ${startMinute}`;

/** The crashes in an occurrence, and those after it that came before its end was written. */
function crashesOf({ spans }, log) {
  const [from, until] = [spans[0].from, spans.at(-1).until];
  return between(log, from, until + DAY).filter(
    ({ crashed, at, unwrittenSince = at }) => crashed && unwrittenSince <= until,
  );
}

/** The least and the most that the outcome may say was heard. */
function heardRange({ name, spans }, heard, crashes) {
  const heardIn = ({ from, until }) =>
    total(
      within(heard, from, until).filter(({ track }) => ownerOf(track) === name),
      lengthOf,
    );
  // "Continue now" plays the same tracks, and is no part of the window.
  const own = spans.filter(({ instant }) => instant?.owner !== name);
  const unsure = spans.filter(({ instant, isUnsure }) => instant?.owner === name && isUnsure);
  const ownMs = total(own, heardIn);
  return [ownMs - mayLoseMs(crashes), ownMs + total(unsure, heardIn)];
}

function fittingResults(occurrence, heardMs) {
  const { spans, isSkipped, isSilenced, isUnsure, endedAs } = occurrence;
  // A window that edits gave several lengths may be measured by any of them.
  const windows = [...spans.map(({ window }) => window), endedAs ?? spans[0].window];
  const byShare = ({ start, end }) =>
    heardMs >= PLAYED_SHARE * (end - start) ? "played" : "partly";
  const unheard = spans.some(hasNoFiles) ? ["failed", "missed"] : ["missed"];
  const byTime = heardMs > 0 ? windows.map(byShare) : unheard;
  if (isUnsure) return [...byTime, "skipped", "silent"];
  if (isSilenced) return isSkipped ? ["silent", "skipped"] : ["silent"];
  return isSkipped ? ["skipped"] : byTime;
}

function faultOf(occurrence, versions, { phone, heard, log }) {
  const { spans, reconsideredAt = 0 } = occurrence;
  const last = spans.at(-1);
  if (!versions) {
    const wasDue = spans.some(({ hold }) => hold !== "skipped") || last.until === last.window.end;
    // A crash lost all of its record, and an edit that was stored says that it was not due.
    const wasLost = crashesOf(occurrence, log).some(
      ({ unwrittenSince, world }) =>
        unwrittenSince <= spans[0].from && !world.schedules[occurrence.name].enabled,
    );
    return wasDue && !wasLost ? "has no outcome" : undefined;
  }
  const { result, heardMs } = versions.at(-1);
  const crashes = crashesOf(occurrence, log);
  const [leastMs, mostMs] = heardRange(occurrence, heard, crashes);
  if (
    heardMs < leastMs ||
    heardMs > mostMs + total(spans, ({ until }) => overrunMs(until, phone))
  ) {
    return `says that ${heardMs} ms were heard, and ${mostMs} ms were`;
  }
  if (!fittingResults(occurrence, heardMs).includes(result)) {
    return `says "${result}" after ${heardMs} ms of sound`;
  }
  // With no task and no sound, the app learns of the end from the alarm that backs it up.
  const lateByMs = overrunMs(last.until, phone) > 0 ? END_BACKUP_MS : 0;
  const overAt = Math.max(last.until + lateByMs, reconsideredAt);
  const lateChanges = versions.slice(1).filter(({ madeAfter }) => madeAfter > overAt);
  // A session that crashed is filed by the next start. One with no task dies with its service.
  const deaths = crashes.length + between(phone.tasksLost, spans[0].from, last.until).length;
  if (lateChanges.length > Math.min(1, deaths)) {
    return `changed after its end: ${versions.map((one) => `${one.result} ${one.heardMs}`)}`;
  }
  return undefined;
}

export function outcomeFaults(life) {
  const { phone, log, occurrences, outcomes } = life;
  const names = new Map(storedValue(phone, "Schedule").map(({ id, name }) => [id, name]));
  const unclaimed = new Map(
    outcomes.map((outcome) => [keyOf(names.get(outcome.scheduleId), outcome), outcome.versions]),
  );
  const stored = new Map(unclaimed);

  const faults = occurrences.flatMap((occurrence) => {
    const { name, date, spans, formerly } = occurrence;
    for (const identity of [occurrence, ...formerly]) unclaimed.delete(keyOf(name, identity));
    // A window that passed unplayed is written down by the next wake.
    if (spans.at(-1).until > phone.timeline.now - DAY || occurrence.mayBeMerged) return [];
    const fault = faultOf(occurrence, stored.get(keyOf(name, occurrence)), life);
    return fault ? { at: spans[0].from, text: `${name} of ${date} ${fault}` } : [];
  });

  for (const [key, versions] of unclaimed) {
    const { heardMs, madeAfter } = versions.at(-1);
    const mayBeJumpedOver = between(log, madeAfter - DAY, madeAfter + MINUTE).some((entry) =>
      JUMPS.includes(entry.do),
    );
    if (heardMs > 0 || !mayBeJumpedOver) {
      faults.push({ at: madeAfter, text: `${key} has an outcome and was never due` });
    }
  }
  return faults;
}
