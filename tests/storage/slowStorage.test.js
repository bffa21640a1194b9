import { familyWith } from "../support/family.mjs";
import { storedValue } from "../support/phone/scenario.mjs";

/** From 07:01 every write takes a minute, and reads wait behind it. */
async function familyWithSlowStorage(options) {
  const family = await familyWith(options);
  family.phone.keyValue.readsWait = true;
  await family.at("07:01", "slowStorage", { seconds: 60 });
  return family;
}

test.each(["pause", "stopToday"])("%s does not wait for storage", async (action) => {
  const family = await familyWithSlowStorage();
  await family.at("07:01:30", action);
  expect(await family.soundAt("07:01:30")).toBeNull();
});

test("a window ends on time with the app opened during a write, and all of it is stored", async () => {
  const family = await familyWithSlowStorage({ plan: { end: "07:02" } });
  await family.at("07:01:50", "openApp");
  expect(await family.soundAt("07:02")).toBeNull();
  await family.until("07:10");
  expect([family.states(), family.phone.serviceIsRunning()]).toEqual([["ended"], false]);
  expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 110]);
});

test("the next window starts on time behind a slow write", async () => {
  const family = await familyWith({ plan: { end: "07:02" } });
  await family.editAt("01:00", { name: "After", start: "07:02", end: "07:04", tracks: ["a3"] });
  family.phone.keyValue.readsWait = true;
  await family.at("07:01", "slowStorage", { seconds: 90 });
  expect(await family.soundAt("07:02:01")).toEqual(["a3", 1]);
});

test("an edit that is slow to store does not undo the progress made meanwhile", async () => {
  const family = await familyWith({ tracks: { a1: 60, a2: 600 }, plan: { end: "07:02" } });
  await family.at("07:00:57", "slowStorage", { seconds: 5 });
  await family.editAt("07:00:57", { end: "07:03" });
  expect(storedValue(family.phone, "Schedule")).toMatchObject([{ endMinute: 422 }]);
  expect(await family.soundAt("07:02:10")).toEqual(["a2", 70]);
  expect(await family.soundAt([1, "07:00"])).toEqual(["a2", 110]);
});

test("edits that end a window behind slow writes are stored, with no false alarm", async () => {
  const family = await familyWith();
  await family.at("07:01", "slowStorage", { seconds: 2 });
  await family.at("07:01:01", "setEnabled", { name: "Story", enabled: false });
  await family.at("07:01:01", "addHoliday", { date: "2027-02-01" });
  await family.until("07:05");
  expect([family.states(), family.notices()]).toEqual([["stopped"], []]);
  expect(storedValue(family.phone, "Holiday")).toHaveLength(1);
});
