import { useNicknameFilter } from "../../hooks/shared/useNicknameFilter";
import { useStored } from "../../hooks/shared/useStored";
import CardList from "../../ui/CardList";
import EmptyState from "../../ui/EmptyState";
import ScheduleOption from "./ScheduleOption";

/** Every schedule, with those of the nickname chosen on Home first. */
export default function ScheduleChoice({ header, chosenId, canContinue, onChoose }) {
  const schedules = new Set([...useNicknameFilter().schedules, ...useStored().schedules]);
  return (
    <CardList
      items={[...schedules]}
      header={header}
      empty={
        <EmptyState
          icon="calendar-clear-outline"
          title="No schedules yet"
          message="Pick tracks instead."
        />
      }
      renderRow={(schedule) => (
        <ScheduleOption
          schedule={schedule}
          isChosen={schedule.id === chosenId}
          showsPlace={canContinue && schedule.id === chosenId}
          onPress={() => onChoose(schedule.id)}
        />
      )}
    />
  );
}
