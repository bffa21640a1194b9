import { tidyName } from "./names";

// Android's own providers put a path in a document's id. Others use a number or a token.
const PATH_IN_ADDRESS = [
  /^content:\/\/com\.android\.externalstorage\.documents\/(?:tree\/[^/]+\/)?document\/([^/]+)$/,
  /^content:\/\/com\.android\.providers\.downloads\.documents\/document\/raw%3A([^/]+)$/,
];
const PHONE_STORAGE = /^\/storage\/emulated\/\d+\//;

function decoded(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return "";
  }
}

/** The folder that an address shows, as "primary/Books/Otter", or null. */
export function folderInAddress(uri) {
  const id = PATH_IN_ADDRESS.map((pattern) => pattern.exec(uri)?.[1]).find(Boolean);
  if (!id) return null;
  const path = decoded(id)
    .replace(PHONE_STORAGE, "primary:")
    .replace(/^([^/:]+):/, "$1/");
  return path.split("/").slice(0, -1).join("/").normalize("NFC") || null;
}

/** A copy's address hides the folder that it came from, so its track remembers that. */
export function folderOf(track) {
  return track.folder ?? folderInAddress(track.uri);
}

/** The names on the way to a folder, from the outermost. The storage volume is not one. */
export function folderNames(folder) {
  return (folder ?? "").split("/").slice(1).map(tidyName);
}
