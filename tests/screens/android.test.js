import { act, screen } from "@testing-library/react-native";
import { familyWith } from "../support/family.mjs";
import { showApp } from "../support/screens/onScreen";

test("the battery notice has the maker's steps, opens settings, and is shown once", async () => {
  const family = await familyWith({ plan: null, maker: "Xiaomi" });
  const user = await showApp(family);
  expect(screen.getByText(/Autostart/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Later" })).toBeOnTheScreen();
  await user.tap("Open settings");
  expect(family.phone.openedSettings).toEqual(["battery"]);
  await user.leave();
  await showApp(family);
  expect(screen.getByText("Add your first nickname")).toBeOnTheScreen();
  expect(screen.queryByText(/Battery saving/)).toBeNull();
});

test("battery help has each maker's steps, and says what a restart and a force-stop do", async () => {
  const user = await showApp(await familyWith());
  await user.tap("Menu");
  await user.tap(/Settings/, "menuitem");
  await user.tap("Battery help");
  expect(screen.getByRole("radio", { name: "Samsung" })).toBeChecked();
  await user.tap("Huawei", "radio");
  for (const text of [/App launch/, /unlocked once/, /force-stop/, /override end time/])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

test("a denied permission has a banner that links to its setting, and goes away on return", async () => {
  const family = await familyWith({ allowsExactAlarms: false, allowsNotifications: false });
  const { phone } = family;
  const user = await showApp(family);
  await user.tap("Allow alarms");
  await user.tap("Allow notifications");
  expect(phone.openedSettings).toEqual(["alarms", "app"]);

  await act(async () => {
    phone.process.setOnScreen(false);
    Object.assign(phone, { allowsExactAlarms: true, allowsNotifications: true });
    await phone.openApp();
  });
  expect(screen.queryByText(/Alarms are not allowed|Notifications are off/)).toBeNull();
});

test("while Android may hibernate the app, a banner links to the setting", async () => {
  const family = await familyWith({ pausesUnusedApp: true });
  const { phone } = family;
  const user = await showApp(family);
  await user.tap("Keep schedules running");
  expect(phone.openedSettings).toEqual(["app"]);

  await act(async () => {
    phone.process.setOnScreen(false);
    phone.pausesUnusedApp = false;
    await phone.openApp();
  });
  expect(screen.queryByText("Android may pause this app")).toBeNull();
});

test("both permissions are asked for when the first schedule is saved, and not again", async () => {
  const family = await familyWith({ allowsExactAlarms: false });
  const request = (family.phone.sabotage.requestPermissionsAsync = jest.fn());
  const user = await showApp(family);
  await user.tap(/^Story/);
  await user.tap("Save");
  await user.tap("Continue");
  await user.tap(/^Story/);
  await user.tap("Save");
  expect([request.mock.calls.length, family.phone.openedSettings]).toEqual([1, ["alarms"]]);
});
