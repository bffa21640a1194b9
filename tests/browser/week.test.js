import { wavTone } from "../support/browser/audioFiles.mjs";
import { inChromium } from "../support/browser/suite";
import { seoul } from "../support/seoul.mjs";

const freshInstall = inChromium();

const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY] = [0, 1, 2, 3, 4, 5];
const CHAPTERS = [1, 2, 3].map((number) => wavTone(`Chapter ${number}.wav`, 1800, 20 + number));

/** Some real time goes by at each step, and a resume goes ten seconds back. */
async function expectToHear(user, title, minutes) {
  const { seconds } = await user.hear(title);
  expect(Math.abs(seconds / 60 - minutes)).toBeLessThan(1);
}

test("a book keeps its place through a family's week", async () => {
  const user = await freshInstall();
  await user.setUpMina(CHAPTERS, { name: "Book", start: "20:00", end: "20:20" });

  // Monday: a press by mistake costs nothing.
  await user.reach(seoul(MONDAY, "20:00"));
  await user.openPlayer();
  await user.tap(/^Chapter 2/);
  await user.hear("Chapter 2");
  await user.skipAhead(12 * 60);
  await user.see(/^12:0\d$/);
  await user.tap("Next track");
  await expectToHear(user, "Chapter 3", 0);
  await user.tap("Previous track");
  await expectToHear(user, "Chapter 2", 12);
  await user.tap("Restart");
  await user.see(/^0:0\d$/);
  await user.tap(/^Back to Chapter 2 at 12:/);
  await expectToHear(user, "Chapter 2", 12);
  await user.tap("Stop for today");
  await user.waitForSilence();
  await user.tap("Undo stop");
  await expectToHear(user, "Chapter 2", 12);
  await user.setClock(seoul(MONDAY, "20:20"));
  await user.see("The time for “Book” is over");

  // She fell asleep: back 15 minutes, into the chapter before.
  await user.reloadWhenIdle();
  await user.tap(/^Book/);
  for (let step = 0; step < 3; step += 1) await user.tap("Back 5 min");
  await user.see(/^Next: Chapter 1 at 2[67]:/);
  await user.tap("Save and add another time");
  await user.tap("Sunday", "checkbox");
  await user.type("Start time", "21:00");
  await user.see("With “Book” · Mon–Fri, 20:00 – 20:20");
  await user.tap("Save");
  await user.see("21:00 – 21:20");

  // Tuesday goes on from there. Then: not tomorrow.
  await user.reach(seoul(TUESDAY, "20:00"));
  await expectToHear(user, "Chapter 1", 27);
  await user.openPlayer();
  await user.tap("Next track");
  await user.hear("Chapter 2");
  await user.listenFor(5, seoul(TUESDAY, "20:20"));
  await user.goTo("Day view");
  await user.tap(/^Wed/, "tab");
  await user.tap("Skip this day");
  await user.see("Undo skip");
  await user.reloadWhenIdle();
  await user.reach(seoul(WEDNESDAY, "20:00:02"));
  await user.see("Undo skip");
  expect(await user.starts()).toEqual([]);

  // Thursday afternoon: once from the top, which moves nothing, and once from the place.
  await user.reach(seoul(THURSDAY, "15:00"));
  for (const [way, title, minutes] of [
    ["From the top", "Chapter 1", 0],
    ["Continue now", "Chapter 2", 5],
  ]) {
    await user.goTo("Play now");
    await user.tap("From schedule", "tab");
    await user.tap(/^Book/, "radio");
    await user.tap(way);
    await expectToHear(user, title, minutes);
    await user.skipAhead(4 * 60);
    await user.tap("Stop");
    await user.waitForSilence();
  }
  await user.reach(seoul(THURSDAY, "20:00"));
  await expectToHear(user, "Chapter 2", 9);
  await user.listenFor(3, seoul(THURSDAY, "20:20"));

  // Friday: from the card, shortly before the window, which takes over without a break.
  await user.reach(seoul(FRIDAY, "19:55"));
  await user.goHome();
  await user.tap("Continue now");
  await expectToHear(user, "Chapter 2", 12);
  const { length: startsSoFar } = await user.starts();
  await user.reach(seoul(FRIDAY, "20:00"));
  await user.see("Stop for today");
  await user.listenFor(6, seoul(FRIDAY, "20:20"));
  expect(await user.starts()).toHaveLength(startsSoFar);

  // Saturday's time goes on from Friday's.
  await user.reloadWhenIdle();
  await user.reach(seoul(SATURDAY, "21:00"));
  await expectToHear(user, "Chapter 2", 18);
}, 240_000);
