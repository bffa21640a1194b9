// Read-only views of the library's groups.
import { bucketsBy } from "../utils/buckets";
import { byId, perCollection } from "../utils/rows";

const membersByGroup = perCollection((tracks) => bucketsBy(tracks, (track) => track.groupId));

/** A group's tracks, in its order. */
export function tracksInGroup({ tracks }, groupId) {
  return membersByGroup(tracks).get(groupId) ?? [];
}

/** The group that a track is shown in. Null for a group of one, or one whose row is absent. */
export function groupOf(state, trackId) {
  const group = byId(state.groups).get(byId(state.tracks).get(trackId)?.groupId);
  return group && tracksInGroup(state, group.id).length > 1 ? group : null;
}

export function groupNameOf(state, trackId) {
  return groupOf(state, trackId)?.name ?? null;
}

/** The library as it is listed: `{ id, group, tracks }`, where a lone track has no `group`. */
export function libraryEntries(state) {
  const entries = new Map();
  for (const track of state.tracks) {
    if (entries.has(`group:${track.groupId}`)) continue;
    const group = groupOf(state, track.id);
    const id = group ? `group:${group.id}` : track.id;
    entries.set(id, { id, group, tracks: group ? tracksInGroup(state, group.id) : [track] });
  }
  return [...entries.values()];
}
