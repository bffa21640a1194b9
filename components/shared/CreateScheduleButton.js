import { useNavigation } from "@react-navigation/native";
import { useIsReadable } from "../../hooks/shared/useIsReadable";
import ActionButton from "../../ui/ActionButton";

/** Absent while schedules cannot be read, since the new one could not be saved. */
export default function CreateScheduleButton({ kind, date }) {
  const navigation = useNavigation();
  if (!useIsReadable("schedules")) return null;
  return (
    <ActionButton
      kind={kind}
      icon="add-outline"
      onPress={() => navigation.navigate("ScheduleEditor", { date })}
    >
      Create schedule
    </ActionButton>
  );
}
