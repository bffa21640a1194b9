import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../constants/spacing";
import { STATUSES } from "../../constants/statuses";
import { useApp } from "../../context/AppContext";
import { useEdit } from "../../hooks/shared/useEdit";
import { useMinute, useNowPlaying } from "../../hooks/shared/usePlayback";
import { useStored } from "../../hooks/shared/useStored";
import { isOpen } from "../../rules/occurrences";
import { cardStatusOf, isPlayingNow } from "../../rules/cardStatus";
import { useLists } from "../../hooks/shared/useLists";
import { listOf } from "../../storage/lists";
import { reopenOccurrence } from "../../storage/occurrenceEdits";
import { nicknameOf, scheduleTitle, trackIdsOf } from "../../storage/queries";
import ActionButton from "../../ui/ActionButton";
import RowCard from "../../ui/RowCard";
import { formatCount, formatTimeRange } from "../../utils/format";
import { describePlace } from "./describePlace";
import PlaceSummary from "./PlaceSummary";

/** One occurrence of a schedule. `control` goes in its lower corner. */
export default function ScheduleCard({ occurrence, opensPlayer, control }) {
  const { clock } = useApp().device;
  const navigation = useNavigation();
  const edit = useEdit();
  const [state, nowPlaying, now] = [useStored(), useNowPlaying(), useMinute()];
  const { schedule, date } = occurrence;
  const isLive = isPlayingNow(occurrence, nowPlaying);
  const isPlaying = nowPlaying?.listId === schedule.listId;
  const place = useLists([schedule.listId], (all) =>
    describePlace(all, listOf(all, schedule), schedule, { isPlaying }),
  );
  const status = cardStatusOf(occurrence, state, nowPlaying, now);
  const reopenLabel = { skipped: "Undo skip", stopped: isOpen(occurrence, now) && "Resume" }[
    status
  ];

  function open() {
    if (opensPlayer && isLive) navigation.navigate("Player");
    else navigation.navigate("ScheduleEditor", { scheduleId: schedule.id, date });
  }

  return (
    <RowCard
      tone={STATUSES[status].tone}
      icon={STATUSES[status].icon}
      title={scheduleTitle(state, schedule)}
      subtitle={`${formatTimeRange(schedule, clock.uses24Hours())}\n${nicknameOf(state, schedule.profileId)}`}
      figure={formatCount(trackIdsOf(state, schedule.id).length, "track")}
      pill={STATUSES[status].label}
      onPress={open}
    >
      <View style={styles.row}>
        <View style={styles.notes}>
          <PlaceSummary place={place} />
        </View>
        {control}
      </View>
      {reopenLabel ? (
        <ActionButton onPress={() => edit((app) => reopenOccurrence(app, schedule.id, date))}>
          {reopenLabel}
        </ActionButton>
      ) : null}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP.small },
  notes: { flex: 1, gap: GAP.hair },
});
