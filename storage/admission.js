// Nothing is written that the next start would refuse to read.
import { LIMITS } from "../constants/limits";
import { Refusal } from "../utils/Refusal";
import { byId } from "../utils/rows";
import { collectionNamed } from "./collections";

function byteLength(value) {
  const text = JSON.stringify(value ?? null);
  const mayBeTooLarge = text.length * 3 > LIMITS.valueBytes;
  return mayBeTooLarge ? new TextEncoder().encode(text).length : text.length;
}

/** For an edit. A value that is over the limit already may still shrink. */
export function refuseUnreadable(name, value, before) {
  const { label, sift } = collectionNamed(name);
  if (sift(value) !== value) throw new Refusal(`Not saved: it would damage your ${label}.`);
  const bytes = byteLength(value);
  if (bytes > LIMITS.valueBytes && bytes > byteLength(before)) {
    throw new Refusal(`Not saved: the ${label} would pass the limit of 1.9 MB. Remove some first.`);
  }
}

/** For playback, which cannot be refused: a bad row or record stays as it was `before`. */
export function readablePart(name, value, before) {
  const { sift, empty } = collectionNamed(name);
  const sound = sift(value);
  if (sound === value) return value;
  if (sound === undefined) return before ?? empty;
  return value.flatMap(({ id }) => byId(sound).get(id) ?? byId(before ?? empty).get(id) ?? []);
}
