// A shuffle is the place in random order: `rounds` laid end to end, the current `turn`, and
// `reached`, the furthest turn heard, which is ahead of the current one after Previous.
// `firstRound` counts the rounds that are no longer kept. `chosenId` was last given a turn by hand.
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

/** Each track at its latest turn. That is the last round, unless that round was cut short. */
function byLatestTurn(rounds) {
  return [...new Set(rounds.flat().reverse())].reverse();
}

/** Keeps a whole round drawn ahead, so the speaker can queue across a reshuffle; drops old ones. */
function replenish(shuffle, trackIds, draw) {
  let { rounds, firstRound, turn, reached } = shuffle;
  while (
    locate(rounds, reached).round >= rounds.length - 1 ||
    countTurns(rounds) <= reached + TURNS_DRAWN_AHEAD
  ) {
    rounds = [...rounds, drawRound(byLatestTurn(rounds), trackIds, 0, draw)];
  }
  while (locate(rounds, turn).round > 1 && turn - rounds[0].length >= TURNS_KEPT_BEHIND) {
    const { length } = rounds[0];
    rounds = rounds.slice(1);
    [firstRound, turn, reached] = [firstRound + 1, turn - length, reached - length];
  }
  return { ...shuffle, rounds, firstRound, turn, reached };
}

export function newShuffle(trackIds, draw) {
  const empty = { rounds: [], firstRound: 0, turn: 0, reached: 0, positionMs: 0 };
  return replenish(empty, trackIds, draw);
}

export function shuffledTrackAt({ rounds, turn }, steps) {
  const { round, index } = locate(rounds, turn + steps);
  return rounds[round]?.[index];
}

/** The turns left in the current round, the current one included. */
export function turnsLeftInRound({ rounds, turn }) {
  const { round, index } = locate(rounds, turn);
  return rounds[round].length - index;
}

/** How many rounds came before the current one. */
export function roundNumber({ rounds, firstRound, turn }) {
  return firstRound + locate(rounds, turn).round;
}

/** The steps to a track's turn in a numbered round, if it has had that turn. */
export function stepsToPastTurn({ rounds, firstRound, turn, reached }, number, trackId) {
  const index = rounds[number - firstRound]?.indexOf(trackId) ?? -1;
  const pastTurn = countTurns(rounds.slice(0, number - firstRound)) + index;
  return index >= 0 && pastTurn <= reached ? pastTurn - turn : undefined;
}

export function moveShuffle(shuffle, steps, trackIds, draw) {
  const turn = shuffle.turn + steps;
  const reached = Math.max(turn, shuffle.reached);
  return replenish({ ...shuffle, turn, reached, positionMs: 0 }, trackIds, draw);
}

/**
 * Moves on by `steps`, and takes the turns passed over out of their round. So the past holds only
 * what was heard, and a track whose file comes back joins the round again.
 */
export function passOverTurns(shuffle, steps, trackIds, draw) {
  const until = shuffle.turn + steps;
  if (until <= shuffle.reached) return moveShuffle(shuffle, steps, trackIds, draw);
  let turn = -1;
  const isKept = () => (turn += 1) < shuffle.reached || turn >= until;
  const rounds = shuffle.rounds.map((round) => round.filter(isKept));
  return replenish({ ...shuffle, rounds, turn: shuffle.reached, positionMs: 0 }, trackIds, draw);
}

/**
 * Fits a shuffle to an edited list, or to news of missing files, changing as little as it can.
 * With `isTurnOpen`, the furthest turn has not begun, and may go to another track.
 */
export function fitShuffle(shuffle, trackIds, draw, { isTurnOpen } = {}) {
  const listed = new Set(trackIds);
  const stillListed = (ids) => ids.filter((id) => listed.has(id));
  const turns = shuffle.rounds.flat();
  const { round: current, index } = locate(shuffle.rounds, shuffle.reached);
  const underWay = shuffle.rounds[current];

  const heard = stillListed(underWay.slice(0, index + 1));
  const fixedCount = isTurnOpen ? heard.length - 1 : heard.length;
  const toCome = stillListed(underWay.slice(index + 1));
  const inRound = new Set(underWay);
  const added = trackIds.filter((id) => !inRound.has(id) && !draw.isMissing(id));
  for (const id of added) insertAnywhere(toCome, id, draw.random);

  const rounds = shuffle.rounds.slice(0, current).map(stillListed);
  rounds.push(mendRound(byLatestTurn(rounds), [...heard, ...toCome], fixedCount, draw));
  for (const later of shuffle.rounds.slice(current + 1).map(stillListed)) {
    if (later.length < trackIds.length) break;
    rounds.push(mendRound(byLatestTurn(rounds), later, 0, draw));
  }

  const turn = stillListed(turns.slice(0, shuffle.turn)).length;
  const fitted = {
    ...shuffle,
    // Rounds that are the same object need not be stored again.
    rounds: rounds.join("/") === shuffle.rounds.join("/") ? shuffle.rounds : rounds,
    turn,
    reached: Math.max(turn, stillListed(turns.slice(0, shuffle.reached + 1)).length - 1),
    positionMs: listed.has(turns[shuffle.turn]) ? shuffle.positionMs : 0,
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
  const turn = countTurns(earlier) + heard.length;
  const jumped = { ...shuffle, rounds: [...earlier, round], turn, reached: turn, positionMs: 0 };
  return fitShuffle({ ...jumped, chosenId: trackId }, trackIds, draw);
}

/** Ends the round where it stands and begins another. Its turns stay, to be gone back to. */
export function beginNewRound(shuffle, trackIds, draw) {
  const { round: current, index } = locate(shuffle.rounds, shuffle.reached);
  const rounds = [...shuffle.rounds.slice(0, current), shuffle.rounds[current].slice(0, index + 1)];
  const turn = shuffle.reached + 1;
  return replenish({ ...shuffle, rounds, turn, reached: turn, positionMs: 0 }, trackIds, draw);
}
