// Short ways to set up and read the fake phone in tests. Times are in Seoul, from Monday 2027-01-04.
import { perform } from "./phone/household.mjs";
import { heardOn, phoneFor, resultsOf } from "./phone/scenario.mjs";
import { seoul } from "./seoul.mjs";

export const EVERY_DAY = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

/** Tracks "a1", "a2" and so on, each `seconds` long. */
export function tracksOf(count, seconds, prefix = "a") {
  return Object.fromEntries(
    Array.from({ length: count }, (_, index) => [prefix + (index + 1), seconds]),
  );
}

/** A time on the first day, `[day, time]`, or an instant. */
function instantOf(when) {
  if (typeof when === "number") return when;
  return Array.isArray(when) ? seoul(...when) : seoul(0, when);
}

/** Mina with a daily 07:00-07:20 schedule of all `tracks`, changed by `plan`. The rest sets up the phone. */
export async function familyWith({ tracks = tracksOf(3, 2700), plan, ...settings } = {}) {
  const from = new Date(seoul(0, "00:00")).toISOString();
  const phone = await phoneFor({ from, tracks }, settings);
  const usual = {
    name: "Story",
    nickname: "Mina",
    start: "07:00",
    end: "07:20",
    days: EVERY_DAY,
    tracks: Object.keys(tracks),
    ...plan,
  };

  const family = {
    phone,
    results: () => resultsOf(phone),
    states: () => resultsOf(phone).sessions.map(({ state }) => state),
    notices: () => phone.notices.map(({ text }) => text),
    until: (when) => phone.runUntil(instantOf(when)),

    async at(when, action, fields) {
      await family.until(when);
      return perform(phone, { do: action, ...fields });
    },

    editAt: (when, changes) =>
      family.at(when, "saveSchedule", { schedule: { ...usual, ...changes } }),

    /** Runs to that time, and gives `[track, whole seconds into it]` or null. */
    async soundAt(when) {
      await family.until(when);
      const stretch = phone.heard.at(-1);
      if (!stretch || stretch.until !== null) return null;
      return [
        stretch.track,
        Math.round(stretch.offset + (phone.timeline.now - stretch.from) / 1000),
      ];
    },

    /** The tracks in the order heard. One that resumes is still one turn. */
    turns: () =>
      heardOn(phone)
        .map(({ track }) => track)
        .filter((track, index, all) => track !== all[index - 1]),
  };
  if (plan !== null) await family.editAt(phone.timeline.now);
  return family;
}
