import { alarms } from "../../device/alarms.ios";
import { offsetAt } from "../../device/zone.ios";

const mockPhone = { timeZone: "Asia/Seoul", pending: new Map() };

jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("expo-localization", () => ({ getCalendars: () => [mockPhone] }));
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  getAllScheduledNotificationsAsync: async () => [...mockPhone.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockPhone.pending.delete(identifier),
  scheduleNotificationAsync: async (request) => mockPhone.pending.set(request.identifier, request),
}));

const pendingDates = () =>
  [...mockPhone.pending.values()].map(({ trigger }) => trigger.date).sort();

test("the earliest starts get a notification each, within iOS's 64, and stale ones go", async () => {
  const now = Date.now();
  const starts = Array.from({ length: 100 }, (_, hour) => now + (hour + 1) * 3_600_000);
  const windows = [now - 1, ...starts].map((start) => ({ start, end: start + 60_000 }));
  await alarms.setPlan({ windows });
  expect(pendingDates()).toEqual(starts.slice(0, 60));
  await alarms.setPlan({ windows: windows.slice(60, 62) });
  expect(pendingDates()).toEqual(starts.slice(59, 61));
});

test.each([
  ["Asia/Kathmandu", "2027-01-04T18:20:30Z", 345],
  ["America/New_York", "2027-03-14T06:59:00Z", -300],
  ["America/New_York", "2027-03-14T16:30:00Z", -240],
])("the offset follows the zone %s at %s", (timeZone, instant, minutes) => {
  mockPhone.timeZone = timeZone;
  expect(offsetAt(Date.parse(instant))).toBe(minutes);
});
