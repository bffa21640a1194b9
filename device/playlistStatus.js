/** A playlist's status as it is now. An error is not part of it: that comes once, as an event. */
export function statusOf(playlist) {
  return playlist.currentStatus;
}
