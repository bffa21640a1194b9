// What the user is told when storage fails. A fault with a `key` concerns one stored value.

export const UNAVAILABLE = {
  id: "unavailable",
  title: "Saved data can't be opened",
  message: "The phone's storage did not answer. Nothing was erased. Close and open the app.",
};

export const NEWER_FORMAT = {
  id: "newer",
  title: "Update the app",
  message: "Your data was saved by a newer version of this app. It is untouched: update to use it.",
};

export const UNSAVED = {
  id: "unsaved",
  title: "Progress isn't being saved",
  message: "The phone's storage may be full. Playback goes on. Free some space to keep your place.",
};

export function unreadFault(key, label) {
  return {
    id: `unread:${key}`,
    key,
    title: `Couldn't read your ${label}`,
    message: "That part starts empty. The saved copy is kept, and comes back if it can be read.",
  };
}
