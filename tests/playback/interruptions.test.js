import { familyWith, tracksOf } from "../support/family.mjs";
import { scheduleNamed } from "../support/phone/household.mjs";
import { dateOn } from "../support/seoul.mjs";

test("a window that opens during a call waits for it", async () => {
  const family = await familyWith();
  await family.at("06:59", "callStart");
  await family.at("07:03", "callEnd");
  expect(await family.soundAt("07:03:05")).toEqual(["a1", 5]);
  expect(family.phone.misuses).toEqual([]);
});

test("a call that outlives the process still ends in playback", async () => {
  const family = await familyWith();
  await family.at("07:01", "callStart");
  await family.at("07:02", "kill");
  await family.at("07:06", "callEnd");
  expect(await family.soundAt("07:06:05")).toEqual(["a1", 55]);
});

test.each([
  ["Previous", (family) => family.at("07:02", "previous"), "a1"],
  ["an edit", (family) => family.editAt("07:02", { tracks: ["a2"] }), "a2"],
])("%s during a brief loss of focus does not cancel the resume", async (name, act, track) => {
  const family = await familyWith();
  await family.at("07:01", "focusLost", { lasting: false });
  await act(family);
  expect(await family.soundAt("07:03")).toBeNull();
  await family.at("07:03", "focusBack");
  expect(await family.soundAt("07:03:01")).toEqual([track, 1]);
});

test("focus lost briefly comes back by itself, and focus lost for good waits for Play", async () => {
  const family = await familyWith();
  await family.at("07:01", "focusLost", { lasting: false });
  await family.at("07:02", "focusBack");
  await family.at("07:03", "focusLost", { lasting: true });
  await family.at("07:09", "play");
  expect(await family.soundAt("07:09:01")).toEqual(["a1", 121]);
});

test.each(["pause", "unplug"])(
  "a %s holds through a call, a kill and a reboot, until the next window",
  async (cause) => {
    const family = await familyWith();
    await family.at("07:01", cause);
    const later = ["callStart", "callEnd", "kill", "powerOff", "powerOn"];
    for (const [index, action] of later.entries()) await family.at(`07:1${index}`, action);
    expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 50]);
    expect(family.results().heard).toHaveLength(1);
  },
);

test.each(["pause", "unplug"])("a %s during a call holds when the call ends", async (cause) => {
  const family = await familyWith();
  await family.at("07:01", "callStart");
  await family.at("07:02", cause);
  await family.at("07:03", "callEnd");
  expect(await family.soundAt("07:04")).toBeNull();
});

test("the ringer is checked once, when the window would start", async () => {
  const family = await familyWith({ plan: { playInSilent: false } });
  await family.at("07:01", "ringer", { mode: "vibrate" });
  await family.at("07:02", "kill");
  expect(await family.soundAt("07:06")).not.toBeNull();
  await family.at([1, "07:01"], "ringer", { mode: "normal" });
  await family.editAt([1, "07:02"]);
  expect(await family.soundAt([1, "07:03"])).toBeNull();
  expect(family.notices()).toEqual([expect.stringContaining("silent")]);
});

test("with media volume at zero it plays, and says that it cannot be heard", async () => {
  const family = await familyWith({ mediaVolume: 0 });
  expect(await family.soundAt("07:01")).toEqual(["a1", 60]);
  expect(family.notices()).toEqual([expect.stringContaining("cannot be heard")]);
});

describe("instant play", () => {
  const songs = { nickname: "Joon", tracks: ["b1", "b2", "b3"], order: "sequential", end: null };
  const tracks = { ...tracksOf(1, 2700), ...tracksOf(3, 20, "b") };
  const plan = { tracks: ["a1"] };

  test.each(["sequential", "random"])("with no end time plays a %s list once", async (order) => {
    const family = await familyWith({ tracks, plan });
    await family.at("01:00", "playNow", { ...songs, order });
    await family.until("02:00");
    expect(family.turns().sort()).toEqual(songs.tracks);
    expect(family.results()).toMatchObject({
      sessions: [{ state: "ended" }],
      listened: { Joon: { [dateOn(0)]: 60 } },
    });
  });

  test("stops the window until it is resumed, and moves no place", async () => {
    const family = await familyWith({ tracks, plan });
    await family.at("07:01", "playNow", { ...songs, tracks: ["a1"], end: "07:02" });
    expect(await family.soundAt("07:01:01")).toEqual(["a1", 1]);
    await family.editAt("07:03");
    expect(await family.soundAt("07:05")).toBeNull();
    await family.phone.use((app) =>
      app.reopenOccurrence(app, scheduleNamed(app, "Story").id, dateOn(0)),
    );
    expect(await family.soundAt("07:05:01")).toEqual(["a1", 51]);
    expect(family.states()).toEqual(["stopped", "ended", "playing"]);
  });

  test("gives way to a window, but not to one that silent mode skips", async () => {
    for (const playInSilent of [true, false]) {
      const family = await familyWith({
        tracks,
        plan: { ...plan, playInSilent },
        ringer: "silent",
      });
      await family.at("06:59", "playNow", { ...songs, end: "07:05" });
      expect(await family.soundAt("07:00:01")).toEqual([playInSilent ? "a1" : "b1", 1]);
    }
  });

  test("is not cut off by an edit that reopens a paused window", async () => {
    const family = await familyWith({ tracks, plan });
    await family.at("07:05", "pause");
    await family.at("07:22", "playNow", songs);
    await family.editAt("07:22:10", { end: "07:40" });
    expect(await family.soundAt("07:22:21")).toEqual(["b2", 1]);
    expect(await family.soundAt("07:24")).toBeNull();
  });

  test.each([
    [["b3"], "ended", 0],
    [songs.tracks, "failed", 1],
  ])("with %j missing is %s", async (deleted, state, notices) => {
    const family = await familyWith({ tracks, plan });
    for (const track of deleted) await family.at("00:30", "deleteFile", { track });
    await family.at("01:00", "playNow", songs);
    await family.until("02:00");
    expect([family.states(), family.notices().length]).toEqual([[state], notices]);
  });

  test("does not come back after a kill, and keeps its time", async () => {
    const family = await familyWith({ tracks, plan });
    await family.at("01:00", "playNow", songs);
    await family.at("01:00:28", "kill");
    await family.until("02:00");
    await family.phone.use(() => {});
    expect(family.results()).toMatchObject({
      sessions: [{ state: "stopped" }],
      listened: { Joon: { [dateOn(0)]: 28 } },
    });
    expect(await family.soundAt("02:01")).toBeNull();
  });

  test("ends when Next is pressed on its last track", async () => {
    const family = await familyWith({ tracks, plan });
    await family.at("01:00", "playNow", songs);
    await family.at("01:00:45", "next");
    expect([await family.soundAt("01:00:46"), family.states()]).toEqual([null, ["ended"]]);
  });
});
