import { toIso } from "../rules/calendar";
import { nicknameProblem, tidyName } from "../rules/names";
import { Refusal } from "../utils/Refusal";
import { byId, newId, patchRow, upsertRow } from "../utils/rows";
import { activeProfiles } from "./queries";
import { removeSchedules } from "./scheduleEdits";

/** Adds a nickname, or edits the one with `draft.id`. Resolves to its id. */
export async function saveProfile({ store, device }, draft) {
  const id = draft.id ?? newId(device.random);
  const nickname = tidyName(draft.nickname);
  await store.commit(({ profiles }) => {
    const others = activeProfiles(profiles).filter((profile) => profile.id !== id);
    const problem = nicknameProblem(
      nickname,
      others.map((profile) => profile.nickname),
    );
    if (problem) throw new Refusal(problem, "nickname");
    const row = byId(profiles).get(id) ?? {
      id,
      createdAt: toIso(device.clock.now()),
      deletedAt: null,
    };
    return { profiles: upsertRow(profiles, { ...row, nickname, colorHex: draft.colorHex }) };
  });
  return id;
}

/** Removes a nickname's schedules. Its row stays, marked deleted, to label its history. */
export function deleteProfile({ store, device }, id) {
  const deletedAt = toIso(device.clock.now());
  return removeSchedules(
    store,
    (schedule) => schedule.profileId === id,
    ({ profiles }) => ({ profiles: patchRow(profiles, id, { deletedAt }) }),
  );
}
