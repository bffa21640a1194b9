import * as fc from "fast-check";
import { familyWith, tracksOf } from "../support/family.mjs";
import { listNamed } from "../support/phone/household.mjs";
import { brokenRound } from "../support/rounds.mjs";
import { seoul } from "../support/seoul.mjs";

const story = { name: "Story" };
const BOOK = tracksOf(5, 2000);

const JUMPS = [
  ["next"],
  ["previous"],
  ["restart"],
  ["seek", { seconds: 1500 }],
  ["movePlace", { ...story, bySeconds: 600 }],
  ["goBack", { ...story, to: "lastStart" }],
  ["edit", { placeMoves: [{ type: "startOver" }] }],
];
const MISHAPS = [
  ["kill"],
  ["pause"],
  ["play"],
  ["outage"],
  ["edit", { tracks: Object.keys(BOOK).reverse() }],
  ["edit", {}],
];

async function happen(family, now, [action, fields]) {
  if (action === "edit") return family.editAt(now, fields);
  if (action !== "outage") return family.at(now, action, fields);
  // The file of the place is away when the next process looks for it.
  const track = await family.phone.use(async (app) => {
    const list = await listNamed(app, "Story");
    return app.titleOf(app.store.get(), app.spotOf(list).trackId);
  });
  await family.at(now, "deleteFile", { track });
  await family.at(now, "kill");
  await family.at(now, "openApp");
  await family.at(now + 17_000, "restoreFile", { track });
}

test("whatever follows a jump, the place that it left can be gone back to", async () => {
  // Four more jumps, each of which an outage can double, are within the five that are kept.
  const later = fc
    .array(fc.tuple(fc.integer({ min: 500, max: 45_000 }), fc.constantFrom(...JUMPS, ...MISHAPS)), {
      maxLength: 10,
    })
    .filter(
      (steps) =>
        steps.reduce(
          (sum, [, step]) => sum + (JUMPS.includes(step) ? 1 : step[0] === "outage" ? 2 : 0),
          0,
        ) <= 4,
    );
  const order = fc.constantFrom("sequential", "random");
  const property = fc.asyncProperty(
    fc.nat(),
    order,
    fc.constantFrom(...JUMPS),
    later,
    async (seed, chosen, jump, steps) => {
      const family = await familyWith({ seed, tracks: BOOK, plan: { order: chosen } });
      let now = seoul(0, "07:01:40");
      const [track, seconds] = await family.soundAt(now);
      await happen(family, now, jump);
      for (const [waitMs, step] of steps) {
        now = family.phone.timeline.now + waitMs;
        await happen(family, now, step);
      }
      await family.at(family.phone.timeline.now, "stopToday");

      const spot = await family.phone.use(async (app) =>
        app.earlierPlacesOf(await listNamed(app, "Story")).findLast(({ kind }) => kind === "jump"),
      );
      await family.editAt("12:00", { placeMoves: [{ type: "goBack", spot }] });
      expect(await family.soundAt([1, "07:00"])).toEqual([track, seconds - 10]);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 60 });
});

test("windows, shared times and Continue now together repeat and drop nothing in a round", async () => {
  const steady = Object.keys(tracksOf(7, 0));
  const actions = [
    ["continueNow", story],
    ["continueNow", { name: "Again" }],
    ...["next", "pause", "play", "stopToday", "kill"].map((action) => [action]),
    ["deleteFile", { track: "b1" }],
    ["restoreFile", { track: "b1" }],
    ["edit", { tracks: steady }],
    ["edit", {}],
  ];
  const steps = fc.array(
    fc.tuple(fc.integer({ min: 700, max: 50_000 }), fc.constantFrom(...actions)),
    { minLength: 10, maxLength: 20 },
  );
  const property = fc.asyncProperty(fc.nat(), steps, async (seed, chosen) => {
    const tracks = { ...tracksOf(7, 13), b1: 45 };
    const family = await familyWith({ seed, tracks, plan: { order: "random", end: "07:02" } });
    await family.editAt("01:00", {
      name: "Again",
      start: "07:04",
      end: "07:06",
      sharesWith: "Story",
    });
    let now = seoul(0, "06:58");
    for (const [waitMs, step] of chosen) {
      now += waitMs;
      // With nothing sounding, Next would use up a turn unheard.
      if (step[0] !== "next" || (await family.soundAt(now))?.[1] > 0)
        await happen(family, now, step);
    }
    await family.until([1, "08:00"]);
    const turns = family.turns().filter((track) => steady.includes(track));
    expect(turns.length).toBeGreaterThan(steady.length);
    expect(brokenRound(turns, steady)).toBeNull();
  });
  await fc.assert(property, { seed: 2027, numRuns: 30 });
});
