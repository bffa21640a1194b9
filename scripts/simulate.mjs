// Runs a JSON array of scenarios on the fake phone and prints their results. See docs/testing.md.
import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { installPackages } from "./lib/commands.mjs";

installPackages();
const { runScenario } = await import("../tests/support/phone/scenario.mjs");

const [file] = process.argv.slice(2);
try {
  if (!file) throw new Error("Usage: npm run -s simulate -- FILE");
  // npm runs scripts from the project's root, wherever it was called from.
  const text = new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? "", file)));
  const scenarios = JSON.parse(text);
  if (!Array.isArray(scenarios)) throw new Error(`${file} must hold a JSON array of scenarios`);
  const results = [];
  for (const scenario of scenarios) results.push(await runScenario(scenario));
  console.log(JSON.stringify(results));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
