// Closes a session's row, and stores all that it leaves.
import { dateAt, monthOf, toIso } from "../rules/calendar";
import { closingMinute, isSkipped, occurrencesOn } from "../rules/occurrences";
import { concluded, withOutcomes } from "../rules/outcomes";
import { sessionsIn } from "../storage/collections";
import { withSkipDay } from "../storage/occurrenceEdits";
import { byId, patchRow, upsertRow } from "../utils/rows";

export function historyNameFor({ date }) {
  return sessionsIn(monthOf(date));
}

function stateOf(ending, ranToEnd) {
  if (ending === "failed") return "failed";
  const isNatural = ending === "closed" || ending === "crashed";
  return ending === "ended" || ending === "handedOver" || (isNatural && ranToEnd)
    ? "ended"
    : "stopped";
}

/** What the rest of the window is put down to, if nothing more sounds. */
function causeOfRest(row, ending, { schedule, ranToEnd }) {
  if (ending === "failed") return "files";
  if (ending === "preempted") return "instant";
  if (ending === "stopped" || row.state === "paused") return "paused";
  if (ending === "crashed") return "closed";
  const wasEdited = Date.parse(schedule.updatedAt) > Date.parse(row.startedAt);
  return wasEdited || !(ranToEnd || ending === "ended") ? "edited" : "late";
}

function outcomeChanges(state, row, ending, { schedule, planned, ranToEnd, clock }) {
  const { occurrence } = row;
  const skipDays =
    ending === "stopped"
      ? withSkipDay(state.skipDays, occurrence, dateAt(clock.now(), clock.offsetAt))
      : state.skipDays;
  const skipChanges = skipDays === state.skipDays ? {} : { skipDays };
  // A session that was long unreadable must not undo what became of its window afterwards.
  if (byId(state.outcomes).get(occurrence.id)?.heardMs > occurrence.heardMs) return skipChanges;
  const hasEnded = stateOf(ending, ranToEnd) === "ended";
  const outcome = concluded(
    {
      ...occurrence,
      // Its end may have been moved to before now.
      windowMs:
        hasEnded && ending === "closed"
          ? Math.min(occurrence.windowMs, planned.end - planned.start)
          : occurrence.windowMs,
      silentFor: causeOfRest(row, ending, { schedule, ranToEnd }),
      ranToMinute: hasEnded ? closingMinute(schedule) : undefined,
      paused: row.state === "paused" || undefined,
      stopped: ending === "preempted" || undefined,
      failedAt: occurrence.failedAt ?? (ending === "failed" ? row.savedAt : undefined),
    },
    { isSkipped: isSkipped({ schedule, date: occurrence.date, start: planned?.start }, skipDays) },
  );
  return {
    outcomes: withOutcomes(state.outcomes, [outcome]),
    ...skipChanges,
  };
}

/**
 * Files an open session's row in the history, with its outcome, in one write. The endings:
 * - closed: its window is no longer open, by the clock or by an edit
 * - crashed: its process died, and it is not taken up again
 * - ended: it played to its end, or a later window took over from it
 * - handedOver: its schedule went to another nickname, whose session goes on with the window
 * - preempted: other playback took the speaker
 * - stopped: by the listener, which for a window is "Stop for today"
 * - failed: no track would play
 */
export function fileSession({ store, device: { clock } }, row, ending) {
  const state = store.get();
  const { date, savedAt, listId, occurrence, ignoresCommunication, ...kept } = row;
  const schedule = byId(state.schedules).get(occurrence?.scheduleId);
  const [planned] = schedule ? occurrencesOn(occurrence.date, [schedule], clock.offsetAt) : [];
  const ranToEnd = clock.now() >= planned?.end;
  const changes = { openSessions: state.openSessions.filter(({ id }) => id !== row.id) };

  // Another try at a failed window is no session unless it was heard.
  if (!occurrence?.failedAt) {
    const name = historyNameFor(row);
    const endedAt = ending === "crashed" ? savedAt : toIso(clock.now());
    const filed = { ...kept, state: stateOf(ending, ranToEnd), endedAt };
    changes[name] = upsertRow(state[name] ?? [], filed);
  }
  const profile = byId(state.profiles).get(row.profileId);
  if (profile && !profile.hasListened && row.listenedMs > 0) {
    changes.profiles = patchRow(state.profiles, profile.id, { hasListened: true });
  }
  if (schedule && ending !== "handedOver") {
    Object.assign(
      changes,
      outcomeChanges(state, row, ending, { schedule, planned, ranToEnd, clock }),
    );
  }
  store.stage(changes);
  store.settled();
}
