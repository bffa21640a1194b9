// An Outcome row says what became of one occurrence. Its `result` is "played", "partly", "skipped",
// "holiday", "silent", "failed" or "missed". Its `cause` is why most of the silence was silent:
// "paused", "call", "late", "closed", "instant", "files", "blocked" or "edited".
import { byId, perCollection } from "../utils/rows";
import { closingMinute, occurrenceId } from "./occurrences";

const KEPT_PER_SCHEDULE = 14;
const PLAYED_SHARE = 0.9;

const latestByDate = perCollection(
  (outcomes) => new Map(outcomes.map((row) => [occurrenceId(row.scheduleId, row.date), row])),
);

/** The fields that say which occurrence an Outcome is of. One date can have two, after an edit. */
export function identityOf({ schedule, date }) {
  const { id: scheduleId, startMinute } = schedule;
  return { id: `${occurrenceId(scheduleId, date)}/${startMinute}`, scheduleId, date, startMinute };
}

export function newOutcome(occurrence, result, fields) {
  return { ...identityOf(occurrence), result, heardMs: 0, ...fields };
}

/** The last Outcome that the occurrence's schedule has on its date. */
export function latestOutcomeOn({ schedule, date }, outcomes) {
  return latestByDate(outcomes).get(occurrenceId(schedule.id, date));
}

/** The occurrence's Outcome. A start that was edited to a later time is a new occurrence. */
export function outcomeOf(occurrence, outcomes) {
  const outcome = latestOutcomeOn(occurrence, outcomes);
  return outcome && occurrence.schedule.startMinute <= outcome.startMinute ? outcome : undefined;
}

/** Whether a due occurrence still has playing to do, given what has become of it so far. */
export function mayStart(occurrence, outcomes) {
  const outcome = outcomeOf(occurrence, outcomes);
  if (outcome?.stopped || outcome?.result === "silent") return false;
  return closingMinute(occurrence.schedule) > (outcome?.ranToMinute ?? -1);
}

export function withSilence(outcome, cause, ms) {
  if (!(ms > 0)) return outcome;
  const silentMs = { ...outcome.silentMs, [cause]: (outcome.silentMs?.[cause] ?? 0) + ms };
  return { ...outcome, silentMs };
}

/** Puts whatever is not yet accounted for, of the window's first `elapsedMs`, down to `silentFor`. */
export function accountedTo(outcome, elapsedMs) {
  const knownMs = Object.values(outcome.silentMs ?? {}).reduce((sum, ms) => sum + ms, 0);
  return withSilence(outcome, outcome.silentFor, elapsedMs - outcome.heardMs - knownMs);
}

/** The outcome with the result that it has if nothing more sounds. */
export function concluded(outcome, { isSkipped }) {
  if (isSkipped) return { ...outcome, result: "skipped", cause: undefined };
  if (outcome.heardMs >= PLAYED_SHARE * outcome.windowMs) {
    return { ...outcome, result: "played", cause: undefined, silentMs: undefined };
  }
  const { silentMs = {} } = accountedTo(outcome, outcome.windowMs);
  const [cause] = Object.keys(silentMs).sort((a, b) => silentMs[b] - silentMs[a]);
  const unheard = outcome.failedAt ? "failed" : "missed";
  return { ...outcome, result: outcome.heardMs > 0 ? "partly" : unheard, cause };
}

/**
 * Adds rows, and keeps the last written of each schedule: a wrong clock makes dates no guide. Days
 * that merely `passed` are counted apart, so that they cannot push out the record of one that played.
 */
export function withOutcomes(outcomes, added) {
  const counts = new Map();
  return [...outcomes.filter(({ id }) => !byId(added).has(id)), ...added]
    .reverse()
    .filter(({ scheduleId, passed }) => {
      const group = `${scheduleId} ${Boolean(passed)}`;
      counts.set(group, (counts.get(group) ?? 0) + 1);
      return counts.get(group) <= KEPT_PER_SCHEDULE;
    })
    .reverse();
}
