// A track is `missing` when its file would not play. If the file was there, it is `unplayable` too.
import { byId } from "../utils/rows";

// A check of a file blocks, so a long search gives way now and then.
const CHECKS_AT_ONCE = 50;

export function isGone(track) {
  return Boolean(track?.missing && !track.unplayable);
}

/** `fieldsById` is a Map. All of it costs one change of the library. */
export function patchTracks(store, fieldsById) {
  if (fieldsById.size === 0) return;
  const patched = (track) =>
    fieldsById.has(track.id) ? { ...track, ...fieldsById.get(track.id) } : track;
  store.stage({ tracks: store.get().tracks.map(patched) });
}

export function markFound(store, trackIds) {
  const found = { missing: false, unplayable: undefined };
  patchTracks(store, new Map(trackIds.map((id) => [id, found])));
}

/** Clears the badge of each track whose file had gone and is back. Resolves to whether any was. */
export async function findGoneFiles({ store, device }, trackIds) {
  const library = byId(store.get().tracks);
  const gone = (trackIds?.map((id) => library.get(id)) ?? store.get().tracks).filter(isGone);
  const found = [];
  for (const [index, { id, uri }] of gone.entries()) {
    if (await device.files.exists(uri)) found.push(id);
    if ((index + 1) % CHECKS_AT_ONCE === 0) {
      await new Promise((resolve) => device.clock.setTimeout(resolve, 0));
    }
  }
  markFound(store, found);
  return found.length > 0;
}

/** For the library's screen: looks for every file that had gone, and stores what it finds. */
export async function refreshMissingBadges(app) {
  if (!(await findGoneFiles(app))) return;
  app.store.events.emit("edit");
  await app.store.settled();
}

export async function fileLoads({ files }, { uri }) {
  return (await files.exists(uri)) && Boolean(await files.tryLoading(await files.addressOf(uri)));
}
