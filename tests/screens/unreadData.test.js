import { screen } from "@testing-library/react-native";
import { familyWith } from "../support/family.mjs";
import { showApp } from "../support/screens/onScreen";

const CLAIMS_OF_EMPTINESS = /^(Add your first nickname|No schedules.*)$/;

/** A null `key` is the listing of all keys, without which the storage stays closed. */
async function familyThatCannotRead(key) {
  const family = await familyWith();
  await family.at("05:00", "kill");
  family.phone.keyValue.failRead = (asked) => asked === key;
  return family;
}

test.each([
  ["Profile", "Couldn't read your nicknames"],
  ["Schedule", "Couldn't read your schedules"],
  [null, "Saved data can't be opened"],
])("while %s is unread, neither Home nor the Day view says it is empty", async (key, notice) => {
  const user = await showApp(await familyThatCannotRead(key));
  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(screen.queryByText(CLAIMS_OF_EMPTINESS)).toBeNull();
  await user.tap("Day view");
  expect(screen.queryByText(CLAIMS_OF_EMPTINESS)).toBeNull();
});

test("the cards are back as soon as the schedules can be read", async () => {
  const family = await familyThatCannotRead("Schedule");
  const user = await showApp(family);
  expect(screen.getByText("Schedules can't be shown just now")).toBeOnTheScreen();
  family.phone.keyValue.failRead = () => false;
  await user.waitUntil("05:01");
  expect(screen.getByRole("button", { name: /^Story/ })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Create schedule" })).toBeOnTheScreen();
});

test("Go on without it asks first, and says that the part starts empty", async () => {
  const user = await showApp(await familyThatCannotRead("Schedule"));
  await user.tap("Go on without it");
  expect(screen.getByText("Go on without your schedules?")).toBeOnTheScreen();
  expect(screen.getByText(/^That part starts empty/)).toBeOnTheScreen();
  await user.tap("Keep trying");
  expect(user.runtime.store.isUnread("schedules")).toBe(true);
  await user.tap("Go on without it");
  await user.tap("Start empty");
  expect(screen.getByText("No schedules today")).toBeOnTheScreen();
  expect(screen.queryByText("Couldn't read your schedules")).toBeNull();
});

test("a damaged value's notice goes without a question", async () => {
  const user = await showApp(await familyWith({ stored: { Holiday: "{" } }));
  await user.tap("Dismiss");
  expect(screen.queryByText("Couldn't read your holidays")).toBeNull();
});
