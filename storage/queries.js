// Read-only views of the store's state, shared by the engine and the screens.
import { monthBefore, monthOf } from "../rules/calendar";
import { byId, perCollection } from "../utils/rows";
import { sessionsIn } from "./collections";
import { trackIdsInList } from "./lists";

const DEFAULT_SETTINGS = {
  holidayRegion: null,
  holidaysFetchedRegion: null,
  holidaysFetchedYear: null,
  crashReporting: true,
  adsConsent: false,
  batteryNoticeSeen: false,
  permissionsAsked: false,
};

const withDefaults = perCollection((settings) => ({ ...DEFAULT_SETTINGS, ...settings }));

export const activeProfiles = perCollection((profiles) => profiles.filter((row) => !row.deletedAt));

export function settingsOf(state) {
  return withDefaults(state.settings);
}

export function trackIdsOf(state, scheduleId) {
  return trackIdsInList(state, byId(state.schedules).get(scheduleId)?.listId);
}

/** The other schedules that share a schedule's list, order and place. */
export function sharersOf(state, schedule) {
  return state.schedules.filter(
    ({ id, listId }) => listId === schedule.listId && id !== schedule.id,
  );
}

export function nicknameOf(state, profileId) {
  return byId(state.profiles).get(profileId)?.nickname ?? "Unknown listener";
}

export function titleOf(state, trackId) {
  return byId(state.tracks).get(trackId)?.displayTitle ?? "Unknown track";
}

export function scheduleTitle(state, schedule) {
  return schedule.name || `${nicknameOf(state, schedule.profileId)}'s schedule`;
}

/** The collections that can hold listening time for this month and the last seven days. */
export function recentHistoryNames(today) {
  return [monthBefore(today), monthOf(today)].map(sessionsIn);
}
