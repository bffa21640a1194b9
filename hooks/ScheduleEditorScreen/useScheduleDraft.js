import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useApp } from "../../context/AppContext";
import { datesAround, weekdayBit } from "../../rules/calendar";
import { beginEditing, possiblePartner, withFields, withSharing } from "../../storage/draftEdits";
import { draftForAnotherTime, draftForDate, draftOf } from "../../storage/scheduleDrafts";
import { deleteSchedule, saveSchedule } from "../../storage/scheduleEdits";
import { useSubmit } from "../shared/useEdit";
import { useNicknameFilter } from "../shared/useNicknameFilter";
import { useStored } from "../shared/useStored";
import { useToday } from "../shared/useToday";

function firstDraft(state, { scheduleId, anotherTimeFor, date }, likelyProfileId) {
  if (scheduleId) return draftOf(state, scheduleId);
  if (anotherTimeFor) return draftForAnotherTime(state, anotherTimeFor);
  return { ...draftForDate(state, date), profileId: likelyProfileId };
}

/**
 * The editor's unsaved schedule, and the ways out of the editor. It is the stored `scheduleId`, or
 * `anotherTimeFor` the schedule with that id, or else new. `date` is the day it came from.
 */
export function useScheduleDraft(params) {
  const { scheduleId, date } = params;
  const { store, device } = useApp();
  const navigation = useNavigation();
  const [state, today, filter] = [useStored(), useToday(), useNicknameFilter()];
  const [editing, setEditing] = useState(() =>
    beginEditing(firstDraft(store.get(), params, filter.likelyProfileId)),
  );
  const { draft, original } = editing;
  const { submit, refusal, problemWith } = useSubmit(draft);
  const [heldExit, setHeldExit] = useState(null);
  const [exit, setExit] = useState(null);
  const isChanged = JSON.stringify(draft) !== JSON.stringify(original);
  const guardsExit = isChanged && !exit;
  const needsSaving = isChanged || !scheduleId;

  usePreventRemove(guardsExit, ({ data }) => setHeldExit(data.action));
  useEffect(
    () => (guardsExit ? device.lifecycle.askBeforeClosing() : undefined),
    [device, guardsExit],
  );
  // From an effect, so that the guard above is already down.
  useEffect(() => {
    if (exit) navigation.dispatch(exit);
  }, [navigation, exit]);

  const showDay = (day) => setExit(StackActions.popTo("Day", { date: day }));

  /** Resolves to the schedule's id, or to nothing if it was refused. */
  async function saveDraft() {
    let savedId;
    await submit(async (app) => (savedId = await saveSchedule(app, draft)));
    // The Day view must not hide what was just saved.
    if (savedId && filter.profileId) filter.setProfileId(draft.profileId);
    return savedId;
  }

  return {
    draft,
    refusal,
    problemWith,
    needsSaving,
    possiblePartner: possiblePartner(state, editing),
    isAskingToLeave: Boolean(heldExit),
    stay: () => setHeldExit(null),
    leave: () => navigation.dispatch(heldExit),
    change: (fields) => setEditing((current) => withFields(state, current, fields)),
    setSharing: (isOn) => setEditing((current) => withSharing(state, current, isOn)),

    async save() {
      if (!(await saveDraft())) return;
      const days = [date ?? today, ...datesAround(today, 0, 6)];
      showDay(days.find((day) => draft.weekdays & weekdayBit(day)));
    },

    async addAnotherTime() {
      const anotherTimeFor = needsSaving ? await saveDraft() : scheduleId;
      if (anotherTimeFor) setExit(StackActions.replace("ScheduleEditor", { anotherTimeFor }));
    },

    async remove() {
      if (await submit((app) => deleteSchedule(app, scheduleId))) showDay(date ?? today);
    },
  };
}
