import { readFileSync } from "node:fs";
import { id3Tag, libraryFolder } from "../support/browser/audioFiles.mjs";
import { familyWith } from "../support/family.mjs";

const TONE = readFileSync("tests/fixtures/audio/tone.mp3");
// The tone without its own tag, whose length is in its tenth byte.
const SOUND = TONE.subarray(10 + TONE[9]);

const emptyPhone = async (settings) =>
  (await familyWith({ tracks: {}, plan: null, ...settings })).phone;

function tagged(name, album, disc, number, fields) {
  const bytes = Buffer.concat([id3Tag({ album, disc, number }), SOUND]);
  return { name, bytes, size: bytes.length, ...fields };
}

function pickOn(phone, files, options) {
  const picked = files.map((file) => phone.files.add({ seconds: 60, ...file }));
  return phone.use((app) => app.importFiles(app, picked, options));
}

const stateOf = (phone) => phone.use((app) => app.store.get());

/** Each row of the library, as its group's name followed by its titles. */
async function listed(phone) {
  const entries = await phone.use((app) => app.libraryEntries(app.store.get()));
  return entries.map(({ group, tracks }) => [
    group?.name,
    ...tracks.map((track) => track.displayTitle),
  ]);
}

let lastDocumentId = 0;
const inNoFolder = (file) => ({ documentId: (lastDocumentId += 1), ...file });
const named = (names, fields) => names.map((name) => ({ name: `${name}.mp3`, ...fields }));

describe("groups", () => {
  test("real files of two discs go by their tags, under their folder's name", async () => {
    const phone = await emptyPhone();
    const files = libraryFolder("two-discs-one-folder/Songs for the day");
    await pickOn(
      phone,
      files.map(({ name, buffer }) => ({
        name,
        bytes: buffer,
        size: buffer.length,
        folder: "Day",
      })),
    );
    expect(await listed(phone)).toEqual([
      [
        "Day",
        "01 Wake up",
        "02 Breakfast",
        "03 Off we go",
        "01 Bath time",
        "02 Pyjamas",
        "03 Good night",
      ],
    ]);
    expect(phone.files.reads.openHandles).toBe(0);
  });

  test("folders picked together follow one another, and a later pick joins its folder", async () => {
    const phone = await emptyPhone();
    const disc = (number, names) => named(names, { folder: `Thai/CD${number}` });
    await pickOn(phone, [...disc(10, ["1 d"]), ...disc(2, ["1 a", "3 c"])]);
    await pickOn(phone, [...disc(2, ["2 b"]), ...named(["1", "2"], { folder: "Otter" })]);
    expect(await listed(phone)).toEqual([
      ["Otter", "1", "2"],
      ["Thai", "1 a", "2 b", "3 c", "1 d"],
    ]);
  });

  test("copies remember their folder", async () => {
    const phone = await emptyPhone({ offersGrants: false });
    for (const name of ["2", "1", "2"]) await pickOn(phone, named([name], { folder: "Otter" }));
    expect([await listed(phone), phone.files.copies().length]).toEqual([[["Otter", "1", "2"]], 2]);
  });

  test("a later disc joins its album, and one whose numbers clash does not", async () => {
    const phone = await emptyPhone();
    const disc = (number, names) =>
      names.map((name, index) =>
        tagged(`${name}.mp3`, "Thai", number, index + 1, { folder: name[0] }),
      );
    await pickOn(phone, disc(2, ["Bz", "Ba"]));
    await pickOn(phone, disc(1, ["Cz", "Ca"]));
    await pickOn(phone, disc(1, ["Dz", "Da"]));
    expect(await listed(phone)).toEqual([
      ["D", "Dz", "Da"],
      ["Thai", "Cz", "Ca", "Bz", "Ba"],
    ]);
  });

  test("a pick that is saved in several batches is placed by the whole of it", async () => {
    const phone = await emptyPhone();
    const file = (name, number) => inNoFolder(tagged(`${name}.mp3`, "Thai", 1, number));
    await pickOn(phone, [file("x", 100), file("y", 101)]);
    await pickOn(
      phone,
      Array.from({ length: 100 }, (_, index) => file(index + 1, index + 1)),
    );
    expect((await listed(phone)).map((row) => [row[0], row.length - 1])).toEqual([
      ["Thai", 2],
      ["Thai (2)", 100],
    ]);
  });

  test("a pick that is made again in full completes its group; a shared jingle joins nothing", async () => {
    const phone = await emptyPhone();
    const otter = named(["00 Jingle", "Otter 1", "Otter 2", "Otter 3"]).map(inNoFolder);
    await pickOn(phone, otter.slice(0, 3));
    await pickOn(phone, otter);
    await pickOn(phone, [otter[0], ...named(["동화 1화", "동화 2화"]).map(inNoFolder)]);
    expect(await listed(phone)).toEqual([
      ["Added 4 Jan 2027", "00 Jingle", "Otter 1", "Otter 2", "Otter 3"],
      ["동화", "동화 1화", "동화 2화"],
    ]);
  });

  test.each([
    ["their folder", (disc) => ({ folder: `CD${disc}` }), ["Thai · CD1", "Thai · CD2"]],
    ["their disc", () => inNoFolder({}), ["Thai · Disc 1", "Thai · Disc 2"]],
  ])("tracks of one title in a group are told apart by %s", async (_, whereFor, labels) => {
    const phone = await emptyPhone();
    for (const disc of [1, 2]) {
      await pickOn(phone, [tagged("01 Track 1.mp3", "Thai", disc, 1, whereFor(disc))]);
    }
    const state = await stateOf(phone);
    const labelOf = ({ id }) => phone.use((app) => app.labelsOf(state, id).group.text);
    expect([await labelOf(state.tracks[0]), await labelOf(state.tracks[1])]).toEqual(labels);
  });

  test("a renamed group keeps its place, and its name when it grows", async () => {
    const phone = await emptyPhone();
    await pickOn(phone, named(["1", "2"], { folder: "Badger" }));
    await pickOn(phone, named(["1", "2"], { folder: "Otter" }));
    const { groupId } = (await stateOf(phone)).tracks[0];
    const rename = (name) => phone.use((app) => app.renameGroup(app, groupId, name));
    await expect(rename("otter")).rejects.toThrow("Another group is called “Otter”");
    await expect(rename(" ")).rejects.toThrow("Enter a name");
    await rename("Zebra");
    await pickOn(phone, named(["3"], { folder: "Badger" }));
    expect((await listed(phone)).map(([name]) => name)).toEqual(["Zebra", "Otter"]);
  });

  test("a group is removed in one step, unless a schedule has one of its tracks", async () => {
    const { phone } = await familyWith({ plan: { tracks: ["a2"] } });
    await pickOn(phone, named(["1", "2"], { folder: "Otter" }));
    const [used, unused] = (await stateOf(phone)).groups;
    const remove = ({ id }) => phone.use((app) => app.removeGroup(app, id));
    await expect(remove(used)).rejects.toThrow("This group is used by “Story” (Mina, 07:00");
    await remove(unused);
    expect([(await stateOf(phone)).groups, phone.files.grants.size]).toEqual([[used], 3]);
  });
});

describe("tags", () => {
  test("of a 600 MB book cost a few kilobytes to read", async () => {
    const phone = await emptyPhone();
    const part = (name, number) => tagged(name, "Saga", 1, number, { size: 600_000_000 });
    await pickOn(phone, [part("b.mp3", 1), part("a.mp3", 2)]);
    expect(await listed(phone)).toEqual([["Music", "b", "a"]]);
    expect(phone.files.reads.bytes).toBeLessThan(200_000);
  });

  test.each([
    ["the reader fails to load", {}, true],
    ["the provider hands over a stream", { isStream: true }, false],
  ])("are all that is lost when %s", async (_, fields, isBroken) => {
    const phone = await emptyPhone();
    phone.sabotage.loadTagReader = () => {
      if (isBroken) throw new SyntaxError("Not on this engine");
    };
    await pickOn(phone, [tagged("b.mp3", "X", 1, 1, fields), tagged("a.mp3", "X", 1, 2, fields)]);
    expect(await listed(phone)).toEqual([["Music", "a", "b"]]);
  });

  test("are no part of an alarm start", async () => {
    const family = await familyWith();
    await family.at("01:00", "powerOff");
    family.phone.sabotage.loadTagReader = jest.fn();
    await family.at("02:00", "powerOn");
    expect(await family.soundAt("07:00:01")).toEqual(["a1", 1]);
    expect(family.phone.sabotage.loadTagReader).not.toHaveBeenCalled();
  });
});

describe("mending", () => {
  const changeTracks = (phone, change) =>
    phone.use((app) => app.store.commit(({ tracks }) => ({ tracks: tracks.map(change) })));

  /** A phone whose only track, 01.mp3, has lost its file. */
  async function withLostTrack(change = (track) => track) {
    const phone = await emptyPhone();
    await pickOn(phone, [{ name: "01.mp3", title: "lost", folder: "Otter", contents: "otter" }]);
    await changeTracks(phone, change);
    phone.files.setDeleted("lost", true);
    return phone;
  }

  test("another book's file of the same name and size does not take over a lost track", async () => {
    const phone = await withLostTrack();
    const report = await pickOn(phone, [{ name: "01.mp3", folder: "Badger", contents: "badger" }]);
    expect([report.mended, report.addedIds.length]).toEqual([0, 1]);
  });

  test("a file that was moved and renamed is known by its fingerprint", async () => {
    const phone = await withLostTrack();
    const report = await pickOn(phone, [{ name: "One.mp3", folder: "New", contents: "otter" }]);
    expect([report.mended, await listed(phone)]).toEqual([1, [[undefined, "01"]]]);
  });

  test.each([
    [true, 1],
    [false, 2],
  ])("a lost track with no fingerprint is asked about (answer: %s)", async (answer, count) => {
    const phone = await withLostTrack(({ fingerprint, ...track }) => track);
    const [{ id }] = (await stateOf(phone)).tracks;
    const askIfSame = jest.fn(async () => answer);
    await pickOn(phone, [{ name: "01.mp3", folder: "New" }], { askIfSame });
    expect(askIfSame.mock.calls).toEqual([[[id]]]);
    expect((await stateOf(phone)).tracks).toHaveLength(count);
  });

  test("a file that changed at its address gives its track a fresh start", async () => {
    const phone = await emptyPhone();
    await pickOn(phone, [{ name: "01.mp3", contents: "old" }]);
    await changeTracks(phone, (track) => ({ ...track, unplayable: true, playerMs: 5 }));
    await pickOn(phone, [{ name: "01.mp3", contents: "new", seconds: 90 }]);
    const { tracks } = await stateOf(phone);
    expect(tracks).toMatchObject([{ durationMs: 90_000, missing: false }]);
    expect(Object.keys(tracks[0])).not.toContain("unplayable");
    expect(Object.keys(tracks[0])).not.toContain("playerMs");
  });

  test("on a new phone, picking again takes grants, and follows files whose addresses swapped", async () => {
    const phone = await emptyPhone();
    const file = (contents, documentId) => ({ name: `${contents}.mp3`, contents, documentId });
    await pickOn(phone, [file("a", 1), file("b", 2), file("c", 3), file("d", 4)]);
    const before = (await stateOf(phone)).tracks;
    phone.files.grants.clear();
    phone.files.reboot();
    await pickOn(phone, [file("a", 2), file("b", 1), file("c", 3), file("other", 4)]);
    phone.files.reboot();
    const after = (await stateOf(phone)).tracks;
    const contentsOf = ({ id }) =>
      phone.files.open(after.find((row) => row.id === id).uri)?.contents;
    expect([before.map(contentsOf), after.length]).toEqual([["a", "b", "c", undefined], 5]);
  });

  test("at the cap on grants, picking files again copies none that has a grant", async () => {
    const phone = await emptyPhone({ androidVersion: 29 });
    const files = named(Array.from({ length: 130 }, (_, index) => index));
    await pickOn(phone, files);
    expect(await pickOn(phone, files)).toMatchObject({ duplicates: 130 });
    expect([phone.files.grants.size, phone.files.copies().length]).toEqual([128, 2]);
  });
});
