import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { GAP } from "../../constants/spacing";
import { STATUSES } from "../../constants/statuses";
import { useApp } from "../../context/AppContext";
import { useEdit } from "../../hooks/shared/useEdit";
import { useMinute, useSession } from "../../hooks/shared/usePlayback";
import { useStored } from "../../hooks/shared/useStored";
import { useToday } from "../../hooks/shared/useToday";
import { isOpen, isSessionOf } from "../../rules/occurrences";
import { lastTimeUnplayed, statusOf } from "../../rules/outcomes";
import { reopenOccurrence } from "../../storage/occurrenceEdits";
import { listOf, nicknameOf, scheduleTitle, titleOf } from "../../storage/queries";
import ActionButton from "../../ui/ActionButton";
import Lettering from "../../ui/Lettering";
import RowCard from "../../ui/RowCard";
import { formatCount, formatTimeRange } from "../../utils/format";
import { describePlace } from "./describePlace";

/** One occurrence of a schedule. `control` goes in its lower corner. */
export default function ScheduleCard({ occurrence, opensPlayer, control }) {
  const { clock } = useApp().device;
  const navigation = useNavigation();
  const edit = useEdit();
  const [state, session, now, today] = [useStored(), useSession(), useMinute(), useToday()];
  const { schedule, date } = occurrence;
  const list = listOf(state, schedule);
  const status = statusOf(occurrence, state, session, now);
  const lastTime = STATUSES[lastTimeUnplayed(occurrence, state.outcomes, session, today)];
  const isLive = isSessionOf(occurrence, session);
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
      figure={formatCount(list.trackIds.length, "track")}
      pill={STATUSES[status].label}
      onPress={open}
    >
      <View style={styles.row}>
        <View style={styles.notes}>
          <Lettering kind="cardNote" numberOfLines={2}>
            {isLive && session.trackId
              ? `Now: ${titleOf(state, session.trackId)}`
              : describePlace(state, list)}
          </Lettering>
          {lastTime && (
            <Lettering kind="note">{`Last time: ${lastTime.past ?? lastTime.label}`}</Lettering>
          )}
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
