// A page cannot reopen a picked file, so each is copied into IndexedDB under the track's `uri`.
import { createStore, del, get, set } from "idb-keyval";
import { inspect } from "./inspect";
import { pick } from "./picker";
import { tryLoading } from "./trialLoad";

const NO_AUDIO = "data:,";
const COMPARED_AT_ONCE_BYTES = 16 * 1024 * 1024;

const table = createStore("audio-playback-scheduler-files", "files");
const addresses = new Map();

function forgetAddress(uri) {
  URL.revokeObjectURL(addresses.get(uri));
  addresses.delete(uri);
}

export const files = {
  pick,
  tryLoading,

  async addressOf(uri) {
    if (!addresses.has(uri)) {
      const blob = await get(uri, table);
      if (!blob) return NO_AUDIO;
      addresses.set(uri, URL.createObjectURL(blob));
    }
    return addresses.get(uri);
  },

  async exists(uri) {
    const found = Boolean(await get(uri, table));
    if (!found) forgetAddress(uri);
    return found;
  },

  inspect: (picked) => inspect(picked.file),

  nowhere: (trackId) => `copy:${trackId}-lost`,

  async sameContents(uri, picked) {
    const blobs = [await get(uri, table), picked.file];
    for (let start = 0; start < picked.size; start += COMPARED_AT_ONCE_BYTES) {
      const part = (blob) => blob.slice(start, start + COMPARED_AT_ONCE_BYTES).arrayBuffer();
      if (indexedDB.cmp(...(await Promise.all(blobs.map(part)))) !== 0) return false;
    }
    return true;
  },

  async keep(picked, trackId) {
    const uri = `copy:${trackId}`;
    await set(uri, picked.file, table);
    forgetAddress(uri);
    // Asks the browser not to clear the app's storage when the disk runs low.
    navigator.storage.persist();
    return uri;
  },

  async release(uri) {
    forgetAddress(uri);
    await del(uri, table);
  },
};
