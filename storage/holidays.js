// A region's public holidays, cached from the bundled file.
import { yearOf } from "../rules/calendar";
import { formatCount } from "../utils/format";
import { settingsOf } from "./queries";

const isPublic = ({ source }) => source === "provider";

/** The chosen region, or else the device's own. Null when neither is known. */
export function holidayRegionOf(state, device) {
  const region = settingsOf(state).holidayRegion ?? device.holidays.deviceRegion();
  return device.holidays.defaultPartOf(region) ?? region;
}

/** The settings that say what the cache was made from, as they are when it is current. */
function cacheBasis(state, device, today) {
  return {
    holidaysFetchedRegion: holidayRegionOf(state, device),
    holidaysFetchedYear: yearOf(today),
    holidaysFetchedEdition: device.holidays.edition(),
  };
}

function isCachedFrom(state, basis) {
  const settings = settingsOf(state);
  return (
    Object.entries(basis).every(([name, value]) => settings[name] === value) &&
    // The rows can be lost while the settings are not.
    state.holidays.filter(isPublic).length === settings.holidaysFetchedCount
  );
}

/** The regions that can be chosen: none if the bundled file cannot be read. */
export function holidayRegions(device) {
  try {
    return device.holidays.regions();
  } catch {
    return [];
  }
}

/** The public holidays in force in the year of `today`, by date. */
export function publicHolidaysOf(state, today) {
  return state.holidays
    .filter((row) => isPublic(row) && yearOf(row.date) === yearOf(today))
    .sort((a, b) => a.date.localeCompare(b.date));
}

/** What Settings says of the public holidays in force. */
export function holidayStatus(state, device, today) {
  if (!holidayRegionOf(state, device)) return "Choose one to skip its public holidays.";
  if (!isCachedFrom(state, cacheBasis(state, device, today))) return "Using saved holidays";
  const { length } = publicHolidaysOf(state, today);
  return length > 0
    ? `${formatCount(length, "public holiday")} in ${yearOf(today)}`
    : `No holiday data for this region in ${yearOf(today)}. Add dates below.`;
}

/** Settings that know nothing of the cache were lost, and may have named its region. */
function outlivesSettings(state, today) {
  const { holidayRegion, holidaysFetchedRegion } = settingsOf(state);
  return !holidayRegion && !holidaysFetchedRegion && publicHolidaysOf(state, today).length > 0;
}

/** Reads the bundled file when it, the year or the region has changed. On failure the cache stays. */
export function refreshHolidays({ store, device }, today) {
  const state = store.get();
  const basis = cacheBasis(state, device, today);
  const region = basis.holidaysFetchedRegion;
  if (!region || isCachedFrom(state, basis) || outlivesSettings(state, today)) return;
  let days;
  try {
    days = device.holidays.read(region);
  } catch {
    return;
  }
  const provided = days
    // Alarms are set, and windows stay open, across New Year.
    .filter(({ date }) => Math.abs(yearOf(date) - yearOf(today)) <= 1)
    .map(({ date, name }) => ({ id: `${region}/${date}`, date, name, region, source: "provider" }));
  store.update({
    holidays: [...state.holidays.filter((row) => !isPublic(row)), ...provided],
    settings: { ...state.settings, ...basis, holidaysFetchedCount: provided.length },
  });
}
