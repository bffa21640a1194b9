import { LIMITS } from "../constants/limits";
import { dateAt, toIso } from "../rules/calendar";
import { placePick } from "../rules/grouping";
import { titleFromFileName } from "../rules/names";
import { Refusal } from "../utils/Refusal";
import { newId } from "../utils/rows";
import { releaseUnused } from "./fileRelease";
import { fieldsFrom } from "./pickedFiles";

// What playback concluded about the file before it was mended.
const FORGOTTEN = { unplayable: undefined, playerMs: undefined };

function withoutUndefined(row) {
  return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== undefined));
}

/** The changes that one pick makes to the library, held until `save`. */
export function createImportBatch(app) {
  const { store, device } = app;
  const pick = {
    groupId: newId(device.random),
    date: dateAt(device.clock.now(), device.clock.offsetAt),
    addedIds: new Set(),
    knownIds: new Set(),
    albums: new Map(),
  };
  let added = [];
  let patches = new Map();
  let touchedUris = [];

  // Patches, not rows, so that a rename or a removal made meanwhile stands.
  function applyTo(tracks) {
    return [...tracks, ...added].map((track) =>
      patches.has(track.id) ? withoutUndefined({ ...track, ...patches.get(track.id) }) : track,
    );
  }

  const tracks = () => applyTo(store.get().tracks);

  function patch(id, fields) {
    patches.set(id, { ...patches.get(id), ...fields });
  }

  async function keep({ file, found, album }, id) {
    const library = tracks();
    const uri = await device.files.keep(
      file,
      id,
      library.map((track) => track.uri),
    );
    // On another phone, a numbered address can belong to another file.
    const displaced = library.find((track) => track.uri === uri && track.id !== id);
    if (displaced) patch(displaced.id, { uri: device.files.nowhere(displaced.id), missing: true });
    if (found.tags) pick.albums.set(found.tags[0], album);
    touchedUris.push(uri);
    return fieldsFrom(found, uri);
  }

  return {
    pick,
    /** The library as it will be. */
    tracks,

    async add(examined) {
      if (store.get().tracks.length + added.length >= LIMITS.tracks) {
        throw new Refusal(`the library holds at most ${LIMITS.tracks} tracks`);
      }
      const id = newId(device.random);
      const displayTitle = titleFromFileName(examined.file.name);
      const addedAt = toIso(device.clock.now());
      added.push(withoutUndefined({ id, displayTitle, addedAt, ...(await keep(examined, id)) }));
      pick.addedIds.add(id);
    },

    /** Points a track at the picked file. What playback learned of an unchanged file still holds. */
    async mend(track, examined, isUnchanged) {
      const { durationMs, ...fields } = await keep(examined, track.id);
      patch(track.id, isUnchanged ? fields : { ...fields, durationMs, ...FORGOTTEN });
      touchedUris.push(track.uri);
      pick.knownIds.add(track.id);
    },

    /** For a track whose own file is as good as the picked one. An old track gains a fingerprint. */
    confirm(track, { found: { fingerprint, tags } }) {
      patch(track.id, { missing: false, ...(fingerprint && { fingerprint, tags }) });
      if (track.missing || track.unplayable) patch(track.id, FORGOTTEN);
      pick.knownIds.add(track.id);
    },

    async save() {
      if (added.length + patches.size === 0) return;
      try {
        await store.commit((state) => {
          const addedIds = new Set(added.map(({ id }) => id));
          const stored = state.tracks.filter(({ id }) => !addedIds.has(id));
          return placePick({ tracks: applyTo(stored), groups: state.groups }, pick);
        });
      } finally {
        // After a failed save these are the new files; after a good one, addresses that were replaced.
        await releaseUnused(app, touchedUris);
        [added, patches, touchedUris] = [[], new Map(), []];
      }
    },
  };
}
