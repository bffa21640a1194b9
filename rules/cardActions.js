import { isOpen } from "./occurrences";

/** What would make the occurrence play after all, while there is still time. */
function remedyFor(occurrence, status, nowPlaying, now) {
  if (status === "skipped" && occurrence.end > now) return "undoSkip";
  if (!isOpen(occurrence, now)) return null;
  if (status === "stopped") return "resume";
  // A failed window does not take the speaker from other playback.
  return status === "failed" && !nowPlaying ? "tryAgain" : null;
}

/** What a card with this `status` offers, its main action first. */
export function cardActionsOf(occurrence, status, { nowPlaying, now, today }) {
  const listen = nowPlaying?.listId === occurrence.schedule.listId ? "openPlayer" : "continueNow";
  if (status === "upcoming") {
    return occurrence.date > today ? ["skip", listen, "edit"] : [listen, "skip", "edit"];
  }
  return [remedyFor(occurrence, status, nowPlaying, now), listen, "edit"].filter(Boolean);
}
