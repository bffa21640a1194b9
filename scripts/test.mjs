// Runs every check, or with "acceptance" only the twelve acceptance tests.
import { exportWeb, findOnPath, installPackages, run } from "./lib/commands.mjs";

const acceptanceOnly = process.argv[2] === "acceptance";

function lintKotlin() {
  if (findOnPath("ktlint") || process.env.CI) run('ktlint "modules/**/*.kt"');
  else console.error("ktlint is not on PATH, so the Kotlin files are not checked.");
}

installPackages();
const { installChromium } = await import("./lib/chromium.mjs");
installChromium();

if (!acceptanceOnly) {
  run("npm run -s lint");
  lintKotlin();
  // hermesc has no build for Linux on Arm.
  const flags = process.platform === "linux" && process.arch === "arm64" ? "--no-bytecode" : "";
  run(`npx expo export --platform android --platform ios --output-dir dist/native ${flags}`);
}
exportWeb();
run(`npx jest --maxWorkers=2 ${acceptanceOnly ? "--verbose tests/acceptance" : ""}`);
