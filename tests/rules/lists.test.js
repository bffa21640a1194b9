import { movesOf } from "../../rules/arranging";
import { tickTracks, toggleTicks } from "../../rules/ticks";
import { partingIndexes, splitTitle } from "../../rules/titleEnds";

const ids = (text) => text.split(" ");

test("ticks keep their order, and a ticked group comes as one run in its own", () => {
  const after = (ticks) => [...ticks.map(ids).reduce(toggleTicks, new Set())].join(" ");
  expect(after(["b1 b2", "x", "a1 a2"])).toBe("b1 b2 x a1 a2");
  expect(after(["x", "a3", "y", "a1", "a1 a2 a3"])).toBe("x a1 a2 a3 y");
  expect(after(["a1 a2", "x", "a1 a2"])).toBe("x");
});

test("ticking everything leaves a group that was arranged by hand as it is", () => {
  const library = ids("a1 a2 b1 b2 c1").map((id) => ({ id, groupId: id[0] }));
  expect([...tickTracks(new Set(ids("b2 b1")), library)]).toEqual(ids("b2 b1 a1 a2 c1"));
});

test("a group steps over a whole group, and is gathered when it moves", () => {
  const runOf = (id) => id[0];
  expect(movesOf(ids("a1 a2 b1 b2 c1 c2 b3 d1"), ids("b1 b2 b3"), runOf)).toEqual({
    top: ids("b1 b2 b3 a1 a2 c1 c2 d1"),
    up: ids("b1 b2 b3 a1 a2 c1 c2 d1"),
    down: ids("a1 a2 c1 c2 b1 b2 b3 d1"),
    bottom: ids("a1 a2 c1 c2 d1 b1 b2 b3"),
  });
  expect(movesOf(ids("a1 a2"), ["a1"])).toMatchObject({ top: null, up: null, down: ids("a2 a1") });
});

test.each([
  ["at the end", (part) => `${"A very long name ".repeat(5)}- Chapter ${part}`],
  [
    "in the middle",
    (part) => `${"A very long name ".repeat(2)}Part ${part} ${"read by X ".repeat(6)}`,
  ],
  ["near the start", (part) => `Book ${part} ${"A very long name ".repeat(5)}`],
  ["with no spaces", (part) => `${"🐻".repeat(40)}第${part}章${"🐻".repeat(15)}`],
])("the part of long titles that differs %s is never cut", (_, titleFor) => {
  const parts = ["17", "18"];
  const titles = parts.map(titleFor);
  titles.forEach((title, index) => {
    const { start, end } = splitTitle(title, partingIndexes(titles).get(title));
    expect([start + end, end.isWellFormed()]).toEqual([title, true]);
    expect(end).toContain(parts[index]);
  });
});
