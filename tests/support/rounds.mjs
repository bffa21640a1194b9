/** The first way in which `turns` is not whole rounds of `tracks` laid end to end, or null. */
export function brokenRound(turns, tracks) {
  for (let start = 0; start < turns.length; start += tracks.length) {
    const round = turns.slice(start, start + tracks.length);
    if (new Set(round).size < round.length) return `round ${start / tracks.length + 1} is ${round}`;
  }
  return null;
}

/** The fewest other turns between two turns of one track, the later at index `from` or after. */
export function smallestGap(turns, from = 0) {
  const lastTurn = new Map();
  return turns.reduce((smallest, track, turn) => {
    const gap = turn - (lastTurn.get(track) ?? -Infinity) - 1;
    lastTurn.set(track, turn);
    return turn < from ? smallest : Math.min(smallest, gap);
  }, Infinity);
}
