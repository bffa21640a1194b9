// A track that was cut off goes on from about where it was, unless somebody moved the place.
import { mayLoseMs } from "./outcomeFaults.mjs";
import { ownerOf, PLANS, SECOND, TRACKS } from "./plans.mjs";
import { between, lengthOf } from "./stretches.mjs";

const REWIND_SECONDS = 10;
const FROM_THE_TOP_UNDER_SECONDS = 30;
const BUTTONS_THAT_MOVE = ["next", "lockScreenNext", "previous", "restart"];

function mayHaveMoved(track, entries, notices) {
  const isEditedOut = ({ schedule }) =>
    schedule?.name === ownerOf(track) && !schedule.tracks.includes(track);
  return (
    entries.some((entry) => BUTTONS_THAT_MOVE.includes(entry.do) || isEditedOut(entry)) ||
    notices.some(({ text }) => text.includes(`“${track}”`))
  );
}

function faultBetween(before, after, { log, phone }) {
  const { track, offset } = before;
  const cutAt = offset + lengthOf(before) / SECOND;
  if (after.track !== track || cutAt > TRACKS[track] - 1) return [];
  const entries = between(log, before.until, after.from);
  const savedAt = cutAt - mayLoseMs(entries) / SECOND;
  if (savedAt < FROM_THE_TOP_UNDER_SECONDS || after.offset >= savedAt - REWIND_SECONDS - 0.01)
    return [];
  if (mayHaveMoved(track, entries, between(phone.notices, before.until, after.from))) return [];
  return { at: after.from, text: `${track} went back from ${cutAt} s to ${after.offset} s` };
}

export function placeFaults(life) {
  return PLANS.flatMap(({ name }) => {
    const own = life.heard.filter(({ track }) => ownerOf(track) === name);
    return own.slice(1).flatMap((after, index) => faultBetween(own[index], after, life));
  });
}
