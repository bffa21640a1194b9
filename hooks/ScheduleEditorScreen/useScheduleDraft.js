import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useApp } from "../../context/AppContext";
import { datesAround, weekdayBit } from "../../rules/calendar";
import { draftOf } from "../../storage/scheduleDrafts";
import { deleteSchedule, saveSchedule } from "../../storage/scheduleEdits";
import { useSubmit } from "../shared/useEdit";
import { useNicknameFilter } from "../shared/useNicknameFilter";
import { useToday } from "../shared/useToday";

/** The editor's unsaved schedule, and the ways out of the editor. `date` is the day it came from. */
export function useScheduleDraft({ scheduleId, date }) {
  const { store, device } = useApp();
  const navigation = useNavigation();
  const today = useToday();
  const filter = useNicknameFilter();
  const { submit, refusal, clearRefusal, problemWith } = useSubmit();
  const [original] = useState(() => {
    const stored = draftOf(store.get(), scheduleId);
    return { ...stored, profileId: stored.profileId ?? filter.likelyProfileId };
  });
  const [draft, setDraft] = useState(original);
  const [heldExit, setHeldExit] = useState(null);
  const [returnDate, setReturnDate] = useState(null);
  const unsaved = !returnDate && JSON.stringify(draft) !== JSON.stringify(original);

  usePreventRemove(unsaved, ({ data }) => setHeldExit(data.action));
  useEffect(() => (unsaved ? device.lifecycle.askBeforeClosing() : undefined), [device, unsaved]);
  // From an effect, so that the guard above is already down.
  useEffect(() => {
    if (returnDate) navigation.popTo("Day", { date: returnDate });
  }, [navigation, returnDate]);

  return {
    draft,
    refusal,
    problemWith,
    isAskingToLeave: Boolean(heldExit),
    stay: () => setHeldExit(null),
    leave: () => navigation.dispatch(heldExit),

    change(fields) {
      clearRefusal();
      setDraft((current) => ({ ...current, ...fields }));
    },

    async save() {
      if (!(await submit((app) => saveSchedule(app, draft)))) return;
      // The Day view must not hide what was just saved.
      if (filter.profileId) filter.setProfileId(draft.profileId);
      const days = [date ?? today, ...datesAround(today, 0, 6)];
      setReturnDate(days.find((day) => draft.weekdays & weekdayBit(day)));
    },

    async remove() {
      if (await submit((app) => deleteSchedule(app, scheduleId))) setReturnDate(date ?? today);
    },
  };
}
