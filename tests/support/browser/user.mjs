// A person using the browser build on a phone-sized screen in Seoul.
import { seoul } from "../seoul.mjs";
import { installProbe } from "./probe.mjs";

const WEEK = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

export async function openApp(browser, url, { at = seoul(0, "06:00"), ...options } = {}) {
  const context = await browser.newContext({
    viewport: { width: 360, height: 740 },
    timezoneId: "Asia/Seoul",
    locale: "en-GB",
    ...options,
  });
  context.setDefaultTimeout(20_000);
  await context.addInitScript(installProbe, at);
  const page = await context.newPage();
  const user = actionsOn(page);
  page.on("pageerror", (error) => user.pageErrors.push(error.message));
  page.on("request", (request) => {
    const isOwn = [url, "blob:", "data:"].some((start) => request.url().startsWith(start));
    if (!isOwn) user.outsideRequests.push(request.url());
  });
  await page.goto(url);
  return user;
}

/** The screen has time to change between the taps, which are dated 150 ms apart on any machine. */
async function tapTwice(page, spot) {
  const devTools = await page.context().newCDPSession(page);
  const firstAt = Date.now();
  for (const at of [firstAt, firstAt + 150]) {
    for (const type of ["mousePressed", "mouseReleased"]) {
      const press = { ...spot, type, button: "left", clickCount: 1, timestamp: at / 1000 };
      await devTools.send("Input.dispatchMouseEvent", press);
    }
    await page.waitForTimeout(400);
  }
  await devTools.detach();
}

function actionsOn(page) {
  // Screens under the top one stay in the page, hidden.
  const shown = (locator) => locator.filter({ visible: true });
  const role = (kind, name) => shown(page.getByRole(kind, { name, exact: true }));
  const hesitate = () => page.evaluate(() => window.probe.hesitate());

  const user = {
    page,
    role,
    pageErrors: [],
    outsideRequests: [],
    text: (text) => shown(page.getByText(text)),
    part: (testId) => shown(page.getByTestId(testId)),
    see: (text) => user.text(text).first().waitFor(),
    type: (label, value) => shown(page.getByLabel(label, { exact: true })).fill(value),
    close: () => page.context().close(),

    /** A tap of its own, however soon it follows another. */
    async tap(name, kind = "button") {
      await hesitate();
      await role(kind, name).last().click();
      await hesitate();
    },

    /** Taps a control, and then the same spot, whatever is there by then. */
    async doubleTap(name, kind = "button") {
      const control = role(kind, name).last();
      await hesitate();
      await control.hover();
      const { x, y, width, height } = await control.boundingBox();
      await tapTwice(page, { x: x + width / 2, y: y + height / 2 });
      await hesitate();
    },

    setClock: (instant) => page.evaluate((to) => window.probe.setClock(to), instant),
    skipAhead: (seconds) => page.evaluate((ms) => window.probe.skipAhead(ms), seconds * 1000),
    sound: () => page.evaluate(() => window.probe.sound()),
    starts: () => page.evaluate(() => window.probe.starts),
    waitForSilence: () => page.waitForFunction(() => !window.probe.sound()),

    /** Resolves to what is sounding, once its position has been seen to advance. */
    async hear(title) {
      const advancing = (wanted) => {
        const sound = window.probe.sound();
        const start = window.probe.starts.at(-1);
        const fits = sound && (!wanted || sound.title === wanted);
        return fits && sound.seconds > start?.offset + 0.2 && { ...sound, offset: start.offset };
      };
      return (await page.waitForFunction(advancing, title)).jsonValue();
    },

    async goHome() {
      while (await role("button", "Back").count()) await user.tap("Back");
    },

    async goTo(name) {
      await user.goHome();
      if (["Play now", "Day view", "Stats"].includes(name)) return user.tap(name);
      await user.tap("Menu");
      await user.tap(name, "menuitem");
      await page.getByRole("menuitem").first().waitFor({ state: "detached" });
    },

    async addNickname(nickname) {
      await user.goTo("Nicknames");
      await user.tap("Add nickname");
      await user.type("Nickname", nickname);
      await user.tap("Save");
    },

    async pickFiles(files) {
      const chooser = page.waitForEvent("filechooser");
      await user.tap("Add files");
      await (await chooser).setFiles(files);
    },

    async addFiles(files) {
      await user.goTo("Audio library");
      await user.pickFiles(files);
      await user.see(/tracks? added/);
    },

    /** Fills in a new schedule. With no `tracks` it takes the whole library. */
    async fillSchedule({ nickname, name = "", start, end, days, tracks, order, switches = [] }) {
      await user.goHome();
      await user.tap("Create schedule");
      if (nickname) await user.tap(nickname, "radio");
      await user.type("Name (optional)", name);
      if (start) await user.type("Start time", start);
      if (end) await user.type("End time", end);
      for (const day of days ? WEEK : []) {
        const isOn = (await role("checkbox", day).getAttribute("aria-checked")) === "true";
        if (isOn !== days.includes(day)) await user.tap(day, "checkbox");
      }
      if (order) await user.tap(order, "radio");
      for (const label of switches) await user.tap(label, "switch");
      await user.tap("Choose tracks");
      if (!tracks) await user.tap("Select all");
      for (const title of tracks ?? []) await user.tap(new RegExp(`^${title}`), "checkbox");
      await user.tap(/^Use \d+ track/);
    },

    async addSchedule(schedule) {
      await user.fillSchedule(schedule);
      await user.tap("Save");
      await role("heading", "Day view").waitFor();
    },

    /** Mina, the files, and a schedule of them all. */
    async setUpMina(files, schedule = {}) {
      await user.addNickname("Mina");
      await user.addFiles(files);
      await user.addSchedule(schedule);
    },

    /** Moves the clock to a second before `instant`, and lets it run past. */
    async reach(instant) {
      await user.setClock(instant - 1000);
      await page.waitForFunction((until) => Date.now() > until, instant);
    },

    /** Lets `minutes` of sound go by, and then ends the window that closes at `end`. */
    async listenFor(minutes, end) {
      for (let leftMs = minutes * 60_000; leftMs > 0;) {
        await user.hear();
        leftMs -= await page.evaluate((ms) => window.probe.skipWithinTrack(ms), leftMs);
        if (leftMs > 0) await page.waitForTimeout(500);
      }
      await user.setClock(end);
      await user.waitForSilence();
    },

    /** Reloads once the session that just ended has been stored. */
    async reloadWhenIdle() {
      while ((await page.evaluate(() => window.probe.stored("OpenSession"))) !== "[]") {
        await page.waitForTimeout(50);
      }
      await page.reload();
      await role("heading", "Today").first().waitFor();
    },

    async openPlayer() {
      await user.goHome();
      await user.tap(/^Open the player/);
    },
  };
  return user;
}
