import { act, screen } from "@testing-library/react-native";
import { deleteProfile, saveProfile } from "../../storage/profileEdits";
import { patchRow } from "../../utils/rows";
import { familyWith } from "../support/family.mjs";
import { showApp } from "../support/screens/onScreen";

function profile(nickname, fields) {
  const createdAt = "2026-01-01T00:00:00.000Z";
  return { id: nickname, nickname, colorHex: "#ffd43b", createdAt, deletedAt: null, ...fields };
}

/** Opens Stats on 4 January 2027, with `heard` as `[nickname, date, minutes]`. */
async function statsOf(profiles, heard = []) {
  const sessionsOf = (month) =>
    heard
      .filter(([, date]) => date.startsWith(month))
      .map(([profileId, date, minutes]) => ({
        id: profileId + date,
        profileId,
        listenedByDate: { [date]: minutes * 60_000 },
      }));
  const stored = { Profile: JSON.stringify(profiles) };
  for (const [, date] of heard) {
    const month = date.slice(0, 7);
    stored[`PlaySession:${month}`] = JSON.stringify(sessionsOf(month));
  }
  const user = await showApp(await familyWith({ plan: null, stored }));
  await user.tap("Stats");
  return user;
}

test("the last 7 days reach into the month before", async () => {
  await statsOf(
    [profile("Mina")],
    [
      ["Mina", "2026-12-28", 100],
      ["Mina", "2026-12-29", 15],
      ["Mina", "2027-01-02", 10],
    ],
  );
  expect(screen.getByTestId("week-total")).toHaveTextContent(/days25 min/);
  expect(screen.getByTestId("month-total")).toHaveTextContent(/month10 min/);
});

test("Stats names the child, and tells one who listened earlier from one who never has", async () => {
  const user = await statsOf(
    [profile("Mina"), profile("Jun", { hasListened: true }), profile("Ara")],
    [["Mina", "2026-12-10", 20]],
  );
  for (const [nickname, text] of [
    ["Mina", "No listening lately"],
    ["Jun", "No listening lately"],
    ["Ara", "No listening recorded yet"],
  ]) {
    await user.tap(nickname, "radio");
    expect(screen.getByRole("heading", { name: nickname })).toBeOnTheScreen();
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("a deleted nickname is listed only if it ever listened", async () => {
  const deletedAt = "2027-01-01T00:00:00.000Z";
  await statsOf(
    [
      profile("Typo", { deletedAt }),
      profile("Jun", { deletedAt, hasListened: true }),
      profile("Ara", { deletedAt }),
    ],
    [["Ara", "2026-12-30", 5]],
  );
  expect(screen.getAllByRole("radio").map(({ props }) => props.accessibilityLabel)).toEqual([
    "Jun (deleted)",
    "Ara (deleted)",
  ]);
});

test("a renamed and deleted nickname is still known to have listened", async () => {
  const user = await statsOf([profile("Mina")]);
  const { runtime } = user;
  await act(async () => {
    runtime.store.update({
      profiles: patchRow(runtime.store.get().profiles, "Mina", { hasListened: true }),
    });
    saveProfile(runtime, { id: "Mina", nickname: "Minah", colorHex: "#ffa94d" });
    deleteProfile(runtime, "Mina");
  });
  await user.settle();
  expect(screen.getByRole("heading", { name: "Minah (deleted)" })).toBeOnTheScreen();
});

test("the figures keep up with a running session, on top of an earlier part minute", async () => {
  const family = await familyWith({ plan: { end: "07:01" } });
  await family.at("07:00:20", "pause");
  await family.editAt("07:30", { start: "08:00", end: "08:20" });
  const user = await showApp(family);
  await user.tap("Stats");
  for (const [time, minutes] of [
    ["08:00:07", "0"],
    ["08:00:17", "1"],
    ["08:01:07", "1"],
    ["08:01:17", "2"],
  ]) {
    await user.waitUntil(time);
    expect(screen.getByTestId("today-minutes")).toHaveTextContent(minutes);
  }
});
