import { addDays, dateAt, toIso } from "../rules/calendar";
import {
  isAbout,
  isSkipped,
  occurrenceId,
  occurrencesOn,
  openOccurrenceOf,
} from "../rules/occurrences";
import { concluded, identityOf, outcomeOf } from "../rules/outcomes";
import { formatDate } from "../utils/format";
import { Refusal } from "../utils/Refusal";
import { byId, patchRow, upsertRow } from "../utils/rows";

const SKIP_DAYS_KEPT = 60;

export function withSkipDay(skipDays, { scheduleId, date, startsBy }, today) {
  const oldest = addDays(today, -SKIP_DAYS_KEPT);
  const recent = skipDays.filter((row) => row.date >= oldest);
  return upsertRow(recent, { id: occurrenceId(scheduleId, date), scheduleId, date, startsBy });
}

function occurrenceStillToEnd(state, clock, scheduleId, date) {
  const schedule = byId(state.schedules).get(scheduleId);
  if (!schedule) throw new Refusal("That schedule no longer exists.");
  const [occurrence] = occurrencesOn(date, [schedule], clock.offsetAt);
  if (!occurrence) throw new Refusal(`That schedule does not play on ${formatDate(date)}.`);
  if (occurrence.end <= clock.now()) throw new Refusal("That day's time is already over.");
  return occurrence;
}

/** The changes that bring an occurrence's Outcome, if it has begun, in line with its SkipDay. */
function outcomeChanges(state, occurrence, isNowSkipped, fields) {
  const outcome = outcomeOf(occurrence, state.outcomes);
  if (!outcome?.windowMs && !outcome?.heardMs) return {};
  const changed = concluded({ ...outcome, ...fields }, { isSkipped: isNowSkipped });
  return { outcomes: patchRow(state.outcomes, outcome.id, changed) };
}

/** "Skip this day". */
export function skipDay({ store, device: { clock } }, scheduleId, date) {
  let occurrence;
  return store.commit((state) => {
    occurrence ??= occurrenceStillToEnd(state, clock, scheduleId, date);
    const today = dateAt(clock.now(), clock.offsetAt);
    return {
      skipDays: withSkipDay(state.skipDays, { scheduleId, date }, today),
      ...outcomeChanges(state, occurrence, true),
    };
  });
}

/** Undoes a skip, "Stop for today" or a stop for instant play. If the window is open, it plays. */
export function reopenOccurrence({ store, device: { clock } }, scheduleId, date) {
  let occurrence;
  return store.commit((state) => {
    occurrence ??= occurrenceStillToEnd(state, clock, scheduleId, date);
    return {
      skipDays: state.skipDays.filter(({ id }) => id !== occurrenceId(scheduleId, date)),
      ...outcomeChanges(state, occurrence, false, { stopped: undefined, paused: undefined }),
    };
  });
}

/**
 * A window that is open both before and after an edit is the same occurrence. Gives the changes
 * that carry its skip, its outcome and its session over to its new start, on whichever date.
 */
export function keepingOpenOccurrence(state, beforeAndAfter, now, offsetAt) {
  const [before, after] = beforeAndAfter.map((one) => openOccurrenceOf(one, now, offsetAt));
  if (!before || !after || before.start === after.start) return {};
  const identity = identityOf(after);
  const { scheduleId, date } = identity;
  const outcome = outcomeOf(before, state.outcomes);
  const others = state.outcomes.filter((row) => row !== outcome && row.id !== identity.id);
  // It may have played under this start before, and what was heard then still counts.
  const earlierMs = byId(state.outcomes).get(identity.id)?.heardMs ?? 0;
  const moved = (row) => ({ ...row, ...identity, heardMs: row.heardMs + earlierMs });
  const startsBy =
    before.date === after.date
      ? byId(state.skipDays).get(occurrenceId(scheduleId, date))?.startsBy
      : toIso(now);
  const wasSkipped = isSkipped(before, state.skipDays);
  const skipDays = state.skipDays.filter((row) => !isAbout(before, row) && !isAbout(after, row));
  return {
    skipDays: wasSkipped ? withSkipDay(skipDays, { scheduleId, date, startsBy }, date) : skipDays,
    outcomes: outcome
      ? [
          ...others,
          earlierMs ? concluded(moved(outcome), { isSkipped: wasSkipped }) : moved(outcome),
        ]
      : state.outcomes,
    ...(!outcome && wasSkipped && outcomeChanges(state, after, true)),
    openSessions: state.openSessions.map((row) =>
      isAbout(before, row.occurrence) ? { ...row, occurrence: moved(row.occurrence) } : row,
    ),
  };
}

/** The parent has looked at these outcomes, so Home stops pointing them out. */
export function markOutcomesSeen({ store }, ids) {
  return store.commit(({ outcomes }) => ({
    outcomes: outcomes.map((row) => (ids.includes(row.id) ? { ...row, seen: true } : row)),
  }));
}
