// Short ways to set up and read the fake phone in tests. Times are in Seoul, from Monday 2027-01-04.
import { listNamed, perform } from "./phone/household.mjs";
import { heardOn, phoneFor, resultsOf } from "./phone/scenario.mjs";
import { dateOn, seoul } from "./seoul.mjs";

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

    /** Opens the app, and gives the status on the card of that day's first window. */
    cardOn: (day) =>
      phone.use(({ store, engine, occurrencesOn, cardStatusOf }) => {
        const [occurrence] = occurrencesOn(dateOn(day), store.get().schedules, phone.offsetAt);
        return cardStatusOf(occurrence, store.get(), engine.nowPlaying(), phone.clockTime());
      }),

    /** Opens the app, and gives every outcome as `[day, result, cause, whole seconds heard]`. */
    outcomes: () =>
      phone.use(({ store }) =>
        store
          .get()
          .outcomes.map(({ date, result, cause, heardMs }) => [
            (Date.parse(date) - Date.parse(dateOn(0))) / 86_400_000,
            result,
            cause,
            Math.round(heardMs / 1000),
          ]),
      ),

    /** Opens the app, and gives a schedule's earlier places as `[kind, track, whole seconds]`. */
    earlierPlaces: (name = usual.name) =>
      phone.use(async (app) =>
        app
          .earlierPlacesOf(await listNamed(app, name))
          .map(({ kind, trackId, positionMs }) => [
            kind,
            app.titleOf(app.store.get(), trackId),
            Math.round(positionMs / 1000),
          ]),
      ),

    /** The tracks in the order heard. One that resumes is still one turn. */
    turns: () =>
      heardOn(phone)
        .map(({ track }) => track)
        .filter((track, index, all) => track !== all[index - 1]),
  };
  if (plan !== null) await family.editAt(phone.timeline.now);
  return family;
}
