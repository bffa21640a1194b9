import { familyWith } from "../support/family.mjs";
import { storedValue } from "../support/phone/scenario.mjs";

const KEYS = [
  "Format",
  "Profile",
  "Track",
  "Schedule",
  "ScheduleTrack",
  "SkipDay",
  "Holiday",
  "Outcome",
  "Live",
  "Settings",
];
const GARBAGE = ['[{"id":', '"text"', '[{"id":"x"},7]'];

const faultsOf = ({ phone }) =>
  phone.use((app) => app.faultsToShow(app.store.get()).map(({ title }) => title));
const addNickname = ({ phone }, nickname) =>
  phone.use((app) => app.saveProfile(app, { nickname, colorHex: "#fff" }));
const nicknamesOf = ({ phone }) =>
  phone.use(({ store }) => store.get().profiles.map(({ nickname }) => nickname));

test.each(KEYS.flatMap((key) => GARBAGE.map((text) => [key, text])))(
  "%s holding %s gets a notice, is never overwritten, and the app stays usable",
  async (key, text) => {
    const family = await familyWith({ stored: { [key]: text }, plan: { end: "07:01" } });
    expect(await faultsOf(family)).toEqual([expect.stringMatching(/^Couldn't read your /)]);
    expect(await family.soundAt([1, "07:00:01"])).toEqual(["a1", 51]);
    await family.phone.use((app) => app.dismissFault(app, app.store.get().faults[0]));
    expect(await faultsOf(family)).toEqual([]);
    expect(family.phone.keyValue.values.get(key)).toBe(text);
  },
);

test("an unreadable month of history does not stop new history", async () => {
  const family = await familyWith({
    stored: { "PlaySession:2027-01": "{" },
    plan: { end: "07:01" },
  });
  await family.until("08:00");
  expect(family.phone.keyValue.values.get("PlaySession:2027-01")).toBe("{");
  expect(storedValue(family.phone, "PlaySession:2027-01~1")).toMatchObject([
    { listenedMs: 60_000 },
  ]);
});

test("rows that can be read again are merged in, and a deleted one then stays deleted", async () => {
  const family = await familyWith({ plan: null });
  const { phone } = family;
  const addHoliday = (date) => phone.use((app) => app.addManualHoliday(app, date));
  const dates = () => phone.use(({ store }) => store.get().holidays.map(({ date }) => date));
  await addHoliday("2027-05-01");
  phone.keyValue.failRead = (key) => key === "Holiday";
  await addHoliday("2027-06-01");
  expect(await dates()).toEqual(["2027-06-01"]);
  phone.keyValue.failRead = () => false;
  expect([await dates(), await faultsOf(family)]).toEqual([["2027-05-01", "2027-06-01"], []]);
  await phone.use((app) => app.removeManualHoliday(app, "manual/2027-05-01"));
  expect(await dates()).toEqual(["2027-06-01"]);
});

describe.each([false, true])("with the idle process kept alive: %s", (keepsIdleProcess) => {
  test.each(["Schedule", "ScheduleTrack", "Track", null])(
    "a read of %s that throws for a while loses no alarm, place or list",
    async (failing) => {
      const family = await familyWith({ keepsIdleProcess });
      await family.at("07:05", "kill");
      family.phone.keyValue.failRead = (key) => key === failing;
      await family.until("07:07:30");
      expect(family.notices()).toContainEqual(
        expect.stringMatching(/Couldn't read|can't be opened/),
      );
      family.phone.keyValue.failRead = () => false;
      expect(await family.soundAt("07:07:41")).toEqual(["a1", 291]);
      expect(family.results()).toMatchObject({ missing: [], sessions: [{ state: "playing" }] });
    },
  );
});

test("with a full disk the sound goes on, an edit is refused, and progress is saved once there is room", async () => {
  const family = await familyWith();
  await family.until("07:01");
  family.phone.keyValue.failWrite = () => true;
  expect(await family.editAt("07:02", { end: "07:03" })).toMatch(/^Not saved.*full/);
  await expect(addNickname(family, "Joon")).rejects.toThrow("Not saved");
  expect([await nicknamesOf(family), await faultsOf(family)]).toEqual([
    ["Mina"],
    ["Progress isn't being saved"],
  ]);
  expect(await family.soundAt("07:10")).toEqual(["a1", 600]);
  family.phone.keyValue.failWrite = () => false;
  await family.until("07:11");
  expect(await faultsOf(family)).toEqual([]);
  expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 1190]);
});

test("with a full disk a window still starts and ends, and the service is released", async () => {
  const family = await familyWith();
  family.phone.keyValue.failWrite = () => true;
  expect(await family.soundAt("07:00:01")).toEqual(["a1", 1]);
  expect([await family.soundAt("07:20"), family.phone.serviceIsRunning()]).toEqual([null, false]);
  expect(family.notices()).toEqual([expect.stringContaining("storage may be full")]);
});

test("data from a newer version is left exactly as it is", async () => {
  const family = await familyWith();
  const { values } = family.phone.keyValue;
  values.set("Format", '{"version":2}');
  const before = new Map(values);
  await expect(addNickname(family, "Joon")).rejects.toThrow("newer version");
  await family.until([1, "08:00"]);
  expect([await faultsOf(family), values]).toEqual([["Update the app"], before]);
  expect(family.phone.wakeSystem.plannedWakes()).not.toEqual([]);
});

test("an edit that is slow to store does not undo the progress made meanwhile", async () => {
  const family = await familyWith({ tracks: { a1: 60, a2: 600 } });
  const { phone } = family;
  const { multiSet } = phone.keyValue;
  let held = null;
  phone.keyValue.multiSet = async (pairs) =>
    multiSet(await Promise.resolve(held).then(() => pairs));
  await family.until("07:00:58");

  const app = await phone.openApp();
  held = new Promise((resolve) => phone.timeline.after(5000, resolve));
  const saved = app.saveSchedule(app, {
    ...app.draftOf(app.store.get(), app.store.get().schedules[0].id),
    name: "Tale",
  });
  await family.until("07:01:02");
  expect(app.store.get().schedules[0].name).toBe("Story");
  expect(await family.soundAt("07:01:10")).toEqual(["a2", 10]);
  await saved;
  expect(storedValue(phone, "Schedule")).toMatchObject([{ name: "Tale", lastTrackIndex: 1 }]);
});
