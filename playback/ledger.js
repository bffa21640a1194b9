// Opens and closes the stored records of a session.
import { dateAt, monthOf, toIso } from "../rules/calendar";
import { closingMinute, occurrencesOn } from "../rules/occurrences";
import { newOutcome, withOutcomes } from "../rules/outcomes";
import { sessionsIn } from "../storage/collections";
import { withSkipDay } from "../storage/occurrenceEdits";
import { byId, newId, upsertRow } from "../utils/rows";

/** The live record of a session that begins now. Without an `occurrence` it is instant play. */
export function newLiveRecord({ clock, random }, { profileId, occurrence, paused }) {
  const now = toIso(clock.now());
  return {
    date: occurrence?.date ?? dateAt(clock.now(), clock.offsetAt),
    startMinute: occurrence?.schedule.startMinute ?? null,
    place: null,
    savedAt: now,
    session: {
      id: newId(random),
      profileId,
      scheduleId: occurrence?.schedule.id ?? null,
      kind: occurrence ? "scheduled" : "instant",
      startedAt: now,
      endedAt: null,
      listenedMs: 0,
      listenedByDate: {},
      state: paused ? "paused" : "playing",
    },
  };
}

export function historyNameFor({ date }) {
  return sessionsIn(monthOf(date));
}

/** A playing schedule was given to another nickname: the time so far stays with the first. */
export async function handOver({ store, device }, session, occurrence) {
  const historyName = historyNameFor(session);
  await store.load(historyName);
  const { session: row, savedAt } = session.record();
  const { schedule, date } = occurrence;
  session.continueAs(newLiveRecord(device, { profileId: schedule.profileId, occurrence }).session);
  const state = store.get();
  const played = row.listenedMs > 0 ? [newOutcome(schedule, date, "played")] : [];
  store.update({
    live: session.record(),
    outcomes: withOutcomes(state.outcomes, played),
    [historyName]: upsertRow(state[historyName], { ...row, state: "ended", endedAt: savedAt }),
  });
}

function windowHasEnded(schedule, date, clock) {
  const [occurrence] = occurrencesOn(date, [schedule], clock.offsetAt);
  return Boolean(occurrence) && clock.now() >= occurrence.end;
}

function resultOf(live, cause, earlier) {
  if (cause === "failed") return "failed";
  if (cause === "preempted") return "stopped";
  return live.session.listenedMs > 0 || earlier?.result === "played" ? "played" : "missed";
}

function stateOf(cause, ranToEnd) {
  if (cause === "failed") return "failed";
  return cause === "ended" || (cause === "closed" && ranToEnd) ? "ended" : "stopped";
}

/**
 * Ends a session and stores all that it leaves, in one write. The causes:
 * - closed: its window is no longer open, by the clock or by an edit
 * - ended: it played to its end, or a later window took over from it
 * - preempted: other playback took the speaker
 * - stopped: by the listener, which for a schedule is "Stop for today"
 * - failed: no track would play
 */
export async function closeSession({ store, device }, session, cause) {
  const historyName = historyNameFor(session);
  device.speaker.unload();
  await store.load(historyName);

  const live = session.finish();
  const state = store.get();
  const schedule = byId(state.schedules).get(session.scheduleId);
  const ranToEnd = Boolean(schedule) && windowHasEnded(schedule, live.date, device.clock);
  const row = { ...live.session, state: stateOf(cause, ranToEnd), endedAt: live.savedAt };
  const changes = { live: null, [historyName]: upsertRow(state[historyName], row) };

  if (schedule) {
    const outcome = newOutcome(schedule, live.date, null, {
      startMinute: live.startMinute,
      ranToMinute: row.state === "ended" ? closingMinute(schedule) : null,
      paused: live.session.state === "paused",
    });
    outcome.result = resultOf(live, cause, byId(state.outcomes).get(outcome.id));
    changes.outcomes = withOutcomes(state.outcomes, [outcome]);
    if (cause === "stopped") changes.skipDays = withSkipDay(state.skipDays, schedule.id, live.date);
  }
  store.update(changes);
}
