// Read-only views of the store's state, shared by the engine and the screens.
import { monthBefore, monthOf } from "../rules/calendar";
import { trackAt, withPosition } from "../rules/place";
import { byId, perCollection } from "../utils/rows";
import { sessionsIn } from "./collections";

const DEFAULT_SETTINGS = {
  holidayRegion: null,
  holidaysFetchedRegion: null,
  holidaysFetchedYear: null,
  crashReporting: true,
  adsConsent: false,
  batteryNoticeSeen: false,
  permissionsAsked: false,
  dismissedKeys: [],
};

const withDefaults = perCollection((settings) => ({ ...DEFAULT_SETTINGS, ...settings }));
const listCache = perCollection(() => new Map());

export const activeProfiles = perCollection((profiles) => profiles.filter((row) => !row.deletedAt));

export function settingsOf(state) {
  return withDefaults(state.settings);
}

export function faultsToShow(state) {
  return state.faults.filter(({ key }) => !settingsOf(state).dismissedKeys.includes(key));
}

export function trackIdsOf({ scheduleTracks }, scheduleId) {
  const lists = listCache(scheduleTracks);
  if (!lists.has(scheduleId)) {
    const entries = scheduleTracks.filter((entry) => entry.scheduleId === scheduleId);
    entries.sort((a, b) => a.position - b.position);
    lists.set(
      scheduleId,
      entries.map((entry) => entry.trackId),
    );
  }
  return lists.get(scheduleId);
}

/** A schedule as a list with its place, in the form that rules/place.js takes. */
export function listOf(state, schedule) {
  return { ...schedule, trackIds: trackIdsOf(state, schedule.id) };
}

/** As `listOf`, with the position of the last 5-second save while the schedule is playing. */
export function liveListOf(state, schedule) {
  const list = listOf(state, schedule);
  const place = state.live?.session.scheduleId === schedule.id && state.live.place;
  const current = place && place.order === list.order && place.trackId === trackAt(list, 0);
  return current && place.revision === list.placeRevision
    ? withPosition(list, place.positionMs)
    : list;
}

/** What `rules/shuffle.js` needs to draw a round. */
export function drawFor(state, random) {
  return { random, isMissing: (id) => byId(state.tracks).get(id)?.missing ?? false };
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
