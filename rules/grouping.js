// Which group the files of a pick belong in.
import { bucketsBy } from "../utils/buckets";
import { folderOf } from "./folders";
import { nameGroup } from "./groupNames";
import { inGroupOrder, inLibraryOrder } from "./libraryOrder";
import { nameKey } from "./names";
import { sharedAlbumKey, slotOf } from "./trackTags";

const groupIdOf = (track) => track.groupId;

function continuesAlbum(members, added) {
  if (!sharedAlbumKey([...members, ...added])) return false;
  const taken = new Set(members.map(slotOf));
  return !added.some((track) => taken.has(slotOf(track)));
}

/** A pick that was cut short is made again. One shared jingle does not make two books one. */
function completes(members, added, knownIds) {
  const names = new Set(members.map((track) => track.fileName));
  return (
    members.filter(({ id }) => knownIds.has(id)).length * 2 > members.length &&
    !added.some((track) => names.has(track.fileName) || folderOf(track))
  );
}

/** The added tracks, each with the id of its group. */
function assignGroups(settled, { added, knownIds, groupId }) {
  const groupIdByFolder = new Map(settled.map((track) => [folderOf(track), track.groupId]));
  groupIdByFolder.delete(null);
  const rest = added.filter((track) => !groupIdByFolder.has(folderOf(track)));
  const candidates = [...bucketsBy(settled, groupIdOf).values()];
  const joined =
    candidates.find((members) => completes(members, rest, knownIds)) ??
    candidates.find((members) => continuesAlbum(members, rest));
  return added.map((track) => ({
    ...track,
    groupId: groupIdByFolder.get(folderOf(track)) ?? joined?.[0].groupId ?? groupId,
  }));
}

/** A group that grew is named afresh, since "CD1" may now hold four discs. The user's name stays. */
function renewedGroup(id, membersById, groups, { albums, date }) {
  const members = membersById.get(id);
  const known = groups.find((group) => group.id === id);
  if (known?.renamed) return known;
  const others = groups.filter((group) => group !== known && membersById.get(group.id).length > 1);
  const takenKeys = new Set(others.map((group) => nameKey(group.name)));
  const album = albums.get(sharedAlbumKey(members));
  return { id, ...nameGroup(members, { album, date, takenKeys }) };
}

/**
 * The library with a pick in it. `tracks` already holds the pick's tracks: `addedIds` are new, and
 * `knownIds` were there before. `groupId` is for a new group, `albums` maps album keys to their
 * names, and `date` is today. A long pick is placed again as it grows, so the whole of it decides.
 */
export function placePick({ tracks, groups }, pick) {
  const { addedIds, knownIds, groupId } = pick;
  const others = tracks
    .filter(({ id }) => !addedIds.has(id))
    .map((track) => (track.groupId ? track : { ...track, groupId: track.id }));
  const added = assignGroups(others, {
    added: tracks.filter(({ id }) => addedIds.has(id)),
    knownIds,
    groupId,
  });
  const membersById = bucketsBy([...others, ...added], groupIdOf);

  let placedGroups = groups.filter(({ id }) => membersById.has(id));
  for (const id of new Set(added.map(groupIdOf))) {
    const group = renewedGroup(id, membersById, placedGroups, pick);
    placedGroups = [...placedGroups.filter((other) => other.id !== id), group];
  }
  const isTouched = ({ id }) => addedIds.has(id) || knownIds.has(id);
  const placed = [...membersById.values()].flatMap((members) =>
    members.some(isTouched) ? inGroupOrder(members) : members,
  );
  return { tracks: inLibraryOrder(placed, placedGroups), groups: placedGroups };
}
