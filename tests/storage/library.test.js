import { familyWith, tracksOf } from "../support/family.mjs";
import { trackIdsOf } from "../support/phone/household.mjs";
import { storedValue } from "../support/phone/scenario.mjs";

const emptyFamily = (settings) => familyWith({ tracks: {}, plan: null, ...settings });
const titlesOn = (phone) => storedValue(phone, "Track").map(({ displayTitle }) => displayTitle);

function pickOn(phone, files, options) {
  const picked = files.map((file) => phone.files.add({ seconds: 60, ...file }));
  return phone.use((app) => app.importFiles(app, picked, options));
}

test("files as people have them are added, listed in natural order, and play after a reboot", async () => {
  const family = await emptyFamily();
  const files = [
    { name: "part 10.MP3" },
    { name: "Part 2", mimeType: "application/octet-stream" },
    { name: "part 3 #1 100%.m4a", mimeType: "" },
    { name: "동화.ogg".normalize("NFD") },
    { name: "قصة.aac" },
    { name: "🐻 bear.wav", seconds: 0.5 },
    { name: "whole book.m4b", seconds: 36_000 },
  ];
  const titles = ["🐻 bear", "Part 2", "part 3 #1 100%", "part 10", "whole book", "قصة", "동화"];
  expect(await pickOn(family.phone, files)).toMatchObject({ failures: [] });
  expect(titlesOn(family.phone)).toEqual(titles);

  await family.editAt("01:00", {
    tracks: [...titles.filter((title) => title !== "whole book"), "whole book"],
  });
  await family.at("02:00", "powerOff");
  await family.at("03:00", "powerOn");
  expect(await family.soundAt([1, "07:00"])).toEqual(["whole book.m4b", 890]);
  expect([family.turns().length, family.results().missing]).toEqual([files.length, []]);
});

test("a file that does not load is named, and the rest are added", async () => {
  const { phone } = await emptyFamily();
  const report = await pickOn(phone, [
    { name: "empty.mp3", size: 0, seconds: undefined },
    { name: "good.mp3" },
    { name: "notes.mp3", seconds: undefined },
  ]);
  expect(report.failures).toEqual([
    { name: "empty.mp3", problem: "it is empty" },
    { name: "notes.mp3", problem: "it isn't audio that this device can play" },
  ]);
  expect([titlesOn(phone), phone.files.grants.size]).toEqual([["good"], 1]);
});

test("two files of one name and size are both added, and one file by any address only once", async () => {
  const { phone } = await emptyFamily();
  const one = { name: "01.mp3", folder: "First", contents: "first" };
  await pickOn(phone, [one, { name: "01.mp3", folder: "Second" }]);
  const report = await pickOn(phone, [one, { ...one, folder: "Recent" }]);
  expect([report.duplicates, titlesOn(phone)]).toEqual([2, ["01", "01"]]);
});

test("picking a file that was moved mends its track, and its schedules with it", async () => {
  const family = await familyWith({ tracks: tracksOf(1, 600) });
  const { contents } = family.phone.files.open(storedValue(family.phone, "Track")[0].uri);
  await family.at("01:00", "deleteFile", { track: "a1" });
  await pickOn(family.phone, [{ name: "a1.mp3", title: "moved", folder: "Elsewhere", contents }]);
  expect([await family.soundAt("07:00:01"), family.phone.files.grants.size]).toEqual([
    ["moved", 1],
    1,
  ]);
});

test("a cancelled import keeps what was done", async () => {
  const { phone } = await emptyFamily();
  const controller = new AbortController();
  const files = Array.from({ length: 40 }, (_, index) => ({ name: `${index}.mp3` }));
  const onProgress = (done) => done >= 16 && controller.abort();
  await pickOn(phone, files, { onProgress, signal: controller.signal });
  expect(titlesOn(phone)).toHaveLength(16);
});

test.each([
  ["past Android's cap on grants", { androidVersion: 29 }, 2],
  ["from a provider that gives no grant", { offersGrants: false }, 130],
])("files %s are copied, and the copy goes with its track", async (name, settings, copies) => {
  const family = await familyWith({
    tracks: tracksOf(130, 600),
    plan: { tracks: ["a130"] },
    ...settings,
  });
  await family.at("01:00", "powerOff");
  await family.at("02:00", "powerOn");
  expect(await family.soundAt("07:00:01")).toEqual(["a130", 1]);
  expect(family.phone.files.copies()).toHaveLength(copies);
  await family.phone.use((app) => app.removeTrack(app, ...trackIdsOf(app, ["a129"])));
  expect(family.phone.files.copies()).toHaveLength(copies - 1);
});

test("a track in use cannot be removed, and the schedules are named", async () => {
  const family = await familyWith({ plan: { tracks: ["a1"] } });
  await family.editAt("01:00", { name: "", nickname: "Joon", start: "08:00", end: "08:10" });
  const remove = (title) =>
    family.phone.use((app) => app.removeTrack(app, ...trackIdsOf(app, [title])));
  await expect(remove("a1")).rejects.toThrow(
    "used by “Story” (Mina, 07:00 – 07:20), “Joon's schedule” (Joon, 08:00 – 08:10)",
  );
  await remove("a2");
  expect([titlesOn(family.phone), family.phone.files.grants.size]).toEqual([["a1", "a3"], 2]);
});

test("a renamed track keeps its place in the order, and a blank title is refused", async () => {
  const { phone } = await familyWith();
  const rename = (from, to) =>
    phone.use((app) => app.renameTrack(app, ...trackIdsOf(app, [from]), to));
  await rename("a1", " <b>z</b> ");
  await rename("a3", "A");
  await expect(rename("a2", " ")).rejects.toThrow("Enter a title");
  expect(titlesOn(phone)).toEqual(["<b>z</b>", "a2", "A"]);
});
