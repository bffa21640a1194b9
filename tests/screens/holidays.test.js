import { screen } from "@testing-library/react-native";
import { familyWith } from "../support/family.mjs";
import { showApp } from "../support/screens/onScreen";

test("Settings lists this year's holidays, and counts the schedules that skip them", async () => {
  const family = await familyWith({ region: "CA", plan: { skipHolidays: true } });
  await family.editAt("00:01", { name: "Bed", start: "20:00", end: "20:20", skipHolidays: false });
  const user = await showApp(family);
  await user.tap("Menu");
  await user.tap(/Settings/, "menuitem");
  for (const text of [
    "1 of 2 schedules skips holidays.",
    "Region: Canada – Ontario",
    "Mon 11 Oct",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText("Thanksgiving Day")).toHaveLength(1);
});
