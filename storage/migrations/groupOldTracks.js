import { SECOND_MS } from "../../constants/time";
import { dateAt } from "../../rules/calendar";
import { folderOf } from "../../rules/folders";
import { nameGroup } from "../../rules/groupNames";
import { inGroupOrder, inLibraryOrder } from "../../rules/libraryOrder";
import { compareNames, nameKey } from "../../rules/names";
import { bucketsBy } from "../../utils/buckets";

// Longer than a trial load may take.
const PAUSE_BETWEEN_PICKS_MS = 30 * SECOND_MS;

const addedMs = (track) => Date.parse(track.addedAt) || 0;
const fileNameOf = (track) => track.fileName ?? track.displayTitle;

function isUsable(row) {
  return [row?.id, row?.uri, row && fileNameOf(row)].every((field) => typeof field === "string");
}

/** Format 1 added a pick's files in the order of their names, so a step back begins another pick. */
function beginsPick(track, previous) {
  const pauseMs = addedMs(track) - addedMs(previous);
  const stepsBack = compareNames(fileNameOf(track), fileNameOf(previous)) <= 0;
  return pauseMs > PAUSE_BETWEEN_PICKS_MS || (pauseMs > 0 && stepsBack);
}

function splitIntoPicks(tracks) {
  const picks = [];
  const inAddedOrder = [...tracks].sort(
    (a, b) => addedMs(a) - addedMs(b) || compareNames(fileNameOf(a), fileNameOf(b)),
  );
  inAddedOrder.forEach((track, index) => {
    if (index === 0 || beginsPick(track, inAddedOrder[index - 1])) picks.push([]);
    picks.at(-1).push(track);
  });
  return picks;
}

/**
 * Groups format 1's tracks by folder where the address shows it, else by when they were added.
 * Rows too damaged to place are passed on as they are. `offsetAt` is the clock's, for dated names.
 */
export function groupOldTracks(tracks, offsetAt = () => 0) {
  const byFolder = bucketsBy(tracks.filter(isUsable), folderOf);
  const picks = splitIntoPicks(byFolder.get(null) ?? []);
  byFolder.delete(null);

  const groups = [];
  const takenKeys = new Set();
  const grouped = [...byFolder.values(), ...picks].flatMap((members) => {
    const [first] = members;
    const names = nameGroup(members, { date: dateAt(addedMs(first), offsetAt), takenKeys });
    // A group of one shows no name, so it need not keep one from the others.
    if (members.length > 1) takenKeys.add(nameKey(names.name));
    groups.push({ id: first.id, ...names });
    return inGroupOrder(members.map((track) => ({ ...track, groupId: first.id })));
  });
  const damaged = tracks.filter((row) => !isUsable(row));
  return { tracks: [...inLibraryOrder(grouped, groups), ...damaged], groups };
}
