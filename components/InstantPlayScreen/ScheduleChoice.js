import { useNicknameFilter } from "../../hooks/shared/useNicknameFilter";
import { useStored } from "../../hooks/shared/useStored";
import { nicknameOf, scheduleTitle, trackIdsOf } from "../../storage/queries";
import CardList from "../../ui/CardList";
import EmptyState from "../../ui/EmptyState";
import RowCard from "../../ui/RowCard";
import { formatCount, formatWeekdays } from "../../utils/format";

export default function ScheduleChoice({ header, chosenId, onChoose }) {
  const state = useStored();
  return (
    <CardList
      items={useNicknameFilter().schedules}
      header={header}
      empty={
        <EmptyState
          icon="calendar-clear-outline"
          title="No schedules yet"
          message="Pick tracks instead."
        />
      }
      renderRow={(schedule) => (
        <RowCard
          role="radio"
          aria-checked={schedule.id === chosenId}
          icon={schedule.id === chosenId ? "radio-button-on" : "radio-button-off"}
          title={scheduleTitle(state, schedule)}
          subtitle={`${nicknameOf(state, schedule.profileId)} · ${formatWeekdays(schedule.weekdays)}`}
          figure={formatCount(trackIdsOf(state, schedule.id).length, "track")}
          onPress={() => onChoose(schedule)}
        />
      )}
    />
  );
}
