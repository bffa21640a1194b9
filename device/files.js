// A track's `uri` is the picked file's own address, or "copy:<name>" for a copy in the app's
// documents folder, whose full path can change with an app update.
import { Directory, File, Paths } from "expo-file-system";
import { grants } from "./grants";
import { pick } from "./picker";
import { tryLoading } from "./trialLoad";

const COPY = "copy:";

function copiesFolder() {
  return new Directory(Paths.document, "audio");
}

function fileFor(uri) {
  return uri.startsWith(COPY) ? new File(copiesFolder(), uri.slice(COPY.length)) : new File(uri);
}

/** At the cap no grant can be taken, not even one that is held. Then only their count can tell. */
function isGrantedAlready(uri, libraryUris) {
  const addresses = libraryUris.filter((one) => !one.startsWith(COPY));
  return addresses.includes(uri) && grants.count() >= addresses.length;
}

export const files = {
  pick,
  tryLoading,

  /** The address that the speaker opens. */
  addressOf: async (uri) => (uri.startsWith(COPY) ? fileFor(uri).uri : uri),

  async exists(uri) {
    try {
      const file = fileFor(uri);
      // A document that its provider gives no MIME type does not count as a file, but has a size.
      return file.exists || file.size > 0;
    } catch {
      // A provider that was removed, or that took its grant back, throws.
      return false;
    }
  },

  // Required on demand, to keep it off the path from alarm to sound.
  inspect: (picked) => require("./inspect").inspect(new File(picked.uri)),

  /** A `uri` at which there is nothing, for a track whose address has passed to another file. */
  nowhere: (trackId) => `${COPY}${trackId}-lost`,

  async sameContents(uri, picked) {
    const [kept, other] = await Promise.all(
      [uri, picked.uri].map((one) => fileFor(one).digest("MD5")),
    );
    return kept === other;
  },

  /** Makes a picked file outlast a reboot. Resolves to the track's `uri`. */
  async keep(picked, trackId, libraryUris) {
    if (grants.take(picked.uri) || isGrantedAlready(picked.uri, libraryUris)) return picked.uri;
    // iOS tells formats apart by their extensions.
    const uri = COPY + trackId + (picked.name.match(/\.[a-z0-9]{1,5}$/i)?.[0] ?? "");
    copiesFolder().create({ idempotent: true });
    await new File(picked.uri).copy(fileFor(uri), { overwrite: true });
    return uri;
  },

  /** Lets go of a file that left the library. The user's own file is never deleted. */
  async release(uri) {
    if (!uri.startsWith(COPY)) grants.release(uri);
    else if (fileFor(uri).exists) fileFor(uri).delete();
  },
};
