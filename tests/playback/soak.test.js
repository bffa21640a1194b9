import { liveRandomDays } from "../support/soak/life.mjs";
import { judge } from "../support/soak/verdict.mjs";

test("a month of random mishaps breaks no rule", async () => {
  const { faults, windows, crashes } = judge(await liveRandomDays(30, 7));
  expect(faults).toEqual([]);
  expect(windows).toBeGreaterThan(100);
  expect(crashes).toBeGreaterThan(2);
});
