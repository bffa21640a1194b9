// Every read of a day's use fails in turn: once, and then for a long while with every edit tried.
import { familyWith, tracksOf } from "../support/family.mjs";
import { putFile, scheduleNamed, trackIdsOf } from "../support/phone/household.mjs";
import { storedSessions } from "../support/phone/scenario.mjs";
import { brokenRound } from "../support/rounds.mjs";
import { dateOn } from "../support/seoul.mjs";

const SONGS = Object.keys(tracksOf(4, 0, "b"));
const JOON = {
  name: "Songs",
  nickname: "Joon",
  start: "08:00",
  end: "08:01",
  order: "random",
  tracks: SONGS,
};

/** Two children's schedules that have played for a day, with a skip and a holiday to come. */
async function settledFamily() {
  const family = await familyWith({
    tracks: { a1: 3600, ...tracksOf(4, 25, "b") },
    plan: { end: "07:04", tracks: ["a1"], skipHolidays: true },
  });
  await family.editAt("01:00", { ...JOON, skipHolidays: false });
  await family.at("01:00", "addHoliday", { date: dateOn(3) });
  await family.at("01:00", "skipDay", { name: "Songs", date: dateOn(3) });
  await family.until([1, "06:00"]);
  family.phone.keyValue.reads.length = 0;
  return family;
}

async function liveADay(family) {
  await family.at([1, "07:00:40"], "kill");
  await family.at([1, "09:00"], "openApp");
}

function whatWasKept({ phone }) {
  return phone.use(async (app) => {
    const { faults, profiles, tracks, schedules, skipDays, holidays, scheduleTracks, outcomes } =
      app.store.get();
    return { faults, profiles, tracks, schedules, skipDays, holidays, scheduleTracks, outcomes };
  });
}

test("one failed read, whichever it is, changes nothing that is heard, shown or kept", async () => {
  async function dayWith(nth) {
    const family = await settledFamily();
    if (nth) await family.at([1, "06:00"], "failRead", { nth });
    await liveADay(family);
    const reads = family.phone.keyValue.reads.length;
    return { reads, day: [family.results(), [...family.phone.keyValue.values]] };
  }
  const { reads, day } = await dayWith();
  expect(reads).toBeGreaterThan(40);
  for (let nth = 1; nth <= reads; nth += 1) expect((await dayWith(nth)).day).toEqual(day);
});

/** Edits that would destroy something if the app took an unread collection for an empty one. */
function riskyEdits(family, ids) {
  return [
    (app) => app.deleteProfile(app, "nobody"),
    (app) => app.removeTrack(app, ids.book),
    (app) => app.importFiles(app, [putFile(family.phone, "a1", { seconds: 3600 })]),
    (app) => app.saveProfile(app, { nickname: "Mina", colorHex: "#fff" }),
    (app) => app.saveSchedule(app, { ...ids.draft, id: undefined, name: "Again" }),
    (app) => app.saveSchedule(app, ids.draft),
    (app) => app.setScheduleEnabled(app, ids.draft.id, true),
    (app) => app.addManualHoliday(app, dateOn(3)),
    (app) => app.skipDay(app, ids.songs, dateOn(3)),
    (app) => app.markOutcomesSeen(app, []),
    (app) => app.saveSettings(app, { adsConsent: false }),
  ];
}

test("a value that stays unread, whichever it is, loses nothing to any edit", async () => {
  const reference = await settledFamily();
  await liveADay(reference);
  const keys = [...new Set(reference.phone.keyValue.reads)];
  expect(keys.length).toBeGreaterThan(14);

  for (const key of keys) {
    const family = await settledFamily();
    const { phone } = family;
    const before = await whatWasKept(family);
    const ids = await phone.use((app) => ({
      book: trackIdsOf(app, ["a1"])[0],
      songs: scheduleNamed(app, "Songs").id,
      draft: app.draftOf(app.store.get(), scheduleNamed(app, "Story").id),
    }));
    await family.at([1, "07:00:40"], "kill");
    phone.keyValue.failRead = (one) => one === key;
    await family.until([1, "09:00"]);
    for (const edit of riskyEdits(family, ids)) {
      await phone.use((app) => edit(app).catch((error) => expect(error.name).toBe("Refusal")));
    }
    expect([key, phone.wakeSystem.plannedWakes().length > 0]).toEqual([key, true]);

    phone.keyValue.failRead = () => false;
    await family.at([1, "12:00"], "powerOff");
    await family.at([1, "12:01"], "powerOn");
    const after = await whatWasKept(family);
    const timeless = (rows) => rows.map(({ updatedAt, ...row }) => row);
    expect({ key, ...after, schedules: timeless(after.schedules) }).toEqual({
      key,
      ...before,
      schedules: timeless(before.schedules),
      outcomes: expect.arrayContaining(before.outcomes),
    });
    const [, seconds] = await family.soundAt([2, "07:00"]);
    expect([key, seconds >= 255]).toEqual([key, true]);

    await family.until([4, "00:00"]);
    expect(family.results().heard.at(-1).from < `${dateOn(2)}T12`).toBe(true);
    const recordedMs = storedSessions(phone).reduce((sum, { listenedMs }) => sum + listenedMs, 0);
    const soundedMs = phone.heard.reduce((sum, { from, until }) => sum + until - from, 0);
    expect([key, soundedMs - recordedMs <= 5000]).toEqual([key, true]);
    // While its place is unread a list plays on a stand-in, which is no part of its round.
    if (!/^(Place|Rounds):/.test(key)) {
      const turns = family.turns().filter((track) => SONGS.includes(track));
      const distinct = turns.filter((track, index) => track !== turns[index - 1]);
      expect([key, brokenRound(distinct, SONGS)]).toEqual([key, null]);
    }
  }
});
