import { liveRandomDays } from "../support/soak/life.mjs";
import { judge } from "../support/soak/verdict.mjs";

test("two months of random mishaps break no rule", async () => {
  const { faults, windows, unsureWindows, crashes } = judge(await liveRandomDays(60, 1));
  expect(faults).toEqual([]);
  expect(windows).toBeGreaterThan(250);
  expect(unsureWindows).toBeLessThan(windows / 10);
  expect(crashes).toBeGreaterThan(20);
}, 120_000);
