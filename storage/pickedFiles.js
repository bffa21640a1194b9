import { folderInAddress } from "../rules/folders";
import { tidyName } from "../rules/names";
import { packTags } from "../rules/trackTags";

const HEADER_ONLY_BYTES = 1024;

/**
 * Loads a picked file and reads its tags. Resolves to `{ file, problem }`, or to
 * `{ file, album, found }`, where `found` has the fields that a track takes from its file.
 */
export async function examine(files, file) {
  if (file.size === 0) return { file, problem: "it is empty" };
  const [loaded, { fingerprint, ...tags }] = await Promise.all([
    // A player that cannot even be made for a file costs that file alone.
    files.tryLoading(file.uri).catch(() => null),
    files.inspect(file),
  ]);
  if (!loaded) return { file, problem: "it isn't audio that this device can play" };
  if (loaded.durationMs === 0 && file.size < HEADER_ONLY_BYTES) {
    return { file, problem: "it has no sound in it" };
  }
  const found = {
    uri: file.uri,
    folder: folderInAddress(file.uri),
    fileName: tidyName(file.name),
    sizeBytes: file.size ?? null,
    mimeType: file.mimeType ?? "",
    durationMs: loaded.durationMs,
    fingerprint,
    tags: packTags(tags),
  };
  return { file, album: tags.album, found };
}

/** A track's fields for a file that is kept at `uri`. Only a copy has to remember its folder. */
export function fieldsFrom({ folder, ...found }, uri) {
  return { ...found, uri, folder: (uri !== found.uri && folder) || undefined, missing: false };
}
