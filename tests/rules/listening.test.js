import { addListening, soundedBetween, summarise } from "../../rules/listening";
import { offsetsIn } from "../support/phone/zones.mjs";
import { seoul } from "../support/seoul.mjs";

const before = {
  playing: true,
  buffering: false,
  positionMs: 9800,
  durationMs: 10_000,
  uptimeMs: 0,
};

test.each([
  ["plain playing", { positionMs: 9990, uptimeMs: 200 }, 190],
  ["running on into the next track", { moved: 1, positionMs: 300, uptimeMs: 500 }, 500],
  ["Next just before the end", { moved: 1, didRunOut: false, positionMs: 0, uptimeMs: 50 }, 50],
  ["a seek back", { positionMs: 0, uptimeMs: 120 }, 120],
  ["a skip back", { moved: -1, positionMs: 9900, uptimeMs: 50 }, 50],
  ["an hour asleep", { positionMs: 9900, uptimeMs: 3_600_000 }, 100],
])("%s counts only what sounded", (name, after, expected) => {
  expect(soundedBetween(before, { ...before, moved: 0, ...after })).toBe(expected);
});

test("sound across local midnight is split between the two dates", () => {
  expect(addListening({}, seoul(1, "00:00:02"), 5000, offsetsIn("Asia/Seoul"))).toEqual({
    "2027-01-04": 3000,
    "2027-01-05": 2000,
  });
});

test("periods have the right days, and each total is rounded once", () => {
  const msByDate = {
    "2027-01-27": 600_000,
    "2027-01-28": 80_000,
    "2027-02-01": 80_000,
    "2027-02-03": 80_000,
  };
  const { todayMinutes, week, month } = summarise(msByDate, "2027-02-03");
  expect([todayMinutes, week.minutes, month.minutes]).toEqual([1, 4, 3]);
  expect([week.days[0].date, month.days[0].date]).toEqual(["2027-01-28", "2027-02-01"]);
});
