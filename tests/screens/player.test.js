import { act, screen } from "@testing-library/react-native";
import { familyWith } from "../support/family.mjs";
import { showApp } from "../support/screens/onScreen";

async function playerAt(when, settings) {
  const family = await familyWith(settings);
  await family.until(when);
  const user = await showApp(family);
  await user.tap(/^Open the player/);
  return { family, user };
}

const button = (name) => screen.queryByRole("button", { name });

test("the way back is offered after a jump, until it is taken", async () => {
  const { user } = await playerAt("07:10");
  expect(button(/^Back to/)).toBeNull();
  await user.tap(/^a3/);
  await user.waitUntil("07:10:20");
  await user.tap("Back to a1 at 10:00");
  await user.waitUntil("07:15:20");
  expect(screen.getByTestId("position")).toHaveTextContent("14:50");
  expect(button(/^Back to/)).toBeNull();
  await user.tap("Restart");
  expect(button("Back to a1 at 14:50")).toBeOnTheScreen();
});

test("30 seconds back and forward are no jumps", async () => {
  const { user } = await playerAt("07:10");
  await user.tap("Forward 30 seconds");
  expect(screen.getByTestId("position")).toHaveTextContent("10:30");
  await user.tap("Back 30 seconds");
  await user.tap("Back 30 seconds");
  expect(screen.getByTestId("position")).toHaveTextContent("9:30");
  expect(button(/^Back to/)).toBeNull();
});

test("a stop can be undone while its window is open, and not after", async () => {
  const { user } = await playerAt("07:10");
  await user.tap("Stop for today");
  expect(screen.getByText("Stopped for today")).toBeOnTheScreen();
  await user.tap("Undo stop");
  await user.waitUntil("07:11");
  expect(screen.getByTestId("position")).toHaveTextContent("10:50");
  await user.tap("Stop for today");
  await user.waitUntil("07:20:01");
  expect(button("Undo stop")).toBeNull();
});

test.each([
  ["a telephone call", { do: "callStart" }, /^Waiting for the call/, "Pause"],
  ["another app's sound", { do: "focusLost" }, /^Another app is using the sound/, "Play"],
  ["an internet call", { do: "communicationMode", on: true }, /seems to be in a call/, "Play"],
])(
  "it says when it is held by %s, and its button does what it offers",
  async (_, { do: event, ...fields }, words, offered) => {
    const { family, user } = await playerAt("07:10");
    await act(() => family.at("07:10:05", event, fields));
    await user.waitUntil("07:10:10");
    expect(screen.getByText(words)).toBeOnTheScreen();
    await user.tap(offered);
    await user.leave();
    expect(Boolean(await family.soundAt("07:10:20"))).toBe(offered === "Play");
  },
);

test("an end after midnight is called tomorrow until it is today", async () => {
  const { user } = await playerAt("23:55", { plan: { start: "23:50", end: "00:20" } });
  expect(screen.getByText("Until 00:20 tomorrow")).toBeOnTheScreen();
  await user.waitUntil([1, "00:00:01"]);
  expect(screen.getByText("Until 00:20")).toBeOnTheScreen();
});
