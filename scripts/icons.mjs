// Draws the app's icons: a clock whose hands are a play button.
import { installChromium, launchChromium } from "./lib/chromium.mjs";

const PAGE_COLOUR = "#0b7285";
const MARK = `
  <g fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round">
    <circle cx="50" cy="54" r="34" />
    <path d="M9 24 24 10M91 24 76 10" />
  </g>
  <path d="M42 39v30l25-15z" fill="#fff" stroke="#fff" stroke-width="5" stroke-linejoin="round" />`;

// `share` is how much of the picture the mark spans. Android crops an adaptive icon's outer third.
const ICONS = [
  { path: "assets/icon.png", size: 1024, share: 0.66, ground: PAGE_COLOUR },
  { path: "assets/adaptive-icon.png", size: 1024, share: 0.48 },
  { path: "assets/notification-icon.png", size: 96, share: 0.96 },
  {
    path: "fastlane/metadata/android/en-US/images/icon.png",
    size: 512,
    share: 0.66,
    ground: PAGE_COLOUR,
  },
];

installChromium();
const browser = await launchChromium();
for (const { path, size, share, ground = "none" } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const span = 100 / share;
  const margin = (span - 100) / 2;
  await page.setContent(
    `<body style="margin:0;background:${ground}">
      <svg style="display:block" viewBox="${-margin} ${-margin} ${span} ${span}">${MARK}</svg>
    </body>`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
