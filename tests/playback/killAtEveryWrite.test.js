import { familyWith, tracksOf } from "../support/family.mjs";
import { storedSessions } from "../support/phone/scenario.mjs";
import { brokenRound } from "../support/rounds.mjs";

const ROUND = ["a1", "a2", "a3", "a4"];
const BOOK = {
  name: "Book",
  nickname: "Joon",
  start: "23:59",
  end: "00:01",
  order: "sequential",
  tracks: ["b1"],
};

/** Lives a day, dying at its write number `fatalWrite`, which is stored first if `lands`. */
async function liveADay(fatalWrite, lands) {
  const tracks = { ...tracksOf(4, 11), b1: 400, c1: 15 };
  const family = await familyWith({
    tracks,
    plan: { order: "random", tracks: ROUND, end: "07:01" },
  });
  const { phone } = family;
  let writes = 0;
  phone.keyValue.failWrite = (pairs) => {
    writes += 1;
    if (writes !== fatalWrite) return false;
    if (lands) for (const [key, value] of pairs) phone.keyValue.values.set(key, value);
    phone.kill();
    return true;
  };
  await family.at("07:00:15", "pause");
  await family.at("07:00:20", "play");
  await family.editAt("12:00", BOOK);
  await family.at("13:00", "playNow", {
    nickname: "Mina",
    tracks: ["c1"],
    order: "sequential",
    end: null,
  });
  await family.at([1, "00:00:20"], "stopToday");
  await family.until([1, "01:00"]);
  const writesInDay = writes;
  phone.keyValue.failWrite = () => false;
  return { family, writesInDay };
}

test.each([true, false])(
  "a kill at any write leaves the app consistent (write lands: %s)",
  async (lands) => {
    const { writesInDay } = await liveADay();
    expect(writesInDay).toBeGreaterThan(40);

    for (let write = 1; write <= writesInDay; write += 1) {
      const { family } = await liveADay(write, lands);
      const state = await family.phone.use(({ store }) => store.get());
      expect(state).toMatchObject({ faults: [], openSessions: [] });
      const listed = new Set(state.scheduleTracks.map(({ listId }) => listId));
      expect([...listed].sort()).toEqual(state.schedules.map(({ listId }) => listId).sort());

      expect(await family.soundAt([1, "07:00:01"])).not.toBeNull();
      await family.until([1, "08:00"]);
      const sessions = storedSessions(family.phone);
      const recordedMs = sessions.reduce((sum, { listenedMs }) => sum + listenedMs, 0);
      const soundedMs = family.phone.heard.reduce((sum, { from, until }) => sum + until - from, 0);
      expect(new Set(sessions.map(({ id }) => id)).size).toBe(sessions.length);
      expect(soundedMs - recordedMs).toBeGreaterThanOrEqual(0);
      expect(soundedMs - recordedMs).toBeLessThanOrEqual(5000);

      const turns = family.turns().filter((track) => ROUND.includes(track));
      expect(
        brokenRound(
          turns.filter((track, index) => track !== turns[index - 1]),
          ROUND,
        ),
      ).toBeNull();
    }
  },
);
