import { beginEditing, possiblePartner, withFields, withSharing } from "../../storage/draftEdits";
import { draftForAnotherTime, draftOf } from "../../storage/scheduleDrafts";
import { minuteOf } from "../support/phone/household.mjs";

const entries = (listId, trackIds) =>
  trackIds.map((trackId, position) => ({ listId, trackId, position }));
const schedule = (id, listId, order, weekdays) => ({
  id,
  listId,
  order,
  weekdays,
  profileId: "mina",
});
const state = {
  schedules: [
    schedule("weekdays", "book", "sequential", 0b0011111),
    schedule("saturday", "book", "sequential", 0b0100000),
    schedule("apart", "own", "random", 0b1000000),
  ],
  scheduleTracks: [...entries("book", ["a", "b", "c"]), ...entries("own", ["c", "a", "b"])],
};

/** Each step is fields to change, or true or false for the sharing switch. */
function edited(draft, ...steps) {
  const take = (editing, step) =>
    (typeof step === "boolean" ? withSharing : withFields)(state, editing, step);
  return steps.reduce(take, beginEditing(draft));
}

describe("the offer to share", () => {
  const own = { profileId: "mina", order: "random", trackIds: ["b", "c", "a"] };
  const shared = { sharesWith: "weekdays", order: "sequential", trackIds: ["a", "b", "c"] };

  test("is on for a new schedule, which takes over the other's order and tracks", () => {
    expect(edited(draftOf(state), own).draft).toMatchObject(shared);
  });

  test("gives them back when it is declined, and stays off", () => {
    const { draft } = edited(draftOf(state), own, false, { name: "Tale" });
    expect(draft).toMatchObject({ ...own, sharesWith: null });
  });

  test("lapses with other tracks or another nickname, and leaves the other schedule alone", () => {
    for (const fields of [{ trackIds: ["a", "b"] }, { profileId: "joon" }]) {
      const { draft } = edited(draftOf(state), own, fields);
      expect(draft).toMatchObject({ ...own, ...fields, sharesWith: null });
    }
  });

  test("is off for a stored schedule, and drops moves meant for its own place when accepted", () => {
    const moved = { placeMoves: [{ type: "startOver" }] };
    const editing = edited(draftOf(state, "apart"), moved);
    expect([editing.draft.sharesWith, possiblePartner(state, editing).id]).toEqual([
      null,
      "weekdays",
    ]);
    expect(withSharing(state, editing, true).draft).toMatchObject({ ...shared, placeMoves: [] });
  });
});

test("times that share go on sharing through an edit of the list, until the switch ends it", () => {
  for (const draft of [draftOf(state, "saturday"), draftForAnotherTime(state, "weekdays")]) {
    const shorter = { trackIds: ["a"] };
    expect(edited(draft, shorter).draft.sharesWith).toBe("weekdays");
    expect(edited(draft, shorter, false).draft).toMatchObject({ ...shorter, sharesWith: null });
    expect(edited(draft, shorter, false, true).draft.sharesWith).toBe("weekdays");
  }
});

test("another time begins with the days on which its list does not play yet", () => {
  expect(draftForAnotherTime(state, "weekdays").weekdays).toBe(0b1000000);
});

test.each([
  ["07:00", "07:20", ["07:10"], "07:20"],
  ["07:00", "07:20", ["06:00"], "07:20"],
  ["07:00", "07:20", ["07:20"], "07:40"],
  ["07:00", "07:20", ["20:00"], "20:20"],
  ["07:00", "07:20", ["23:50"], "00:10"],
  ["07:50", "08:10", ["08:50", "08:00"], "08:10"],
  ["22:00", "06:00", ["21:00"], "06:00"],
  ["22:00", "06:00", ["00:30"], "06:00"],
  ["23:50", "00:10", ["00:30"], "00:50"],
  ["07:00", "06:00", ["22:00"], "06:00"],
  ["07:00", "07:00", ["08:00"], "07:00"],
])("%s to %s with its start moved to %s ends at %s", (start, end, starts, newEnd) => {
  const { draft } = edited(
    draftOf(state),
    { startMinute: minuteOf(start) },
    { endMinute: minuteOf(end) },
    ...starts.map((time) => ({ startMinute: minuteOf(time) })),
  );
  expect(draft.endMinute).toBe(minuteOf(newEnd));
});
