import { datesAround } from "../../rules/calendar";
import { familyWith, tracksOf } from "../support/family.mjs";
import { scheduleNamed } from "../support/phone/household.mjs";
import { dateOn } from "../support/seoul.mjs";

const SHORT = { end: "07:02" };

test("a window sounds from its start to its end, on its weekdays only", async () => {
  const family = await familyWith({ plan: { ...SHORT, days: ["Mon", "Wed"] } });
  await family.until([4, "00:00"]);
  expect(family.results().heard.map(({ from, until }) => [from, until])).toEqual([
    ["2027-01-03T22:00:00.000Z", "2027-01-03T22:02:00.000Z"],
    ["2027-01-05T22:00:00.000Z", "2027-01-05T22:02:00.000Z"],
  ]);
  expect(family.states()).toEqual(["ended", "ended"]);
});

test("the sound fades over the last three seconds, and the next window starts at full volume", async () => {
  const family = await familyWith({ plan: SHORT });
  await family.editAt("01:00", {
    name: "After",
    nickname: "Joon",
    start: "07:02",
    end: "07:04",
    tracks: ["a3"],
  });
  const volumes = [];
  for (const time of ["07:01:56", "07:01:58", "07:01:59", "07:02:00"]) {
    await family.until(time);
    volumes.push(Math.round(family.phone.lockScreen().volume * 3));
  }
  expect(volumes).toEqual([3, 2, 1, 3]);
  expect(await family.soundAt("07:02:01")).toEqual(["a3", 1]);
});

test("an overnight window belongs to its start date, and its time to both dates", async () => {
  const family = await familyWith({
    plan: { start: "23:58", end: "00:03", days: ["Mon"], skipHolidays: true },
  });
  await family.at("12:00", "addHoliday", { date: dateOn(1) });
  await family.until([2, "12:00"]);
  expect(family.results().listened).toEqual({ Mina: { [dateOn(0)]: 120, [dateOn(1)]: 180 } });
});

test("when a clock change makes two windows overlap, the later start takes over", async () => {
  const plan = { start: "02:30", end: "02:50" };
  const family = await familyWith({ zone: "America/New_York", from: "2027-03-14T05:00:00Z", plan });
  await family.editAt(family.phone.timeline.now, {
    name: "Late",
    start: "03:35",
    end: "03:37",
    tracks: ["a3"],
  });
  await family.until(Date.parse("2027-03-14T12:00:00Z"));
  expect(family.results().heard.map(({ track, from, until }) => [track, from, until])).toEqual([
    ["a1", "2027-03-14T07:30:00.000Z", "2027-03-14T07:35:00.000Z"],
    ["a3", "2027-03-14T07:35:00.000Z", "2027-03-14T07:37:00.000Z"],
  ]);
});

test.each([
  ["setClock", { bySeconds: -1800 }],
  ["setZone", { zone: "Asia/Bangkok" }],
])("an ended window is not played again after %s goes back", async (action, fields) => {
  const family = await familyWith({ plan: SHORT });
  await family.at("07:10", action, fields);
  await family.until("23:00");
  expect(family.states()).toEqual(["ended"]);
});

test("a clock that was a year ahead for a moment costs no later window", async () => {
  const family = await familyWith({ plan: SHORT });
  await family.at("12:00", "setClock", { bySeconds: 365 * 86_400 });
  await family.at("12:05", "setClock", { bySeconds: -365 * 86_400 });
  expect(await family.soundAt([1, "07:00:01"])).toEqual(["a1", 111]);
});

test("moving the clock inside a window adds no listening time", async () => {
  const family = await familyWith();
  await family.at("07:01", "setClock", { bySeconds: 18 * 60 });
  await family.until("08:00");
  expect(family.results().listened.Mina[dateOn(0)]).toBe(120);
});

test("a later start on the same day plays again, unless the day was stopped", async () => {
  for (const stops of [false, true]) {
    const family = await familyWith({ plan: SHORT });
    if (stops) await family.at("07:01", "stopToday");
    await family.editAt("08:00", { start: "09:00", end: "09:02" });
    expect(await family.soundAt("09:00:01")).toEqual(stops ? null : ["a1", 111]);
  }
});

test("a window that ran to its end goes on when the end is moved past now", async () => {
  const family = await familyWith({ plan: SHORT });
  await family.editAt("07:05", { end: "07:07" });
  expect(await family.soundAt("07:05:01")).toEqual(["a1", 111]);
  expect(await family.soundAt("07:07")).toBeNull();
});

test("other edits apply without restarting the track, and time follows the nickname", async () => {
  const family = await familyWith({ plan: SHORT });
  await family.editAt("07:01", {
    nickname: "Joon",
    start: "06:30",
    end: "07:04",
    tracks: ["a3", "a1"],
  });
  await family.until("08:00");
  const { heard, listened } = family.results();
  expect(heard).toMatchObject([{ track: "a1", offset: 0, until: "2027-01-03T22:04:00.000Z" }]);
  expect(listened).toEqual({ Mina: { [dateOn(0)]: 60 }, Joon: { [dateOn(0)]: 180 } });
});

test("switching a schedule off and on stops and starts it, but does not undo a pause", async () => {
  const family = await familyWith();
  const offAndOn = async (off, on) => {
    await family.at(off, "setEnabled", { name: "Story", enabled: false });
    expect(await family.soundAt(on)).toBeNull();
    await family.at(on, "setEnabled", { name: "Story", enabled: true });
  };
  await offAndOn("07:01", "07:02");
  expect(await family.soundAt("07:02:01")).toEqual(["a1", 51]);
  await family.at("07:03", "pause");
  await offAndOn("07:04", "07:05");
  expect(await family.soundAt("07:06")).toBeNull();
  await family.at("07:06", "play");
  expect(await family.soundAt("07:06:01")).toEqual(["a1", 111]);
});

test.each(["deleteSchedule", "deleteProfile"])(
  "%s stops the sound and keeps the time",
  async (edit) => {
    const family = await familyWith();
    await family.until("07:01");
    await family.phone.use((app) => {
      const { id, profileId } = scheduleNamed(app, "Story");
      return app[edit](app, edit === "deleteSchedule" ? id : profileId);
    });
    expect(await family.soundAt("07:01")).toBeNull();
    expect(family.results()).toMatchObject({
      sessions: [{ state: "stopped" }],
      listened: { Mina: { [dateOn(0)]: 60 } },
    });
    expect(family.phone.wakeSystem.armedAlarms()).toEqual({});
  },
);

test("undoing Stop for today inside the window plays on", async () => {
  const family = await familyWith();
  await family.at("07:01", "stopToday");
  expect(await family.cardOn(0)).toBe("skipped");
  await family.until("07:05");
  await family.phone.use((app) =>
    app.reopenOccurrence(app, scheduleNamed(app, "Story").id, dateOn(0)),
  );
  expect(await family.soundAt("07:05:01")).toEqual(["a1", 51]);
});

test("a window missed with the phone off shows as missed, and moves no place", async () => {
  const family = await familyWith({ plan: SHORT });
  await family.at("06:00", "powerOff");
  await family.at("08:00", "powerOn");
  await family.editAt("09:00", { name: "Story" });
  expect(await family.cardOn(0)).toBe("missed");
  await family.until([1, "06:00"]);
  expect(await family.cardOn(1)).toBe("upcoming");
  expect(await family.soundAt([1, "07:00:01"])).toEqual(["a1", 1]);
  await family.until([1, "08:00"]);
  expect(await family.cardOn(1)).toBe("played");
});

test("a window given to another nickname while paused keeps what was heard", async () => {
  const family = await familyWith({ plan: SHORT });
  await family.at("07:01", "pause");
  await family.editAt("07:01:30", { nickname: "Joon" });
  await family.until("08:00");
  expect(await family.cardOn(0)).toBe("partly");
});

test("weeks skipped by a wrong clock do not erase that today has played", async () => {
  const family = await familyWith({ plan: SHORT });
  for (const time of ["07:30", "07:31"])
    await family.at(time, "setClock", { bySeconds: 30 * 86_400 });
  await family.at("07:32", "setClock", { bySeconds: -60 * 86_400 - 3600 });
  await family.until("12:00");
  expect(family.states()).toEqual(["ended"]);
});

test("a schedule saved after its time was not missed", async () => {
  const family = await familyWith({ plan: null });
  await family.editAt("12:00");
  expect(await family.cardOn(0)).toBe("passed");
});

test("after three weeks of holidays, with no wake between, it plays again", async () => {
  const family = await familyWith({
    tracks: tracksOf(1, 600),
    plan: { ...SHORT, skipHolidays: true },
  });
  for (const date of datesAround(dateOn(0), 0, 20))
    await family.at("01:00", "addHoliday", { date });
  expect(await family.cardOn(0)).toBe("holiday");
  expect(await family.soundAt([21, "07:00:01"])).toEqual(["a1", 1]);
  expect(family.phone.serviceStarts).toBe(1);
});
