import { wavTone } from "../support/browser/audioFiles.mjs";
import { inChromium } from "../support/browser/suite";

const freshInstall = inChromium();
const tones = (count) =>
  Array.from({ length: count }, (_, index) => wavTone(`t${index + 1}.wav`, 60, 10 + index));

test("the second half of a double tap does nothing to what the first brought up", async () => {
  const user = await freshInstall();
  await user.addNickname("Mina");
  await user.doubleTap("Delete Mina");
  await user.see("Delete Mina?");
  await user.tap("Cancel");

  await user.goHome();
  await user.doubleTap("Menu");
  await user.tap("Audio library", "menuitem");
  await user.pickFiles(tones(2));
  await user.see(/tracks? added/);

  await user.fillSchedule({});
  await user.tap("Choose tracks");
  await user.doubleTap("Use 2 tracks");
  expect(await user.role("heading", "New schedule").count()).toBe(1);
  await user.doubleTap("Save");
  expect(await user.role("heading", "Day view").count()).toBe(1);
});

test("fast taps on Next all count, and a list that shrinks under them does not throw", async () => {
  const user = await freshInstall();
  await user.setUpMina(tones(6), { start: "05:50", end: "08:00" });
  await user.hear("t1");
  await user.openPlayer();
  const next = user.role("button", "Next track");
  await next.hover();
  const { x, y, width, height } = await next.boundingBox();
  const devTools = await user.page.context().newCDPSession(user.page);
  await devTools.send("Emulation.setCPUThrottlingRate", { rate: 4 });
  for (let tap = 0; tap < 50; tap++) await user.page.mouse.click(x + width / 2, y + height / 2);
  expect((await user.hear("t3")).title).toBe("t3");
});

test("the nickname chosen on Home is in view on Stats", async () => {
  const user = await freshInstall();
  for (const nickname of ["Alexandria", "Bartholomew", "Christopher", "Zoe"]) {
    await user.addNickname(nickname);
  }
  await user.goHome();
  await user.tap("Zoe", "radio");
  await user.goTo("Stats");
  await user.role("heading", "Zoe").waitFor();
  const chip = await user.role("radio", "Zoe").elementHandle();
  const inView = (element) => element.getBoundingClientRect().right <= window.innerWidth;
  expect(await (await user.page.waitForFunction(inView, chip)).jsonValue()).toBe(true);
});
