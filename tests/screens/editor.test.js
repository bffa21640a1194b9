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
