import { screen } from "@testing-library/react-native";
import { familyWith } from "../support/family.mjs";
import { showApp } from "../support/screens/onScreen";

/** Mina's "Story" stands at 20:00 of a1, and Joon has random "Songs". */
async function atNoon() {
  const family = await familyWith();
  const songs = { name: "Songs", nickname: "Joon", order: "random", start: "18:00", end: "18:20" };
  await family.editAt("06:00", songs);
  await family.until("12:00");
  return { family, user: await showApp(family) };
}

async function pick(user, name) {
  await user.tap("Play now");
  await user.tap("From schedule", "tab");
  await user.tap(name, "radio");
}

const chip = (name) => screen.getByRole("radio", { name });

test.each([
  ["Continue now", ["a1", 1200], ["a1", 1490]],
  ["From the top", ["a1", 10], ["a1", 1200]],
])("%s plays a schedule for its own nickname", async (way, heardNow, heardTomorrow) => {
  const { family, user } = await atNoon();
  await pick(user, /^Story/);
  expect(screen.getByText("Next: a1 at 19:50")).toBeOnTheScreen();
  await user.tap(way);
  await user.leave();
  expect(await family.soundAt("12:00:10")).toEqual(heardNow);
  await family.at("12:05", "stopToday");
  expect(await family.soundAt([1, "07:00:10"])).toEqual(heardTomorrow);
});

test("a schedule fills in the nickname and the order, but replaces none that was chosen", async () => {
  const { user } = await atNoon();
  await pick(user, /^Songs/);
  expect(chip("Joon")).toBeChecked();
  expect(chip("Random")).toBeChecked();
  await user.tap("Joon", "radio");
  await user.tap("Random", "radio");
  await user.tap(/^Story/, "radio");
  expect(chip("Joon")).toBeChecked();
  expect(chip("Random")).toBeChecked();
  expect(screen.getByText(/from the top for Joon.*choose Mina and Sequential/)).toBeOnTheScreen();
  await user.tap("Start");
  expect(screen.getByText("Instant · Joon")).toBeOnTheScreen();
});

test("a schedule that Home's filter hides is listed, and plays for the nickname chosen there", async () => {
  const { user } = await atNoon();
  await user.tap("Joon", "radio");
  await pick(user, /^Story/);
  expect(screen.getByText(/from the top for Joon/)).toBeOnTheScreen();
});
