import { familyWith } from "../support/family.mjs";
import { storedValue } from "../support/phone/scenario.mjs";

const KEYS = [
  "Profile",
  "Track",
  "Group",
  "Schedule",
  "ScheduleTrack",
  "SkipDay",
  "Holiday",
  "Outcome",
  "OpenSession",
  "Settings",
];
const TODAYS_FORMAT = { Format: '{"version":2}' };

const faultsOf = ({ phone }) =>
  phone.use(({ store }) => store.get().faults.map(({ title }) => title));
const dismissFirst = ({ phone }) =>
  phone.use(({ store }) => store.dismissFault(store.get().faults[0]));
const addNickname = ({ phone }, nickname) =>
  phone.use((app) => app.saveProfile(app, { nickname, colorHex: "#fff" }));
const nicknamesOf = ({ phone }) =>
  phone.use(({ store }) => store.get().profiles.map(({ nickname }) => nickname));
const editStored = ({ phone }, key, edit) =>
  phone.keyValue.values.set(key, JSON.stringify(edit(storedValue(phone, key))));

test.each(KEYS.flatMap((key) => ['[{"id":', '"text"'].map((text) => [key, text])))(
  "%s holding %s gets a notice, is never overwritten, and the app stays usable",
  async (key, text) => {
    const family = await familyWith({
      stored: { ...TODAYS_FORMAT, [key]: text },
      plan: { end: "07:01" },
    });
    expect(await faultsOf(family)).toEqual([expect.stringMatching(/^Couldn't read your /)]);
    expect(await family.soundAt([1, "07:00:01"])).toEqual(["a1", 51]);
    await dismissFirst(family);
    expect(await faultsOf(family)).toEqual([]);
    expect(family.phone.keyValue.values.get(key)).toBe(text);
  },
);

test.each([
  ["is damaged", (keyValue) => keyValue.values.set("Format", "{")],
  ["stays unread", (keyValue) => (keyValue.failRead = (key) => key === "Format")],
])("when the format's value %s, nothing is migrated twice", async (name, spoil) => {
  const family = await familyWith({ plan: { end: "07:01" } });
  await family.until("08:00");
  spoil(family.phone.keyValue);
  expect(await family.soundAt([1, "07:00:01"])).toEqual(["a1", 51]);
});

test("a bad row costs that row alone, and is kept aside", async () => {
  const family = await familyWith();
  const badRow = { id: "x", startMinute: null };
  editStored(family, "Schedule", (rows) => [badRow, ...rows, 7]);
  expect(await faultsOf(family)).toEqual(["Couldn't read part of your schedules"]);
  await family.editAt("01:00", { name: "Story" });
  expect(storedValue(family.phone, "SetAside:schedules#1")).toEqual([badRow, 7]);
  expect(await faultsOf(family)).toHaveLength(1);
  await dismissFirst(family);
  expect([await faultsOf(family), await family.soundAt("07:00:01")]).toEqual([[], ["a1", 1]]);
});

test("a lost row of a list leaves the place on its track", async () => {
  const family = await familyWith({ tracks: { a1: 10, a2: 600, a3: 600 }, plan: { end: "07:01" } });
  await family.until("08:00");
  editStored(family, "ScheduleTrack", ([first, ...rest]) => [
    { ...first, position: null },
    ...rest,
  ]);
  expect(await family.soundAt([1, "07:00"])).toEqual(["a2", 40]);
});

test("a random list whose rows are all lost fails with a notice", async () => {
  const family = await familyWith({ plan: { order: "random" } });
  editStored(family, "ScheduleTrack", () => []);
  await family.until("08:00");
  expect(family.notices()).toEqual([expect.stringContaining("Files not found")]);
});

test("a position that is no number is not stored, and costs nothing", async () => {
  const family = await familyWith({ plan: { end: "07:02" } });
  await family.until("07:01");
  const playlist = family.phone.lockScreen();
  const status = playlist.currentStatus;
  Object.defineProperty(playlist, "currentStatus", {
    configurable: true,
    value: { ...status, currentTime: NaN, duration: NaN },
  });
  await family.until("07:01:05");
  delete playlist.currentStatus;
  expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 110]);
  expect(await faultsOf(family)).toEqual([]);
});

test("a change that the next start would not read is kept out of storage", async () => {
  const family = await familyWith();
  const broken = ({ schedules }) => ({ schedules: [{ ...schedules[0], startMinute: NaN }] });
  await family.phone.use(async ({ store }) => {
    await expect(store.commit(broken)).rejects.toThrow("would damage your schedules");
    store.update(broken(store.get()));
  });
  expect(storedValue(family.phone, "Schedule")).toMatchObject([{ startMinute: 420 }]);
});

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

test("an edit is refused while its collection is unread, until the parent goes on without it", async () => {
  const family = await familyWith();
  const { phone } = family;
  phone.keyValue.failRead = (key) => key === "Schedule";
  expect(await family.editAt("01:00", { name: "Again" })).toMatch(/can't read your schedules/);
  await dismissFirst(family);
  expect(await family.editAt("01:00", { name: "Again" })).toBeUndefined();

  phone.keyValue.failRead = () => false;
  const schedules = () => phone.use(({ store }) => store.get().schedules);
  expect(await schedules()).toMatchObject([
    { name: "Story", enabled: false },
    { name: "Again", enabled: true },
  ]);
  await phone.use(async (app) => app.deleteSchedule(app, app.store.get().schedules[0].id));
  expect(await schedules()).toMatchObject([{ name: "Again" }]);
});

test("an edit that only looks at an unread collection says so, and concludes nothing", async () => {
  const family = await familyWith();
  const draft = await family.phone.use((app) =>
    app.draftOf(app.store.get(), app.store.get().schedules[0].id),
  );
  family.phone.keyValue.failRead = (key) => key === "Profile";
  await expect(family.phone.use((app) => app.saveSchedule(app, draft))).rejects.toThrow(
    "can't read your nicknames",
  );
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

test("with a full disk Stop for today holds, and is stored with the progress once there is room", async () => {
  const family = await familyWith();
  const { phone } = family;
  phone.keyValue.failWrite = () => true;
  await family.at("07:05", "stopToday");
  await family.at("07:06", "openApp");
  expect(await family.soundAt("07:10")).toBeNull();
  await family.until("12:00");
  expect(family.notices()).toEqual([expect.stringContaining("storage may be full")]);
  phone.keyValue.failWrite = () => false;
  await family.until("12:01");
  expect([phone.serviceIsRunning(), family.states()]).toEqual([false, ["stopped"]]);
  expect(storedValue(phone, "SkipDay")).toHaveLength(1);
  expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 290]);
});

test("a disk that stays full does not hold the service for ever", async () => {
  const family = await familyWith({ plan: { end: "07:01" } });
  family.phone.keyValue.failWrite = () => true;
  await family.until("20:00");
  expect(family.phone.serviceIsRunning()).toBe(false);
});

test("a write that fails once is made again, though nothing more changes", async () => {
  const family = await familyWith();
  await family.until("07:01:01");
  let failures = 1;
  family.phone.keyValue.failWrite = () => failures-- > 0;
  await family.at("07:01:02", "stopToday");
  await family.at("07:02", "kill");
  await family.at("07:03", "openApp");
  expect(await family.soundAt("07:06")).toBeNull();
});

test("data from a newer version is left exactly as it is", async () => {
  const family = await familyWith();
  const { values } = family.phone.keyValue;
  values.set("Format", '{"version":3}');
  const before = new Map(values);
  await expect(addNickname(family, "Joon")).rejects.toThrow("newer version");
  await family.until([1, "08:00"]);
  expect([await faultsOf(family), values]).toEqual([["Update the app"], before]);
  expect(family.phone.wakeSystem.plannedWakes()).not.toEqual([]);
});
