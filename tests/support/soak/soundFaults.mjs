// Sound that should not have been.
import { ownerOf } from "./plans.mjs";
import { between, within } from "./stretches.mjs";

const STATUS_INTERVAL_MS = 500;
const UNTIL_TASK_IS_BACK_MS = 25_000;

/** Without its task the app has no timers, and learns of an end from the speaker's next report. */
export function overrunMs(at, { tasksLost }) {
  return between(tasksLost, at - UNTIL_TASK_IS_BACK_MS, at).length > 0 ? STATUS_INTERVAL_MS : 0;
}

function objectionTo({ track, until }, span) {
  const { world, window, occurrence, hold, isUnsure, instant, yielding } = span;
  if (world.inCall) return "in a call";
  if (yielding?.owner === ownerOf(track) && until <= yielding.until) return undefined;
  const isInstant = instant?.owner === ownerOf(track);
  if (isInstant && !instant.isPaused) return undefined;
  if (occurrence?.name !== ownerOf(track)) return isInstant ? "while paused" : "outside its window";
  if (!window.schedule.tracks.includes(track)) return "though it was not in the list";
  if (hold && !isUnsure) return `though its window was ${hold}`;
  const untilNow = occurrence.spans.filter(({ from }) => from <= span.from);
  const wasAlwaysSilent = untilNow.every((one) => one.world.isRingerSilent);
  return wasAlwaysSilent && !window.schedule.playInSilent ? "in silent mode" : undefined;
}

export function soundFaults({ phone, spans, heard }) {
  return spans.flatMap((span) => {
    const strays = within(heard, span.from + overrunMs(span.from, phone), span.until).flatMap(
      (stretch) => {
        const objection = objectionTo(stretch, span);
        return objection ? { at: stretch.from, text: `${stretch.track} sounded ${objection}` } : [];
      },
    );
    const mayBeSilenced = span.world.isRingerSilent && !span.window?.schedule.playInSilent;
    const wrongSkips = between(phone.notices, span.from + 1, span.until - 1)
      .filter(({ text }) => text.includes("silent") && !mayBeSilenced)
      .map(({ at }) => ({ at, text: "a window was skipped for a silent mode that did not apply" }));
    return [...strays.slice(0, 1), ...wrongSkips];
  });
}
