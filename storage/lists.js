// A list (see rules/place.js) as it is stored: its tracks as ScheduleTrack rows, its order on the
// schedules that name it, and its place in three records, by how often each part changes.
import { START_OF_LIST } from "../rules/place";
import { countTurns } from "../rules/shuffle";
import { byId, perCollection } from "../utils/rows";
import { recordsOfList } from "./collections";
import { isGone } from "./missingFiles";

const trackIdsByList = perCollection(() => new Map());

export function loadLists(store, ...listIds) {
  return store.load(...listIds.filter(Boolean).flatMap(recordsOfList));
}

export function trackIdsInList({ scheduleTracks }, listId) {
  const lists = trackIdsByList(scheduleTracks);
  if (!lists.has(listId)) {
    const entries = scheduleTracks.filter((entry) => entry.listId === listId);
    entries.sort((a, b) => a.position - b.position);
    lists.set(
      listId,
      entries.map((entry) => entry.trackId),
    );
  }
  return lists.get(listId);
}

const PLAIN_FIELDS = Object.keys(START_OF_LIST).filter(
  (name) => name !== "shuffle" && name !== "earlier",
);

/** The fields that a list and its small record have in common. */
function placeFields(source) {
  const fields = {};
  for (const name of PLAIN_FIELDS) fields[name] = source[name];
  return fields;
}

/** The index is out of step with the track only if a row of the list was lost. */
function sequentialPlace({ lastTrackIndex, trackId, positionMs }, trackIds) {
  const index =
    !trackId || trackIds[lastTrackIndex] === trackId ? lastTrackIndex : trackIds.indexOf(trackId);
  if (trackIds[index]) return { lastTrackIndex: index, positionMs };
  return { lastTrackIndex: trackIds[lastTrackIndex] ? lastTrackIndex : 0, positionMs: 0 };
}

/** A schedule's list, once `loadLists` has brought it in. `fallbackIds` stand in for lost rows. */
export function listOf(state, { listId, order }, fallbackIds = []) {
  const [place, drawn, earlier] = recordsOfList(listId).map((name) => state[name]);
  const listed = trackIdsInList(state, listId);
  const trackIds = listed.length > 0 ? listed : fallbackIds;
  const { shuffle } = place ?? START_OF_LIST;
  const hasRounds =
    trackIds.length > 0 && shuffle && drawn && shuffle.reached < countTurns(drawn.rounds);
  return {
    ...placeFields(place ?? START_OF_LIST),
    ...sequentialPlace(place ?? START_OF_LIST, trackIds),
    shuffle: hasRounds ? { ...shuffle, ...drawn } : null,
    earlier: earlier ?? START_OF_LIST.earlier,
    trackIds,
    order,
  };
}

/** The changes that store the place of `list`: the small record, and the others if they differ. */
export function placeChanges(state, listId, list) {
  const { trackIds, lastTrackIndex, shuffle, earlier } = list;
  const [placeName, roundsName, earlierName] = recordsOfList(listId);
  const { rounds, firstRound, ...turn } = shuffle ?? {};
  const trackId = trackIds[lastTrackIndex];
  const changes = { [placeName]: { ...placeFields(list), trackId, shuffle: shuffle && turn } };
  if (rounds !== state[roundsName]?.rounds)
    changes[roundsName] = rounds ? { firstRound, rounds } : null;
  if (earlier !== (state[earlierName] ?? START_OF_LIST.earlier)) changes[earlierName] = earlier;
  return changes;
}

/** The changes that forget lists which no schedule names any longer. */
export function withoutLists(state, listIds) {
  const names = listIds.flatMap(recordsOfList).filter((name) => state[name]);
  return {
    scheduleTracks: state.scheduleTracks.filter(({ listId }) => !listIds.includes(listId)),
    ...Object.fromEntries(names.map((name) => [name, null])),
  };
}

export function durationOf(state, trackId) {
  return byId(state.tracks).get(trackId)?.durationMs ?? 0;
}

/** What `movePlace` needs besides the list and the move. */
export function moveContext(state, now, random) {
  // A file that was there but would not play is tried again, and so keeps its distance in a round.
  return {
    now,
    draw: { random, isMissing: (id) => isGone(byId(state.tracks).get(id)) },
    durationOf: (id) => durationOf(state, id),
  };
}
