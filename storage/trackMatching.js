// Whether a picked file is one of the library's tracks. One file can have several addresses, and two
// files can share a name and a size, so the contents decide.
import { folderOf } from "../rules/folders";

const hasFingerprintOf = (track, found) =>
  Boolean(track.fingerprint) &&
  track.fingerprint === found.fingerprint &&
  track.sizeBytes === found.sizeBytes;

/** A numbered address outlives a file's name, but on another phone it is another file's. */
function isAtPlaceOf(track, found) {
  if (track.fileName !== found.fileName) {
    return track.uri === found.uri && !track.fingerprint && track.sizeBytes === found.sizeBytes;
  }
  return track.uri === found.uri || (Boolean(found.folder) && folderOf(track) === found.folder);
}

const cannotBeRuledOut = (track, found) =>
  !(track.fingerprint && found.fingerprint) &&
  track.fileName === found.fileName &&
  track.sizeBytes === found.sizeBytes;

/**
 * `found` is what was learned of `file`, and `inPick` has its pick's `names` and `uris`. Resolves to:
 * - `{ same }`: a track that holds these contents at another address;
 * - `{ own }`: the track that came from this very place, whose file may have changed since;
 * - `{ moved }`: a lost track with this file's fingerprint;
 * - `{ perhaps }`: a lost track of this name and size, with no fingerprint to tell by;
 * - `{}` for a new file.
 */
export async function matchInLibrary(files, { file, found }, tracks, inPick) {
  const inPlace = tracks.find((track) => isAtPlaceOf(track, found));
  const identical = tracks.filter(
    (track) =>
      hasFingerprintOf(track, found) &&
      // A track whose own file is also in the pick waits for that.
      (track.fileName === found.fileName || !inPick.names.has(track.fileName)),
  );
  const unproven = tracks.filter((track) => cannotBeRuledOut(track, found));
  const own = identical.find((track) => track === inPlace || track.uri === found.uri);
  if (own || (inPlace && folderOf(inPlace))) return { own: own ?? inPlace };

  const lost = [];
  for (const track of [...identical, ...unproven].filter((one) => one !== inPlace)) {
    if (!(await files.exists(track.uri))) lost.push(track);
    else if (track.fileName !== found.fileName) continue;
    else if (await files.sameContents(track.uri, file)) return { same: track };
    else if (track.missing || inPick.uris.has(track.uri)) lost.push(track);
  }
  const proven = lost.filter((track) => identical.includes(track));
  const moved = proven.find(({ fileName }) => fileName === found.fileName) ?? proven[0];
  if (moved) return { moved };
  if (inPlace) return { own: inPlace };
  return lost.length > 0 ? { perhaps: lost[0] } : {};
}
