// Writes the two holiday files in assets/ with vacanza/holidays. docs/holidays.md has their format.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  ADDED_HOLIDAYS,
  OTHER_NAMES,
  PARTS,
  PARTS_WITH_OWN_CODE,
  UNINHABITED,
} from "./lib/holidayRegions.mjs";

const YEARS = "2027-2032";
const DAY_MS = 24 * 60 * 60 * 1000;
const LETTERS = [..."ABCDEFGHIJKLMNOPQRSTUVWXYZ"];
const EVENT = /^SUMMARY:(.+)\r\nDTSTART;VALUE=DATE:(\d{4})(\d\d)(\d\d)\r\nDURATION:P(\d+)D/gm;

const countryNames = new Intl.DisplayNames("en", { type: "region", fallback: "none" });
const folder = mkdtempSync(join(tmpdir(), "holidays-"));
process.on("exit", () => rmSync(folder, { recursive: true }));

function fail(message) {
  console.error(`${message}\nNothing was written.`);
  process.exit(1);
}

/** What the source prints, or null if it does not know the country. */
function askSource(...values) {
  const { error, status, stdout, stderr } = spawnSync("holidays-ics", values, { encoding: "utf8" });
  if (error) fail("holidays-ics is not on PATH. Install it with: pipx install holidays");
  if (stderr.startsWith("Unsupported entity code")) return null;
  if (status !== 0) fail(stderr);
  return stdout;
}

/** Leaves out retired codes, such as DD, which stand for a current one. */
function isCountry(code) {
  return countryNames.of(code) && new Intl.Locale(`und-${code}`).region === code;
}

function calendarOf(options) {
  const path = join(folder, "calendar.ics");
  askSource(...options, "--years", YEARS, "--output", path);
  return readFileSync(path, "utf8").replaceAll("\r\n ", "");
}

/** `[date, name]` for each day of each event. */
function daysIn(calendar) {
  const events = [...calendar.matchAll(EVENT)];
  if (events.length !== calendar.split("BEGIN:VEVENT").length - 1) {
    fail("holidays-ics wrote an event that this script cannot read.");
  }
  return events.flatMap(([, summary, year, month, day, length]) =>
    Array.from({ length: Number(length) }, (_, later) => [
      new Date(Date.UTC(year, month - 1, day) + later * DAY_MS).toISOString().slice(0, 10),
      summary.replace(/\\(.)/g, "$1"),
    ]),
  );
}

/** `{ name: "date date ..." }`. A date with two holidays keeps the first. */
function holidaysOf(country, options) {
  const added = Object.entries(ADDED_HOLIDAYS[country] ?? {}).flatMap(([name, dates]) =>
    dates.split(" ").map((date) => [date, name]),
  );
  const nameByDate = new Map();
  for (const [date, name] of [...daysIn(calendarOf(options)), ...added]) {
    // Sweden's law counts every Sunday, which would silence a Sunday schedule for good.
    if (name !== "Sunday" && !nameByDate.has(date)) nameByDate.set(date, name);
  }
  const byName = {};
  for (const [date, name] of nameByDate) byName[name] = `${byName[name] ?? ""} ${date}`.trim();
  return byName;
}

/** `[code, region]` for the country, or for each of its parts. */
function regionsOf(country) {
  const languages = askSource(country, "--list-languages")?.split(/[\s,]+/);
  if (!languages) return [];
  // A country with no translations has its names in English.
  const english = [`en_${country}`, "en_US"].find((language) => languages.includes(language));
  const options = english ? [country, "--language", english] : [country];
  const [name, otherNames] = [countryNames.of(country), OTHER_NAMES[country] ?? []];
  if (!PARTS[country]) {
    return [[country, { name, otherNames, holidays: holidaysOf(country, options) }]];
  }
  return Object.entries(PARTS[country]).map(([part, [partName, ...otherPartNames]]) => [
    `${country}-${part}`,
    {
      name: `${name} – ${partName}`,
      otherNames: [...otherNames, ...otherPartNames],
      holidays: holidaysOf(country, [...options, "--subdiv", part]),
    },
  ]);
}

const regions = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
  .filter((code) => isCountry(code) && !UNINHABITED.includes(code))
  .flatMap(regionsOf)
  .sort(([, a], [, b]) => a.name.localeCompare(b.name, "en"));

const lines = regions.map(([code, region]) => `"${code}":${JSON.stringify(region)}`);
const text = `{\n${lines.join(",\n")}\n}\n`;
const mostPopulous = Object.entries(PARTS).map(([country, parts]) => [
  country,
  `${country}-${Object.keys(parts)[0]}`,
]);
const index = {
  source: `vacanza/holidays ${calendarOf(["US"]).match(/Framework v([\d.]+)/)[1]}`,
  edition: createHash("sha256")
    .update(JSON.stringify(JSON.parse(text)))
    .digest("hex")
    .slice(0, 12),
  defaultParts: { ...Object.fromEntries(mostPopulous), ...PARTS_WITH_OWN_CODE },
};

writeFileSync("assets/holidays.json", text);
writeFileSync("assets/holidaysIndex.json", `${JSON.stringify(index, null, 2)}\n`);
console.log(`${regions.length} regions written, from ${index.source}`);
