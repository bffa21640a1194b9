import { LIMITS } from "../constants/limits";
import { toIso } from "../rules/calendar";
import { compareNames, tidyName, titleFromFileName } from "../rules/names";
import { Refusal } from "../utils/Refusal";
import { newId, upsertRow } from "../utils/rows";
import { inLibraryOrder } from "./trackEdits";

const TRIAL_LOADS_AT_ONCE = 8;
// Files are stored in batches, so that a long import that is cut short keeps most of its work.
const FILES_PER_SAVE = 96;
const HEADER_ONLY_BYTES = 1024;

function chunks(items, size) {
  const count = Math.ceil(items.length / size);
  return Array.from({ length: count }, (_, index) => items.slice(index * size, (index + 1) * size));
}

/** Loads the file to learn its duration, or why it cannot be added. */
async function examine(files, file) {
  if (file.size === 0) return { file, problem: "it is empty" };
  const loaded = await files.tryLoading(file.uri);
  if (!loaded) return { file, problem: "it isn't audio that this device can play" };
  if (loaded.durationMs === 0 && file.size < HEADER_ONLY_BYTES) {
    return { file, problem: "it has no sound in it" };
  }
  return { file, durationMs: loaded.durationMs };
}

/**
 * Looks for the picked file in the library. One file can have several addresses, and two files can
 * share a name and size, so the contents decide. `lost` is a likely match that no longer opens.
 */
async function findInLibrary(files, file, tracks) {
  const alike = tracks.filter(
    (track) =>
      track.uri === file.uri ||
      (track.sizeBytes === file.size && track.fileName === tidyName(file.name)),
  );
  let lost;
  for (const track of alike) {
    const sameAddress = track.uri === file.uri;
    if ((sameAddress && track.missing) || !(await files.exists(track.uri))) lost = track;
    else if (sameAddress || (await files.sameContents(track.uri, file))) return { same: track };
  }
  return { lost };
}

async function admit({ device }, { file, durationMs }, tracks) {
  const { same, lost } = await findInLibrary(device.files, file, tracks);
  if (same) return null;
  if (!lost && tracks.length >= LIMITS.tracks) {
    throw new Refusal(`the library holds at most ${LIMITS.tracks} tracks`);
  }
  const id = lost?.id ?? newId(device.random);
  return {
    id,
    displayTitle: titleFromFileName(file.name),
    addedAt: toIso(device.clock.now()),
    ...lost,
    uri: await device.files.keep(file, id),
    durationMs,
    mimeType: file.mimeType ?? "",
    missing: false,
    fileName: tidyName(file.name),
    sizeBytes: file.size ?? null,
  };
}

async function saveBatch({ store, device }, admitted) {
  const before = store.get().tracks;
  try {
    await store.commit(({ tracks }) => ({
      tracks: inLibraryOrder(admitted.reduce(upsertRow, tracks)),
    }));
  } finally {
    // After a failed save these are the new files; after a good one, addresses that were replaced.
    const inUse = new Set(store.get().tracks.map((track) => track.uri));
    const unused = [...before, ...admitted].filter((track) => !inUse.has(track.uri));
    await Promise.all(unused.map((track) => device.files.release(track.uri)));
  }
}

/**
 * Adds picked files to the library. Resolves to `{ addedIds, duplicates, failures }`, where each
 * failure is `{ name, problem }`. After `signal` aborts, what was done so far is kept.
 */
export async function importFiles(app, picked, { onProgress, signal } = {}) {
  const { files } = app.device;
  const report = { addedIds: [], duplicates: 0, failures: [] };
  const sorted = [...picked].sort((a, b) => compareNames(a.name, b.name));
  let done = 0;

  for (const batch of chunks(sorted, FILES_PER_SAVE)) {
    const admitted = [];
    let tracks = app.store.get().tracks;
    for (const group of chunks(batch, TRIAL_LOADS_AT_ONCE)) {
      if (signal?.aborted) break;
      for (const examined of await Promise.all(group.map((file) => examine(files, file)))) {
        try {
          if (examined.problem) throw new Refusal(examined.problem);
          const track = await admit(app, examined, tracks);
          if (track) {
            admitted.push(track);
            tracks = upsertRow(tracks, track);
          } else report.duplicates += 1;
        } catch (error) {
          report.failures.push({ name: examined.file.name, problem: error.message });
        }
      }
      done += group.length;
      onProgress?.(done, sorted.length);
    }
    if (admitted.length > 0) await saveBatch(app, admitted);
    report.addedIds.push(...admitted.map((track) => track.id));
  }
  return report;
}
