// What a screen calls a track, and which part of that tells it from the others.
import { folderNames, folderOf } from "../rules/folders";
import { partingIndexes } from "../rules/titleEnds";
import { sharedAlbumKey } from "../rules/trackTags";
import { byId, perCollection } from "../utils/rows";
import { groupOf, tracksInGroup } from "./groupQueries";
import { titleOf } from "./queries";

const titlePartings = perCollection((tracks) =>
  partingIndexes(tracks.map((track) => track.displayTitle)),
);
const namePartings = perCollection((groups) => partingIndexes(groups.map(({ name }) => name)));

const folderNameOf = (track) => folderNames(folderOf(track)).at(-1);
const discNameOf = (track) => `Disc ${track.tags[1]}`;

// Each disc of a course has its own "01 Track 1".
const partNamer = perCollection((members) =>
  [folderNameOf, ...(sharedAlbumKey(members) ? [discNameOf] : [])].find(
    (nameOf) => new Set(members.map(nameOf)).size > 1,
  ),
);

export function groupLabelOf(state, { name }) {
  return { text: name, partsAt: namePartings(state.groups).get(name) };
}

/** A long name that the title spells out, and that no other group's resembles, is not said twice. */
function isSaidBy(title, { text, partsAt }) {
  return partsAt === text.length && title.startsWith(text);
}

/**
 * `{ title, group, part }`. The first two are each a `{ text, partsAt }` for ui/LongTitle, and a lone
 * track has no `group`. `part` is the track's folder or disc, in a group that has several.
 */
export function labelsOf(state, trackId) {
  const text = titleOf(state, trackId);
  const group = groupOf(state, trackId);
  const fellows = group ? tracksInGroup(state, group.id) : state.tracks;
  const title = { text, partsAt: titlePartings(fellows).get(text) };
  if (!group) return { title };
  const part = partNamer(fellows)?.(byId(state.tracks).get(trackId));
  const label = groupLabelOf(state, group);
  if (part) return { title, part, group: { ...label, text: `${label.text} · ${part}` } };
  return isSaidBy(text, label) ? { title } : { title, group: label };
}
