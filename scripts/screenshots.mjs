// Photographs every screen of the browser build into dist/screenshots, and updates the pictures
// in the README and the store listing from them.
import { copyFileSync, mkdirSync, readFileSync } from "node:fs";
import { tour } from "../tests/support/browser/tour.mjs";
import { openApp } from "../tests/support/browser/user.mjs";
import { installChromium, launchChromium } from "./lib/chromium.mjs";
import { exportWeb } from "./lib/commands.mjs";
import { serveWeb } from "./lib/webServer.mjs";

const LISTING_FOLDER = "fastlane/metadata/android/en-US/images/phoneScreenshots";
const LISTED = ["home", "player", "editor", "stats", "day-view", "editor-tracks"];
const IN_README = LISTED.slice(0, 4);
// Google Play takes no picture more than twice as tall as it is wide.
const VIEWPORT = { width: 370, height: 740 };

const pathOf = (name) => `dist/screenshots/${name}.png`;

installChromium();
exportWeb();
const server = await serveWeb();
const browser = await launchChromium();

const user = await openApp(browser, server.url, { viewport: VIEWPORT, deviceScaleFactor: 2 });
await tour(user, (name) => user.page.screenshot({ path: pathOf(name) }));

mkdirSync(LISTING_FOLDER, { recursive: true });
LISTED.forEach((name, index) => copyFileSync(pathOf(name), `${LISTING_FOLDER}/${index + 1}.png`));

const strip = await browser.newPage();
const images = IN_README.map(
  (name) =>
    `<img height="740" src="data:image/png;base64,${readFileSync(pathOf(name), "base64")}">`,
);
await strip.setContent(
  `<div style="display:flex;gap:12px;width:max-content">${images.join("")}</div>`,
);
await strip.locator("div").screenshot({ path: "docs/screens.png", omitBackground: true });

await browser.close();
server.close();
