// What the app leaves on the phone: its service, its alarm clock, its queue and its badges.
import { MINUTE } from "./plans.mjs";
import { between, firstIndex, within } from "./stretches.mjs";
import { windowsFrom } from "./windows.mjs";

const MOST_QUEUED = 100;
// Enough for the slowest storage to catch up, and for a service with no task to be stopped.
const TIDYING_MS = 3 * MINUTE;

function entryFaults({ phone, log, spans }) {
  return log.flatMap(({ seen, askedAt: at }, index) => {
    if (!seen || between(phone.tasksLost, at - MINUTE, at).length > 0) return [];
    const { world } = log[index - 1];
    const isNextAlarm = ({ start }) => start + world.clockErrorMs === seen.nextAlarm;
    if (seen.isSounding && !windowsFrom(at, world).some(isNextAlarm)) {
      return { at, text: "the phone's next alarm was no window's start" };
    }
    const hasWork = (span) => span.window || span.instant || span.world.writeMs > 0;
    if (seen.hasService && !within(spans, at - TIDYING_MS, at + 1).some(hasWork)) {
      return { at, text: "the service was running with nothing to do" };
    }
    return [];
  });
}

/** A window that played, with no crash, has cleared the badge of every file that was there. */
function badgeFaults({ occurrences, spans, heard, badges }) {
  return occurrences.flatMap(({ spans: own, isUnsure }) => {
    const [from, until] = [own[0].from, own.at(-1).until + TIDYING_MS];
    const around = within(spans, from, until);
    const didPlay = within(heard, from, own[0].until).length > 0 && !own[0].hold && !isUnsure;
    if (!didPlay || around.some(({ entry }) => entry?.crashed)) return [];
    const wasThere = (track) => around.every(({ world }) => !world.goneTracks.includes(track));
    const marked = badges[firstIndex(badges, ({ at }) => at > until) - 1]?.tracks ?? [];
    const stale = marked.find(
      (track) => own[0].window.schedule.tracks.includes(track) && wasThere(track),
    );
    return stale ? { at: from, text: `${stale} stayed marked as missing` } : [];
  });
}

export function leftoverFaults(life) {
  const { longestQueue, timeline } = life.phone;
  const queueFaults =
    longestQueue > MOST_QUEUED
      ? [{ at: timeline.now, text: `the queue grew to ${longestQueue}` }]
      : [];
  return [...entryFaults(life), ...badgeFaults(life), ...queueFaults];
}
