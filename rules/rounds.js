// Draws rounds of random order. `draw` is `{ random, isMissing }`. A missing track keeps its turn,
// so that it is tried again, but it is not heard and so does not separate two turns of another.

const MOST_REDRAWS = 60;

function takeAny(pool, random) {
  const index = Math.floor(random() * pool.length);
  [pool[index], pool[pool.length - 1]] = [pool[pool.length - 1], pool[index]];
  return pool.pop();
}

export function insertAnywhere(items, item, random) {
  items.splice(Math.floor(random() * (items.length + 1)), 0, item);
}

function audible(trackIds, { isMissing }) {
  return trackIds.filter((id) => !isMissing(id));
}

/** For the tracks that closed `previous`, the first audible turn of the next round open to each. */
function earliestTurns(previous, round, draw) {
  const wanted = Math.max(1, Math.floor(round.length / 3));
  const gap = Math.min(wanted, audible(round, draw).length - 1);
  const closing = gap > 0 ? audible(previous, draw).slice(-gap) : [];
  return new Map(closing.map((id, index) => [id, gap - closing.length + index + 1]));
}

function repeatsOrder(previous, round, draw) {
  const [before, now] = [audible(previous, draw), audible(round, draw)];
  return now.length >= 3 && now.every((id, index) => id === before[index]);
}

function drawOpenTurns(previous, round, fixedCount, draw) {
  const fixed = round.slice(0, fixedCount);
  const open = round.slice(fixedCount);
  const earliest = earliestTurns(previous, round, draw);
  const pool = audible(open, draw).filter((id) => !earliest.has(id));
  const waiting = open.filter((id) => earliest.has(id));
  waiting.sort((a, b) => earliest.get(b) - earliest.get(a));

  const drawn = [];
  for (let turn = audible(fixed, draw).length; pool.length + waiting.length > 0; turn += 1) {
    while (waiting.length > 0 && (earliest.get(waiting.at(-1)) <= turn || pool.length === 0)) {
      pool.push(waiting.pop());
    }
    drawn.push(takeAny(pool, draw.random));
  }
  for (const id of open.filter(draw.isMissing)) insertAnywhere(drawn, id, draw.random);
  return [...fixed, ...drawn];
}

/** Draws `round` anew after its first `fixedCount` turns, so that it may follow `previous`. */
export function drawRound(previous, round, fixedCount, draw) {
  let drawn = round;
  // Bounded, because the fixed turns can leave no other order to draw.
  for (let attempt = 0; attempt < MOST_REDRAWS; attempt += 1) {
    drawn = drawOpenTurns(previous, round, fixedCount, draw);
    if (!repeatsOrder(previous, drawn, draw)) break;
  }
  return drawn;
}

/** `round` as it is if its open turns may follow `previous`, and otherwise drawn anew. */
export function mendRound(previous, round, fixedCount, draw) {
  const earliest = earliestTurns(previous, round, draw);
  const firstOpen = audible(round.slice(0, fixedCount), draw).length;
  const tooSoon = audible(round, draw).some(
    (id, turn) => turn >= firstOpen && turn < (earliest.get(id) ?? 0),
  );
  return tooSoon || repeatsOrder(previous, round, draw)
    ? drawRound(previous, round, fixedCount, draw)
    : round;
}
