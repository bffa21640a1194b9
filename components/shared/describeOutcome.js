import { MINUTE_MS } from "../../constants/time";

const CAUSES = {
  paused: "paused",
  call: "a call or another app",
  late: "a late start",
  closed: "closed by the phone",
  instant: "stopped for other audio",
  files: "files not found",
  blocked: "waited for a tap",
  edited: "the schedule was changed",
};

// A window that the app slept through has no cause on record.
const NEVER_STARTED = "the phone was off or didn't start the app";

function timeHeard({ heardMs, windowMs }) {
  if (!heardMs) return null;
  if (heardMs < MINUTE_MS) return "Under 1 min heard";
  const [heard, whole] = [heardMs, windowMs].map((ms) => Math.round(ms / MINUTE_MS));
  return whole > heard ? `${heard} of ${whole} min heard` : `${heard} min heard`;
}

function causeOf({ result, cause }) {
  if (result === "missed") return CAUSES[cause] ?? NEVER_STARTED;
  return result === "partly" ? CAUSES[cause] : null;
}

/** The time heard and why it was no more: "12 of 20 min heard · paused". */
export function describeOutcome(outcome) {
  // Older records have a result without its time.
  const unheard = ["played", "partly"].includes(outcome.result) ? null : "Nothing heard";
  return [timeHeard(outcome) ?? unheard, causeOf(outcome)].filter(Boolean).join(" · ");
}
