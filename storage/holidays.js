import { isRealDate, yearOf } from "../rules/calendar";
import { formatCount } from "../utils/format";
import { Refusal } from "../utils/Refusal";
import { upsertRow } from "../utils/rows";
import { settingsOf } from "./queries";

/** The chosen region, or else the device's own. Null when neither is known. */
export function holidayRegionOf(state, device) {
  return settingsOf(state).holidayRegion ?? device.holidays.deviceRegion();
}

function holidaysAreCurrent(state, region, today) {
  const { holidaysFetchedRegion, holidaysFetchedYear } = settingsOf(state);
  return !region || (holidaysFetchedRegion === region && holidaysFetchedYear === yearOf(today));
}

/** The regions that can be chosen: none if the bundled file cannot be read. */
export function holidayRegions(device) {
  try {
    return device.holidays.regions();
  } catch {
    return [];
  }
}

/** What Settings says of the public holidays in force. */
export function holidayStatus(state, region, today) {
  if (!region) return "Choose one to skip its public holidays.";
  if (!holidaysAreCurrent(state, region, today)) return "Using saved holidays";
  const year = yearOf(today);
  const days = state.holidays.filter(
    (row) => row.source === "provider" && yearOf(row.date) === year,
  );
  return days.length > 0
    ? `${formatCount(days.length, "public holiday")} in ${year}`
    : `No holiday data for this region in ${year}. Add dates below.`;
}

/** Reads the bundled file when the year or the region has changed. On failure the cache stays. */
export function refreshHolidays({ store, device }, today) {
  const state = store.get();
  const region = holidayRegionOf(state, device);
  if (holidaysAreCurrent(state, region, today)) return;
  const year = yearOf(today);
  let days;
  try {
    days = device.holidays.read(region);
  } catch {
    return;
  }
  const provided = days
    // Alarms are set, and windows stay open, across New Year.
    .filter(({ date }) => Math.abs(yearOf(date) - year) <= 1)
    .map(({ date, name }) => ({ id: `${region}/${date}`, date, name, region, source: "provider" }));
  store.update({
    holidays: [...state.holidays.filter(({ source }) => source === "manual"), ...provided],
    settings: { ...state.settings, holidaysFetchedRegion: region, holidaysFetchedYear: year },
  });
}

export function addManualHoliday({ store }, date) {
  return store.commit(({ holidays }) => {
    if (!isRealDate(date)) throw new Refusal("Choose a date.", "date");
    const holiday = { id: `manual/${date}`, date, name: "", region: "", source: "manual" };
    return { holidays: upsertRow(holidays, holiday) };
  });
}

export function removeManualHoliday({ store }, id) {
  return store.commit(({ holidays }) => ({ holidays: holidays.filter((row) => row.id !== id) }));
}
