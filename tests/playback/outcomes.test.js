import { familyWith } from "../support/family.mjs";
import { dateOn } from "../support/seoul.mjs";

const plan = { end: "07:05" };
const today = { name: "Story", date: dateOn(0) };
const song = { nickname: "Mina", tracks: ["a3"], order: "sequential", end: "07:10" };

test.each([
  ["played", undefined, 300, []],
  ["played", undefined, 270, [["07:04:30", "pause"]]],
  ["partly", "paused", 269, [["07:04:29", "pause"]]],
  [
    "partly",
    "call",
    170,
    [
      ["07:01", "pause"],
      ["07:01:10", "play"],
      ["07:02", "callStart"],
      ["07:04", "callEnd"],
    ],
  ],
  [
    "partly",
    "late",
    120,
    [
      ["06:00", "powerOff"],
      ["07:02", "powerOn"],
    ],
  ],
  [
    "partly",
    "closed",
    4,
    [
      ["07:00:04", "powerOff"],
      ["07:30", "powerOn"],
    ],
  ],
  ["partly", "closed", 184, [["07:00:04", "kill"]]],
  ["partly", "instant", 60, [["07:01", "playNow", song]]],
  ["partly", "edited", 60, [["07:01", "setEnabled", { name: "Story", enabled: false }]]],
  ["skipped", undefined, 1, [["07:00:00.600", "stopToday"]]],
  ["skipped", undefined, 60, [["07:01", "skipDay", today]]],
  ["skipped", undefined, 0, [["01:00", "skipDay", today]]],
  [
    "played",
    undefined,
    290,
    [
      ["07:01", "stopToday"],
      ["07:01:10", "undoSkip", today],
    ],
  ],
  [
    "missed",
    undefined,
    0,
    [
      ["06:00", "powerOff"],
      ["07:30", "powerOn"],
    ],
  ],
  ["missed", "call", 0, [["06:59", "callStart"]]],
  ["failed", "files", 0, ["a1", "a2", "a3"].map((track) => ["01:00", "deleteFile", { track }])],
])("a window is %s (%s, %i s) after %j", async (result, cause, seconds, events) => {
  const family = await familyWith({ plan });
  for (const event of events) await family.at(...event);
  await family.until("12:00");
  expect(await family.outcomes()).toEqual([[0, result, cause, seconds]]);
});

test("a later edit changes no outcome, and the card still shows it", async () => {
  const family = await familyWith({ plan });
  await family.editAt("12:00", { start: "07:10", end: "07:30", skipHolidays: true });
  await family.at("12:00", "addHoliday", { date: dateOn(0) });
  await family.at("12:00", "setEnabled", { name: "Story", enabled: false });
  expect([await family.cardOn(0), await family.outcomes()]).toEqual([
    "played",
    [[0, "played", undefined, 300]],
  ]);
});

test("a second occurrence on one date has an outcome of its own", async () => {
  const family = await familyWith({ plan });
  await family.editAt("12:00", { start: "20:00", end: "20:05" });
  await family.at("20:01", "pause");
  await family.until("21:00");
  expect(await family.outcomes()).toEqual([
    [0, "played", undefined, 300],
    [0, "partly", "paused", 60],
  ]);
});

test("a window whose end is moved to before now has played", async () => {
  const family = await familyWith({ plan });
  await family.editAt("07:02:10", { end: "07:02" });
  expect(await family.outcomes()).toEqual([[0, "played", undefined, 130]]);
});

test("twelve days with the phone off each have their outcome", async () => {
  const family = await familyWith({ plan: { ...plan, skipHolidays: true } });
  await family.at("01:00", "addHoliday", { date: dateOn(2) });
  await family.at("12:00", "powerOff");
  await family.at([12, "12:00"], "powerOn");
  const results = (await family.outcomes()).map(([, result]) => result);
  expect(results).toEqual(["played", "missed", "holiday", ...Array(10).fill("missed")]);
});

test("days that a wrong clock marked missed are taken back", async () => {
  const family = await familyWith({ plan });
  await family.at("12:00", "setClock", { bySeconds: 5 * 86_400 });
  await family.at("12:05", "setClock", { bySeconds: -5 * 86_400 });
  expect(await family.outcomes()).toEqual([[0, "played", undefined, 300]]);
});

describe("Skip this day", () => {
  test("skips that day alone, however far ahead another is", async () => {
    const family = await familyWith({ plan });
    for (const day of [1, 100])
      await family.at("01:00", "skipDay", { ...today, date: dateOn(day) });
    await family.until([2, "12:00"]);
    expect((await family.outcomes()).map(([, result]) => result)).toEqual([
      "played",
      "skipped",
      "played",
    ]);
  });

  test("can be undone until the window ends, and not after", async () => {
    const family = await familyWith({ plan });
    await family.at("07:01", "stopToday");
    expect(await family.at("20:00", "undoSkip", today)).toBe("That day's time is already over.");
    expect(await family.cardOn(0)).toBe("skipped");
  });

  test("is undone for one schedule, and not for all on that day", async () => {
    const family = await familyWith({ plan });
    await family.editAt("01:00", { name: "Later", start: "08:00", end: "08:01" });
    for (const name of ["Story", "Later"]) await family.at("01:00", "skipDay", { ...today, name });
    await family.at("01:00", "undoSkip", today);
    expect([await family.soundAt("07:00:01"), await family.soundAt("08:00:01")]).toEqual([
      ["a1", 1],
      null,
    ]);
  });
});

test("Stop for today holds after a start has moved back onto an earlier outcome", async () => {
  const family = await familyWith({
    from: "2027-01-04T23:39:00+09:00",
    plan: { start: "23:40", end: "00:30" },
  });
  await family.editAt("23:45", { start: "00:00" });
  await family.editAt([1, "00:02"], { start: "23:40" });
  await family.at([1, "00:03"], "stopToday");
  expect([await family.soundAt([1, "00:04"]), await family.outcomes()]).toEqual([
    null,
    [[0, "skipped", undefined, 480]],
  ]);
});

test("a window that a clock change makes an hour longer is judged by its real length", async () => {
  const settings = { zone: "Europe/London", from: "2027-10-31T00:00:00Z" };
  const family = await familyWith({ ...settings, plan: { start: "01:59", end: "02:00" } });
  await family.at(Date.parse("2027-10-31T01:01:00Z"), "pause");
  await family.until(Date.parse("2027-10-31T12:00:00Z"));
  expect((await family.outcomes()).map(([, ...rest]) => rest)).toEqual([["partly", "paused", 120]]);
});

test("a window that was switched off at its end does not play again when the clock goes back", async () => {
  const family = await familyWith({ plan });
  await family.at("07:01", "setEnabled", { name: "Story", enabled: false });
  await family.at("07:30", "setEnabled", { name: "Story", enabled: true });
  await family.at("07:40", "setClock", { bySeconds: -3600 });
  await family.until("12:00");
  expect(await family.outcomes()).toEqual([[0, "partly", "edited", 60]]);
});

test("a stop that an edit carried over midnight does not skip the next night", async () => {
  const family = await familyWith({ plan: { start: "23:57", end: "00:05" } });
  await family.at([1, "00:01"], "stopToday");
  await family.editAt([1, "00:02"], { start: "00:00" });
  await family.editAt([1, "08:00"]);
  expect(await family.soundAt([1, "23:58"])).not.toBeNull();
});

test("a skip that an edit carries back onto an earlier outcome makes that skipped", async () => {
  const family = await familyWith({
    from: "2027-01-04T12:00:00+09:00",
    plan: { start: "23:59", end: "00:02" },
  });
  await family.editAt("23:59:30", { start: "00:00" });
  await family.at("23:59:40", "skipDay", { ...today, date: dateOn(1) });
  await family.editAt([1, "00:01"]);
  await family.until([1, "12:00"]);
  expect(await family.outcomes()).toEqual([[0, "skipped", undefined, 30]]);
});
