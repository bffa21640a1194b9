import { wavTone } from "../support/browser/audioFiles.mjs";
import { inChromium } from "../support/browser/suite";

const freshInstall = inChromium();

const book = (name, count) =>
  Array.from({ length: count }, (_, index) => wavTone(`${name} ${index + 1}.wav`, 2, 20 + index));

function mouseOf({ mouse }) {
  return {
    down: (x, y) => mouse.move(x, y).then(() => mouse.down()),
    move: (x, y) => mouse.move(x, y),
    up: () => mouse.up(),
  };
}

async function fingerOf(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  return {
    down: (x, y) => send("touchStart", { x, y }),
    move: (x, y) => send("touchMove", { x, y }),
    up: () => send("touchEnd"),
  };
}

async function scrollTo(user, title) {
  const handle = user.role("button", `Drag ${title}`);
  await user.page.mouse.move(100, 400);
  while ((await handle.count()) === 0) {
    await user.page.mouse.wheel(0, 300);
    await user.page.waitForTimeout(200);
  }
  await handle.evaluate((node) => node.scrollIntoView({ block: "center" }));
  await user.page.waitForTimeout(600);
}

async function drag(user, pointer, title, onto) {
  const [from, to] = await Promise.all(
    [title, onto].map((name) => user.role("button", `Drag ${name}`).boundingBox()),
  );
  await pointer.down(from.x + 20, from.y + 20);
  for (let step = 0; step <= 12; step += 1) {
    await user.page.waitForTimeout(80);
    await pointer.move(from.x + 20, from.y + 20 + ((to.y - from.y) * step) / 12);
  }
  await pointer.up();
  await user.page.waitForTimeout(1500);
}

test.each([
  ["a mouse", mouseOf, {}],
  ["a finger", fingerOf, { hasTouch: true }],
])("a row of a long list that is scrolled partway is dragged with %s", async (_, of, options) => {
  const user = await freshInstall(options);
  await user.setUpMina(book("Otter", 30), { name: "Story" });
  await user.tap(/^Story/);
  await scrollTo(user, "Otter 18");
  const pointer = await of(user.page);
  await drag(user, pointer, "Otter 18", "Otter 20");
  await drag(user, pointer, "Otter 19", "Otter 16");
  for (const [title, place] of [
    [/^Otter 18/, 20],
    [/^Otter 19/, 16],
  ]) {
    await user.tap(title);
    await user.see(`Track ${place} of 30`);
    await user.tap("Done");
  }
});

test("a track and a whole group are moved without dragging, and a group is taken out", async () => {
  const user = await freshInstall();
  await user.addNickname("Mina");
  await user.addFiles(book("Badger", 2));
  await user.addFiles(book("Otter", 3));
  await user.see("3 tracks added");
  await user.fillSchedule({});
  await user.tap(/^Otter 2/);
  await user.tap("Move to bottom");
  await user.see("Track 5 of 5");
  await user.tap("Whole group", "radio");
  await user.tap("Move up");
  await user.see("Tracks 1 to 3 of 5");
  await user.tap("Take out of this schedule");
  await user.see("2 tracks");
  expect(await user.role("button", /^Drag Otter/).count()).toBe(0);
});
