import { isSessionOf } from "../rules/occurrences";
import { newOutcome, mayStart, outcomeOf, withOutcomes } from "../rules/outcomes";
import { activeProfiles, scheduleTitle, trackIdsOf } from "../storage/queries";
import { byId } from "../utils/rows";
import { closeSession, handOver, newLiveRecord } from "./ledger";
import { filesNotFoundNotice, silentModeNotice, volumeOffNotice } from "./notices";
import { instantProgram, scheduleProgram } from "./programs";
import { createSession } from "./session";

/** Decides who has the one speaker: an open window, instant play or nobody. */
export function createLineup(app, agenda) {
  const { store, device } = app;
  let session = null;
  let endsAt = Infinity;

  const notify = (notice) => app.attempt(() => device.notices.post(notice));

  async function close(cause) {
    await closeSession(app, session, cause);
    session = null;
  }

  /** Takes up the record that a dead process left. Instant play does not come back by itself. */
  async function restore() {
    const { live } = store.get();
    if (session || !live) return;
    session = createSession(app, scheduleProgram(store, live.session.scheduleId), live);
    if (session.kind === "instant") await close("stopped");
  }

  /** Only storage that could not be read leaves a schedule with no known track. */
  function hasTracks({ schedule }) {
    const library = byId(store.get().tracks);
    return trackIdsOf(store.get(), schedule.id).some((id) => library.has(id));
  }

  async function closeIfOver(open, now) {
    if (session?.kind === "instant") {
      if (now >= endsAt) await close("ended");
      else if (!byId(activeProfiles(store.get().profiles)).has(session.profileId)) {
        await close("stopped");
      }
    } else if (session) {
      const own = open.find((occurrence) => isSessionOf(occurrence, session));
      if (!own) return close("closed");
      session.keepUpWith(own.schedule);
      if (own.schedule.profileId !== session.profileId) await handOver(app, session, own);
      endsAt = own.end;
    }
  }

  async function skipIfSilent({ schedule, date }) {
    if (schedule.playInSilent || !(await device.ringer.isSilenced())) return false;
    const outcome = newOutcome(schedule, date, "silent");
    store.update({ outcomes: withOutcomes(store.get().outcomes, [outcome]) });
    await notify(silentModeNotice(store.get(), schedule));
    return true;
  }

  async function warnIfInaudible(schedule) {
    if (await device.ringer.isMediaMuted()) await notify(volumeOffNotice(store.get(), schedule));
  }

  /** Starts the latest open window that has playing to do, unless it is playing already. */
  async function openDueWindow(open) {
    for (const occurrence of [...open].reverse()) {
      if (isSessionOf(occurrence, session)) return;
      if (!mayStart(occurrence, store.get().outcomes)) continue;
      const earlier = outcomeOf(occurrence, store.get().outcomes);
      // A window that would open paused has nothing to take the speaker for.
      if (earlier?.paused && session) continue;
      const begunBefore = earlier?.result === "played" || earlier?.paused;
      if (!begunBefore && (await skipIfSilent(occurrence))) continue;
      if (session) await close(session.kind === "instant" ? "preempted" : "ended");

      const { schedule } = occurrence;
      const { profileId } = schedule;
      const live = newLiveRecord(device, { profileId, occurrence, paused: earlier?.paused });
      session = createSession(app, scheduleProgram(store, schedule.id), live);
      endsAt = occurrence.end;
      if (!begunBefore) app.attempt(() => warnIfInaudible(schedule));
      return;
    }
  }

  return {
    session: () => session,
    endsAt: () => endsAt,

    /** Ends what is over and opens what is due. */
    async review(now) {
      const open = agenda.openAt(now).filter(hasTracks);
      // With its schedule out of sight, the record would be closed and its place lost.
      if (store.seesAllSchedules() || open.length > 0) await restore();
      await closeIfOver(open, now);
      await openDueWindow(open);
    },

    /** Resolves to false if the session turned out to have nothing more to play. */
    async drive() {
      const result = await session.drive(endsAt);
      if (!result) return true;
      const { profileId } = session;
      await close(result);
      if (result === "failed") await notify(filesNotFoundNotice(store.get(), profileId));
      return false;
    },

    async startInstant({ profileId, trackIds, order, endsAt: chosenEnd }) {
      await restore();
      if (session) await close("preempted");
      const program = instantProgram({ trackIds, order, once: !chosenEnd });
      session = createSession(app, program, newLiveRecord(device, { profileId }));
      endsAt = chosenEnd ?? Infinity;
    },

    stop: () => session && close("stopped"),

    /** Lets go after an error. The stored live record brings the session back. */
    abandon() {
      session = null;
      device.speaker.unload();
    },

    /** The session as screens and notifications show it. */
    describe() {
      if (!session) return null;
      const { kind, profileId, scheduleId, date } = session;
      const schedule = byId(store.get().schedules).get(scheduleId);
      return {
        kind,
        profileId,
        scheduleId,
        date,
        label: schedule ? scheduleTitle(store.get(), schedule) : "Instant",
        state: session.transport.state(),
        trackId: session.reading()?.trackId ?? null,
        endsAt: Number.isFinite(endsAt) ? endsAt : null,
      };
    },
  };
}
