import { familyWith, tracksOf } from "../support/family.mjs";

async function setAllDeleted(family, when, titles, action = "deleteFile") {
  for (const track of titles) await family.at(when, action, { track });
}

test("a deleted file is skipped and marked, and each window tries it again", async () => {
  const family = await familyWith({ tracks: tracksOf(3, 40), plan: { end: "07:03" } });
  await family.at("01:00", "deleteFile", { track: "a2" });
  expect(await family.soundAt("07:00:41")).toEqual(["a3", 1]);
  await family.at("12:00", "restoreFile", { track: "a2" });
  expect(family.results().missing).toEqual(["a2"]);
  expect(await family.soundAt([1, "07:00:41"])).toEqual(["a2", 1]);
  expect(family.results().missing).toEqual([]);
});

test("Previous steps over a missing track", async () => {
  const family = await familyWith({ tracks: tracksOf(3, 60), plan: { end: "07:03" } });
  await family.at("07:02:10", "deleteFile", { track: "a2" });
  await family.at("07:02:20", "previous");
  expect(await family.soundAt("07:02:21")).toEqual(["a1", 1]);
});

describe.each(["sequential", "random"])("in %s order", (order) => {
  test.each(["deleted", "undecodable"])(
    "with every file %s it fails once and keeps its place",
    async (kind) => {
      const family = await familyWith({ tracks: tracksOf(4, 600), plan: { order, end: "07:02" } });
      const titles = ["a1", "a2", "a3", "a4"];
      const rewrite = (seconds) =>
        titles.forEach((title) => family.phone.files.add({ name: `${title}.mp3`, title, seconds }));
      const [track] = await family.soundAt("07:00:01");
      await family.until("12:00");
      if (kind === "deleted") await setAllDeleted(family, "12:00", titles);
      else rewrite(undefined);

      await family.until([1, "12:00"]);
      expect(family.states()).toEqual(["ended", "failed"]);
      expect(family.notices()).toEqual([expect.stringContaining("Files not found")]);
      expect(family.phone.playlistsBuilt).toBeLessThanOrEqual(2 + titles.length);

      await setAllDeleted(family, [1, "12:00"], titles, "restoreFile");
      rewrite(600);
      expect(await family.soundAt([2, "07:00"])).toEqual([track, 110]);
    },
  );
});

test("before giving up, a session tries the files that failed earlier in it", async () => {
  const family = await familyWith({ tracks: tracksOf(2, 60) });
  await family.at("01:00", "deleteFile", { track: "a1" });
  await family.at("07:00:10", "restoreFile", { track: "a1" });
  await family.at("07:00:20", "deleteFile", { track: "a2" });
  expect([await family.soundAt("07:01:01"), family.notices()]).toEqual([["a1", 1], []]);
});

test("a failed window tries again when its schedule is saved", async () => {
  const family = await familyWith({ plan: { tracks: ["a1"] } });
  await family.at("01:00", "deleteFile", { track: "a1" });
  await family.editAt("07:05", { tracks: ["a1", "a2"] });
  expect(await family.soundAt("07:05:01")).toEqual(["a2", 1]);
});

test("the one file left among five hundred missing is found", async () => {
  const family = await familyWith({ tracks: tracksOf(500, 600) });
  await setAllDeleted(family, "01:00", Object.keys(tracksOf(499, 0)));
  expect(await family.soundAt("07:00:01")).toEqual(["a500", 1]);
});
