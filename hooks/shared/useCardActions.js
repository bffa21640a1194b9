import { useNavigation } from "@react-navigation/native";
import { useRecyclingState } from "@shopify/flash-list";
import { useApp } from "../../context/AppContext";
import { minuteAt } from "../../rules/calendar";
import { reopenOccurrence, skipDay } from "../../storage/occurrenceEdits";
import { useEdit } from "./useEdit";

/**
 * The `actions` that rules/cardActions.js names, each a `{ title, icon, onPress }`, and the minute
 * of the day at which "Try again" was last used.
 */
export function useCardActions({ schedule: { id: scheduleId }, date }) {
  const { engine, device } = useApp();
  const navigation = useNavigation();
  const edit = useEdit();
  const [triedAtMinute, setTriedAtMinute] = useRecyclingState(null, [scheduleId, date]);

  const openPlayer = () => navigation.navigate("Player");
  const openEditor = () => navigation.navigate("ScheduleEditor", { scheduleId, date });
  const skip = () => edit((app) => skipDay(app, scheduleId, date));
  const reopen = () => edit((app) => reopenOccurrence(app, scheduleId, date));

  async function continueNow() {
    if (await edit(() => engine.continueNow({ scheduleId }))) openPlayer();
  }

  async function tryAgain() {
    await engine.play();
    setTriedAtMinute(minuteAt(device.clock.now(), device.clock.offsetAt));
  }

  return {
    triedAtMinute,
    actions: {
      continueNow: { title: "Continue now", icon: "play-outline", onPress: continueNow },
      openPlayer: { title: "Open player", icon: "headset-outline", onPress: openPlayer },
      skip: { title: "Skip this day", icon: "play-skip-forward-outline", onPress: skip },
      undoSkip: { title: "Undo skip", icon: "arrow-undo-outline", onPress: reopen },
      resume: { title: "Resume", icon: "play-outline", onPress: reopen },
      tryAgain: { title: "Try again", icon: "refresh-outline", onPress: tryAgain },
      edit: { title: "Edit schedule", icon: "create-outline", onPress: openEditor },
    },
  };
}
