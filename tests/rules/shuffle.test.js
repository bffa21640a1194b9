import * as fc from "fast-check";
import {
  jumpTo,
  moveBy,
  START_OF_LIST,
  trackAt,
  turnsLeft,
  withShuffle,
  withTracks,
} from "../../rules/place";
import { seededRandom } from "../support/phone/random.mjs";
import { brokenRound, smallestGap } from "../support/rounds.mjs";

const SEEDED = { seed: 2027, numRuns: 200 };

const idsOf = (count) => Array.from({ length: count }, (_, index) => `t${index}`);
const drawWith = (seed, missing = []) => ({
  random: seededRandom(seed),
  isMissing: (id) => missing.includes(id),
});
const shuffled = (trackIds, draw) =>
  withShuffle({ ...START_OF_LIST, order: "random", trackIds }, draw);

function play(start, count, draw) {
  let list = start;
  return Array.from({ length: count }, () => {
    const trackId = trackAt(list, 0);
    list = moveBy(list, 1, draw);
    return trackId;
  });
}

test("rounds hold every track once, keep a track's turns apart, and never repeat an order", () => {
  const property = fc.property(fc.integer({ min: 2, max: 40 }), fc.nat(), (count, seed) => {
    const draw = drawWith(seed);
    const turns = play(shuffled(idsOf(count), draw), count * 8, draw);
    expect(brokenRound(turns, idsOf(count))).toBeNull();
    expect(smallestGap(turns)).toBeGreaterThanOrEqual(Math.max(1, Math.floor(count / 3)));
    for (let start = count; count >= 3 && start < turns.length; start += count) {
      expect(turns.slice(start, start + count)).not.toEqual(turns.slice(start - count, start));
    }
  });
  fc.assert(property, SEEDED);
});

test("the first round is uniform over all orders", () => {
  const draw = drawWith(1);
  const counts = {};
  for (let trial = 0; trial < 12_000; trial += 1) {
    const order = shuffled(idsOf(4), draw).shuffle.rounds[0].join();
    counts[order] = (counts[order] ?? 0) + 1;
  }
  const chiSquare = Object.values(counts).reduce((sum, count) => sum + (count - 500) ** 2 / 500, 0);
  expect(Object.keys(counts)).toHaveLength(24);
  // The 99.9th percentile for 23 degrees of freedom.
  expect(chiSquare).toBeLessThan(49.7);
});

test("under edits, each round plays what is listed once, and no track comes back too soon", () => {
  const edit = fc.record({ add: fc.nat(3), remove: fc.array(fc.nat(), { maxLength: 3 }) });
  const steps = fc.array(fc.oneof({ weight: 4, arbitrary: fc.constant(null) }, edit), {
    minLength: 20,
    maxLength: 80,
  });
  const property = fc.property(
    fc.integer({ min: 2, max: 15 }),
    fc.nat(),
    steps,
    (count, seed, actions) => {
      const draw = drawWith(seed);
      let list = shuffled(idsOf(count), draw);
      let [made, toCome] = [count, new Set(list.trackIds)];
      const turns = [];

      function beginTurn() {
        const trackId = trackAt(list, 0);
        if (toCome.size === 0) toCome = new Set(list.trackIds);
        expect(toCome.delete(trackId)).toBe(true);
        const gap = turns.includes(trackId)
          ? turns.length - turns.lastIndexOf(trackId) - 1
          : Infinity;
        expect(gap).toBeGreaterThanOrEqual(Math.max(1, Math.floor(list.trackIds.length / 3)));
        turns.push(trackId);
      }

      beginTurn();
      for (const action of actions) {
        if (action) {
          const removed = action.remove.map((index) => list.trackIds[index % list.trackIds.length]);
          const added = Array.from({ length: action.add }, () => `t${made++}`);
          const trackIds = [...list.trackIds.filter((id) => !removed.includes(id)), ...added];
          if (trackIds.length < 2) continue;
          list = withTracks(list, trackIds, draw);
          toCome = new Set([...toCome, ...added].filter((id) => !removed.includes(id)));
          if (removed.includes(turns.at(-1))) beginTurn();
        } else {
          list = moveBy(list, 1, draw);
          beginTurn();
        }
        expect([trackAt(list, 0), turnsLeft(list)]).toEqual([turns.at(-1), toCome.size + 1]);
      }
    },
  );
  fc.assert(property, SEEDED);
});

test("a missing track does not count as coming between two turns of another", () => {
  const property = fc.property(fc.nat(), (seed) => {
    const draw = drawWith(seed, ["t0"]);
    const heard = play(shuffled(idsOf(3), draw), 30, draw).filter((id) => id !== "t0");
    expect(smallestGap(heard)).toBe(1);
  });
  fc.assert(property, SEEDED);
});

test("saving the same list changes nothing of what is to come", () => {
  const draw = drawWith(3);
  const list = moveBy(shuffled(idsOf(12), draw), 5, draw);
  expect(withTracks(list, [...list.trackIds].reverse(), draw).shuffle).toEqual(list.shuffle);
});

test("a track chosen by hand plays next, and the round still loses no track", () => {
  const draw = drawWith(4);
  const list = moveBy(shuffled(idsOf(9), draw), 3, draw);
  const rest = play(list, 6, draw);
  const jumped = jumpTo(list, rest[4], draw);
  expect(play(jumped, 6, draw)).toEqual([rest[4], ...rest.filter((id) => id !== rest[4])]);
});

test("what is stored does not grow with the number of rounds played", () => {
  const draw = drawWith(5);
  let list = shuffled(idsOf(100), draw);
  for (let turn = 0; turn < 2075; turn += 1) list = moveBy(list, 1, draw);
  expect(list.shuffle.rounds).toHaveLength(3);
});
