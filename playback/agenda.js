import { DAY_MS } from "../constants/time";
import { dateAt } from "../rules/calendar";
import { comingOccurrences, isOpen, occurrencesAround, reasonNotDue } from "../rules/occurrences";
import { mayStart } from "../rules/outcomes";
import { withPassedWindows } from "../rules/passedWindows";
import { refreshHolidays } from "../storage/holidays";

// Far enough ahead that a run of failed wakes does not break the chain of alarms.
const PLAN_AHEAD_MS = 14 * DAY_MS;
const DECIDE_WINDOWS = ["schedules", "skipDays", "holidays", "outcomes"];
// With any of these unread, a window that has no outcome may still have played or been excused.
const EXPLAIN_WINDOWS = [...DECIDE_WINDOWS, "openSessions", "settings"];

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
  let known = null;

  function isCurrent(now) {
    const state = store.get();
    return (
      known !== null &&
      DECIDE_WINDOWS.every((name) => known.state[name] === state[name]) &&
      known.offset === clock.offsetAt(now) &&
      known.from <= now &&
      now < known.until
    );
  }

  function current(now) {
    if (isCurrent(now)) return known;
    const today = dateAt(now, clock.offsetAt);
    if (!store.isUnread("holidays", "settings") && store.isWhole()) refreshHolidays(app, today);
    const state = store.get();
    const enabled = state.schedules.filter((schedule) => schedule.enabled);
    const around = occurrencesAround(today, enabled, clock.offsetAt);
    const edges = around.flatMap(({ start, end }) => [start, end]).filter((edge) => edge > now);
    known = {
      state,
      offset: clock.offsetAt(now),
      from: now,
      until: Math.min(now + DAY_MS / 4, ...edges),
      open: around.filter((one) => isOpen(one, now) && !reasonNotDue(one, state)),
    };
    return known;
  }

  function recordPassedWindows(now, runningId) {
    const { settings, openSessions, outcomes } = store.get();
    const hasUnfiledSession = openSessions.some(({ id }) => id !== runningId);
    if (hasUnfiledSession || !store.isWhole() || store.isUnread(...EXPLAIN_WINDOWS)) return;
    const passed = withPassedWindows(now, store.get(), settings.accountedUntil, clock.offsetAt);
    if (!passed) return;
    store.update({
      settings: { ...settings, accountedUntil: passed.accountedUntil },
      ...(passed.outcomes !== outcomes && { outcomes: passed.outcomes }),
    });
  }

  return {
    forget() {
      known = null;
    },

    /** The due occurrences that are open at `now`, by start. */
    openAt: (now) => current(now).open,

    /** The next instant at which a window opens or closes, at the latest. */
    nextChangeAfter: (now) => current(now).until,

    /** Whether a window opens on this list at this very instant. */
    opensOnList: (listId, instant) =>
      known?.coming?.[0]?.start === instant && known.coming[0].schedule.listId === listId,

    /** The occurrences to wake for. Also records those that passed unplayed, so call it after sound. */
    comingAfter(now, runningSessionId) {
      if (current(now).coming) return known.coming;
      recordPassedWindows(now, runningSessionId);
      current(now).coming = plannedOccurrences(now, store.get(), clock.offsetAt);
      return known.coming;
    },
  };
}
