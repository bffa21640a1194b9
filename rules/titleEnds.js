// A long title gives up part of its middle, and never the part that tells it from its fellows.
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { bucketsBy } from "../utils/buckets";
import { sharedStartLength } from "../utils/sharedStart";

const LONGEST_SHOWN_WHOLE = 56;
const USUAL_END = 20;
const LONGEST_WORD = 12;
// This much of a title's start fits on one line, in any script and at large text.
const SURELY_SHOWN = 4;
const SHORTEST_START = 16;

const isLong = (title) => title.length > LONGEST_SHOWN_WHOLE;

/** The start of the word at `index`, or a few characters back in a script with no spaces. */
function boundaryAt(title, index) {
  const wordStart = title.lastIndexOf(" ", index - 1) + 1;
  if (index - wordStart <= LONGEST_WORD) return wordStart;
  let boundary = 0;
  for (const character of splitGraphemes(title)) {
    if (boundary + character.length > index - LONGEST_WORD / 2) break;
    boundary += character.length;
  }
  return boundary;
}

/** For each long title that begins like another of `titles`, the index at which they part. */
export function partingIndexes(titles) {
  const alike = bucketsBy(new Set(titles.filter(isLong)), (title) => title.slice(0, SURELY_SHOWN));
  const indexes = new Map();
  for (const fellows of alike.values()) {
    const index = sharedStartLength(fellows);
    for (const title of fellows) indexes.set(title, index);
  }
  return indexes;
}

/** `{ start, end }`: the start may be cut short, and the end is shown whole. */
export function splitTitle(title, partsAt = title.length) {
  const cut = isLong(title) ? boundaryAt(title, Math.min(partsAt, title.length - USUAL_END)) : 0;
  return cut < SHORTEST_START
    ? { start: "", end: title }
    : { start: title.slice(0, cut), end: title.slice(cut) };
}
