// Random order: whole rounds, with no track back too soon.
import { brokenRound } from "../rounds.mjs";
import { fickleTracksOf, ownerOf, PLANS, steadyTracksOf } from "./plans.mjs";
import { between, firstIndex } from "./stretches.mjs";

/** The turn at which the rounds break, wherever the first of them began. Undefined if they need not. */
function firstBreak(turns, tracks, isFromTop) {
  const titles = turns.map(({ track }) => track);
  const breaks = (isFromTop ? [tracks[0]] : tracks).map((_, lead) => {
    if (brokenRound(titles.slice(0, lead), tracks)) return 0;
    for (let start = lead; start < titles.length; start += tracks.length) {
      if (brokenRound(titles.slice(start, start + tracks.length), tracks)) return start;
    }
    return Infinity;
  });
  return turns[Math.max(...breaks)];
}

/** The parts of the turns between the log entries for which `isCut` holds. */
function cutAt(turns, log, isCut) {
  const cuts = [0, ...log.filter(isCut).map(({ at }) => at), Infinity];
  return cuts.slice(1).map((until, index) => between(turns, cuts[index], until - 1));
}

function faultsOf(plan, { heard, log }) {
  const steady = steadyTracksOf(plan);
  const isSteady = (track) => steady.includes(track);
  const turns = heard
    .filter(({ track }) => ownerOf(track) === plan.name)
    .filter(({ track }, index, all) => track !== all[index - 1]?.track)
    .map(({ from, track }) => ({ at: from, track }));
  const worldAt = (instant) => log[firstIndex(log, ({ at }) => at > instant) - 1].world;
  const isInOutage = (turn) => Boolean(turn) && worldAt(turn.at).deletedTracks.some(isSteady);
  const counts = (turn) => isSteady(turn.track) && !isInOutage(turn);
  // A file that goes after its round was drawn leaves the tracks around it one turn closer.
  const leastGap = Math.max(0, Math.floor(steady.length / 3) - fickleTracksOf(plan).length);
  const losesTurns = ({ unwrittenSince }) => unwrittenSince !== undefined;

  const tooSoon = cutAt(turns, log, losesTurns).flatMap((part) =>
    part.filter((turn, index) => {
      if (!counts(turn)) return false;
      // A turn that an outage cut off is still owed.
      const recent = part.slice(Math.max(0, index - leastGap), index);
      return recent.some(
        (one, at) => one.track === turn.track && (isInOutage(one) || !isInOutage(recent[at + 1])),
      );
    }),
  );
  const broken = cutAt(
    turns.filter(counts),
    log,
    (entry) => losesTurns(entry) || entry.tracks?.some(isSteady),
  ).flatMap((part, index) => firstBreak(part, steady, index === 0) ?? []);
  return [
    ...tooSoon.map(({ at, track }) => ({ at, text: `${track} came back too soon` })),
    ...broken.map(({ at }) => ({ at, text: `a round of ${plan.name} is not whole` })),
  ];
}

/** The count begins again after a crash that lost turns, and after files have missed theirs. */
export function roundFaults(life) {
  return PLANS.filter(({ order }) => order === "random").flatMap((plan) => faultsOf(plan, life));
}
