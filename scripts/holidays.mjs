// Writes assets/holidays.json: { region: { name, holidays: { holiday name: "date date ..." } } }.
import { writeFileSync } from "node:fs";
import Holidays from "date-holidays";

const YEARS = [2027, 2028, 2029, 2030, 2031, 2032];
const DAY_MS = 24 * 60 * 60 * 1000;

/** A holiday that starts the evening before still has its own date. One of several days has each. */
function datesOf({ date, start, end }) {
  const first = Date.parse(date.slice(0, 10));
  const days = Math.max(1, Math.round((end - start) / DAY_MS));
  return Array.from({ length: days }, (_, day) =>
    new Date(first + day * DAY_MS).toISOString().slice(0, 10),
  );
}

function holidaysOf(region) {
  const source = new Holidays(region, { types: ["public"] });
  const nameByDate = new Map();
  // The year before can end with a holiday that runs into the first year.
  for (const holiday of [YEARS[0] - 1, ...YEARS].flatMap((year) =>
    source.getHolidays(year, "en"),
  )) {
    for (const date of datesOf(holiday)) {
      const covered = YEARS.includes(Number(date.slice(0, 4)));
      if (covered && !nameByDate.has(date)) nameByDate.set(date, holiday.name);
    }
  }
  const byName = {};
  for (const [date, name] of nameByDate) byName[name] = `${byName[name] ?? ""} ${date}`.trim();
  return byName;
}

const englishNames = new Intl.DisplayNames("en", { type: "region" });
const regions = Object.keys(new Holidays().getCountries())
  .map((code) => [code, { name: englishNames.of(code), holidays: holidaysOf(code) }])
  .sort(([, a], [, b]) => a.name.localeCompare(b.name, "en"));

const lines = regions.map(([code, region]) => `"${code}":${JSON.stringify(region)}`);
writeFileSync("assets/holidays.json", `{\n${lines.join(",\n")}\n}\n`);
console.log(`${regions.length} regions written`);
