import { screen } from "@testing-library/react-native";
import { STATUSES } from "../../constants/statuses";
import { familyWith } from "../support/family.mjs";
import { showApp } from "../support/screens/onScreen";
import { dateOn } from "../support/seoul.mjs";

const WEEKDAYS = ["Mon", "Tue", "Wed", "Thu", "Fri"];
const OVERNIGHT = { start: "23:50", end: "00:20" };

const expectShown = (...texts) =>
  texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());

/** Monday played, Tuesday and Wednesday were missed, then a holiday, and Friday was stopped. */
async function unevenWeek(plan) {
  const family = await familyWith({ plan: { skipHolidays: true, ...plan } });
  await family.at("06:00", "addHoliday", { date: dateOn(3) });
  await family.at("12:00", "powerOff");
  await family.at([2, "12:00"], "powerOn");
  await family.at([4, "07:00:01"], "stopToday");
  await family.until([5, "06:00"]);
  return family;
}

test("a card shows its past days, and opens them as a dated list", async () => {
  const user = await showApp(await unevenWeek());
  await user.tap("Dismiss");
  await user.tap(
    "Past days of Story: Monday played. Tuesday missed. Wednesday missed. Thursday holiday. Friday skipped.",
  );
  expect(screen.getAllByText(/ Jan · /).map(({ children }) => children.join(""))).toEqual([
    "Fri 8 Jan · skipped",
    "Thu 7 Jan · holiday",
    "Wed 6 Jan · missed",
    "Tue 5 Jan · missed",
    "Mon 4 Jan · played",
  ]);
  expectShown("20 min heard", "Under 1 min heard");
});

test("it keeps to the last seven", async () => {
  const family = await familyWith();
  await family.until([8, "12:00"]);
  await (await showApp(family)).tap(/^Past days/);
  expect(screen.getAllByText(/ Jan · played/)).toHaveLength(7);
  expectShown("Tue 12 Jan · played", "Wed 6 Jan · played");
});

test("no two results are told apart by colour alone", () => {
  const results = ["played", "partly", "skipped", "holiday", "silent", "failed", "missed"];
  expect(new Set(results.map((result) => STATUSES[result].icon)).size).toBe(results.length);
});

test("a window that partly played says how much and why, and a pause raises no notice", async () => {
  const family = await familyWith();
  await family.at("07:12", "pause");
  await family.until("08:00");
  await showApp(family);
  expectShown("partly", "12 of 20 min heard · paused");
  expect(screen.queryByText(/as planned$/)).toBeNull();
});

describe("Home's notice of trouble", () => {
  test("shows on a day with no schedule, for any nickname, until it is dismissed", async () => {
    const family = await unevenWeek({ days: WEEKDAYS });
    await family.phone.use((app) =>
      app.saveProfile(app, { nickname: "Joon", colorHex: "#74c0fc" }),
    );
    const user = await showApp(family);
    await user.tap("Joon", "radio");
    expectShown("No schedules today", "2 sessions didn't play as planned", "Wed 6 Jan · missed");
    expect(screen.getAllByText("Mina · Story")).toHaveLength(2);
    await user.tap("Dismiss");
    await user.leave();
    await showApp(family);
    expect(screen.queryByText(/as planned$/)).toBeNull();
  });

  test("tells of a window that the phone cut short, and has older ones behind a tap", async () => {
    const family = await familyWith();
    await family.at("07:05", "powerOff");
    await family.at([2, "12:00"], "powerOn");
    const user = await showApp(family);
    expect(screen.queryByText("Mon 4 Jan · partly")).toBeNull();
    await user.tap("Show 1 more");
    expectShown("Mon 4 Jan · partly", "5 of 20 min heard · closed by the phone");
  });
});

describe.each(["Home", "Day view"])("last night's window on %s", (name) => {
  async function show(family) {
    const user = await showApp(family);
    if (name !== "Home") await user.tap(name);
    return user;
  }

  test("is dated while it plays, and has its outcome afterwards", async () => {
    const family = await familyWith({ plan: { ...OVERNIGHT, days: ["Mon"] } });
    await family.until([1, "00:05"]);
    const user = await show(family);
    expectShown("Last night, Mon 4 Jan", "playing");
    await user.waitUntil([1, "00:21"]);
    expectShown("Last night, Mon 4 Jan", "played");
    await user.leave();
    await family.until([1, "23:59"]);
    const later = await show(family);
    expectShown("Last night, Mon 4 Jan", "played");
    await later.waitUntil([2, "00:00"]);
    expect(screen.queryByText(/^Last night/)).toBeNull();
  });

  test("is told from tonight's", async () => {
    const family = await familyWith({ plan: { ...OVERNIGHT, days: WEEKDAYS } });
    await family.until([1, "00:05"]);
    await show(family);
    expectShown("Last night, Mon 4 Jan", "Tue 5 Jan, into Wednesday");
  });

  test("is not made up for a schedule that only now runs overnight", async () => {
    const family = await familyWith();
    await family.editAt([1, "12:00"], OVERNIGHT);
    await show(family);
    expectShown("Tue 5 Jan, into Wednesday");
    expect(screen.queryByText(/^Last night/)).toBeNull();
  });
});
