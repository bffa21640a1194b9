import { familyWith } from "./family.mjs";

/** A closed phone at `from`, holding the stored values of a fixture and its tracks' files. */
export async function familyFromFixture(fixture, from) {
  const family = await familyWith({ tracks: {}, plan: null, from });
  const { files, keyValue } = family.phone;
  for (const { fileName, displayTitle, durationMs } of fixture.Track) {
    files.add({ name: fileName, title: displayTitle, seconds: durationMs / 1000 });
  }
  keyValue.values.clear();
  for (const [key, value] of Object.entries(fixture))
    keyValue.values.set(key, JSON.stringify(value));
  return family;
}
