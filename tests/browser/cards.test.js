import { wavTone } from "../support/browser/audioFiles.mjs";
import { inChromium } from "../support/browser/suite";

const freshInstall = inChromium();

test("a double tap on a card's action does that one thing", async () => {
  const user = await freshInstall();
  await user.setUpMina([wavTone("Chapter 1.wav", 60)], { name: "Story" });
  await user.tap(/^Tue/, "tab");
  await user.doubleTap("Skip this day");
  await user.see(/^skipped$/);
  await user.doubleTap("Undo skip");
  await user.see("upcoming");

  await user.goHome();
  await user.tap("More for Story");
  await user.doubleTap("Skip this day", "menuitem");
  await user.see("skipped today");
  await user.tap("Undo skip");
  await user.doubleTap("Continue now");
  await user.hear("Chapter 1");
  await user.role("button", "Next track").waitFor();
  expect(await user.starts()).toHaveLength(1);
});
