import { countGraphemes } from "unicode-segmenter/grapheme";
import { LIMITS } from "../constants/limits";

const INVISIBLE = /[\u00ad\u200b-\u200f\u2060\ufeff]|\ufe0f/g;
const EXTENSION = /\.(mp3|m4a|m4b|mp4|aac|wav|ogg|oga|opus|flac|webm|aiff?|caf|amr)$/i;

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: "accent" });

/** Natural order: 2 before 10, in any letter case and any script. */
export function compareNames(a, b) {
  return collator.compare(a, b);
}

export function tidyName(text) {
  return text.normalize("NFC").trim();
}

/** Equal for names that differ only in case, spacing or Unicode form. */
export function nameKey(text) {
  // Through upper case and back, so that ß meets ss and a final sigma meets the other.
  const folded = text.normalize("NFKC").toLowerCase().toUpperCase().toLowerCase();
  return folded.normalize("NFKC").replace(INVISIBLE, "").replace(/\s+/g, " ").trim();
}

export function titleFromFileName(fileName) {
  return tidyName(fileName.replace(EXTENSION, "")) || tidyName(fileName) || "Untitled";
}

/** Why `text` is too long for the thing called `noun`, counting characters as a person does. */
export function lengthProblem(text, noun, limit = LIMITS.nameLength) {
  const length = countGraphemes(text);
  return length > limit ? `A ${noun} has at most ${limit} characters. This has ${length}.` : null;
}

export function nicknameProblem(nickname, otherNicknames) {
  const key = nameKey(nickname);
  if (key === "") return "Enter a nickname.";
  const taken = otherNicknames.find((other) => nameKey(other) === key);
  if (taken) return `The nickname “${taken}” already exists. Choose another.`;
  return lengthProblem(nickname, "nickname", LIMITS.nicknameLength);
}
