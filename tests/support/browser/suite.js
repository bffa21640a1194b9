import { launchChromium } from "../../../scripts/lib/chromium.mjs";
import { serveWeb } from "../../../scripts/lib/webServer.mjs";
import { openApp } from "./user.mjs";

/** Serves the web export to a test file. Returns a function that opens it as a fresh install. */
export function inChromium() {
  const users = [];
  let server;
  let browser;

  beforeAll(async () => {
    [server, browser] = await Promise.all([serveWeb(), launchChromium()]);
  });

  afterEach(async () => {
    for (const user of users.splice(0)) {
      const [page] = user.page.context().pages();
      const crashLog = await page.evaluate(() => window.probe.stored("CrashLog"));
      await user.close();
      expect([crashLog, user.pageErrors, user.outsideRequests]).toEqual([undefined, [], []]);
    }
  });

  afterAll(async () => {
    await browser.close();
    server.close();
  });

  return async function freshInstall(options) {
    users.push(await openApp(browser, server.url, options));
    return users.at(-1);
  };
}
