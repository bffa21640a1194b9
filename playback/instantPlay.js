// "Play now" and "Continue now": what they check before they take the speaker.
import { MINUTE_MS } from "../constants/time";
import { nextInstantAt } from "../rules/calendar";
import { windowMinutes } from "../rules/occurrences";
import { loadLists } from "../storage/lists";
import { fileLoads, patchTracks } from "../storage/missingFiles";
import { trackIdsOf } from "../storage/queries";
import { Refusal } from "../utils/Refusal";
import { byId } from "../utils/rows";
import { filesNotFoundNotice } from "./notices";
import { newSessionRow } from "./session";
import { fileSession } from "./sessionFiling";

/** `run(action)` does `action(now)` in its turn, once what is due has been reviewed. */
export function createInstantPlay(app, speakerOwner, run) {
  const { store, device } = app;
  const { clock } = device;

  async function anyLoads(tracks) {
    for (const track of tracks) if (await fileLoads(device, track)) return true;
    return false;
  }

  /** What is playing is not stopped for something that cannot play. */
  async function refuseIfNothingLoads(profileId, trackIds) {
    const tracks = trackIds.flatMap((id) => byId(store.get().tracks).get(id) ?? []);
    if (!speakerOwner.current() || (await anyLoads(tracks))) return;
    const badges = new Map();
    for (const { id, uri } of tracks) {
      badges.set(id, { missing: true, unplayable: (await device.files.exists(uri)) || undefined });
    }
    patchTracks(store, badges);
    fileSession(app, newSessionRow(device, { profileId }), "failed");
    const notice = filesNotFoundNotice(store.get(), profileId);
    await app.notify(notice);
    throw new Refusal(`${notice.title}. ${notice.body}`, "trackIds");
  }

  const endAt = (endMinute, now) => nextInstantAt(endMinute, now, clock.offsetAt);

  return {
    /** From the top. `endMinute` is a wall-clock time, or null to play the list once. */
    async playNow({ profileId, trackIds, order, endMinute }) {
      if (!profileId) throw new Refusal("Choose a nickname.", "profileId");
      if (trackIds.length === 0) throw new Refusal("Choose something to play.", "trackIds");
      await refuseIfNothingLoads(profileId, trackIds);
      await run((now) =>
        speakerOwner.startInstant({
          profileId,
          list: { trackIds: [...new Set(trackIds)], order },
          endsAt: endMinute === null ? null : endAt(endMinute, now),
        }),
      );
    },

    /** From a schedule's place, which it moves. With no `endMinute`, for the window's usual length. */
    async continueNow({ scheduleId, endMinute = null }) {
      const scheduleNow = () => byId(store.get().schedules).get(scheduleId);
      store.refuseIfUnread("tracks", "schedules", "scheduleTracks");
      if (!scheduleNow()) throw new Refusal("That schedule no longer exists.");
      await loadLists(store, scheduleNow().listId);
      await refuseIfNothingLoads(scheduleNow().profileId, trackIdsOf(store.get(), scheduleId));
      await run((now) => {
        const from = scheduleNow();
        const endsAt =
          endMinute === null ? now + windowMinutes(from) * MINUTE_MS : endAt(endMinute, now);
        speakerOwner.continueFrom(from, endsAt);
      });
    },
  };
}
