import { MINUTE_MS, SECOND_MS } from "../constants/time";

// After the engine's own stop, so that it normally cancels this alarm first.
const END_BACKUP_MS = 2 * SECOND_MS;

/** The watchdog stays one to two minutes ahead, and so rings only if the process has died. */
function watchdogAfter(now) {
  return (Math.floor(now / MINUTE_MS) + 2) * MINUTE_MS;
}

function guardsFor(running, now) {
  const guards = [];
  if (running?.kind === "scheduled") guards.push(watchdogAfter(now));
  if (running?.endsAt) guards.push(running.endsAt + END_BACKUP_MS);
  return guards;
}

/**
 * Hands the device the instants to wake at, and the windows in which silence needs a prompt.
 * An alarm clock is never late, but shows as the phone's next alarm and can end Do Not Disturb.
 * So starts are alarm clocks, and the guards of a running session are quiet wherever that is safe.
 */
export function createWakePlan({ alarms }) {
  let sent = null;

  return {
    forget() {
      sent = null;
    },

    /** `running` is the session's `{ kind, state, endsAt }`, if there is one. */
    async update(now, coming, running) {
      const guards = guardsFor(running, now);
      const expectsSound = running?.kind === "scheduled" && running.state !== "paused";
      const key = `${guards} ${expectsSound}`;
      if (sent?.coming === coming && sent.key === key) return;

      const windows = coming.map(({ start, end }) => ({ start, end }));
      const starts = windows.map(({ start }) => start);
      const areGuardsQuiet = alarms.areQuietWakesPunctual();
      await alarms.setPlan({
        alarmClocks: areGuardsQuiet ? starts : [...guards, ...starts],
        quietWakes: areGuardsQuiet ? guards : [],
        windows: expectsSound ? [{ start: now, end: running.endsAt }, ...windows] : windows,
      });
      sent = { coming, key };
    },
  };
}
