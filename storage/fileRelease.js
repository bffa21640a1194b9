/** Lets go of those of `uris` that no track uses. An unread library may be using any of them. */
export async function releaseUnused({ store, device }, uris) {
  try {
    store.refuseIfUnread("tracks");
  } catch {
    return;
  }
  const inUse = new Set(store.get().tracks.map((track) => track.uri));
  const unused = [...new Set(uris)].filter((uri) => !inUse.has(uri));
  await Promise.all(unused.map((uri) => device.files.release(uri)));
}
