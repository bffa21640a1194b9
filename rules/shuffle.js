// A shuffle is the place in random order: `rounds` laid end to end, a `cursor` on the current turn,
// and `reached`, the furthest turn heard, which is ahead of the cursor after Previous.
import { drawRound, insertAnywhere, mendRound } from "./rounds";

const TURNS_KEPT_BEHIND = 50;
const TURNS_DRAWN_AHEAD = 8;

export function countTurns(rounds) {
  return rounds.reduce((sum, round) => sum + round.length, 0);
}

/** The round that holds `turn`, and the index within it. Past the end, that is a round to come. */
function locate(rounds, turn) {
  let [round, index] = [0, turn];
  while (round < rounds.length && index >= rounds[round].length) {
    index -= rounds[round].length;
    round += 1;
  }
  return { round, index };
}

/** Keeps a whole round drawn ahead, so the speaker can queue across a reshuffle; drops old ones. */
function replenish(shuffle, trackIds, draw) {
  const rounds = [...shuffle.rounds];
  let { cursor, reached } = shuffle;
  while (
    locate(rounds, reached).round >= rounds.length - 1 ||
    countTurns(rounds) <= reached + TURNS_DRAWN_AHEAD
  ) {
    rounds.push(drawRound(rounds.at(-1) ?? [], trackIds, 0, draw));
  }
  while (locate(rounds, cursor).round > 1 && cursor - rounds[0].length >= TURNS_KEPT_BEHIND) {
    const { length } = rounds.shift();
    cursor -= length;
    reached -= length;
  }
  return { ...shuffle, rounds, cursor, reached };
}

export function newShuffle(trackIds, draw) {
  return replenish({ rounds: [], cursor: 0, reached: 0, positionMs: 0 }, trackIds, draw);
}

export function shuffledTrackAt({ rounds, cursor }, steps) {
  const { round, index } = locate(rounds, cursor + steps);
  return rounds[round]?.[index];
}

/** The turns left in the cursor's round, the current one included. */
export function turnsLeftInRound({ rounds, cursor }) {
  const { round, index } = locate(rounds, cursor);
  return rounds[round].length - index;
}

export function moveShuffle(shuffle, steps, trackIds, draw) {
  const cursor = shuffle.cursor + steps;
  const reached = Math.max(cursor, shuffle.reached);
  return replenish({ ...shuffle, cursor, reached, positionMs: 0 }, trackIds, draw);
}

/** Fits a shuffle to an edited list, or to news of missing files, changing as little as it can. */
export function fitShuffle(shuffle, trackIds, draw) {
  const listed = new Set(trackIds);
  const stillListed = (ids) => ids.filter((id) => listed.has(id));
  const turns = shuffle.rounds.flat();
  const { round: current, index } = locate(shuffle.rounds, shuffle.reached);
  const underWay = shuffle.rounds[current];

  const heard = stillListed(underWay.slice(0, index + 1));
  const toCome = stillListed(underWay.slice(index + 1));
  const inRound = new Set(underWay);
  const added = trackIds.filter((id) => !inRound.has(id));
  for (const id of added) insertAnywhere(toCome, id, draw.random);

  const rounds = shuffle.rounds.slice(0, current).map(stillListed);
  rounds.push(mendRound(rounds.at(-1) ?? [], [...heard, ...toCome], heard.length, draw));
  for (const later of added.length > 0 ? [] : shuffle.rounds.slice(current + 1)) {
    rounds.push(mendRound(rounds.at(-1), stillListed(later), 0, draw));
  }

  const cursor = stillListed(turns.slice(0, shuffle.cursor)).length;
  const fitted = {
    rounds: rounds.filter((round) => round.length > 0),
    cursor,
    reached: Math.max(cursor, stillListed(turns.slice(0, shuffle.reached + 1)).length - 1),
    positionMs: listed.has(turns[shuffle.cursor]) ? shuffle.positionMs : 0,
  };
  return replenish(fitted, trackIds, draw);
}

/** Gives `trackId` the current turn. The track that had it, not yet finished, comes next. */
export function jumpShuffle(shuffle, trackId, trackIds, draw) {
  const { round: current, index } = locate(shuffle.rounds, shuffle.reached);
  const others = (ids) => ids.filter((id) => id !== trackId);
  const earlier = shuffle.rounds.slice(0, current);
  const heard = others(shuffle.rounds[current].slice(0, index));
  const round = [...heard, trackId, ...others(shuffle.rounds[current].slice(index))];
  const cursor = countTurns(earlier) + heard.length;
  const jumped = { rounds: [...earlier, round], cursor, reached: cursor, positionMs: 0 };
  return fitShuffle(jumped, trackIds, draw);
}
