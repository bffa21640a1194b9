// What a stored row or record must look like to be believed.
import { DAY_MINUTES } from "../constants/time";

const ORDERS = ["sequential", "random"];

export const isText = (value) => typeof value === "string";
export const isCount = (value) => Number.isInteger(value) && value >= 0;
export const isAmount = (value) => Number.isFinite(value) && value >= 0;
const isFlag = (value) => typeof value === "boolean";
const isMinute = (value) => isCount(value) && value < DAY_MINUTES;
const isObject = (value) => typeof value === "object" && value !== null && !Array.isArray(value);
const isTotals = (value) => isObject(value) && Object.values(value).every(isAmount);

export function isSchedule(row) {
  return (
    [row.profileId, row.listId, row.name, row.updatedAt].every(isText) &&
    [row.startMinute, row.endMinute].every(isMinute) &&
    isCount(row.weekdays) &&
    [row.skipHolidays, row.playInSilent, row.enabled].every(isFlag) &&
    ORDERS.includes(row.order)
  );
}

export function isOutcome(row) {
  return isText(row.scheduleId) && isText(row.date) && isText(row.result) && isAmount(row.heardMs);
}

export function isSession(row) {
  return isText(row.profileId) && isTotals(row.listenedByDate);
}

export function isOpenSession(row) {
  return (
    isSession(row) &&
    [row.date, row.savedAt].every(isText) &&
    (row.occurrence === null || (isObject(row.occurrence) && isOutcome(row.occurrence)))
  );
}

function isSpot(spot) {
  return ORDERS.includes(spot?.order) && isText(spot.trackId) && isAmount(spot.positionMs);
}

export function isPlace({ shuffle, playhead, unfinished, ...place }) {
  return (
    [place.lastTrackIndex, place.lap, place.revision].every(isCount) &&
    isAmount(place.positionMs) &&
    (shuffle === null ||
      (isCount(shuffle?.turn) &&
        shuffle.turn <= shuffle.reached &&
        isAmount(shuffle.positionMs))) &&
    (playhead === null || isAmount(playhead?.positionMs)) &&
    (unfinished === null || isSpot(unfinished))
  );
}

export function isRounds({ firstRound, rounds }) {
  return (
    isCount(firstRound) &&
    Array.isArray(rounds) &&
    rounds.every((round) => Array.isArray(round) && round.every(isText))
  );
}

export function isEarlierPlaces(spots) {
  return Array.isArray(spots) && spots.every(isSpot);
}

export function isSettings(settings) {
  const checks = {
    holidayRegion: isText,
    crashReporting: isFlag,
    adsConsent: isFlag,
    dismissedKeys: Array.isArray,
  };
  return (
    isObject(settings) &&
    Object.entries(settings).every(([name, value]) => checks[name]?.(value) ?? true)
  );
}
