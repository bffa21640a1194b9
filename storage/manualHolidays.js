// The family's own holidays. An entry of several days is a row for each day, with one `entryId`.
import { DAY_MS } from "../constants/time";
import { datesAround, isRealDate } from "../rules/calendar";
import { Refusal } from "../utils/Refusal";

const LONGEST_DAYS = 366;

const entryIdOf = (row) => row.entryId ?? row.id;

function datesFrom(first, last) {
  if (!isRealDate(first)) throw new Refusal("Choose a date.", "date");
  if (!isRealDate(last)) throw new Refusal("Choose the last day.", "lastDate");
  const days = (Date.parse(last) - Date.parse(first)) / DAY_MS + 1;
  if (days < 1) throw new Refusal("The last day can't be before the first.", "lastDate");
  if (days > LONGEST_DAYS) throw new Refusal("A holiday can last a year at most.", "lastDate");
  return datesAround(first, 0, days - 1);
}

function rowsFor(first, last) {
  const dates = datesFrom(first, last);
  const fields = { name: "", region: "", source: "manual" };
  if (dates.length === 1) return [{ id: `manual/${first}`, date: first, ...fields }];
  const entryId = `manual/${first}/${last}`;
  return dates.map((date, index) => ({ id: `${entryId}/${index}`, date, ...fields, entryId }));
}

/** Each entry as `{ id, first, last, days }`, the latest first. */
export function manualHolidaysOf({ holidays }) {
  const datesByEntry = new Map();
  for (const row of holidays.filter(({ source }) => source === "manual")) {
    datesByEntry.set(entryIdOf(row), [...(datesByEntry.get(entryIdOf(row)) ?? []), row.date]);
  }
  return [...datesByEntry]
    .map(([id, dates]) => ({ id, first: dates.sort()[0], last: dates.at(-1), days: dates.length }))
    .sort((a, b) => b.first.localeCompare(a.first));
}

/** Entries may overlap. Each keeps its own rows, so that removing one leaves the other whole. */
export function addManualHoliday({ store }, date, lastDate = date) {
  return store.commit(({ holidays }) => {
    const added = rowsFor(date, lastDate);
    const others = holidays.filter((row) => entryIdOf(row) !== entryIdOf(added[0]));
    return { holidays: [...others, ...added] };
  });
}

export function removeManualHoliday({ store }, id) {
  return store.commit(({ holidays }) => ({
    holidays: holidays.filter((row) => entryIdOf(row) !== id),
  }));
}
