// What the user is told when storage fails. A fault with a `key` concerns one stored value, and
// can be dismissed with the button that `dismissal` names.
import { collectionNamed } from "./collections";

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

const WORDS = {
  unread: {
    lead: "Couldn't read your",
    message:
      "That part shows as empty, and can't be changed for now. The saved copy is kept, and the app keeps trying it.",
    dismissal: "Go on without it",
  },
  damaged: {
    lead: "Couldn't read your",
    message: "The saved copy is damaged, so that part starts empty. The copy is kept.",
    dismissal: "Dismiss",
  },
  badRows: {
    lead: "Couldn't read part of your",
    message: "The rest is as it was. The damaged part is kept aside.",
    dismissal: "Dismiss",
  },
};

/** `failure` is "unread", "damaged" or "badRows", and `name` is the collection's. */
export function valueFault({ key, failure }, name) {
  const { lead, ...words } = WORDS[failure];
  const title = `${lead} ${collectionNamed(name).label}`;
  return { id: `${failure}:${key}`, key, name, failure, title, ...words };
}
