import { useNavigation } from "@react-navigation/native";
import ActionButton from "../../ui/ActionButton";

export default function CreateScheduleButton({ kind, date }) {
  const navigation = useNavigation();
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
