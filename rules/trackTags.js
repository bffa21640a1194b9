// A track's `tags` are `[albumKey, disc, number]`, since thousands share one stored value.
import { str as checksum } from "crc-32";
import { nameKey } from "./names";

/** The stored form of `{ album, disc, number }`. Numbers mean nothing without their album. */
export function packTags({ album, disc, number } = {}) {
  const key = nameKey(album ?? "");
  return key ? [(checksum(key) >>> 0).toString(36), disc || 1, number || 0] : undefined;
}

/** The key of the album that every track names, or null. */
export function sharedAlbumKey(tracks) {
  const key = tracks[0]?.tags?.[0];
  return key && tracks.every(({ tags }) => tags?.[0] === key) ? key : null;
}

export function slotOf({ tags: [, disc, number] }) {
  return `${disc}:${number}`;
}

/** Whether the tags alone put these tracks in order. */
export function areNumbered(tracks) {
  return Boolean(sharedAlbumKey(tracks)) && new Set(tracks.map(slotOf)).size === tracks.length;
}

export function compareNumbers(a, b) {
  return a.tags[1] - b.tags[1] || a.tags[2] - b.tags[2];
}
