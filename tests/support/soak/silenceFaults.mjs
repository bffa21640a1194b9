// Silence that should not have been: with nothing in the way, or for two minutes without a word.
import { NATIVE_CONSTANTS } from "../phone/wakeModule.mjs";
import { VISITS } from "./actions.mjs";
import { MINUTE, ownerOf, SECOND, TRACKS } from "./plans.mjs";
import { between, firstIndex, gapsIn, lengthOf } from "./stretches.mjs";
import { hasNoFiles } from "./world.mjs";

const WORDLESS_MS = 2 * MINUTE;
const BACK_AFTER_CRASH_MS = 3 * MINUTE;
const BACK_AFTER_BOOT_MS = 2 * MINUTE;
const ASKS_FOR_SERVICE_EVERY_MS = 10 * SECOND;
const LOOKS_OFTEN_FOR_MS = 5 * MINUTE;
const [OFTEN_MS, SELDOM_MS] = [30 * SECOND, 5 * MINUTE];
const HALF_HEARD_SECONDS = 30;
const HALF_HEARD_RETRY_MS = 16 * SECOND;
// A stall can be told from a slow load only by waiting, and the file gets a second try.
const STALL_MS = 45 * SECOND;
// The end of a call is polled for, and a change of clock takes a second to reach a closed app.
const NOTICING_MS = 1100;
// A damaged track is loaded twice at the damage and once past it, and then comes the next track.
const MOST_LOADS_IN_A_ROW = 4;

const PRESSES_OF_PLAY = ["play", "tapPrompt"];

/** Gives each span the instants until which the app may be `closed`, or `looking` for files. */
function withDelays({ spans, phone }) {
  let [crashedUntil, bootingUntil, lookingUntil, goneSince] = [0, 0, 0, null];
  let crashedAt = -Infinity;
  return spans.map((span, index) => {
    const { from, entry, window, occurrence } = span;
    if (entry?.crashed) [crashedUntil, crashedAt] = [from + BACK_AFTER_CRASH_MS, from];
    if (entry?.do === "powerOn") bootingUntil = from + BACK_AFTER_BOOT_MS;
    if (entry?.do === "openApp") {
      const awaitsLostTask =
        between(phone.tasksLost, from - ASKS_FOR_SERVICE_EVERY_MS, from).length > 0;
      [crashedUntil, lookingUntil] = [awaitsLostTask ? crashedUntil : 0, 0];
    }
    if (from === window?.start && !entry) crashedUntil = 0;
    if (between(phone.tasksLost, from, from).length > 0) {
      // An alarm rings again for its lost task. One that was started from the screen has only the watchdog.
      const delayMs = VISITS.includes(entry?.do)
        ? BACK_AFTER_CRASH_MS
        : NATIVE_CONSTANTS.RETRY_DELAY_MS;
      crashedUntil = Math.max(crashedUntil, from + delayMs);
    }

    if (occurrence && occurrence !== spans[index - 1]?.occurrence) {
      const hasFailedBefore = occurrence.spans.some((one) => one.from < from && hasNoFiles(one));
      [lookingUntil, goneSince] = [hasFailedBefore ? from + OFTEN_MS : 0, null];
    }
    if (window && hasNoFiles(span)) goneSince ??= from;
    else if (window && goneSince !== null) {
      lookingUntil = from + (from - goneSince < LOOKS_OFTEN_FOR_MS ? OFTEN_MS : SELDOM_MS);
      goneSince = null;
    }
    return { ...span, closedUntil: Math.max(crashedUntil, bootingUntil), lookingUntil, crashedAt };
  });
}

const isDue = ({ window, hold, isUnsure, world }) =>
  Boolean(window) && !hold && !isUnsure && world.isOn && !world.inCall;

function isObstructed(span) {
  const { entry, world } = span;
  const isHeldByOtherApp = world.inCommunication || world.isFocusTaken;
  return hasNoFiles(span) || (isHeldByOtherApp && !PRESSES_OF_PLAY.includes(entry?.do));
}

function followsStall({ from, until }, name, { heard, log, phone }) {
  let index = firstIndex(heard, (one) => one.from >= from) - 1;
  while (index >= 0 && ownerOf(heard[index].track) !== name) index -= 1;
  // A track that is resumed at its stall makes no sound at all.
  const soundless = phone.heard.filter((one) => from <= one.from && one.from < until);
  const endsInStall = (last) =>
    log.some(
      ({ track, flaw }) =>
        track === last.track &&
        Math.abs(flaw?.stallsAt - last.offset - lengthOf(last) / SECOND) < 0.01,
    );
  return [heard[index], ...soundless].filter(Boolean).some(endsInStall);
}

/** How long the speaker may take to get going. `nearby` are this span and those just before it. */
function patienceMs(span, nearby) {
  const most = (field) => Math.max(...nearby.map(({ world }) => world[field]));
  const isWorthWaitingFor = (track) =>
    TRACKS[track] > HALF_HEARD_SECONDS &&
    nearby.some(({ world }) => world.goneTracks.includes(track));
  const retryMs = span.window.schedule.tracks.some(isWorthWaitingFor) ? HALF_HEARD_RETRY_MS : 0;
  // A list that has not been read yet waits for the write that is under way.
  return NOTICING_MS + MOST_LOADS_IN_A_ROW * most("loadingMs") + most("writeMs") + retryMs;
}

function needlessSilences(spans, life) {
  return spans.flatMap((span, index) => {
    if (!isDue(span) || isObstructed(span)) return [];
    const { name } = span.occurrence;
    const nearby = spans
      .slice(Math.max(0, index - 10), index + 1)
      .filter(({ until }) => until > span.from - 30 * SECOND);
    const from = Math.max(span.from, span.closedUntil, span.lookingUntil);
    const overMs = (gap) => lengthOf(gap) - patienceMs(span, nearby);
    return gapsIn(life.heard, from, span.until)
      .filter((gap) => overMs(gap) > 0)
      .filter((gap) => overMs(gap) > STALL_MS || !followsStall(gap, name, life))
      .map((gap) => ({ at: gap.from, text: `${name} was silent for ${lengthOf(gap)} ms` }));
  });
}

/** A notice stands for the rest of the silence that it was posted in. */
function wordlessSilences(spans, { heard, phone }) {
  const faults = [];
  let silence = null;
  for (const span of spans) {
    if (!isDue(span)) continue;
    const { occurrence } = span;
    for (const gap of gapsIn(heard, span.from, span.until)) {
      const goesOn = silence?.until === gap.from && silence.occurrence === occurrence;
      silence = { ...gap, occurrence, ...(goesOn && { from: silence.from }) };
      // An app that is opened after a crash still has to try its files before it can say why.
      const afterCrash = span.crashedAt >= silence.from ? span.crashedAt + BACK_AFTER_CRASH_MS : 0;
      const dueBy = Math.max(silence.from + WORDLESS_MS, span.closedUntil, afterCrash);
      if (gap.until <= dueBy) continue;
      const soundEnd = heard[firstIndex(heard, ({ from }) => from >= gap.from) - 1]?.until ?? 0;
      const since = Math.max(soundEnd, occurrence.spans[0].from);
      if (between(phone.notices, since, Math.max(dueBy, gap.from)).length > 0) continue;
      faults.push({ at: silence.from, text: `${occurrence.name} was silent without a word` });
    }
  }
  return faults;
}

export function silenceFaults(life) {
  const spans = withDelays(life);
  return [...needlessSilences(spans, life), ...wordlessSilences(spans, life)];
}
