// The fixture is what a released version stored. It never changes, and every later version opens it.
import { sessionsIn } from "../../storage/collections";
import fixture from "../fixtures/format-2.json";
import { familyFromFixture } from "../support/fixtures.mjs";

const NOON = "2027-01-05T12:00:00+09:00";

test("format 2 opens whole, with the session that a crash left folded in", async () => {
  const family = await familyFromFixture(fixture, NOON);
  const state = await family.phone.use(async ({ store }) => {
    await store.load(sessionsIn("2027-01"), "crashLog");
    return store.get();
  });
  expect(state).toMatchObject({
    faults: [],
    profiles: fixture.Profile,
    tracks: fixture.Track,
    groups: fixture.Group,
    schedules: fixture.Schedule,
    scheduleTracks: fixture.ScheduleTrack,
    skipDays: fixture.SkipDay,
    holidays: fixture.Holiday,
    settings: { batteryNoticeSeen: true, adsConsent: true },
    crashLog: fixture.CrashLog,
    outcomes: [...fixture.Outcome, { result: "partly", cause: "closed", heardMs: 120_000 }],
    [sessionsIn("2027-01")]: [...fixture["PlaySession:2027-01"], { listenedMs: 120_000 }],
  });
  expect(await family.earlierPlaces("Evening")).toEqual([
    ["start", "Chapter 1", 230],
    ["start", "Chapter 1", 180],
    ["jump", "Chapter 1", 120],
    ["start", "Chapter 1", 0],
  ]);
});

test("format 2 plays on from its shared place and its stored round", async () => {
  const family = await familyFromFixture(fixture, NOON);
  await family.phone.use(() => {});
  expect(await family.soundAt([1, "20:00"])).toEqual(["Chapter 1", 330]);
  expect(await family.soundAt([1, "23:59"])).toEqual(["노래 3", 0]);
});
