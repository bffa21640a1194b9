import { useNavigation } from "@react-navigation/native";
import { useStored } from "../../hooks/shared/useStored";
import ActionButton from "../../ui/ActionButton";
import EmptyState from "../../ui/EmptyState";
import Page from "../../ui/Page";
import StorageNotices from "../shared/StorageNotices";
import BatteryNotice from "./BatteryNotice";

/** Home while there is no nickname. Deleted ones still have their stats. */
export default function FirstNickname() {
  const navigation = useNavigation();
  const { profiles } = useStored();
  return (
    <Page scrolls>
      <StorageNotices />
      <EmptyState
        icon="headset-outline"
        title="Who's listening?"
        message="Each nickname gets its own tracks, times and listening record."
      >
        <ActionButton
          kind="main"
          onPress={() => navigation.navigate("Profiles", { startsAdding: true })}
        >
          Add your first nickname
        </ActionButton>
      </EmptyState>
      <BatteryNotice />
      {profiles.length > 0 && (
        <ActionButton icon="bar-chart-outline" onPress={() => navigation.navigate("Stats")}>
          Stats
        </ActionButton>
      )}
    </Page>
  );
}
