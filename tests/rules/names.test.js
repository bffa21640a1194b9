import { compareNames, nicknameProblem, titleFromFileName } from "../../rules/names";

test.each([
  ["mina", "Mina"],
  ["  Mina ", "Mina"],
  ["Ｍｉｎａ", "Mina"],
  ["Mi\u200bna", "Mina"],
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
])("the file %j is titled %j", (fileName, title) => {
  expect(titleFromFileName(fileName)).toBe(title);
});
