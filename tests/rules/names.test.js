import { compareNames, nicknameProblem, tidyName, titleFromFileName } from "../../rules/names";

test.each([
  ["mina", "Mina"],
  ["  Mina ", "Mina"],
  ["Ｍｉｎａ", "Mina"],
  ["Mi\u200bna", "Mina"],
  ["Mina\u3164", "Mina"],
  ["\u202aMina\u202c", "Mina"],
  ["Zoe\u0308", "Zoë"],
  ["민아".normalize("NFD"), "민아"],
  ["STRASSE", "Straße"],
  ["ΝΊΚΟΣ", "Νίκος"],
])("%j is taken when %j exists", (nickname, existing) => {
  expect(nicknameProblem(nickname, [existing])).toContain(`“${existing}” already exists`);
});

test("an accent makes another name", () => {
  expect(nicknameProblem("Zoe", ["Zoë"])).toBeNull();
});

test.each(["a", "👨‍👩‍👧‍👦", "🇰🇷", "e\u0301"])("20 of %j fit, and 21 do not", (character) => {
  expect(nicknameProblem(character.repeat(20), [])).toBeNull();
  expect(nicknameProblem(character.repeat(21), [])).toBe(
    "A nickname has at most 20 characters. This has 21.",
  );
});

test.each(["", "   ", "\u200b"])("%j is no nickname", (nickname) => {
  expect(nicknameProblem(nickname, [])).toBe("Enter a nickname.");
});

test("no character that Unicode calls a control or ignorable makes a name", () => {
  const accepted = [];
  for (let code = 0; code <= 0x10ffff; code++) {
    const character = String.fromCodePoint(code);
    const isUnseen = /[\p{Default_Ignorable_Code_Point}\p{Cc}\p{White_Space}\u2800]/u.test(
      character,
    );
    const name = `${character} ${character}`;
    if (isUnseen && (tidyName(name) || !nicknameProblem(name, [])))
      accepted.push(code.toString(16));
  }
  expect(accepted).toEqual([]);
});

const ENGLAND = "🏴\u{e0067}\u{e0062}\u{e0065}\u{e006e}\u{e0067}\u{e007f}";
const WALES = "🏴\u{e0067}\u{e0062}\u{e0077}\u{e006c}\u{e0073}\u{e007f}";

test.each([
  "👩\u200d🚀",
  "❤\ufe0f",
  WALES,
  "علی\u200cرضا",
  "ශ්\u200dරී",
  "ᠮᠣᠩᠭᠣᠯ",
  "น้ำ",
  "𠮷田",
  "⠍⠊",
])("%j is a nickname, and is kept as typed", (nickname) => {
  expect([nicknameProblem(nickname, [ENGLAND]), tidyName(nickname)]).toEqual([null, nickname]);
});

test.each([[["part 1", "Part 2", "PART 10"]], [["제2장", "제10장"]], [["درس ٢", "درس ١٠"]]])(
  "%j is in natural order",
  (names) => {
    expect([...names].reverse().sort(compareNames)).toEqual(names);
  },
);

test.each([
  ["Story.MP3", "Story"],
  ["Vol. 2", "Vol. 2"],
  ["100% #1.m4a", "100% #1"],
  [".mp3", ".mp3"],
  ["\u3164", "Untitled"],
])("the file %j is titled %j", (fileName, title) => {
  expect(titleFromFileName(fileName)).toBe(title);
});
