// What holds the sound back, what says so, and what must not start it.
import { familyWith, tracksOf } from "../support/family.mjs";

const promptOf = ({ phone }) => phone.prompt?.body ?? null;

describe("communication mode", () => {
  test("holds a window with a prompt, which a tap overrides and a mere opening does not", async () => {
    const family = await familyWith({ communicationMode: true });
    await family.at("07:01", "openApp");
    expect([await family.soundAt("07:02"), family.notices()]).toEqual([
      null,
      [expect.stringContaining("in a call")],
    ]);
    await family.phone.tapPrompt();
    await family.phone.leaveApp();
    expect([await family.soundAt("07:02:01"), promptOf(family)]).toEqual([["a1", 1], null]);
    await family.at("07:03", "kill");
    expect(await family.soundAt("07:06")).not.toBeNull();
    expect(await family.soundAt([1, "07:00:05"])).toBeNull();
  });

  test("pauses like a call, and lets go when it ends", async () => {
    const family = await familyWith();
    await family.at("07:01", "communicationMode", { on: true });
    await family.at("07:01:10", "communicationMode", { on: false });
    expect([await family.soundAt("07:01:20"), family.notices()]).toEqual([["a1", 70], []]);
  });

  test("is overridden by Play now and by the lock screen's Play, but a telephone call is not", async () => {
    const family = await familyWith({ communicationMode: true });
    await family.at("01:00", "playNow", {
      nickname: "Mina",
      tracks: ["a2"],
      order: "sequential",
      end: "01:01",
    });
    expect(await family.soundAt("01:00:01")).toEqual(["a2", 1]);
    await family.at("06:00", "communicationMode", { on: false });
    await family.at("07:01", "communicationMode", { on: true });
    await family.until("07:02");
    family.phone.lockScreen().play();
    expect(await family.soundAt("07:02:10")).not.toBeNull();
    await family.at("07:03", "callStart");
    await family.at("07:04", "play");
    expect([await family.soundAt("07:10"), promptOf(family)]).toEqual([null, null]);
  });
});

describe("a brief loss of focus", () => {
  const brief = { lasting: false };

  test("is not stored as a pause", async () => {
    const family = await familyWith();
    await family.at("07:01", "focusLost", brief);
    await family.at("07:01:20", "kill");
    expect(await family.soundAt("07:03:01")).toEqual(["a1", 51]);
  });

  test("that goes on gets a prompt, and a tap takes the sound back", async () => {
    const family = await familyWith();
    await family.at("07:01", "focusLost", brief);
    await family.until("07:03");
    expect(promptOf(family)).toContain("Another app is using the sound");
    await family.phone.tapPrompt();
    expect(await family.soundAt("07:03:01")).toEqual(["a1", 61]);
  });

  test("that ends after a prompt gets no second one", async () => {
    const family = await familyWith();
    await family.at("07:01", "focusLost", brief);
    await family.at("07:03", "focusBack");
    expect([await family.soundAt("07:04"), family.notices().length]).toEqual([["a1", 120], 1]);
  });

  test("with Next onto a missing file stays silent, and then resumes", async () => {
    const family = await familyWith();
    await family.at("07:01", "deleteFile", { track: "a2" });
    await family.at("07:01", "focusLost", brief);
    await family.at("07:01:10", "next");
    expect(await family.soundAt("07:01:30")).toBeNull();
    await family.at("07:01:30", "focusBack");
    expect(await family.soundAt("07:01:31")).toEqual(["a3", 1]);
  });
});

test("focus lost for good during a call holds after it", async () => {
  const family = await familyWith();
  await family.at("07:01", "callStart");
  await family.at("07:02", "focusLost", { lasting: true });
  await family.at("07:03", "callEnd");
  expect([await family.soundAt("07:10"), family.states()]).toEqual([null, ["paused"]]);
});

test("a lock-screen Pause during the first load holds", async () => {
  const family = await familyWith({ loadingMs: 5000 });
  await family.until("07:00:01");
  family.phone.lockScreen().setPlayWhenReady(false);
  await family.until("07:10");
  expect([family.results().heard, family.states()]).toEqual([[], ["paused"]]);
});

test("a lock-screen Pause holds through Next onto a missing file", async () => {
  const family = await familyWith();
  await family.at("07:01", "deleteFile", { track: "a2" });
  family.phone.lockScreen().setPlayWhenReady(false);
  await family.until("07:01:01");
  family.phone.lockScreen().next();
  expect(await family.soundAt("07:02")).toBeNull();
  await family.at("07:02", "play");
  expect(await family.soundAt("07:02:01")).toEqual(["a3", 1]);
});

test("files that never finish loading get a word within two minutes", async () => {
  const family = await familyWith({ tracks: tracksOf(30, 60), loadingMs: 3_600_000 });
  await family.until("07:01");
  expect(promptOf(family)).toContain("not loading");
});

describe.each([
  ["later", { start: "23:00", end: "01:00" }, "00:10"],
  ["earlier", { start: "00:10", end: "01:00" }, "23:00"],
])("moving an open window's start %s across midnight", (name, plan, start) => {
  async function familyAfter(action) {
    const family = await familyWith({ from: "2027-01-05T00:15:00+09:00", plan });
    await family.at([1, "00:16"], action);
    await family.editAt([1, "00:17"], { start });
    return family;
  }

  test.each(["pause", "stopToday"])("undoes no %s, and skips no other night", async (action) => {
    const family = await familyAfter(action);
    expect(await family.soundAt([1, "00:18"])).toBeNull();
    expect(await family.soundAt([2, "00:11"])).not.toBeNull();
  });

  test("does not restart the track", async () => {
    const family = await familyAfter("openApp");
    expect([await family.soundAt([1, "00:18"]), family.states()]).toEqual([
      ["a1", 180],
      ["playing"],
    ]);
  });
});

test("the speaker's queue stays short through a long window of short clips", async () => {
  const family = await familyWith({ tracks: tracksOf(7, 2), plan: { end: "07:10" } });
  await family.until("08:00");
  expect([family.results().heard.length, family.phone.playlistsBuilt]).toEqual([300, 1]);
  expect(family.turns().slice(294)).toEqual(["a1", "a2", "a3", "a4", "a5", "a6"]);
  expect(family.phone.longestQueue).toBeLessThanOrEqual(100);
});
