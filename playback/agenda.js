import { DAY_MS } from "../constants/time";
import { dateAt } from "../rules/calendar";
import { comingOccurrences, dueAround, isOpen } from "../rules/occurrences";
import { mayStart, unrecordedOutcomes, withOutcomes } from "../rules/outcomes";
import { refreshHolidays } from "../storage/holidays";

// Far enough ahead that a run of failed wakes does not break the chain of alarms.
const PLAN_AHEAD_MS = 14 * DAY_MS;

function plannedOccurrences(now, state, offsetAt) {
  const planned = [];
  for (const occurrence of comingOccurrences(now, state, offsetAt)) {
    if (planned.length > 0 && occurrence.start > now + PLAN_AHEAD_MS) break;
    if (mayStart(occurrence, state.outcomes)) planned.push(occurrence);
  }
  return planned;
}

/** What is open now and what comes later. Worked out again only when that can have changed. */
export function createAgenda(app) {
  const { store, device } = app;
  const { clock } = device;
  let view = null;

  function isCurrent(now) {
    const { schedules, skipDays, holidays, outcomes } = store.get();
    return (
      view?.state.schedules === schedules &&
      view.state.skipDays === skipDays &&
      view.state.holidays === holidays &&
      view.state.outcomes === outcomes &&
      view.offset === clock.offsetAt(now) &&
      view.from <= now &&
      now < view.until
    );
  }

  function current(now) {
    if (isCurrent(now)) return view;
    const today = dateAt(now, clock.offsetAt);
    refreshHolidays(app, today);
    const due = dueAround(today, store.get(), clock.offsetAt);
    const edges = due.flatMap(({ start, end }) => [start, end]).filter((edge) => edge > now);
    view = {
      state: store.get(),
      offset: clock.offsetAt(now),
      from: now,
      until: Math.min(now + DAY_MS / 4, ...edges),
      open: due.filter((occurrence) => isOpen(occurrence, now)),
    };
    return view;
  }

  return {
    forget() {
      view = null;
    },

    /** The due occurrences that are open at `now`, by start. */
    openAt: (now) => current(now).open,

    /** The next instant at which a window opens or closes, at the latest. */
    nextChangeAfter: (now) => current(now).until,

    /** The occurrences to wake for. Also records those that passed unplayed, so call it after sound. */
    comingAfter(now) {
      if (current(now).coming) return view.coming;
      const unrecorded = unrecordedOutcomes(now, store.get(), clock.offsetAt);
      if (unrecorded.length > 0) {
        store.update({ outcomes: withOutcomes(store.get().outcomes, unrecorded) });
      }
      current(now).coming = plannedOccurrences(now, store.get(), clock.offsetAt);
      return view.coming;
    },
  };
}
