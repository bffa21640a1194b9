// Random order: whole rounds, with no track back too soon.
import { brokenRound } from "../rounds.mjs";
import { fickleTracksOf, ownerOf, PLANS, steadyTracksOf } from "./plans.mjs";
import { within } from "./stretches.mjs";

/** Where rounds that began at any point of `turns` break at the latest, or null if they need not. */
function firstBreak(turns, tracks, isFromTop) {
  const titles = turns.map(({ track }) => track);
  const breaks = (isFromTop ? [tracks[0]] : tracks).map((_, lead) => {
    if (brokenRound(titles.slice(0, lead), tracks)) return 0;
    for (let start = lead; start < titles.length; start += tracks.length) {
      if (brokenRound(titles.slice(start, start + tracks.length), tracks)) return start;
    }
    return Infinity;
  });
  return turns[Math.max(...breaks)] ?? null;
}

function faultsOf(plan, heard, isFromTop) {
  const steady = steadyTracksOf(plan);
  const turns = heard
    .filter(({ track }) => ownerOf(track) === plan.name)
    .filter(({ track }, index, all) => track !== all[index - 1]?.track);
  const isSteady = ({ track }) => steady.includes(track);
  // A file that goes after its round was drawn leaves the tracks around it one turn closer.
  const leastGap = Math.max(0, Math.floor(steady.length / 3) - fickleTracksOf(plan).length);
  const faults = turns
    .filter(
      (turn, index) =>
        isSteady(turn) &&
        turns.slice(Math.max(0, index - leastGap), index).some(({ track }) => track === turn.track),
    )
    .map(({ from, track }) => ({ at: from, text: `${track} came back too soon` }));
  const broken = firstBreak(turns.filter(isSteady), steady, isFromTop);
  if (broken)
    faults.push({
      at: broken.from,
      text: `the round of ${plan.name} that begins here is not whole`,
    });
  return faults;
}

/** A crash while storage is behind loses turns, so the count begins again after one. */
export function roundFaults({ heard, log }) {
  const cuts = log.filter(({ unwrittenSince }) => unwrittenSince).map(({ at }) => at);
  return [0, ...cuts].flatMap((from, index) => {
    const part = within(heard, from, cuts[index] ?? Infinity);
    const shuffled = PLANS.filter(({ order }) => order === "random");
    return shuffled.flatMap((plan) => faultsOf(plan, part, index === 0));
  });
}
