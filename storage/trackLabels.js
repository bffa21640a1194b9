// What a screen calls a track, and which part of that tells it from the others.
import { partingIndexes } from "../rules/titleEnds";
import { perCollection } from "../utils/rows";
import { groupOf, tracksInGroup } from "./groupQueries";
import { titleOf } from "./queries";

const titlePartings = perCollection((tracks) =>
  partingIndexes(tracks.map((track) => track.displayTitle)),
);
const namePartings = perCollection((groups) => partingIndexes(groups.map(({ name }) => name)));

export function groupLabelOf(state, { name }) {
  return { text: name, partsAt: namePartings(state.groups).get(name) };
}

/** `{ title, group }`, each a `{ text, partsAt }` for ui/LongTitle. A lone track has no `group`. */
export function labelsOf(state, trackId) {
  const text = titleOf(state, trackId);
  const group = groupOf(state, trackId);
  const fellows = group ? tracksInGroup(state, group.id) : state.tracks;
  return {
    title: { text, partsAt: titlePartings(fellows).get(text) },
    group: group && groupLabelOf(state, group),
  };
}
