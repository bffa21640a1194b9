// The order of files in a group, and of groups in the library. Titles play no part in either,
// so renaming moves nothing.
import { bucketsBy } from "../utils/buckets";
import { byId } from "../utils/rows";
import { folderOf } from "./folders";
import { compareNames, titleFromFileName } from "./names";
import { areNumbered, compareNumbers } from "./trackTags";

/** The file's name with no extension, which would put "Intro 2.mp3" before "Intro.mp3". */
export function bareNameOf(track) {
  return titleFromFileName(track.fileName ?? track.displayTitle);
}

function sortedByName(items, nameOf) {
  return items
    .map((item) => [nameOf(item), item])
    .sort(([a], [b]) => compareNames(a, b))
    .map(([, item]) => item);
}

function inFolderOrder(tracks) {
  return areNumbered(tracks) ? [...tracks].sort(compareNumbers) : sortedByName(tracks, bareNameOf);
}

/** One group's tracks in their order, each with its `position`. */
export function inGroupOrder(tracks) {
  const folders = [...bucketsBy(tracks, folderOf).values()].map(inFolderOrder);
  // Folders called "Disc One" to "Disc Four" are only in order by their tags.
  const ordered = areNumbered(tracks)
    ? folders.sort(([a], [b]) => compareNumbers(a, b))
    : sortedByName(folders, ([first]) => folderOf(first) ?? "");
  return ordered.flat().map((track, position) => ({ ...track, position }));
}

/** The library is stored in the order in which it is shown, so that no screen has to sort it. */
export function inLibraryOrder(tracks, groups) {
  function sortNameOf(members) {
    const group = members.length > 1 && byId(groups).get(members[0].groupId);
    return group ? (group.sortName ?? group.name) : bareNameOf(members[0]);
  }
  const buckets = [...bucketsBy(tracks, (track) => track.groupId ?? track.id).values()];
  for (const members of buckets) members.sort((a, b) => a.position - b.position);
  return sortedByName(buckets, sortNameOf).flat();
}
