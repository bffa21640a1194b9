import { MINUTE_MS, SECOND_MS } from "../constants/time";

// After the engine's own stop, so that it normally cancels this alarm first.
const END_BACKUP_MS = 2 * SECOND_MS;

/** The watchdog stays one to two minutes ahead, and so rings only if the process has died. */
function watchdogAfter(now) {
  return (Math.floor(now / MINUTE_MS) + 2) * MINUTE_MS;
}

/** Hands the device the instants to wake at, and the windows in which silence needs a prompt. */
export function createWakePlan({ alarms }) {
  let sent = null;

  return {
    forget() {
      sent = null;
    },

    /** `live` is the running session's `{ kind, state, startedAt, endsAt }`, if there is one. */
    async update(now, coming, live) {
      const guards = [];
      if (live?.kind === "scheduled") guards.push(watchdogAfter(now));
      if (live?.endsAt) guards.push(live.endsAt + END_BACKUP_MS);
      const expectsSound = live?.kind === "scheduled" && live.state !== "paused";
      const key = `${guards} ${expectsSound}`;
      if (sent?.coming === coming && sent.key === key) return;

      const windows = coming.map(({ start, end }) => ({ start, end }));
      await alarms.setPlan({
        wakes: [...guards, ...windows.map(({ start }) => start)].sort((a, b) => a - b),
        windows: expectsSound ? [{ start: now, end: live.endsAt }, ...windows] : windows,
      });
      sent = { coming, key };
    },
  };
}
