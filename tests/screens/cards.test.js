import { screen } from "@testing-library/react-native";
import { familyWith, tracksOf } from "../support/family.mjs";
import { storedValue } from "../support/phone/scenario.mjs";
import { showApp } from "../support/screens/onScreen";
import { dateOn } from "../support/seoul.mjs";

const BEDTIME = { name: "Bedtime", start: "20:00", end: "20:30", tracks: ["a3"] };

const button = (name) => screen.queryByRole("button", { name });
const expectShown = (...texts) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());

async function chooseFromMore(user, title, action) {
  await user.tap(`More for ${title}`);
  await user.tap(action, "menuitem");
}

describe("how far along", () => {
  test("a book's card has its time, nickname, next track and the sessions left", async () => {
    const family = await familyWith();
    await family.until([3, "06:00"]);
    await showApp(family);
    expectShown(
      "07:00 – 07:20",
      "Mina · 3 tracks",
      "Next: a2 at 14:30",
      "2 of 3 · about 4 sessions left",
    );
    expect(screen.queryByText(/begun again/i)).toBeNull();
  });

  test.each([
    ["sequential", "3 of 3 · about 1 session left", "Finished once and begun again"],
    ["random", "1 of 3 left this round", "Begun again: round 2"],
  ])("in %s order it says when the list has begun again", async (order, ...texts) => {
    const family = await familyWith({ tracks: tracksOf(3, 220), plan: { order } });
    await family.until("08:00");
    await showApp(family);
    expectShown(...texts);
  });

  test("a long title keeps its end beside the position", async () => {
    const title = "The Complete and Unabridged Adventures of the Otter Family, chapter seventeen";
    const family = await familyWith({ tracks: { [title]: 2700 } });
    await family.until("08:00");
    await showApp(family);
    expectShown("Family, chapter seventeen at 19:50");
  });
});

describe("Continue now", () => {
  test("goes on from the place, opens the Player, and leaves the day's result", async () => {
    const family = await familyWith();
    await family.until("12:00");
    const user = await showApp(family);
    await user.tap("Continue now");
    await user.waitUntil("12:00:05");
    expect(await family.soundAt("12:00:05")).toEqual(["a1", 1195]);
    expect(button("Next track")).toBeOnTheScreen();
    await user.leave();
    await showApp(family);
    expectShown("played", "Now: a1", "Open player");
    expect(button("Continue now")).toBeNull();
  });

  test("is on a skipped card", async () => {
    const family = await familyWith();
    await family.at("06:00", "skipDay", { name: "Story", date: dateOn(0) });
    await chooseFromMore(await showApp(family), "Story", "Continue now");
    expect(await family.soundAt("06:00")).toEqual(["a1", 0]);
  });

  test("is on the card of a schedule that is off", async () => {
    const family = await familyWith({ plan: { enabled: false } });
    const user = await showApp(family);
    await user.tap("Day view");
    await user.tap("Continue now");
    expect(await family.soundAt("00:00")).toEqual(["a1", 0]);
  });

  test("says why it cannot, and stays on Home", async () => {
    const family = await familyWith({ plan: { tracks: ["a1"] } });
    await family.editAt("06:00", BEDTIME);
    await family.at("07:01", "deleteFile", { track: "a3" });
    await (await showApp(family)).tap("Continue now");
    expectShown(/^Files not found\./);
    expect(button("Next track")).toBeNull();
  });
});

describe("Skip this day", () => {
  test("on tomorrow's card skips tomorrow alone", async () => {
    const family = await familyWith();
    const user = await showApp(family);
    await user.tap("Day view");
    await user.tap(/^Tue/, "tab");
    await user.tap("Skip this day");
    expectShown("skipped");
    await user.leave();
    const sounds = [];
    for (const day of [0, 1, 2]) sounds.push(Boolean(await family.soundAt([day, "07:05"])));
    expect(sounds).toEqual([true, false, true]);
  });

  test("is undone for its own schedule, and not for others on that day", async () => {
    const family = await familyWith();
    await family.editAt("06:00", BEDTIME);
    const user = await showApp(family);
    await chooseFromMore(user, "Story", "Skip this day");
    await chooseFromMore(user, "Bedtime", "Skip this day");
    await user.tap("Undo skip");
    expectShown("skipped today", "upcoming");
    await user.leave();
    expect(await family.soundAt("07:05")).toBeNull();
    expect(await family.soundAt("20:05")).toEqual(["a3", 300]);
  });

  test("can be undone until the window ends, and not after", async () => {
    const user = await showApp(await familyWith());
    await chooseFromMore(user, "Story", "Skip this day");
    await user.waitUntil("07:19:59");
    expect(button("Undo skip")).toBeOnTheScreen();
    await user.waitUntil("07:20");
    expect(button("Undo skip")).toBeNull();
    expectShown("skipped today");
  });
});

test("a window that instant play stopped can be resumed while it is open", async () => {
  const family = await familyWith();
  await family.at("07:05", "playNow", { nickname: "Mina", tracks: ["a3"], order: "sequential" });
  const user = await showApp(family);
  expectShown("stopped", "5 of 20 min heard · stopped for other audio");
  await user.tap("Resume");
  expect(await family.soundAt("07:05")).toEqual(["a1", 290]);
});

test("Try again says that it looked, and plays once a file is back", async () => {
  const family = await familyWith({ tracks: tracksOf(1, 2700) });
  await family.at("06:00", "deleteFile", { track: "a1" });
  await family.until("07:07");
  const user = await showApp(family);
  await user.tap("Try again");
  expectShown(/^Looked again at 07:07/);
  family.phone.files.setDeleted("a1", false);
  await user.tap("Try again");
  expect(await family.soundAt("07:07")).toEqual(["a1", 0]);
  expect(screen.queryByText(/^Looked again|as planned$/)).toBeNull();
});

test("the Day view's switch says that it is for every day, and its counts follow it", async () => {
  const family = await familyWith({ plan: { days: ["Mon", "Wed"] } });
  const user = await showApp(family);
  await user.tap("Day view");
  expectShown("On for every day it repeats (Mon, Wed)");
  expect(screen.getAllByRole("tab", { name: /1 schedule$/ })).toHaveLength(2);
  await user.flip("Enable Story");
  expectShown("Off for every day it repeats (Mon, Wed)");
  expect(screen.getAllByRole("tab", { name: /0 schedules$/ })).toHaveLength(7);
  expect(storedValue(family.phone, "Schedule")).toMatchObject([{ enabled: false }]);
});
