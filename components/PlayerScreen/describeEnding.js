const SILENCE = { icon: "musical-notes-outline", title: "Nothing is playing" };

/** `{ icon, title, message }` for the engine's `lastEnding()`, which may be null. */
export function describeEnding(last) {
  if (!last) return SILENCE;
  const { ending, kind, label, startedFromId } = last;
  if (ending === "failed") {
    return {
      icon: "alert-circle-outline",
      title: "Files not found",
      message: "None of the tracks could be opened. Check the audio library.",
    };
  }
  if (ending !== "stopped") {
    const message = startedFromId
      ? `The time for “${label}” is over. It keeps its place.`
      : "Instant play has reached its end.";
    return { ...SILENCE, message };
  }
  const stopped = { icon: "stop-circle-outline", title: "Stopped" };
  if (kind === "scheduled") {
    const message = `“${label}” keeps its place, and goes on from there next time.`;
    return { ...stopped, title: "Stopped for today", message };
  }
  const message = startedFromId
    ? `“${label}” keeps the place that you reached. No day is skipped.`
    : "No schedule's place has moved.";
  return { ...stopped, message };
}
