import { formatDate } from "../utils/format";
import { sharedStartLength } from "../utils/sharedStart";
import { folderNames, folderOf } from "./folders";
import { bareNameOf } from "./libraryOrder";
import { nameKey, tidyName } from "./names";

const LONGEST_NAME = 150;
const LEADING_NUMBER = /^\d+[\s._)-]+/;
const TRAILING_MARKS = /[\s,.:;_#([\u2013\u2014-]+$/;
const TRAILING_COUNTER = /[\s,.:;_#([\u2013\u2014-]+(chapter|track|part|lesson|episode|ch|no)$/i;
const SAYS_NOTHING = /^(chapter|track|part|[\d\s._-]*)$/i;
const DISC_FOLDER = /^(cd|dis[ck]|part|vol(ume)?)?[\s._-]*\d+$/i;

const isCasedLetter = (character = "") => character.toLowerCase() !== character.toUpperCase();

/** "Otter Tales" from "01 Otter Tales - Chapter 1" and its fellows. Null if they share no word. */
function sharedName(tracks) {
  const names = tracks.map((track) => Array.from(bareNameOf(track).replace(LEADING_NUMBER, "")));
  const [first] = names;
  let length = sharedStartLength(names);
  const continues = (isSameKind) =>
    isSameKind(first[length - 1]) && names.some((name) => isSameKind(name[length]));
  while (continues(isCasedLetter) || continues((character) => /\d/.test(character))) length -= 1;
  const shared = first.slice(0, length).join("").replace(TRAILING_MARKS, "");
  const name = shared.replace(TRAILING_COUNTER, "");
  return name.length > 1 && !SAYS_NOTHING.test(name) ? name : null;
}

function candidateName(tracks, { album, date }) {
  const paths = [...new Set(tracks.map(folderOf))].map(folderNames);
  const [folder, parent] = paths[0].slice(0, sharedStartLength(paths)).reverse();
  if (folder && paths.length === 1) {
    // The discs of one course stay side by side, though another course has a "CD1" too.
    const isDisc = parent && DISC_FOLDER.test(folder);
    return { name: folder, hint: parent, sortName: isDisc ? `${parent} ${folder}` : undefined };
  }
  const name = tidyName(album ?? "") || folder || sharedName(tracks);
  if (name) return { name: Array.from(name).slice(0, LONGEST_NAME).join("") };
  return { name: `Added ${formatDate(date, "D MMM YYYY")}`, sortName: `Added ${date}` };
}

/**
 * `{ name, sortName }` for a group of `tracks`. `album` is the one that they share, and `date` the
 * day on which they were added. `takenKeys` holds the `nameKey` of every other group's name.
 */
export function nameGroup(tracks, { album, date, takenKeys }) {
  const { name, hint, sortName } = candidateName(tracks, { album, date });
  let suffix = "";
  const isTaken = () => takenKeys.has(nameKey(name + suffix));
  if (isTaken() && hint) suffix = ` (${hint})`;
  for (let count = 2; isTaken(); count += 1) suffix = ` (${count})`;
  return { name: name + suffix, ...(sortName && { sortName: sortName + suffix }) };
}
