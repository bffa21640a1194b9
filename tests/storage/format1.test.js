// The fixture is what a released version stored. It never changes, and every later version opens it.
import { totalsByProfile } from "../../rules/listening";
import { sessionsIn } from "../../storage/collections";
import fixture from "../fixtures/format-1.json";
import { familyFromFixture } from "../support/fixtures.mjs";
import { storedValue } from "../support/phone/scenario.mjs";
import { seoul } from "../support/seoul.mjs";

const NOON = "2027-01-05T12:00:00+09:00";
const [story, songs] = fixture.Schedule;
const { rounds, cursor } = songs.shuffle;
const nextSong = fixture.Track.find(({ id }) => id === rounds.flat()[cursor]).displayTitle;

const withoutPlace = ({ lastTrackIndex, positionMs, shuffle, placeRevision, ...fields }) => fields;

async function expectPlaysOn(family) {
  await family.phone.use(() => {});
  expect(await family.soundAt([1, "23:59"])).toEqual([nextSong, 0]);
  expect(await family.soundAt([2, "07:00"])).toEqual(["Chapter 1", 400]);
}

test("format 1 opens whole, with the session that a crash left folded in", async () => {
  const { phone } = await familyFromFixture(fixture, NOON);
  const state = await phone.use(async ({ store }) => {
    await store.load(sessionsIn("2027-01"), "crashLog");
    return store.get();
  });
  expect(state).toMatchObject({
    faults: [],
    profiles: fixture.Profile.map((row) => ({ ...row, hasListened: true })),
    tracks: fixture.Track,
    groups: [{ name: "Music" }],
    scheduleTracks: fixture.ScheduleTrack.map(({ scheduleId, ...row }) => ({
      ...row,
      listId: scheduleId,
    })),
    skipDays: fixture.SkipDay,
    holidays: fixture.Holiday,
    settings: fixture.Settings,
    crashLog: fixture.CrashLog,
    schedules: fixture.Schedule.map(withoutPlace),
    outcomes: [
      { date: "2027-01-04", result: "played", heardMs: 120_000 },
      { date: "2027-01-05", result: "partly", cause: "closed", heardMs: 120_000 },
      { date: "2027-01-04", result: "skipped", heardMs: 300_000 },
    ],
  });
  expect([...totalsByProfile(state[sessionsIn("2027-01")]).values()]).toEqual([
    { "2027-01-04": 300_000, "2027-01-05": 120_000 },
    { "2027-01-04": 50_000 },
    { "2027-01-04": 60_000, "2027-01-05": 60_000 },
  ]);
});

test("format 1 plays on from its stored round and its stored place", async () => {
  await expectPlaysOn(await familyFromFixture(fixture, NOON));
});

test("an alarm start migrates, and takes up the window that was playing", async () => {
  const family = await familyFromFixture(fixture, "2027-01-05T07:03:00+09:00");
  const { phone } = family;
  const alarm = seoul(1, "07:04");
  phone.wakeSystem.moduleFor({}).setPlan([alarm], [], [], []);
  expect(await family.soundAt(alarm)).toEqual(["Chapter 1", 400]);
  expect(storedValue(phone, "Format")).toEqual({ version: 2 });
});

test.each([true, false])(
  "a kill at the migration's write loses nothing (it lands: %s)",
  async (lands) => {
    const family = await familyFromFixture(fixture, NOON);
    const { phone } = family;
    phone.keyValue.failWrite = (pairs) => {
      if (lands) for (const [key, value] of pairs) phone.keyValue.values.set(key, value);
      phone.keyValue.failWrite = () => false;
      phone.kill();
      return true;
    };
    await phone.use(() => {});
    expect(storedValue(phone, "Format")).toEqual({ version: lands ? 2 : 1 });
    await expectPlaysOn(family);
  },
);

test("with a full disk it plays all the same, and format 1 stays as it was", async () => {
  const family = await familyFromFixture(fixture, NOON);
  const before = new Map(family.phone.keyValue.values);
  family.phone.keyValue.failWrite = () => true;
  await expectPlaysOn(family);
  expect(family.phone.keyValue.values).toEqual(before);
});

test.each(["Profile", "Track", "Schedule", "ScheduleTrack", "Outcome", "Live"])(
  "the migration waits while %s is unread",
  async (key) => {
    const family = await familyFromFixture(fixture, NOON);
    const { phone } = family;
    const before = new Map(phone.keyValue.values);
    phone.keyValue.failRead = (one) => one === key;
    expect(await phone.use(({ store }) => store.get().faults)).toMatchObject([{ key }]);
    expect(phone.keyValue.values).toEqual(before);
    phone.keyValue.failRead = () => false;
    await expectPlaysOn(family);
  },
);

test("the parent can go on without a value that the migration never gets", async () => {
  const family = await familyFromFixture(fixture, NOON);
  family.phone.keyValue.failRead = (key) => key === "Outcome";
  await family.phone.use(({ store }) => store.dismissFault(store.get().faults[0]));
  await expectPlaysOn(family);
});

test("schedules that a position of null hid come back, and rows under a successor key join them", async () => {
  const again = { ...story, id: "again", name: "Again" };
  const spoilt = {
    ...fixture,
    Live: null,
    Schedule: [{ ...story, positionMs: null }, songs],
    "Schedule~1": [again],
  };
  const { phone } = await familyFromFixture(spoilt, NOON);
  expect(await phone.use(({ store }) => store.get())).toMatchObject({
    faults: [],
    schedules: [
      { name: "Story", enabled: false },
      { name: "Songs", enabled: true },
      { name: "Again", enabled: true },
    ],
  });
});
