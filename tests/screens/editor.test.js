import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { familyWith } from "../support/family.mjs";
import { showApp } from "../support/screens/onScreen";

test("tracks can be reordered with the list that a phone loads", async () => {
  const family = await familyWith({ tracks: { a1: 10, a2: 10, a3: 10 } });
  const user = await showApp(family);
  await user.tap(/^Story/);
  await user.tap(/^a3/);
  // React retries a render that throws, so an unpatched list shows only as a logged error.
  const logError = jest.spyOn(console, "error");
  await user.tap("Move up");
  expect(logError.mock.calls.flat().filter((logged) => logged?.cause)).toEqual([]);
  logError.mockRestore();
  await user.tap("Done");
  await user.tap("Save");
  await user.leave();
  await family.until("07:00:25");
  expect(family.turns()).toEqual(["a1", "a3", "a2"]);
});

test("the time picker is given and read in UTC, whatever zone JavaScript believes in", async () => {
  const family = await familyWith({ uses24Hours: false });
  const user = await showApp(family);
  await user.tap(/^Story/);
  await user.tap(/^Start time, 7:00\sAM/);
  const [options] = DateTimePickerAndroid.open.mock.lastCall;
  expect(options).toMatchObject({
    timeZoneName: "UTC",
    is24Hour: false,
    value: new Date("1970-01-01T07:00:00Z"),
  });
  await act(() => options.onValueChange({}, new Date("1970-01-01T06:45:00Z")));
  await user.tap("Save");
  expect(screen.getByText(/6:45\sAM – 7:20\sAM/)).toBeOnTheScreen();
});

test("a failed save says why, and keeps what was typed", async () => {
  const family = await familyWith();
  const user = await showApp(family);
  await user.tap(/^Story/);
  await fireEvent.changeText(screen.getByLabelText("Name (optional)"), "Tale");
  family.phone.keyValue.failWrite = () => true;
  await user.tap("Save");
  expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name (optional)")).toHaveDisplayValue("Tale");
});

const lastShown = (text) => screen.getAllByText(text).at(-1);

test("the place card follows the sound, and its steps count from the live position", async () => {
  const family = await familyWith();
  const user = await showApp(family);
  await user.waitUntil("07:10:00");
  await user.tap("Day view");
  await user.tap(/^Story/);
  await user.waitUntil("07:12:00");
  expect(screen.getByText("Now: a1 at 12:00")).toBeOnTheScreen();
  await user.tap("Back 5 min");
  expect(screen.getByText("Next: a1 at 6:50")).toBeOnTheScreen();
  await user.waitUntil("07:13:00");
  await user.tap("Save");
  await user.leave();
  expect(await family.soundAt("07:13:10")).toEqual(["a1", 8 * 60]);
});

test("a save that leaves the place alone does not take the sound back to where the editor opened", async () => {
  const family = await familyWith();
  const user = await showApp(family);
  await user.waitUntil("07:01:00");
  await user.tap("Day view");
  await user.tap(/^Story/);
  await user.waitUntil("07:09:00");
  await user.tap("Save");
  await user.leave();
  expect(await family.soundAt("07:09:10")).toEqual(["a1", 550]);
});

test("an earlier place is listed with its date, and can be gone back to", async () => {
  const family = await familyWith();
  await family.at("07:10", "next");
  await family.until("08:00");
  const user = await showApp(family);
  await user.tap(/^Story/);
  expect(screen.getByRole("button", { name: /^a2.*next/ })).toBeOnTheScreen();
  await user.tap("Back to a1 at 10:00, Mon 4 Jan, 07:10 · Left by a jump");
  expect(screen.getByRole("button", { name: /^a1.*next/ })).toBeOnTheScreen();
  await user.tap("Save");
  await user.leave();
  expect(await family.soundAt([1, "07:00:10"])).toEqual(["a1", 600]);
});

test("a random list names no next track before one is drawn", async () => {
  const family = await familyWith();
  await family.until("08:00");
  const user = await showApp(family);
  await user.tap(/^Story/);
  await user.tap("Random", "radio");
  expect(screen.getByText("3 of 3 left this round")).toBeOnTheScreen();
  expect(screen.queryByText(/^Next: /)).toBeNull();
});

test("adding another time saves what was changed, and the new time goes on from the same place", async () => {
  const family = await familyWith({ plan: { days: ["Mon"] } });
  const user = await showApp(family);
  await user.tap(/^Story/);
  await fireEvent.changeText(screen.getByLabelText("Name (optional)"), "Tale");
  await user.tap("Save and add another time");
  expect(screen.getByText("With “Tale” · Mon, 07:00 – 07:20")).toBeOnTheScreen();
  await user.tap("Save");
  await user.tap(/^Tale/);
  await user.tap("Delete");
  expect(lastShown(/The tracks and the place stay with:\s“Tale” · Mon,/)).toBeOnTheScreen();
  await user.leave();
  expect(await family.soundAt([1, "07:00:10"])).toEqual(["a1", 1200]);
});

test("another time is not added while the changes cannot be saved", async () => {
  const user = await showApp(await familyWith({ plan: { days: ["Mon"] } }));
  await user.tap(/^Story/);
  await user.tap("Monday", "checkbox");
  await user.tap("Save and add another time");
  expect(screen.getByText("Choose at least one weekday.")).toBeOnTheScreen();
  expect(screen.queryByText("Share the place")).toBeNull();
});

test("a schedule created from Saturday's tab plays on Saturday", async () => {
  const user = await showApp(await familyWith());
  await user.tap("Day view");
  await user.tap(/^Sat/, "tab");
  await user.tap("Create schedule");
  expect(screen.getByRole("checkbox", { name: "Saturday" })).toBeChecked();
});
