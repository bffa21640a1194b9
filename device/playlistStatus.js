/** A playlist's status as it is now. An error is not part of it: that comes once, as an event. */
export function readPlaylist(playlist) {
  return playlist.currentStatus;
}
