// A phone-to-phone transfer brings the database, but no alarm and no access to any file.
import { familyWith } from "../support/family.mjs";
import { seoul } from "../support/seoul.mjs";

const TITLES = ["a1", "a2", "a3"];

function pickFrom(phone, folder) {
  const picked = TITLES.map((title) =>
    phone.files.add({ name: `${title}.mp3`, title, contents: title, seconds: 2700, folder }),
  );
  return phone.use((app) => app.importFiles(app, picked));
}

test("on a new phone, files that are picked again play on from the old phone's place", async () => {
  const old = await familyWith({ tracks: {}, plan: null });
  await pickFrom(old.phone, "Music");
  await old.editAt("06:00", { tracks: TITLES });
  await old.until("08:00");

  const family = await familyWith({
    from: new Date(seoul(0, "09:00")).toISOString(),
    stored: Object.fromEntries(old.phone.keyValue.values),
    tracks: {},
    plan: null,
  });
  await pickFrom(family.phone, "Download");
  // Access that was not made lasting ends here.
  await family.at("10:00", "powerOff");
  await family.at("10:01", "powerOn");

  expect(await family.soundAt([1, "07:00:01"])).toEqual(["a1", 1191]);
  expect(family.results().listened.Mina["2027-01-04"]).toBe(1200);
  expect(await family.phone.use(({ store }) => store.get().tracks.length)).toBe(3);
});
