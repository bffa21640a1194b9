import { familyWith, tracksOf } from "../support/family.mjs";
import { scheduleNamed } from "../support/phone/household.mjs";
import { dateOn } from "../support/seoul.mjs";

const EVENING = { name: "Evening", start: "20:00", end: "20:02", sharesWith: "Story" };

async function familySharing(options) {
  const family = await familyWith({ plan: { end: "07:02" }, ...options });
  await family.editAt("01:00", EVENING);
  return family;
}

describe("schedules that share a list", () => {
  test("go on from one place", async () => {
    const family = await familySharing();
    expect(await family.soundAt("20:00")).toEqual(["a1", 110]);
    expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 220]);
  });

  test("all take an edit to the tracks or the order of one", async () => {
    const family = await familySharing();
    await family.editAt("12:00", { ...EVENING, tracks: ["a3"], order: "random" });
    expect(await family.soundAt([1, "07:00"])).toEqual(["a3", 110]);
    expect(await family.phone.use((app) => scheduleNamed(app, "Story").order)).toBe("random");
  });

  test.each([
    ["stops sharing", { sharesWith: null }],
    ["goes to another nickname", { nickname: "Joon" }],
  ])("leave a copy to one that %s", async (name, changes) => {
    const family = await familySharing();
    await family.editAt("12:00", { ...EVENING, ...changes });
    expect(await family.soundAt("20:00")).toEqual(["a1", 110]);
    expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 110]);
  });

  test("go on without a break when the one that is playing stops sharing", async () => {
    const family = await familySharing();
    await family.editAt("07:01", { sharesWith: null });
    expect(await family.soundAt("07:01:30")).toEqual(["a1", 90]);
    expect(await family.soundAt("20:00")).toEqual(["a1", 50]);
  });

  test("keep the place when one is deleted, and forget it with the last", async () => {
    const family = await familySharing();
    const remove = (name) =>
      family.phone.use((app) => app.deleteSchedule(app, scheduleNamed(app, name).id));
    await family.until("12:00");
    await remove("Story");
    expect(await family.soundAt("20:00")).toEqual(["a1", 110]);
    await remove("Evening");
    const kept = [...family.phone.keyValue.values].filter(([key]) =>
      /Place|ScheduleTrack/.test(key),
    );
    expect(kept.map(([, text]) => text).sort()).toEqual(["[]", "null", "null"]);
  });
});

test("a schedule that joins another can go back to the place that it had", async () => {
  const family = await familyWith({ plan: { end: "07:02" } });
  await family.editAt("12:00", { ...EVENING, sharesWith: null });
  await family.editAt("12:00", { sharesWith: "Evening" });
  await family.at("12:00", "goBack", { name: "Story", to: "beforeJump" });
  expect(await family.soundAt("20:00")).toEqual(["a1", 110]);
});

describe("Continue now", () => {
  const story = { name: "Story" };

  test("plays from the place for the usual length, on a schedule that is off, and moves it", async () => {
    const family = await familyWith({ plan: { end: "07:02" } });
    await family.at("08:00", "setEnabled", { ...story, enabled: false });
    await family.at("09:00", "continueNow", story);
    expect([await family.soundAt("09:01"), await family.soundAt("09:02")]).toEqual([
      ["a1", 170],
      null,
    ]);
    await family.at("10:00", "setEnabled", { ...story, enabled: true });
    expect(await family.outcomes()).toEqual([[0, "played", undefined, 120]]);
    expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 220]);
  });

  test.each(["06:59", "06:58"])(
    "begun at %s runs into the window with no break or fade",
    async (time) => {
      const family = await familyWith({ plan: { end: "07:02" } });
      await family.at(time, "continueNow", story);
      await family.until("06:59:59.500");
      expect(family.phone.lockScreen().volume).toBe(1);
      await family.until("08:00");
      expect(family.results().heard).toHaveLength(1);
      expect(await family.outcomes()).toEqual([[0, "played", undefined, 120]]);
    },
  );

  test("that is paused is taken over by the window, which plays", async () => {
    const family = await familyWith();
    await family.at("06:50", "continueNow", story);
    await family.at("06:51", "pause");
    expect(await family.soundAt("07:00")).toEqual(["a1", 50]);
  });

  test("inside a skipped window leaves it skipped, and stopping skips nothing more", async () => {
    const family = await familyWith();
    await family.at("01:00", "skipDay", { ...story, date: dateOn(0) });
    await family.at("07:05", "continueNow", story);
    await family.at("07:06", "stopToday");
    expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 50]);
    expect(await family.outcomes()).toEqual([[0, "skipped", undefined, 0]]);
  });

  test("inside its own playing window lasts the usual length, and costs that window nothing", async () => {
    const family = await familyWith({ tracks: tracksOf(1, 600), plan: { end: "07:02" } });
    await family.at("07:01", "continueNow", story);
    await family.until("08:00");
    expect(family.results().heard).toMatchObject([{ until: "2027-01-03T22:03:00.000Z" }]);
    expect(await family.outcomes()).toEqual([[0, "played", undefined, 120]]);
  });

  test("inside its own playing window is stopped without skipping the day", async () => {
    const family = await familyWith();
    await family.at("07:01", "continueNow", story);
    await family.at("07:02", "stopToday");
    expect([await family.soundAt("07:03"), await family.cardOn(0)]).toEqual([null, "stopped"]);
  });
});
