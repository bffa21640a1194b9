import { familyWith } from "../support/family.mjs";
import { storedValue } from "../support/phone/scenario.mjs";

test.each([
  [{ tracks: [] }, "Add at least one track."],
  [{ days: [] }, "Choose at least one weekday."],
  [{ end: "07:00" }, "The end time must differ from the start time."],
  [{ name: "x".repeat(201) }, "A name has at most 200 characters. This has 201."],
])("a schedule with %j is refused", async (changes, message) => {
  const family = await familyWith({ plan: null });
  expect(await family.editAt("01:00", changes)).toBe(message);
  expect(storedValue(family.phone, "Schedule")).toEqual([]);
});

test("a new schedule has safe defaults, and needs a nickname", async () => {
  const { phone } = await familyWith({ plan: null });
  const draft = await phone.use((app) => app.draftOf(app.store.get()));
  expect(draft).toMatchObject({
    enabled: true,
    order: "sequential",
    playInSilent: true,
    skipHolidays: false,
  });
  await expect(phone.use((app) => app.saveSchedule(app, draft))).rejects.toThrow(
    "Choose a nickname.",
  );
});

test("Sunday night clashes with Monday morning, on save and on the switch", async () => {
  const family = await familyWith({
    uses24Hours: false,
    plan: { start: "23:50", end: "00:20", days: ["Sun"] },
  });
  const early = { name: "Early", nickname: "Joon", start: "00:10", end: "00:30", days: ["Mon"] };
  const clash =
    "This clashes on Monday with Mina's schedule “Story”, 11:50\u00a0PM – 12:20\u00a0AM.";
  expect(await family.editAt("01:00", early)).toContain(clash);
  expect(await family.editAt("01:00", { ...early, enabled: false })).toBeUndefined();
  expect(await family.at("01:00", "setEnabled", { name: "Early", enabled: true })).toContain(clash);
});

test("a deleted nickname can be used again, and is another listener", async () => {
  const { phone } = await familyWith();
  await phone.use(async (app) => {
    await app.deleteProfile(app, app.store.get().profiles[0].id);
    await app.saveProfile(app, { nickname: " mina ", colorHex: "#fff" });
  });
  expect(storedValue(phone, "Profile")).toMatchObject([
    { nickname: "Mina", deletedAt: expect.any(String) },
    { nickname: "mina", deletedAt: null },
  ]);
  expect([storedValue(phone, "Schedule"), storedValue(phone, "ScheduleTrack")]).toEqual([[], []]);
});

test("the crash log keeps the latest fifty errors, only while switched on, and can be cleared", async () => {
  const { phone } = await familyWith();
  const app = await phone.openApp();
  const messages = () => storedValue(phone, "CrashLog").map(({ message }) => message);
  for (let count = 1; count < 60; count += 1)
    await app.crashReporter.record(new Error(`Error ${count}`));
  phone.process.throwUncaught(new Error("Uncaught"));
  await phone.settle();
  await app.saveSettings(app, { crashReporting: false });
  await app.crashReporter.record(new Error("Unwanted"));
  expect([messages().length, messages()[0]]).toEqual([50, "Uncaught"]);
  await app.crashReporter.clear();
  expect(messages()).toEqual([]);
});
