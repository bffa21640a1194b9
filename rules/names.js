import { countGraphemes } from "unicode-segmenter/grapheme";
import { LIMITS } from "../constants/limits";

// Unicode's controls and default ignorables, and the symbols that are drawn blank.
const INVISIBLE =
  "[\\x00-\\x08\\x0e-\\x1f\\x7f-\\x9f\\xad\\u034f\\u061c\\u115f\\u1160\\u17b4\\u17b5\\u180b-\\u180f" +
  "\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u206f\\u2800\\u3164\\ufe00-\\ufe0f\\ufeff\\uffa0" +
  "\\ufff0-\\ufffc\\u{13430}-\\u{1343f}\\u{1bca0}-\\u{1bca3}\\u{1d159}\\u{1d173}-\\u{1d17a}" +
  "\\u{e0000}-\\u{e0fff}]";
// The flags of England, Scotland and Wales differ only by invisible tags.
const TAGGED_FLAG = "\\u{1f3f4}[\\u{e0061}-\\u{e007a}]+\\u{e007f}";
const FLAG_OR_INVISIBLE = new RegExp(`(${TAGGED_FLAG})|${INVISIBLE}`, "gu");
const EXTENSION = /\.(mp3|m4a|m4b|mp4|aac|wav|ogg|oga|opus|flac|webm|aiff?|caf|amr)$/i;

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: "accent" });

/** Natural order: 2 before 10, in any letter case and any script. */
export function compareNames(a, b) {
  return collator.compare(a, b);
}

function visiblePart(text) {
  return text.replace(FLAG_OR_INVISIBLE, "$1");
}

/** Empty if nothing of it would show. Otherwise its joiners stay, which emoji and scripts need. */
export function tidyName(text) {
  return visiblePart(text).trim() === "" ? "" : text.normalize("NFC").trim();
}

/** Equal for names that differ only in case, spacing, Unicode form or invisible characters. */
export function nameKey(text) {
  // Through upper case and back, so that ß meets ss and a final sigma meets the other.
  const folded = visiblePart(text).normalize("NFKC").toLowerCase().toUpperCase().toLowerCase();
  return folded.normalize("NFKC").replace(/\s+/g, " ").trim();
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
