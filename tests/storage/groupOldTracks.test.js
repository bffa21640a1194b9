import { groupNameOf, libraryEntries } from "../../storage/groupQueries";
import { groupOldTracks } from "../../storage/migrations/groupOldTracks";

const onPhone = (path) =>
  `content://com.android.externalstorage.documents/document/${encodeURIComponent(`primary:${path}`)}`;

function oldTrack(id, fileName, { folder, second = 0 }) {
  return {
    id,
    uri: folder ? onPhone(`${folder}/${fileName}`) : `copy:${id}`,
    displayTitle: fileName.replace(".mp3", ""),
    fileName,
    addedAt: new Date(Date.UTC(2027, 0, 3, 12, 0, second)).toISOString(),
  };
}

const listed = (state) =>
  libraryEntries(state).map(({ group, tracks }) => [group?.name, ...tracks.map(({ id }) => id)]);

test("old tracks are grouped by the folder in their address, and discs stay with their course", () => {
  const folders = ["Thai/CD2", "동화 #1 100%/CD1", "Thai/CD1"];
  const tracks = ["10.mp3", "2.mp3"].flatMap((name) =>
    folders.map((folder, index) => oldTrack(`${index}:${name}`, name, { folder })),
  );
  expect(listed(groupOldTracks(tracks))).toEqual([
    ["CD1 (Thai)", "2:2.mp3", "2:10.mp3"],
    ["CD2", "0:2.mp3", "0:10.mp3"],
    ["CD1", "1:2.mp3", "1:10.mp3"],
  ]);
});

test("with no folder, a pause or a step back in the names begins another group", () => {
  const state = groupOldTracks([
    oldTrack("a1", "01.mp3", { second: 0 }),
    oldTrack("b1", "01.mp3", { second: 8 }),
    oldTrack("a2", "02.mp3", { second: 1 }),
    oldTrack("b2", "02.mp3", { second: 9 }),
    oldTrack("c1", "Otter Tales - Chapter 10.mp3", { second: 100 }),
    oldTrack("c2", "Otter Tales - Chapter 11.mp3", { second: 100 }),
    oldTrack("d", "Song.mp3", { second: 200 }),
  ]);
  expect(listed(state)).toEqual([
    ["Added 3 Jan 2027", "a1", "a2"],
    ["Added 3 Jan 2027 (2)", "b1", "b2"],
    ["Otter Tales", "c1", "c2"],
    [undefined, "d"],
  ]);
  expect(["c1", "d", "gone"].map((id) => groupNameOf(state, id))).toEqual([
    "Otter Tales",
    null,
    null,
  ]);
});

test("damaged rows are passed on, and tracks whose group is absent are listed one by one", () => {
  const good = ["1.mp3", "2.mp3"].map((name) => oldTrack(name, name, { folder: "Book" }));
  const { tracks } = groupOldTracks([null, ...good, { id: "x" }]);
  expect(tracks.slice(2)).toEqual([null, { id: "x" }]);
  expect(listed({ tracks: tracks.slice(0, 2), groups: [] })).toEqual([
    [undefined, "1.mp3"],
    [undefined, "2.mp3"],
  ]);
});
