import { lengthProblem, nameKey, tidyName } from "../rules/names";
import { formatTimeRange } from "../utils/format";
import { Refusal } from "../utils/Refusal";
import { patchRow } from "../utils/rows";
import { releaseUnused } from "./fileRelease";
import { tracksInGroup } from "./groupQueries";
import { nicknameOf, scheduleTitle, trackIdsOf } from "./queries";

function refuseIfUnfit(text, noun) {
  const problem = nameKey(text) ? lengthProblem(tidyName(text), noun) : `Enter a ${noun}.`;
  if (problem) throw new Refusal(problem, noun);
}

export function renameTrack({ store }, id, title) {
  return store.commit(({ tracks }) => {
    refuseIfUnfit(title, "title");
    return { tracks: patchRow(tracks, id, { displayTitle: tidyName(title) }) };
  });
}

export function renameGroup({ store }, id, name) {
  return store.commit((state) => {
    refuseIfUnfit(name, "name");
    const isShown = (group) => group.id !== id && tracksInGroup(state, group.id).length > 1;
    const twin = state.groups.find((one) => isShown(one) && nameKey(one.name) === nameKey(name));
    if (twin) throw new Refusal(`Another group is called “${twin.name}”.`, "name");
    // The first name goes on deciding where the group is listed.
    const renamed = (group) => ({
      ...group,
      name: tidyName(name),
      sortName: group.sortName ?? group.name,
      renamed: true,
    });
    return { groups: state.groups.map((group) => (group.id === id ? renamed(group) : group)) };
  });
}

/** Why one track, or a group's tracks, cannot be removed, naming the schedules. Null if they can. */
export function removalProblem(state, trackIds, uses24Hours) {
  const leaving = new Set(trackIds);
  const users = state.schedules
    .filter((schedule) => trackIdsOf(state, schedule.id).some((id) => leaving.has(id)))
    .map((schedule) => {
      const time = formatTimeRange(schedule, uses24Hours);
      return `“${scheduleTitle(state, schedule)}” (${nicknameOf(state, schedule.profileId)}, ${time})`;
    });
  if (users.length === 0) return null;
  const what = trackIds.length === 1 ? "track" : "group";
  const them = users.length === 1 ? "that schedule" : "those schedules";
  return `This ${what} is used by ${users.join(", ")}. Take it out of ${them} first.`;
}

async function removeTracks(app, isLeaving) {
  const { store, device } = app;
  let uris;
  await store.commit((state) => {
    // Lists that could not be read may use these tracks.
    store.refuseIfUnread("schedules", "scheduleTracks");
    const leaving = state.tracks.filter(isLeaving);
    const ids = leaving.map(({ id }) => id);
    const problem = removalProblem(state, ids, device.clock.uses24Hours());
    if (problem) throw new Refusal(problem);
    uris = leaving.map(({ uri }) => uri);
    const tracks = state.tracks.filter((track) => !isLeaving(track));
    const groups = state.groups.filter(({ id }) => tracksInGroup({ tracks }, id).length > 0);
    return { tracks, ...(groups.length < state.groups.length && { groups }) };
  });
  await releaseUnused(app, uris);
}

export function removeTrack(app, id) {
  return removeTracks(app, (track) => track.id === id);
}

export function removeGroup(app, id) {
  return removeTracks(app, (track) => track.groupId === id);
}
