// Ticked tracks are a Set of ids, whose order is the order in which they will play.
import { bucketsBy } from "../utils/buckets";

/** Ticks `ids` as one run in their own order: where the first of them already is, else at the end. */
export function tickTogether(ticked, ids) {
  if (ids.every((id) => ticked.has(id))) return ticked;
  const run = new Set(ids);
  const before = [...ticked];
  const first = before.findIndex((id) => run.has(id));
  return new Set([...(first < 0 ? before : before.slice(0, first)), ...ids, ...before]);
}

/** Ticks all of `ids`, or unticks them if they all are ticked. */
export function toggleTicks(ticked, ids) {
  if (!ids.every((id) => ticked.has(id))) return tickTogether(ticked, ids);
  const leaving = new Set(ids);
  return new Set([...ticked].filter((id) => !leaving.has(id)));
}

/** Ticks `tracks` group by group. */
export function tickTracks(ticked, tracks) {
  const groups = [...bucketsBy(tracks, (track) => track.groupId ?? track.id).values()];
  return groups.map((members) => members.map(({ id }) => id)).reduce(tickTogether, ticked);
}
