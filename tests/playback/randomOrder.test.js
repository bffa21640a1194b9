import * as fc from "fast-check";
import { familyWith, tracksOf } from "../support/family.mjs";
import { brokenRound, smallestGap } from "../support/rounds.mjs";
import { seoul } from "../support/seoul.mjs";

const RANDOM = { order: "random" };

test("200 clips at 20 a day are all heard in exactly 10 days", async () => {
  const family = await familyWith({ tracks: tracksOf(200, 6), plan: { ...RANDOM, end: "07:02" } });
  await family.until([10, "00:00"]);
  expect([family.turns().length, new Set(family.turns()).size]).toEqual([200, 200]);
  await family.until([14, "00:00"]);
  expect(smallestGap(family.turns())).toBeGreaterThanOrEqual(66);
});

test("rounds hold under any mix of skips, kills, reboots and edits", async () => {
  const steady = Object.keys(tracksOf(5, 0));
  const extras = Object.keys(tracksOf(3, 0, "b"));
  const action = fc.oneof(fc.constantFrom("next", "kill", "reboot"), fc.subarray(extras));
  const steps = fc.array(fc.tuple(fc.integer({ min: 700, max: 40_000 }), action), {
    minLength: 8,
    maxLength: 20,
  });
  const property = fc.asyncProperty(fc.nat(), steps, async (seed, actions) => {
    const tracks = { ...tracksOf(5, 9), ...tracksOf(3, 7, "b") };
    const family = await familyWith({ seed, tracks, plan: RANDOM });
    let now = seoul(0, "07:00");
    for (const [waitMs, what] of actions) {
      now += waitMs;
      if (Array.isArray(what)) await family.editAt(now, { tracks: [...steady, ...what] });
      else if (what === "reboot")
        await family.at(now, "powerOff").then(() => family.at(now, "powerOn"));
      // With the app dead there is no Player, and a turn would be used up unheard.
      else if (what === "kill" || (await family.soundAt(now))?.[1] > 0) await family.at(now, what);
    }
    await family.until(now + 240_000);
    const turns = family.turns().filter((track) => steady.includes(track));
    expect(turns.length).toBeGreaterThan(steady.length);
    expect(brokenRound(turns, steady)).toBeNull();
  });
  await fc.assert(property, { seed: 2027, numRuns: 25 });
});

test("Previous walks back through what was heard, across days, and then it goes forward again", async () => {
  const family = await familyWith({ tracks: tracksOf(4, 20), plan: { ...RANDOM, end: "07:02" } });
  const [seventh] = await family.soundAt([1, "07:00:01"]);
  const heard = family.turns();
  const walked = [];
  for (let second = 2; second < 7; second += 1) {
    await family.at([1, `07:00:0${second}`], "previous");
    walked.push((await family.soundAt([1, `07:00:0${second}.500`]))[0]);
  }
  expect(walked).toEqual(heard.slice(1, 6).reverse());
  await family.until([1, "07:01:50"]);
  expect(family.turns().slice(-6)).toEqual([...heard.slice(1, 6), seventh]);
});

test("with one of three files gone, the other two still take turns", async () => {
  const family = await familyWith({ tracks: tracksOf(3, 5), plan: { ...RANDOM, end: "07:05" } });
  await family.at("07:00:22", "deleteFile", { track: "a2" });
  await family.until("08:00");
  expect(smallestGap(family.results().heard.map(({ track }) => track))).toBe(1);
});

test("a list of one track loops", async () => {
  const family = await familyWith({ tracks: tracksOf(1, 10), plan: { ...RANDOM, end: "07:03" } });
  await family.until("08:00");
  expect(family.results().heard).toHaveLength(18);
});
