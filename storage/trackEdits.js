import { compareNames, lengthProblem, nameKey, tidyName } from "../rules/names";
import { Refusal } from "../utils/Refusal";
import { byId, patchRow } from "../utils/rows";
import { scheduleTitle } from "./queries";

/** The library is stored in the order in which it is shown, so that no screen has to sort it. */
export function inLibraryOrder(tracks) {
  return [...tracks].sort((a, b) => compareNames(a.displayTitle, b.displayTitle));
}

export function renameTrack({ store }, id, title) {
  const displayTitle = tidyName(title);
  return store.commit(({ tracks }) => {
    const problem = nameKey(title) ? lengthProblem(displayTitle, "title") : "Enter a title.";
    if (problem) throw new Refusal(problem, "title");
    return { tracks: inLibraryOrder(patchRow(tracks, id, { displayTitle })) };
  });
}

/** Why the track cannot be removed, naming the schedules that play it. Null when it can be. */
export function removalProblem(state, trackId) {
  const users = state.scheduleTracks
    .filter((entry) => entry.trackId === trackId)
    .map((entry) => byId(state.schedules).get(entry.scheduleId))
    .filter(Boolean)
    .map((schedule) => `“${scheduleTitle(state, schedule)}”`);
  if (users.length === 0) return null;
  const them = users.length === 1 ? "that schedule" : "those schedules";
  return `This track is used by ${users.join(", ")}. Take it out of ${them} first.`;
}

export async function removeTrack({ store, device }, id) {
  const track = byId(store.get().tracks).get(id);
  await store.commit((state) => {
    const problem = removalProblem(state, id);
    if (problem) throw new Refusal(problem);
    return { tracks: state.tracks.filter((row) => row.id !== id) };
  });
  if (track) await device.files.release(track.uri);
}
