import { familyWith, tracksOf } from "../support/family.mjs";
import { putFile, trackIdsOf } from "../support/phone/household.mjs";
import { storedValue } from "../support/phone/scenario.mjs";
import { brokenRound, smallestGap } from "../support/rounds.mjs";

const SHORT = { end: "07:02" };
const a1 = { track: "a1" };

const durationsOn = ({ phone }) => storedValue(phone, "Track").map(({ durationMs }) => durationMs);

async function forEachTrack(family, when, action, count) {
  for (const track of Object.keys(tracksOf(count, 0))) await family.at(when, action, { track });
}

describe("a half-heard track", () => {
  test("whose file is away for a few seconds is waited for", async () => {
    const family = await familyWith({ plan: SHORT });
    await family.at([1, "06:59"], "deleteFile", a1);
    await family.at([1, "07:00:11.500"], "restoreFile", a1);
    expect([await family.soundAt([1, "07:00:13"]), family.results().missing]).toEqual([
      ["a1", 111],
      [],
    ]);
  });

  test("that is once too slow to load is loaded again", async () => {
    const family = await familyWith({ plan: SHORT });
    await family.until([1, "06:59"]);
    family.phone.loadingMs = 600_000;
    await family.until([1, "07:00:10"]);
    family.phone.loadingMs = 0;
    expect(await family.soundAt([1, "07:00:21"])).toEqual(["a1", 111]);
  });

  test.each([
    [
      2,
      ["a1", 110],
      [
        ["a2", 105],
        ["a1", 120],
      ],
    ],
    [3, ["a2", 95], [["a1", 120]]],
  ])(
    "that is gone until day %i is tried first by one more session, and both places are kept",
    async (backOn, expected, jumps) => {
      const family = await familyWith({ plan: SHORT });
      await family.at("12:00", "deleteFile", a1);
      expect(await family.soundAt([1, "07:00:16"])).toEqual(["a2", 1]);
      if (backOn === 2) await family.at([2, "01:00"], "restoreFile", a1);
      expect(await family.soundAt([2, "07:00"])).toEqual(expected);
      const earlier = await family.earlierPlaces();
      expect(earlier.filter(([kind]) => kind === "jump").map(([, ...spot]) => spot)).toEqual(jumps);
      await family.at([3, "01:00"], "restoreFile", a1);
      expect((await family.soundAt([3, "07:00"]))[0]).toBe(expected[0]);
    },
  );

  test("goes on from its position when the list comes round to it again", async () => {
    const family = await familyWith({ tracks: { a1: 2700, a2: 60 }, plan: SHORT });
    await family.at("12:00", "deleteFile", a1);
    await family.at([1, "07:00:20"], "restoreFile", a1);
    expect(await family.soundAt([1, "07:01:16"])).toEqual(["a1", 111]);
  });

  test("that cannot be resumed is named in a notice, and the list moves on", async () => {
    const family = await familyWith({ plan: SHORT });
    putFile(family.phone, "a1", { seconds: 2700, seeksToTop: true });
    expect(await family.soundAt([1, "07:00:01"])).toEqual(["a2", 1]);
    expect(family.notices()).toEqual([expect.stringMatching(/could not be resumed.*“a1”/)]);
  });
});

describe("a file that is damaged", () => {
  test("at one spot goes on 30 seconds later", async () => {
    const family = await familyWith();
    putFile(family.phone, "a1", { seconds: 2700, breaksAt: 60, mendsAt: 61 });
    expect([await family.soundAt("07:01:01"), family.notices()]).toEqual([["a1", 91], []]);
  });

  test("from there on has ended, and is named once", async () => {
    const family = await familyWith({ tracks: tracksOf(2, 60), plan: { end: "07:05" } });
    putFile(family.phone, "a1", { seconds: 60, breaksAt: 20 });
    expect(await family.soundAt("07:00:21")).toEqual(["a2", 1]);
    await family.until("08:00");
    expect(family.notices()).toEqual([expect.stringMatching(/damaged.*“a1”/)]);
  });

  test("so that it stalls is got past within a minute", async () => {
    const family = await familyWith();
    putFile(family.phone, "a1", { seconds: 2700, stallsAt: 60 });
    expect(await family.soundAt("07:01:50")).toEqual(["a1", 100]);
  });
});

describe("a stored duration", () => {
  test("is corrected when the player knows better", async () => {
    const family = await familyWith({ tracks: { a1: 60 }, plan: SHORT });
    await family.at("01:00", "replaceFile", { ...a1, seconds: 900 });
    expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 110]);
    expect(durationsOn(family)).toEqual([900_000]);
  });

  test("is corrected for good when a track runs out before the player's estimate", async () => {
    const family = await familyWith({ tracks: { a1: 11_000, a2: 30 }, plan: SHORT });
    putFile(family.phone, "a1", { seconds: 60, estimate: 11_000 });
    await family.until("08:00");
    expect(durationsOn(family)).toEqual([60_000, 30_000]);
    expect(await family.earlierPlaces()).toEqual([["start", "a1", 0]]);
  });

  test("is corrected when the last track of a list that plays once runs out", async () => {
    const family = await familyWith({ tracks: { a1: 11_000 }, plan: null });
    putFile(family.phone, "a1", { seconds: 60, estimate: 11_000 });
    await family.at("01:00", "playNow", {
      nickname: "Mina",
      tracks: ["a1"],
      order: "sequential",
      end: null,
    });
    await family.until("02:00");
    expect(durationsOn(family)).toEqual([60_000]);
  });

  test("ends nothing when the player's estimate is too short", async () => {
    const family = await familyWith({ tracks: { a1: 60, a2: 30 }, plan: SHORT });
    putFile(family.phone, "a1", { seconds: 900, estimate: 60 });
    await family.until("08:00");
    expect((await family.earlierPlaces()).length).toBe(1);
    expect(await family.soundAt([1, "07:00:01"])).toEqual(["a1", 111]);
  });
});

test("a file that has become shorter than its place counts as finished", async () => {
  const family = await familyWith({ plan: SHORT });
  await family.at("12:00", "replaceFile", { ...a1, seconds: 50 });
  expect([await family.soundAt([1, "07:00:01"]), family.notices()]).toEqual([["a2", 1], []]);
});

describe("a window whose files have all gone", () => {
  test.each([
    ["07:00:05", "07:00:30"],
    ["07:04:40", "07:05:00"],
    ["07:05:10", "07:10:00"],
  ])("and are back at %s plays at %s, after one notice", async (backAt, playsAt) => {
    const family = await familyWith();
    await forEachTrack(family, "01:00", "deleteFile", 3);
    await forEachTrack(family, backAt, "restoreFile", 3);
    expect(await family.soundAt(playsAt)).toEqual(["a1", 0]);
    await family.until("08:00");
    expect([family.states(), family.notices().length, family.results().missing]).toEqual([
      ["failed", "ended"],
      1,
      [],
    ]);
  });

  test("goes on looking after a kill, and at once on Play", async () => {
    const family = await familyWith();
    await forEachTrack(family, "01:00", "deleteFile", 3);
    await family.at("07:06", "kill");
    await family.until("07:09");
    expect([family.phone.serviceIsRunning(), await family.cardOn(0)]).toEqual([true, "failed"]);
    await forEachTrack(family, "07:09", "restoreFile", 3);
    await family.at("07:09", "play");
    expect([await family.soundAt("07:09:01"), family.notices().length]).toEqual([["a1", 1], 1]);
  });

  test("looks at once when the app is opened, in a new process too", async () => {
    const family = await familyWith();
    await forEachTrack(family, "01:00", "deleteFile", 3);
    await forEachTrack(family, "07:00:05", "restoreFile", 3);
    await family.at("07:00:05", "kill");
    await family.at("07:00:10", "openApp");
    expect(await family.soundAt("07:00:11")).toEqual(["a1", 1]);
  });

  test("while it was paused plays once Play is pressed and they are back", async () => {
    const family = await familyWith();
    await family.at("07:00:10", "pause");
    await forEachTrack(family, "07:01", "deleteFile", 3);
    for (const action of ["kill", "openApp", "play"]) await family.at("07:01", action);
    await forEachTrack(family, "07:01:10", "restoreFile", 3);
    expect(await family.soundAt("07:01:31")).not.toBeNull();
  });

  test("looks at once when its skip is undone", async () => {
    const family = await familyWith();
    const today = { name: "Story", date: "2027-01-04" };
    await forEachTrack(family, "01:00", "deleteFile", 3);
    await family.at("07:00:02", "skipDay", today);
    await forEachTrack(family, "07:00:05", "restoreFile", 3);
    await family.at("07:00:10", "undoSkip", today);
    expect(await family.soundAt("07:00:11")).toEqual(["a1", 1]);
  });

  test("plays when files that would not load are mended", async () => {
    const family = await familyWith({ tracks: tracksOf(1, 600) });
    await family.at("01:00", "replaceFile", { ...a1, seconds: 0 });
    await family.at("07:00:40", "replaceFile", { ...a1, seconds: 600 });
    expect(await family.soundAt("07:01:01")).toEqual(["a1", 1]);
  });

  test("clears five hundred badges with one write of the library", async () => {
    const family = await familyWith({ tracks: tracksOf(500, 5), plan: SHORT });
    await forEachTrack(family, "01:00", "deleteFile", 500);
    await forEachTrack(family, "12:00", "restoreFile", 500);
    let writes = 0;
    family.phone.keyValue.failWrite = (pairs) => void (writes += new Map(pairs).has("Track"));
    await family.until([1, "08:00"]);
    expect([writes, family.results().missing]).toEqual([1, []]);
  });
});

test("files that come back while the list is being searched do not leave the place far down it", async () => {
  const family = await familyWith({ tracks: tracksOf(300, 600) });
  await forEachTrack(family, "01:00", "deleteFile", 300);
  // The search gives way after two hundred files, and the card is mounted just then.
  family.phone.sabotage.setPlan = () =>
    Object.keys(tracksOf(300, 0)).forEach((title) => family.phone.files.setDeleted(title, false));
  expect(await family.soundAt("07:00:01")).toEqual(["a1", 1]);
});

test("the library clears the badge of a file that is back, and not of one that will not play", async () => {
  const family = await familyWith({ plan: SHORT });
  await family.at("01:00", "deleteFile", a1);
  await family.at("01:00", "replaceFile", { track: "a2", seconds: 0 });
  await family.at("12:00", "restoreFile", a1);
  await family.phone.use((app) => app.refreshMissingBadges(app));
  expect(family.results().missing).toEqual(["a2"]);
});

test.each([
  ["all gone", 12, "deleteFile", "restoreFile"],
  ["all unplayable", 12, "replaceFile", "replaceFile"],
  ["all but two gone", 10, "deleteFile", "restoreFile"],
])(
  "after an outage with files %s, no track comes back too soon",
  async (name, count, spoil, mend) => {
    for (let seed = 1; seed <= 6; seed += 1) {
      const family = await familyWith({
        seed,
        tracks: tracksOf(12, 12),
        plan: { ...SHORT, order: "random" },
      });
      for (const [day, action, seconds] of [
        [0, spoil, 0],
        [1, mend, 12],
      ]) {
        for (const track of Object.keys(tracksOf(count, 0)))
          await family.at([day, "12:00"], action, { track, seconds });
      }
      const before = family.turns().length;
      await family.until([5, "00:00"]);
      const turns = family.turns();
      expect(smallestGap(turns, count === 12 ? 0 : before)).toBeGreaterThanOrEqual(4);
      if (count === 12) expect(brokenRound(turns, Object.keys(tracksOf(12, 0)))).toBeNull();
    }
  },
);

test("Play now with only a missing file fails without stopping the window", async () => {
  const family = await familyWith({ plan: { tracks: ["a1"] } });
  await family.at("01:00", "deleteFile", { track: "a2" });
  const request = { nickname: "Mina", tracks: ["a2"], order: "sequential", end: null };
  expect(await family.at("07:01", "playNow", request)).toMatch(/^Files not found/);
  expect([await family.soundAt("07:02"), family.states()]).toEqual([
    ["a1", 120],
    ["failed", "playing"],
  ]);
});

test.each([
  ["that Next was pressed onto comes no sooner than any other", "next"],
  ["that was set by hand is played, however lately it was heard", "set"],
])("after an outage, a track %s", async (name, how) => {
  const family = await familyWith({
    tracks: tracksOf(12, 12),
    plan: { end: "07:01", order: "random" },
  });
  await forEachTrack(family, "01:00", "deleteFile", 10);
  await family.at("07:00:55", "pause");
  await family.at("07:00:56", "next");
  await forEachTrack(family, "12:00", "restoreFile", 10);
  const lately = family.turns().slice(-2);
  const [trackId] = await family.phone.use((app) => trackIdsOf(app, lately));
  if (how === "set") await family.editAt("12:00", { placeMoves: [{ type: "setTrack", trackId }] });
  const [track] = await family.soundAt([1, "07:00:01"]);
  expect(lately.includes(track)).toBe(how === "set");
});
