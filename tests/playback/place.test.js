import { familyWith, tracksOf } from "../support/family.mjs";
import { trackIdsOf } from "../support/phone/household.mjs";

const SHORT = { end: "07:02" };

test("a chapter longer than the window advances, ten seconds back each day", async () => {
  const family = await familyWith({ tracks: tracksOf(2, 300), plan: SHORT });
  expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 110]);
  expect(await family.soundAt([2, "07:00"])).toEqual(["a1", 220]);
  expect(await family.soundAt([3, "07:00"])).toEqual(["a2", 30]);
});

test.each([
  ["under 30 seconds in starts from the top", 91, ["a2", 0]],
  ["30 seconds in resumes", 90, ["a2", 20]],
  ["cut off in its last second is finished", 120.8, ["a2", 0]],
  ["that ends with the window is finished once", 120, ["a2", 0]],
  ["cut off before its last second resumes", 121.5, ["a1", 110]],
])("a track %s", async (name, seconds, expected) => {
  const family = await familyWith({ tracks: { a1: seconds, a2: 600, a3: 600 }, plan: SHORT });
  expect(await family.soundAt([1, "07:00"])).toEqual(expected);
});

test("a track that a kill cuts off in its last second is finished", async () => {
  const family = await familyWith({ tracks: { a1: 100.5, a2: 600 } });
  await family.at("07:01:40", "kill");
  expect(await family.soundAt("07:03:01")).toEqual(["a2", 1]);
});

test("rewinds do not add up over restarts in quick succession", async () => {
  const family = await familyWith();
  for (const time of ["07:05:00", "07:05:06", "07:05:12"]) {
    await family.at(time, "kill");
    await family.phone.use(() => {});
  }
  expect(await family.soundAt("07:05:12")).toEqual(["a1", 290]);
});

test("Play after Pause goes on from the exact position, even after a kill", async () => {
  const family = await familyWith();
  await family.at("07:01:02", "pause");
  await family.at("07:02", "kill");
  await family.at("07:02:30", "play");
  expect(await family.soundAt("07:02:31")).toEqual(["a1", 63]);
});

test("a pause within the rewound ten seconds is kept exactly through a kill", async () => {
  const family = await familyWith({ plan: SHORT });
  await family.at([1, "07:00:02"], "pause");
  await family.at([1, "07:00:10"], "kill");
  await family.at([1, "07:00:20"], "play");
  expect(await family.soundAt([1, "07:00:21"])).toEqual(["a1", 113]);
});

test("a seek back moves the place back, from the app or the lock screen", async () => {
  const family = await familyWith({ plan: { end: "07:05" } });
  await family.until("07:04:30");
  await family.phone.use(({ engine }) => engine.seek(100_000));
  expect(await family.soundAt([1, "07:00"])).toEqual(["a1", 120]);
  await family.until([1, "07:04:30"]);
  await family.phone.lockScreen().seekTo(50);
  expect(await family.soundAt([2, "07:00"])).toEqual(["a1", 70]);
});

test.each([
  ["stays on its track", ["a4", "a2", "a1"], ["a2", 40]],
  ["moves to the next track that remains", ["a4", "a1"], ["a4", 0]],
  ["wraps when nothing after it remains", ["a1"], ["a1", 0]],
])("through a list edit the place %s", async (name, tracks, expected) => {
  const family = await familyWith({ tracks: tracksOf(4, 70), plan: SHORT });
  await family.editAt("12:00", { tracks });
  expect(await family.soundAt([1, "07:00"])).toEqual(expected);
});

test("edits while playing change what comes next, and removing the current track moves on", async () => {
  const family = await familyWith({ tracks: tracksOf(5, 60) });
  await family.editAt("07:00:30", { tracks: ["a1", "a4", "a2", "a5"] });
  expect(await family.soundAt("07:01:01")).toEqual(["a4", 1]);
  await family.editAt("07:01:30", { tracks: ["a1", "a2", "a5"] });
  expect(await family.soundAt("07:01:31")).toEqual(["a2", 1]);
});

test("Previous on the first track restarts it, also after the list has looped", async () => {
  const family = await familyWith({ tracks: tracksOf(2, 60) });
  for (const [press, check] of [
    ["07:00:10", "07:00:11"],
    ["07:00:20", "07:00:21"],
    ["07:02:30", "07:02:31"],
  ]) {
    await family.until(press);
    family.phone.lockScreen().previous();
    expect(await family.soundAt(check)).toEqual(["a1", 1]);
  }
});

test("Next while paused stays paused, and Play starts the new track", async () => {
  const family = await familyWith();
  await family.at("07:01", "pause");
  await family.at("07:02", "next");
  await family.at("07:02:30", "next");
  expect(await family.soundAt("07:03")).toBeNull();
  await family.at("07:03", "play");
  expect(await family.soundAt("07:03:01")).toEqual(["a3", 1]);
});

test("the place can be set or started over, even while that track plays", async () => {
  const family = await familyWith();
  const [thirdId] = await family.phone.use((app) => trackIdsOf(app, ["a3"]));
  await family.editAt("07:01", { placeMoves: [{ type: "startOver" }] });
  expect(await family.soundAt("07:01:01")).toEqual(["a1", 1]);
  await family.editAt("07:02", { placeMoves: [{ type: "setTrack", trackId: thirdId }] });
  expect(await family.soundAt("07:02:01")).toEqual(["a3", 1]);
});

test("each order keeps its own place", async () => {
  const family = await familyWith({ tracks: tracksOf(6, 600), plan: SHORT });
  await family.editAt("12:00", { order: "random" });
  const [randomTrack] = await family.soundAt([1, "07:00"]);
  await family.editAt([1, "12:00"], { order: "sequential" });
  expect(await family.soundAt([2, "07:00"])).toEqual(["a1", 110]);
  await family.editAt([2, "12:00"], { order: "random" });
  expect(await family.soundAt([3, "07:00"])).toEqual([randomTrack, 110]);
});

test("a change of order while playing waits for the track to end", async () => {
  const family = await familyWith({ tracks: tracksOf(8, 60) });
  await family.editAt("07:00:30", { order: "random" });
  const promised = await family.phone.use((app) =>
    app.engine.remaining().map((id) => app.titleOf(app.store.get(), id)),
  );
  expect(await family.soundAt("07:00:59")).toEqual(["a1", 59]);
  const heard = [];
  for (let minute = 1; minute <= 8; minute += 1)
    heard.push((await family.soundAt(`07:0${minute}:30`))[0]);
  expect(heard).toEqual(promised);
});
