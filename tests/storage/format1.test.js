// The fixture is what a released version stored. It never changes, and every later version opens it.
import { totalsByProfile } from "../../rules/listening";
import { sessionsIn } from "../../storage/collections";
import fixture from "../fixtures/format-1.json";
import { familyWith } from "../support/family.mjs";

async function openFixture() {
  const family = await familyWith({ tracks: {}, plan: null, from: "2027-01-05T12:00:00+09:00" });
  for (const { fileName, displayTitle, durationMs } of fixture.Track) {
    family.phone.files.add({ name: fileName, title: displayTitle, seconds: durationMs / 1000 });
  }
  await family.phone.keyValue.multiSet(
    Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return family;
}

test("format 1 opens whole, with the session that a crash left folded in", async () => {
  const { phone } = await openFixture();
  const state = await phone.use(async ({ store }) => {
    await Promise.all([sessionsIn("2027-01"), "crashLog"].map(store.load));
    return store.get();
  });
  expect(state).toMatchObject({
    faults: [],
    profiles: fixture.Profile,
    tracks: fixture.Track,
    scheduleTracks: fixture.ScheduleTrack,
    skipDays: fixture.SkipDay,
    holidays: fixture.Holiday,
    settings: fixture.Settings,
    crashLog: fixture.CrashLog,
    schedules: [{ ...fixture.Schedule[0], positionMs: 410_000 }, fixture.Schedule[1]],
  });
  expect([...totalsByProfile(state[sessionsIn("2027-01")]).values()]).toEqual([
    { "2027-01-04": 300_000, "2027-01-05": 120_000 },
    { "2027-01-04": 50_000 },
    { "2027-01-04": 60_000, "2027-01-05": 60_000 },
  ]);
});

test("format 1 plays on from its stored round and its stored place", async () => {
  const family = await openFixture();
  await family.phone.use(() => {});
  const { rounds, cursor } = fixture.Schedule[1].shuffle;
  const { displayTitle } = fixture.Track.find(({ id }) => id === rounds.flat()[cursor]);
  expect(await family.soundAt([1, "23:59"])).toEqual([displayTitle, 0]);
  expect(await family.soundAt([2, "07:00"])).toEqual(["Chapter 1", 400]);
});
