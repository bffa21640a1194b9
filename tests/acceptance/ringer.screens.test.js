// A browser has no ringer, so these two run the native screens on the fake phone.
import { screen } from "@testing-library/react-native";
import { familyWith } from "../support/family.mjs";
import { showApp } from "../support/screens/onScreen";

async function silentPhoneWithSchedule({ playInSilent }) {
  const family = await familyWith({ plan: null, ringer: "silent" });
  await family.phone.use((app) => app.saveProfile(app, { nickname: "Mina", colorHex: "#ffd43b" }));
  const user = await showApp(family);
  await user.tap("Create schedule");
  await user.tap("Choose tracks");
  await user.tap("Select all");
  await user.tap("Use 3 tracks");
  if (!playInSilent) await user.flip("Play in silent mode");
  await user.tap("Save");
  await user.leave();
  return family;
}

test("check 6: with the ringer silent and play-in-silent on, audio is heard", async () => {
  const family = await silentPhoneWithSchedule({ playInSilent: true });
  expect(await family.soundAt("07:00:05")).toEqual(["a1", 5]);
  await showApp(family);
  expect(screen.getByText("Now: a1")).toBeOnTheScreen();
});

test("check 7: with play-in-silent off, nothing plays and a skip notification appears", async () => {
  const family = await silentPhoneWithSchedule({ playInSilent: false });
  await family.until("07:30");
  expect(family.phone.heard).toEqual([]);
  expect(family.notices()).toEqual([expect.stringContaining("Skipped: the phone is on silent")]);
  await showApp(family);
  expect(screen.getByText("silent mode")).toBeOnTheScreen();
});
