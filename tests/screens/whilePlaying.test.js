import { screen } from "@testing-library/react-native";
import { View } from "react-native";
import { settingsOf } from "../../storage/queries";
import * as RowCardModule from "../../ui/RowCard";
import { familyWith } from "../support/family.mjs";
import { storedValue } from "../support/phone/scenario.mjs";
import { showApp } from "../support/screens/onScreen";

/** The test version of AdSlot. */
function recordingAdSlot(consent) {
  const shown = [];
  return {
    shown,
    hasConsent: () => consent,
    show(placement) {
      shown.push(placement);
      return <View testID="ad" />;
    },
  };
}

afterEach(() => jest.restoreAllMocks());

test("while audio plays, the position redraws and no card does", async () => {
  const user = await showApp(await familyWith());
  await user.waitUntil("07:00:05");
  await user.tap(/^Open the player/);
  const drawCard = jest.spyOn(RowCardModule, "default");
  for (let second = 10; second <= 50; second += 5) await user.waitUntil(`07:00:${second}`);
  expect(screen.getByTestId("position")).toHaveTextContent("0:50");
  expect(drawCard).not.toHaveBeenCalled();
  await user.tap("Next track");
  expect(drawCard).toHaveBeenCalled();
});

test("nor does the card of a list that is continued, or of a time that shares it", async () => {
  const family = await familyWith();
  await family.editAt("05:00", {
    name: "Again",
    start: "20:00",
    end: "20:20",
    sharesWith: "Story",
  });
  await family.at("06:00", "continueNow", { name: "Story" });
  const user = await showApp(family);
  await user.waitUntil("06:01:05");
  expect(screen.getAllByText("Now: a1")).toHaveLength(2);
  const drawCard = jest.spyOn(RowCardModule, "default");
  for (let second = 10; second <= 50; second += 5) await user.waitUntil(`06:01:${second}`);
  expect(drawCard).not.toHaveBeenCalled();
});

test.each([true, false])(
  "ads go on Home and Stats and never on the Player (consent: %s)",
  async (consent) => {
    const adSlot = recordingAdSlot(consent);
    const user = await showApp(await familyWith(), { adSlot });
    await user.waitUntil("07:00:05");
    expect(screen.queryAllByTestId("ad")).toHaveLength(consent ? 1 : 0);
    await user.tap(/^Open the player/);
    expect(screen.queryAllByTestId("ad")).toHaveLength(0);
    expect(new Set(adSlot.shown)).toEqual(new Set(consent ? ["home"] : []));
    await user.leave();
    await (await showApp(await familyWith(), { adSlot })).tap("Stats");
    expect(new Set(adSlot.shown)).toEqual(new Set(consent ? ["home", "stats"] : []));
  },
);

test("an error in a screen is logged and shows a way back, and the sound goes on", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const family = await familyWith();
  const adSlot = {
    hasConsent: () => true,
    show: (placement) => (placement === "stats" ? JSON.parse("{") : null),
  };
  const user = await showApp(family, { adSlot });
  expect(settingsOf(user.runtime.store.get()).crashReporting).toBe(true);
  await user.waitUntil("07:00:05");
  await user.tap("Stats");
  await user.tap("Back to Home");
  await user.waitUntil("07:00:30");
  expect(screen.getByText("Now: a1")).toBeOnTheScreen();
  expect(await family.soundAt("07:00:30")).toEqual(["a1", 30]);
  expect(storedValue(family.phone, "CrashLog")).toMatchObject([
    { message: expect.stringContaining("JSON") },
  ]);
});

test("a value that cannot be read has a notice on Home", async () => {
  await showApp(await familyWith({ stored: { Holiday: "{" } }));
  expect(screen.getByText("Couldn't read your holidays")).toBeOnTheScreen();
});
